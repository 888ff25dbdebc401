import { readActiveDates } from "./practice";
import { dateOfDay, dayNumber } from "../../src/lib/calendar";
import {
  mergeStreak,
  NO_STREAK,
  streakSoFar,
} from "../../src/lib/progress/streak";
import type { Streak } from "../../src/lib/schemas/progress";
import { localDateIn } from "../account/timezone";
import { readUser } from "../account/users";
import type { Member, Scope } from "../db/member";

const MAX_STORED_RUNS = 100;

/**
 * The latest runs of days that devices have reported and the records don't show. A newer streak
 * doesn't replace them, since a record that syncs late may still join the two.
 */
function unrecordedRuns(reported: Streak[], dates: Set<string>): Streak[] {
  const longest = new Map<string, number>();
  for (const { current, lastActiveDate } of reported) {
    if (lastActiveDate === null) continue;
    const last = dayNumber(lastActiveDate);
    let recorded = 0;
    while (recorded < current && dates.has(dateOfDay(last - recorded)))
      recorded++;
    if (recorded < current)
      longest.set(
        lastActiveDate,
        Math.max(current, longest.get(lastActiveDate) ?? 0),
      );
  }
  return [...longest]
    .sort(([a], [b]) => b.localeCompare(a))
    .slice(0, MAX_STORED_RUNS)
    .map(([lastActiveDate, current]) => ({
      current,
      best: current,
      lastActiveDate,
    }));
}

async function storeStreak(
  scope: Scope,
  sent: Streak,
  dates: Set<string>,
  now: Date,
): Promise<Streak> {
  const today = localDateIn((await readUser(scope)).timezone, now);
  const { queries, userId } = scope;
  const stored = (await queries
    .selectFrom("streaks")
    .select(["best", "runs"])
    .where("user_id", "=", userId)
    .executeTakeFirst()) ?? { best: 0, runs: "[]" };

  const reported = [
    ...(JSON.parse(stored.runs) as Streak[]),
    { ...NO_STREAK, best: stored.best },
    streakSoFar(sent, today),
  ];
  const streak = mergeStreak(reported, [...dates], today);
  const row = {
    best: streak.best,
    runs: JSON.stringify(unrecordedRuns(reported, dates)),
  };
  if (row.best !== stored.best || row.runs !== stored.runs) {
    await queries
      .insertInto("streaks")
      .values({ user_id: userId, ...row })
      .onConflict((conflict) => conflict.column("user_id").doUpdateSet(row))
      .execute();
  }
  return { userId, ...streak };
}

/** Merges what is stored, a device's streak and the records' dates. */
export async function currentStreak(
  member: Member,
  now: Date,
  sent: Streak = NO_STREAK,
): Promise<Streak> {
  const dates = await readActiveDates(member);
  return member.write((scope) => storeStreak(scope, sent, dates, now));
}
