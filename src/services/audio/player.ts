import {
  createAudioPlayer,
  type AudioMetadata,
  type AudioPlayer,
  type AudioStatus,
} from "expo-audio";

import { APP_NAME } from "@/src/lib/product";

import { claimAudio, type AudioClaim } from "./owner";
import { claimLockScreen, leaveLockScreen, regainFocus } from "./quirks";
import type {
  Failure,
  Player,
  PlayerOptions,
  PlayerState,
  StatusListener,
} from "./types";

const END_TOLERANCE_S = 0.01;

function isAtEnd(status: AudioStatus): boolean {
  const { playing, loop, duration, currentTime } = status;
  if (playing || loop || duration === 0) return false;
  return currentTime >= duration - END_TOLERANCE_S;
}

class PhonePlayer implements Player {
  readonly ready: Promise<void>;
  /** Null once closed, since a released player throws at any use. */
  private native: AudioPlayer | null;
  private readonly claim: AudioClaim;
  private readonly updates: { remove(): void };
  private metadata: AudioMetadata;
  private state: PlayerState = "paused";
  private hasSource = false;
  /** Whether Android's events have left "idle" since the last `load`. The first of a load still says so. */
  private hasLeftIdle = false;
  private shouldPlay = false;
  /** A `play` hasn't reached the native player, whose silence is therefore no pause. */
  private starting = false;
  private seek: { toS: number; sent: boolean; done(): void } | null = null;

  constructor(
    { use, title = APP_NAME, statusIntervalMs = 500 }: PlayerOptions,
    private readonly onStatus: StatusListener,
  ) {
    const native = (this.native = createAudioPlayer(null, {
      updateInterval: statusIntervalMs,
      // Otherwise a pause ends iOS's audio session, even under the recorder or a player that is loading.
      keepAudioSessionActive: true,
    }));
    this.metadata = { title, artist: APP_NAME };
    this.updates = native.addListener("playbackStatusUpdate", (event) =>
      this.hear(event),
    );
    // A live stream has no scrubber.
    const options = { isLiveStream: use === "backgroundTones" };
    this.claim = claimAudio(use, {
      show: () =>
        claimLockScreen(() =>
          native.setActiveForLockScreen(true, this.metadata, options),
        ),
      hide: (forAnother) => leaveLockScreen(native, forAnother),
    });
    this.ready = this.claim.settled().catch(() => undefined);
  }

  load(uri: string): void {
    this.endSeek();
    this.state = "waiting";
    this.hasSource = true;
    this.hasLeftIdle = false;
    this.attempt("unreadable", (native) => {
      // Otherwise iOS plays the new source once it has loaded, even after a pause.
      native.pause();
      native.replace({ uri });
    });
    this.start();
  }

  play(): void {
    if (!this.native) return;
    this.shouldPlay = true;
    this.state = "waiting";
    this.claim.set("playing");
    this.start();
  }

  pause(): void {
    this.native?.pause();
    if (this.shouldPlay) this.claim.set("paused");
    this.shouldPlay = false;
  }

  seekTo(toS: number): Promise<void> {
    this.endSeek();
    return new Promise((done) => {
      if (!this.native || !this.hasSource) return done();
      this.seek = { toS, sent: false, done };
      if (this.native.currentStatus.isLoaded) this.sendSeek();
    });
  }

  setVolume(volume: number): void {
    if (this.native) this.native.volume = volume;
  }

  setLoop(loop: boolean): void {
    if (this.native) this.native.loop = loop;
  }

  setTitle(title: string): void {
    this.metadata = { ...this.metadata, title };
    if (this.claim.hasLockScreen())
      this.native?.updateLockScreenMetadata(this.metadata);
  }

  close(): void {
    const { native } = this;
    if (!native) return;
    this.native = null;
    this.endSeek();
    this.updates.remove();
    native.pause();
    void this.claim.release();
    native.remove();
    native.release();
  }

  /** Starting in the wrong mode would stop other apps' music, or take no focus on Android. */
  private start(play = (native: AudioPlayer) => native.play()): void {
    this.starting = false;
    if (!this.shouldPlay || !this.hasSource) return;
    if (this.claim.isSettled()) return this.attempt("refused", play);
    this.starting = true;
    this.claim.settled().then(
      () => this.start(play),
      () => this.stopAs("failed", "refused"),
    );
  }

  /** iOS's `play` throws when the audio session can't be activated, as during a call. */
  private attempt(
    failure: Failure,
    action: (native: AudioPlayer) => void,
  ): void {
    try {
      if (this.native) action(this.native);
    } catch {
      this.starting = true;
      void Promise.resolve().then(() => this.stopAs("failed", failure));
    }
  }

  private sendSeek(): void {
    const { seek, native } = this;
    if (!native || !seek || seek.sent) return;
    seek.sent = true;
    const finish = (): void => {
      if (this.seek !== seek) return;
      this.endSeek();
      this.hear();
    };
    // Without the tolerances, iOS lands wherever is quickest.
    native.seekTo(seek.toS, 0, 0).then(finish, finish);
  }

  private endSeek(): void {
    this.seek?.done();
    this.seek = null;
  }

  /** An event may have queued behind a later call, so all but its own news is read afresh. */
  private hear(event?: AudioStatus): void {
    const { native, seek } = this;
    if (!native || !this.hasSource) return;
    const status = native.currentStatus;
    if (event?.error || status.playbackState === "failed")
      return this.stopAs("failed", "unreadable");
    if (event && event.playbackState !== "idle") this.hasLeftIdle = true;
    // Android returns to idle after an error, whose own event comes first, and when the system stops it.
    if (status.playbackState === "idle") {
      if (this.hasLeftIdle && event?.playbackState === "idle")
        this.stopAs("failed", "stopped");
      return;
    }
    if (status.isLoaded) this.sendSeek();
    const finished = event?.didJustFinish && status.isLoaded;
    if (!seek && (finished || isAtEnd(status))) return this.stopAs("ended");

    // Android says "playing" while it buffers.
    const flowing = status.isLoaded && !status.isBuffering;
    if (flowing && !this.starting && status.playing !== this.shouldPlay)
      this.followSystem(!native.paused);
    const sounding = flowing && status.playing && !seek;
    const going = sounding ? "playing" : "waiting";
    const state = this.shouldPlay ? going : "paused";
    if (state === "paused" && this.state === "failed") return;
    if (state === "playing" && this.state !== "playing")
      this.start(regainFocus);
    this.state = state;
    this.onStatus(state, seek?.toS ?? status.currentTime);
  }

  private followSystem(playing: boolean): void {
    if (playing === this.shouldPlay) return;
    this.shouldPlay = playing;
    this.claim.set(playing ? "playing" : "interrupted");
  }

  private stopAs(state: "ended" | "failed", failure?: Failure): void {
    const losesSource = failure === "unreadable" || failure === "stopped";
    if (!this.native || (this.state === state && !losesSource)) return;
    if (losesSource) this.hasSource = false;
    this.state = state;
    this.starting = false;
    this.endSeek();
    // Android would otherwise play on after a seek back from the end.
    this.pause();
    this.onStatus(state, this.native.currentTime, failure);
  }
}

export function createPlayer(
  options: PlayerOptions,
  onStatus: StatusListener,
): Player {
  return new PhonePlayer(options, onStatus);
}
