/** Enough for these sounds, and an hour of it is 58 MB. */
export const SAMPLE_RATE = 8000;
export const SAMPLES_A_MS = SAMPLE_RATE / 1000;

/** A multiple of the pitch, its weight, and the seconds in which it falls to 1/e. */
type BellPartial = [ratio: number, weight: number, decayS: number];

interface Bell {
  hz: number;
  partials: BellPartial[];
  attackMs: number;
  lengthMs: number;
}

// The upper partials die first, and are a hair sharp, as a struck bar's are.
// prettier-ignore
const CLEAR: Omit<Bell, "hz"> = {
  partials: [[1, 1, 0.75], [2.004, 0.3, 0.36], [3.01, 0.09, 0.16]],
  attackMs: 14,
  lengthMs: 3600,
};
/** Over before a hold's first second is counted. */
// prettier-ignore
const DULL: Omit<Bell, "hz"> = {
  partials: [[1, 1.1, 0.24], [2.004, 0.05, 0.09], [3.01, 0.015, 0.05]],
  attackMs: 22,
  lengthMs: 900,
};

/** A chord of D flat major, beginning as low as a phone's speaker can carry. */
const BELLS = {
  rest: { ...DULL, hz: 415.3 },
  low: { ...CLEAR, hz: 554.4 },
  hold: { ...DULL, hz: 698.5 },
  middle: { ...CLEAR, hz: 698.5 },
  high: { ...CLEAR, hz: 830.6 },
  // prettier-ignore
  higher: { ...CLEAR, hz: 1108.7, partials: [[1, 0.75, 0.5], [2.004, 0.18, 0.22]] },
  // prettier-ignore
  chime: { hz: 1661.2, partials: [[1, 0.5, 0.22], [1.5, 0.08, 0.12]], attackMs: 10, lengthMs: 1100 },
  // prettier-ignore
  tick: { hz: 1108.7, partials: [[1, 0.4, 0.018], [0.5, 0.3, 0.028]], attackMs: 5, lengthMs: 130 },
} satisfies Record<string, Bell>;

export type BellName = keyof typeof BELLS;

const struck = new Map<BellName, Float32Array>();

function render({ hz, partials, attackMs, lengthMs }: Bell): Float32Array {
  const wave = new Float32Array(lengthMs * SAMPLES_A_MS);
  const { length } = wave;
  for (const [ratio, weight, decayS] of partials) {
    // A decaying sine by recurrence, which costs a phone with no JIT two products a sample.
    const turn = (2 * Math.PI * hz * ratio) / SAMPLE_RATE;
    const decay = Math.exp(-1 / (decayS * SAMPLE_RATE));
    const [a, b] = [2 * decay * Math.cos(turn), decay * decay];
    let before = 0;
    let now = weight * decay * Math.sin(turn);
    for (let i = 1; i < length; i++) {
      wave[i]! += now;
      const next = a * now - b * before;
      before = now;
      now = next;
    }
  }
  const attack = attackMs * SAMPLES_A_MS;
  for (let i = 0; i < attack; i++)
    wave[i]! *= Math.sin((Math.PI / 2) * (i / attack)) ** 2;
  // The last quarter fades to nothing, so that the bell doesn't stop with a step.
  const tail = length >> 2;
  for (let i = 0; i < tail; i++) wave[length - 1 - i]! *= i / tail;
  return wave;
}

/** One strike, from silence to silence, with a peak of about 1. */
export function bellWave(name: BellName): Float32Array {
  const wave = struck.get(name) ?? render(BELLS[name]);
  struck.set(name, wave);
  return wave;
}
