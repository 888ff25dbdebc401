import type { StatsFs } from "node:fs";
import { statfs } from "node:fs/promises";

import type { Config } from "./config";

const DEFAULT_RESERVE_BYTES = 500e6;
const FRESH_MS = 200;

const readings = new Map<string, { at: number; disk: Promise<StatsFs> }>();

/** Every write asks, so a reading serves for a moment. */
function diskOf(folder: string): Promise<StatsFs> {
  const last = readings.get(folder);
  if (last && performance.now() - last.at < FRESH_MS) return last.disk;
  const disk = statfs(folder);
  readings.set(folder, { at: performance.now(), disk });
  return disk;
}

/** Whether only the reserve is left, which is for signing in, exporting and deleting. */
export async function isDiskLow(config: Config): Promise<boolean> {
  const { dataDir, mediaDir, databaseUrl, diskReserveBytes } = config;
  const folders = databaseUrl ? [mediaDir] : [mediaDir, dataDir];
  const disks = await Promise.all(folders.map(diskOf));
  return disks.some(
    ({ bavail, blocks, bsize }) =>
      bavail * bsize <
      (diskReserveBytes ??
        Math.min(DEFAULT_RESERVE_BYTES, (blocks * bsize) / 10)),
  );
}
