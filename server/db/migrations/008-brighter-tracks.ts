import type { Queries } from "../database";

/**
 * These were remade to carry on a phone's speaker. Under a new key they count as missing, so
 * the server makes them, and a device fetches a track again when its size has changed.
 */
export async function renameRemadeTracks(db: Queries): Promise<void> {
  for (const name of [
    "soft-mallets",
    "steady-drone",
    "singing-bowls",
    "summer-night",
  ])
    await db
      .updateTable("sounds")
      .set({ storage_key: `${name}-2.flac` })
      .where("storage_key", "=", `${name}.flac`)
      .execute();
}
