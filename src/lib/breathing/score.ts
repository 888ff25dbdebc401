import { COUNT_IN_MS } from "./pacing";
import { isHold } from "./pattern";
import { endOf, phaseIndexAt, type Plan } from "./plan";
import type { ToneCues } from "./settings";

/** What one tone file holds: a plan from one of its boundaries on. */
export interface Score {
  plan: Plan;
  cues: ToneCues;
  fromMs: number;
  /** Whether the three ticks come before `fromMs`. Otherwise all before it is silent. */
  countsIn: boolean;
}

/** A file begins this long before its first phase. Its first second is silent, and plays while the player finds its place. */
export const LEAD_IN_MS = COUNT_IN_MS + 1000;

/** Where in the session a score first sounds. */
export const openingOf = ({ fromMs, countsIn }: Score): number =>
  countsIn ? fromMs - COUNT_IN_MS : fromMs;

/** The score for tones that join at `positionMs` a stretch of breathing that begins at `fromMs`. */
export function scoreAt(
  plan: Plan,
  cues: ToneCues,
  positionMs: number,
  fromMs: number,
): Score {
  const countsIn = positionMs < fromMs;
  const phaseMs = endOf(plan.phases[phaseIndexAt(plan, positionMs) - 1]);
  return { plan, cues, countsIn, fromMs: countsIn ? fromMs : phaseMs };
}

/** The time that a new file is given to be written, if the old one stays right for that long. */
const WRITING_MS = 2000;
/** The old file is left this long before the boundary, so that the new one is playing by then. */
const CHANGEOVER_MS = 800;

export interface Changeover {
  /** The boundary from which the new file sounds. */
  fromMs: number;
  /** When the old one is to fall silent. */
  leaveMs: number;
}

/** When to go from the file of one score to that of a changed plan, so that no wrong cue is heard and no boundary is missed. */
export function changeover(
  old: Score,
  plan: Plan,
  positionMs: number,
): Changeover {
  const first = phaseIndexAt(plan, Math.max(positionMs, old.fromMs));
  for (let index = first; ; index++) {
    const [was, phase] = [old.plan.phases[index], plan.phases[index]];
    const startMs = phase?.startMs ?? plan.totalMs;
    const differs =
      !was ||
      !phase ||
      was.kind !== phase.kind ||
      was.durationMs !== phase.durationMs ||
      was.fiveUp !== phase.fiveUp;
    if (startMs <= positionMs) {
      // Only a hold is ever cut short, and its file would go on counting.
      if (differs)
        return { fromMs: endOf(phase) || startMs, leaveMs: positionMs };
    } else if (differs || startMs >= positionMs + WRITING_MS)
      return { fromMs: startMs, leaveMs: startMs - CHANGEOVER_MS };
  }
}

/** A hold this long has a silent end to land in, once its bell has died away. */
const SKIPPABLE_MS = 1700;

/**
 * A hold that goes at short notice leaves no time to write a long file, but the old file has the
 * next phase further on. This is the old score as it sounds with the rest of that hold skipped, or
 * null if there is time enough or it wouldn't help.
 */
export function skippingHold(
  old: Score,
  plan: Plan,
  positionMs: number,
): Score | null {
  const { fromMs } = changeover(old, plan, positionMs);
  const index = phaseIndexAt(old.plan, fromMs);
  const hold = old.plan.phases[index];
  if (fromMs >= positionMs + WRITING_MS || !hold || !isHold(hold.kind))
    return null;
  if (hold.durationMs < SKIPPABLE_MS) return null;

  const skippedMs = endOf(hold) - fromMs;
  const phases = [
    ...plan.phases.slice(0, phaseIndexAt(plan, fromMs)),
    ...old.plan.phases
      .slice(index + 1)
      .map((phase) => ({ ...phase, startMs: phase.startMs - skippedMs })),
  ];
  const skipping = {
    ...old,
    plan: { ...old.plan, phases, totalMs: old.plan.totalMs - skippedMs },
    fromMs: old.fromMs - skippedMs,
  };
  return changeover(skipping, plan, positionMs).fromMs > fromMs
    ? skipping
    : null;
}
