import fc from "fast-check";

import { BAD_MINUTES, parseMinutes } from "../duration";
import {
  breathLengthsFor,
  breathOf,
  breathsAMinute,
  brokenLimit,
  cycleMsOf,
  describeBreath,
  isValidPattern,
} from "../pattern";
import {
  breathsBefore,
  breathStartAt,
  phaseIndexAt,
  planSession,
  secondsLeft,
} from "../plan";
import {
  anyBreath,
  anyMinutes,
  anyPlan,
  anyPlayedPlan,
  patternOf,
  planOf,
  SIGH,
} from "./arbitraries";

function breathsIn(plan) {
  const breaths = Array.from({ length: plan.breaths }, () => []);
  for (const { kind, durationMs, breath } of plan.phases)
    breaths[breath].push({ kind, durationMs });
  return breaths;
}

test.each([
  [[4, 7, 8, 0], 1, 100, 4, 76000],
  [[4, 7, 8, 0], 3, 100, 10, 190000],
  [[4, 7, 8, 0], 5, 100, 16, 304000],
  [[4, 7, 8, 0], 10, 100, 32, 608000],
  [[4, 7, 8, 0], 20, 100, 64, 1216000],
  [[4, 7, 8, 0], 60, 100, 190, 3610000],
  [[4, 4, 4, 4], 1, 100, 4, 64000],
  [[4, 4, 4, 4], 3, 100, 12, 192000],
  [[4, 4, 4, 4], 5, 100, 19, 304000],
  [[4, 4, 4, 4], 10, 100, 38, 608000],
  [[4, 4, 4, 4], 20, 100, 75, 1200000],
  [[4, 4, 4, 4], 60, 100, 225, 3600000],
  [[5, 0, 5, 0], 1, 100, 6, 60000],
  [[5, 0, 5, 0], 3, 100, 18, 180000],
  [[5, 0, 5, 0], 5, 100, 30, 300000],
  [[5, 0, 5, 0], 10, 100, 60, 600000],
  [[5, 0, 5, 0], 20, 100, 120, 1200000],
  [[5, 0, 5, 0], 60, 100, 360, 3600000],
  [[12, 0, 12, 0], 8, 100, 20, 480000],
  [[5.5, 0, 5.5, 0], 11, 100, 60, 660000],
  [[4.1, 0, 5.9, 0], 60, 100, 360, 3600000],
  [[30, 30, 30, 30], 1, 100, 1, 120000],
  [[4, 7, 8, 0], 1, 50, 7, 66500],
  [[4, 7, 8, 0], 3, 150, 7, 199500],
  [[4, 4, 4, 4], 1, 75, 5, 60000],
  [[4, 7, 8, 0], 19, 100, 60, 1140000],
])(
  "%j for %i min at %i%% is %i cycles and %i ms",
  (pattern, minutes, percent, cycles, totalMs) => {
    expect(
      planSession(breathOf(patternOf(pattern), percent), minutes),
    ).toMatchObject({
      breaths: cycles,
      totalMs,
    });
  },
);

test("a session ends at the first cycle boundary at or after its duration", () => {
  fc.assert(
    fc.property(
      anyBreath,
      anyMinutes,
      fc.boolean(),
      fc.boolean(),
      (breath, minutes, easeIn, forSleep) => {
        const plan = planSession(breath, minutes, { easeIn, forSleep });
        const cycles = breathsIn(plan).map(cycleMsOf);
        expect(plan.phases).toHaveLength(plan.breaths * breath.length);
        expect(plan.totalMs).toBeGreaterThanOrEqual(minutes * 60_000);
        expect(plan.totalMs - cycles.at(-1)).toBeLessThan(minutes * 60_000);
      },
    ),
    { numRuns: 500 },
  );
});

