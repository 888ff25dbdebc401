import fc from "fast-check";

import {
  decibels,
  densityAt,
  envelopeOf,
  loudnessOf,
  speakerLossOf,
} from "@/server/__tests__/support/acoustics";
import {
  CLICK,
  decodeTones,
  listen,
  readWav,
  sharpestOf,
} from "@/test/toneDecoder";

import { endOf, phaseIndexAt } from "../plan";
import { changeover, LEAD_IN_MS, scoreAt, skippingHold } from "../score";
import { TONE_SOUNDS } from "../settings";
import { toneWav } from "../toneWav";
import {
  anyCues,
  anyPlan,
  anyPlayedPlan,
  anyTaps,
  changesBy,
  expectedCues,
  planOf,
  SIGH,
} from "./arbitraries";

const RELAX = [4, 7, 8, 0];
const EVERY_CUE = { countHolds: true, markFives: true };

const audioOf = (plan, cues, fromMs = 0, countsIn = true) =>
  readWav(
    Buffer.concat([
      ...toneWav({ plan, cues, fromMs, countsIn }, (bytes) => bytes),
    ]),
  );
/** The samples between two moments of the session. */
const partOf = ({ samples, rate }, fromMs, toMs) =>
  samples.subarray(
    ...[fromMs, toMs].map((ms) =>
      Math.round(((ms + LEAD_IN_MS) * rate) / 1000),
    ),
  );

/** A minute or so of any session, from its start or around its fifth minute. */
const anyStretch = fc
  .oneof(
    anyPlayedPlan(fc.constant(1), fc.boolean()),
    anyPlayedPlan(fc.constant(6)),
  )
  .map((plan) => {
    const marked = plan.phases.find(({ fiveUp }) => fiveUp);
    const fromMs = plan.phases.find(
      ({ breath }) => breath === (marked?.breath ?? 0),
    ).startMs;
    return { plan, fromMs };
  });

describe.each(TONE_SOUNDS)("%s", (toneSound) => {
  test("by ear alone every phase, tick and mark is named, and each is within 20 ms of its time", () => {
    fc.assert(
      fc.property(anyStretch, anyCues, ({ plan, fromMs }, cues) => {
        const heard = decodeTones(
          audioOf(plan, { ...cues, toneSound }, fromMs),
        );
        const phases = plan.phases
          .filter(({ startMs }) => startMs >= fromMs)
          .map((phase) => ({ ...phase, startMs: phase.startMs - fromMs }));
        const expected = expectedCues(
          { ...plan, phases, totalMs: plan.totalMs - fromMs },
          cues,
        );
        expect(heard.map(({ name }) => name)).toEqual(
          expected.map(({ name }) => name),
        );
        expect(
          heard.filter(
            ({ at }, i) => Math.abs(at - LEAD_IN_MS - expected[i].atMs) > 20,
          ),
        ).toEqual([]);
      }),
      { seed: 19, numRuns: 30 },
    );
  });

  test("nothing clicks", () => {
    fc.assert(
      fc.property(anyStretch, ({ plan, fromMs }) => {
        const { samples } = audioOf(plan, { ...EVERY_CUE, toneSound }, fromMs);
        expect(sharpestOf(samples)).toBeLessThan(CLICK);
      }),
      { seed: 19, numRuns: 6 },
    );
  });

  test.each([[RELAX], [[4, 4, 4, 4]], [SIGH]])(
    "in %j no pitch slides",
    (seconds) => {
      const plan = planOf(seconds, 1);
      const audio = audioOf(plan, { toneSound });
      const at = (ms) => listen(audio, ((ms + LEAD_IN_MS) * audio.rate) / 1000);
      for (const phase of plan.phases.filter(({ breath }) => breath === 0)) {
        const pitches = [];
        for (let ms = phase.startMs; ms < endOf(phase) - 125; ms += 125) {
          const { hz, purity } = at(ms);
          if (purity > 0.5) pitches.push(hz);
        }
        expect(pitches.length).toBeGreaterThan(1);
        expect(Math.max(...pitches) / Math.min(...pitches)).toBeLessThan(1.015);
      }
    },
  );

  test.each([[RELAX], [[1.5, 1.5, 1.5, 1.5]], [SIGH], [[30, 0, 30, 0]]])(
    "%j is no louder than a track, and each tone carries on a phone's speaker",
    (seconds) => {
      const audio = audioOf(planOf(seconds, 1), { ...EVERY_CUE, toneSound });
      const heard = decodeTones(audio);
      for (const { at, lastsMs } of [...heard.slice(2, 8), heard.at(-1)]) {
        const tone = partOf(audio, at - LEAD_IN_MS, at - LEAD_IN_MS + lastsMs);
        // A track is −23 LUFS, and both have the same default volume.
        expect(loudnessOf([tone, tone], audio.rate)).toBeLessThan(-23);
        expect(loudnessOf([tone, tone], audio.rate)).toBeGreaterThan(-40);
        expect(speakerLossOf([tone], audio.rate)).toBeLessThan(6);
      }
    },
  );
});

