import type { Phase } from "./pattern";

export interface Pulse {
  /** From the start of the cycle, or of the closing pattern. */
  atMs: number;
  /** How firm it is, from 0 (empty lungs) to 1 (full). */
  level: number;
}

/** A train's gap at full lungs. */
const FAST_GAP_MS = 170;
/** Its gap at empty lungs grows with the phase, but stays well under the shortest hold. */
const slowGapMs = (durationMs: number): number =>
  Math.min(720, FAST_GAP_MS + 0.09 * durationMs);
/** A train ends in a rest that is felt as a break, even when every pulse is a frame late. */
const restMs = (lastGapMs: number): number => Math.max(400, 1.8 * lastGapMs);

/** Gaps step evenly from slow to fast for an inhale, and back for an exhale, stretched to fill the phase. */
function train({ kind, startMs, durationMs }: Phase): Pulse[] {
  const rising = kind === "inhale";
  const [firstGap, lastGap] = rising
    ? [slowGapMs(durationMs), FAST_GAP_MS]
    : [FAST_GAP_MS, slowGapMs(durationMs)];
  const meanGap = (firstGap + lastGap) / 2;
  const gaps = Math.floor((durationMs - restMs(lastGap)) / meanGap);
  const stretch = durationMs / (gaps * meanGap + restMs(lastGap));

  let atMs = startMs;
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const pulse = { atMs, level: (rising ? index : gaps - index) / gaps };
    atMs += Math.floor(
      stretch * (firstGap + ((lastGap - firstGap) * index) / (gaps - 1)),
    );
    return pulse;
  });
}

/** A phase's pulses. The first is on its boundary. */
export function pulsesOf(phase: Phase): Pulse[] {
  if (phase.kind === "holdFull") return [{ atMs: phase.startMs, level: 1 }];
  if (phase.kind === "holdEmpty") return [{ atMs: phase.startMs, level: 0 }];
  return train(phase);
}

/** Three firm heartbeats. Its gaps alternate, which no phase's do. */
export const CLOSING_PULSES: Pulse[] = [0, 150, 800, 950, 1600, 1750].map(
  (atMs) => ({ atMs, level: 1 }),
);

/** By then the closing pattern has been felt. */
export const CLOSING_MS = 2000;
