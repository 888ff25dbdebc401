import { msBetween, type Moment } from "../moment";

/** How many reports are weighed together. */
const REPORTS = 4;
/** A position further than this from any that playing could have reached means a seek. */
const JUMP_MS = 750;
/** A report that lags the others by more than this means that the audio stalled. */
const STALL_MS = 40;

/** Turns the tone player's positions into an origin for the pacer. Make a new one after each seek. */
export class ToneClock {
  private origins: number[] = [];

  constructor(
    private positionMs: number,
    private heardAt: Moment,
  ) {}

  /**
   * The steady clock's reading at position 0. "still" until the audio moves, and "jumped" after a
   * seek that nobody asked for, which must earn no time.
   */
  hear(positionMs: number, now: Moment): number | "still" | "jumped" {
    const movedMs = positionMs - this.positionMs;
    const passedMs = msBetween(this.heardAt, now);
    if (movedMs < -JUMP_MS || movedMs > passedMs + JUMP_MS) return "jumped";
    if (movedMs < 2) return "still";
    this.positionMs = positionMs;
    this.heardAt = now;

    // A position can be stale but never early, so the earliest origin is the truest.
    const origin = now.steadyMs - positionMs;
    this.origins = [...this.origins, origin]
      .filter((other) => origin - other <= STALL_MS)
      .slice(-REPORTS);
    return Math.min(...this.origins);
  }
}
