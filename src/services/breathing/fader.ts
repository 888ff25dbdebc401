import { monotonicClock } from "../device/clock";
import { isAway } from "../device/presence";

export const FADE_MS = 120;
/** As fine as timers go, since each step of the volume is a small step in the wave. */
const STEP_MS = 4;

/** A player's volume, which can be faded out and in so that a sound cut in the middle doesn't click. */
export class Fader {
  private volume = 1;
  /** From 0, faded out, to 1. */
  private level = 1;
  private fade: { goal: number; done?(): void } | null = null;
  private cancelStep = (): void => {};

  constructor(private readonly apply: (volume: number) => void) {}

  /** The volume when fully faded in. */
  setVolume(volume: number): void {
    this.volume = volume;
    this.moveTo(this.level);
  }

  /** At once. A fade under way is dropped, with its callback. */
  cut(audible: boolean): void {
    this.cancelStep();
    this.fade = null;
    this.moveTo(Number(audible));
  }

  /** It goes by the clock, so late timers make it coarser and no longer. */
  fadeTo(audible: boolean, done?: () => void): void {
    this.cancelStep();
    const goal = Number(audible);
    const gap = goal - this.level;
    const endsAt = monotonicClock.now() + FADE_MS * Math.abs(gap);
    this.fade = { goal, done };
    const step = (): void => {
      const left = (endsAt - monotonicClock.now()) / FADE_MS;
      if (left <= 0 || isAway()) return this.finish();
      this.moveTo(goal - Math.sign(gap) * left);
      this.cancelStep = monotonicClock.after(STEP_MS, step);
    };
    step();
  }

  /** Android's background runs no timers, so there a fade must end at once. */
  finish(): void {
    const { fade } = this;
    if (!fade) return;
    this.cut(fade.goal > 0);
    fade.done?.();
  }

  private moveTo(level: number): void {
    this.level = Math.min(1, Math.max(0, level));
    this.apply(this.volume * this.level);
  }
}
