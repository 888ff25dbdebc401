import { issueToken } from "./tokens";
import type { Credentials } from "../../src/lib/schemas/account";
import { isTimezone } from "../account/timezone";
import { readUser, updateUser } from "../account/users";
import type { Member, Scope } from "../db/member";

/** Issues a token. A time zone that this server doesn't know is ignored, so that it keeps nobody out. */
export async function issueCredentials(
  scope: Scope,
  timezone: string | undefined,
  now: Date,
  passkeyId?: string,
): Promise<Credentials> {
  if (timezone && isTimezone(timezone)) await updateUser(scope, { timezone });
  const token = await issueToken(scope, now, passkeyId);
  return { token, user: await readUser(scope) };
}

/** The same in a transaction of its own, for a member whose email code was right. */
export function signIn(
  member: Member,
  timezone: string | undefined,
  now: Date,
): Promise<Credentials> {
  return member.write((scope) => issueCredentials(scope, timezone, now));
}
