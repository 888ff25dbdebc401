import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";

/** The setting with which the phone apps are built. */
export const SERVER = { EXPO_PUBLIC_API_URL: "https://calm.example.com" };

/** A folder that lasts until this test file ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "mindfulness-release-"));
  after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Returns what the command printed. A failure throws, with all its output. */
export function run(cwd, command, args, env = {}) {
  return execFileSync(command, args, {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    maxBuffer: 2 ** 28,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}
