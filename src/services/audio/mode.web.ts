import type { AudioMode } from "./types";

const browser = navigator as {
  audioSession?: { type: string };
  vibrate?: unknown;
};

/** Safari can't vibrate, so there the tones must be heard in Silent mode too. It can't do that and mix. */
export const tonesStopOtherAudio: boolean =
  !!browser.audioSession && !browser.vibrate;

/** Only under "playback" does audio go on when an iPhone is locked or silenced. */
const SESSION_TYPES: Record<AudioMode, string> = {
  idle: "auto",
  mixing: tonesStopOtherAudio ? "playback" : "ambient",
  exclusive: "playback",
  recording: "play-and-record",
};

export async function applyMode(mode: AudioMode): Promise<void> {
  if (browser.audioSession) browser.audioSession.type = SESSION_TYPES[mode];
}

/** A browser does this by itself. */
export async function yieldToOtherApps(): Promise<void> {}
