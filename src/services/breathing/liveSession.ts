import { courseAfter, type Change } from "@/src/lib/breathing/change";
import { Pacer } from "@/src/lib/breathing/pacer";
import {
  COUNT_IN_MS,
  isUnderWay,
  LONGEST_PAUSE_MS,
  type Pacing,
  type PauseCause,
} from "@/src/lib/breathing/pacing";
import type { Plan } from "@/src/lib/breathing/plan";
import { CLOSING_MS } from "@/src/lib/breathing/pulses";
import type { CueSettings } from "@/src/lib/breathing/settings";
import { msBetween, type Moment } from "@/src/lib/moment";
import { watchPresence, type Presence } from "@/src/services/device/presence";

import { deferBackgroundWork } from "../backgroundWork";
import { Motor } from "./motor";
import { toneCode } from "./toneCode";
import type { TonePlayer } from "./tonePlayer";
import { vibrator } from "./vibrator";
import { monotonicClock, thisMoment } from "../device/clock";
import { keepScreenAwake } from "../device/screenAwake";

export interface SessionOwner {
  pacingChanged(pacing: Pacing): void;
  planChanged?(plan: Plan): void;
  /** The tones couldn't be written or played, or were stopped. Resuming or changing them tries again. */
  tonesFailed(failed: boolean): void;
}

/** Where there are no pulses in the background, tones are all that is left to follow. */
const QUIETEST_IN_BACKGROUND = vibrator ? 0 : 0.05;

/** A plan being played on this device: the pacer, the motor and the tones, through whatever interrupts them. */
export class LiveSession {
  private readonly pacer: Pacer;
  private readonly motor = new Motor();
  private readonly unwatchPresence = watchPresence((presence) =>
    this.follow(presence),
  );
  private tonePlayer: TonePlayer | null = null;
  private tonesFailed = false;
  private away = false;
  private disposed = false;
  private pausedAt: Moment | null = null;
  private releases: (() => void)[] = [];
  /** Ends a long pause, or lets go of the device after the closing pattern. */
  private cancelTimer = (): void => {};

  constructor(
    plan: Plan,
    private settings: CueSettings,
    private readonly owner: SessionOwner,
  ) {
    this.pacer = new Pacer(plan, monotonicClock, {
      cue: (cue) => this.motor.play(cue),
      pacingChanged: (pacing) => this.onPacing(pacing),
      planChanged: (changed) => {
        this.motor.restyle();
        owner.planChanged?.(changed);
      },
    });
    this.pacer.setFeel(settings);
    this.setSettings(settings);
  }

  get latest(): Pacing {
    return this.pacer.latest;
  }

  /** Starts, or resumes. */
  play(countInMs = COUNT_IN_MS): void {
    this.endIfAbandoned();
    if (this.latest.status !== "paused") return;
    this.cancelTimer();
    this.pausedAt = null;
    this.pacer.play(countInMs);
    this.occupyDevice(true);
    this.setTonesFailed(false);
    this.tonePlayer?.play(this.settings);
    this.matchTones();
  }

  pause(cause: PauseCause): void {
    this.pacer.pause(cause);
  }

  end(): void {
    this.pacer.end();
  }

  /** Does nothing if the change has reached its limit. */
  change(change: Change): void {
    const course = courseAfter(this.pacer.plan, change);
    if (!course || this.disposed) return;
    this.pacer.setCourse(course);
    this.followWithTones();
  }

  setSettings(settings: CueSettings): void {
    const before = this.settings;
    this.settings = settings;
    this.motor.strength = settings.hapticStrength;
    const changed = (...keys: (keyof CueSettings)[]): boolean =>
      keys.some((key) => settings[key] !== before[key]);
    if (changed("pulses", "countHolds", "markFives")) {
      this.motor.restyle();
      this.pacer.setFeel(settings);
    }
    if (changed("toneSound", "countHolds", "markFives")) this.followWithTones();
    if (changed("tones")) this.setTonesFailed(false);
    this.matchTones();
  }

  /** Goes silent for good, and reports nothing more. */
  dispose(): void {
    this.disposed = true;
    this.unwatchPresence();
    this.tonePlayer?.close();
    this.tonePlayer = null;
    this.pacer.stopTimer();
    this.motor.stop();
    this.rest();
  }

