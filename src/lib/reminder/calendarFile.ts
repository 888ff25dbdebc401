import { localDateOf } from "../calendar";
import { APP_NAME } from "../product";
import { REMINDER_WORDS } from "./words";

const withoutSeparators = (text: string): string => text.replace(/[-:]/g, "");

/** iCalendar lines end at 75 bytes, and go on after a space. These are all ASCII. */
const folded = (line: string): string => line.replace(/.{74}(?=.)/g, "$&\r\n ");

/** An iCalendar file (RFC 5545) with one event and its alarm, daily from today at `time` ("08:30"). `origin` is the app's address. */
export function calendarFile(time: string, origin: string, now: Date): string {
  const { title, body } = REMINDER_WORDS;
  return [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    `PRODID:-//${APP_NAME}//Reminder//EN`,
    "BEGIN:VEVENT",
    // With the same id and a higher sequence, a later file can replace this event and not add a second.
    `UID:daily-reminder@${new URL(origin).host}`,
    `SEQUENCE:${Math.floor(now.getTime() / 60_000)}`,
    `DTSTAMP:${withoutSeparators(now.toISOString().slice(0, 19))}Z`,
    // A time with no zone is the local clock's, through clock changes and travel.
    `DTSTART:${withoutSeparators(`${localDateOf(now)}T${time}:00`)}`,
    "DURATION:PT5M",
    "RRULE:FREQ=DAILY",
    "TRANSP:TRANSPARENT",
    `SUMMARY:${title}`,
    `DESCRIPTION:${body} ${origin}`,
    `URL:${origin}`,
    "BEGIN:VALARM",
    "ACTION:DISPLAY",
    `DESCRIPTION:${title}`,
    "TRIGGER:PT0S",
    "END:VALARM",
    "END:VEVENT",
    "END:VCALENDAR",
    "",
  ]
    .map(folded)
    .join("\r\n");
}
