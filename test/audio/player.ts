import type {
  AudioLockScreenOptions,
  AudioMetadata,
  AudioPlayerOptions,
  AudioSource,
  AudioStatus,
} from "expo-audio";

import { onNewDevice } from "../device";
import { nativeTimeout } from "../jsTimers";
import { readDuration } from "./media";
import { audioSession, IOS, mixes, othersSilenced } from "./mode";
import { androidSource, iosSource } from "./source";

/** Every call of a player's `play`, on the monotonic clock. */
export const plays: { at: number; source: unknown }[] = [];
/** The players that haven't been released. */
export const players = new Set<Player>();
/** iOS adds a set at each claim of the lock screen, and keeps them as long as the app's modules live. */
export const remoteHandlers = { count: 0 };
/** While `hang` is set, a stream that is opened neither loads nor fails. */
export const streams = { hang: false };

onNewDevice(() => {
  plays.length = 0;
  players.clear();
  streams.hang = false;
});

/** Android builds a claim's media session a moment after the claim. */
let sessionsToBuild = 0;

const nothingPlays = () => ![...players].some(({ playing }) => playing);

/** expo-audio's player, after AudioPlayer.swift and AudioPlayer.kt. It keeps time while JavaScript's timers are stopped. */
export class Player {
  loop = false;
  volume = 1;
  duration = 0;
  source: AudioSource = null;
  lockScreen: (AudioMetadata & AudioLockScreenOptions) | null = null;
  /** The system paused it and will resume it, whatever JavaScript does meanwhile. */
  resumesAfter: "call" | "return" | null = null;
  private phase: "idle" | "loading" | "ready" | "ended" = "idle";
  /** On iOS a player learns only a moment later that another has taken the lock screen. */
  private claims = false;
  private going = false;
  private stalled = false;
  private anchor = { positionS: 0, at: 0 };
  private timer?: ReturnType<typeof setTimeout>;
  private listeners = new Set<(status: Partial<AudioStatus>) => void>();

  constructor(private options: AudioPlayerOptions) {}

  get uri(): string | undefined {
    return (this.source as { uri?: string })?.uri;
  }
  get playing() {
    return this.going && this.phase === "ready" && !this.stalled;
  }
  get paused() {
    return IOS ? !this.going : !this.playing;
  }
  get currentTime() {
    const { positionS, at } = this.anchor;
    if (!this.playing) return positionS;
    const reached = positionS + (performance.now() - at) / 1000;
    return this.loop
      ? reached % this.duration
      : Math.min(reached, this.duration);
  }
  get currentStatus(): Partial<AudioStatus> {
    const { phase, currentTime, duration, loop } = this;
    const isBuffering = phase === "loading" || this.stalled;
    if (IOS && phase === "loading" && iosSource.asksForDate)
      audioSession.faults.add("Frozen in currentDate()");
    const hasItem = phase === "ready" || phase === "ended";
    const androidState = isBuffering ? "buffering" : phase;
    return {
      currentTime,
      duration,
      loop,
      isBuffering,
      isLoaded: hasItem && (IOS || !isBuffering),
      playing: !IOS && isBuffering ? this.going : this.playing,
      playbackState: IOS ? "readyToPlay" : androidState,
      didJustFinish: false,
      error: null,
    };
  }

