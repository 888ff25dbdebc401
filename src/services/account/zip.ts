import { Zip, ZipPassThrough } from "fflate";

import { createArchiveFile, type ArchiveFile } from "./archiveFile";
import { failedToWrite } from "../storage/storageError";

export interface ZipFile extends Omit<ArchiveFile, "append"> {
  /** Resolves once the bytes are written, so a caller that waits holds one file at a time. */
  add(name: string, bytes: Uint8Array): Promise<void>;
}

/** Files are stored as they are: nearly all of it is audio, which is compressed already. */
export async function createZip(name: string): Promise<ZipFile> {
  const file = await createArchiveFile(name).catch(failedToWrite);
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let failure: Error | null = null;
  const zip = new Zip((error, chunk) => {
    if (error) failure = error;
    else chunks.push(chunk);
  });

  async function flush(): Promise<void> {
    if (failure) throw failure;
    for (const chunk of chunks.splice(0))
      await file.append(chunk).catch(failedToWrite);
  }

  return {
    ...file,
    add(entryName, bytes) {
      const entry = new ZipPassThrough(entryName);
      zip.add(entry);
      entry.push(bytes, true);
      return flush();
    },
    async finish() {
      zip.end();
      await flush();
      await file.finish().catch(failedToWrite);
    },
  };
}
