import type { ArchiveFile } from "./archiveFile";
import { ARCHIVES } from "./leftovers.web";
import { download } from "../device/shareFile.web";
import { shareAcrossTabs } from "../storage/exclusive.web";

const mimeType = "application/zip";

async function inPrivateFile(
  root: FileSystemDirectoryHandle,
  name: string,
): Promise<ArchiveFile> {
  const release = await shareAcrossTabs(ARCHIVES);
  const id = crypto.randomUUID();
  const folder = await root.getDirectoryHandle(ARCHIVES, { create: true });
  const file = await folder.getFileHandle(id, { create: true });
  const stream = await file.createWritable();

  async function discard(): Promise<void> {
    await stream.abort();
    // Whatever stays is removed at the next launch.
    await folder.removeEntry(id).catch(() => undefined);
    release();
  }

  return {
    append: (bytes) => stream.write(bytes),
    finish: () => stream.close(),
    share: async () =>
      download([await file.getFile()], { name, mimeType }, discard),
    discard,
  };
}

/** Blobs are outside the page's heap, and the browser chooses where to hold them. */
function inBlobs(name: string): ArchiveFile {
  const parts: Blob[] = [];
  return {
    append: async (bytes) => void parts.push(new Blob([bytes])),
    finish: async () => {},
    share: async () => download(parts.splice(0), { name, mimeType }),
    discard: async () => void parts.splice(0),
  };
}

/** A private window may have no file system, and Safari before 26 can't write to it from a page. */
export async function createArchiveFile(name: string): Promise<ArchiveFile> {
  const root =
    "FileSystemWritableFileStream" in window &&
    (await navigator.storage.getDirectory().catch(() => null));
  return root ? inPrivateFile(root, name) : inBlobs(name);
}
