import { setIsAudioActiveAsync, type AudioPlayer } from "expo-audio";

// What expo-audio needs on iOS alone.

/** Deactivates the audio session. An active one would stop other apps' music at a change to a mode that doesn't mix. */
export const yieldToOtherApps = (): Promise<void> =>
  setIsAudioActiveAsync(false);

export function regainFocus(_player: AudioPlayer): void {}

let hasClaimed = false;

/**
 * Each claim adds a handler for a headset's play/pause button, and none is ever removed. An even
 * number of them undo each other, so every claim after the first is made twice.
 */
export function claimLockScreen(claim: () => void): void {
  if (hasClaimed) claim();
  claim();
  hasClaimed = true;
}

/** Clears the controls even when another player takes them. Otherwise releasing this one later would undo that player's claim. */
export function leaveLockScreen(
  player: AudioPlayer,
  _forAnother: boolean,
): void {
  player.clearLockScreenControls();
}
