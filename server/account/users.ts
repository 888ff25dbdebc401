import { randomUUID } from "node:crypto";

import type { User } from "../../src/lib/schemas/account";
import { readableAddress, spellingsOf } from "../auth/addresses";
import type { Context } from "../context";
import { closeAccount } from "./deletion";
import type { Scope } from "../db/member";

/** Where each spelling of an address already has an account, each goes on opening its own. */
export async function findOrCreateUser(
  context: Context,
  typed: string,
): Promise<string> {
  const email = readableAddress(typed);
  const user = await context.db.write(async (queries) => {
    const known = await queries
      .selectFrom("users")
      .select(["id", "email", "deleted_requested_at"])
      .where("email", "in", spellingsOf(typed))
      .orderBy("created_at")
      .execute();
    return (
      known.find((each) => each.email === typed) ??
      known[0] ??
      queries
        .insertInto("users")
        .values({
          id: randomUUID(),
          email,
          created_at: context.now().toISOString(),
          timezone: "UTC",
        })
        // An update that changes nothing, so that a row made meanwhile is returned too.
        .onConflict((conflict) =>
          conflict.column("email").doUpdateSet({ email }),
        )
        .returning(["id", "deleted_requested_at"])
        .executeTakeFirstOrThrow()
    );
  });
  if (user.deleted_requested_at === null) return user.id;

  await context.db.write(
    (queries) => closeAccount({ queries, userId: user.id }, context.now()),
    user.id,
  );
  return findOrCreateUser(context, typed);
}

export function readUser({ queries, userId }: Scope): Promise<User> {
  return queries
    .selectFrom("users")
    .leftJoin("entitlements", "entitlements.user_id", "users.id")
    .select([
      "id",
      "email",
      "created_at as createdAt",
      "timezone",
      "expires_at as premiumUntil",
      "reminder_time as reminderTime",
      "deleted_requested_at as deletedRequestedAt",
    ])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
}

export async function updateUser(
  { queries, userId }: Scope,
  { timezone, reminderTime }: Partial<Pick<User, "timezone" | "reminderTime">>,
): Promise<void> {
  if (timezone === undefined && reminderTime === undefined) return;
  await queries
    .updateTable("users")
    .set({ timezone, reminder_time: reminderTime })
    .where("id", "=", userId)
    .execute();
}
