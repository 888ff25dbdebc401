import { isDeepStrictEqual } from "node:util";

import { mergeStreak, NO_STREAK } from "../../src/lib/progress/streak";
import type { Streak } from "../../src/lib/schemas/progress";
import type { Scope } from "../db/member";
import { countedDates } from "../records/store";

/** Merges the stored streak, a device's and the records' dates, and keeps the result. */
export async function updateStreak(
  scope: Scope,
  sent: Streak = NO_STREAK,
): Promise<Streak> {
  const { queries, userId } = scope;
  const stored =
    (await queries
      .selectFrom("streaks")
      .select(["current", "best", "last_active_date as lastActiveDate"])
      .where("user_id", "=", userId)
      .executeTakeFirst()) ?? NO_STREAK;
  const dates = new Set([
    ...(await countedDates(scope, "sessions")),
    ...(await countedDates(scope, "moods")),
  ]);

  const streak = mergeStreak([stored, sent], [...dates]);
  if (!isDeepStrictEqual(streak, stored)) {
    const { lastActiveDate, current, best } = streak;
    const row = { current, best, last_active_date: lastActiveDate };
    await queries
      .insertInto("streaks")
      .values({ user_id: userId, ...row })
      .onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
      .execute();
  }
  return { userId, ...streak };
}
