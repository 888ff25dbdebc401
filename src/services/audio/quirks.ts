import { setIsAudioActiveAsync, type AudioPlayer } from "expo-audio";

// What expo-audio needs on iOS alone.

/** Other apps' music resumes only once the audio session is deactivated. */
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

/** Also for another player, whose claim takes effect later: releasing this one meanwhile would undo it. */
export function leaveLockScreen(
  player: AudioPlayer,
  _forAnother: boolean,
): void {
  player.clearLockScreenControls();
}
