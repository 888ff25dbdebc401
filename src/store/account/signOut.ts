import { wait } from "@/src/services/wait";

import type { AppThunk } from "../types";
import { closeAccount } from "./lifecycle";
import { stopSound } from "../sounds/thunks";

const LAST_SYNC_MS = 5000;

/**
 * Resolves to how many entries are unsent. If there are any, it signs out only when told to leave them.
 * Rows leave the device only if the last sync gets through: after a restore they may be the only copies.
 */
export function signOut({ leaveUnsent = false } = {}): AppThunk<
  Promise<number>
> {
  return async (dispatch, _getState, { account: { outbox, storage } }) => {
    await dispatch(stopSound());
    const confirmed = await Promise.race([
      outbox.confirmSynced(),
      wait(LAST_SYNC_MS).then(() => false),
    ]);
    await storage.load();
    const unsent = await storage.countUnsent();
    if (unsent === 0 || leaveUnsent)
      await dispatch(closeAccount("signedOut", { confirmed }));
    return unsent;
  };
}

export function signOutOtherDevices(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { account: { api } }) =>
    api("POST", "/auth/sign-out-others");
}
