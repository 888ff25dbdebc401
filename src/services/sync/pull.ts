import * as z from "zod/mini";

import { chunks } from "@/src/lib/chunks";
import { LIMITS } from "@/src/lib/limits";
import { voiceOf } from "@/src/lib/records/content";
import { MERGE } from "@/src/lib/records/merge";
import { sameJson } from "@/src/lib/sameJson";
import type { ChangesPage, RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import { hasCode } from "../api/client";
import { cursorKey } from "../storage/accountStorage";
import {
  ROW_SCHEMAS,
  unsent,
  type RowOf,
  type SyncState,
} from "../storage/row";
import type { Table } from "../storage/table";
import type { SyncLink } from "./link";
import { awaitsUpload } from "./voices";

/** Puts the rows that are in `state` back in the outbox. */
export async function requeue<K extends RecordKind>(
  table: Table<K>,
  state: SyncState,
  rows = table.all(),
): Promise<void> {
  const ids = rows
    .filter(({ syncState }) => syncState === state)
    .map(({ record }) => record.id);
  for (const batch of chunks(ids, LIMITS.batchRecords)) {
    await table.update(batch, (stored) =>
      stored?.syncState === state ? [unsent(stored.record)] : [],
    );
  }
}

/** Undefined when there is one that can't be read. */
function readCursor(
  { storage }: SyncLink,
  kind: RecordKind,
): Promise<string | null | undefined> {
  return storage.documents
    .read(cursorKey(kind), z.string())
    .catch(() => undefined);
}

/** One pull's view of the stored cursor. */
interface Bookmark {
  stored: string | null | undefined;
  /** A row couldn't be read just now, so the next pull must bring its change again. */
  held: boolean;
  /** Another tab has pulled or signed out meanwhile, so the page in hand may leave a gap. */
  overtaken: boolean;
}

async function applyPage<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  page: ChangesPage<RecordOf[K]>,
  bookmark: Bookmark,
): Promise<void> {
  const { storage } = link;
  const author = await storage.author();
  const files = new Set(
    page.records.some(voiceOf) ? await storage.voices.names() : [],
  );
  const remotes = new Map(
    page.records.map((record) => [
      record.id,
      ROW_SCHEMAS[table.kind].parse(unsent(record)).record,
    ]),
  );
  const earlierVoices: (string | null)[] = [];

  const merge = (stored: RowOf<K> | undefined, id: string): RowOf<K>[] => {
    const remote = remotes.get(id)!;
    earlierVoices.push(stored ? voiceOf(stored.record) : null);
    const merged = stored
      ? MERGE[table.kind](stored.record, remote, author)
      : [{ record: remote, onServer: true }];
    return merged.flatMap(({ record, onServer }): RowOf<K>[] => {
      if (onServer && !awaitsUpload(record, files))
        return [{ record, syncState: "synced", tries: 0 }];
      const stillWaiting =
        stored?.syncState !== "synced" && sameJson(record, stored?.record);
      return stillWaiting ? [] : [unsent(record)];
    });
  };

  await link.mayContinue();
  // The cursor is written with the rows that it covers, so it can never be ahead of them.
  await table.update([...remotes.keys()], merge, async ({ missed }) => {
    bookmark.overtaken =
      (await readCursor(link, table.kind)) !== bookmark.stored;
    bookmark.held ||= missed;
    if (bookmark.overtaken) return null;
    if (bookmark.held) return {};
    bookmark.stored = page.cursor;
    return { [cursorKey(table.kind)]: page.cursor };
  });
  await storage.releaseVoices(earlierVoices);
}

async function pullFrom<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  start: string | null,
  bookmark: Bookmark,
): Promise<void> {
  for (let cursor = start, more = true; more && !bookmark.overtaken;) {
    await link.mayContinue();
    const page = await link.api<ChangesPage<RecordOf[K]>>(
      "GET",
      `/${table.kind}`,
      { params: { cursor } },
    );
    await link.mayContinue();
    if (page.cursor !== cursor) await applyPage(link, table, page, bookmark);
    ({ cursor, more } = page);
  }
}

/** Merges in the server's changes since the last pull. */
export async function pull<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
): Promise<void> {
  const stored = await readCursor(link, table.kind);
  const bookmark: Bookmark = { stored, held: false, overtaken: false };

  // The server went back to a backup, or may have. Whatever a full pull doesn't confirm is sent again.
  async function afresh(): Promise<void> {
    await requeue(table, "synced");
    await pullFrom(link, table, null, bookmark);
  }

  if (stored === undefined) await afresh();
  else {
    await pullFrom(link, table, stored, bookmark).catch((error) =>
      hasCode(error, "cursor_unknown") ? afresh() : Promise.reject(error),
    );
  }
  if (bookmark.overtaken) await pull(link, table);
}
