import type { Plan } from "@/src/lib/breathing/plan";
import {
  changeover,
  LEAD_IN_MS,
  openingOf,
  scoreAt,
  type Score,
} from "@/src/lib/breathing/score";
import type { ToneCues } from "@/src/lib/breathing/settings";
import { ToneClock } from "@/src/lib/breathing/toneClock";

import { createPlayer } from "../audio/player";
import type { Player, PlayerState } from "../audio/types";
import { monotonicClock, thisMoment } from "./clock";
import { FADE_MS, Fader } from "./fader";
import { writeToneFile, type ToneFile } from "./toneFile";

/** Where the session is, and where its present stretch of breathing begins. */
export interface Place {
  readonly plan: Plan;
  readonly positionMs: number;
  readonly fromMs: number;
}

export interface TonePlayerOwner {
  /** It is playing, and was at the session's position 0 when the monotonic clock read `origin`. */
  heard(origin: number, atEnd: boolean): void;
  /** The lock screen, a headset or a call did it. The player doesn't say which. */
  pausedOutside(): void;
  resumedOutside(): void;
  /** It has run out, or couldn't be written or played, or the system stopped it. */
  stopped(): void;
}

/** A file on its way to the player. It is loaded once it is written and the one before it has been left. */
interface Next {
  score: Score;
  writing: AbortController;
  file?: ToneFile;
  leaveMs: number;
  old: "sounding" | "fading" | "left";
}

/** In Android's background the motor is handed each phase in the rest before it, which is at least 350 ms. */
const REPORT_MS = 250;
/** The wait for a report is counted in steps, so that time in which the app was frozen uses up only one. */
const WATCH_STEP_MS = 500;
const STEPS_ALLOWED = { joining: 12, playing: 4 };
/** A file that is ready this soon after the start plays from its first sound, and the session waits for it. */
const WAIT_MS = { countIn: 900, breath: 250 };

/**
 * Plays a session's tones as one file in a native player, which keeps time where JavaScript's timers
 * don't. Each resumption and each change of plan takes a new file, of what is still to come.
 */
export class TonePlayer {
  private readonly player: Player;
  private readonly fader = new Fader((volume) => this.player.setVolume(volume));
  private loaded: { score: Score; file: ToneFile } | null = null;
  private next: Next | null = null;
  /** "preparing" lasts from `play` until the player has been given that stretch's first file. */
  private state: "paused" | "preparing" | "playing" = "paused";
  /** Null until the player has found the session's position. */
  private clock: ToneClock | null = null;
  private joins = 0;
  private away = false;
  private stepsLeft = 0;
  private cancelWatch = (): void => {};

  /** One that plays `inBackground` takes the lock screen and stops other apps' audio. The other kind mixes with it. */
  constructor(
    private readonly place: Place,
    readonly inBackground: boolean,
    private readonly owner: TonePlayerOwner,
  ) {
    this.player = createPlayer(
      {
        use: inBackground ? "backgroundTones" : "mixingTones",
        title: "Breathing",
        statusIntervalMs: REPORT_MS,
      },
      (state, positionS) => this.hear(state, positionS),
    );
  }

  /** Joins the session where it is, as soon as the file is ready. */
  play(cues: ToneCues): void {
    const { plan, positionMs, fromMs } = this.place;
    this.state = "preparing";
    this.loseTrack();
    this.prepare(scoreAt(plan, cues, positionMs, fromMs), positionMs, "left");
  }

  /** Goes over to a changed plan or sound, at a boundary. */
  follow(cues: ToneCues): void {
    const { loaded, next, state } = this;
    const { plan, positionMs } = this.place;
    if (state === "preparing") return this.play(cues);
    if (state === "paused" || !loaded) return;
    const change = changeover(loaded.score, plan, positionMs);
    // A changeover that has begun keeps its boundary.
    const begun = next && next.old !== "sounding" ? next : null;
    const fromMs = Math.min(change.fromMs, begun?.score.fromMs ?? Infinity);
    const score = { plan, cues, fromMs, countsIn: false };
    this.prepare(score, change.leaveMs, begun?.old ?? "sounding");
    this.leaveIfDue();
  }

  pause(): void {
    this.state = "paused";
    this.dropNext();
    this.loseTrack();
    this.player.pause();
    this.fader.finish();
  }

  setVolume(volume: number): void {
    this.fader.setVolume(volume);
  }

  /** In the background, tones that fall silent earn no time, so they need watching only in view. */
  setAway(away: boolean): void {
    this.away = away;
    if (away) this.fader.finish();
    this.watch();
  }

