import { useEffect, useState } from "react";

import { messageOf } from "@/src/lib/errors";
import type { Editor } from "@/src/lib/journal/editor";
import { closeEditor, openEditor } from "@/src/store/journal/editors";

import { useAppDispatch } from "@/src/hooks/useStore";

interface Opened {
  editor?: Editor;
  error?: string;
}

/** Opens a reflection, or a new one, for as long as the screen lasts. */
export function useEditor(id?: string): Opened {
  const dispatch = useAppDispatch();
  const [opened, setOpened] = useState<Opened>({});

  useEffect(() => {
    const opening = dispatch(openEditor(id)).then(
      (editor): Opened => ({ editor }),
      (error): Opened => ({ error: messageOf(error) }),
    );
    void opening.then(setOpened);
    return () =>
      void opening.then(
        ({ editor }) => editor && dispatch(closeEditor(editor)),
      );
  }, [id, dispatch]);

  return opened;
}
