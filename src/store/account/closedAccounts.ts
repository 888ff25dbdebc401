import type { AccountStatus } from "@/src/lib/schemas/account";
import { hasDeletionMark } from "@/src/services/account/deletionMark";
import {
  describeAccount,
  eraseDeletedAccount,
  listKnownAccounts,
  type KnownAccount,
} from "@/src/services/account/knownAccounts";
import { revokeRetiredTokens } from "@/src/services/account/retiredTokens";
import { createApi } from "@/src/services/api/client";
import { openAccountStorage } from "@/src/services/storage/accountStorage";

import {
  closedAccountErased,
  strandedAccountFound,
} from "../slices/accountSlice";
import type { AppThunk } from "../types";

function review({
  userId,
  addressHash,
}: KnownAccount): AppThunk<Promise<void>> {
  return async (dispatch, getState, { current }) => {
    const { status } = await createApi()<{ status: AccountStatus }>(
      "POST",
      "/auth/account-status",
      { data: { userId } },
    );
    const storage = openAccountStorage(userId);
    // A restored server may have forgotten a deletion that this device asked for.
    if (
      status === "deleted" ||
      (status === "unknown" && (await hasDeletionMark(storage.documents)))
    ) {
      await eraseDeletedAccount(userId, storage);
      dispatch(closedAccountErased(userId));
    }
    const user = current && getState().account.user;
    if (
      status === "unknown" &&
      user &&
      (await describeAccount(user)).addressHash === addressHash
    )
      dispatch(strandedAccountFound(userId));
  };
}

/**
 * Asks the server what became of each closed account that has data here. A deleted one is erased, and
 * one that a restore lost is offered to its address's new account. Whatever fails is tried again by the next call.
 */
export function reviewClosedAccounts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { current, slot }) => {
    await slot.closing;
    const known = await listKnownAccounts().catch(() => []);
    await Promise.allSettled([
      revokeRetiredTokens(),
      ...known
        .filter(({ userId }) => userId !== current?.userId)
        .map((account) => dispatch(review(account))),
    ]);
  };
}
