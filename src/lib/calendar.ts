export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** The "YYYY-MM-DD" of an instant, in a zone that is `offsetMinutes` behind UTC at that instant. */
export function localDateOf(
  instant: Date,
  offsetMinutes: number = instant.getTimezoneOffset(),
): string {
  return new Date(instant.getTime() - offsetMinutes * 60_000)
    .toISOString()
    .slice(0, 10);
}

/** Days since 1970-01-01. Dates are read as UTC, so clock changes can't stretch a day. */
export function dayNumber(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return localDateOf(new Date(day * DAY_MS), 0);
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(localDate: string): number {
  return new Date(localDate).getUTCDay() || 7;
}

export function monthOf(localDate: string): string {
  return localDate.slice(0, 7);
}
