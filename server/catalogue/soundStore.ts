import { join, sep } from "node:path";
import * as z from "zod/mini";

import { soundSchema } from "../../src/lib/schemas/catalogue";
import type { Config } from "../config";
import type { Database } from "../db/database";
import { sizeOfFile } from "../files";

const rowSchema = z.omit(soundSchema, { sizeBytes: true });
export type SoundRow = z.infer<typeof rowSchema>;

export const soundsFolder = ({ mediaDir }: Config): string =>
  join(mediaDir, "sounds");

/** Read afresh each time, so that an editor's changes need no restart. A malformed row is left out. */
export async function readSounds({ queries }: Database): Promise<SoundRow[]> {
  const rows = await queries
    .selectFrom("sounds")
    .select([
      "id",
      "title",
      "category",
      "duration_s as durationS",
      "storage_key as storageKey",
      "premium",
    ])
    .orderBy("sort_order")
    .orderBy("id")
    .execute();
  return rows.flatMap(
    (row) =>
      rowSchema.safeParse({ ...row, premium: Boolean(row.premium) }).data ?? [],
  );
}

/** 0 when the file is missing. A key that leads out of the folder names no file. */
export async function sizeOfSound(
  config: Config,
  { storageKey }: SoundRow,
): Promise<number> {
  const folder = soundsFolder(config);
  const path = join(folder, storageKey);
  return path.startsWith(folder + sep) ? ((await sizeOfFile(path)) ?? 0) : 0;
}
