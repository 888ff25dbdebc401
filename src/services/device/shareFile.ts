import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { duringOwnPrompt } from "./ownPrompt";
import { failedToWrite } from "../storage/storageError";

export interface FileToShare {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Android's sheet closes before the app that was chosen has read the file. */
const REMOVE_AFTER_MS = 5 * 60_000;

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

export function removeFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Offers a file in the share sheet. The folder made for it is removed soon after. */
export async function shareThenRemove(
  file: File,
  folder: Directory,
  mimeType: string,
): Promise<void> {
  try {
    await duringOwnPrompt(() => shareAsync(file.uri, { mimeType }));
  } finally {
    setTimeout(() => removeFolder(folder), REMOVE_AFTER_MS);
  }
}

export async function shareFile({
  name,
  mimeType,
  bytes,
}: FileToShare): Promise<void> {
  const folder = new Directory(sharedFolder(), randomUUID());
  const file = new File(folder, name);
  try {
    folder.create({ intermediates: true });
    file.write(bytes);
  } catch (cause) {
    removeFolder(folder);
    failedToWrite(cause);
  }
  await shareThenRemove(file, folder, mimeType);
}

/** Removes the copies whose time hasn't come, or that a stopped app left. */
export function removeSharedFiles(): void {
  removeFolder(sharedFolder());
}
