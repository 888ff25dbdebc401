import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { unzipSync } from "fflate";
import { BufferSource, Input, MP4, WEBM } from "mediabunny";

import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, crash, entry, newReflection } from "./support/journal";
import { button, openSignedIn, tab } from "./support/pages";

const SYNCED_NOTE = "voice note, Synced";

const serverFiles = (server, { user }) =>
  readdirSync(server.dataDir, { recursive: true })
    .map(String)
    .filter((path) => path.includes(user.id) && path.endsWith(".m4a"))
    .filter((path) => existsSync(join(server.dataDir, path)));

const deviceFiles = (page, { user }) =>
  page.evaluate(
    async (name) => (await (await caches.open(name)).keys()).length,
    `voice-${user.id}`,
  );

async function recordFor(page, seconds) {
  await button(page, "Record").click();
  await page.waitForFunction(
    (wanted) =>
      Number(
        /0:(\d\d)/.exec(
          document.querySelector("[role=timer]")?.textContent ?? "",
        )?.[1],
      ) >= wanted,
    seconds,
  );
}

async function expectToPlay(page) {
  await button(page, "Play voice note").click();
  await expect(page.getByText(/^0:0[1-9] \/ /)).toBeVisible();
}

test.describe("with the microphone allowed", () => {
  // Without the service worker, the encoder is never on the device before it is asked for.
  test.use({ permissions: ["microphone"], serviceWorkers: "block" });

  test("acceptance check 5: text and a 20 s recording are kept, and deleting removes the file", async ({
    page,
    browser,
    server,
    member,
  }) => {
    test.slow();
    const fetched: string[] = [];
    page.on("request", (request) => fetched.push(request.url()));
    await newReflection(page);
    await bodyField(page).fill("Said aloud");
    await recordFor(page, 20);
    expect(fetched.join()).not.toContain("aacEncoder");
    await button(page, "Stop recording").click();
    await button(page, "Done").click();
    await entry(page, "Said aloud", SYNCED_NOTE).click({ timeout: 30_000 });

    await expect(bodyField(page)).toHaveValue("Said aloud");
    await expect(page.getByText(/^0:2\d$/)).toBeVisible();
    await expectToPlay(page);
    await expectAccessible(page);
    expect(serverFiles(server, member)).toHaveLength(1);
    expect(await deviceFiles(page, member)).toBe(1);

    const download = page.waitForEvent("download");
    await button(page, "Save voice note").click();
    const source = new BufferSource(
      readFileSync(await (await download).path()),
    );
    const track = await new Input({
      source,
      formats: [MP4],
    }).getPrimaryAudioTrack();
    expect(await track!.getCodec()).toBe("aac");
    expect(await track!.computeDuration()).toBeGreaterThan(15);

    const second = await browser.newPage();
    await openSignedIn(second, server, member);
    await tab(second, "Reflect").click();
    await entry(second, "Said aloud").click();
    await expectToPlay(second);
    await second.close();

    await button(page, "Delete reflection").click();
    await expect(
      page.getByText("“Said aloud” and its voice note"),
    ).toBeVisible();
    await expectAccessible(page);
    await button(page, "Delete").click();
    await expect(
      page.getByText("Your first reflection starts here"),
    ).toBeVisible();
    expect(await deviceFiles(page, member)).toBe(0);
    await expect.poll(() => serverFiles(server, member)).toEqual([]);
  });

  test("a recording made offline waits for the encoder, plays meanwhile, and then syncs by itself", async ({
    page,
    context,
    server,
    member,
  }) => {
    await newReflection(page);
    await context.setOffline(true);
    await recordFor(page, 3);
    await button(page, "Back").click();
    await entry(page, "Untitled", "voice note, Draft on this device").click();
    await expect(
      page.getByText("This recording is safe on this device"),
    ).toBeVisible();
    await expectToPlay(page);
    await button(page, "Back").click();

    await context.setOffline(false);
    await expect(entry(page, "Untitled", SYNCED_NOTE)).toBeVisible({
      timeout: 30_000,
    });
    expect(serverFiles(server, member)).toHaveLength(1);
    expect(await deviceFiles(page, member)).toBe(1);
  });

  test("a recording that waits for the encoder is counted, is exported as audio, and is sent at the next launch", async ({
    page,
    context,
    server,
    member,
  }) => {
    await context.route("**/aacEncoder*", (route) => route.abort());
    await newReflection(page);
    await recordFor(page, 2);
    await button(page, "Done").tap();
    await entry(page, "Untitled", "Draft on this device").waitFor();
    await button(page, "Settings").tap();
    await expect(page.getByText("1 entry waiting to sync")).toBeVisible();
    const download = page.waitForEvent("download");
    await button(page, "Export with voice notes").tap();
    const files = unzipSync(readFileSync(await (await download).path()));
    const name = Object.keys(files).find((each) => each.endsWith(".webm"));
    const source = new BufferSource(files[name!]);
    expect(
      await new Input({ source, formats: [WEBM] }).computeDuration(),
    ).toBeGreaterThan(1);

    await context.unrouteAll();
    await page.reload();
    await expect(page.getByText("Nothing waiting to sync")).toBeVisible({
      timeout: 30_000,
    });
    expect(serverFiles(server, member)).toHaveLength(1);
  });

  test("a recording survives a killed tab, all but its last seconds", async ({
    page,
    context,
    server,
    member,
  }) => {
    await newReflection(page);
    await bodyField(page).fill("Cut off");
    await recordFor(page, 6);
    await crash(page);

    const next = await context.newPage();
    await next.goto(server.url);
    await expect(next.getByText("A recording was cut short")).toBeVisible();
    await tab(next, "Reflect").tap();
    await entry(next, "Cut off", SYNCED_NOTE).tap({ timeout: 30_000 });
    await expectToPlay(next);
    const { records } = await server.call("GET", "/reflections", member);
    expect(records).toHaveLength(1);
    expect(records[0].voiceDurationS).toBeGreaterThanOrEqual(3);
    expect(await deviceFiles(next, member)).toBe(1);
  });

  test("a second tab leaves a recording under way alone, and the screen stays awake for it", async ({
    page,
    context,
    server,
    member,
  }) => {
    await newReflection(page);
    await page.evaluate(() => {
      window["awake"] = 0;
      navigator.wakeLock.request = async () => {
        window["awake"] += 1;
        return { release: () => (window["awake"] -= 1) } as never;
      };
    });
    await recordFor(page, 2);
    const second = await context.newPage();
    await second.goto(server.url);
    await tab(second, "Reflect").tap();
    await expect(
      second.getByText("Your first reflection starts here"),
    ).toBeVisible();
    expect(await page.evaluate("awake")).toBe(1);

    await button(page, "Stop recording").tap();
    await expect(entry(second, "Untitled", SYNCED_NOTE)).toBeVisible({
      timeout: 30_000,
    });
    await expect(entry(second, "Untitled")).toHaveCount(1);
    expect(await deviceFiles(page, member)).toBe(1);
    expect(await page.evaluate("awake")).toBe(0);
  });

  test("a microphone that goes away leaves what was recorded", async ({
    page,
    member: _,
  }) => {
    await newReflection(page);
    await page.evaluate(() => {
      const { mediaDevices } = navigator;
      const open = mediaDevices.getUserMedia.bind(mediaDevices);
      mediaDevices.getUserMedia = async (wanted) =>
        (window["microphone"] = await open(wanted));
    });
    await recordFor(page, 2);
    await page.evaluate(() => window["microphone"].getTracks()[0].stop());
    await expect(button(page, "Save voice note")).toBeVisible({
      timeout: 30_000,
    });
    await expectToPlay(page);
  });
});

test("a refused microphone is explained", async ({
  page,
  context,
  member: _,
}) => {
  await context.grantPermissions([]);
  await page.setViewportSize({ width: 320, height: 568 });
  await newReflection(page);
  await button(page, "Record").tap();
  await expect(
    page.getByText(/Allow it in your browser's settings/),
  ).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
