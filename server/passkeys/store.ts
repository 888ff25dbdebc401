import type { WebAuthnCredential } from "@simplewebauthn/server";

import type { Scope } from "../db/member";

export function listPasskeys({
  queries,
  userId,
}: Scope): Promise<{ id: string; createdAt: string }[]> {
  return queries
    .selectFrom("passkeys")
    .select(["id", "created_at as createdAt"])
    .where("user_id", "=", userId)
    .orderBy("created_at")
    .execute();
}

export async function findPasskey(
  { queries, userId }: Scope,
  id: string,
): Promise<WebAuthnCredential | undefined> {
  const row = await queries
    .selectFrom("passkeys")
    .select(["public_key", "counter"])
    .where("user_id", "=", userId)
    .where("id", "=", id)
    .executeTakeFirst();
  return (
    row && {
      id,
      publicKey: new Uint8Array(Buffer.from(row.public_key, "base64url")),
      counter: Number(row.counter),
    }
  );
}

export async function addPasskey(
  { queries, userId }: Scope,
  { id, publicKey, counter }: WebAuthnCredential,
  now: Date,
): Promise<void> {
  const key = {
    public_key: Buffer.from(publicKey).toString("base64url"),
    counter,
  };
  await queries
    .insertInto("passkeys")
    .values({ user_id: userId, id, ...key, created_at: now.toISOString() })
    .onConflict((conflict) =>
      conflict.columns(["user_id", "id"]).doUpdateSet(key),
    )
    .execute();
}

export async function recordPasskeyUse(
  { queries, userId }: Scope,
  id: string,
  counter: number,
): Promise<void> {
  await queries
    .updateTable("passkeys")
    .set({ counter })
    .where("user_id", "=", userId)
    .where("id", "=", id)
    .where("counter", "<", counter)
    .execute();
}

/** Whether there was one to remove. */
export async function removePasskey(
  { queries, userId }: Scope,
  id: string,
): Promise<boolean> {
  const { numDeletedRows } = await queries
    .deleteFrom("passkeys")
    .where("user_id", "=", userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
}
