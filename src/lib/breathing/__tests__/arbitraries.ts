import fc from "fast-check";

import { BREATH_LENGTHS, isValidPattern } from "../pattern";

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
export const anyRitual = fc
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
  );

export const anyMinutes = fc.integer({ min: 1, max: 60 });

export const patternOf = ([inhaleS, hold1S, exhaleS, hold2S]) => ({
  inhaleS,
  hold1S,
  exhaleS,
  hold2S,
});
