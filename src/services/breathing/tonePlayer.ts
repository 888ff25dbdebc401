import {
  LEAD_IN_MS,
  openingOf,
  scoreAt,
  type Score,
} from "@/src/lib/breathing/score";
import type { ToneCues } from "@/src/lib/breathing/settings";
import { ToneClock } from "@/src/lib/breathing/toneClock";
import { sourceWaves } from "@/src/lib/breathing/toneWav";

import { inBursts } from "./bursts";
import { Fader } from "./fader";
import {
  FileChanger,
  type SessionPosition,
  type WrittenScore,
} from "./fileChanger";
import { createPlayer } from "../audio/player";
import type { Player, PlayerState } from "../audio/types";
import { monotonicClock, thisMoment } from "../device/clock";

export interface TonePlayerOwner {
  /** It is playing, and was at the session's position 0 when the monotonic clock read `origin`. */
  heard(origin: number, atEnd: boolean): void;
  /** The lock screen, a headset or a call did it. The player doesn't say which. */
  pausedOutside(): void;
  resumedOutside(): void;
  /** It has run out, or couldn't be written or played, or the system stopped it. */
  stopped(): void;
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
  private readonly changer: FileChanger;
  private loaded: WrittenScore | null = null;
  /** "preparing" lasts from `play` until the player has been given that stretch's first file. */
  private state: "paused" | "preparing" | "playing" = "paused";
  /** Null until the player has found the session's position. */
  private clock: ToneClock | null = null;
  private joins = 0;
  private away = false;
  private stepsLeft = 0;
  private cancelWatch = (): void => {};

  /** Does ahead of a session the work that would otherwise hold up its first tones. */
  static prepare(cues: ToneCues, signal: AbortSignal): Promise<void> {
    return inBursts(sourceWaves(cues), signal, () => {});
  }

  /** One that plays `inBackground` takes the lock screen and stops other apps' audio. The other kind mixes with it. */
  constructor(
    private readonly session: SessionPosition,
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
    this.changer = new FileChanger(session, this.fader, {
      load: (written) => void this.load(written),
      skip: (score, cues) => this.skip(score, cues),
      failed: () => owner.stopped(),
    });
  }

  /** Joins the session where it is, as soon as the file is ready. */
  play(cues: ToneCues): void {
    const { plan, positionMs, fromMs } = this.session;
    this.state = "preparing";
    this.loseTrack();
    this.changer.open(scoreAt(plan, cues, positionMs, fromMs));
  }

  /** Goes over to a changed plan or sound, at a boundary. */
  follow(cues: ToneCues): void {
    if (this.state === "preparing") this.play(cues);
    else if (this.state === "playing" && this.loaded)
      this.changer.change(this.loaded.score, cues);
  }

  pause(): void {
    this.state = "paused";
    this.changer.cancel();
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
    this.changer.cancel();
    this.loseTrack();
    this.player.close();
    this.fader.finish();
    this.loaded?.file.remove();
  }

  private async load(written: WrittenScore): Promise<void> {
    const { loaded, state } = this;
    this.loaded = written;
    this.state = "playing";
    const join = this.loseTrack();
    this.player.load(written.file.uri);
    loaded?.file.remove();
    // iOS Safari loads no audio until it is told to play.
    this.player.play();
    // This seek waits for the load, so that the one which joins the session isn't stale by that long.
    await this.player.seekTo(0);
    if (join === this.joins)
      await this.join(written.score, state === "preparing");
  }

  private skip(score: Score, cues: ToneCues): void {
    this.loaded &&= { ...this.loaded, score };
    void this.join(score);
    this.follow(cues);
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
    const { positionMs, fromMs } = this.session;
    const waits =
      isFirst &&
      score.fromMs === fromMs &&
      positionMs - openingMs <= WAIT_MS[score.countsIn ? "countIn" : "breath"];
    const atMs = waits ? openingMs : positionMs;
    // A seek into the middle of a sound would click, so that one is made in silence and faded in.
    if (!this.changer.hasLeft) this.fader.cut(atMs <= openingMs);
    await this.player.seekTo((atMs - score.fromMs + LEAD_IN_MS) / 1000);
    if (join !== this.joins) return;
    this.clock = new ToneClock(atMs, thisMoment());
    if (!this.changer.hasLeft) this.fader.fadeTo(true);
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
      const leftMs = this.session.plan.totalMs - positionMs;
      const atEnd = this.away && leftMs > 0 && leftMs <= REPORT_MS / 2;
      this.owner.heard(origin, atEnd);
      this.changer.advance();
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
