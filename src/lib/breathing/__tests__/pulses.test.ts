import fc from "fast-check";

import { decodePulses, isBreak } from "@/test/pulseDecoder";

import { cycleMsOf } from "../pattern";
import { planSample } from "../plan";
import { allPulses, pulsesAfter, pulsesOf, TICK } from "../pulses";
import { HAPTIC_STRENGTHS, impactFor } from "../strength";
import { vibrationPattern } from "../vibration";
import {
  anyCues,
  anyPlan,
  anyPlayedPlan,
  expectedCues,
  planOf,
  SIGH,
} from "./arbitraries";

const FIRMNESS = { soft: 0.5, light: 1, medium: 2, heavy: 3 };
const steps = (values) => values.slice(1).map((value, i) => value - values[i]);
const firmness = (pulses, strength) =>
  pulses.map(({ level }) => FIRMNESS[impactFor(level, strength)]);

test.each([
  ["inhale", false, 1],
  ["exhale", false, -1],
  ["inhale", true, 1],
  ["exhale", true, -1],
])(
  "an %s of every length from 1.5 to 30 s keeps the rules of a train (at a turn: %s)",
  (kind, atTurn, direction) => {
    const broken = [];
    for (
      let durationMs = 1500;
      durationMs <= 30_000;
      durationMs += durationMs < 8000 ? 1 : 7
    ) {
      const other = atTurn ? 3000 : 1500;
      const plan = planSample(
        ["inhale", "exhale"].map((each) => ({
          kind: each,
          durationMs: each === kind ? durationMs : other,
          from: each === "inhale" ? 0 : 1,
          to: each === "inhale" ? 1 : 0,
        })),
      );
      const index = kind === "inhale" ? 0 : 1;
      const { startMs } = plan.phases[index];
      const pulses = pulsesOf(plan, index, { pulses: "full" });
      const gaps = steps(pulses.map(({ atMs }) => atMs));
      const rest = startMs + durationMs - pulses.at(-1).atMs;
      const rules = {
        startsOnBoundary: pulses[0].atMs === startMs,
        longEnoughToFeel: pulses.length >= 4,
        wholeAndApart: gaps.every((gap) => Number.isInteger(gap) && gap >= 120),
        gapsChange: steps(gaps).every((step) => step * direction < 0),
        rests: rest >= 350 && rest >= 1.5 * gaps.at(-1),
        onlyTheRestIsABreakEvenWhenLate:
          isBreak(rest - 17, gaps.at(-1) + 17) &&
          gaps.slice(1).every((gap, i) => !isBreak(gap + 17, gaps[i] - 17)),
        strengthChanges: HAPTIC_STRENGTHS.every((strength) => {
          const changes = steps(firmness(pulses, strength)).map(
            (step) => step * direction,
          );
          return (
            changes.every((step) => step >= 0) &&
            changes.some((step) => step > 0)
          );
        }),
      };
      for (const [rule, holds] of Object.entries(rules))
        if (!holds) broken.push(`${durationMs} ms: ${rule}`);
    }
    expect(broken.slice(0, 5)).toEqual([]);
  },
);

test.each(HAPTIC_STRENGTHS)(
  "at %s, a hold is one tap at its start, firmer on full lungs",
  (strength) => {
    const [full, empty] = [1, 3].map((index) =>
      pulsesOf(planOf([4, 30, 4, 30], 1), index, { pulses: "full" }),
    );
    expect([...full, ...empty].map(({ atMs }) => atMs)).toEqual([4000, 38_000]);
    expect(firmness(full, strength)[0]).toBeGreaterThan(
      firmness(empty, strength)[0],
    );
  },
);

test("the three strengths are three different feels", () => {
  const pulses = allPulses(planOf([4, 7, 8, 0], 1));
  const [light, medium, strong] = HAPTIC_STRENGTHS.map((strength) =>
    firmness(pulses, strength).reduce((a, b) => a + b),
  );
  expect(light).toBeLessThan(medium);
  expect(medium).toBeLessThan(strong);
});

test("the turn from in to out has a long rest, and then lets go", () => {
  const seconds = fc
    .oneof(
      fc.integer({ min: 3000, max: 7000 }),
      fc.integer({ min: 3000, max: 30_000 }),
    )
    .map((ms) => ms / 1000);
  fc.assert(
    fc.property(seconds, seconds, (inhaleS, exhaleS) => {
      const plan = planOf([inhaleS, 0, exhaleS, 0], 1);
      const [inhale, exhale] = [0, 1].map((index) =>
        pulsesOf(plan, index, { pulses: "full" }).map(({ atMs }) => atMs),
      );
      const lastGap = steps(inhale).at(-1);
      expect(exhale[0] - inhale.at(-1)).toBeGreaterThanOrEqual(
        Math.max(600, 3 * lastGap),
      );
      expect(steps(exhale)[0]).toBeGreaterThanOrEqual(1.5 * lastGap);
    }),
    { numRuns: 2000 },
  );
});

test("Sparse marks only each phase's start, with at most 9 pulses a breath, and Off has none", () => {
  fc.assert(
    fc.property(anyPlan(undefined, fc.boolean()), (plan) => {
      const counts = Array(plan.breaths).fill(0);
      const stray = plan.phases.filter(({ startMs, breath }, index) => {
        const pulses = pulsesOf(plan, index, { pulses: "sparse" });
        counts[breath] += pulses.length;
        return pulses[0].atMs !== startMs || pulses.at(-1).atMs > startMs + 500;
      });
      expect(stray).toEqual([]);
      expect(Math.max(...counts)).toBeLessThanOrEqual(9);
      expect(allPulses(plan, { pulses: "off" })).toEqual([]);
    }),
  );
});

