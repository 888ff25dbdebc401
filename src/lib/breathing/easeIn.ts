import {
  cycleMsOf,
  PATTERN_LIMITS_MS,
  shortestMs,
  type Breath,
} from "./pattern";

const LONGEST_MS = 5 * 60_000;
/** Keeps a length that is whole but for floating-point error from being rounded up. */
const EPSILON = 1e-6;

/**
 * The shorter breaths that come before the chosen one. They begin at the shortest valid length not
 * under half of it, and lengthen in equal steps for as long as fits in a third of the session.
 */
export function easingBreaths(chosen: Breath, sessionMs: number): Breath[] {
  const cycleMs = cycleMsOf(chosen);
  const first = Math.max(
    0.5,
    PATTERN_LIMITS_MS.minCycle / cycleMs,
    ...chosen.map(({ kind, durationMs }) => shortestMs(kind) / durationMs),
  );
  if (first >= 1) return [];

  const inSteps = (count: number): Breath[] =>
    Array.from({ length: count }, (_, step) => {
      const share = first + ((1 - first) * step) / count;
      return chosen.map(({ kind, durationMs }) => ({
        kind,
        durationMs: Math.ceil(durationMs * share - EPSILON),
      }));
    });

  // `count` such breaths last (count × (1 + first) − (1 − first)) / 2 cycles, before rounding.
  const roomMs = Math.min(sessionMs / 3, LONGEST_MS);
  const count = Math.floor(((2 * roomMs) / cycleMs + 1 - first) / (1 + first));
  const fits = cycleMsOf(inSteps(count).flat()) <= roomMs;
  return inSteps(Math.max(1, fits ? count : count - 1));
}
