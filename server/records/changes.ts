import { LIMITS } from "../../src/lib/limits";
import type { ChangesPage, RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";
import { ApiError } from "../errors";
import { rowsOf } from "./store";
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

export async function pageOfChanges<K extends RecordKind>(
  scope: Scope,
  kind: K,
  cursor: string | undefined,
): Promise<ChangesPage<RecordOf[K]>> {
  const after = cursor ? await placeOf(scope, kind, cursor) : 0;
  const last = await lastWrite(scope, kind);
  const rows = await rowsOf(scope, kind)
    .select(["seq", "data"])
    .where("seq", ">", after)
    .orderBy("seq")
    .limit(LIMITS.batchRecords)
    .execute();

  const place = rows.at(-1)?.seq ?? last.seq;
  return {
    records: rows.map(({ data }) => JSON.parse(data) as RecordOf[K]),
    cursor: `${place}.${last.seq}.${last.stamp}`,
    more: place < last.seq,
  };
}
