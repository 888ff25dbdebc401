import * as z from "zod/mini";

import { chunks } from "@/src/lib/chunks";
import { LIMITS } from "@/src/lib/limits";
import { isLive, voiceOf } from "@/src/lib/records/content";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import {
  openAccountStorage,
  type AccountStorage,
} from "../storage/accountStorage";
import { BOOKKEEPING_KEYS, DELETION_MARK_KEY, rowKey } from "../storage/keys";
import { unsent } from "./row";
import { unreadable } from "../storage/storageError";

// A stranded account is one that a restore took from the server, and that this device still holds.

async function readWhole(
  userId: string,
): Promise<{ storage: AccountStorage; whole: boolean }> {
  let whole = true;
  const storage = openAccountStorage(userId, {
    changed() {},
    unreadable: () => (whole = false),
  });
  await storage.load();
  return { storage, whole };
}

/** Its records and drafts. Rejects rather than give 0 for what it couldn't read. */
export async function countEntries(userId: string): Promise<number> {
  const { storage, whole } = await readWhole(userId);
  const count = await storage.countEntries(({ record }) => isLive(record));
  if (count === 0 && !whole) throw unreadable();
  return count;
}

async function copyRows<K extends RecordKind>(
  kind: K,
  from: AccountStorage,
  to: AccountStorage,
): Promise<void> {
  const files = new Set(await to.voices.names());
  for (const rows of chunks(from.tables[kind].all(), LIMITS.batchRecords)) {
    const ids = rows.map(({ record }) => record.id);
    const left = await to.tables[kind].update(ids, (stored, id) => {
      if (stored) return [];
      const { record } = from.tables[kind].get(id)!;
      const name = voiceOf(record);
      // A recording that only the server held went with the account.
      const voice = name !== null && {
        voiceStored: false,
        ...(!files.has(name) && { voicePath: null, voiceDurationS: null }),
      };
      return [unsent({ ...record, ...voice, userId: to.userId })];
    });
    if (left.length > 0) throw unreadable();
  }
}

const isMovable = (key: string): boolean =>
  key !== DELETION_MARK_KEY &&
  !BOOKKEEPING_KEYS.includes(key) &&
  RECORD_KINDS.every((kind) => !key.startsWith(rowKey(kind, "")));

/**
 * Copies its voice files, rows, drafts and settings into `to`, and only then erases it.
 * Nothing that `to` has is replaced, so a move that was cut short can be made again.
 */
export async function moveEntries(
  userId: string,
  to: AccountStorage,
): Promise<void> {
  if (userId === to.userId) return;
  const { storage: from, whole } = await readWhole(userId);

  const files = new Set(await to.voices.names());
  for (const name of await from.voices.names())
    if (!files.has(name))
      await to.voices.write(name, await from.voices.read(name));

  for (const kind of RECORD_KINDS) await copyRows(kind, from, to);

  const held = new Set(await to.documents.keys(""));
  for (const key of await from.documents.keys(""))
    if (isMovable(key) && !held.has(key))
      await to.documents.write(
        key,
        await from.documents.read(key, z.unknown()),
      );

  if (!whole) throw unreadable();
  await from.erase();
}
