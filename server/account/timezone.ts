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

/** How many minutes a zone's clocks are ahead of UTC at an instant. */
export function utcOffsetIn(timezone: string, instant: Date): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat(timezone).format(instant)) ?? [];
  const offset = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? 0 - offset : offset;
}

export function localDateIn(timezone: string, instant: Date): string {
  return localDateOf(instant, -utcOffsetIn(timezone, instant));
}
