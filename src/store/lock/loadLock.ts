import { readLock, withLock } from "@/src/services/lock/lockStore";
import { takeSetupOffer } from "@/src/services/lock/setupOffer";
import { isSignedInHere } from "@/src/services/storage/credentials";

import {
  lockLearned,
  lockOpened,
  lockUnreadable,
  setupOfferChanged,
} from "../slices/lockSlice";
import type { AppThunk, OpenAccount } from "../types";

/** Reads the lock of an account that is opening. A member who has just signed in isn't asked for the PIN too. */
export function loadLock(
  { userId, storage: { documents } }: OpenAccount,
  justSignedIn: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const settings = await readLock(userId).catch(() => undefined);
    dispatch(settings === undefined ? lockUnreadable() : lockLearned(settings));
    if (!justSignedIn) return;
    dispatch(lockOpened());

    if (await takeSetupOffer(documents))
      dispatch(setupOfferChanged(settings === null));
  };
}

/** Reads the lock again, since another tab may have changed it. */
export function reloadLock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account: { userId } }) => {
    await withLock(userId, async (stored) => {
      const { settings, unreadable } = getState().lock;
      // Forgot PIN in another tab removes the lock too, and that mustn't unlock this tab.
      const lost =
        !stored && (settings || unreadable) && !(await isSignedInHere(userId));
      dispatch(lost ? lockUnreadable() : lockLearned(stored));
    }).catch(() => dispatch(lockUnreadable()));
  };
}
