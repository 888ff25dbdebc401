import fc from "fast-check";

import { MOOD_TAGS } from "../../vocabulary";
import { hasSummary, monthlyInsight } from "../insight";
import { addMonths, dailyMoods, daysInMonth, monthSpan } from "../months";

const MONTH = "2027-03";
const on = (day, month = MONTH) => `${month}-${String(day).padStart(2, "0")}`;

/** Each word is "day:mood:tag:tag". */
const moodsOf = (text) =>
  (text.match(/\S+/g) ?? []).map((word) => {
    const [day, mood, ...tags] = word.split(":");
    return { localDate: on(day), mood: Number(mood), tags };
  });

test.each([
  {
    why: "empty month",
    moods: "",
    insight: {
      avgMood: null,
      minutes: 0,
      topTag: null,
      bestWeekday: null,
      checkIns: 0,
    },
    summary: false,
  },
  {
    why: "two check-ins hide the summary",
    moods: "1:3 2:4",
    insight: {
      avgMood: 3.5,
      minutes: 0,
      topTag: null,
      bestWeekday: null,
      checkIns: 2,
    },
    summary: false,
  },
  {
    why: "acceptance check 10",
    moods: "1:2 2:4 3:4 4:5",
    insight: {
      avgMood: 3.8,
      minutes: 0,
      topTag: null,
      bestWeekday: null,
      checkIns: 4,
    },
    summary: true,
  },
  {
    why: "1.45 rounds up",
    moods:
      "1:2 2:2 3:2 4:2 5:2 6:2 7:2 8:2 9:2 10:1 11:1 12:1 13:1 14:1 15:1 16:1 17:1 18:1 19:1 20:1",
    insight: {
      avgMood: 1.5,
      minutes: 0,
      topTag: null,
      bestWeekday: 1,
      checkIns: 20,
    },
    summary: true,
  },
  {
    why: "one great Friday is not enough",
    moods: "5:5:sleep 1:3:work 8:4:work:sleep 2:2:work 9:2",
    insight: {
      avgMood: 3.2,
      minutes: 0,
      topTag: "work",
      bestWeekday: 1,
      checkIns: 5,
    },
    summary: true,
  },
  {
    why: "ties",
    moods: "2:4:health 9:4:family 7:4 14:4 21:4",
    insight: {
      avgMood: 4.0,
      minutes: 0,
      topTag: "family",
      bestWeekday: 7,
      checkIns: 5,
    },
    summary: true,
  },
  {
    why: "seconds are summed before rounding",
    moods: "1:3 2:3 3:3",
    sessions: [
      [76, true],
      [76, true],
      [76, true],
      [76, true],
      [59, false],
      [60, false],
    ],
    insight: {
      avgMood: 3.0,
      minutes: 6,
      topTag: null,
      bestWeekday: null,
      checkIns: 3,
    },
    summary: true,
  },
])("$why", ({ moods, sessions = [], insight, summary }) => {
  const found = monthlyInsight(
    MONTH,
    moodsOf(moods),
    sessions.map(([durationS, completed]) => ({
      localDate: on(1),
      durationS,
      completed,
    })),
  );
  expect(found).toEqual({ month: MONTH, ...insight });
  expect(hasSummary(found)).toBe(summary);
});

const moodsIn = (month) =>
  fc.array(
    fc.record({
      localDate: fc.integer({ min: 1, max: 28 }).map((day) => on(day, month)),
      mood: fc.integer({ min: 1, max: 5 }),
      tags: fc.subarray([...MOOD_TAGS]),
    }),
    { minLength: 1, maxLength: 60, size: "max" },
  );

test("neither the order of records nor other months matter", () => {
  fc.assert(
    fc.property(moodsIn(MONTH), moodsIn("2026-03"), (moods, others) => {
      const mixed = [...moods, ...others].reverse();
      expect(monthlyInsight(MONTH, mixed, [])).toEqual(
        monthlyInsight(MONTH, moods, []),
      );
      expect(dailyMoods(MONTH, mixed)).toEqual(dailyMoods(MONTH, moods));
    }),
  );
});

test("the average rounds half up, as whole-number arithmetic does", () => {
  fc.assert(
    fc.property(moodsIn(MONTH), (moods) => {
      const sum = BigInt(moods.reduce((total, { mood }) => total + mood, 0));
      const count = BigInt(moods.length);
      expect(monthlyInsight(MONTH, moods, []).avgMood).toBe(
        Number((20n * sum + count) / (2n * count)) / 10,
      );
    }),
  );
});

test("weekdays with the same mean and count go to the earlier one", () => {
  expect(
    monthlyInsight(MONTH, moodsOf("5:4 12:4 3:3 10:5"), []).bestWeekday,
  ).toBe(3);
});

test("the chart has each day's mean, in order", () => {
  expect(dailyMoods(MONTH, moodsOf("10:5 2:1 10:2"))).toEqual([
    { day: 2, mean: 1 },
    { day: 10, mean: 3.5 },
  ]);
});

test("months step over a year's end and know their lengths", () => {
  expect([addMonths("2027-01", -1), addMonths("2027-12", 1)]).toEqual([
    "2026-12",
    "2028-01",
  ]);
  expect(["2027-02", "2028-02", "2027-04", "2027-12"].map(daysInMonth)).toEqual(
    [28, 29, 30, 31],
  );
});

test("the months on offer reach every record, even one made east of here", () => {
  expect(monthSpan(on(31), null, null)).toEqual({ first: MONTH, last: MONTH });
  expect(monthSpan(on(31), "2025-11-30", "2027-04-01")).toEqual({
    first: "2025-11",
    last: "2027-04",
  });
});
