import { isAway } from "../device/presence";
import { monotonicClock } from "./clock";

const STEPS = 8;
const STEP_MS = 15;
export const FADE_MS = STEPS * STEP_MS;

/** A player's volume, which can be faded out and in so that a sound cut in the middle doesn't click. */
export class Fader {
  private volume = 1;
  private step = STEPS;
  private fade: { cancel(): void; done?(): void; goal: number } | null = null;

  constructor(private readonly apply: (volume: number) => void) {}

  /** The volume when fully faded in. */
  setVolume(volume: number): void {
    this.volume = volume;
    this.moveTo(this.step);
  }

  /** At once. A fade under way is dropped, with its callback. */
  cut(audible: boolean): void {
    this.fade?.cancel();
    this.fade = null;
    this.moveTo(audible ? STEPS : 0);
  }

  fadeTo(audible: boolean, done?: () => void): void {
    this.fade?.cancel();
    const goal = audible ? STEPS : 0;
    this.moveTo(this.step + Math.sign(goal - this.step));
    const cancel = monotonicClock.after(STEP_MS, () =>
      this.fadeTo(audible, done),
    );
    this.fade = { cancel, done, goal };
    if (this.step === goal || isAway()) this.finish();
  }

  /** Android's background runs no timers, so there a fade must end at once. */
  finish(): void {
    const { fade } = this;
    if (!fade) return;
    this.cut(fade.goal > 0);
    fade.done?.();
  }

  private moveTo(step: number): void {
    this.step = step;
    this.apply((this.volume * step) / STEPS);
  }
}
