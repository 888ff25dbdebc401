import fc from "fast-check";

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
      hold1S: hold,
      exhaleS: seconds(1500),
      hold2S: hold,
    }),
    percent: fc.constantFrom(...BREATH_LENGTHS),
  })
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

export const planOf = (seconds, minutes, options?) =>
  planSession(breathOf(patternOf(seconds)), minutes, options);

export const patternOf = ([inhaleS, hold1S, exhaleS, hold2S]) => ({
  inhaleS,
  hold1S,
  exhaleS,
  hold2S,
});
