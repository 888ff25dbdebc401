import { foldDigits } from "../typed";
import {
  isValidPattern,
  phasesOf,
  type BreathLength,
  type Pattern,
  type Phase,
} from "./pattern";
import { CLOSING_PULSES, pulsesOf, type Pulse } from "./pulses";

/** A session in whole milliseconds: one cycle, and how often it repeats. */
export interface Plan {
  phases: Phase[];
  pulses: Pulse[];
  cycleMs: number;
  cycles: number;
  totalMs: number;
  /** Played from `totalMs`. */
  closing: Pulse[];
}

export const QUICK_MINUTES = [1, 3, 5, 10, 20, 60];
export const BAD_MINUTES = "Choose a whole number of minutes from 1 to 60.";

export function isValidMinutes(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 1 && minutes <= 60;
}

/** Reads "7", " 07 ", "7 min" or "٧". Null for anything that isn't a valid duration. */
export function parseMinutes(typed: string): number | null {
  const minutes = Number(
    /^(\d+)(?:[.,]0)?\s*(?:m|mins?|minutes?)?\.?$/i.exec(
      foldDigits(typed),
    )?.[1],
  );
  return isValidMinutes(minutes) ? minutes : null;
}

function repeat(phases: Phase[], atLeastMs: number, closing: Pulse[]): Plan {
  const cycleMs = phases.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const cycles = Math.ceil(atLeastMs / cycleMs);
  return {
    phases,
    pulses: phases.flatMap(pulsesOf),
    cycleMs,
    cycles,
    totalMs: cycles * cycleMs,
    closing,
  };
}

/** The session ends at the first cycle boundary at or after `minutes`. */
export function planSession(
  pattern: Pattern,
  minutes: number,
  percent: BreathLength = 100,
): Plan {
  if (!isValidMinutes(minutes)) throw new RangeError(BAD_MINUTES);
  if (!isValidPattern(pattern, percent))
    throw new RangeError(
      "This ritual's phases are too short or too long to pace.",
    );
  return repeat(phasesOf(pattern, percent), minutes * 60_000, CLOSING_PULSES);
}

/** One breath with no closing pattern, as a sample. */
export function planSample(pattern: Pattern): Plan {
  return repeat(phasesOf(pattern), 1, []);
}

/** The pulse at `index` in the whole session, timed from its start. Undefined past the last. */
export function pulseAt(
  { pulses, cycleMs, cycles, totalMs, closing }: Plan,
  index: number,
): Pulse | undefined {
  const cycle = Math.floor(index / pulses.length);
  const [pulse, fromMs] =
    cycle < cycles
      ? [pulses[index % pulses.length], cycle * cycleMs]
      : [closing[index - cycles * pulses.length], totalMs];
  return pulse && { atMs: fromMs + pulse.atMs, level: pulse.level };
}

/** The phase under way at `positionMs`, timed from the session's start. Undefined once the plan has run out. */
export function phaseAt(
  { phases, cycleMs, totalMs }: Plan,
  positionMs: number,
): Phase | undefined {
  const cycleStartMs = Math.floor(positionMs / cycleMs) * cycleMs;
  const phase = phases.find(
    ({ startMs, durationMs }) =>
      positionMs - cycleStartMs < startMs + durationMs,
  );
  return phase && positionMs < totalMs
    ? { ...phase, startMs: cycleStartMs + phase.startMs }
    : undefined;
}
