import { eraseAccount } from "@/src/services/account/knownAccounts";

import { strandedAccountGone } from "../slices/accountSlice";
import { notify } from "../slices/statusSlice";
import type { AppThunk } from "../types";
import { adoptEntries } from "./adoptEntries";

export function eraseStrandedAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await eraseAccount(userId);
    dispatch(strandedAccountGone(userId));
  };
}

export function bringStrandedEntries(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(adoptEntries(userId));
    await dispatch(eraseStrandedAccount(userId));
    dispatch(notify("Your earlier entries are in this account now."));
  };
}
