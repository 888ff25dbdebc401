import {
  cycleMsOf,
  PATTERN_LIMITS_MS,
  shortestMs,
  type Breath,
} from "./pattern";

/** Keeps a length that is whole but for floating-point error from being rounded up. */
const EPSILON = 1e-6;

/**
 * A breath at `share` of its length, or as near to that as the limits allow: a phase that reaches its
 * shortest stays there, and the others keep the cycle long enough. The lengths aren't rounded.
 */
export function scaledBreath(breath: Breath, share: number): Breath {
  const scaled = breath.map((part) => ({
    ...part,
    durationMs: Math.max(shortestMs(part.kind), part.durationMs * share),
  }));
  const missingMs = PATTERN_LIMITS_MS.minCycle - cycleMsOf(scaled);
  if (missingMs <= 0) return scaled;

  // Back toward the breath as it was, or beyond it if that is too short as well.
  const gainMs = cycleMsOf(breath) - cycleMsOf(scaled);
  return gainMs >= missingMs
    ? blend(scaled, breath, missingMs / gainMs)
    : breath.map((part) => ({
        ...part,
        durationMs:
          (part.durationMs * PATTERN_LIMITS_MS.minCycle) / cycleMsOf(breath),
      }));
}

/** The breath that lies `progress` of the way from one to another with the same phases. */
export function blend(from: Breath, to: Breath, progress: number): Breath {
  return from.map((part, index) => ({
    ...part,
    durationMs:
      part.durationMs + (to[index]!.durationMs - part.durationMs) * progress,
  }));
}

/** Rounded up, so that it keeps the limits. */
export function inWholeMs(breath: Breath): Breath {
  return breath.map((part) => ({
    ...part,
    durationMs: Math.ceil(part.durationMs - EPSILON),
  }));
}
