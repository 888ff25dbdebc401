import type { PhaseKind } from "./pattern";

/** How full the lungs are, from 0 to 1, at the start and at the end of each phase. */
export const FULLNESS: Record<PhaseKind, [number, number]> = {
  inhale: [0, 1],
  topUp: [0.75, 1],
  holdFull: [1, 1],
  exhale: [1, 0],
  holdEmpty: [0, 0],
};

/** Half a cosine: a breath starts and ends at rest. */
export function breathEasing(progress: number): number {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}
