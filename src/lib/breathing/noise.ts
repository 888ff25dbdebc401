import { SAMPLE_RATE } from "./bells";

/** Two fixed bands, mixed in changing shares. A moving filter would be heard as a sliding pitch. */
const BANDS = {
  // The loops' lengths have no common measure within a phase, so their mix never repeats.
  dark: { lowHz: 380, highHz: 720, length: 32 * 1381, seed: 1 },
  bright: { lowHz: 700, highHz: 1500, length: 32 * 1009, seed: 2 },
};

type BandName = keyof typeof BANDS;
export const BAND_NAMES = Object.keys(BANDS) as BandName[];

/** What lies above this would be heard as hiss. */
const HISS_HZ = 1900;
/** The filters run in on the loop's own end, so that it joins its start without a seam. */
const RUN_IN = 256;
const made = new Map<BandName, Float32Array>();

/** A second-order Butterworth filter, in place. */
function filter(wave: Float32Array, hz: number, pass: "low" | "high"): void {
  const turn = (2 * Math.PI * hz) / SAMPLE_RATE;
  const [cos, alpha] = [Math.cos(turn), Math.sin(turn) / Math.SQRT2];
  const sign = pass === "low" ? 1 : -1;
  const b0 = (1 - sign * cos) / 2 / (1 + alpha);
  const b1 = 2 * sign * b0;
  const [a1, a2] = [(-2 * cos) / (1 + alpha), (1 - alpha) / (1 + alpha)];
  let z1 = 0;
  let z2 = 0;
  for (let i = 0; i < wave.length; i++) {
    const input = wave[i]!;
    const output = b0 * input + z1;
    z1 = b1 * input - a1 * output + z2;
    z2 = b0 * input - a2 * output;
    wave[i] = output;
  }
}

function render(name: BandName): Float32Array {
  const { lowHz, highHz, length, seed } = BANDS[name];
  const wave = new Float32Array(RUN_IN + length);
  let state = Math.imul(seed, 0x9e3779b9);
  for (let i = 0; i < length; i++) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    wave[i] = state / 2 ** 31;
  }
  wave.copyWithin(length, 0, RUN_IN);
  filter(wave, lowHz, "high");
  filter(wave, highHz, "low");
  filter(wave, HISS_HZ, "low");
  return wave.subarray(RUN_IN);
}

/** A seamless loop of one band. Its length is a multiple of 32. */
export function noiseLoop(name: BandName): Float32Array {
  const loop = made.get(name) ?? render(name);
  made.set(name, loop);
  return loop;
}
