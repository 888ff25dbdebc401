import type { WebAuthnCredential } from "@simplewebauthn/server";

import type { Scope } from "../db/member";

export function listPasskeys({
  queries,
  userId,
}: Scope): Promise<
  { id: string; createdAt: string; lastUsedAt: string | null }[]
> {
  return queries
    .selectFrom("passkeys")
    .select(["id", "created_at as createdAt", "last_used_at as lastUsedAt"])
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
    .values({
      user_id: userId,
      id,
      ...key,
      created_at: now.toISOString(),
      untracked: 0,
    })
    .onConflict((conflict) =>
      conflict.columns(["user_id", "id"]).doUpdateSet(key),
    )
    .execute();
}

/** Resolves to whether the passkey is still there. Its counter never goes back. */
export async function recordPasskeyUse(
  { queries, userId }: Scope,
  id: string,
  counter: number,
  now: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await queries
    .updateTable("passkeys")
    .set((row) => ({
      last_used_at: now.toISOString(),
      counter: row
        .case()
        .when("counter", "<", counter)
        .then(counter)
        .else(row.ref("counter"))
        .end(),
    }))
    .where("user_id", "=", userId)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** Resolves to the passkey that was removed, if there was one. */
export function removePasskey(
  { queries, userId }: Scope,
  id: string,
): Promise<{ id: string; untracked: 0 | 1 } | undefined> {
  return queries
    .deleteFrom("passkeys")
    .where("user_id", "=", userId)
    .where("id", "=", id)
    .returning(["id", "untracked"])
    .executeTakeFirst();
}
