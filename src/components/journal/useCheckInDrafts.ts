import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";

import type { CheckInDraft } from "@/src/lib/journal/checkIn";
import { unreadableRowsChanged } from "@/src/store/slices/statusSlice";
import {
  readCheckInDrafts,
  setCheckInDraft,
} from "@/src/store/journal/checkInDrafts";

import { useAppDispatch } from "@/src/hooks/useStore";

interface CheckInDrafts {
  /** Those that were left unfinished. */
  offered: CheckInDraft[];
  /** Stores the form's own draft, or with null removes it. */
  store(values: Omit<CheckInDraft, "id" | "editOf"> | null): void;
  /** Makes an offered draft the form's own. What the form held is offered in its place. */
  adopt(draft: CheckInDraft): void;
  discard(draft: CheckInDraft): void;
}

/** The drafts of one check-in, or of new ones. If storage is full, it is Save that says so. */
export function useCheckInDrafts(editOf: string | null): CheckInDrafts {
  const dispatch = useAppDispatch();
  const [id, setId] = useState<string>(() => randomUUID());
  const [all, setAll] = useState<CheckInDraft[]>([]);

  useEffect(() => {
    dispatch(readCheckInDrafts()).then(setAll, () =>
      dispatch(unreadableRowsChanged(true)),
    );
  }, [id, dispatch]);

  function set(draftId: string, draft: CheckInDraft | null): void {
    dispatch(setCheckInDraft(draftId, draft)).catch(() => undefined);
  }
  return {
    offered: all.filter((each) => each.editOf === editOf && each.id !== id),
    store: (values) => set(id, values && { ...values, id, editOf }),
    adopt: (draft) => setId(draft.id),
    discard(draft) {
      set(draft.id, null);
      setAll(all.filter((each) => each !== draft));
    },
  };
}
