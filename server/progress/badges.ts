import { isDeepStrictEqual } from "node:util";

import { mergeBadges, newBadges } from "../../src/lib/progress/badges";
import type { Badge } from "../../src/lib/schemas/progress";
import { BADGE_CODES } from "../../src/lib/vocabulary";
import type { Scope } from "../db/member";
import { countedRecords, countRecords } from "../records/store";
import { updateStreak } from "./streak";

async function earnedBeyond(
  scope: Scope,
  held: Badge[],
  now: Date,
): Promise<Badge[]> {
  if (held.length === BADGE_CODES.length) return [];
  const practice = {
    sessions: await countedRecords(scope, "sessions"),
    bestStreak: (await updateStreak(scope)).best,
    reflections: await countRecords(scope, "reflections"),
    checkIns: await countRecords(scope, "moods"),
  };
  return newBadges(held, practice, now);
}

/** Merges the stored badges, a device's and those that the records earn, and keeps the result. */
export async function updateBadges(
  scope: Scope,
  sent: Badge[],
  now: Date,
): Promise<Badge[]> {
  const { queries, userId } = scope;
  const stored = await queries
    .selectFrom("badges")
    .select(["code", "earned_at as earnedAt"])
    .where("user_id", "=", userId)
    .execute();
  const held = mergeBadges(stored, sent);
  const badges = mergeBadges(held, await earnedBeyond(scope, held, now));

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
