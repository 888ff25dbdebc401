import { STILLNESS_MS } from "./change";
import { COUNT_IN_MS } from "./pacing";
import { isHold, PATTERN_LIMITS_MS } from "./pattern";
import { phaseIndexAt, type Phase, type Plan } from "./plan";
import type { ExtraCues } from "./settings";

export const PULSE_STYLES = ["full", "sparse", "off"] as const;
export type PulseStyle = (typeof PULSE_STYLES)[number];

/** The settings that decide when pulses come. */
export type Feel = Partial<ExtraCues> & { pulses: PulseStyle };

export interface Pulse {
  /** From the start of the session. */
  atMs: number;
  /** How firm it is, from 0 (empty lungs) to 1 (full), or `TICK`. */
  level: number;
  /** The index of its phase. The count-in's is -1, and the closing pattern's is past the last. */
  phase: number;
}

/** The level of a tick, which is fainter than any pulse of a phase. */
export const TICK = -0.1;

/** A time from the start of a phase, and a level. */
type Beat = [ms: number, level: number];

/** A train's gap at full lungs. */
const FAST_GAP_MS = 170;
/** Its gap at empty lungs grows with the phase, but stays well under the shortest hold. */
const slowGapMs = (durationMs: number): number =>
  Math.min(720, FAST_GAP_MS + 0.09 * durationMs);

/** With no hold to mark it, the turn from in to out gets a longer rest and a slower start. */
const TURN = { restMs: 600, firstGapMs: 290, exhaleMs: 3000 };

/** The fuller the lungs, the quicker and firmer. The gaps change evenly, and are stretched to fill the phase. */
function train({ durationMs, from, to, turns }: Phase): Beat[] {
  const rising = to > from;
  const slowMs = slowGapMs(durationMs);
  const gapAt = (fullness: number): number =>
    slowMs + (FAST_GAP_MS - slowMs) * fullness;
  const letsGo = turns && !rising && durationMs >= TURN.exhaleMs;
  const [firstGap, lastGap] = [
    letsGo ? TURN.firstGapMs : gapAt(from),
    gapAt(to),
  ];
  // A train ends in a rest that is felt as a break, even when every pulse is a frame late.
  const restMs = rising && turns ? TURN.restMs : Math.max(400, 1.8 * lastGap);
  const meanGap = (firstGap + lastGap) / 2;
  const gaps = Math.floor((durationMs - restMs) / meanGap);
  const stretch = durationMs / (gaps * meanGap + restMs);

  let ms = 0;
  return Array.from({ length: gaps + 1 }, (_, index) => {
    const beat: Beat = [ms, (from * (gaps - index) + to * index) / gaps];
    ms += Math.floor(
      stretch * (firstGap + ((lastGap - firstGap) * index) / (gaps - 1)),
    );
    return beat;
  });
}

/** Three quick pulses for in, two more for a second sip, two slow ones for out, and one for a hold, which Full shares. */
// prettier-ignore
const SPARSE: Record<Phase["kind"], Beat[]> = {
  inhale: [[0, 0], [260, 0.5], [430, 1]],
  topUp: [[0, 1], [190, 1]],
  holdFull: [[0, 1]],
  exhale: [[0, 1], [420, 0]],
  holdEmpty: [[0, 0]],
};

/** The five-minute mark: a flutter, quicker than any train. */
const FLUTTER = [0, 120, 240, 360];
/** All that the shortest exhales have room for before the mark. */
// prettier-ignore
const BRIEF_EXHALE: Beat[] = [[0, 1], [290, 0]];

/** Three firm heartbeats. Its gaps alternate, which no phase's do. */
const CLOSING = [0, 150, 800, 950, 1600, 1750].map((ms): Beat => [ms, 1]);

/** By then the closing pattern has been felt. */
export const CLOSING_MS = 2000;

/** The seconds of a hold that are counted, from its start. One too near the next phase is left out. */
export function ticksIn(
  phase: Phase,
  { countHolds }: Partial<ExtraCues>,
): number[] {
  const count = Math.floor((phase.durationMs - STILLNESS_MS) / 1000);
  return countHolds && isHold(phase.kind)
    ? Array.from({ length: count }, (_, index) => 1000 * (index + 1))
    : [];
}

/** When the five-minute mark comes, from the start of its exhale. It takes the end of that, so no boundary moves. */
export function markIn(
  { fiveUp, durationMs }: Phase,
  { markFives }: Partial<ExtraCues>,
): number | null {
  const roomMs = Math.min(1400, Math.max(710, Math.round(0.3 * durationMs)));
  return markFives && fiveUp ? durationMs - roomMs : null;
}

function beatsOf(phase: Phase, feel: Feel): Beat[] {
  const markMs = markIn(phase, feel);
  if (markMs !== null)
    return [
      ...(markMs < PATTERN_LIMITS_MS.minBreath
        ? BRIEF_EXHALE
        : beatsOf({ ...phase, durationMs: markMs, fiveUp: false }, feel)),
      ...FLUTTER.map((ms): Beat => [markMs + ms, 1]),
    ];
  if (feel.pulses === "full" && !isHold(phase.kind)) return train(phase);
  const ticks = ticksIn(phase, feel).map((ms): Beat => [ms, TICK]);
  return [...SPARSE[phase.kind], ...ticks];
}

/** The pulses of the phase at `index`, or of the closing pattern. The first is on its boundary. */
export function pulsesOf(plan: Plan, index: number, feel: Feel): Pulse[] {
  if (feel.pulses === "off") return [];
  const phase = plan.phases[index];
  const closes = plan.marksEnd && index === plan.phases.length;
  const beats = phase ? beatsOf(phase, feel) : closes ? CLOSING : [];
  const { startMs = plan.totalMs, gain = 1 } = phase ?? {};
  return beats.map(([ms, level]) => ({
    atMs: startMs + ms,
    level: level === TICK ? TICK : level * gain,
    phase: index,
  }));
}

/**
 * The next pulses after `positionMs`, as far as the end of their phase. The breathing begins at
 * `fromMs`, and what comes before that is the count-in.
 */
export function pulsesAfter(
  plan: Plan,
  positionMs: number,
  feel: Feel,
  fromMs = 0,
): Pulse[] {
  const toCome = ({ atMs }: Pulse): boolean => atMs > positionMs;
  const countIn = Array.from({ length: COUNT_IN_MS / 1000 }, (_, second) => ({
    atMs: fromMs - COUNT_IN_MS + 1000 * second,
    level: TICK,
    phase: -1,
  })).filter(toCome);
  if (countIn.length > 0 && feel.pulses !== "off") return countIn;

  const index = phaseIndexAt(plan, Math.max(positionMs, fromMs));
  const left = pulsesOf(plan, index, feel).filter(toCome);
  return left.length > 0 ? left : pulsesOf(plan, index + 1, feel);
}

export function allPulses(
  plan: Plan,
  feel: Feel = { pulses: "full" },
): Pulse[] {
  return Array.from({ length: plan.phases.length + 1 }, (_, index) =>
    pulsesOf(plan, index, feel),
  ).flat();
}
