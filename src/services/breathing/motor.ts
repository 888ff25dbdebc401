import type { Cue } from "@/src/lib/breathing/pacerPorts";
import type { Pulse } from "@/src/lib/breathing/pulses";
import { impactFor, type HapticStrength } from "@/src/lib/breathing/strength";
import { vibrationPattern, WIDEST_MS } from "@/src/lib/breathing/vibration";

import { playImpact } from "./haptics";
import { vibrator, type Vibrator } from "./vibrator";
import { monotonicClock } from "../device/clock";

/** A phase is handed over at most this long ahead: room for two of the tone player's reports. */
const LEAD_MS = 600;
/** Android cancels a vibration as the screen goes off, which is a moment after the app hears of it. */
const SCREEN_OFF_MS = 1200;
/** A pattern further than this from the pacer is handed over again. */
const STRAYED_MS = 15;

/** Plays the pacer's pulses: one impact each, or on Android, for Strong and in the background, one pattern for each phase. */
export class Motor {
  strength: HapticStrength = "medium";
  private leftAt: number | null = null;
  /** The time of the last pulse that was played or handed over. */
  private doneMs = -Infinity;
  /** What the motor was last given, with the pacer's origin at the time. A `doubted` one is sent again. */
  private pattern: {
    pulses: Pulse[];
    origin: number;
    doubted?: boolean;
  } | null = null;
  private restyled = false;

  setAway(away: boolean): void {
    this.leftAt = away ? monotonicClock.now() : null;
  }

  /** The pulses have changed, so a pattern under way is wrong. */
  restyle(): void {
    this.restyled = true;
  }

  stop(): void {
    this.takeBack(-Infinity);
  }

  play(cue: Cue): void {
    const { leftAt, pattern } = this;
    const { positionMs } = cue;
    const now = monotonicClock.now();
    const origin = now - positionMs;
    const byPattern =
      (leftAt !== null || this.strength === "strong") && vibrator;
    if (pattern) {
      pattern.doubted ||=
        !byPattern ||
        (leftAt !== null && now - leftAt < SCREEN_OFF_MS) ||
        Math.abs(origin - pattern.origin) > STRAYED_MS;
      const isBuzzing = pattern.pulses.some(
        ({ atMs }) => atMs <= positionMs && positionMs < atMs + WIDEST_MS,
      );
      if (this.restyled || (pattern.doubted && !isBuzzing))
        this.takeBack(positionMs);
    }
    this.restyled = false;

    if (byPattern) this.handOver(byPattern, cue, origin);
    else if (cue.due && cue.due.atMs > this.doneMs && leftAt === null) {
      this.doneMs = cue.due.atMs;
      playImpact(impactFor(cue.due.level, this.strength));
    }
  }

  private takeBack(positionMs: number): void {
    if (this.pattern) vibrator?.cancel();
    this.pattern = null;
    this.doneMs = Math.min(this.doneMs, positionMs);
  }

  /** A new pattern replaces the one that is playing, so it waits for the rest between two phases. */
  private handOver(
    motor: Vibrator,
    { due, upcoming, positionMs }: Cue,
    origin: number,
  ): void {
    if (this.pattern && positionMs < this.doneMs + WIDEST_MS) return;
    const fresh = (due ? [due, ...upcoming] : upcoming).filter(
      ({ atMs }) => atMs > this.doneMs,
    );
    const [first] = fresh;
    if (!first || first.atMs - positionMs > LEAD_MS) return;
    const pulses = fresh.filter(({ phase }) => phase === first.phase);
    this.doneMs = pulses.at(-1)!.atMs;
    this.pattern = { pulses, origin };
    motor.vibrate(vibrationPattern(pulses, positionMs));
  }
}
