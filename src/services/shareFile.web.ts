import type { FileToShare } from "./shareFile";

/** Long enough for the browser to begin the download. */
const REMOVE_AFTER_MS = 60_000;

/** A browser downloads the file. */
export async function shareFile({
  name,
  mimeType,
  bytes,
}: FileToShare): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: mimeType }),
  );
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REMOVE_AFTER_MS);
}

/** A download leaves no copy with the app. */
export function removeSharedFiles(): void {}
