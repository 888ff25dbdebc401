import { replan } from "./change";
import type { Clock, PacerOutput, Timekeeper } from "./pacerPorts";
import {
  isUnderWay,
  phaseOf,
  type Pacing,
  type PauseCause,
  type Status,
} from "./pacing";
import { breathStartAt, phaseIndexAt, type Course, type Plan } from "./plan";
import { PulseQueue } from "./pulseQueue";
import type { Feel } from "./pulses";

/** A timer later than this means that the process was frozen. */
const FROZEN_MS = 2000;
/** A timer may fire this early. Setting another would cost a whole frame on a phone. */
const EARLY_MS = 1;
/** Drawing takes time, so a second that ticks this close before a pulse waits for it. */
const TICK_YIELD_MS = 80;
/** The tone player's reports waver by less than this, and the pulses shouldn't waver with them. */
const ANCHOR_SLACK_MS = 6;

/** Plays a plan. Every moment is an offset from one origin on the clock, so lateness never adds up. */
export class Pacer {
  private pacing: Pacing = {
    status: "paused",
    cause: "member",
    positionMs: 0,
    furthestMs: 0,
  };
  private timekeeper: Timekeeper = "timer";
  /** The clock's reading at position 0. */
  private origin = 0;
  private dueMs = 0;
  /** The last position that the session is known to have reached. */
  private wokeMs = 0;
  private tickMs = 0;
  private changed = false;
  private readonly pulses: PulseQueue;
  private cancelTimer: (() => void) | null = null;

  constructor(
    plan: Plan,
    private readonly clock: Clock,
    private readonly output: PacerOutput,
  ) {
    this.pulses = new PulseQueue(plan);
  }

  get plan(): Plan {
    return this.pulses.plan;
  }

  /** Where this stretch of breathing begins. Positions before it are the count-in. */
  get fromMs(): number {
    return this.pulses.fromMs;
  }

  /** What was last reported. */
  get latest(): Pacing {
    return this.pacing;
  }

  /** While under way, the position at this moment. In a count-in it is before the breath's start. */
  get positionMs(): number {
    return this.timekeeper === "tones" || this.isFrozen()
      ? this.wokeMs
      : Math.max(this.wokeMs, this.clock.now() - this.origin);
  }

  /** Starts, or after a pause begins the interrupted breath again from its inhale. */
  play(countInMs: number): void {
    if (this.pacing.status !== "paused") return;
    const fromMs = breathStartAt(this.plan, this.pacing.positionMs);
    this.pulses.fromMs = fromMs;
    // Easier or Deeper may have come in the middle of that breath. This time it follows them whole.
    if (this.changed)
      this.adopt(replan(this.plan, fromMs - 1, this.plan.course));
    this.dueMs = this.wokeMs = this.tickMs = fromMs - countInMs;
    this.pulses.skipTo(this.wokeMs - 1);
    this.origin = this.clock.now() - this.dueMs;
    this.pacing = {
      ...this.pacing,
      status: "countIn",
      secondsToGo: countInMs / 1000,
    };
    this.wake();
  }

  pause(cause: PauseCause): void {
    if (this.halt()) this.report({ status: "paused", cause });
  }

  /** Ends early. If the plan has in fact just run out, the session is complete all the same. */
  end(): void {
    if (this.halt() || this.pacing.status === "paused")
      this.report({ status: "finished", completed: false });
  }

  /** Stops its timer, closing pattern included, and reports nothing. */
  stopTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  setFeel(feel: Feel): void {
    this.pulses.feel = feel;
    if (!this.isMoving()) return;
    this.pulses.skipTo(this.positionMs);
    this.onTimer();
  }

  /** Follows another course from here on. A breath that is counted in, or will be, follows it whole. */
  setCourse(course: Course): void {
    // What is due now belongs to the past.
    if (isUnderWay(this.pacing)) this.onTimer();
    const { status, positionMs } = this.pacing;
    if (status === "finished") return;
    const pastMs =
      status === "running"
        ? this.wokeMs
        : breathStartAt(this.plan, positionMs) - 1;
    this.adopt(replan(this.plan, pastMs, course));
    if (this.pacing.status === "paused") {
      this.wokeMs = pastMs + 1;
      return this.report(this.pacing);
    }
    this.pulses.skipTo(this.wokeMs);
    this.tickMs = this.wokeMs;
    this.onTimer();
  }

  setTimekeeper(timekeeper: Timekeeper): void {
    if (timekeeper === this.timekeeper) return;
    this.timekeeper = timekeeper;
    if (this.isMoving()) this.onTimer();
  }

