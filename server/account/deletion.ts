import { sql } from "kysely";

import { RECORD_KINDS, type RecordKind } from "../../src/lib/vocabulary";
import { forgetAddress } from "../auth/emailCodes";
import { hashOf } from "../auth/hash";
import type { Context } from "../context";
import type { Member, Scope } from "../db/member";
import { orLate } from "../deadline";
import { describeForLog } from "../errors";
import { removeVoiceFolder } from "../voice/files";

/** How long a request, or a round of housekeeping, works on deletions. The next round goes on. */
const WORK_MS = 3000;

/** Rows in one transaction. Each dirties pages of several indexes, and on SQLite everyone waits for their flush. */
const ROWS_AT_ONCE: Record<RecordKind, number> = {
  sessions: 150,
  moods: 150,
  reflections: 40,
};

/** Deletes the next rows after `after`, and returns the `seq` of the last, if there were any. */
async function deleteRows(
  { queries, userId }: Scope,
  table: "records" | "writes",
  kind: RecordKind,
  after: number,
): Promise<number | undefined> {
  const remaining = sql<boolean>`user_id = ${userId} and kind = ${kind} and seq > ${after}`;
  const rows = await queries
    .selectFrom(table)
    .select("seq")
    .where(remaining)
    .orderBy("seq")
    .limit(sql.lit(ROWS_AT_ONCE[kind]))
    .execute();
  const last = rows.at(-1)?.seq;
  if (last !== undefined)
    await queries
      .deleteFrom(table)
      .where(remaining)
      .where("seq", "<=", last)
      .execute();
  return last;
}

/** Shuts the account and frees its address. Safe to repeat. */
export async function closeAccount(
  { queries, userId }: Scope,
  now: Date,
): Promise<void> {
  const user = await queries
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .executeTakeFirst();
  if (user) await forgetAddress(queries, user.email);
  await queries
    .updateTable("users")
    .set({ deleted_requested_at: now.toISOString(), email: userId })
    .where("id", "=", userId)
    .execute();
  await queries
    .updateTable("tokens")
    .set({ user_id: null, expires_at: null, made_with: null })
    .where("user_id", "=", userId)
    .execute();
  await queries
    .insertInto("deleted_accounts")
    .values({ id_hash: hashOf(userId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Removes what a closed account holds, until the time is up or a backup is in the way. */
async function erase(
  { config, db }: Context,
  userId: string,
  timeUp: AbortSignal,
): Promise<void> {
  await removeVoiceFolder(config, userId);
  for (const table of ["records", "writes"] as const) {
    for (const kind of RECORD_KINDS) {
      let after: number | undefined = 0;
      while (after !== undefined) {
        if (timeUp.aborted || (await db.isBacklogged())) return;
        const from: number = after;
        after = await db.write(
          (queries) => deleteRows({ queries, userId }, table, kind, from),
          userId,
        );
      }
    }
  }
  // The member's other rows go with this one, by their foreign keys.
  await db.write(
    (queries) => queries.deleteFrom("users").where("id", "=", userId).execute(),
    userId,
  );
  await db.forgetDeleted();
}

/** Fails only if nothing was deleted: once the account is closed, housekeeping will finish. */
export async function deleteAccount(
  context: Context,
  member: Member,
): Promise<void> {
  await member.write((scope) => closeAccount(scope, context.now()));
  const erasing = erase(context, member.id, AbortSignal.timeout(WORK_MS)).catch(
    (error: unknown) =>
      context.report(`A deletion was cut short: ${describeForLog(error)}`),
  );
  await orLate(erasing, WORK_MS);
}

export async function continueDeletions(context: Context): Promise<void> {
  const timeUp = AbortSignal.timeout(WORK_MS);
  const users = await context.db.queries
    .selectFrom("users")
    .select("id")
    .where("deleted_requested_at", "is not", null)
    .execute();
  for (const { id } of users) await erase(context, id, timeUp);
}
