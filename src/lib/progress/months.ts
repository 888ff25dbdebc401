import { monthOf } from "../calendar";
import type { MoodEntry } from "../schemas/records";

const MONTHS = new Intl.DateTimeFormat("en", {
  month: "long",
  timeZone: "UTC",
});
const WEEKDAYS = new Intl.DateTimeFormat("en", {
  weekday: "long",
  timeZone: "UTC",
});

function dayIn(month: string, monthsOn: number, day: number): Date {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthsOn, day);
  return date;
}

export function addMonths(month: string, count: number): string {
  return monthOf(dayIn(month, count, 1).toISOString());
}

export function daysInMonth(month: string): number {
  return dayIn(month, 1, 0).getUTCDate();
}

/** "March". */
export function monthName(month: string): string {
  return MONTHS.format(dayIn(month, 0, 1));
}

/** 1 is Monday. */
export function weekdayName(weekday: number): string {
  // This month began on a Monday.
  return WEEKDAYS.format(dayIn("2024-01", 0, weekday));
}

/** The months that can be opened: this one, and all that have a record or lie between. */
export function monthSpan(
  today: string,
  ...recorded: (string | null)[]
): { first: string; last: string } {
  const months = [today, ...recorded]
    .map((date) => monthOf(date ?? today))
    .sort();
  return { first: months[0]!, last: months.at(-1)! };
}

export interface DailyMood {
  day: number;
  mean: number;
}

/** The mean mood of each day of the month that has a check-in, in order. */
export function dailyMoods(
  month: string,
  moods: readonly Pick<MoodEntry, "localDate" | "mood">[],
): DailyMood[] {
  const days = new Map<number, { sum: number; count: number }>();
  for (const { localDate, mood } of moods) {
    if (monthOf(localDate) !== month) continue;
    const day = Number(localDate.slice(8));
    const { sum, count } = days.get(day) ?? { sum: 0, count: 0 };
    days.set(day, { sum: sum + mood, count: count + 1 });
  }
  return [...days]
    .map(([day, { sum, count }]) => ({ day, mean: sum / count }))
    .sort((a, b) => a.day - b.day);
}
