import { bellWave, SAMPLES_A_MS, type BellName } from "./bells";
import { breathEasing } from "./motion";
import { noiseLoop } from "./noise";

/** A stretch of sound that begins and ends in silence, so that any two join without a click. */
export interface Tone {
  durationMs: number;
  /** Each is a bell, when it is struck, and how hard, up to 1. */
  strikes: [bell: BellName, atMs: number, force: number][];
  /** Noise that follows the lungs' fullness. Each `take` is another stretch of it. */
  wave?: { from: number; to: number; take: number };
  gain: number;
}

/** A bell's peak at full force, of 32,767. It keeps the tones under the tracks' loudness. */
const BELL_AMPLITUDE = 4300;
/** The two bands' amplitudes at a fullness. The bright one comes in late, so the wave brightens as it swells. */
const darkAt = (fullness: number): number => 1500 + 4700 * fullness;
const brightAt = (fullness: number): number => 3700 * fullness * fullness;

/** The wave rises out from under its bell, and everything is silent again just before the next boundary. */
const WAVE_ATTACK_MS = 350;
const RELEASE_MS = 280;
const GAP_MS = 20;
/** Loudness is worked out once for this many samples, since a phone has no JIT. */
const BLOCK = 32;
/** How far into the loops each take begins, in blocks. */
const TAKE_BLOCKS = 419;

const smoothStep = (x: number): number =>
  x >= 1 ? 1 : x <= 0 ? 0 : breathEasing(x);

/** From 1 down to 0, over the end of a tone of `length` samples. */
const releaseAt = (sample: number, length: number): number =>
  smoothStep(((length - sample) / SAMPLES_A_MS - GAP_MS) / RELEASE_MS);

function writeWave(
  out: Int16Array,
  { from, to, take }: NonNullable<Tone["wave"]>,
  gain: number,
): void {
  const { length } = out;
  const [dark, bright] = [noiseLoop("dark"), noiseLoop("bright")];
  let [darkLevel, brightLevel] = [0, 0];
  for (let start = 0; start < length; start += BLOCK) {
    const end = Math.min(start + BLOCK, length);
    const fullness = from + (to - from) * breathEasing(end / length);
    const level =
      gain *
      smoothStep(end / SAMPLES_A_MS / WAVE_ATTACK_MS) *
      releaseAt(end, length);
    const darkSlope = (level * darkAt(fullness) - darkLevel) / BLOCK;
    const brightSlope = (level * brightAt(fullness) - brightLevel) / BLOCK;
    const at = start + take * TAKE_BLOCKS * BLOCK;
    let d = at % dark.length;
    let b = at % bright.length;
    for (let i = start; i < end; i++)
      out[i] =
        (darkLevel += darkSlope) * dark[d++]! +
        (brightLevel += brightSlope) * bright[b++]!;
  }
}

function addBell(out: Int16Array, bell: Float32Array, amplitude: number): void {
  const length = Math.min(out.length, bell.length);
  let level = amplitude;
  for (let start = 0; start < length; start += BLOCK) {
    const end = Math.min(start + BLOCK, length);
    const slope = (amplitude * releaseAt(end, out.length) - level) / BLOCK;
    for (let i = start; i < end; i++) out[i]! += (level += slope) * bell[i]!;
  }
}

/** The tones one after another, as 16-bit mono. */
export function renderTones(tones: Tone[]): Int16Array<ArrayBuffer> {
  const totalMs = tones.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const samples = new Int16Array(totalMs * SAMPLES_A_MS);
  let start = 0;
  for (const { durationMs, strikes, wave, gain } of tones) {
    const out = samples.subarray(start, (start += durationMs * SAMPLES_A_MS));
    if (wave) writeWave(out, wave, gain);
    for (const [bell, atMs, force] of strikes)
      addBell(
        out.subarray(atMs * SAMPLES_A_MS),
        bellWave(bell),
        BELL_AMPLITUDE * force * gain,
      );
  }
  return samples;
}
