/** Mixing tones play beside other apps' music. Background tones stop it, and take the lock screen. */
export type PlayerUse = "sound" | "voice" | "mixingTones" | "backgroundTones";
export type AudioUse = PlayerUse | "recording";

/** How the app shares the device's audio with other apps. */
export type AudioMode = "idle" | "mixing" | "exclusive" | "recording";

export type PlayerState = "waiting" | "playing" | "paused" | "ended" | "failed";

/** After "refused", `play` can be tried again. After the others, the source must be loaded again. */
export type Failure = "refused" | "unreadable" | "stopped";

/**
 * Told of each change, and at intervals during play, also while JavaScript's timers are stopped.
 * "ended" and "failed" come once. It is never called from within a call to the player.
 */
export type StatusListener = (
  state: PlayerState,
  positionS: number,
  failure?: Failure,
) => void;

export interface PlayerOptions {
  use: PlayerUse;
  /** Shown on the lock screen, so nothing private. */
  title?: string;
  statusIntervalMs?: number;
}

/** None of these throws or rejects, even after `close`. A failure comes as a status. */
export interface Player {
  /** Once this has resolved, `play` starts without waiting for the audio mode. */
  ready: Promise<void>;
  /** A player that was playing goes on with the new source. */
  load(uri: string): void;
  play(): void;
  pause(): void;
  /** Exact. It waits until the source is open, and never for a `play`. */
  seekTo(seconds: number): Promise<void>;
  setVolume(volume: number): void;
  setLoop(loop: boolean): void;
  setTitle(title: string): void;
  close(): void;
}
