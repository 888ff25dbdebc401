import { BAD_MINUTES, isValidMinutes } from "./duration";
import { easingBreaths } from "./easeIn";
import { afterSteps } from "./easier";
import {
  brokenLimit,
  cycleMsOf,
  type Breath,
  type BreathPart,
} from "./pattern";

export interface Phase extends BreathPart {
  /** From the start of the session. */
  startMs: number;
  /** How many breaths came before its own. */
  breath: number;
  /** How strong its cues are: 1, or less while they fade into sleep. */
  gain: number;
  /** Whether it is on either side of a turn from in to out that has no hold, and has room to be felt as one. */
  turns: boolean;
  /** Whether it is the exhale in which another five minutes are up, or the first after that. */
  fiveUp: boolean;
}

/** What the member has asked for, from which the breaths still to come are worked out. */
export interface Course {
  /** As chosen, before any Easier. */
  breath: Breath;
  /** The shorter breaths that Ease in puts first. */
  easing: Breath[];
  /** Taps of Easier, less those of Deeper. */
  steps: number;
  minutes: number;
  forSleep: boolean;
}

/** A whole session in whole milliseconds. Pulses, tones, labels and the circle all come from it. */
export interface Plan {
  course: Course;
  phases: Phase[];
  breaths: number;
  totalMs: number;
  /** Whether the closing pattern and the bells follow the last breath. */
  marksEnd: boolean;
}

/** The gains of a sleep session's breaths, from the last one back. */
const SLEEP_GAINS = [0.15, 0.3, 0.5, 0.75];
const FIVE_MINUTES_MS = 5 * 60_000;
/** A turn needs this long on each side, for a whole breath in or out, and in proportion for less. */
const TURN_ROOM_MS = 3000;

const hasRoom = ({ durationMs, from, to }: BreathPart): boolean =>
  durationMs >= TURN_ROOM_MS * Math.abs(to - from);

const isTurn = (before?: BreathPart, after?: BreathPart): boolean =>
  after?.kind === "exhale" &&
  before !== undefined &&
  before.to > before.from &&
  hasRoom(before) &&
  hasRoom(after);

export const endOf = (phase?: Phase): number =>
  phase ? phase.startMs + phase.durationMs : 0;

/**
 * The plan that follows `course` once the phases `begun` are over. `unfinished` is what is left of
 * their last breath. It ends at the first cycle boundary at or after the course's minutes.
 */
export function layOut(
  course: Course,
  begun: Phase[] = [],
  unfinished: Breath = [],
): Plan {
  const { easing, steps, minutes, forSleep } = course;
  const sessionMs = minutes * 60_000;
  const last = begun.at(-1);
  const first = last ? last.breath + 1 : 0;

  const steady = afterSteps(course.breath, steps);
  const coming: Breath[] = [];
  let totalMs = endOf(last) + cycleMsOf(unfinished);
  while (totalMs < sessionMs) {
    const eased = easing[first + coming.length];
    const breath = eased ? afterSteps(eased, steps) : steady;
    coming.push(breath);
    totalMs += cycleMsOf(breath);
  }
  const breaths = first + coming.length;

  const phases = [...begun];
  let fives = begun.filter(({ fiveUp }) => fiveUp).length;
  function add(parts: Breath, breath: number, gain: number): void {
    parts.forEach((part, index) => {
      const before = phases.at(-1);
      const startMs = endOf(before);
      const nextFiveMs = (fives + 1) * FIVE_MINUTES_MS;
      const fiveUp =
        part.kind === "exhale" &&
        !forSleep &&
        nextFiveMs < sessionMs &&
        nextFiveMs <= startMs + part.durationMs;
      if (fiveUp) fives += 1;
      const turns = isTurn(before, part) || isTurn(part, parts[index + 1]);
      phases.push({ ...part, startMs, breath, gain, turns, fiveUp });
    });
  }
  if (last) add(unfinished, last.breath, last.gain);
  coming.forEach((parts, index) => {
    const breath = first + index;
    const fades = forSleep && breath > 0;
    add(parts, breath, (fades && SLEEP_GAINS[breaths - 1 - breath]) || 1);
  });
  return { course, phases, breaths, totalMs, marksEnd: !forSleep };
}

export function planSession(
  breath: Breath,
  minutes: number,
  { easeIn = false, forSleep = false } = {},
): Plan {
  if (!isValidMinutes(minutes)) throw new RangeError(BAD_MINUTES);
  const broken = brokenLimit(breath);
  if (broken) throw new RangeError(broken.message);

  const easing = easeIn ? easingBreaths(breath, minutes * 60_000) : [];
  return layOut({ breath, easing, steps: 0, minutes, forSleep });
}

/** One breath that isn't a session. */
export function planSample(breath: Breath, marksEnd = false): Plan {
  // Any breath outlasts this.
  const minutes = 1 / 60;
  const course = { breath, easing: [], steps: 0, minutes, forSleep: false };
  return { ...layOut(course), marksEnd };
}

/** The breath that a session keeps to, once any easing in is over. */
export function breathOfPlan({ course }: Plan): Breath {
  return afterSteps(course.breath, course.steps);
}

/** The index of the phase under way at `positionMs`: 0 before the start, and past the last once the plan has run out. */
export function phaseIndexAt({ phases }: Plan, positionMs: number): number {
  let [low, high] = [0, phases.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (positionMs < endOf(phases[middle])) high = middle;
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
