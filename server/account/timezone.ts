import { localDateOf } from "../../src/lib/calendar";

const MAX_FORMATS = 1000;
const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format is slow, and a batch needs the same one for every record. */
function offsetFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "longOffset" });
  if (formats.size < MAX_FORMATS) formats.set(timeZone, format);
  return format;
}

export function isTimezone(name: string): boolean {
  try {
    offsetFormat(name);
    return true;
  } catch {
    return false;
  }
}

export function localDateIn(timezone: string, instant: Date): string {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat(timezone).format(instant)) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  return localDateOf(instant, sign === "+" ? -offset : offset);
}
