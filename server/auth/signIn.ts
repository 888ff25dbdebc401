import type { Credentials } from "../../src/lib/schemas/account";
import { isTimezone } from "../account/timezone";
import { readUser, updateUser } from "../account/users";
import type { Member } from "../db/member";
import { issueToken } from "./tokens";

/** A time zone that this server doesn't know is passed over: it is no reason to keep someone out. */
export function signIn(
  member: Member,
  timezone: string | undefined,
  now: Date,
): Promise<Credentials> {
  return member.write(async (scope) => {
    if (timezone && isTimezone(timezone)) await updateUser(scope, { timezone });
    return { token: await issueToken(scope, now), user: await readUser(scope) };
  });
}
