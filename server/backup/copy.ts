import { existsSync } from "node:fs";
import { chmod, chown, copyFile, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import { codeOf } from "../errors";
import { flush, makePrivateFolder, namesIn } from "../files";

/** The folders of `MEDIA_DIR` that a backup holds. */
export const MEDIA_PARTS = ["voice", "sounds"];

export const remove = (path: string): Promise<void> =>
  rm(path, { recursive: true, force: true });

/** Passes over a file that isn't there: a running server may have just deleted it. */
export async function copyDurably(from: string, to: string): Promise<void> {
  try {
    await copyFile(from, to);
  } catch (error) {
    if (codeOf(error) === "ENOENT" && !existsSync(from)) return;
    throw error;
  }
  // A backup may have been made read-only.
  await chmod(to, 0o600);
  await flush(to);
}

/** Copies a folder with all that it holds, but for the files that a server is still writing. */
export async function copyFolder(
  from: string,
  to: string,
  signal: AbortSignal,
): Promise<void> {
  await makePrivateFolder(to);
  for (const name of await namesIn(from)) {
    signal.throwIfAborted();
    if (name === ".partial") continue;
    const [source, target] = [join(from, name), join(to, name)];
    const found = await stat(source).catch(() => undefined);
    if (found?.isDirectory()) await copyFolder(source, target, signal);
    else await copyDurably(source, target);
  }
  await flush(to);
}

/** When run by root, gives `path` and all within it to the owner of `folder`, who is the server's user. */
export async function handOver(path: string, folder: string): Promise<void> {
  if (process.getuid?.() !== 0) return;
  const { uid, gid } = await stat(folder);
  const within = (await stat(path)).isDirectory()
    ? await readdir(path, { recursive: true })
    : [];
  for (const name of ["", ...within]) await chown(join(path, name), uid, gid);
}