  play() {
    this.assertLive();
    if (IOS && audioSession.refusesToActivate)
      throw new Error("Session activation failed");
    if (!audioSession.enabled) return;
    if (IOS) audioSession.active = true;
    else audioSession.focus ||= !mixes();
    audioSession.hasSilencedOthers ||= othersSilenced();
    plays.push({ at: performance.now(), source: this.source });
    this.setGoing(true);
  }
  pause() {
    this.assertLive();
    this.setGoing(false);
    if (IOS && !this.options.keepAudioSessionActive)
      nativeTimeout(() => (audioSession.active &&= !nothingPlays()), 100);
  }
  /** iOS lands near the place unless given no tolerance. Android buffers, and so loses its focus. */
  async seekTo(seconds: number, before?: number, after?: number) {
    this.assertLive();
    await Promise.resolve();
    const exact = !IOS || (before === 0 && after === 0);
    // Of seeks that overlap, only the first knows whether the stream was flowing.
    const { stalled } = this;
    this.change(() => {
      const place = exact ? seconds : Math.floor(seconds);
      this.anchor.positionS = Math.min(place, this.duration);
      if (this.phase === "ended") this.phase = "ready";
      this.stalled ||= !IOS;
    });
    if (!IOS && !stalled) queueMicrotask(() => this.stall(false));
  }
  replace(source: AudioSource) {
    this.assertLive();
    this.source = source;
    // Begun first, since a local file can be read, or fail, before JavaScript hears the events below.
    this.read();
    // Android reports the new item before it prepares it, so a new player's first event says "idle".
    if (!IOS) this.emit();
    this.change(() => {
      if (IOS) this.going = this.playing;
      Object.assign(this, { phase: "loading", stalled: false });
      this.anchor.positionS = this.duration = 0;
    });
  }
  setActiveForLockScreen(active: boolean, metadata = {}, options = {}) {
    this.assertLive();
    for (const player of players) player.lockScreen = null;
    if (!active) return;
    this.lockScreen = { ...metadata, ...options };
    this.claims = true;
    if (++sessionsToBuild > 1 && !IOS && androidSource.sessionsShareAnId)
      audioSession.faults.add("Session ID must be unique");
    queueMicrotask(() => {
      sessionsToBuild -= 1;
      for (const player of players) player.claims &&= !!player.lockScreen;
    });
    remoteHandlers.count += 1;
  }
  updateLockScreenMetadata(metadata: AudioMetadata) {
    this.lockScreen &&= { ...this.lockScreen, ...metadata };
  }
  clearLockScreenControls() {
    this.assertLive();
    this.lockScreen = null;
    this.claims = false;
  }
  remove() {}
  release() {
    clearTimeout(this.timer);
    if (IOS && this.claims) this.setActiveForLockScreen(false);
    players.delete(this);
    this.assertLive = () => {
      throw new Error("Cannot use shared object that was already released");
    };
  }
  addListener(_event: "playbackStatusUpdate", listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** A play or pause by native code, which asks for no focus. */
  setGoing(going: boolean) {
    if (going !== this.going) this.change(() => (this.going = going));
  }
  /** The stream runs dry, or flows again. */
  stall(stalled: boolean) {
    this.change(() => (this.stalled = stalled));
  }
  /** The source can't be read any further, as when its link has expired. */
  fail(error: string | null = "Source error") {
    this.change(() => Object.assign(this, { phase: "idle", stalled: false }), {
      error,
    });
    this.emit();
  }

  private assertLive() {}
  private read() {
    const { source, uri } = this;
    if (streams.hang && uri?.startsWith("http")) return;
    void (uri ? readDuration(uri) : Promise.resolve(1)).then((duration) => {
      if (this.source !== source || !players.has(this)) return;
      if (duration === null) return this.fail();
      this.change(() => Object.assign(this, { duration, phase: "ready" }));
    });
  }
  private change(apply: () => unknown, news: Partial<AudioStatus> = {}) {
    const wasPlaying = this.playing;
    this.anchor = { positionS: this.currentTime, at: performance.now() };
    apply();
    if (wasPlaying && nothingPlays()) audioSession.focus = false;
    this.emit(news);
    clearTimeout(this.timer);
    if (this.playing && players.has(this)) this.schedule();
  }
  private schedule() {
    const { updateInterval = 500 } = this.options;
    const leftMs = Math.ceil((this.duration - this.currentTime) * 1000);
    this.timer = nativeTimeout(
      () => this.tick(),
      this.loop ? updateInterval : Math.min(updateInterval, leftMs),
    );
  }
  private tick() {
    if (this.loop || this.currentTime < this.duration - 1e-6)
      return this.change(() => {});
    // iOS's time observer reports the stop too. Android stays ready to play.
    const end = { phase: "ended", going: !IOS };
    this.change(() => Object.assign(this, end), { didJustFinish: !IOS });
    if (IOS) this.emit({ didJustFinish: true });
  }
  /** Events arrive after the call that caused them. */
  private emit(news: Partial<AudioStatus> = {}) {
    const status = { ...this.currentStatus, ...news };
    queueMicrotask(() =>
      this.listeners.forEach((listener) => listener(status)),
    );
  }
}

export function createAudioPlayer(
  source: AudioSource = null,
  options: AudioPlayerOptions = {},
) {
  const player = new Player(options);
  players.add(player);
  if (source) player.replace(source);
  return player;
}

export const lockScreenPlayer = () =>
  [...players].find(({ lockScreen }) => lockScreen);
