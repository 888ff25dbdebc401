import {
  FRAMES,
  type Random,
  RATE,
  type Signal,
  TURN,
  whiteNoise,
} from "./signal";

/** A biquad's coefficients, with a0 = 1. */
export type Filter = [
  b0: number,
  b1: number,
  b2: number,
  a1: number,
  a2: number,
];

/** The forms of the Audio EQ Cookbook, which differ only in their numerators. */
function secondOrder(
  hz: number,
  q: number,
  numerator: (cos: number, alpha: number) => [number, number, number],
): Filter {
  const cos = Math.cos((TURN * hz) / RATE);
  const alpha = Math.sin((TURN * hz) / RATE) / (2 * q);
  const [b0, b1, b2] = numerator(cos, alpha);
  const a0 = 1 + alpha;
  return [b0 / a0, b1 / a0, b2 / a0, (-2 * cos) / a0, (1 - alpha) / a0];
}

export const lowPass = (hz: number, q = Math.SQRT1_2): Filter =>
  secondOrder(hz, q, (cos) => [(1 - cos) / 2, 1 - cos, (1 - cos) / 2]);

export const highPass = (hz: number, q = Math.SQRT1_2): Filter =>
  secondOrder(hz, q, (cos) => [(1 + cos) / 2, -1 - cos, (1 + cos) / 2]);

export const bandPass = (hz: number, q: number): Filter =>
  secondOrder(hz, q, (_cos, alpha) => [alpha, 0, -alpha]);

const rootAt = (hz: number): number => Math.exp((-TURN * hz) / RATE);

/** Two first-order steps, each falling 6 dB an octave from a pole to a zero. */
export function steps(
  poleHz: [number, number],
  zeroHz: [number, number],
): Filter {
  const [p, q] = [rootAt(poleHz[0]), rootAt(poleHz[1])];
  const [y, z] = [rootAt(zeroHz[0]), rootAt(zeroHz[1])];
  return [1, -y - z, y * z, -p - q, p * q];
}

/** In place. Each filter first runs over the loop's last second, so its output joins up too. */
export function filter(signal: Signal, ...filters: Filter[]): Signal {
  for (const [b0, b1, b2, a1, a2] of filters) {
    let s1 = 0;
    let s2 = 0;
    for (let i = -RATE; i < FRAMES; i++) {
      const x = signal[i < 0 ? i + FRAMES : i]!;
      const y = b0 * x + s1;
      s1 = b1 * x - a1 * y + s2;
      s2 = b2 * x - a2 * y;
      if (i >= 0) signal[i] = y;
    }
  }
  return signal;
}

/** Falls 3 dB an octave, by steps that fall for half of the way. */
export function pinkNoise(random: Random): Signal {
  return filter(
    whiteNoise(random),
    steps([20, 119], [49, 290]),
    steps([708, 4215], [1728, 11_500]),
  );
}

/** Falls 6 dB an octave, above the rumble that no speaker plays. */
export function brownNoise(random: Random): Signal {
  return filter(
    whiteNoise(random),
    steps([40, Infinity], [Infinity, Infinity]),
    highPass(25),
  );
}
