import fc from "fast-check";
import ICAL from "ical.js";

import { localDateOf } from "../../calendar";
import { timeOfDay } from "../../timeOfDay";
import { calendarFile } from "../calendarFile";

const ORIGIN = "https://calm.example.com";

const NEW_YORK = new ICAL.Timezone(
  ICAL.Component.fromString(`BEGIN:VTIMEZONE
TZID:America/New_York
BEGIN:DAYLIGHT
DTSTART:20070311T020000
RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=2SU
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
END:DAYLIGHT
BEGIN:STANDARD
DTSTART:20071104T020000
RRULE:FREQ=YEARLY;BYMONTH=11;BYDAY=1SU
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
END:STANDARD
END:VTIMEZONE`),
);

function eventIn(file) {
  const events = ICAL.Component.fromString(file).getAllSubcomponents("vevent");
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

test.each([
  [new Date(2027, 2, 13), ["2027-03-13T12:30", "2027-03-14T11:30"]],
  [new Date(2027, 10, 6), ["2027-11-06T11:30", "2027-11-07T12:30"]],
])(
  "7:30 stays 7:30 in New York across the clock change after %s",
  (now, utc) => {
    const days = eventIn(calendarFile("07:30", ORIGIN, now)).iterator();
    for (const instant of utc)
      expect(days.next().convertToZone(NEW_YORK).toJSDate()).toEqual(
        new Date(`${instant}Z`),
      );
  },
);

test("the event has an alarm at its start and the app's address, and never ends", () => {
  const { component, description } = eventIn(
    calendarFile("20:00", ORIGIN, new Date()),
  );
  const [alarm, ...others] = component.getAllSubcomponents("valarm");
  expect(others).toEqual([]);
  expect(alarm.getFirstPropertyValue("action")).toBe("DISPLAY");
  expect(String(alarm.getFirstPropertyValue("trigger"))).toBe("PT0S");
  expect(String(component.getFirstPropertyValue("rrule"))).toBe("FREQ=DAILY");
  expect(description).toBe(`Take a slow breath. ${ORIGIN}`);
});

test("a later file is a newer version of the same event", () => {
  const first = eventIn(calendarFile("20:00", ORIGIN, new Date(2027, 0, 1)));
  const later = eventIn(calendarFile("07:00", ORIGIN, new Date(2027, 0, 2)));
  expect(later.uid).toBe(first.uid);
  expect(later.sequence).toBeGreaterThan(first.sequence);
});

test("any time and any address come back whole, from lines that are short enough", () => {
  fc.assert(
    fc.property(
      fc.nat(23),
      fc.nat(59),
      fc.stringMatching(/^https:\/\/([a-z]{1,60}\.){1,4}org(:8443)?$/),
      fc.date({
        min: new Date(2027, 0),
        max: new Date(2100, 0),
        noInvalidDate: true,
      }),
      (hour, minute, origin, now) => {
        const time = timeOfDay(hour, minute);
        const file = calendarFile(time, origin, now);
        expect(file).toMatch(/^([ -~]{1,75}\r\n)+$/);
        const { component, startDate } = eventIn(file);
        expect(String(startDate)).toBe(`${localDateOf(now)}T${time}:00`);
        expect(component.getFirstPropertyValue("url")).toBe(origin);
      },
    ),
  );
});
