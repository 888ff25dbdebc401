import { createHash } from "node:crypto";

import { type Filter, filter, highPass, steps } from "./filters";
import { FRAMES, meanSquare, Random, type Stereo } from "./signal";
import type { Recipe } from "./tracks";

const LOUDNESS_LUFS = -23;

/** Peaks above the knee are bent so that they never reach the ceiling. */
const KNEE = 0.6;
const CEILING = 0.85;

/** Close to the K-weighting of ITU-R BS.1770: 4 dB more above 2 kHz, and less below 40 Hz. */
function earWeighting(): Filter[] {
  const [b0, b1, b2, a1, a2] = steps([2100, Infinity], [1290, Infinity]);
  const gain = (1 + a1 + a2) / (b0 + b1 + b2);
  return [[b0 * gain, b1 * gain, b2 * gain, a1, a2], highPass(38, 0.5)];
}

function loudnessOf(mix: Stereo): number {
  const power = mix.reduce(
    (sum, channel) =>
      sum + meanSquare(filter(channel.slice(), ...earWeighting())),
    0,
  );
  return -0.691 + 10 * Math.log10(power);
}

function limited(value: number): number {
  const over = Math.abs(value) - KNEE;
  if (over <= 0) return value;
  const room = CEILING - KNEE;
  return Math.sign(value) * (KNEE + room * Math.tanh(over / room));
}

/** A track as interleaved 16-bit stereo, as loud as every other. Its name seeds it. */
export function render(name: string, recipe: Recipe): Int16Array {
  const seed = createHash("sha256").update(name).digest().readInt32LE() | 1;
  const [left, right] = recipe(new Random(seed));
  const gain = 10 ** ((LOUDNESS_LUFS - loudnessOf([left, right])) / 20);

  const samples = new Int16Array(2 * FRAMES);
  for (let i = 0; i < FRAMES; i++) {
    samples[2 * i] = 32_767 * limited(gain * left[i]!);
    samples[2 * i + 1] = 32_767 * limited(gain * right[i]!);
  }
  return samples;
}
