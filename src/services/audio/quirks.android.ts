import type { AudioPlayer } from "expo-audio";

/** The focus goes by itself when nothing plays. Deactivating here would make every later `play` do nothing. */
export async function yieldToOtherApps(): Promise<void> {}

/** The focus is given up at any pause, seek or stall, and only a `play` from JavaScript asks for it again. */
export function regainFocus(player: AudioPlayer): void {
  player.play();
}

export function claimLockScreen(claim: () => void): void {
  claim();
}

/** Clearing takes the service out of the foreground, where a locked phone may not let it return. */
export function leaveLockScreen(
  player: AudioPlayer,
  forAnother: boolean,
): void {
  if (!forAnother) player.clearLockScreenControls();
}
