import { randomUUID } from "expo-crypto";
import { Directory, File } from "expo-file-system";

import { archivesFolder } from "./leftovers";
import { removeFolder, shareThenRemove } from "../device/shareFile";

/** A ZIP file that may be too large for memory, written piece by piece. */
export interface ArchiveFile {
  append(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  finish(): Promise<void>;
  /** Hands it to the member. It stays while it may be being copied, even if the account is deleted meanwhile. */
  share(): Promise<void>;
  discard(): Promise<void>;
}

export async function createArchiveFile(name: string): Promise<ArchiveFile> {
  const folder = new Directory(archivesFolder(), randomUUID());
  const file = new File(folder, name);
  folder.create({ intermediates: true });
  file.create();
  const handle = file.open();
  let open = true;

  async function finish(): Promise<void> {
    if (!open) return;
    open = false;
    handle.close();
  }

  return {
    append: async (bytes) => handle.writeBytes(bytes),
    finish,
    share: () => shareThenRemove(file, folder, "application/zip"),
    discard: () => finish().finally(() => removeFolder(folder)),
  };
}
