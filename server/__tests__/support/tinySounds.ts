import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { RECIPES } from "../../synthesis/tracks";

/** A real FLAC file: a quarter of a second of silence. */
export const TINY_FLAC = Buffer.from(
  "ZkxhQ4AAACIQABAAAAAOAAAQB9AC8AAAH0AAAAAAAAAAAAAAAAAAAAAA//jIGACpAAAAAAAAtUr/+HgYAQ8/cQAAAAAAAIe4",
  "base64",
);

/** Gives every built-in track a file, without the cost of synthesis. */
export function writeTinySounds(mediaDir: string): void {
  const folder = join(mediaDir, "sounds");
  if (existsSync(folder)) return;
  mkdirSync(folder, { recursive: true });
  for (const key of RECIPES.keys()) writeFileSync(join(folder, key), TINY_FLAC);
}
