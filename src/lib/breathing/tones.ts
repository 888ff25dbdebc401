import { breathEasing } from "./motion";
import type { PhaseKind } from "./pattern";

/** Enough for these pitches, and an hour of it is 58 MB. */
export const SAMPLE_RATE = 8000;
export const SAMPLES_A_MS = SAMPLE_RATE / 1000;

export type ToneKind = PhaseKind | "end" | "silence";

/** An A flat major chord, as low as a phone's speaker can carry. */
const [ROOT, THIRD, FIFTH, OCTAVE] = [415.3, 523.3, 622.3, 830.6];

/** A note's pitch and loudness at each point, from 0 to 1, of its length. */
interface Note {
  hz(progress: number): number;
  loudness(progress: number): number;
}

const glide = (fullness: (progress: number) => number): Note => ({
  hz: (progress) => ROOT * (FIFTH / ROOT) ** fullness(progress),
  loudness: (progress) => 0.3 + 0.7 * fullness(progress),
});
const chime = (hz: number, loudness: number): Note => ({
  hz: () => hz,
  loudness: (progress) => loudness * Math.exp(-3 * progress),
});
const CHIME_MS = 900;

/** Each tone's notes, one after another. A chime has its own length, and a glide lasts its phase. */
const NOTES: Record<ToneKind, [Note, ms?: number][]> = {
  inhale: [[glide(breathEasing)]],
  holdFull: [[chime(OCTAVE, 0.45), CHIME_MS]],
  exhale: [[glide((progress) => breathEasing(1 - progress))]],
  holdEmpty: [[chime(ROOT, 0.6), CHIME_MS]],
  end: [FIFTH, THIRD, ROOT].map((hz) => [chime(hz, 0.7), CHIME_MS]),
  silence: [],
};

/** A note rises from silence on its boundary, and is silent again just before the next. */
const ATTACK_MS = 30;
const RELEASE_MS = 140;
const GAP_MS = 20;
/** Pitch and loudness are worked out once for this many samples, since a phone has no JIT. */
const BLOCK = 32;

/** At full loudness, of 32,767. It keeps the tones under the tracks' loudness. */
const AMPLITUDE = 2700;
const TABLE_BITS = 13;
/** Multiples of the table's own frequency, with their weights. The pitch is the second, and the first adds warmth. */
const PARTIALS = Object.entries({ 1: 0.25, 2: 1, 4: 0.14, 6: 0.04 });
let table: Float32Array | undefined;

function waveTable(): Float32Array {
  const wave = new Float32Array(2 ** TABLE_BITS);
  for (const [multiple, weight] of PARTIALS) {
    const step = (2 * Math.PI * Number(multiple)) / wave.length;
    for (let i = 0; i < wave.length; i++)
      wave[i]! += weight * Math.sin(step * i);
  }
  return wave;
}

const smoothStep = (x: number): number =>
  x >= 1 ? 1 : x <= 0 ? 0 : breathEasing(x);

function renderNote(out: Int16Array, note: Note, gain: number): void {
  const wave = (table ??= waveTable());
  const { length } = out;
  const shift = 32 - TABLE_BITS;
  // The angle is a 32-bit fraction of a turn, which wraps by itself.
  let angle = 0;
  let level = 0;
  for (let start = 0; start < length; start += BLOCK) {
    const end = Math.min(start + BLOCK, length);
    const edges =
      smoothStep(end / SAMPLES_A_MS / ATTACK_MS) *
      smoothStep(((length - end) / SAMPLES_A_MS - GAP_MS) / RELEASE_MS);
    const goal = AMPLITUDE * gain * edges * note.loudness(end / length);
    const slope = (goal - level) / (end - start);
    const turn = ((note.hz(start / length) / 2 / SAMPLE_RATE) * 2 ** 32) | 0;
    for (let i = start; i < end; i++) {
      out[i] = (level += slope) * wave[angle >>> shift]!;
      angle = (angle + turn) | 0;
    }
  }
}

/** 16-bit mono. It begins and ends in silence, so any two tones join without a click. */
export function renderTone(
  kind: ToneKind,
  durationMs: number,
  gain: number,
): Int16Array<ArrayBuffer> {
  const samples = new Int16Array(durationMs * SAMPLES_A_MS);
  let start = 0;
  for (const [note, ms = durationMs] of NOTES[kind]) {
    const end = start + ms * SAMPLES_A_MS;
    renderNote(samples.subarray(start, end), note, gain);
    start = end;
  }
  return samples;
}
