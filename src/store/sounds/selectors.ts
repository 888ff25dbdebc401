import type { Sound } from "@/src/lib/schemas/catalogue";
import type { PlayState } from "@/src/services/sounds/playback";

import type { RootState } from "../types";

/** The sound in the player, or else the last that this account played. */
export function selectCurrentSound({
  sounds,
  catalogue,
  lastSoundId,
}: RootState): Sound | undefined {
  return (
    sounds.track ?? catalogue.sounds.find(({ id }) => id === lastSoundId.value)
  );
}

/** True while a sound plays or is paused. */
export const selectHasOpenSound = ({ sounds }: RootState): boolean =>
  sounds.state !== "stopped";

export function selectPlayState({ sounds }: RootState, id?: string): PlayState {
  if (sounds.requestedId === id) return "loading";
  return sounds.track?.id === id ? sounds.state : "stopped";
}

/** True while it plays or is about to. */
export function selectIsPlaying(state: RootState, id?: string): boolean {
  return !["paused", "stopped"].includes(selectPlayState(state, id));
}

/** A track is only "downloaded" while the app itself wouldn't open offline. */
export function selectAvailability(
  { sounds, status }: RootState,
  id: string,
): "saved" | "downloaded" | "streams" | "unavailable" {
  if (sounds.saved?.[id] !== undefined)
    return sounds.opensOffline ? "saved" : "downloaded";
  return sounds.saved && !(status.online && sounds.reachable)
    ? "unavailable"
    : "streams";
}
