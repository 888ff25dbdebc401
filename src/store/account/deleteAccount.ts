import { setDeletionMark } from "@/src/services/account/deletionMark";
import { hasCode, type ApiError } from "@/src/services/api/client";

import { deletionDoubted } from "../slices/accountSlice";
import type { AppThunk } from "../types";
import { closeAccount } from "./lifecycle";
import { checkSignIn } from "./signIn";

/** The server deletes first. Nothing leaves the device until it has said so. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    // Asking first tells an attempt made offline, which deleted nothing, from one whose reply was lost.
    await dispatch(checkSignIn()).catch(nothingDeleted);
    await setDeletionMark(account.storage.documents, true);
    try {
      await account.api("DELETE", "/account");
    } catch (failure) {
      const exists = await dispatch(checkSignIn()).then(
        () => true,
        () => false,
      );
      // A request that got no reply may be held up on its way, and delete the account later.
      if (!exists || hasCode(failure, "unreachable"))
        return account.doubtDeletion();
      await dispatch(keepAccount());
      nothingDeleted(failure as ApiError);
    }
    await dispatch(closeAccount("deleted"));
  };
}

/** Stops waiting to hear of a deletion, and gives the app back. */
export function keepAccount(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { account }) => {
    dispatch(deletionDoubted(false));
    return setDeletionMark(account.storage.documents, false);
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
