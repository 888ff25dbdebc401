import type { Pacing } from "./pacing";
import type { Plan } from "./plan";
import type { Pulse } from "./pulses";

/** A monotonic clock. `after` returns the way to cancel. */
export interface Clock {
  now(): number;
  after(delayMs: number, callback: () => void): () => void;
}

/**
 * What moves the pacer on. With "timer", a timer that is very late pauses the session. With "both", the
 * tones have gone on meanwhile, so their player's next report takes over. With "tones", only its reports count.
 */
export type Timekeeper = "timer" | "both" | "tones";

export interface Cue {
  positionMs: number;
  /** The pulse to play now. */
  due: Pulse | undefined;
  /** Those that follow, as far as the end of their phase. */
  upcoming: Pulse[];
}

export interface PacerOutput {
  /** Each time that the pacer moves on. */
  cue(cue: Cue): void;
  /** Once for each phase, each second, each pause and the finish, and after any pulse due with it. */
  pacingChanged(pacing: Pacing): void;
  /** Before anything of the new plan is cued or reported. */
  planChanged(plan: Plan): void;
}
