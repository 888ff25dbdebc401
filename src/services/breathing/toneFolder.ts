import { Directory, Paths, type File } from "expo-file-system";

export const toneFolder = (): Directory => new Directory(Paths.cache, "guide");

/** What can't be removed now goes at the next launch, or when the system empties the cache. */
export function removeQuietly(entry: Directory | File): void {
  try {
    if (entry.exists) entry.delete();
  } catch {}
}

/** Removes the file that a killed app left. */
export function removeOldToneFiles(): void {
  removeQuietly(toneFolder());
}
