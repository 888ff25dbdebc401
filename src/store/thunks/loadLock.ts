import * as z from "zod/mini";

import { readLock, withLock } from "@/src/services/lock/lockStore";
import { isSignedInHere } from "@/src/services/storage/credentials";

import {
  lockLearned,
  lockOpened,
  lockUnreadable,
  setupOfferChanged,
} from "../slices/lockSlice";
import type { AppThunk, OpenAccount } from "../types";

const OFFERED_KEY = "lockOffered";

/** Reads the lock of an account that is opening. A sign-in is as good as the PIN. */
export function loadLock(
  { userId, storage: { documents } }: OpenAccount,
  justSignedIn: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const settings = await readLock(userId).catch(() => undefined);
    dispatch(settings === undefined ? lockUnreadable() : lockLearned(settings));
    if (!justSignedIn) return;
    dispatch(lockOpened());

    if (await documents.read(OFFERED_KEY, z.boolean()).catch(() => true))
      return;
    dispatch(setupOfferChanged(settings === null));
    // If this can't be stored, the offer is only made again.
    documents.write(OFFERED_KEY, true).catch(() => undefined);
  };
}

/** Reads the lock again, since another tab may have changed it. */
export function reloadLock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { account: { userId } }) => {
    await withLock(userId, async (stored) => {
      const { settings, unreadable } = getState().lock;
      // A lock that went with a sign-out in another tab wasn't turned off.
      const lost =
        !stored && (settings || unreadable) && !(await isSignedInHere(userId));
      dispatch(lost ? lockUnreadable() : lockLearned(stored));
    }).catch(() => dispatch(lockUnreadable()));
  };
}
