import { dateOfDay, dayNumber } from "../calendar";
import { LIMITS } from "../limits";
import type { Streak } from "../schemas/progress";

export const NO_STREAK: Streak = { current: 0, best: 0, lastActiveDate: null };

/** Tomorrow counts, since it is already today further east. */
const lastCountedDay = (today: string): number => dayNumber(today) + 1;

export function hasCome(date: string, today: string): boolean {
  return dayNumber(date) <= lastCountedDay(today);
}

/** A streak without the days after tomorrow, which only a wrong clock gives it. A `best` that rests on them goes too. */
export function streakSoFar(streak: Streak, today: string): Streak {
  if (streak.lastActiveDate === null) return streak;
  const last = lastCountedDay(today);
  const daysAhead = dayNumber(streak.lastActiveDate) - last;
  if (daysAhead <= 0) return streak;
  const current = Math.max(0, streak.current - daysAhead);
  return {
    current,
    best: streak.best > streak.current ? streak.best : current,
    lastActiveDate: current > 0 ? dateOfDay(last) : null,
  };
}

/**
 * The streak of a set of active dates, in which each stored streak stands for its own run of days.
 * Order and repeats make no difference, so devices that sync late agree, and `best` never falls.
 * A date after tomorrow counts for nothing until it comes.
 */
export function mergeStreak(
  streaks: readonly Streak[],
  dates: readonly string[],
  today: string,
): Streak {
  const stored = streaks.map((streak) => streakSoFar(streak, today));
  const lastDate = dateOfDay(lastCountedDay(today));
  const runs = [
    ...stored,
    ...dates
      .filter((date) => date <= lastDate)
      .map((lastActiveDate) => ({ current: 1, lastActiveDate })),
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
export function streakShown(streak: Streak, today: string): number {
  const { current, lastActiveDate } = streakSoFar(streak, today);
  return lastActiveDate !== null &&
    dayNumber(today) - dayNumber(lastActiveDate) <= 1
    ? current
    : 0;
}
