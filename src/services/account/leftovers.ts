import { Directory, Paths } from "expo-file-system";

import { removeFolder } from "../device/shareFile";

export const archivesFolder = (): Directory =>
  new Directory(Paths.cache, "archives");

/** Removes the archives that a stopped app left. */
export async function removeLeftoverArchives(): Promise<void> {
  removeFolder(archivesFolder());
}
