import { isHold, type PhaseKind } from "./pattern";
import { phaseAt, pulseAt, type Plan } from "./plan";
import type { Pulse } from "./pulses";

/** A monotonic clock. `after` returns the way to cancel. */
export interface Clock {
  now(): number;
  after(delayMs: number, callback: () => void): () => void;
}

export type PauseCause = "member" | "away" | "frozen";

/** A phase under way. `startedAt` is on the pacer's clock. */
export interface LivePhase {
  kind: PhaseKind;
  startedAt: number;
  durationMs: number;
}

type Stage =
  | { status: "countIn"; secondsToGo: number }
  | { status: "running"; phase: LivePhase }
  | { status: "paused"; cause: PauseCause }
  | { status: "finished"; completed: boolean };

/** `furthestMs` is the furthest point reached in the plan. A breath that is begun again doesn't add to it. */
export type Pace = Stage & { positionMs: number; furthestMs: number };

export interface PacerOutput {
  pulse(level: number): void;
  /** Once for each phase, each second, each pause and the finish, and after any pulse due with it. */
  paced(pace: Pace): void;
}

export const COUNT_IN_MS = 3000;
/** A pulse later than this would mislead, so it is dropped. */
const MAX_LATE_MS = 100;
/** Closer pulses blur into one. The extra millisecond covers the call to the motor. */
const MIN_GAP_MS = 101;
/** A timer later than this means that the process was frozen. */
const FROZEN_MS = 2000;
/** A timer may fire this early. Setting another would cost a whole frame on a phone. */
const EARLY_MS = 1;
/** Drawing takes time, so a second that ticks this close before a pulse waits for it. */
const TICK_YIELD_MS = 80;

/** Plays a plan. Every moment is an offset from one origin on the clock, so lateness never adds up. */
export class Pacer {
  private pace: Pace = {
    status: "paused",
    cause: "member",
    positionMs: 0,
    furthestMs: 0,
  };
  /** The clock's reading at position 0. */
  private origin = 0;
  /** Where this stretch of breathing begins. Positions before it are the count-in. */
  private fromMs = 0;
  private dueMs = 0;
  /** The position at the last timer, and so the last at which the process is known to have run. */
  private wokeMs = 0;
  private tickMs = 0;
  private nextPulse = 0;
  private lastPulseAt = -Infinity;
  private cancelTimer = (): void => {};

  constructor(
    private readonly plan: Plan,
    private readonly clock: Clock,
    private readonly output: PacerOutput,
  ) {}

  /** What was last reported. */
  get latest(): Pace {
    return this.pace;
  }

  /** Starts, or after a pause begins the interrupted breath again from its inhale. */
  play(countInMs: number): void {
    if (this.pace.status !== "paused") return;
    const cycle = Math.floor(this.pace.positionMs / this.plan.cycleMs);
    this.fromMs = cycle * this.plan.cycleMs;
    this.nextPulse = cycle * this.plan.pulses.length;
    this.dueMs = this.wokeMs = this.tickMs = this.fromMs - countInMs;
    this.origin = this.clock.now() - this.dueMs;
    this.pace = {
      ...this.pace,
      status: "countIn",
      secondsToGo: countInMs / 1000,
    };
    this.wake();
  }

  pause(cause: PauseCause): void {
    if (this.halt()) this.report({ status: "paused", cause }, this.wokeMs);
  }

  /** Ends early. If the plan has in fact just run out, the session is complete all the same. */
  end(): void {
    if (this.halt() || this.pace.status === "paused")
      this.report({ status: "finished", completed: false }, this.wokeMs);
  }

  /** Goes silent for good, closing pattern included, and reports nothing. */
  dispose(): void {
    this.cancelTimer();
  }

