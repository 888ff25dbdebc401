import { isHold } from "./pattern";
import { phaseIndexAt, type Phase, type Plan } from "./plan";

export const PULSE_STYLES = ["full", "sparse", "off"] as const;
export type PulseStyle = (typeof PULSE_STYLES)[number];

export interface Pulse {
  /** From the start of the session. */
  atMs: number;
  /** How firm it is, from 0 (empty lungs) to 1 (full). */
  level: number;
  /** The index of its phase. The closing pattern's is past the last. */
  phase: number;
}

/** A time from the start of a phase, and a level. */
type Mark = [ms: number, level: number];

/** A train's gap at full lungs. */
const FAST_GAP_MS = 170;
/** Its gap at empty lungs grows with the phase, but stays well under the shortest hold. */
const slowGapMs = (durationMs: number): number =>
  Math.min(720, FAST_GAP_MS + 0.09 * durationMs);

/** With no hold to mark it, the turn from in to out gets a longer rest and a slower start, if both phases have room. */
const TURN = { roomMs: 3000, restMs: 600, firstGapMs: 290 };

const isTurn = (from?: Phase, to?: Phase): boolean =>
  from?.kind === "inhale" &&
  to?.kind === "exhale" &&
  Math.min(from.durationMs, to.durationMs) >= TURN.roomMs;

/** Gaps step evenly from slow to fast for an inhale, and back for an exhale, stretched to fill the phase. */
function train({ kind, durationMs }: Phase, turns: boolean): Mark[] {
  const rising = kind === "inhale";
  const [firstGap, lastGap] = rising
    ? [slowGapMs(durationMs), FAST_GAP_MS]
    : [turns ? TURN.firstGapMs : FAST_GAP_MS, slowGapMs(durationMs)];
  // A train ends in a rest that is felt as a break, even when every pulse is a frame late.
  const restMs = rising && turns ? TURN.restMs : Math.max(400, 1.8 * lastGap);
  const meanGap = (firstGap + lastGap) / 2;
  const gaps = Math.floor((durationMs - restMs) / meanGap);
  const stretch = durationMs / (gaps * meanGap + restMs);

  let ms = 0;
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const mark: Mark = [ms, (rising ? index : gaps - index) / gaps];
    ms += Math.floor(
      stretch * (firstGap + ((lastGap - firstGap) * index) / (gaps - 1)),
    );
    return mark;
  });
}

/** Three quick pulses for in, two slow ones for out, and one for a hold, which Full shares. */
// prettier-ignore
const SPARSE: Record<Phase["kind"], Mark[]> = {
  inhale: [[0, 0], [260, 0.5], [430, 1]],
  holdFull: [[0, 1]],
  exhale: [[0, 1], [420, 0]],
  holdEmpty: [[0, 0]],
};

/** Three firm heartbeats. Its gaps alternate, which no phase's do. */
const CLOSING = [0, 150, 800, 950, 1600, 1750].map((ms): Mark => [ms, 1]);

/** By then the closing pattern has been felt. */
export const CLOSING_MS = 2000;

function marksOf(plan: Plan, index: number, style: PulseStyle): Mark[] {
  const {
    [index - 1]: before,
    [index]: phase,
    [index + 1]: after,
  } = plan.phases;
  if (style === "off") return [];
  if (!phase) return plan.marksEnd && before ? CLOSING : [];
  if (style === "sparse" || isHold(phase.kind)) return SPARSE[phase.kind];
  return train(phase, isTurn(phase, after) || isTurn(before, phase));
}

/** The pulses of the phase at `index`, or of the closing pattern. The first is on its boundary. */
export function pulsesOf(
  plan: Plan,
  index: number,
  style: PulseStyle,
): Pulse[] {
  const { startMs = plan.totalMs, gain = 1 } = plan.phases[index] ?? {};
  return marksOf(plan, index, style).map(([ms, level]) => ({
    atMs: startMs + ms,
    level: level * gain,
    phase: index,
  }));
}

/** The next pulses after `positionMs`, as far as the end of their phase. */
export function pulsesAfter(
  plan: Plan,
  positionMs: number,
  style: PulseStyle,
): Pulse[] {
  const index = phaseIndexAt(plan, positionMs);
  const left = pulsesOf(plan, index, style).filter(
    ({ atMs }) => atMs > positionMs,
  );
  return left.length > 0 ? left : pulsesOf(plan, index + 1, style);
}

export function allPulses(plan: Plan, style: PulseStyle = "full"): Pulse[] {
  return Array.from({ length: plan.phases.length + 1 }, (_, index) =>
    pulsesOf(plan, index, style),
  ).flat();
}
