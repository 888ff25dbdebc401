import type { SelectQueryBuilder } from "kysely";

import { isCounted } from "../../src/lib/progress/activity";
import type { RecordOf } from "../../src/lib/schemas/records";
import type { RecordKind } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";
import type { Tables } from "../db/tables";
import { logWrite } from "./writeLog";

export function rowsOf(
  { queries, userId }: Scope,
  kind: RecordKind,
): SelectQueryBuilder<Tables, "records", object> {
  return queries
    .selectFrom("records")
    .where("user_id", "=", userId)
    .where("kind", "=", kind);
}

const countedRowsOf = (scope: Scope, kind: RecordKind) =>
  rowsOf(scope, kind).where("counted", "=", 1);

async function recordsIn<K extends RecordKind>(
  rows: SelectQueryBuilder<Tables, "records", object>,
): Promise<RecordOf[K][]> {
  const found = await rows.select("data").execute();
  return found.map(({ data }) => JSON.parse(data) as RecordOf[K]);
}

export function allRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
): Promise<RecordOf[K][]> {
  return recordsIn<K>(rowsOf(scope, kind).orderBy("seq"));
}

export async function findRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
  ids: string[],
): Promise<RecordOf[K][]> {
  if (ids.length === 0) return [];
  return recordsIn<K>(rowsOf(scope, kind).where("id", "in", ids));
}

/** The records that count towards progress: of one "YYYY-MM", or of all time. */
export function countedRecords<K extends RecordKind>(
  scope: Scope,
  kind: K,
  month?: string,
): Promise<RecordOf[K][]> {
  const rows = countedRowsOf(scope, kind);
  return recordsIn<K>(
    month
      ? rows
          .where("local_date", ">=", `${month}-01`)
          .where("local_date", "<=", `${month}-31`)
      : rows,
  );
}

export async function countedDates(
  scope: Scope,
  kind: "sessions" | "moods",
): Promise<string[]> {
  const rows = await countedRowsOf(scope, kind)
    .select("local_date")
    .distinct()
    .execute();
  return rows.flatMap(({ local_date }) => local_date ?? []);
}

export async function countRecords(
  scope: Scope,
  kind: RecordKind,
): Promise<number> {
  const { count } = await countedRowsOf(scope, kind)
    .select(({ fn }) => fn.countAll().as("count"))
    .executeTakeFirstOrThrow();
  return Number(count);
}

function counts(record: RecordOf[RecordKind]): boolean {
  if ("durationS" in record) return isCounted(record);
  return !("deleted" in record && record.deleted);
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
      records.map((record: RecordOf[RecordKind], index) => ({
        user_id: scope.userId,
        kind,
        id: record.id,
        seq: firstSeq + index,
        local_date: "localDate" in record ? record.localDate : null,
        counted: counts(record) ? 1 : 0,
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
