import {
  afterWaiting,
  afterWrongPin,
  NO_FAILURES,
  PIN_TRIES,
  type LockSettings,
} from "@/src/lib/lock/settings";
import { countOf } from "@/src/lib/words";
import { biometrics } from "@/src/services/lock/biometrics";
import { withLock, type SaveLock } from "@/src/services/lock/lockStore";
import { hashPin, pinMatches } from "@/src/services/lock/pinHash";
import {
  dropKeptTimeout,
  keepTimeout,
  readKeptTimeout,
} from "@/src/services/lock/setupOffer";

import { closeAccount } from "../account/lifecycle";
import { lockLearned } from "../slices/lockSlice";
import type { AppThunk } from "../types";
import { reloadLock } from "./loadLock";

const DEFAULT_TIMEOUT_MIN = 1;

/** Works on the stored lock, with the part of a wait that has passed taken off. The state follows each save. */
function editLock<T>(
  task: (settings: LockSettings | null, save: SaveLock) => Promise<T>,
): AppThunk<Promise<T>> {
  return (dispatch, getState, { account: { userId, closed } }) =>
    withLock(userId, async (stored, write) => {
      if (closed.aborted) throw new Error("Sign in first.");
      if (stored) dispatch(lockLearned(stored));
      const { waitEndsAt } = getState().lock;
      const current =
        stored && waitEndsAt !== null
          ? afterWaiting(stored, waitEndsAt - performance.now())
          : stored;
      return task(current, async (settings) => {
        await write(settings);
        dispatch(lockLearned(settings));
      });
    });
}

function changeLock(change: Partial<LockSettings>): AppThunk<Promise<void>> {
  return editLock(async (settings, save) => {
    if (settings) await save({ ...settings, ...change });
  });
}

/** Stores how much of the wait has passed, so that a restart goes on from there. */
export const noteWait = (): AppThunk<Promise<void>> => changeLock({});

/** Resolves to whether the member may go in. A wrong PIN with tries to spare rejects, saying how many. */
export function checkPin(pin: string): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const passed = await dispatch(
      editLock(async (settings, save) => {
        if (!settings) return null;
        if (settings.lockedUntil) return false;
        // Counted before it is checked, so that stopping the app can't undo a wrong try.
        const counted = afterWrongPin(settings, new Date());
        await save(counted);
        if (await pinMatches(pin, settings)) {
          await save({ ...settings, ...NO_FAILURES, pinLength: pin.length });
          return true;
        }
        if (counted.lockedUntil) return false;
        const left = countOf(PIN_TRIES - counted.failedCount, "try", "tries");
        throw new Error(`Wrong PIN. ${left} left.`);
      }),
    );
    if (passed === null) await dispatch(reloadLock());
    return passed ?? false;
  };
}

/** Resolves to whether the member may go in. Changed biometrics are turned off until the member turns them on again. */
export function checkBiometrics(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { account }) => {
    const { waitEndsAt } = getState().lock;
    if (waitEndsAt !== null && waitEndsAt > performance.now()) return false;
    const outcome = await biometrics.check(account.userId);
    if (outcome === "refused" || account.closed.aborted) return false;
    if (outcome === "changed") {
      await dispatch(changeLock({ method: "pin" }));
      throw new Error(
        "This device's biometrics have changed. Enter your PIN, then turn them on again in Settings.",
      );
    }
    if (getState().lock.settings?.failedCount)
      await dispatch(changeLock(NO_FAILURES));
    return true;
  };
}

function enrol(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { account }) => {
    if (!(await biometrics.enrol(account.userId)))
      throw new Error(
        "Your biometrics weren't confirmed. Try again, or use the PIN alone.",
      );
  };
}

export function turnLockOn(
  pin: string,
  method: LockSettings["method"],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    const { documents } = account.storage;
    if (method === "biometric") await dispatch(enrol());
    const hashed = await hashPin(pin);
    const timeoutMin =
      (await readKeptTimeout(documents)) ?? DEFAULT_TIMEOUT_MIN;
    await dispatch(
      editLock(async (existing, save) => {
        if (existing) throw new Error("A lock was just set in another tab.");
        await save({
          enabled: true,
          method,
          timeoutMin,
          ...hashed,
          ...NO_FAILURES,
        });
      }),
    );
    dropKeptTimeout(documents);
  };
}

/** Signs out and removes the lock, all but its timeout. */
export function forgetPin(): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) => {
    const { settings } = getState().lock;
    if (settings) keepTimeout(account.storage.documents, settings.timeoutMin);
    return dispatch(closeAccount("forgotPin"));
  };
}

export function changePin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch) => dispatch(changeLock(await hashPin(pin)));
}

export function changeTimeout(
  timeoutMin: LockSettings["timeoutMin"],
): AppThunk<Promise<void>> {
  return changeLock({ timeoutMin });
}

export function changeMethod(
  method: LockSettings["method"],
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (method === "biometric") await dispatch(enrol());
    await dispatch(changeLock({ method }));
  };
}

export function turnLockOff(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account }) => {
    await dispatch(editLock((_settings, save) => save(null)));
    await biometrics.forget(account.userId);
  };
}
