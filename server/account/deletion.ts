import { forgetAddress } from "../auth/emailCodes";
import { hashOf } from "../auth/hash";
import type { Context } from "../context";
import type { Member } from "../db/member";
import { removeVoiceFolder } from "../voice/files";

/** Safe to repeat. Every row of the member's goes with the user's, by its foreign key. */
export async function finishDeletion(
  { config, db }: Context,
  userId: string,
): Promise<void> {
  await removeVoiceFolder(config, userId);
  await db.write(async (queries) => {
    const user = await queries
      .deleteFrom("users")
      .where("id", "=", userId)
      .returning("email")
      .executeTakeFirst();
    if (user) await forgetAddress(queries, user.email);
  }, userId);
  await db.forgetDeleted();
}

/** The request is stored first: from then on the account is shut, and its deletion will be finished. */
export async function deleteAccount(
  context: Context,
  member: Member,
): Promise<void> {
  await member.write(async ({ queries, userId }) => {
    await queries
      .updateTable("users")
      .set({ deleted_requested_at: context.now().toISOString() })
      .where("id", "=", userId)
      .execute();
    await queries
      .updateTable("tokens")
      .set({ user_id: null, expires_at: null })
      .where("user_id", "=", userId)
      .execute();
    await queries
      .insertInto("deleted_accounts")
      .values({ id_hash: hashOf(userId) })
      .execute();
  });
  await finishDeletion(context, member.id);
}

export async function finishPendingDeletions(context: Context): Promise<void> {
  const users = await context.db.queries
    .selectFrom("users")
    .select("id")
    .where("deleted_requested_at", "is not", null)
    .execute();
  for (const { id } of users) await finishDeletion(context, id);
}