test("the Sigh's second sip is a run of its own, quicker and firmer than the inhale before it", () => {
  const [inhale, sip] = [0, 1].map((index) =>
    pulsesOf(planOf(SIGH, 1), index, { pulses: "full" }),
  );
  expect([inhale.at(-1).level, sip[0].level, sip.at(-1).level]).toEqual([
    0.75, 0.75, 1,
  ]);
  expect(sip[0].atMs).toBe(3000);
  expect(Math.max(...steps(sip.map(({ atMs }) => atMs)))).toBeLessThan(
    Math.min(...steps(inhale.map(({ atMs }) => atMs))),
  );
});

test("Count holds ticks each second after a hold's tap, more faintly than any pulse", () => {
  const feel = { pulses: "full", countHolds: true };
  const hold = pulsesOf(planOf([4, 7, 8, 0], 1), 1, feel);
  expect(hold.map(({ atMs }) => atMs / 1000)).toEqual([4, 5, 6, 7, 8, 9, 10]);
  for (const strength of HAPTIC_STRENGTHS)
    expect(firmness(hold, strength)[1]).toBeLessThan(
      firmness([{ level: 0 }], strength)[0],
    );
  expect(vibrationPattern([{ atMs: 0, level: TICK }], 0)[1]).toBeLessThan(
    vibrationPattern([{ atMs: 0, level: 0 }], 0)[1],
  );
});

test("a mark comes within a breath of each five minutes but the session's end, and never for sleep", () => {
  fc.assert(
    fc.property(anyPlan(undefined, fc.boolean()), (plan) => {
      const { minutes, forSleep, breath } = plan.course;
      const marks = decodePulses(
        allPulses(plan, { pulses: "sparse", markFives: true }).map(
          ({ atMs }) => ({ at: atMs }),
        ),
      ).filter(({ name }) => name === "mark");
      expect(marks).toHaveLength(forSleep ? 0 : Math.ceil(minutes / 5) - 1);
      marks.forEach(({ at }, i) => {
        expect(at - 300_000 * (i + 1)).toBeGreaterThanOrEqual(-1400);
        expect(at - 300_000 * (i + 1)).toBeLessThan(cycleMsOf(breath));
      });
    }),
    { seed: 20 },
  );
});

test("For sleep softens the last pulses, and has no closing pattern", () => {
  const plan = planOf([5, 0, 5, 0], 3, { forSleep: true });
  const last = allPulses(plan).filter(({ atMs }) => atMs >= 170_000);
  expect(new Set(firmness(last, "medium"))).toEqual(new Set([1]));
  expect(last.at(-1).atMs).toBeLessThan(plan.totalMs);
});

test("as an Android pattern, a phase keeps its times, has four entries or more, and firmer is wider", () => {
  fc.assert(
    fc.property(
      anyPlan(fc.constant(1)),
      fc.constantFrom("full", "sparse"),
      fc.nat(600),
      (plan, style, leadMs) => {
        for (let index = 0; index <= Math.min(4, plan.phases.length); index++) {
          const pulses = pulsesOf(plan, index, { pulses: style });
          let atMs = pulses[0].atMs - leadMs;
          const pattern = vibrationPattern(pulses, atMs);
          const buzzes = pattern
            .map((ms, i) => ({ ms, on: i % 2 === 1, at: (atMs += ms) - ms }))
            .filter(({ ms, on }) => on && ms > 0);
          expect(pattern.length).toBeGreaterThanOrEqual(4);
          expect(buzzes.map(({ at }) => at)).toEqual(
            pulses.map((pulse) => pulse.atMs),
          );
          expect(Math.sign(buzzes.at(-1).ms - buzzes[0].ms)).toBe(
            Math.sign(pulses.at(-1).level - pulses[0].level),
          );
        }
      },
    ),
  );
});

describe("by touch alone", () => {
  /** The worst lateness is all or nothing, so most pulses get one or the other. */
  const lateness = fc.infiniteStream(
    fc.oneof(
      fc.constantFrom(0, 17),
      fc.constantFrom(0, 17),
      fc.integer({ min: 0, max: 17 }),
    ),
  );

  test.each([
    ["full", HAPTIC_STRENGTHS],
    ["sparse", HAPTIC_STRENGTHS],
    ["full", [undefined]],
    ["sparse", [undefined]],
  ])(
    "in %s, after any taps, every phase, tick and mark and the end are found and named, with the strengths %j",
    (style, strengths) => {
      fc.assert(
        fc.property(
          anyPlayedPlan(fc.constantFrom(1, 6)),
          anyCues,
          fc.constantFrom(...strengths),
          lateness,
          (plan, cues, strength, late) => {
            const feel = { ...cues, pulses: style };
            const decoded = decodePulses(
              [
                ...pulsesAfter(plan, -Infinity, feel),
                ...allPulses(plan, feel),
              ].map((pulse) => ({
                at: pulse.atMs + late.next().value,
                strength: strength && firmness([pulse], strength)[0],
              })),
            );
            const expected = expectedCues(plan, cues);
            expect(decoded.map(({ name }) => name).join()).toBe(
              expected.map(({ name }) => name).join(),
            );
            expect(
              decoded.filter(
                ({ at }, i) =>
                  at < expected[i].atMs || at > expected[i].atMs + 17,
              ),
            ).toEqual([]);
          },
        ),
        { seed: 20, numRuns: 400 },
      );
    },
  );
});
