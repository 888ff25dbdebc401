import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { duringOwnPrompt } from "./ownPrompt";
import { failedToWrite } from "./storage/storageError";

export interface FileToShare {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** Android's sheet closes before the app that was chosen has read the file. */
const REMOVE_AFTER_MS = 5 * 60_000;

const sharedFolder = (): Directory => new Directory(Paths.cache, "shared");

function remove(folder: Directory): void {
  if (folder.exists) folder.delete();
}

/** Offers a file in the share sheet. The copy made for it is removed soon after. */
export async function shareFile({
  name,
  mimeType,
  bytes,
}: FileToShare): Promise<void> {
  const folder = new Directory(sharedFolder(), randomUUID());
  const file = new File(folder, name);
  try {
    try {
      folder.create({ intermediates: true });
      file.write(bytes);
    } catch (cause) {
      failedToWrite(cause);
    }
    await duringOwnPrompt(() => shareAsync(file.uri, { mimeType }));
  } finally {
    setTimeout(() => remove(folder), REMOVE_AFTER_MS);
  }
}

/** Removes the copies whose time hasn't come, or that a stopped app left. */
export function removeSharedFiles(): void {
  remove(sharedFolder());
}
