import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folders: string[] = [];
process.on("exit", () => {
  for (const folder of folders)
    rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
});

/** An empty folder that goes when this process ends. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), "mindfulness-"));
  folders.push(folder);
  return folder;
}
