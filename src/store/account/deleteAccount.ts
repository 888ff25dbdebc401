import { setDeletionMark } from "@/src/services/account/deletionMark";
import { hasCode, type ApiError } from "@/src/services/api/client";

import type { AppThunk } from "../types";
import { closeAccount } from "./lifecycle";

/** Resolves if the account is still there. If it isn't, the server's refusal closes and erases it. */
export function checkAccountExists(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account: { api, storage } }) => {
    await api("GET", "/account");
    await setDeletionMark(storage.documents, false);
  };
}

/** The server goes first. Nothing leaves the device until it has agreed. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    // Without this, an attempt made offline couldn't be told from one whose reply was lost.
    await dispatch(checkAccountExists()).catch(nothingDeleted);
    await setDeletionMark(account.storage.documents, true);
    try {
      await account.api("DELETE", "/account");
    } catch (failure) {
      return dispatch(checkAccountExists()).then(
        () => nothingDeleted(failure as ApiError),
        () => account.doubtDeletion(),
      );
    }
    await dispatch(closeAccount("deleted"));
  };
}

function nothingDeleted(cause: ApiError): never {
  throw new Error(
    hasCode(cause, "unreachable")
      ? "The server can't be reached, so nothing was deleted. Check your connection and try again."
      : `Nothing was deleted. ${cause.message}`,
    { cause },
  );
}
