import { randomUUID } from "node:crypto";
import {
  type FileHandle,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { dirname, join } from "node:path";

import { codeOf } from "./errors";

/** Far longer than a write takes, and short enough that deleted audio is gone within a minute. */
const ABANDONED_AFTER_MS = 30_000;

/** Beside the finished files, so that a rename never crosses file systems. */
const partialsIn = (root: string): string => join(root, ".partial");

export async function makePrivateFolder(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
}

/** Resolves once a file, or the names in a folder, are on the disk. */
export async function flush(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(path, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The file appears whole or not at all, and is on the disk when this resolves. */
export async function writeDurably(
  root: string,
  relativePath: string,
  bytes: Uint8Array,
): Promise<void> {
  const path = join(root, relativePath);
  const partial = join(partialsIn(root), randomUUID());
  await makePrivateFolder(partialsIn(root));
  try {
    await writeFile(partial, bytes, { mode: 0o600, flush: true });
    await makePrivateFolder(dirname(path));
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  for (const folder of new Set([dirname(path), root])) await flush(folder);
}

/** A file without a name, so that nothing is left of it once it is closed or the process dies. */
export async function openScratchFile(root: string): Promise<FileHandle> {
  const path = join(partialsIn(root), randomUUID());
  await makePrivateFolder(partialsIn(root));
  const file = await open(path, "wx+", 0o600);
  await rm(path, { force: true });
  return file;
}

function unlessMissing(error: unknown): undefined {
  if (["ENOENT", "ENOTDIR"].includes(codeOf(error) ?? "")) return undefined;
  throw error;
}

/** None when there is no such folder. */
export async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(folder).catch(unlessMissing)) ?? [];
}

/** Removes what a killed process was writing. A young file may be another server's. */
export async function removeAbandonedWrites(root: string): Promise<void> {
  for (const name of await namesIn(partialsIn(root))) {
    const path = join(partialsIn(root), name);
    const file = await stat(path).catch(unlessMissing);
    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS)
      await rm(path, { force: true });
  }
}

/** Undefined when there is no such file. */
export async function sizeOfFile(path: string): Promise<number | undefined> {
  const file = await stat(path).catch(unlessMissing);
  return file?.isFile() ? file.size : undefined;
}
