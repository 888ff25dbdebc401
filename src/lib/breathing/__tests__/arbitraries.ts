import fc from "fast-check";

import { courseAfter, replan } from "../change";
import { BREATH_LENGTHS, breathOf, isValidPattern } from "../pattern";
import { planSession } from "../plan";

/** Short phases are the hard ones, so half of all lengths come from just above the limit. */
const seconds = (minMs) =>
  fc
    .oneof(
      fc.integer({ min: minMs, max: 3 * minMs }),
      fc.integer({ min: minMs, max: 30_000 }),
    )
    .map((ms) => ms / 1000);
const hold = fc.oneof(fc.constant(0), seconds(1000));

/** Any valid ritual, with any breath length that it allows. */
export const anyBreath = fc
  .record({
    pattern: fc.record({
      inhaleS: seconds(1500),
      topUpS: fc.oneof(fc.constant(0), fc.constant(0), seconds(1000)),
      hold1S: hold,
      exhaleS: seconds(1500),
      hold2S: hold,
    }),
    percent: fc.constantFrom(...BREATH_LENGTHS),
  })
  .map(({ pattern, percent }) => ({
    pattern: { ...pattern, inhaleS: pattern.inhaleS + pattern.topUpS },
    percent,
  }))
  .filter(
    ({ pattern, percent }) =>
      isValidPattern(pattern) && isValidPattern(pattern, percent),
  )
  .map(({ pattern, percent }) => breathOf(pattern, percent));

export const anyMinutes = fc.integer({ min: 1, max: 60 });

/** A session of any ritual, with or without Ease in. */
export const anyPlan = (minutes = anyMinutes, forSleep = fc.constant(false)) =>
  fc
    .tuple(anyBreath, minutes, fc.record({ easeIn: fc.boolean(), forSleep }))
    .map((choices) => planSession(...choices));

export const anyCues = fc.record({
  countHolds: fc.boolean(),
  markFives: fc.boolean(),
});

/** Taps in any order, each after a wait. Half of them come in quick succession. */
export const anyTaps = fc.array(
  fc.record({
    change: fc.constantFrom("easier", "easier", "deeper", "addMinute"),
    waitMs: fc.oneof(fc.nat(1500), fc.nat(40_000)),
  }),
  { maxLength: 10 },
);

/** Each change that the taps make, while the session lasts. */
export function changesBy(taps, plan, atMs = 0) {
  return taps.flatMap(({ change, waitMs }) => {
    atMs += waitMs;
    const course = atMs < plan.totalMs && courseAfter(plan, change);
    if (!course) return [];
    const before = plan;
    plan = replan(before, atMs, course);
    return { change, atMs, before, after: plan };
  });
}

/** A session as it was played, with any taps in it from its start or from just before minute 5. */
export const anyPlayedPlan = (...choices) =>
  fc
    .tuple(anyPlan(...choices), anyTaps, fc.constantFrom(0, 0, 280_000))
    .map(
      ([plan, taps, fromMs]) =>
        changesBy(taps, plan, fromMs).at(-1)?.after ?? plan,
    );

/** What there is to feel or hear, by the rules as a member is told them. A mark has no set time. */
export function expectedCues(plan, { countHolds, markFives }) {
  const counted = (name, startMs, count) =>
    Array.from({ length: count }, (_, i) => ({
      name,
      atMs: startMs + 1000 * i,
    }));
  return [
    ...counted("tick", -3000, 3),
    ...plan.phases.flatMap(({ kind, startMs, durationMs, fiveUp }) => [
      { name: kind, atMs: startMs },
      ...(countHolds && kind.startsWith("hold")
        ? counted(
            "tick",
            startMs + 1000,
            Math.floor(durationMs / 1000 - 0.9 + 1e-9),
          )
        : []),
      ...(markFives && fiveUp ? [{ name: "mark" }] : []),
    ]),
    ...(plan.marksEnd ? [{ name: "end", atMs: plan.totalMs }] : []),
  ];
}

export const SIGH = [4.5, 0, 7.5, 0, 1.5];

export const planOf = (seconds, minutes, options?) =>
  planSession(breathOf(patternOf(seconds)), minutes, options);

export const patternOf = ([inhaleS, hold1S, exhaleS, hold2S, topUpS]) => ({
  inhaleS,
  topUpS,
  hold1S,
  exhaleS,
  hold2S,
});
