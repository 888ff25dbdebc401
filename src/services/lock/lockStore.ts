import { lockSettingsSchema, type LockSettings } from "@/src/lib/lock/settings";

import { biometrics } from "./biometrics";
import { exclusively } from "../storage/exclusive";
import { secretMap } from "../storage/secretMap";

type Locks = Record<string, LockSettings>;

/** By user id. A lock stays with its account while that is signed out. */
const locks = secretMap("lock", lockSettingsSchema);

/** Null when the account has no lock. Rejects when that can't be told. */
export async function readLock(userId: string): Promise<LockSettings | null> {
  return (await locks.read())[userId] ?? null;
}

/** Null removes the lock. */
export type SaveLock = (settings: LockSettings | null) => Promise<void>;

/** Runs `task` on the stored lock, with no other task in any tab coming between its read and its saves. */
export function withLock<T>(
  userId: string,
  task: (stored: LockSettings | null, save: SaveLock) => Promise<T>,
): Promise<T> {
  return exclusively("lock", async () => {
    const { [userId]: stored = null, ...others } = await locks.read();
    return task(stored, (settings) =>
      locks.write(settings ? { ...others, [userId]: settings } : others),
    );
  });
}

function dropLock(userId: string, others: () => Promise<Locks>): Promise<void> {
  return exclusively("lock", async () => {
    const { [userId]: _removed, ...rest } = await others();
    await locks.write(rest);
    await biometrics.forget(userId);
  });
}

/** For an account that is being erased. If the locks can't be read, the other accounts' stay as they are. */
export function removeLock(userId: string): Promise<void> {
  return dropLock(userId, locks.read).catch(() => undefined);
}

/** For Forgot PIN. Locks that can't be read go too, or nobody could get in again. */
export function resetLock(userId: string): Promise<void> {
  return dropLock(userId, () => locks.read().catch(() => ({})));
}
