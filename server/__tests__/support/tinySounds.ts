import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { readSounds, soundsFolder } from "../../catalogue/soundStore";

/** A real FLAC file: a quarter of a second of silence. */
export const TINY_FLAC = Buffer.from(
  "ZkxhQ4AAACIQABAAAAAOAAAQB9AC8AAAH0AAAAAAAAAAAAAAAAAAAAAA//jIGACpAAAAAAAAtUr/+HgYAQ8/cQAAAAAAAIe4",
  "base64",
);

/** Gives every row of the catalogue a file, without the cost of synthesis. */
export async function writeTinySounds({ config, db }) {
  const folder = soundsFolder(config);
  await mkdir(folder, { recursive: true });
  for (const { storageKey } of await readSounds(db))
    await writeFile(join(folder, storageKey), TINY_FLAC);
}
