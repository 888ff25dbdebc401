import type { Sound } from "@/src/lib/schemas/catalogue";
import {
  ListeningLog,
  type SessionSink,
  type SoundSession,
} from "@/src/lib/sounds/listeningLog";
import type { SleepTimer } from "@/src/lib/sounds/sleepTimer";

import { TrackFeed } from "./feed";
import { SleepCountdown } from "./sleepCountdown";
import { TrackSource, type TrackAddress } from "./source";
import { createSpeaker, type Speaker } from "./speaker";
import type { Api } from "../api/client";
import { listenForVoice, type VoiceEvent } from "../audio/owner";
import type { Failure, PlayerState } from "../audio/types";
import { revokeUri } from "../storage/folder";

export type PlayState =
  "loading" | "reconnecting" | "playing" | "paused" | "stopped";

export interface PlaybackOwner extends SessionSink {
  save(session: SoundSession): Promise<unknown>;
  settings(): { loop: boolean; volume: number };
  /** Whether it needs a Premium that the member lacks. What is playing is never cut off, but it can't resume. */
  isGated(sound: Sound): boolean;
  /** The track that is being looked for, or null. */
  requested(id: string | null): void;
  opened(sound: Sound, streamed: boolean): void;
  /** Told only of changes, so that steady playback costs the screens nothing. */
  changed(state: PlayState): void;
  failed(error: unknown): void;
  cacheChanged(): void;
  timerChanged(timer: SleepTimer | null): void;
}

const REFUSED =
  "The device wouldn't play just now, perhaps because of a call. Tap Play to try again.";

/** Losing headphones pauses every player at once, and their statuses arrive within this time of each other. */
const SAME_INTERRUPTION_MS = 1000;

