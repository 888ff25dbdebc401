import { moveEntries } from "@/src/services/records/strandedAccount";

import type { AppThunk } from "../types";
import { loadDocuments } from "../documents";
import { loadBreathingSettings } from "../breathing/settings";
import { draftsChanged } from "../journal/drafts";

/** Brings what this device holds of a stranded account into the open one. If it rejects, nothing is lost. */
export function adoptEntries(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    try {
      await moveEntries(userId, account.storage);
    } finally {
      dispatch(draftsChanged());
      await dispatch(loadDocuments());
      await dispatch(loadBreathingSettings(Promise.resolve()));
      void account.outbox.syncNow();
    }
  };
}
