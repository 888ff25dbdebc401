import type { AudioMode } from "./types";

/** Only under "playback" does Web Audio go on when an iPhone is locked or silenced. */
const SESSION_TYPES: Record<AudioMode, string> = {
  idle: "auto",
  mixing: "ambient",
  exclusive: "playback",
  recording: "play-and-record",
};

export async function applyMode(mode: AudioMode): Promise<void> {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = SESSION_TYPES[mode];
}

/** A browser does this by itself. */
export async function yieldToOtherApps(): Promise<void> {}
