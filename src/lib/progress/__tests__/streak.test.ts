import fc from "fast-check";

import { dateOfDay } from "../../calendar";
import { activeDates } from "../activity";
import { mergeStreak as mergeOn, streakShown } from "../streak";

const mergeStreak = (stored, dates, today = "2030-01-01") =>
  mergeOn(stored, dates, today);

const streak = (current, best, lastActiveDate) => ({
  current,
  best,
  lastActiveDate,
});

test.each([
  {
    why: "new account",
    stored: [],
    dates: [],
    today: "2027-03-10",
    merged: streak(0, 0, null),
    shown: 0,
  },
  {
    why: "twice in one day",
    stored: [],
    dates: ["2027-03-10", "2027-03-10"],
    today: "2027-03-10",
    merged: streak(1, 1, "2027-03-10"),
    shown: 1,
  },
  {
    why: "acceptance check 3",
    stored: [streak(5, 5, "2027-03-08")],
    dates: ["2027-03-10"],
    today: "2027-03-10",
    merged: streak(1, 5, "2027-03-10"),
    shown: 1,
  },
  {
    why: "still alive until today ends",
    stored: [streak(5, 5, "2027-03-08")],
    dates: [],
    today: "2027-03-09",
    merged: streak(5, 5, "2027-03-08"),
    shown: 5,
  },
  {
    why: "lapsed, nothing logged yet",
    stored: [streak(5, 5, "2027-03-08")],
    dates: [],
    today: "2027-03-10",
    merged: streak(5, 5, "2027-03-08"),
    shown: 0,
  },
  {
    why: "a late sync fills the gap",
    stored: [streak(5, 5, "2027-03-08")],
    dates: ["2027-03-10", "2027-03-09"],
    today: "2027-03-10",
    merged: streak(7, 7, "2027-03-10"),
    shown: 7,
  },
  {
    why: "flew west, today is before the last active date",
    stored: [streak(5, 5, "2027-03-08")],
    dates: ["2027-03-07"],
    today: "2027-03-07",
    merged: streak(5, 5, "2027-03-08"),
    shown: 5,
  },
  {
    why: "across a clock change",
    stored: [],
    dates: ["2027-03-13", "2027-03-14", "2027-03-15"],
    today: "2027-03-15",
    merged: streak(3, 3, "2027-03-15"),
    shown: 3,
  },
  {
    why: "across a leap day",
    stored: [],
    dates: ["2028-02-28", "2028-02-29", "2028-03-01"],
    today: "2028-03-01",
    merged: streak(3, 3, "2028-03-01"),
    shown: 3,
  },
  {
    why: "a missed leap day",
    stored: [],
    dates: ["2028-02-28", "2028-03-01"],
    today: "2028-03-01",
    merged: streak(1, 1, "2028-03-01"),
    shown: 1,
  },
])("$why", ({ stored, dates, today, merged, shown }) => {
  expect(mergeStreak(stored, dates, today)).toEqual(merged);
  expect(streakShown(merged, today)).toBe(shown);
});

const days = fc.array(fc.integer({ min: 21_000, max: 21_030 }), {
  maxLength: 40,
  size: "max",
});
const dates = days.map((list) => list.map(dateOfDay));

test("it agrees with the rule applied a day at a time", () => {
  fc.assert(
    fc.property(days, (active) => {
      let [current, best, last] = [0, 0, NaN];
      for (const day of [...new Set(active)].sort((a, b) => a - b)) {
        current = day === last + 1 ? current + 1 : 1;
        best = Math.max(best, current);
        last = day;
      }
      expect(mergeStreak([], active.map(dateOfDay))).toEqual(
        streak(current, best, current ? dateOfDay(last) : null),
      );
    }),
  );
});

test("devices that sync late agree, whatever each had stored", () => {
  fc.assert(
    fc.property(dates, dates, (phone, laptop) => {
      const stored = [mergeStreak([], phone), mergeStreak([], laptop)];
      const all = mergeStreak([], [...phone, ...laptop]);
      expect(mergeStreak(stored, [...laptop, ...phone])).toEqual(all);
      expect(mergeStreak(stored, [])).toEqual(
        mergeStreak([...stored].reverse(), []),
      );
    }),
  );
});

test("the best never falls, and merging again changes nothing", () => {
  fc.assert(
    fc.property(dates, dates, (earlier, later) => {
      const before = mergeStreak([], earlier);
      const after = mergeStreak([before], later);
      expect(after.best).toBeGreaterThanOrEqual(
        Math.max(before.best, after.current),
      );
      expect(mergeStreak([after, before], later)).toEqual(after);
    }),
  );
});

test("a day is active with a mood, a completed session, or a minute of one", () => {
  const sessions = [
    { localDate: "2027-03-01", completed: false, durationS: 59 },
    { localDate: "2027-03-02", completed: false, durationS: 60 },
    { localDate: "2027-03-03", completed: true, durationS: 10 },
  ];
  const moods = [{ localDate: "2027-03-03" }, { localDate: "2027-03-04" }];
  expect(activeDates(sessions, moods)).toEqual([
    "2027-03-02",
    "2027-03-03",
    "2027-03-04",
  ]);
});

test("a date after tomorrow counts for nothing until it comes", () => {
  const ten = Array.from({ length: 10 }, (_, day) => dateOfDay(20_878 + day));
  expect(ten.at(-1)).toBe("2027-03-10");
  const all = [...ten, "2027-05-10"];
  const spoiled = [streak(1, 10, "2027-05-10")];
  expect(streakShown(spoiled[0], "2027-03-10")).toBe(0);
  expect(mergeStreak(spoiled, all, "2027-03-10")).toEqual(
    streak(10, 10, "2027-03-10"),
  );
  expect(mergeStreak(spoiled, [...all, "2027-03-11"], "2027-03-11")).toEqual(
    streak(11, 11, "2027-03-11"),
  );
  expect(mergeStreak([], all, "2027-05-10")).toEqual(spoiled[0]);
});

test("days made on a wrong clock leave the current streak as it would be without them", () => {
  const today = dateOfDay(21_015);
  fc.assert(
    fc.property(dates, (all) => {
      const real = all.filter((date) => date <= dateOfDay(21_016));
      const { current, lastActiveDate } = mergeStreak([], real);
      expect(mergeStreak([mergeStreak([], all)], all, today)).toMatchObject({
        current,
        lastActiveDate,
      });
    }),
  );
});
