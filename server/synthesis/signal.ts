/** Every signal is one turn of a loop: what runs off its end comes back in at its start. */
export type Signal = Float32Array;
export type Stereo = [left: Signal, right: Signal];

export const RATE = 32_000;
export const SECONDS = 60;
export const FRAMES = RATE * SECONDS;
export const TURN = 2 * Math.PI;

/** Seeded, so that a track is the same wherever it is made. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to 1, by xorshift. */
  next(): number {
    let x = this.state;
    x ^= x << 13;
    x ^= x >>> 17;
    x ^= x << 5;
    this.state = x;
    return (x >>> 0) / 2 ** 32;
  }

  between(min: number, max: number): number {
    return min + (max - min) * this.next();
  }

  /** Even in pitch rather than in hertz. */
  frequency(minHz: number, maxHz: number): number {
    return minHz * (maxHz / minHz) ** this.next();
  }

  pick<T>(items: readonly T[]): T {
    return items[Math.floor(this.next() * items.length)]!;
  }
}

export const silence = (): Stereo => [
  new Float32Array(FRAMES),
  new Float32Array(FRAMES),
];

export function whiteNoise(random: Random): Signal {
  const noise = new Float32Array(FRAMES);
  for (let i = 0; i < FRAMES; i++) noise[i] = 2 * random.next() - 1;
  return noise;
}

export function meanSquare(signal: Signal): number {
  let sum = 0;
  for (let i = 0; i < signal.length; i++) sum += signal[i]! * signal[i]!;
  return sum / signal.length;
}

/** Takes the place in the loop, from 0 to 1, and must end where it began. */
export type Envelope = (place: number) => number;

/** A sine between `low` and `high`, a whole number of times in each loop. */
export function sway(
  cycles: number,
  low: number,
  high: number,
  offset = 0,
): Envelope {
  return (place) =>
    low + ((high - low) * (1 + Math.sin(TURN * (cycles * place + offset)))) / 2;
}

const ENVELOPE_STEP = 128;

/** Adds `source` to one channel, from `shift` frames in, under an envelope. */
export function addSignal(
  channel: Signal,
  source: Signal,
  envelope: Envelope,
  shift = 0,
): void {
  for (let start = 0; start < FRAMES; start += ENVELOPE_STEP) {
    let gain = envelope(start / FRAMES);
    const slope =
      (envelope((start + ENVELOPE_STEP) / FRAMES) - gain) / ENVELOPE_STEP;
    for (let i = start; i < start + ENVELOPE_STEP; i++, gain += slope) {
      const from = i + shift;
      channel[i]! += gain * source[from < FRAMES ? from : from - FRAMES]!;
    }
  }
}

/** Adds noise at an RMS `level`. The right ear hears another part of it, which makes it wide. */
export function addBed(
  [left, right]: Stereo,
  noise: Signal,
  level: number,
  envelope: Envelope = () => 1,
): void {
  const gain = level / Math.sqrt(meanSquare(noise));
  const scaled: Envelope = (place) => gain * envelope(place);
  addSignal(left, noise, scaled);
  addSignal(right, noise, scaled, Math.round(FRAMES * 0.382));
}
