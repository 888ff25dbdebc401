import * as z from "zod/mini";

import { chunks } from "@/src/lib/chunks";
import { LIMITS } from "@/src/lib/limits";
import { MERGE_BROUGHT } from "@/src/lib/records/brought";
import { isLive } from "@/src/lib/records/content";
import { KINDS } from "@/src/lib/records/kinds";
import type { Conflict } from "@/src/lib/records/versions";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import { unsent } from "./row";
import {
  openAccountStorage,
  type AccountStorage,
} from "../storage/accountStorage";
import { BOOKKEEPING_KEYS, DELETION_MARK_KEY, rowKey } from "../storage/keys";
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

/** How many records and drafts it has. Rejects rather than give 0 for what it couldn't read. */
export async function countEntries(userId: string): Promise<number> {
  const { storage, whole } = await readWhole(userId);
  const count = await storage.countEntries(({ record }) => isLive(record));
  if (count === 0 && !whole) throw unreadable();
  return count;
}

/** Resolves to the conflicts that the merging settled. */
async function mergeRows<K extends RecordKind>(
  kind: K,
  from: AccountStorage,
  to: AccountStorage,
): Promise<Conflict[]> {
  const table = to.tables[kind];
  const { spoken, isCopy } = KINDS[kind];
  const author = await to.author();
  const voiceFiles = new Set(await to.voices.names());
  const copies = table
    .all()
    .map(({ record }) => record)
    .filter(isCopy);
  const conflicts: Conflict[] = [];
  const voices: (string | null)[] = [];

  for (const rows of chunks(from.tables[kind].all(), LIMITS.batchRecords)) {
    const ids = rows.map(({ record }) => record.id);
    const left = await table.update(ids, (stored, id) => {
      const { record, ancestors } = from.tables[kind].get(id)!;
      for (const version of stored ? [record, stored.record] : [])
        voices.push(spoken(version)?.voicePath ?? null);
      const brought = { ...record, userId: to.userId };
      const merged = MERGE_BROUGHT[kind](brought, stored?.record, author, {
        ancestors,
        voiceFiles,
        copies,
      });
      conflicts.push(...merged.flatMap(({ conflict }) => conflict ?? []));
      return merged
        .filter(({ onServer }) => !onServer)
        .map((each) => unsent(each.record, each.ancestors));
    });
    if (left.length > 0) throw unreadable();
  }
  await to.releaseVoices(voices);
  return conflicts;
}

const isMovable = (key: string): boolean =>
  key !== DELETION_MARK_KEY &&
  !BOOKKEEPING_KEYS.includes(key) &&
  RECORD_KINDS.every((kind) => !key.startsWith(rowKey(kind, "")));

/**
 * Merges its records into `to`, copies the voice files, drafts and settings that `to` lacks, and only
 * then erases it. A move that was cut short can be made again. Resolves to the conflicts that it settled.
 */
export async function moveEntries(
  userId: string,
  to: AccountStorage,
): Promise<Set<Conflict>> {
  const conflicts = new Set<Conflict>();
  if (userId === to.userId) return conflicts;
  await to.load();
  const { storage: from, whole } = await readWhole(userId);

  const files = new Set(await to.voices.names());
  for (const name of await from.voices.names())
    if (!files.has(name))
      await to.voices.write(name, await from.voices.read(name));

  for (const kind of RECORD_KINDS)
    for (const each of await mergeRows(kind, from, to)) conflicts.add(each);

  const held = new Set(await to.documents.keys(""));
  for (const key of await from.documents.keys(""))
    if (isMovable(key) && !held.has(key))
      await to.documents.write(
        key,
        await from.documents.read(key, z.unknown()),
      );

  if (!whole) throw unreadable();
  await from.erase();
  return conflicts;
}
