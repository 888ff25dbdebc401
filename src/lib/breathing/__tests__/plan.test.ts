import fc from "fast-check";

import { breathLengthsFor, describePattern, isValidPattern } from "../pattern";
import { BAD_MINUTES, parseMinutes, phaseAt, planSession } from "../plan";
import { anyMinutes, anyRitual, patternOf } from "./arbitraries";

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
    expect(planSession(patternOf(pattern), minutes, percent)).toMatchObject({
      cycles,
      totalMs,
    });
  },
);

test("a session ends at the first cycle boundary at or after its duration", () => {
  fc.assert(
    fc.property(anyRitual, anyMinutes, ({ pattern, percent }, minutes) => {
      const { totalMs, cycleMs } = planSession(pattern, minutes, percent);
      expect(totalMs % cycleMs).toBe(0);
      expect(totalMs).toBeGreaterThanOrEqual(minutes * 60_000);
      expect(totalMs - cycleMs).toBeLessThan(minutes * 60_000);
    }),
    { numRuns: 500 },
  );
});

test("phases are whole milliseconds, never empty, and fill the cycle with no gap", () => {
  fc.assert(
    fc.property(anyRitual, anyMinutes, ({ pattern, percent }, minutes) => {
      const plan = planSession(pattern, minutes, percent);
      let atMs = plan.totalMs - plan.cycleMs;
      for (const { kind, durationMs } of plan.phases) {
        expect(Number.isInteger(durationMs) && durationMs > 0).toBe(true);
        expect(phaseAt(plan, atMs)).toEqual({
          kind,
          durationMs,
          startMs: atMs,
        });
        expect(phaseAt(plan, atMs + durationMs - 0.5)?.kind).toBe(kind);
        atMs += durationMs;
      }
      expect(atMs).toBe(plan.totalMs);
      expect(phaseAt(plan, atMs)).toBeUndefined();
    }),
    { numRuns: 500 },
  );
});

test.each([0, 61, 1.5, -1, NaN, Infinity])(
  "a duration of %d gets a message",
  (minutes) => {
    expect(() => planSession(patternOf([4, 7, 8, 0]), minutes)).toThrow(
      BAD_MINUTES,
    );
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
])("%j is valid: %s", (pattern, valid) => {
  expect(isValidPattern(patternOf(pattern))).toBe(valid);
});

test("an invalid ritual can't be planned", () => {
  expect(() => planSession(patternOf([1, 0, 1, 0]), 1)).toThrow(
    /too short or too long/,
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

test("the pattern shown follows the breath length", () => {
  expect(describePattern(patternOf([4, 7, 8, 0]))).toBe("4-7-8");
  expect(describePattern(patternOf([4, 7, 8, 0]), 75)).toBe("3-5.25-6");
  expect(describePattern(patternOf([5.5, 0, 5.5, 0]))).toBe("5.5-5.5");
});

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
