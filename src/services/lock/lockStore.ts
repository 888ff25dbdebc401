import { lockSettingsSchema, type LockSettings } from "@/src/lib/lock/settings";

import { exclusively } from "../storage/exclusive";
import { secretMap } from "../storage/secretMap";

/** By user id. An account whose sign-in ended by itself keeps its lock while another is in use. */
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

/** For an account that has been signed out. Locks that can't be read go too, or nobody could get in again. */
export function removeLock(userId: string): Promise<void> {
  return exclusively("lock", async () => {
    const { [userId]: _removed, ...others } = await locks
      .read()
      .catch((): Record<string, LockSettings> => ({}));
    await locks.write(others);
  });
}