test("the measure of clicks finds a bell that is cut off", () => {
  const wave = partOf(
    audioOf(planOf(RELAX, 1), { toneSound: "bells" }),
    -100,
    2000,
  );
  expect(sharpestOf(wave)).toBeLessThan(CLICK);
  expect(sharpestOf(wave.fill(0, 4003))).toBeGreaterThan(CLICK);
});

describe("Breath's wave", () => {
  const audio = audioOf(planOf([10, 0, 10, 0], 1), { toneSound: "breath" });
  const level = (part) => decibels(envelopeOf(part, part.length)[0]);
  const brightness = (part) => {
    const band = (...pitches) =>
      pitches.reduce((sum, hz) => sum + densityAt(part, audio.rate, hz), 0) /
      pitches.length;
    return band(1250, 1300, 1350, 1400) - band(440, 470, 500, 620);
  };

  test.each([
    ["swells and brightens through the inhale", [2500, 5000, 8000]],
    ["ebbs and darkens through the exhale", [16_000, 13_500, 11_000]],
  ])("%s", (_, times) => {
    const parts = times.map((ms) => partOf(audio, ms, ms + 1600));
    const [low, middle, high] = parts.map(level);
    expect(middle - low).toBeGreaterThan(1.5);
    expect(high - middle).toBeGreaterThan(1.5);
    expect(brightness(parts[2]) - brightness(parts[0])).toBeGreaterThan(2);
  });

  test("neighbouring breaths aren't the same noise", () => {
    const [first, second, third] = [0, 20_000, 40_000].map((ms) =>
      partOf(audio, ms + 5000, ms + 9000),
    );
    const product = (a, b) =>
      a.reduce((sum, value, i) => sum + value * b[i], 0);
    for (const [a, b] of [
      [first, second],
      [second, third],
      [third, first],
    ])
      expect(Math.abs(product(a, b) / product(a, a))).toBeLessThan(0.1);
  });
});

test("an hour renders each distinct breath once", () => {
  const wrap = jest.fn((bytes) => bytes.length);
  const score = {
    plan: planOf(RELAX, 60),
    cues: { toneSound: "breath" },
    fromMs: 0,
    countsIn: true,
  };
  const sizes = [...toneWav(score, wrap)];
  expect(sizes.reduce((a, b) => a + b)).toBe(44 + 16 * 3_617_000);
  // The header, the empty piece, the lead-in, three takes each of in and out, the hold and the ending.
  expect(wrap).toHaveBeenCalledTimes(11);
});

test("a file that takes over mid-session is silent until its first boundary", () => {
  const [first] = decodeTones(
    audioOf(planOf(RELAX, 1), { toneSound: "breath" }, 19_000, false),
  );
  expect(first).toMatchObject({
    name: "inhale",
    at: expect.closeTo(LEAD_IN_MS, -1),
  });
});

test("after any tap the old file is left before its first wrong cue, and the new one sounds from the next boundary", () => {
  fc.assert(
    fc.property(anyPlan(), anyTaps, (plan, taps) => {
      for (const { atMs, before, after } of changesBy(taps, plan)) {
        const { fromMs, leaveMs } = changeover(
          scoreAt(before, EVERY_CUE, 0, 0),
          after,
          atMs,
        );
        const silentMs = Math.max(atMs, leaveMs);
        const [was, is] = [before, after].map((each) =>
          expectedCues(each, { countHolds: true }),
        );
        const until = (cues) => cues.filter((cue) => cue.atMs <= silentMs);
        expect(until(was)).toEqual(until(is));
        expect(is.find((cue) => cue.atMs > silentMs).atMs).toBe(fromMs);
        expect(fromMs - silentMs).toBeLessThanOrEqual(1000);
      }
    }),
    { seed: 19, numRuns: 100 },
  );
});

test("a skip in the old file lands on the very phase that the new plan has next", () => {
  let skips = 0;
  fc.assert(
    fc.property(anyPlan(), anyTaps, (plan, taps) => {
      for (const { atMs, before, after } of changesBy(taps, plan)) {
        const old = scoreAt(before, EVERY_CUE, 0, 0);
        const skipping = skippingHold(old, after, atMs);
        if (!skipping) continue;
        skips += 1;
        const { fromMs } = changeover(old, after, atMs);
        const { kind, durationMs } = after.phases[phaseIndexAt(after, fromMs)];
        const inFileMs = fromMs - skipping.fromMs;
        expect(before.phases[phaseIndexAt(before, inFileMs)]).toMatchObject({
          kind,
          durationMs,
          startMs: inFileMs,
        });
      }
    }),
    { seed: 19, numRuns: 300 },
  );
  expect(skips).toBeGreaterThan(20);
});
