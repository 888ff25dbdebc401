import type { FileToShare } from "./shareFile";

/** A page isn't told when its download ends, so it allows time to begin one and to copy it to a slow disk. */
const BEGIN_MS = 60_000;
const COPIED_BYTES_PER_MS = 10_000;

export function download(
  parts: BlobPart[],
  { name, mimeType }: Omit<FileToShare, "bytes">,
  afterwards?: () => unknown,
): void {
  const blob = new Blob(parts, { type: mimeType });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(
    () => {
      URL.revokeObjectURL(link.href);
      afterwards?.();
    },
    BEGIN_MS + blob.size / COPIED_BYTES_PER_MS,
  );
}

/** A browser downloads the file. */
export async function shareFile(file: FileToShare): Promise<void> {
  download([file.bytes.slice()], file);
}

/** A download leaves no copy with the app. */
export function removeSharedFiles(): void {}
