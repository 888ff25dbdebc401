import {
  ListeningLog,
  type SessionKeeper,
} from "@/src/lib/sounds/listeningLog";
import type { Sound } from "@/src/lib/schemas/catalogue";
import { fadeAt, type SleepTimer } from "@/src/lib/sounds/sleepTimer";

import type { Api } from "../api/client";
import type { PlayerState } from "../audio/types";
import { TrackSource } from "./source";
import { createSpeaker, type Speaker } from "./speaker";

export type PlayState = "loading" | "playing" | "paused" | "stopped";

export interface PlaybackOwner extends SessionKeeper {
  settings(): { loop: boolean; volume: number; timer: SleepTimer | null };
  /** Told only of changes, so that steady playback costs the screens nothing. */
  changed(state: PlayState): void;
  failed(error: unknown): void;
  cacheChanged(): void;
  timerEnded(): void;
}

/** Enough to get past a damaged file and then an expired link. */
const MAX_REOPENS = 2;
/** After playing this long without a fault, the count starts again. */
const STEADY_MS = 10_000;

interface Track {
  source: TrackSource;
  log: ListeningLog;
  /** False until the speaker holds it. */
  open: boolean;
  openedAt: number;
  reopens: number;
  positionS: number;
}

/** Plays one track at a time. All of its timing rides on the speaker's reports, since a locked Android phone runs no timers. */
export class Playback {
  private state: PlayState = "stopped";
  private speaker: Speaker | null = null;
  private track: Track | null = null;
  private suspended = false;
  private level: number | null = null;

  constructor(
    private readonly api: Api,
    private readonly owner: PlaybackOwner,
    closed: AbortSignal,
  ) {
    closed.addEventListener("abort", () => this.speaker?.close());
  }

  /** Resolves once the speaker holds the track, or has failed to. It never rejects. */
  async play(sound: Sound): Promise<void> {
    const { track } = this;
    if (track?.source.sound.id === sound.id && this.state !== "stopped") {
      if (this.state === "paused") this.resume(track);
      return;
    }
    this.leaveTrack(false);
    track?.source.abandon();
    this.track = {
      source: new TrackSource(sound, this.api),
      log: new ListeningLog(sound.id, this.owner),
      open: false,
      openedAt: 0,
      reopens: 0,
      positionS: 0,
    };
    this.enter("loading");
    await this.open(this.track);
  }

  /** Pauses a playing sound until `resumeSuspended`. */
  suspend(): void {
    if (this.state === "paused" || this.state === "stopped") return;
    this.pause();
    this.suspended = true;
  }

  resumeSuspended(): void {
    if (this.suspended && this.track) this.resume(this.track);
  }

  pause(): void {
    if (this.state === "stopped") return;
    this.speaker?.pause();
    this.enter("paused");
  }

  /** Stops, saves the session, and gives up any download. */
  close(): void {
    this.stop(false);
    this.track?.source.abandon();
  }

  /** Call when the owner's settings change. */
  applySettings(): void {
    this.speaker?.setLoop(this.owner.settings().loop);
    this.followTimer();
  }

  /** Caches the open track, unless it is cached. A failure leaves it streaming, to be tried at the next call. */
  saveOffline(): void {
    const { track } = this;
    if (!track?.open) return;
    track.source
      .save()
      .then(
        (uri) =>
          uri && track.open && this.speaker?.switchToFile(uri, track.positionS),
      )
      .catch(() => undefined)
      .finally(() => this.owner.cacheChanged());
  }

  private resume(track: Track): void {
    this.followTimer();
    this.enter("loading");
    if (track.open) this.speaker?.play();
    this.saveOffline();
  }

  private async open(track: Track): Promise<void> {
    const wanted = (): boolean =>
      this.track === track && this.state !== "stopped";
    try {
      if (track.reopens > MAX_REOPENS)
        throw new Error(
          "This sound couldn't be played. Try again, or choose another.",
        );
      if (track.reopens > 0) await track.source.distrust();
      if (!wanted()) return;
      const locating = track.source.locate();
      const speaker = (this.speaker ??= createSpeaker((state, positionS) =>
        this.hear(state, positionS),
      ));
      const [place] = await Promise.all([locating, speaker.ready]);
      if (!wanted()) return;
      speaker.setTitle(track.source.sound.title);
      speaker.open(place, track.positionS);
      Object.assign(track, { open: true, openedAt: Date.now() });
      this.applySettings();
      if (this.state === "loading") speaker.play();
      this.saveOffline();
    } catch (error) {
      if (!wanted()) return;
      this.stop(false);
      this.owner.failed(error);
      this.owner.cacheChanged();
    }
  }

  private hear(state: PlayerState, positionS: number): void {
    const { track } = this;
    if (!track?.open) return;
    if (state === "ended") return this.stop(true);
    if (state === "failed") return this.reopen(track);
    track.positionS = positionS;
    // In this order, a timer that ran out during a pause doesn't stop what the lock screen resumes.
    this.followTimer();
    if (!track.open) return;
    if (state !== "waiting") this.enter(state);
    else if (this.state === "playing") this.enter("loading");
  }

  private reopen(track: Track): void {
    const steady =
      Date.now() - track.openedAt > STEADY_MS && this.state === "playing";
    track.reopens = steady ? 1 : track.reopens + 1;
    track.open = false;
    if (this.state === "playing") this.enter("loading");
    void this.open(track);
  }

  private followTimer(): void {
    const { timer, volume } = this.owner.settings();
    const fade = fadeAt(timer, Date.now());
    if (fade === 0) {
      if (this.state !== "paused") this.stop(true);
      this.owner.timerEnded();
    } else if (this.speaker && this.level !== volume * fade) {
      this.level = volume * fade;
      this.speaker.setVolume(this.level);
    }
  }

  private enter(state: PlayState): void {
    this.track?.log.report(state === "playing", Date.now());
    if (state === this.state) return;
    if (state === "paused") this.track?.log.save();
    this.state = state;
    this.suspended = false;
    this.owner.changed(state);
  }

  private leaveTrack(completed: boolean): void {
    if (!this.track) return;
    this.track.open = false;
    this.speaker?.pause();
    this.track.log.report(false, Date.now());
    this.track.log.close(completed);
  }

  private stop(completed: boolean): void {
    this.leaveTrack(completed);
    this.speaker?.close();
    this.speaker = this.level = null;
    this.enter("stopped");
  }
}
