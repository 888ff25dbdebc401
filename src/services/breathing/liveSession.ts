import { AppState, type AppStateStatus } from "react-native";

import {
  COUNT_IN_MS,
  isUnderWay,
  LONGEST_PAUSE_MS,
  type Pace,
  type PauseCause,
} from "@/src/lib/breathing/pacerState";
import { Pacer } from "@/src/lib/breathing/pacer";
import type { Plan } from "@/src/lib/breathing/plan";
import { CLOSING_MS } from "@/src/lib/breathing/pulses";
import type { CueSettings } from "@/src/lib/breathing/settings";
import { msBetween, type Moment } from "@/src/lib/moment";

import { holdBackgroundWork } from "../backgroundWork";
import { holdScreenAwake } from "../device/screenAwake";
import { monotonicClock, thisMoment } from "./clock";
import type { Guide } from "./tonePlayer";
import { guideCode } from "./toneCode";
import { Motor } from "./motor";
import { vibrator } from "./vibrator";

export interface SessionOwner {
  paced(pace: Pace): void;
  /** The tones couldn't be written or played, or were stopped. Resuming or changing them tries again. */
  tonesFailed(failed: boolean): void;
}

/** Where a locked phone has no pulses, tones are all that is left to follow. */
const QUIETEST_WHEN_LOCKED = vibrator ? 0 : 0.05;

/** A plan being played on this device: the pacer, the motor and the guide, through whatever interrupts them. */
export class LiveSession {
  private readonly pacer: Pacer;
  private readonly motor = new Motor();
  private readonly appState = AppState.addEventListener("change", (state) =>
    this.follow(state),
  );
  private guide: Guide | null = null;
  private tonesFailed = false;
  private away = false;
  private disposed = false;
  private pausedAt: Moment | null = null;
  private holds: (() => void)[] = [];
  /** Ends a long pause, or lets go of the device after the closing pattern. */
  private cancelTimer = (): void => {};

  constructor(
    private readonly plan: Plan,
    private settings: CueSettings,
    private readonly owner: SessionOwner,
  ) {
    this.pacer = new Pacer(plan, monotonicClock, {
      cue: (cue) => this.motor.play(cue),
      paced: (pace) => this.onPace(pace),
    });
    this.setSettings(settings);
  }

  get latest(): Pace {
    return this.pacer.latest;
  }

  /** Starts, or resumes. */
  play(countInMs = COUNT_IN_MS): void {
    this.endIfAbandoned();
    if (this.latest.status !== "paused") return;
    this.cancelTimer();
    this.pausedAt = null;
    this.pacer.play(countInMs);
    this.holdDevice(true);
    this.setTonesFailed(false);
    this.guide?.play();
    this.matchGuide();
  }

  pause(cause: PauseCause): void {
    this.pacer.pause(cause);
  }

  end(): void {
    this.pacer.end();
  }

  setSettings(settings: CueSettings): void {
    const before = this.settings;
    this.settings = settings;
    this.motor.strength = settings.hapticStrength;
    if (settings.pulses !== before.pulses) this.motor.restyle();
    this.pacer.setStyle(settings.pulses);
    if (settings.tones !== before.tones) this.setTonesFailed(false);
    this.matchGuide();
  }

  /** Goes silent for good, and reports nothing more. */
  dispose(): void {
    this.disposed = true;
    this.appState.remove();
    this.guide?.close();
    this.guide = null;
    this.pacer.stopTimer();
    this.motor.stop();
    this.rest();
  }

  private onPace(pace: Pace): void {
    if (pace.status === "paused") {
      this.motor.stop();
      this.guide?.pause();
      this.rest();
      this.pausedAt = thisMoment();
      this.cancelTimer = monotonicClock.after(LONGEST_PAUSE_MS + 1, () =>
        this.end(),
      );
    } else if (pace.status === "finished" && !pace.completed) {
      this.dispose();
    } else if (pace.status === "finished") {
      // The closing pattern is paced like any other pulse.
      this.cancelTimer = monotonicClock.after(CLOSING_MS, () => this.rest());
    }
    this.owner.paced(pace);
  }

  private rest(): void {
    this.cancelTimer();
    this.holdDevice(false);
  }

  /** Pacing needs the screen awake and the thread free. */
  private holdDevice(held: boolean): void {
    const old = this.holds;
    this.holds = held ? [holdScreenAwake(), holdBackgroundWork()] : [];
    for (const release of old) release();
  }

  /** The timer for this doesn't run on a sleeping phone. */
  private endIfAbandoned(): void {
    const { pausedAt } = this;
    if (pausedAt && msBetween(pausedAt, thisMoment()) > LONGEST_PAUSE_MS)
      this.end();
  }

  private follow(state: AppStateStatus): void {
    this.endIfAbandoned();
    if (state !== "active" && !this.guide?.locked)
      this.pause(this.settings.whenLocked ? "silenced" : "away");
    // "inactive" is iOS's Control Centre or a call's banner, where timers and haptics still run.
    this.away = state === "background";
    // A browser drops its wake lock when the page is hidden.
    if (state === "active") this.holdDevice(this.holds.length > 0);
    this.motor.setAway(this.away);
    this.guide?.setAway(this.away);
    this.matchTimekeeper();
  }

  private matchTimekeeper(): void {
    const locked = this.guide?.locked;
    this.pacer.setTimekeeper(!locked ? "timer" : this.away ? "guide" : "both");
  }

  /** Opens, replaces or closes the guide, as the settings ask. */
  private matchGuide(): void {
    const { tones, whenLocked, toneVolume } = this.settings;
    if (this.disposed) return;
    const wanted = tones && !this.tonesFailed;
    const old = this.guide;
    if (!wanted || old?.locked !== whenLocked) {
      this.guide = wanted && isUnderWay(this.latest) ? this.openGuide() : null;
      old?.close();
      this.guide?.play();
      this.matchTimekeeper();
    }
    this.guide?.setVolume(
      Math.max(toneVolume, whenLocked ? QUIETEST_WHEN_LOCKED : 0),
    );
  }

  private openGuide(): Guide | null {
    if (!guideCode.Guide) {
      guideCode.load().then(
        () => this.matchGuide(),
        () => this.loseGuide(),
      );
      return null;
    }
    return new guideCode.Guide(this.plan, this.settings.whenLocked, {
      positionMs: () => this.pacer.positionMs,
      heard: (origin, atEnd) => this.pacer.anchor(origin, atEnd),
      pausedOutside: () =>
        isUnderWay(this.latest) ? this.pause("outside") : this.dispose(),
      // Only a guide that holds the lock screen may start the session from outside the app.
      resumedOutside: () =>
        this.guide?.locked ? this.play() : this.guide?.pause(),
      stopped: () => this.loseGuide(),
    });
  }

  /** In view, the session carries on by touch. Out of it, nothing is left to keep time. */
  private loseGuide(): void {
    if (this.disposed || this.latest.status === "finished")
      return this.dispose();
    if (this.away) this.pause("silenced");
    this.setTonesFailed(true);
    this.matchGuide();
  }

  private setTonesFailed(failed: boolean): void {
    if (failed !== this.tonesFailed) this.owner.tonesFailed(failed);
    this.tonesFailed = failed;
  }
}
