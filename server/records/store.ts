import type { SelectQueryBuilder } from "kysely";

import { logWrite } from "./writeLog";
import { isLive, type Live } from "../../src/lib/records/content";
import { KINDS } from "../../src/lib/records/kinds";
import type { RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";
import type { Tables } from "../db/tables";

export function rowsOf(
  { queries, userId }: Scope,
  kind: RecordKind,
): SelectQueryBuilder<Tables, "records", object> {
  return queries
    .selectFrom("records")
    .where("user_id", "=", userId)
    .where("kind", "=", kind);
}

export const countedRowsOf: typeof rowsOf = (scope, kind) =>
  rowsOf(scope, kind).where("counted", "=", 1);

/** A record from its stored text. A mood that 0.1.0 stored gets the revision and other notes that it lacks. */
export function parseRecord<K extends RecordKind>(
  kind: K,
  data: string,
): RecordOf[K] {
  const record = JSON.parse(data);
  return kind === "moods" && !record.revision
    ? { ...record, otherNotes: [], revision: {} }
    : record;
}

async function recordsIn<K extends RecordKind>(
  kind: K,
  rows: SelectQueryBuilder<Tables, "records", object>,
): Promise<RecordOf[K][]> {
  const found = await rows.select("data").execute();
  return found.map(({ data }) => parseRecord(kind, data));
}

export async function findRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
  ids: string[],
): Promise<RecordOf[K][]> {
  if (ids.length === 0) return [];
  return recordsIn(kind, rowsOf(scope, kind).where("id", "in", ids));
}

/** The records of one "YYYY-MM" that count towards its figures. */
export function countedRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
  month: string,
): Promise<Live<RecordOf[K]>[]> {
  const rows = countedRowsOf(scope, kind)
    .where("local_date", ">=", `${month}-01`)
    .where("local_date", "<=", `${month}-31`);
  return recordsIn(kind, rows).then((records) => records.filter(isLive));
}

/** Stores each record as a change, which the member's devices will pull. */
export async function storeChanges<K extends RecordKind>(
  scope: Scope,
  kind: K,
  records: RecordOf[K][],
): Promise<void> {
  if (records.length === 0) return;
  const firstSeq = await logWrite(scope, kind, records.length);
  await scope.queries
    .insertInto("records")
    .values(
      records.map((record, index) => ({
        user_id: scope.userId,
        kind,
        id: record.id,
        seq: firstSeq + index,
        local_date: KINDS[kind].dateOf(record),
        counted: KINDS[kind].counts(record) ? 1 : 0,
        data: JSON.stringify(record),
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(["user_id", "kind", "id"]).doUpdateSet(({ ref }) => ({
        seq: ref("excluded.seq"),
        local_date: ref("excluded.local_date"),
        counted: ref("excluded.counted"),
        data: ref("excluded.data"),
      })),
    )
    .execute();
}
