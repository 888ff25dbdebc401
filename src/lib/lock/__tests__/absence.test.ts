import fc from "fast-check";

import { locksAfter, OWN_PROMPT_MS } from "../absence";
import { LOCK_TIMEOUTS } from "../settings";

const left = { wallMs: 1e12, steadyMs: 5000, forOwnPrompt: false };
const after = (wallMs, steadyMs) => ({
  wallMs: left.wallMs + wallMs,
  steadyMs: left.steadyMs + steadyMs,
});

test("a device that slept locks by the wall clock", () => {
  expect(locksAfter(left, after(299_999, 10), 5)).toBe(false);
  expect(locksAfter(left, after(300_000, 10), 5)).toBe(true);
});

test("no setting of the clock, and no open prompt, hides a long absence", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...LOCK_TIMEOUTS),
      fc.integer(),
      fc.nat(),
      fc.boolean(),
      (minutes, wallMs, extraMs, forOwnPrompt) =>
        locksAfter(
          { ...left, forOwnPrompt },
          after(wallMs, Math.max(minutes * 60_000, OWN_PROMPT_MS) + extraMs),
          minutes,
        ),
    ),
  );
});
