import { sql } from "kysely";

import { LIMITS } from "../../src/lib/limits";
import type { ChangesPage, RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";
import { ApiError } from "../errors";
import { parseRecord, rowsOf } from "./store";
import { isKnownWrite, lastWrite } from "./writeLog";

/**
 * How far the device has read, then the last write when it did. Checking that write, and not the
 * place alone, also catches a restore that puts a record back behind a device that is mid-way.
 */
const CURSOR = /^(\d{1,9})\.(\d{1,9})\.([0-9a-f]{1,16})$/;

async function placeOf(
  scope: Scope,
  kind: RecordKind,
  cursor: string,
): Promise<number> {
  const [, place, seq, stamp] = CURSOR.exec(cursor) ?? [];
  if (
    stamp !== undefined &&
    Number(place) <= Number(seq) &&
    (await isKnownWrite(scope, kind, { seq: Number(seq), stamp }))
  ) {
    return Number(place);
  }
  throw new ApiError(
    410,
    "cursor_unknown",
    "The server doesn't know this cursor, perhaps because it was restored from a backup. Start again without one.",
  );
}

/** A full page of long reflections would be megabytes: too much for the server's memory, and for a weak connection. */
const PAGE_BYTES = 512 * 1024;

/** The last change of the page that follows `after`, found without reading any record. */
async function endOfPage(
  scope: Scope,
  kind: RecordKind,
  after: number,
): Promise<number> {
  const sizes = await rowsOf(scope, kind)
    .select(["seq", sql<number>`octet_length(data)`.as("bytes")])
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(sql.lit(LIMITS.batchRecords))
    .execute();
  let total = 0;
  const filling = sizes.find(({ bytes }) => (total += bytes) >= PAGE_BYTES);
  return (filling ?? sizes.at(-1))?.seq ?? after;
}

export async function pageOfChanges<K extends RecordKind>(
  scope: Scope,
  kind: K,
  cursor: string | undefined,
): Promise<ChangesPage<RecordOf[K]>> {
  const after = cursor ? await placeOf(scope, kind, cursor) : 0;
  const last = await lastWrite(scope, kind);
  const rows =
    after >= last.seq
      ? []
      : await rowsOf(scope, kind)
          .select(["seq", "data"])
          .where("seq", ">", after)
          .where("seq", "<=", await endOfPage(scope, kind, after))
          .orderBy("seq")
          .execute();

  const place = rows.at(-1)?.seq ?? last.seq;
  return {
    records: rows.map(({ data }) => parseRecord(kind, data)),
    cursor: `${place}.${last.seq}.${last.stamp}`,
    more: place < last.seq,
  };
}