test("phases are whole milliseconds, never empty, and fill the session with no gap", () => {
  fc.assert(
    fc.property(anyPlan(), (plan) => {
      let [atMs, breathMs] = [0, 0];
      const wrong = plan.phases.filter(
        ({ kind, startMs, durationMs, breath }, index) => {
          if (kind === "inhale") breathMs = atMs;
          atMs += durationMs;
          return !(
            Number.isInteger(durationMs) &&
            startMs + durationMs === atMs &&
            phaseIndexAt(plan, startMs) === index &&
            phaseIndexAt(plan, atMs - 0.5) === index &&
            breathsBefore(plan, startMs) === breath &&
            breathStartAt(plan, startMs) === breathMs
          );
        },
      );
      expect(wrong).toEqual([]);
      expect(atMs).toBe(plan.totalMs);
      expect(breathsBefore(plan, atMs)).toBe(plan.breaths);
    }),
    { numRuns: 200 },
  );
});

test("the lungs' fullness runs on from each phase to the next, and a second sip takes the last quarter", () => {
  fc.assert(
    fc.property(anyPlayedPlan(), ({ phases }) => {
      expect(
        phases.filter(({ from }, i) => from !== (phases[i - 1]?.to ?? 0)),
      ).toEqual([]);
      expect(phases.at(-1).to).toBe(0);
    }),
  );
  expect(planOf(SIGH, 1)).toMatchObject({ breaths: 5, totalMs: 60_000 });
  expect(breathOf(patternOf(SIGH))).toEqual([
    { kind: "inhale", durationMs: 3000, from: 0, to: 0.75 },
    { kind: "topUp", durationMs: 1500, from: 0.75, to: 1 },
    { kind: "exhale", durationMs: 7500, from: 1, to: 0 },
  ]);
});

test("the timer starts at the length that is saved, and reaches 0 only at the end", () => {
  fc.assert(
    fc.property(anyPlan(), (plan) => {
      expect(secondsLeft(plan)).toBe(Math.floor(plan.totalMs / 1000));
      expect(secondsLeft(plan, plan.totalMs - 1)).toBe(1);
      expect(secondsLeft(plan, plan.totalMs)).toBe(0);
    }),
  );
});

describe("Ease in", () => {
  test("begins at the shortest valid breath not under half, and lengthens evenly over a third of the session, 5 minutes at most", () => {
    fc.assert(
      fc.property(anyBreath, anyMinutes, (chosen, minutes) => {
        const breaths = breathsIn(
          planSession(chosen, minutes, { easeIn: true }),
        );
        const eased = breaths.filter(
          (breath) => cycleMsOf(breath) < cycleMsOf(chosen),
        );
        const isAllowed = (breath) =>
          !brokenLimit(breath) &&
          breath.every(
            ({ durationMs }, i) => 2 * durationMs >= chosen[i].durationMs,
          );
        expect(eased.every(isAllowed)).toBe(true);
        // No one phase of the first breath could be noticeably shorter.
        const shortened = (index) =>
          breaths[0].map((part, i) => ({
            ...part,
            durationMs: part.durationMs - (i === index ? 6 : 0),
          }));
        expect(chosen.some((_, i) => isAllowed(shortened(i)))).toBe(false);
        expect(breaths.slice(0, eased.length)).toEqual(eased);

        const cycles = [...eased, chosen].map(cycleMsOf);
        const steps = eased.map((_, i) => cycles[i + 1] - cycles[i]);
        // Each of five phases is rounded to a millisecond.
        expect(Math.max(...steps) - Math.min(...steps)).toBeLessThanOrEqual(10);
        const roomMs = Math.min(minutes * 20_000, 300_000);
        const takenMs = cycleMsOf(eased.flat());
        if (eased.length > 1) expect(takenMs).toBeLessThanOrEqual(roomMs);
        if (steps[0] > 10)
          expect(takenMs + cycleMsOf(chosen)).toBeGreaterThan(roomMs);
      }),
      { numRuns: 1000 },
    );
  });

  test.each([
    [
      [4, 7, 8, 0],
      3,
      ["2-3.5-4", "2.5-4.38-5", "3-5.25-6", "3.5-6.13-7", "4-7-8"],
    ],
    [[5, 0, 5, 0], 1, ["3-3", "4-4", "5-5", "5-5", "5-5"]],
    [[4, 1, 6, 0], 1, ["2-1-3", "3-1-4.5", "4-1-6", "4-1-6", "4-1-6"]],
    [
      SIGH,
      1,
      ["1.5+1-3.75", "2.25+1.25-5.63", "3+1.5-7.5", "3+1.5-7.5", "3+1.5-7.5"],
    ],
    [[3, 0, 3, 0], 1, ["3-3", "3-3", "3-3", "3-3", "3-3"]],
  ])("%j for %i min begins %j", (seconds, minutes, first) => {
    const plan = planOf(seconds, minutes, { easeIn: true });
    expect(breathsIn(plan).slice(0, 5).map(describeBreath)).toEqual(first);
  });
});

