/** A process that makes built-in tracks. It is given a folder and keys, and sends back each key once done. */
import { join } from "node:path";

import { sizeOfFile, writeDurably } from "./files";
import { encodeFlac } from "./synthesis/flac";
import { render } from "./synthesis/render";
import { RECIPES } from "./synthesis/tracks";

async function makeTracks([folder = "", ...keys]: string[]): Promise<void> {
  for (const key of keys) {
    const recipe = RECIPES.get(key);
    // Another server that shares the folder may have made it by now.
    if (recipe && !(await sizeOfFile(join(folder, key))))
      await writeDurably(folder, key, await encodeFlac(render(key, recipe)));
    process.send?.(key);
  }
}

process.on("disconnect", () => process.exit());

makeTracks(process.argv.slice(2)).then(
  () => process.disconnect?.(),
  (error: unknown) => {
    process.stderr.write(`${String(error)}\n`);
    process.exit(1);
  },
);
