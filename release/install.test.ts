import assert from "node:assert/strict";
import { existsSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";

import { chromium } from "@playwright/test";

import { button, signInAs } from "../e2e/support/pages";
import { newEmail, startServer } from "../e2e/support/server";
import { launchOptions } from "../scripts/browser.mjs";
import { run, scratchFolder } from "./support";

const SOURCES = {
  "npm pack's tarball": (folder) =>
    join(
      folder,
      run(".", "npm", [
        "pack",
        "--silent",
        "--pack-destination",
        folder,
      ]).trim(),
    ),
  "a git URL": () =>
    `git+${pathToFileURL(resolve("."))}#${run(".", "git", ["rev-parse", "HEAD"]).trim()}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  const folder = scratchFolder();

  test(`installed from ${name}, it takes at most 120 MB, the command serves the app and a session can be completed`, async (t) => {
    writeFileSync(join(folder, "package.json"), "{}");
    run(folder, "npm", [
      "install",
      "--prefer-offline",
      "--no-audit",
      source(folder),
    ]);
    const kibibytes = parseInt(run(folder, "du", ["-sk", "node_modules"]));
    const megabytes = Math.ceil((kibibytes * 1024) / 1e6);
    t.diagnostic(`${megabytes} MB installed`);
    assert.ok(megabytes <= 120, `${megabytes} MB`);

    const server = await startServer([
      join(folder, "node_modules/.bin/stress-relief-mindfulness"),
    ]);
    t.after(() => server.stop());
    const browser = await chromium.launch(launchOptions());
    t.after(() => browser.close());

    const email = newEmail();
    const page = await browser.newPage();
    await page.clock.install();
    await page.goto(server.url);
    await signInAs(page, server, email);
    await button(page, "Skip").click();
    await button(page, "Reset").click();
    // The last seconds pass in real time, as the save after them does.
    await page.clock.runFor(73_000);
    await button(page, "Done").click();
    await page.getByText("Streak: 1 day").waitFor();

    const member = await server.signIn(email);
    const sessions = async () =>
      (await server.call("GET", "/sessions", member)).records;
    for (let tries = 100; tries > 0 && (await sessions()).length === 0; tries--)
      await page.waitForTimeout(100);
    assert.equal((await sessions())[0]?.completed, true);
    assert.ok(
      !existsSync(join(folder, "node_modules/stress-relief-mindfulness/src")),
    );
  });
}
