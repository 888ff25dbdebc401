import { ToneClock } from "@/src/lib/breathing/toneClock";
import { COUNT_IN_MS } from "@/src/lib/breathing/pacing";
import type { Plan } from "@/src/lib/breathing/plan";

import { createPlayer } from "../audio/player";
import type { Player, PlayerState } from "../audio/types";
import { monotonicClock, thisMoment } from "./clock";
import { writeToneFile, type ToneFile } from "./toneFile";

export interface TonePlayerOwner {
  /** Where the session is, for the guide to join it. */
  positionMs(): number;
  /** It is playing, and was at position 0 when the monotonic clock read `origin`. */
  heard(origin: number, atEnd: boolean): void;
  /** The lock screen, a headset or a call did it. The player doesn't say which. */
  pausedOutside(): void;
  resumedOutside(): void;
  /** It has run out, or couldn't be written or played, or the system stopped it. */
  stopped(): void;
}

/** A locked Android phone is handed each phase in the rest before it, which is at least 400 ms. */
const REPORT_MS = 250;
/** The wait for a report is counted in steps, so that time in which the app was frozen uses up only one. */
const WATCH_STEP_MS = 500;
const STEPS_ALLOWED = { joining: 12, playing: 4 };

/** A session's tones as one file in a native player, which keeps time where JavaScript's timers don't. */
export class TonePlayer {
  private readonly player: Player;
  private readonly closed = new AbortController();
  private file: ToneFile | null = null;
  private wanted = false;
  private loaded = false;
  /** Null until the player has been told to play from the session's position. */
  private clock: ToneClock | null = null;
  private joins = 0;
  private away = false;
  private stepsLeft = 0;
  private cancelWatch = (): void => {};

  /** A `locked` guide takes the lock screen and stops other apps' audio. The other kind mixes with it. */
  constructor(
    private readonly plan: Plan,
    readonly inBackground: boolean,
    private readonly owner: TonePlayerOwner,
  ) {
    this.player = createPlayer(
      {
        use: inBackground ? "backgroundTones" : "mixingTones",
        title: "Breathing",
        statusIntervalMs: REPORT_MS,
      },
      (state, positionS) => this.hear(state, positionS * 1000 - COUNT_IN_MS),
    );
    this.prepare().catch(() => this.closed.signal.aborted || owner.stopped());
  }

  /** Joins the session where it is, as soon as the file is ready. */
  play(): void {
    this.wanted = true;
    void this.join();
  }

  pause(): void {
    this.wanted = false;
    this.clock = null;
    this.cancelWatch();
    this.player.pause();
  }

  setVolume(volume: number): void {
    this.player.setVolume(volume);
  }

  /** In the background a silent guide earns no time, so only a visible one needs watching. */
  setAway(away: boolean): void {
    this.away = away;
    this.watch();
  }

  close(): void {
    this.wanted = false;
    this.closed.abort();
    this.cancelWatch();
    this.player.close();
    this.file?.remove();
  }

  private async prepare(): Promise<void> {
    const file = await writeToneFile(this.plan, this.closed.signal);
    if (this.closed.signal.aborted) return file.remove();
    this.file = file;
    this.player.load(file.uri);
    // A seek waits for the load. After this one, joining doesn't have to.
    await this.player.seekTo(0);
    this.loaded = true;
    await this.join();
  }

  private async join(): Promise<void> {
    const join = ++this.joins;
    this.clock = null;
    this.stepsLeft = STEPS_ALLOWED.joining;
    this.watch();
    if (!this.wanted || !this.loaded) return;
    const positionMs = this.owner.positionMs();
    await this.player.seekTo((positionMs + COUNT_IN_MS) / 1000);
    if (!this.wanted || join !== this.joins) return;
    this.clock = new ToneClock(positionMs, thisMoment());
    this.player.play();
  }

  private hear(state: PlayerState, positionMs: number): void {
    if (state === "failed") return this.owner.stopped();
    if (!this.wanted && state === "playing") return this.owner.resumedOutside();
    if (!this.clock || state === "waiting") return;

    const origin = this.clock.hear(positionMs, thisMoment());
    if (origin === "jumped" && state === "playing") return void this.join();
    if (typeof origin === "number") {
      this.stepsLeft = STEPS_ALLOWED.playing;
      // With no timers, the session ends on whichever report is nearest to its end.
      const leftMs = this.plan.totalMs - positionMs;
      const atEnd = this.away && leftMs > 0 && leftMs <= REPORT_MS / 2;
      this.owner.heard(origin, atEnd);
    }
    if (state === "paused") this.owner.pausedOutside();
    if (state === "ended") this.owner.stopped();
  }

  private watch(): void {
    this.cancelWatch();
    if (!this.wanted || this.away) return;
    this.cancelWatch = monotonicClock.after(WATCH_STEP_MS, () =>
      --this.stepsLeft > 0 ? this.watch() : this.owner.stopped(),
    );
  }
}
