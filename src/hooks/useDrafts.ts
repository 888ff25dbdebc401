import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import type { Draft } from "@/src/lib/journal/draft";
import { draftsChanged, readDrafts } from "@/src/store/thunks/drafts";
import { finishDraft } from "@/src/store/thunks/editors";
import { onAction } from "@/src/store/thunks/onAction";

import { useAppDispatch, useAppSelector } from "./useStore";

/** The stored drafts, or null until they are read. Recordings that wait in them are converted once online. */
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
  useEffect(() => {
    if (!focused || !online) return;
    for (const { id, take } of drafts ?? [])
      if (take) void dispatch(finishDraft(id));
  }, [drafts, focused, online, dispatch]);

  return drafts;
}
