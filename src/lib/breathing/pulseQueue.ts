import { isHold } from "./pattern";
import type { Plan } from "./plan";
import { pulsesAfter, TICK, type Feel, type Pulse } from "./pulses";

/** A pulse later than this would mislead, so it is dropped. */
const MAX_LATE_MS = 100;
/** A hold has only its one tap, which is better late than never. */
const MAX_LATE_HOLD_MS = 2000;
/** A tick has most of a second to itself, and the first shares its moment with the drawing of a screen. */
const MAX_LATE_TICK_MS = 400;
/** Closer pulses blur into one. The extra millisecond covers the call to the motor. */
const MIN_GAP_MS = 101;

/** The pulses still to come, worked out a phase at a time. After changing a field, call `skipTo`. */
export class PulseQueue {
  feel: Feel = { pulses: "full" };
  /** Where this stretch of breathing begins, after its count-in. */
  fromMs = 0;
  upcoming: Pulse[] = [];
  private lastPulseAt = -Infinity;

  constructor(public plan: Plan) {}

  /** Goes on from the first pulse after `positionMs`. */
  skipTo(positionMs: number): void {
    this.upcoming = pulsesAfter(this.plan, positionMs, this.feel, this.fromMs);
  }

  /** Passes all that are due, and returns the latest if it is still worth playing. */
  takeDue(positionMs: number, now: number): Pulse | undefined {
    let due: Pulse | undefined;
    let [next] = this.upcoming;
    while (next && next.atMs <= positionMs) {
      due = next;
      if (this.upcoming.length > 1) this.upcoming = this.upcoming.slice(1);
      else this.skipTo(due.atMs);
      [next] = this.upcoming;
    }
    if (!due) return undefined;

    // A late pulse gives way to the next, which then keeps its time, even if its timer is a millisecond early.
    const spaced =
      now - this.lastPulseAt >= MIN_GAP_MS &&
      (!next || next.atMs - positionMs >= MIN_GAP_MS + 1);
    if (positionMs - due.atMs > this.latestMs(due) || !spaced) return undefined;
    this.lastPulseAt = now;
    return due;
  }

  private latestMs({ level, phase }: Pulse): number {
    if (level === TICK) return MAX_LATE_TICK_MS;
    const kind = this.plan.phases[phase]?.kind;
    return kind && isHold(kind) ? MAX_LATE_HOLD_MS : MAX_LATE_MS;
  }
}
