import { dateOfDay, dayNumber } from "../calendar";
import { LIMITS } from "../limits";
import type { Streak } from "../schemas/progress";

export const NO_STREAK: Streak = { current: 0, best: 0, lastActiveDate: null };

/**
 * The streak of a set of active dates, in which each stored streak stands for its own run of days.
 * Order and repeats make no difference, so devices that sync late agree, and `best` never falls.
 */
export function mergeStreak(
  stored: readonly Streak[],
  dates: readonly string[],
): Streak {
  const runs = [
    ...stored,
    ...dates.map((lastActiveDate) => ({ current: 1, lastActiveDate })),
  ]
    .flatMap(({ current, lastActiveDate }) => {
      if (lastActiveDate === null || current === 0) return [];
      const last = dayNumber(lastActiveDate);
      return [{ first: last - current + 1, last }];
    })
    .sort((a, b) => a.first - b.first);

  let best = Math.max(0, ...stored.map((streak) => streak.best));
  let current = 0;
  let first = 0;
  let last = -Infinity;
  for (const run of runs) {
    if (run.first > last + 1) first = run.first;
    last = Math.max(last, run.last);
    current = Math.min(last - first + 1, LIMITS.streakDays);
    best = Math.max(best, current);
  }
  return {
    current,
    best,
    lastActiveDate: current > 0 ? dateOfDay(last) : null,
  };
}

/** A streak lasts until the day after its last active one ends. */
export function streakShown(
  { current, lastActiveDate }: Streak,
  today: string,
): number {
  return lastActiveDate !== null &&
    dayNumber(today) - dayNumber(lastActiveDate) <= 1
    ? current
    : 0;
}
