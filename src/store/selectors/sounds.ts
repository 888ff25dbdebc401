import type { Sound } from "@/src/lib/schemas/catalogue";

import type { RootState } from "../types";

/** The sound in the player, or else the last that this account played. */
export function selectCurrentSound({
  sounds,
  catalogue,
  accountValues,
}: RootState): Sound | undefined {
  return (
    sounds.track ??
    catalogue.sounds.find(({ id }) => id === accountValues.lastSoundId)
  );
}

/** True while a sound plays or is paused. */
export const selectHasOpenSound = ({ sounds }: RootState): boolean =>
  sounds.state !== "stopped";

/** True while it plays or is about to. */
export function selectIsPlaying({ sounds }: RootState, id?: string): boolean {
  return (
    sounds.track?.id === id && ["loading", "playing"].includes(sounds.state)
  );
}

export function selectAvailability(
  { sounds, status }: RootState,
  id: string,
): "saved" | "streams" | "unavailable" {
  if (sounds.saved?.[id] !== undefined) return "saved";
  return sounds.saved && !(status.online && sounds.reachable)
    ? "unavailable"
    : "streams";
}
