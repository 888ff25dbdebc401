import { useEffect, useState } from "react";

import {
  selectLoadState,
  selectReflectionRows,
} from "@/src/store/records/selectors";
import { readDrafts } from "@/src/store/journal/drafts";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";

/** Whether any reflection or draft has a voice note. Until they are all here, one may. */
export function useHasRecordings(): boolean {
  const dispatch = useAppDispatch();
  const rows = useAppSelector(selectReflectionRows);
  const ready = useAppSelector(selectLoadState) === "ready";
  const [inDraft, setInDraft] = useState(false);
  useEffect(() => {
    void dispatch(readDrafts()).then((drafts) =>
      setInDraft(drafts.some(({ voicePath, take }) => voicePath ?? take)),
    );
  }, [dispatch]);
  return (
    !ready || inDraft || rows.some(({ record }) => record.voicePath !== null)
  );
}