test("For sleep keeps the timing, fades the last breaths' cues and doesn't mark the end", () => {
  fc.assert(
    fc.property(anyBreath, anyMinutes, (breath, minutes) => {
      const plan = planSession(breath, minutes, { forSleep: true });
      const gains = plan.phases.map(({ gain }) => gain);
      expect(plan).toMatchObject({
        totalMs: planSession(breath, minutes).totalMs,
        marksEnd: false,
      });
      expect(gains).toEqual([...gains].sort((a, b) => b - a));
      expect(gains[0]).toBe(1);
      if (plan.breaths > 1) expect(gains.at(-1)).toBeLessThan(0.2);
    }),
  );
});

test.each([0, 61, 1.5, -1, NaN, Infinity])(
  "a duration of %d gets a message",
  (minutes) => {
    expect(() => planOf([4, 7, 8, 0], minutes)).toThrow(BAD_MINUTES);
  },
);

test.each([
  [[1.5, 0, 4.5, 0], true],
  [[2.1, 0, 3.9, 0], true],
  [[30, 30, 30, 30], true],
  [[2, 1, 2, 1], true],
  [[1.49, 0, 8, 0], false],
  [[4, 0.5, 8, 0], false],
  [[4, -1, 8, 0], false],
  [[4, 0, 30.1, 0], false],
  [[2.9, 0, 3, 0], false],
  [[NaN, 0, 8, 0], false],
  [[0, 0, 8, 0], false],
  [[2.5, 0, 8, 0, 1], true],
  [[2.4, 0, 8, 0, 1], false],
  [[4, 0, 8, 0, 0.9], false],
  [[4, 0, 8, 0, 4], false],
  [[4, 0, 8, 0, -1], false],
])("%j is valid: %s", (pattern, valid) => {
  expect(isValidPattern(patternOf(pattern))).toBe(valid);
});

test("an invalid ritual can't be planned", () => {
  expect(() => planOf([1, 0, 1, 0], 1)).toThrow(
    "An inhale lasts 1.5 to 30 seconds.",
  );
});

test.each([
  [
    [4, 7, 8, 0],
    [50, 75, 100, 125, 150],
  ],
  [
    [5, 0, 5, 0],
    [75, 100, 125, 150],
  ],
  [
    [4, 1, 24, 0],
    [100, 125],
  ],
])("%j offers only the breath lengths %j", (pattern, steps) => {
  expect(breathLengthsFor(patternOf(pattern))).toEqual(steps);
});

test.each([
  [[4, 7, 8, 0], 100, "4-7-8", 3.2],
  [[4, 7, 8, 0], 75, "3-5.25-6", 4.2],
  [[5.5, 0, 5.5, 0], 100, "5.5-5.5", 5.5],
  [[4, 0, 6, 2], 100, "4-0-6-2", 5],
  [SIGH, 100, "3+1.5-7.5", 5],
])(
  "%j at %i%% is shown as %s, %d breaths a minute",
  (seconds, percent, pattern, rate) => {
    const breath = breathOf(patternOf(seconds), percent);
    expect([describeBreath(breath), breathsAMinute(breath)]).toEqual([
      pattern,
      rate,
    ]);
  },
);

test.each(["7", " 07 ", "7 min", "7MIN", "7 minutes", "７", "٧", "७", "7.0"])(
  "%j is read as 7 minutes",
  (typed) => {
    expect(parseMinutes(typed)).toBe(7);
  },
);

test.each(["", "0", "61", "-5", "1.5", "1,5", "1 5", "1-5", "1e1", "ten"])(
  "%j is no duration",
  (typed) => {
    expect(parseMinutes(typed)).toBeNull();
  },
);
