import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import type { Draft } from "@/src/lib/journal/draft";
import { selectHidesNewerVersion } from "@/src/store/journal/selectors";
import { draftsChanged, readDrafts } from "@/src/store/journal/drafts";
import { tendDraft } from "@/src/store/journal/editors";
import { onAction } from "@/src/store/onAction";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";

/** The stored drafts, or null until they are read. Those with work left to do are tended. */
export function useDrafts(): Draft[] | null {
  const dispatch = useAppDispatch();
  const [drafts, setDrafts] = useState<Draft[] | null>(null);
  const latestRead = useRef(0);

  useEffect(() => {
    async function read(): Promise<void> {
      const thisRead = ++latestRead.current;
      const found = await dispatch(readDrafts());
      if (thisRead === latestRead.current) setDrafts(found);
    }
    void read();
    return dispatch(onAction(draftsChanged, () => void read()));
  }, [dispatch]);

  // While the list has the focus no editor is on screen, so this can't become a second one.
  const focused = useIsFocused();
  const online = useAppSelector((state) => state.status.online);
  const hiding = useAppSelector((state) =>
    drafts?.some((draft) => selectHidesNewerVersion(state, draft)),
  );
  useEffect(() => {
    if (!focused) return;
    for (const { id, take } of drafts ?? [])
      if (take || hiding) void dispatch(tendDraft(id));
    // A browser fetches its encoder, so a new connection is a new chance.
  }, [drafts, focused, hiding, online, dispatch]);

  return drafts;
}
