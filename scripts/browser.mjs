import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium } from "@playwright/test";

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "chrome",
];

/** Chrome or Chromium from CHROME_PATH, from PATH, or from an earlier install by Playwright. */
export function findBrowser() {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  return (
    process.env.CHROME_PATH ||
    [...onPath, chromium.executablePath()].find((path) => existsSync(path))
  );
}

export function launchOptions() {
  return {
    executablePath: findBrowser(),
    args: ["--disable-quic", "--use-fake-device-for-media-stream"],
  };
}
