import * as z from "zod/mini";

import { lockSettingsSchema, type LockSettings } from "@/src/lib/lock/settings";

import { decode, encode } from "../storage/documents";
import { exclusively } from "../storage/exclusive";
import { unlessSlow } from "../storage/patience";
import { secrets } from "../storage/secureStore";
import { failedToWrite } from "../storage/storageError";

/** By user id. An account whose sign-in ended by itself keeps its lock while another is in use. */
const locksSchema = z.record(z.string(), lockSettingsSchema);
type Locks = z.infer<typeof locksSchema>;

async function readLocks(): Promise<Locks> {
  const text = await secrets.read("lock");
  return text === null ? {} : decode(text, locksSchema);
}

function writeLocks(locks: Locks): Promise<void> {
  return (
    Object.keys(locks).length > 0
      ? secrets.write("lock", encode(locks))
      : secrets.remove("lock")
  ).catch(failedToWrite);
}

/** Null when the account has no lock. Rejects when that can't be told. */
export async function readLock(userId: string): Promise<LockSettings | null> {
  return (await readLocks())[userId] ?? null;
}

/** Null removes the lock. */
export type SaveLock = (settings: LockSettings | null) => Promise<void>;

/** Runs `task` on the stored lock, with no other task in any tab coming between its read and its saves. */
export function withLock<T>(
  userId: string,
  task: (stored: LockSettings | null, save: SaveLock) => Promise<T>,
): Promise<T> {
  return exclusively("lock", async () => {
    const { [userId]: stored = null, ...others } =
      await unlessSlow(readLocks());
    return task(stored, (settings) =>
      writeLocks(settings ? { ...others, [userId]: settings } : others),
    );
  });
}

/** For an account that has been signed out. Locks that can't be read go too, or nobody could get in again. */
export function removeLock(userId: string): Promise<void> {
  return exclusively("lock", async () => {
    const { [userId]: _removed, ...others } = await unlessSlow(
      readLocks(),
    ).catch((): Locks => ({}));
    await writeLocks(others);
  });
}