  private onPacing(pacing: Pacing): void {
    if (pacing.status === "paused") {
      this.motor.stop();
      this.tonePlayer?.pause();
      this.rest();
      this.pausedAt = thisMoment();
      this.cancelTimer = monotonicClock.after(LONGEST_PAUSE_MS + 1, () =>
        this.end(),
      );
    } else if (pacing.status === "finished" && !pacing.completed) {
      this.dispose();
    } else if (pacing.status === "finished") {
      // The closing pattern is still to be played, so the screen stays awake for it.
      this.cancelTimer = monotonicClock.after(CLOSING_MS, () => this.rest());
    }
    this.owner.pacingChanged(pacing);
  }

  private rest(): void {
    this.cancelTimer();
    this.occupyDevice(false);
  }

  /** Pacing needs the screen awake and the thread free. */
  private occupyDevice(occupied: boolean): void {
    const old = this.releases;
    this.releases = occupied ? [keepScreenAwake(), deferBackgroundWork()] : [];
    for (const release of old) release();
  }

  /** Closes a session that has been paused too long. The timer for that doesn't run on a sleeping phone. */
  private endIfAbandoned(): void {
    const { pausedAt } = this;
    if (pausedAt && msBetween(pausedAt, thisMoment()) > LONGEST_PAUSE_MS)
      this.end();
  }

  private follow(presence: Presence): void {
    this.endIfAbandoned();
    if (presence !== "inView" && !this.tonePlayer?.inBackground)
      this.pause(this.settings.whenLocked ? "silenced" : "away");
    this.away = presence === "away";
    // A browser drops its wake lock when the page is hidden.
    if (presence === "inView") this.occupyDevice(this.releases.length > 0);
    this.motor.setAway(this.away);
    this.tonePlayer?.setAway(this.away);
    this.matchTimekeeper();
  }

  private matchTimekeeper(): void {
    const inBackground = this.tonePlayer?.inBackground;
    this.pacer.setTimekeeper(
      !inBackground ? "timer" : this.away ? "tones" : "both",
    );
  }

  private followWithTones(): void {
    if (isUnderWay(this.latest)) this.tonePlayer?.follow(this.settings);
  }

  /** Opens, replaces or closes the tone player, as the settings ask. */
  private matchTones(): void {
    const { tones, whenLocked, toneVolume } = this.settings;
    if (this.disposed) return;
    const wanted = tones && !this.tonesFailed;
    const old = this.tonePlayer;
    if (!wanted || old?.inBackground !== whenLocked) {
      this.tonePlayer =
        wanted && isUnderWay(this.latest) ? this.openTones() : null;
      old?.close();
      this.tonePlayer?.play(this.settings);
      this.matchTimekeeper();
    }
    this.tonePlayer?.setVolume(
      Math.max(toneVolume, whenLocked ? QUIETEST_IN_BACKGROUND : 0),
    );
  }

  private openTones(): TonePlayer | null {
    if (!toneCode.TonePlayer) {
      toneCode.load().then(
        () => this.matchTones(),
        () => this.loseTones(),
      );
      return null;
    }
    return new toneCode.TonePlayer(this.pacer, this.settings.whenLocked, {
      heard: (origin, atEnd) => this.pacer.anchor(origin, atEnd),
      pausedOutside: () =>
        isUnderWay(this.latest) ? this.pause("outside") : this.dispose(),
      // Only tones that have the lock screen may start the session from outside the app.
      resumedOutside: () =>
        this.tonePlayer?.inBackground ? this.play() : this.tonePlayer?.pause(),
      stopped: () => this.loseTones(),
    });
  }

  /** In view, the session carries on by touch. Out of it, nothing is left to keep time. */
  private loseTones(): void {
    if (this.disposed || this.latest.status === "finished")
      return this.dispose();
    if (this.away) this.pause("silenced");
    this.setTonesFailed(true);
    this.matchTones();
  }

  private setTonesFailed(failed: boolean): void {
    if (failed !== this.tonesFailed) this.owner.tonesFailed(failed);
    this.tonesFailed = failed;
  }
}
