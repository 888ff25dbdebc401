import axios from "axios";
import type {
  AudioMetadata,
  AudioPlayer,
  AudioPlayerOptions,
  AudioSource,
  AudioStatus,
} from "expo-audio";

import { files } from "../__mocks__/expo-file-system";
import { onNewDevice } from "../device";

/** Every call of a player's `play`, on the monotonic clock. */
export const plays: { at: number; source: unknown }[] = [];
/** The players that haven't been released. */
export const players = new Set<Player>();

/** The stand-in's files are tiny, so this is how long a track is taken to last. */
export const TRACK_S = 60;

onNewDevice(() => {
  plays.length = 0;
  players.clear();
});

type Used =
  | "playing"
  | "paused"
  | "isLoaded"
  | "currentTime"
  | "loop"
  | "volume"
  | "play"
  | "pause"
  | "replace"
  | "seekTo"
  | "remove"
  | "release"
  | "setActiveForLockScreen"
  | "clearLockScreenControls";

/** A source given by `replace` is really read, from the server or the device's files, and plays on the clock. */
class Player implements Pick<AudioPlayer, Used> {
  loop = false;
  volume = 1;
  currentTime = 0;
  paused = true;
  isLoaded: boolean;
  lockScreen: AudioMetadata | null = null;
  private stalled = false;
  private ticker?: ReturnType<typeof setInterval>;
  private listeners = new Set<(status: Partial<AudioStatus>) => void>();

  constructor(
    public source: AudioSource,
    private intervalMs: number,
  ) {
    this.isLoaded = source !== null;
  }

  get playing() {
    return !this.paused && this.isLoaded && !this.stalled;
  }
  get uri(): string | undefined {
    return (this.source as { uri?: string })?.uri;
  }

  play() {
    this.assertLive();
    this.paused = false;
    plays.push({ at: performance.now(), source: this.source });
    this.emit();
  }
  pause() {
    this.assertLive();
    this.paused = true;
    this.emit();
  }
  async seekTo(seconds: number) {
    this.currentTime = seconds;
  }
  replace(source: AudioSource) {
    this.assertLive();
    Object.assign(this, { source, isLoaded: false, currentTime: 0 });
    this.emit();
    const uri = this.uri!;
    const reading = uri.startsWith("file:")
      ? Promise.resolve(files.get(uri) ?? [])
      : axios.get(uri, { responseType: "arraybuffer" }).then(
          ({ data }) => data,
          () => [],
        );
    void reading.then((bytes) => {
      if (this.source !== source || !players.has(this)) return;
      if (!Buffer.from(bytes).toString().startsWith("fLaC")) return this.fail();
      this.isLoaded = true;
      clearInterval(this.ticker);
      this.ticker = setInterval(() => this.tick(), this.intervalMs);
      this.emit();
    });
  }
  setActiveForLockScreen(active: boolean, metadata?: AudioMetadata) {
    this.lockScreen = active ? (metadata ?? {}) : null;
  }
  clearLockScreenControls() {
    this.lockScreen = null;
  }
  remove() {}
  release() {
    clearInterval(this.ticker);
    players.delete(this);
  }
  addListener(_event: "playbackStatusUpdate", listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** The native timer, which runs when JavaScript's don't. */
  tick() {
    if (!this.playing) return;
    this.currentTime += this.intervalMs / 1000;
    if (this.currentTime < TRACK_S) return this.emit();
    if (this.loop) this.currentTime -= TRACK_S;
    else this.paused = true;
    this.emit({ didJustFinish: !this.loop });
  }
  /** The stream runs dry, or flows again. */
  stall(stalled: boolean) {
    this.stalled = stalled;
    this.emit();
  }
  /** The source can't be read any further, as when its link has expired. */
  fail() {
    this.isLoaded = false;
    this.emit({ error: "Source error" });
    this.emit();
  }

  private assertLive() {
    if (this.uri && !players.has(this))
      throw new Error("Cannot use shared object that was already released");
  }
  /** Events arrive after the call that caused them. As on Android, a buffering player says that it plays. */
  private emit(extra: Partial<AudioStatus> = {}) {
    const status = {
      currentTime: this.currentTime,
      playing: !this.paused,
      isLoaded: this.isLoaded,
      isBuffering: this.stalled,
      didJustFinish: false,
      error: null,
      ...extra,
    };
    queueMicrotask(() =>
      this.listeners.forEach((listener) => listener(status)),
    );
  }
}

export function createAudioPlayer(
  source: AudioSource = null,
  { updateInterval = 500 }: AudioPlayerOptions = {},
) {
  const player = new Player(source, updateInterval);
  players.add(player);
  return player;
}

/** The player that holds the lock screen's controls. */
export const soundPlayer = () =>
  [...players].find(({ lockScreen }) => lockScreen);
