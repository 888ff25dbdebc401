import fc from "fast-check";

import {
  dateOfDay,
  dayNumber,
  localDateOf,
  monthOf,
  weekdayOf,
} from "../calendar";

/** What `getTimezoneOffset` gives on a device that is in `timeZone`. */
function offsetIn(timeZone, instant) {
  const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(
    instant.toLocaleString("en-US", { timeZone, timeZoneName: "longOffset" }),
  )!;
  return (sign === "+" ? -1 : 1) * (60 * Number(hours) + Number(minutes));
}

test.each([
  ["2026-11-01T04:30:00Z", "America/New_York", "2026-11-01"],
  ["2026-11-02T04:45:00Z", "America/New_York", "2026-11-01"],
  ["2027-03-09T23:00:00Z", "Asia/Tokyo", "2027-03-10"],
  ["2027-03-09T23:00:00Z", "America/Los_Angeles", "2027-03-09"],
  ["2027-03-09T18:15:00Z", "Asia/Kathmandu", "2027-03-10"],
  ["2027-03-09T18:14:59Z", "Asia/Kathmandu", "2027-03-09"],
])("%s in %s is on %s", (time, zone, date) => {
  const instant = new Date(time);
  expect(localDateOf(instant, offsetIn(zone, instant))).toBe(date);
});

test("the local date is the one that Intl gives, in any zone", () => {
  const instants = fc.date({
    min: new Date("2000-01-01"),
    max: new Date("2100-01-01"),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
  fc.assert(
    fc.property(instants, zones, (instant, timeZone) => {
      expect(localDateOf(instant, offsetIn(timeZone, instant))).toBe(
        instant.toLocaleDateString("sv-SE", { timeZone }),
      );
      expect(localDateOf(instant)).toBe(instant.toLocaleDateString("sv-SE"));
    }),
  );
});

test("days are numbered without gaps, and weekdays follow in turn", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 60_000 }), (day) => {
      expect(dayNumber(dateOfDay(day))).toBe(day);
      expect(weekdayOf(dateOfDay(day + 1))).toBe(
        (weekdayOf(dateOfDay(day)) % 7) + 1,
      );
    }),
  );
});

test("Monday is 1, Sunday is 7, and a date knows its month", () => {
  expect(["2027-03-01", "2027-03-07"].map(weekdayOf)).toEqual([1, 7]);
  expect(monthOf("2027-03-31")).toBe("2027-03");
});
