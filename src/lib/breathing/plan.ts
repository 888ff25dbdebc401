import { BAD_MINUTES, isValidMinutes } from "./duration";
import { easingBreaths } from "./easeIn";
import { brokenLimit, cycleMsOf, type Breath, type PhaseKind } from "./pattern";

export interface Phase {
  kind: PhaseKind;
  /** From the start of the session. */
  startMs: number;
  durationMs: number;
  /** How many breaths came before its own. */
  breath: number;
  /** How strong its cues are: 1, or less while they fade into sleep. */
  gain: number;
}

/** A whole session in whole milliseconds. Pulses, tones, labels and the circle all come from it. */
export interface Plan {
  phases: Phase[];
  breaths: number;
  totalMs: number;
  /** Whether the closing pattern and the chime follow the last breath. */
  marksEnd: boolean;
}

/** The gains of a sleep session's breaths, from the last one back. */
const SLEEP_GAINS = [0.15, 0.3, 0.5, 0.75];

function layOut(
  breaths: Breath[],
  marksEnd: boolean,
  lastGains: number[] = [],
): Plan {
  let totalMs = 0;
  const phases = breaths.flatMap((parts, breath) =>
    parts.map(({ kind, durationMs }) => {
      const startMs = totalMs;
      totalMs += durationMs;
      const gain = lastGains[breaths.length - 1 - breath] ?? 1;
      return { kind, startMs, durationMs, breath, gain };
    }),
  );
  return { phases, breaths: breaths.length, totalMs, marksEnd };
}

/** The session ends at the first cycle boundary at or after `minutes`. */
export function planSession(
  breath: Breath,
  minutes: number,
  { easeIn = false, forSleep = false } = {},
): Plan {
  if (!isValidMinutes(minutes)) throw new RangeError(BAD_MINUTES);
  const broken = brokenLimit(breath);
  if (broken) throw new RangeError(broken.message);

  const sessionMs = minutes * 60_000;
  const eased = easeIn ? easingBreaths(breath, sessionMs) : [];
  const leftMs = Math.max(0, sessionMs - cycleMsOf(eased.flat()));
  const breaths = eased.concat(
    Array<Breath>(Math.ceil(leftMs / cycleMsOf(breath))).fill(breath),
  );
  return forSleep
    ? layOut(breaths, false, SLEEP_GAINS.slice(0, breaths.length - 1))
    : layOut(breaths, true);
}

/** One breath that isn't a session. */
export function planSample(breath: Breath, marksEnd = false): Plan {
  return layOut([breath], marksEnd);
}

/** The index of the phase under way at `positionMs`: 0 before the start, and past the last once the plan has run out. */
export function phaseIndexAt({ phases }: Plan, positionMs: number): number {
  let [low, high] = [0, phases.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const { startMs, durationMs } = phases[middle]!;
    if (positionMs < startMs + durationMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** How many whole breaths lie before `positionMs`. */
export function breathsBefore(plan: Plan, positionMs: number): number {
  return plan.phases[phaseIndexAt(plan, positionMs)]?.breath ?? plan.breaths;
}

/** Where the breath under way at `positionMs` began. */
export function breathStartAt(plan: Plan, positionMs: number): number {
  const index = breathsBefore(plan, positionMs);
  return (
    plan.phases.find(({ breath }) => breath === index)?.startMs ?? plan.totalMs
  );
}

/** What the timer shows. At the start that is the length which is shown beforehand and saved afterwards. */
export function secondsLeft({ totalMs }: Plan, positionMs = 0): number {
  return Math.min(
    Math.floor(totalMs / 1000),
    Math.ceil((totalMs - positionMs) / 1000),
  );
}
