import { randomBytes } from "node:crypto";

import type { Database } from "../db/database";
import { type Member, memberOf, type Scope } from "../db/member";
import { accountDeleted, unauthorized } from "../errors";
import { hashOf } from "./hash";

function tokenHashOf(authorization: string | undefined): string {
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? "")?.[1];
  if (!token) throw unauthorized();
  return hashOf(token);
}

export async function issueToken({ queries, userId }: Scope): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await queries
    .insertInto("tokens")
    .values({ hash: hashOf(token), user_id: userId })
    .execute();
  return token;
}

export async function authenticate(
  db: Database,
  authorization: string | undefined,
): Promise<Member> {
  const token = await db.queries
    .selectFrom("tokens")
    .select("user_id")
    .where("hash", "=", tokenHashOf(authorization))
    .executeTakeFirst();
  if (!token) throw unauthorized();
  if (token.user_id === null) throw accountDeleted();
  return memberOf(db, token.user_id);
}

export async function revokeToken(
  { queries, userId }: Scope,
  authorization: string | undefined,
): Promise<void> {
  await queries
    .deleteFrom("tokens")
    .where("user_id", "=", userId)
    .where("hash", "=", tokenHashOf(authorization))
    .execute();
}
