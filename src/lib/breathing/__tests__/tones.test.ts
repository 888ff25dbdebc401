import fc from "fast-check";

import {
  loudnessOf,
  speakerLossOf,
} from "@/server/__tests__/support/acoustics";
import { decodeTones, readWav } from "@/test/toneDecoder";

import { toneWav } from "../toneWav";
import { COUNT_IN_MS } from "../pacing";
import { isHold } from "../pattern";
import { anyPlan, planOf } from "./arbitraries";

const audioOf = (plan) =>
  readWav(Buffer.concat([...toneWav(plan, (bytes) => bytes)]));
const anyShortPlan = anyPlan(fc.constant(1), fc.boolean());

test("by ear alone every phase is named, each boundary is within 20 ms, and a breath's tone lasts its phase", () => {
  fc.assert(
    fc.property(anyShortPlan, (plan) => {
      const heard = decodeTones(audioOf(plan));
      const ending = plan.marksEnd
        ? [{ kind: "end", startMs: plan.totalMs }]
        : [];
      const expected = [...plan.phases, ...ending];
      expect(heard.map(({ name }) => name)).toEqual(
        expected.map(({ kind }) => kind),
      );
      expected.forEach(({ kind, startMs, durationMs }, i) => {
        expect(
          Math.abs(heard[i].at - COUNT_IN_MS - startMs),
        ).toBeLessThanOrEqual(20);
        if (durationMs && !isHold(kind))
          expect(heard[i].lastsMs).toBeGreaterThan(durationMs - 100);
      });
    }),
    { numRuns: 60 },
  );
});

test("nothing clicks", () => {
  fc.assert(
    fc.property(anyShortPlan, (plan) => {
      // A click has power at every pitch. Eight differences leave only what is far above any tone's.
      const { samples } = audioOf(plan);
      for (let pass = 0; pass < 8; pass++)
        for (let i = samples.length - 1; i > 0; i--)
          samples[i] = (samples[i] - samples[i - 1]) / 2;
      expect(samples.some((value) => value > 0.001)).toBe(false);
    }),
    { numRuns: 15 },
  );
});

test.each([[[4, 7, 8, 0]], [[4, 4, 4, 4]], [[5, 0, 5, 0]], [[30, 0, 30, 0]]])(
  "%j is no louder than a track, and each tone carries on a phone's speaker",
  (seconds) => {
    const { samples, rate } = audioOf(planOf(seconds, 1));
    for (const { at, lastsMs } of decodeTones({ samples, rate }).slice(-5)) {
      const tone = samples.subarray(
        (at * rate) / 1000,
        ((at + lastsMs) * rate) / 1000,
      );
      // A track is −23 LUFS, and both have the same default volume.
      expect(loudnessOf([tone, tone], rate)).toBeLessThan(-23);
      expect(loudnessOf([tone, tone], rate)).toBeGreaterThan(-40);
      expect(speakerLossOf([tone], rate)).toBeLessThan(6);
    }
  },
);

test("an hour renders each distinct breath once", () => {
  const wrap = jest.fn((bytes) => bytes.length);
  const sizes = [...toneWav(planOf([4, 7, 8, 0], 60), wrap)];
  expect(sizes.reduce((a, b) => a + b)).toBe(44 + 16 * 3_616_000);
  // The header, the count-in, three phases and the ending.
  expect(wrap).toHaveBeenCalledTimes(6);
});
