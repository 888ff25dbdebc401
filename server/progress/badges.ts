import { isDeepStrictEqual } from "node:util";

import { readPractice } from "./practice";
import { currentStreak } from "./streak";
import { mergeBadges, newBadges } from "../../src/lib/progress/badges";
import type { Badge } from "../../src/lib/schemas/progress";
import { BADGE_CODES } from "../../src/lib/vocabulary";
import type { Member, Scope } from "../db/member";

const readBadges = ({ queries, userId }: Scope): Promise<Badge[]> =>
  queries
    .selectFrom("badges")
    .select(["code", "earned_at as earnedAt"])
    .where("user_id", "=", userId)
    .execute();

async function storeBadges(scope: Scope, earned: Badge[]): Promise<Badge[]> {
  const { queries, userId } = scope;
  const stored = await readBadges(scope);
  const badges = mergeBadges(stored, earned);

  for (const badge of badges) {
    if (stored.some((each) => isDeepStrictEqual(each, badge))) continue;
    const row = {
      user_id: userId,
      code: badge.code,
      earned_at: badge.earnedAt,
    };
    await queries
      .insertInto("badges")
      .values(row)
      .onConflict((conflict) =>
        conflict.columns(["user_id", "code"]).doUpdateSet(row),
      )
      .execute();
  }
  return badges.map((badge) => ({ userId, ...badge }));
}

/** Merges the stored badges, a device's and those that the records earn, and stores the result. */
export async function currentBadges(
  member: Member,
  now: Date,
  sent: Badge[] = [],
): Promise<Badge[]> {
  const held = mergeBadges(await member.read(readBadges), sent);
  if (held.length < BADGE_CODES.length) {
    const { best } = await currentStreak(member, now);
    held.push(...newBadges(held, await readPractice(member, held, best), now));
  }
  return member.write((scope) => storeBadges(scope, held));
}
