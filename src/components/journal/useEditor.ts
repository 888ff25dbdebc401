import { useEffect, useState } from "react";

import { useAppDispatch } from "@/src/hooks/useStore";
import { messageOf } from "@/src/lib/errors";
import { openEditor, type OpenEditor } from "@/src/store/journal/editors";

type Opened = Partial<OpenEditor> & { error?: string };

/** Opens a reflection, or a new one, for as long as the screen lasts. */
export function useEditor(id?: string): Omit<Opened, "close"> {
  const dispatch = useAppDispatch();
  const [opened, setOpened] = useState<Opened>({});

  useEffect(() => {
    const opening: Promise<Opened> = dispatch(openEditor(id)).catch(
      (error) => ({ error: messageOf(error) }),
    );
    void opening.then(setOpened);
    return () => void opening.then(({ close }) => close?.());
  }, [id, dispatch]);

  return opened;
}
