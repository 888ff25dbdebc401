import { existsSync } from "node:fs";
import { mkdir, readdir, rename } from "node:fs/promises";
import { join, sep } from "node:path";

import { StartupError } from "../errors";
import { flush } from "../files";
import { copyFolder, MEDIA_PARTS, remove } from "./copy";
import type { Job } from "./engine";

/** Writes a backup to a new or empty folder, and returns the line to print. A failure leaves none of it. */
export async function backUp({
  config: { mediaDir },
  engine,
  folder,
  signal,
}: Job): Promise<string> {
  if ((folder + sep).startsWith(mediaDir + sep))
    throw new StartupError(`${folder} is inside the media that it would hold.`);
  const firstMade = await mkdir(folder, { recursive: true });
  if ((await readdir(folder)).length > 0)
    throw new StartupError(`${folder} isn't empty. Name a new folder.`);

  const media = join(folder, "media");
  const database = join(folder, engine.fileName);
  // The database gets its name last, so that a backup which was killed can't be restored.
  const unfinished = `${database}.unfinished`;
  try {
    // The database is copied first: a file is on the disk before any row says that it is stored.
    await engine.dump(unfinished);
    await flush(unfinished);
    if (!existsSync(mediaDir)) {
      throw new StartupError(
        `There is no folder ${mediaDir}. Set DATA_DIR or MEDIA_DIR as for the server.`,
      );
    }
    for (const part of MEDIA_PARTS)
      await copyFolder(join(mediaDir, part), join(media, part), signal);
    await flush(media);
    await rename(unfinished, database);
    await flush(folder);
  } catch (error) {
    for (const path of firstMade ? [firstMade] : [media, unfinished, database])
      await remove(path);
    throw error;
  }
  return `Backed up to ${folder}`;
}
