import type { Transact } from "./engine";
import { notesOf, type NamedNote } from "./voiceNotes";
import { compareRevisions } from "../../src/lib/records/revision";
import type { RecordOf } from "../../src/lib/schemas/records";
import { closeAccount } from "../account/deletion";
import { hashOf } from "../auth/hash";
import type { Queries } from "../db/database";
import type { Scope } from "../db/member";
import {
  findRecords,
  parseRecord,
  rowsOf,
  storeChanges,
} from "../records/store";
import { voiceFileOf } from "../voice/discard";

type Deletable = "moods" | "reflections";

/** What the current database says of one member. */
interface Standing {
  closed: boolean;
  passkeyIds: string[];
  markers: [Deletable, RecordOf[Deletable]][];
  /** The reflections that no longer have the voice note which the backup gives them. */
  silenced: RecordOf["reflections"][];
}

// The current database isn't migrated, and may be of any version. So these three read only columns
// that every release has, and a missing `deleted_accounts` counts as an empty one.

const deletedAccounts = (queries: Queries) =>
  queries.selectFrom("deleted_accounts").select("id_hash").execute();

/** A deleted account's tokens stay without a user. Under 0.1.0 it left no other trace. */
const tokensOfDeleted = (queries: Queries) =>
  queries
    .selectFrom("tokens")
    .select("hash")
    .where("user_id", "is", null)
    .execute();

async function standingOf(scope: Scope, notes: NamedNote[]): Promise<Standing> {
  const { queries, userId } = scope;
  const user = await queries
    .selectFrom("users")
    .select("deleted_requested_at")
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const passkeys = await queries
    .selectFrom("passkeys")
    .select("id")
    .where("user_id", "=", userId)
    .execute();
  const markers: Standing["markers"] = [];
  for (const kind of ["moods", "reflections"] as const) {
    const rows = await rowsOf(scope, kind)
      .select("data")
      .where("counted", "=", 0)
      .where("data", "like", '%"deleted":true%')
      .execute();
    for (const { data } of rows) markers.push([kind, parseRecord(kind, data)]);
  }
  const silenced = [];
  for (const { id, name } of notes) {
    const [reflection] = await findRecords(scope, "reflections", [id]);
    if (reflection && voiceFileOf(reflection) !== name)
      silenced.push(reflection);
  }
  return {
    closed: user.deleted_requested_at !== null,
    passkeyIds: passkeys.map(({ id }) => id),
    markers,
    silenced,
  };
}

async function deleteAgain(
  scope: Scope,
  { passkeyIds, markers, silenced }: Standing,
): Promise<void> {
  await scope.queries
    .deleteFrom("passkeys")
    .where("user_id", "=", scope.userId)
    .$if(passkeyIds.length > 0, (all) => all.where("id", "not in", passkeyIds))
    .execute();
  // A marker is stored even where the backup lacks its record, which a device or a later backup may hold.
  for (const [kind, marker] of markers) {
    const [stored] = await findRecords(scope, kind, [marker.id]);
    const order = stored && compareRevisions(stored.revision, marker.revision);
    if (order !== "newer" && !(order === "same" && stored?.deleted))
      await storeChanges(scope, kind, [marker]);
  }
  for (const reflection of silenced) {
    const [stored] = await findRecords(scope, "reflections", [reflection.id]);
    if (compareRevisions(stored!.revision, reflection.revision) === "older")
      await storeChanges(scope, "reflections", [reflection]);
  }
}

/**
 * Deletes from the staged database what has been deleted from the current one. An account that is
 * only missing there stays, since the current database may be new, or an older backup. Returns how
 * many accounts the current database could say nothing of.
 */
export async function carryDeletions(
  current: Transact,
  staged: Transact,
): Promise<number> {
  const accounts = await current(deletedAccounts).catch(() => []);
  const tokens = await current(tokensOfDeleted).catch(() => []);
  const gone = new Set([
    ...accounts.map(({ id_hash }) => id_hash),
    ...tokens.map(({ hash }) => hash),
  ]);
  const users = await staged((queries) =>
    queries
      .selectFrom("users")
      .select(["id", "deleted_requested_at"])
      .execute(),
  );

  let unknown = 0;
  for (const { id: userId, deleted_requested_at } of users) {
    const notes = await staged(
      (queries) => notesOf({ queries, userId }),
      userId,
    );
    const standing = await current(
      (queries) => standingOf({ queries, userId }, notes),
      userId,
    ).catch(() => undefined);
    await staged(async (queries) => {
      const scope = { queries, userId };
      const held = await queries
        .selectFrom("tokens")
        .select("hash")
        .where("user_id", "=", userId)
        .execute();
      const traces = [hashOf(userId), ...held.map(({ hash }) => hash)];
      if (
        deleted_requested_at !== null ||
        standing?.closed ||
        traces.some((hash) => gone.has(hash))
      ) {
        await closeAccount(scope, new Date());
        await queries.deleteFrom("users").where("id", "=", userId).execute();
      } else if (standing) await deleteAgain(scope, standing);
      else unknown += 1;
    }, userId);
  }

  // These tell a deleted account's devices, and the next restore, that it is gone.
  await staged(async (queries) => {
    for (const [table, rows] of [
      ["deleted_accounts", accounts],
      ["tokens", tokens],
    ] as const)
      for (const row of rows)
        await queries
          .insertInto(table)
          .values(row)
          .onConflict((conflict) => conflict.doNothing())
          .execute();
  });
  return unknown;
}