  /** Stops the timer, and notes the position. False if there was nothing left to stop. */
  private halt(): boolean {
    if (this.pace.status === "paused" || this.pace.status === "finished")
      return false;
    this.cancelTimer();
    const positionMs = this.clock.now() - this.origin;
    if (positionMs - this.dueMs > FROZEN_MS) return true;
    if (positionMs >= this.plan.totalMs) {
      this.wake();
      return false;
    }
    this.wokeMs = Math.max(this.wokeMs, positionMs);
    return true;
  }

  private readonly wake = (): void => {
    const clockMs = this.clock.now() - this.origin;
    if (clockMs - this.dueMs > FROZEN_MS && this.pace.status !== "finished")
      return this.pause("frozen");
    const positionMs =
      clockMs >= this.dueMs - EARLY_MS
        ? Math.max(clockMs, this.dueMs)
        : clockMs;
    this.wokeMs = positionMs;

    const next = this.playDuePulse(positionMs);
    const ticked = positionMs >= this.tickMs;
    this.tickMs = this.tickAfter(positionMs);
    const pulseMs = next?.atMs ?? Infinity;
    this.dueMs = pulseMs - this.tickMs < TICK_YIELD_MS ? pulseMs : this.tickMs;
    // The timer is set before anything is reported, so a listener may pause or end.
    if (this.dueMs < Infinity) {
      this.cancelTimer = this.clock.after(
        Math.max(0, Math.round(this.origin + this.dueMs - this.clock.now())),
        this.wake,
      );
    }
    this.reportProgress(positionMs, ticked);
  };

  /** Plays at most one pulse, the latest that is due, and returns the next to come. */
  private playDuePulse(positionMs: number): Pulse | undefined {
    let due: Pulse | undefined;
    let next = pulseAt(this.plan, this.nextPulse);
    while (next && next.atMs <= positionMs) {
      due = next;
      next = pulseAt(this.plan, ++this.nextPulse);
    }
    if (!due) return next;

    const now = this.clock.now();
    const phase = phaseAt(this.plan, due.atMs);
    const timely =
      positionMs - due.atMs <= MAX_LATE_MS ||
      (phase !== undefined && isHold(phase.kind));
    // A late pulse gives way to the next, which then keeps its time.
    const spaced =
      now - this.lastPulseAt >= MIN_GAP_MS &&
      (!next || next.atMs - positionMs >= MIN_GAP_MS + EARLY_MS);
    if (timely && spaced) {
      this.lastPulseAt = now;
      this.output.pulse(due.level);
    }
    return next;
  }

  /** The next whole second before the first inhale, or before the end. */
  private tickAfter(positionMs: number): number {
    const goalMs = positionMs < this.fromMs ? this.fromMs : this.plan.totalMs;
    return positionMs < goalMs
      ? goalMs - 1000 * (Math.ceil((goalMs - positionMs) / 1000) - 1)
      : Infinity;
  }

  private reportProgress(positionMs: number, ticked: boolean): void {
    if (this.pace.status === "finished") return;
    if (positionMs < this.fromMs) {
      if (ticked)
        this.report(
          {
            status: "countIn",
            secondsToGo: Math.ceil((this.fromMs - positionMs) / 1000),
          },
          positionMs,
        );
      return;
    }
    const phase = phaseAt(this.plan, positionMs);
    if (!phase)
      return this.report({ status: "finished", completed: true }, positionMs);

    const startedAt = this.origin + phase.startMs;
    if (
      this.pace.status !== "running" ||
      this.pace.phase.startedAt !== startedAt
    ) {
      this.report(
        {
          status: "running",
          phase: { kind: phase.kind, startedAt, durationMs: phase.durationMs },
        },
        positionMs,
      );
    } else if (ticked) {
      this.report({ status: "running", phase: this.pace.phase }, positionMs);
    }
  }

  private report(stage: Stage, atMs: number): void {
    const positionMs = Math.min(
      Math.max(Math.floor(atMs), this.fromMs),
      this.plan.totalMs,
    );
    this.pace = {
      ...stage,
      positionMs,
      furthestMs: Math.max(this.pace.furthestMs, positionMs),
    };
    this.output.paced(this.pace);
  }
}
