import { moveEntries } from "@/src/services/records/strandedAccount";

import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { CONFLICT_NOTICES } from "./notices";
import { loadDocuments } from "../documents";
import { loadBreathingSettings } from "../breathing/settings";
import { finishDrafts } from "../journal/finishDrafts";

/** Brings what this device holds of a stranded account into the open one. If it rejects, nothing is lost. */
export function adoptEntries(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    try {
      for (const conflict of await moveEntries(userId, account.storage))
        dispatch(notify(CONFLICT_NOTICES[conflict]));
    } finally {
      void dispatch(finishDrafts());
      await dispatch(loadDocuments());
      await dispatch(loadBreathingSettings(Promise.resolve()));
      void account.outbox.syncNow();
    }
  };
}
