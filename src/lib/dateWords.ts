import { utcOffsetAt } from "./records/localTime";

// Making a formatter is slow, and one stays in the zone that it was made in. So these two are given
// what the clock showed, and told that it is UTC.

const DATE = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});
const TIME = new Intl.DateTimeFormat(undefined, {
  hour: "numeric",
  minute: "2-digit",
  timeZone: "UTC",
});

/** "Wed, 10 Mar 2027", in the device's own order. */
export function dateInWords(localDate: string): string {
  return DATE.format(new Date(localDate));
}

/** "11:50 PM" or "23:50": on a record's own clock if its offset is given, and otherwise on the device's. */
export function timeInWords(
  time: string | number | Date,
  utcOffsetMin?: number,
): string {
  const instant = new Date(time);
  return TIME.format(
    instant.getTime() + (utcOffsetMin ?? utcOffsetAt(instant)) * 60_000,
  );
}
