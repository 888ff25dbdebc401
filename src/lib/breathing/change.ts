import { isValidMinutes } from "./duration";
import { easierBreath } from "./easier";
import { isHold, PATTERN_LIMITS_MS } from "./pattern";
import {
  breathOfPlan,
  breathsBefore,
  layOut,
  type Course,
  type Phase,
  type Plan,
} from "./plan";

export type Change = "easier" | "deeper" | "addMinute";

/** The stillness that follows any lone tap, and so how soon a hold can end. */
export const STILLNESS_MS = 900;

/** What a change makes of a plan's course. Null if it has reached its limit. */
export function courseAfter(plan: Plan, change: Change): Course | null {
  const { course } = plan;
  const { steps, minutes } = course;
  switch (change) {
    case "easier":
      return (
        easierBreath(breathOfPlan(plan)) && { ...course, steps: steps + 1 }
      );
    case "deeper":
      return steps > 0 ? { ...course, steps: steps - 1 } : null;
    case "addMinute":
      return isValidMinutes(minutes + 1)
        ? { ...course, minutes: minutes + 1 }
        : null;
  }
}

function cutShort(hold: Phase, positionMs: number): Phase {
  const soonestMs = Math.max(
    PATTERN_LIMITS_MS.minHold,
    Math.floor(positionMs) - hold.startMs + STILLNESS_MS,
  );
  return { ...hold, durationMs: Math.min(hold.durationMs, soonestMs) };
}

/**
 * The plan that has the same past as `plan`, up to and including `positionMs`, and then follows
 * `course`. The breath under way keeps its lengths, except that Easier takes its holds away.
 */
export function replan(plan: Plan, positionMs: number, course: Course): Plan {
  const begun = plan.phases.filter(({ startMs }) => startMs <= positionMs);
  const current = begun.pop();
  if (!current) return layOut(course);

  const dropsHolds = course.steps > plan.course.steps;
  const drops = ({ kind }: Phase): boolean => dropsHolds && isHold(kind);
  const unfinished = plan.phases.filter(
    (phase) =>
      phase.breath === current.breath &&
      phase.startMs > positionMs &&
      !drops(phase),
  );
  begun.push(drops(current) ? cutShort(current, positionMs) : current);
  return layOut(course, begun, unfinished);
}

/** A new session of `minutes` that goes on at the pace which `plan` had reached, with any easing in that was left. */
export function planMore(plan: Plan, reachedMs: number, minutes: number): Plan {
  const easing = plan.course.easing.slice(breathsBefore(plan, reachedMs));
  return layOut({ ...plan.course, easing, minutes });
}
