import type { Context } from "../context";
import type { Queries } from "../db/database";

export const CHALLENGE_MS = 5 * 60_000;

/** `userId` is who is adding a passkey, or null for a sign-in. */
export async function keepChallenge(
  queries: Queries,
  challenge: string,
  userId: string | null,
  now: Date,
): Promise<void> {
  await queries
    .insertInto("passkey_challenges")
    .values({
      challenge,
      user_id: userId,
      expires_at: new Date(now.getTime() + CHALLENGE_MS).toISOString(),
    })
    .execute();
}

/** Whether the challenge was live and given for this purpose. Either way it is used up. */
export async function spendChallenge(
  { db, now }: Context,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const kept = await db.write((queries) =>
    queries
      .deleteFrom("passkey_challenges")
      .where("challenge", "=", challenge)
      .returning(["user_id", "expires_at"])
      .executeTakeFirst(),
  );
  return kept?.user_id === userId && kept.expires_at > now().toISOString();
}
