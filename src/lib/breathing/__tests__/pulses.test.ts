import fc from "fast-check";

import { decodePulses, isBreak } from "@/test/pulseDecoder";

import { isHold } from "../pattern";
import { planSession, pulseAt } from "../plan";
import { pulsesOf } from "../pulses";
import { HAPTIC_STRENGTHS, impactFor } from "../strength";
import { anyRitual, patternOf } from "./arbitraries";

const FIRMNESS = { light: 1, medium: 2, heavy: 3 };
const steps = (values) => values.slice(1).map((value, i) => value - values[i]);
const firmness = (pulses, strength) =>
  pulses.map(({ level }) => FIRMNESS[impactFor(level, strength)]);

test.each([
  ["inhale", 1],
  ["exhale", -1],
])(
  "an %s of every length from 1.5 to 30 s keeps the rules of a train",
  (kind, direction) => {
    const broken = [];
    for (
      let durationMs = 1500;
      durationMs <= 30_000;
      durationMs += durationMs < 8000 ? 1 : 7
    ) {
      const pulses = pulsesOf({ kind, startMs: 500, durationMs });
      const gaps = steps(pulses.map(({ atMs }) => atMs));
      const rest = 500 + durationMs - pulses.at(-1).atMs;
      const rules = {
        startsOnBoundary: pulses[0].atMs === 500,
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
      for (const [rule, kept] of Object.entries(rules))
        if (!kept) broken.push(`${durationMs} ms: ${rule}`);
    }
    expect(broken.slice(0, 5)).toEqual([]);
  },
);

test.each(HAPTIC_STRENGTHS)(
  "at %s, a hold is one tap at its start, firmer on full lungs",
  (strength) => {
    const [full, empty] = ["holdFull", "holdEmpty"].map((kind) =>
      pulsesOf({ kind, startMs: 4000, durationMs: 30_000 }),
    );
    expect([...full, ...empty].map(({ atMs }) => atMs)).toEqual([4000, 4000]);
    expect(firmness(full, strength)[0]).toBeGreaterThan(
      firmness(empty, strength)[0],
    );
  },
);

test("the three strengths are three different feels", () => {
  const { pulses } = planSession(patternOf([4, 7, 8, 0]), 1);
  const [light, medium, strong] = HAPTIC_STRENGTHS.map((strength) =>
    firmness(pulses, strength).reduce((a, b) => a + b),
  );
  expect(light).toBeLessThan(medium);
  expect(medium).toBeLessThan(strong);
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

  function feel({ pattern, percent }, late, strength?) {
    const plan = planSession(pattern, 1, percent);
    const felt = [];
    for (let pulse; (pulse = pulseAt(plan, felt.length));) {
      felt.push({
        at: pulse.atMs + late.next().value,
        strength: strength && firmness([pulse], strength)[0],
      });
    }
    const phases = Array.from({ length: plan.cycles }, (_, cycle) =>
      plan.phases.map(({ kind, startMs }) => ({
        name: kind,
        at: cycle * plan.cycleMs + startMs,
      })),
    ).flat();
    return {
      decoded: decodePulses(felt),
      expected: [...phases, { name: "end", at: plan.totalMs }],
    };
  }

  function expectSame(decoded, expected) {
    expect(decoded.map(({ name }) => name)).toEqual(
      expected.map(({ name }) => name),
    );
    expect(
      decoded.every(
        ({ at }, i) => at >= expected[i].at && at <= expected[i].at + 17,
      ),
    ).toBe(true);
  }

  test("every phase and the end are found and named, at each strength and breath length", () => {
    fc.assert(
      fc.property(
        anyRitual,
        fc.constantFrom(...HAPTIC_STRENGTHS),
        lateness,
        (ritual, strength, late) => {
          const { decoded, expected } = feel(ritual, late, strength);
          expectSame(decoded, expected);
        },
      ),
      { numRuns: 1500 },
    );
  });

  test("with strengths removed, inhale, hold and exhale are still told apart", () => {
    fc.assert(
      fc.property(anyRitual, lateness, (ritual, late) => {
        const { decoded, expected } = feel(ritual, late);
        expectSame(
          decoded,
          expected.map(({ name, at }) => ({
            at,
            name: isHold(name) ? "hold" : name,
          })),
        );
      }),
      { numRuns: 1500 },
    );
  });
});
