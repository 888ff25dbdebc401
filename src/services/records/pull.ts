import { appVersion } from "@/src/constants/version";
import type { ChangesPage } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { SyncLink } from "./link";
import { mergePage } from "./mergePage";
import { readCursor, readGaps, type Gaps } from "./pullState";
import { requeue } from "./requeue";
import { ROW_SCHEMAS, unsent } from "./row";
import type { Table } from "./table";
import { hasCode } from "../api/client";
import { cursorKey, pullKey } from "../storage/keys";

/** One pull's view of the stored cursor. */
interface Bookmark {
  stored: string | null | undefined;
  gaps: Gaps;
  /** A row couldn't be read just now, so the next pull must bring its change again. */
  stalled: boolean;
  /** Another tab has pulled or signed out meanwhile, so the page in hand may leave a gap. */
  overtaken: boolean;
}

async function applyPage<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  page: ChangesPage<unknown>,
  bookmark: Bookmark,
): Promise<void> {
  const { kind } = table;
  const { gaps } = bookmark;
  const isFirstPull = gaps.unfinished;
  const records = page.records.flatMap((record) => {
    const row = ROW_SCHEMAS[kind].safeParse(unsent(record)).data;
    return row ? [row.record] : [];
  });
  if (records.length < page.records.length) gaps.passedOverBy = appVersion();
  gaps.unfinished &&= page.more;

  // The cursor is written with the rows that it covers, so it can never be ahead of them.
  const conflicts = await mergePage(
    link,
    table,
    records,
    async ({ missed }) => {
      bookmark.overtaken =
        (await readCursor(link.storage, kind)) !== bookmark.stored;
      bookmark.stalled ||= missed;
      if (bookmark.overtaken) return null;
      if (bookmark.stalled) return {};
      bookmark.stored = page.cursor;
      return { [cursorKey(kind)]: page.cursor, [pullKey(kind)]: gaps };
    },
  );
  // A new device isn't told of the conflict copies that the account has long had.
  if (!isFirstPull) for (const each of conflicts) link.events?.conflict(each);
}

async function pullFrom<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  start: string | null,
  bookmark: Bookmark,
): Promise<void> {
  if (start === null) bookmark.gaps.passedOverBy = null;
  for (let cursor = start, more = true; more && !bookmark.overtaken;) {
    await link.mayContinue();
    const page = await link.api<ChangesPage<unknown>>("GET", `/${table.kind}`, {
      params: { cursor },
    });
    await link.mayContinue();
    if (page.cursor !== cursor) await applyPage(link, table, page, bookmark);
    ({ cursor, more } = page);
    if (more) link.events?.fetching("loading");
  }
}

/** Merges in the server's changes since the last pull, and then all its records if it is to go `fromStart`. */
export async function pull<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  fromStart = false,
): Promise<void> {
  const stored = await readCursor(link.storage, table.kind);
  const gaps = await readGaps(link.storage, table.kind);
  gaps.unfinished ||= stored === null;
  const bookmark: Bookmark = { stored, gaps, stalled: false, overtaken: false };

  // The server went back to a backup, or may have. Whatever a full pull doesn't confirm is sent again.
  async function afresh(): Promise<void> {
    // A row that wasn't read can't be sent again, so the old cursor stays to bring the next launch here too.
    bookmark.stalled ||= stored !== null && !table.isWhole;
    await requeue(table, "synced");
    await pullFrom(link, table, null, bookmark);
  }

  await table.inBulk(async () => {
    if (!stored) return afresh();
    await pullFrom(link, table, stored, bookmark).catch((error) =>
      hasCode(error, "cursor_unknown") ? afresh() : Promise.reject(error),
    );
    // This release may read what an earlier one passed over.
    if (fromStart || ![null, appVersion()].includes(gaps.passedOverBy))
      await pullFrom(link, table, null, bookmark);
  });
  if (gaps.passedOverBy !== null) link.events?.passedOver();
  if (bookmark.overtaken) await pull(link, table, fromStart);
}