  /** Follows the tones, which were at position 0 when the clock read `origin`. `atEnd` completes the session a moment early. */
  anchor(origin: number, atEnd = false): void {
    const agrees = Math.abs(origin - this.origin) <= ANCHOR_SLACK_MS;
    if (!this.isMoving() || (agrees && this.cancelTimer)) return;
    if (!agrees) this.origin = origin;
    this.wake();
    if (atEnd && isUnderWay(this.pacing))
      this.report({ status: "finished", completed: true }, this.plan.totalMs);
  }

  private adopt(plan: Plan): void {
    this.pulses.plan = plan;
    this.changed = true;
    // A breath that is begun again may now end before the point that it had reached.
    const furthestMs = Math.min(this.pacing.furthestMs, plan.totalMs);
    this.pacing = { ...this.pacing, furthestMs };
    this.output.planChanged(plan);
  }

  /** A completed session still has its closing pattern to play. */
  private isMoving(): boolean {
    const { pacing } = this;
    return (
      isUnderWay(pacing) || (pacing.status === "finished" && pacing.completed)
    );
  }

  private isFrozen(): boolean {
    return this.clock.now() - this.origin - this.dueMs > FROZEN_MS;
  }

  /** Stops the timer, and notes the position. False if there was nothing left to stop. */
  private halt(): boolean {
    if (!isUnderWay(this.pacing)) return false;
    this.stopTimer();
    this.wokeMs = this.positionMs;
    if (this.wokeMs < this.plan.totalMs) return true;
    this.wake();
    return false;
  }

  private readonly onTimer = (): void => {
    this.stopTimer();
    if (this.timekeeper === "tones") return;
    if (!this.isFrozen()) this.wake();
    else if (this.timekeeper === "timer") this.pause("frozen");
  };

  private wake(): void {
    this.stopTimer();
    const clockMs = this.clock.now() - this.origin;
    const reachedMs = clockMs >= this.dueMs - EARLY_MS ? this.dueMs : clockMs;
    // If the tones have fallen behind, the pacer waits for them and doesn't go back.
    const positionMs = Math.max(clockMs, reachedMs, this.wokeMs);
    this.wokeMs = positionMs;

    const due = this.pulses.takeDue(positionMs, this.clock.now());
    this.output.cue({ positionMs, due, upcoming: this.pulses.upcoming });
    const ticked = positionMs >= this.tickMs;
    this.tickMs = this.tickAfter(positionMs);
    const pulseMs = this.pulses.upcoming[0]?.atMs ?? Infinity;
    this.dueMs = pulseMs - this.tickMs < TICK_YIELD_MS ? pulseMs : this.tickMs;
    // The timer is set before anything is reported, so a listener may pause or end.
    if (this.dueMs < Infinity && this.timekeeper !== "tones") {
      this.cancelTimer = this.clock.after(
        Math.max(0, Math.round(this.origin + this.dueMs - this.clock.now())),
        this.onTimer,
      );
    }
    if (this.pacing.status !== "finished") this.reportProgress(ticked);
  }

  /** The next whole second before the first inhale, or before the end. */
  private tickAfter(positionMs: number): number {
    const goalMs = positionMs < this.fromMs ? this.fromMs : this.plan.totalMs;
    return positionMs < goalMs
      ? goalMs - 1000 * (Math.ceil((goalMs - positionMs) / 1000) - 1)
      : Infinity;
  }

  private reportProgress(ticked: boolean): void {
    if (this.wokeMs < this.fromMs) {
      const secondsToGo = Math.ceil((this.fromMs - this.wokeMs) / 1000);
      if (ticked) this.report({ status: "countIn", secondsToGo });
      return;
    }
    const planned = this.plan.phases[phaseIndexAt(this.plan, this.wokeMs)];
    if (!planned) return this.report({ status: "finished", completed: true });

    const startedAt = this.origin + planned.startMs;
    const phase = phaseOf(this.pacing);
    if (
      phase?.startedAt !== startedAt ||
      phase.durationMs !== planned.durationMs
    )
      this.report({ status: "running", phase: { ...planned, startedAt } });
    else if (ticked) this.report({ status: "running", phase });
  }

  private report(status: Status, atMs = this.wokeMs): void {
    const positionMs = Math.min(
      Math.max(Math.floor(atMs), this.fromMs),
      this.plan.totalMs,
    );
    this.pacing = {
      ...status,
      positionMs,
      furthestMs: Math.max(this.pacing.furthestMs, positionMs),
    };
    this.output.pacingChanged(this.pacing);
  }
}
