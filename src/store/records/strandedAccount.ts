import { eraseAccount } from "@/src/services/account/knownAccounts";
import { moveEntries } from "@/src/services/records/strandedAccount";

import { loadBreathingSettings } from "../breathing/settings";
import { strandedAccountGone } from "../slices/accountSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { CONFLICT_NOTICES } from "./notices";
import { loadDocuments } from "../documents";
import { finishDrafts } from "../journal/finishDrafts";

export function eraseStrandedAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await eraseAccount(userId);
    dispatch(strandedAccountGone(userId));
  };
}

/** Brings what this device holds of a stranded account into the open one. If it rejects, nothing is lost. */
export function bringStrandedEntries(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    try {
      for (const conflict of await moveEntries(userId, account.storage))
        dispatch(notify(CONFLICT_NOTICES[conflict]));
    } finally {
      // Even a move that failed part-way may have brought drafts and settings.
      void dispatch(finishDrafts());
      await dispatch(loadDocuments());
      await dispatch(loadBreathingSettings(Promise.resolve()));
      void account.outbox.syncNow();
    }
    await dispatch(eraseStrandedAccount(userId));
    dispatch(notify("Your earlier entries are in this account now."));
  };
}