/** Plays one track at a time. Its timing rides on the speaker's statuses, since a locked Android phone runs no timers. */
export class Playback {
  readonly sleepTimer = new SleepCountdown(
    (timer) => {
      this.applySettings();
      this.owner.timerChanged(timer);
    },
    () => {
      this.suspension = null;
      if (this.isGoing) this.stop(true);
    },
  );
  private state: PlayState = "stopped";
  private speaker: Speaker | null = null;
  private track: { feed: TrackFeed; log: ListeningLog } | null = null;
  /** The track that was asked for, until it has been found. */
  private next: TrackSource | null = null;
  /** Stands for the pause that `suspend` made, until anything else happens to the sound. */
  private suspension: object | null = null;
  /** When the system paused the sound, while that pause lasts. */
  private interruptedAt = -Infinity;
  private resumeAfterVoice = (): void => {};
  private lastSave: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: Api,
    private readonly owner: PlaybackOwner,
    closed: AbortSignal,
  ) {
    const stopListening = listenForVoice((event) => this.giveWayToVoice(event));
    closed.addEventListener("abort", () => {
      stopListening();
      this.request(null);
      this.sleepTimer.set(null);
      this.track?.feed.stop();
      this.closeSpeaker();
    });
  }

  private get isGoing(): boolean {
    return this.state !== "paused" && this.state !== "stopped";
  }

  private get isGatedPause(): boolean {
    const sound = this.track?.feed.source.sound;
    return this.state === "paused" && !!sound && this.owner.isGated(sound);
  }

  /**
   * What is playing goes on until the new track is found. Rejects if it isn't.
   * Resolves to false if another choice overtook this one.
   */
  async play(sound: Sound): Promise<boolean> {
    this.sleepTimer.check();
    this.request(null);
    if (
      this.state !== "stopped" &&
      this.track?.feed.source.sound.id === sound.id
    ) {
      this.resume();
      return true;
    }
    const source = new TrackSource(sound, this.api);
    this.request(source);
    const locating = source.locate();
    try {
      // Made while the tap is fresh, or a browser may not let it play.
      const [address] = await Promise.all([locating, this.openSpeaker().ready]);
      if (this.next === source) this.begin(source, address);
      else revokeUri(address.uri);
      return this.next === source;
    } catch (error) {
      if (this.next === source) throw error;
      return false;
    } finally {
      if (this.next === source) this.request(null);
      if (!this.next && this.state === "stopped") this.closeSpeaker();
    }
  }

  pause(): void {
    this.request(null);
    this.suspension = null;
    if (!this.track?.feed.isLoaded) return this.stop(false);
    this.speaker?.pause();
    this.enter("paused");
  }

  /**
   * Pauses a sound that is playing, or that the system has only just paused. Returns the way to
   * resume it, which does nothing once anything else has happened to the sound.
   */
  suspend(): () => void {
    this.request(null);
    const justPaused = Date.now() - this.interruptedAt < SAME_INTERRUPTION_MS;
    if (!this.isGoing && !justPaused) return () => {};
    this.pause();
    const suspension = (this.suspension = {});
    return () => {
      this.sleepTimer.check();
      if (this.suspension === suspension) this.resume();
    };
  }

  /** Stops, and gives up any download. Resolves once the session is saved. */
  async close(): Promise<void> {
    this.request(null);
    this.stop(false);
    this.track?.feed.source.abandon();
    await this.lastSave;
  }

  /** Call when the owner's settings change. A sleep timer makes any track loop until it ends. */
  applySettings(): void {
    const { loop, volume } = this.owner.settings();
    this.speaker?.setLoop(loop || this.sleepTimer.isSet);
    this.speaker?.setVolume(volume * this.sleepTimer.fade);
  }

  /** Caches the open track now, unless it is cached. */
  saveOffline(): void {
    this.track?.feed.saveOffline();
  }

  /** A voice note pauses the sound. If a call or the loss of headphones ends the note, the sound stays paused. */
  private giveWayToVoice(event: VoiceEvent): void {
    if (event === "began") this.resumeAfterVoice = this.suspend();
    else if (event === "ended") this.resumeAfterVoice();
  }

  private request(source: TrackSource | null): void {
    if (source === this.next) return;
    this.next = source;
    this.owner.requested(source?.sound.id ?? null);
  }

  private begin(source: TrackSource, address: TrackAddress): void {
    const { owner } = this;
    this.leaveTrack(false);
    this.track?.feed.source.abandon();
    const speaker = this.openSpeaker();
    const feed = new TrackFeed(source, speaker, {
      reconnecting: () => this.enter("reconnecting"),
      gaveUp: (error) => {
        this.stop(false);
        owner.failed(error);
      },
      cacheChanged: () => owner.cacheChanged(),
    });
    const log = new ListeningLog(source.sound.id, {
      ...owner,
      save: (session) => void (this.lastSave = owner.save(session)),
    });
    this.track = { feed, log };
    speaker.setTitle(source.sound.title);
    this.applySettings();
    feed.start(address);
    owner.opened(source.sound, !address.local);
    this.enter("loading");
  }

  private resume(): void {
    if (this.state !== "paused") return;
    if (this.isGatedPause) return this.stop(false);
    this.speaker?.play();
    this.enter("loading");
    this.saveOffline();
  }

  private hear(state: PlayerState, positionS: number, failure?: Failure): void {
    // First, so that a timer that ran out during a pause doesn't stop what the lock screen resumes.
    this.sleepTimer.check();
    const feed = this.track?.feed;
    if (!feed?.isLoaded) return;
    if (state !== "paused" && this.isGatedPause) return this.stop(false);
    if (this.sleepTimer.fade < 1) this.applySettings();
    if (state === "playing") feed.noteSound(positionS);

    if (state === "paused" && this.isGoing) {
      this.enter(state);
      this.interruptedAt = Date.now();
    } else if (state === "playing" || state === "paused") this.enter(state);
    else if (state === "waiting") {
      if (this.state !== "reconnecting") this.enter("loading");
    } else if (failure === "unreadable") feed.noteFailure();
    else if (failure === "refused") {
      this.enter("paused");
      this.owner.failed(new Error(REFUSED));
    } else this.stop(state === "ended");
    if (this.state === "paused" && !feed.isLoaded) this.stop(false);
  }

  private enter(state: PlayState): void {
    this.track?.log.report(state === "playing", Date.now());
    if (state === this.state) return;
    if (state === "loading") this.track?.feed.expectSound();
    if (state === "paused") {
      this.track?.feed.notePause();
      this.track?.log.save();
    }
    this.state = state;
    this.suspension = null;
    this.interruptedAt = -Infinity;
    this.owner.changed(state);
  }

  private leaveTrack(completed: boolean): void {
    this.track?.feed.stop();
    this.track?.log.report(false, Date.now());
    this.track?.log.close(completed);
  }

  private stop(completed: boolean): void {
    this.leaveTrack(completed);
    this.closeSpeaker();
    this.enter("stopped");
  }

  private openSpeaker(): Speaker {
    return (this.speaker ??= createSpeaker((...status) =>
      this.hear(...status),
    ));
  }

  private closeSpeaker(): void {
    this.speaker?.close();
    this.speaker = null;
  }
}
