import { localDateOf } from "../calendar";

// A record's time is in UTC, and its `utcOffsetMin` says what the clock showed where it was made.
// Records of 0.1.0 and 0.2.0 have no offset, and are read in the device's zone.

/** How many minutes the device's clock is ahead of UTC at an instant: -300 in New York in winter. */
export function utcOffsetAt(instant: Date): number {
  return Math.round(0 - instant.getTimezoneOffset());
}

/** The "YYYY-MM-DD" of a record's time, where the record was made. */
export function ownDate(time: string, utcOffsetMin?: number): string {
  const instant = new Date(time);
  return localDateOf(instant, -(utcOffsetMin ?? utcOffsetAt(instant)));
}