  close(): void {
    this.state = "paused";
    this.dropNext();
    this.loseTrack();
    this.player.close();
    this.fader.finish();
    this.loaded?.file.remove();
  }

  private prepare(score: Score, leaveMs: number, old: Next["old"]): void {
    this.dropNext();
    const next: Next = { score, leaveMs, old, writing: new AbortController() };
    this.next = next;
    writeToneFile(score, next.writing.signal).then(
      (file) => {
        if (next !== this.next) return file.remove();
        next.file = file;
        void this.loadIfReady();
      },
      () => next === this.next && this.owner.stopped(),
    );
  }

  private dropNext(): void {
    this.next?.writing.abort();
    this.next?.file?.remove();
    this.next = null;
  }

  /** The old file is silenced and not paused, so that it keeps time until the new one is there. */
  private leaveIfDue(): void {
    const { next } = this;
    const { positionMs } = this.place;
    if (next?.old !== "sounding" || positionMs < next.leaveMs) return;
    next.old = "fading";
    this.fader.fadeTo(false, () => {
      if (this.next) this.next.old = "left";
      void this.loadIfReady();
    });
    // So near the boundary the old file is almost silent, and a fade would run into its next cue.
    if (next.score.fromMs - positionMs < 2 * FADE_MS) this.fader.finish();
  }

  private async loadIfReady(): Promise<void> {
    const { next, loaded, state } = this;
    if (!next?.file || next.old !== "left") return;
    this.next = null;
    this.loaded = { score: next.score, file: next.file };
    this.state = "playing";
    const join = this.loseTrack();
    this.player.load(next.file.uri);
    loaded?.file.remove();
    // iOS Safari loads no audio until it is told to play.
    this.player.play();
    // This seek waits for the load, so that the one which joins the session isn't stale by that long.
    await this.player.seekTo(0);
    if (join === this.joins) await this.join(next.score, state === "preparing");
  }

  /** Stops trusting the player's position, and any seek under way. */
  private loseTrack(): number {
    this.clock = null;
    this.stepsLeft = STEPS_ALLOWED.joining;
    this.watch();
    return ++this.joins;
  }

  private async join(score: Score, isFirst = false): Promise<void> {
    const join = this.loseTrack();
    const openingMs = openingOf(score);
    const { positionMs, fromMs } = this.place;
    const waits =
      isFirst &&
      score.fromMs === fromMs &&
      positionMs - openingMs <= WAIT_MS[score.countsIn ? "countIn" : "breath"];
    const atMs = waits ? openingMs : positionMs;
    const isWanted = (): boolean =>
      (this.next?.old ?? "sounding") === "sounding";
    if (isWanted()) this.fader.cut(atMs <= openingMs);
    await this.player.seekTo((atMs - score.fromMs + LEAD_IN_MS) / 1000);
    if (join !== this.joins) return;
    this.clock = new ToneClock(atMs, thisMoment());
    if (isWanted()) this.fader.fadeTo(true);
  }

  private hear(state: PlayerState, positionS: number): void {
    const { clock, loaded } = this;
    if (state === "failed") return this.owner.stopped();
    if (this.state === "paused" && state === "playing") {
      // The system has restarted the old file, in the middle of a breath.
      this.fader.cut(false);
      return this.owner.resumedOutside();
    }
    if (this.state !== "playing" || !loaded || state === "waiting") return;

    const positionMs = positionS * 1000 - LEAD_IN_MS + loaded.score.fromMs;
    const origin = clock?.hear(positionMs, thisMoment());
    if (origin === "jumped" && state === "playing")
      return void this.join(loaded.score);
    if (typeof origin === "number") {
      this.stepsLeft = STEPS_ALLOWED.playing;
      // With no timers, the session ends on whichever report is nearest to its end.
      const leftMs = this.place.plan.totalMs - positionMs;
      const atEnd = this.away && leftMs > 0 && leftMs <= REPORT_MS / 2;
      this.owner.heard(origin, atEnd);
      this.leaveIfDue();
    }
    if (state === "paused") this.owner.pausedOutside();
    if (state === "ended" && clock) this.owner.stopped();
  }

  private watch(): void {
    this.cancelWatch();
    if (this.state === "paused" || this.away) return;
    this.cancelWatch = monotonicClock.after(WATCH_STEP_MS, () =>
      --this.stepsLeft > 0 ? this.watch() : this.owner.stopped(),
    );
  }
}
