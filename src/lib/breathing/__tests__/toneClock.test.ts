import fc from "fast-check";

import { ToneClock } from "../toneClock";

const at = (steadyMs, wallMs = steadyMs) => ({ steadyMs, wallMs });

test("reports that come late by turns don't move the origin", () => {
  fc.assert(
    fc.property(fc.array(fc.nat(40), { minLength: 12 }), (delays) => {
      const clock = new ToneClock(0, at(500));
      const origins = delays.map((delay, i) =>
        clock.hear(250 * (i + 1), at(750 + 250 * i + (i % 4 && delay))),
      );
      expect(new Set(origins)).toEqual(new Set([500]));
    }),
  );
});

test.each([
  ["audio that hasn't begun to move", 1000, at(1100), "still"],
  ["a stall", 1250, at(3250), 2000],
  ["a long silence from a suspended app", 601_000, at(601_000), 0],
  ["a steady clock that slept", 601_000, at(2000, 601_000), -599_000],
  ["a seek forward", 11_250, at(1250), "jumped"],
  ["a seek back", 0, at(1250), "jumped"],
])("%s", (_, positionMs, now, expected) => {
  const clock = new ToneClock(0, at(0));
  clock.hear(1000, at(1000));
  expect(clock.hear(positionMs, now)).toBe(expected);
});
