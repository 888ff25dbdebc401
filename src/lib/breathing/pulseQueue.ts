import { isHold } from "./pattern";
import type { Plan } from "./plan";
import { pulsesAfter, type Pulse, type PulseStyle } from "./pulses";

/** A pulse later than this would mislead, so it is dropped. */
const MAX_LATE_MS = 100;
/** A hold has only its one tap, which is better late than never. */
const MAX_LATE_HOLD_MS = 2000;
/** Closer pulses blur into one. The extra millisecond covers the call to the motor. */
const MIN_GAP_MS = 101;

/** The pulses still to come, worked out a phase at a time. */
export class PulseQueue {
  style: PulseStyle = "full";
  upcoming: Pulse[] = [];
  private lastPulseAt = -Infinity;

  constructor(private readonly plan: Plan) {}

  /** Goes on from the first pulse after `positionMs`. */
  skipTo(positionMs: number): void {
    this.upcoming = pulsesAfter(this.plan, positionMs, this.style);
  }

  /** Passes all that are due, and returns the latest if it is still worth playing. */
  takeDue(positionMs: number, now: number): Pulse | undefined {
    let due: Pulse | undefined;
    let [next] = this.upcoming;
    while (next && next.atMs <= positionMs) {
      due = next;
      this.upcoming =
        this.upcoming.length > 1
          ? this.upcoming.slice(1)
          : pulsesAfter(this.plan, due.atMs, this.style);
      [next] = this.upcoming;
    }
    if (!due) return undefined;

    const phase = this.plan.phases[due.phase];
    const allowedMs =
      phase && isHold(phase.kind) ? MAX_LATE_HOLD_MS : MAX_LATE_MS;
    // A late pulse gives way to the next, which then keeps its time, even if its timer is a millisecond early.
    const spaced =
      now - this.lastPulseAt >= MIN_GAP_MS &&
      (!next || next.atMs - positionMs >= MIN_GAP_MS + 1);
    if (positionMs - due.atMs > allowedMs || !spaced) return undefined;
    this.lastPulseAt = now;
    return due;
  }
}
