/** A formatter stays in the zone that it was made in, so it is given the local date and told that it is UTC. */
const FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});

/** "Wed, 10 Mar 2027", in the device's own order. */
export function dateInWords(localDate: string): string {
  return FORMAT.format(new Date(localDate));
}
