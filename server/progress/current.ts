import { currentBadges } from "./badges";
import { currentStreak } from "./streak";
import type { Badge, Streak } from "../../src/lib/schemas/progress";
import type { Member } from "../db/member";

export async function currentProgress(
  member: Member,
  now: Date,
): Promise<{ streak: Streak; badges: Badge[] }> {
  return {
    streak: await currentStreak(member, now),
    badges: await currentBadges(member, now),
  };
}
