import * as z from "zod/mini";

import { catalogueId, timestamp } from "../schemas/fields";

export const CACHE_BYTES = 500_000_000;

export const cachedSoundSchema = z.object({
  soundId: catalogueId,
  /** Inside the cache's folder, whose own path changes when iOS updates the app. */
  filePath: z.string(),
  sizeBytes: z.int(),
  lastPlayedAt: timestamp,
});
export type CachedSound = z.infer<typeof cachedSoundSchema>;

/** What stays once the least recently played are evicted to fit `limit`. The playing track always does. */
export function withinLimit(
  sounds: readonly CachedSound[],
  playingId: string | null,
  limit: number,
): CachedSound[] {
  const isPlaying = (sound: CachedSound): boolean =>
    sound.soundId === playingId;
  let total = 0;
  return [...sounds]
    .sort(
      (a, b) =>
        Number(isPlaying(b)) - Number(isPlaying(a)) ||
        Date.parse(b.lastPlayedAt) - Date.parse(a.lastPlayedAt),
    )
    .filter((sound) => (total += sound.sizeBytes) <= limit || isPlaying(sound));
}
