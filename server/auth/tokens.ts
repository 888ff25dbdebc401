import { randomBytes } from "node:crypto";

import { DAY_MS, HOUR_MS } from "../../src/lib/calendar";
import type { Context } from "../context";
import { type Member, memberOf, type Scope } from "../db/member";
import { accountDeleted, describeForLog, unauthorized } from "../errors";
import { hashOf } from "./hash";

const IDLE_MS = 90 * DAY_MS;

/** A token's expiry is moved on at most this often, so that most calls write nothing. */
const RENEW_AFTER_MS = HOUR_MS;

const expiryFrom = (usedAtMs: number): string =>
  new Date(usedAtMs + IDLE_MS).toISOString();

function tokenHashOf(authorization: string | undefined): string {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw unauthorized();
  return hashOf(token);
}

const madeWith = (passkeyId?: string): string =>
  passkeyId === undefined ? "code" : `passkey:${passkeyId}`;

/** `passkeyId` is left out for a sign-in by email code. */
export async function issueToken(
  { queries, userId }: Scope,
  now: Date,
  passkeyId?: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await queries
    .insertInto("tokens")
    .values({
      hash: hashOf(token),
      user_id: userId,
      expires_at: expiryFrom(now.getTime()),
      made_with: madeWith(passkeyId),
    })
    .execute();
  return token;
}

/** Moves a token's expiry on. A failure is only reported, so members can still read a database that refuses writes. */
async function renew(
  { db, now, report }: Context,
  hash: string,
): Promise<void> {
  await db
    .write((queries) =>
      queries
        .updateTable("tokens")
        .set({ expires_at: expiryFrom(now().getTime()) })
        .where("hash", "=", hash)
        .execute(),
    )
    .catch((error: unknown) =>
      report(`A token could not be renewed: ${describeForLog(error)}`),
    );
}

export async function authenticate(
  context: Context,
  authorization: string | undefined,
): Promise<Member> {
  const hash = tokenHashOf(authorization);
  const token = await context.db.queries
    .selectFrom("tokens")
    .select(["user_id as userId", "expires_at as expiresAt"])
    .where("hash", "=", hash)
    .executeTakeFirst();
  if (!token) throw unauthorized();
  const { userId, expiresAt } = token;
  if (userId === null) throw accountDeleted();

  const now = context.now();
  if (expiresAt && expiresAt <= now.toISOString()) throw unauthorized();
  if (!expiresAt || expiresAt < expiryFrom(now.getTime() - RENEW_AFTER_MS))
    await renew(context, hash);
  return memberOf(context.db, userId);
}

/** The deletion of the caller's own token ("="), or of the account's others ("<>"). */
const deleteTokens = (
  { queries, userId }: Scope,
  which: "=" | "<>",
  authorization: string | undefined,
) =>
  queries
    .deleteFrom("tokens")
    .where("user_id", "=", userId)
    .where("hash", which, tokenHashOf(authorization));

export async function revokeToken(
  scope: Scope,
  authorization: string | undefined,
): Promise<void> {
  await deleteTokens(scope, "=", authorization).execute();
}

export async function revokeOtherTokens(
  scope: Scope,
  authorization: string | undefined,
): Promise<void> {
  await deleteTokens(scope, "<>", authorization).execute();
}

/** Revokes the tokens that a passkey made, or may have made, except the caller's own. */
export async function revokeTokensOfPasskey(
  scope: Scope,
  authorization: string | undefined,
  passkey: { id: string; untracked: 0 | 1 },
): Promise<void> {
  await deleteTokens(scope, "<>", authorization)
    .where((token) => {
      const made = token("made_with", "=", madeWith(passkey.id));
      return passkey.untracked ? made.or("made_with", "is", null) : made;
    })
    .execute();
}

/** Gives an expiry to tokens from 0.1.0, and drops the expired. A deleted account's stay, to tell its devices so. */
export async function expireTokens({ db, now }: Context): Promise<void> {
  await db.write(async (queries) => {
    await queries
      .updateTable("tokens")
      .set({ expires_at: expiryFrom(now().getTime()) })
      .where("user_id", "is not", null)
      .where("expires_at", "is", null)
      .execute();
    await queries
      .deleteFrom("tokens")
      .where("user_id", "is not", null)
      .where("expires_at", "<=", now().toISOString())
      .execute();
  });
}
