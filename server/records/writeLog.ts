import { sql } from "kysely";
import { randomUUID } from "node:crypto";

import type { RecordKind } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";

/**
 * A point in the history of one member's records of one kind. After a restore, later writes use
 * the lost numbers again but never their stamps, so a point that was lost stays unknown.
 */
export interface Write {
  seq: number;
  stamp: string;
}

const BEFORE_ANY: Write = { seq: 0, stamp: "0" };

const writesOf = ({ queries, userId }: Scope, kind: RecordKind) =>
  queries
    .selectFrom("writes")
    .select(["seq", "stamp"])
    .where("user_id", "=", userId)
    .where("kind", "=", kind);

export async function lastWrite(
  scope: Scope,
  kind: RecordKind,
): Promise<Write> {
  const last = await writesOf(scope, kind)
    .orderBy("seq", "desc")
    // With a bound limit, SQLite plans the statement again on every run.
    .limit(sql.lit(1))
    .executeTakeFirst();
  return last ?? BEFORE_ANY;
}

export async function isKnownWrite(
  scope: Scope,
  kind: RecordKind,
  { seq, stamp }: Write,
): Promise<boolean> {
  const known =
    seq === 0
      ? BEFORE_ANY
      : await writesOf(scope, kind).where("seq", "=", seq).executeTakeFirst();
  return known?.stamp === stamp;
}

/** Logs a write of `count` changes, and returns the number of the first. */
export async function logWrite(
  scope: Scope,
  kind: RecordKind,
  count: number,
): Promise<number> {
  const { seq } = await lastWrite(scope, kind);
  await scope.queries
    .insertInto("writes")
    .values({
      user_id: scope.userId,
      kind,
      seq: seq + count,
      stamp: randomUUID().slice(-12),
    })
    .execute();
  return seq + 1;
}
