import { createElementPlayer } from "./elementPlayer";
import type { Player, PlayerOptions, StatusListener } from "./types";

/** A bare element, which iOS Safari keeps going when locked. expo-audio's web player leaves a refused `play` unhandled. */
export function createPlayer(
  options: PlayerOptions,
  onStatus: StatusListener,
): Player {
  return createElementPlayer(new Audio(), options, onStatus);
}
