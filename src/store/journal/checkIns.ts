import type { CheckInDraft } from "@/src/lib/journal/checkIn";
import type { MoodEntry } from "@/src/lib/schemas/records";

import { deleteMood } from "../records/thunks";
import type { AppThunk } from "../types";

/** Stores a draft, or with null removes it. If storage is full, it is Save that says so. */
export function setCheckInDraft(
  id: string,
  draft: CheckInDraft | null,
): AppThunk {
  return (_dispatch, _getState, { current }) => {
    const unfinished = current?.storage.unfinished;
    const written = draft
      ? unfinished?.writeCheckIn(draft)
      : unfinished?.removeDraft(id);
    written?.catch(() => undefined);
  };
}

/** Deletes a check-in with its drafts. Resolves to false, and deletes nothing, if it isn't as it was `seen`. */
export function deleteCheckIn(seen: MoodEntry): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { account }) => {
    const deleted = await dispatch(deleteMood(seen));
    if (deleted) await account.storage.unfinished.removeEntry(seen.id);
    return deleted;
  };
}
