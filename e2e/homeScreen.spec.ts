import { chromium } from "@playwright/test";

import { launchOptions } from "../scripts/browser.mjs";
import { test as base, expect } from "./support/fixtures";
import { startFront } from "./support/front";
import { bodyField, newReflection } from "./support/journal";
import { button, openSignedIn, tab } from "./support/pages";

const test = base.extend({
  /** With `page` open on Home behind it, and the app cached. */
  front: async ({ page, server }, use) => {
    const front = await startFront(server.url);
    const member = await server.signIn();
    await openSignedIn(page, front, member);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await use(Object.assign(front, { member }));
    front.stop();
  },
});

const releaseOf = (page) => page.locator("html").getAttribute("data-release");
const cachedReleases = (page) =>
  page.evaluate(async () =>
    (await caches.keys()).filter((name) => name.startsWith("app-")),
  );

/** Has the browser look for a new release now, and waits until it is in or has failed. */
const lookForRelease = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    while (registration.installing || registration.waiting)
      await new Promise((done) => setTimeout(done, 50));
  });

test("Chromium would install it, and each icon has the size that it claims", async ({
  server,
}) => {
  // An ordinary context is incognito, where nothing can be installed.
  const profile = await chromium.launchPersistentContext("", launchOptions());
  try {
    const page = await profile.newPage();
    await page.goto(server.url);
    const devtools = await profile.newCDPSession(page);
    expect(await devtools.send("Page.getInstallabilityErrors")).toEqual({
      installabilityErrors: [],
    });
    const { data } = await devtools.send("Page.getAppManifest");
    const { icons, display } = JSON.parse(data);
    expect(display).toBe("standalone");
    const apple = page.locator("link[rel=apple-touch-icon]");
    icons.push({ src: await apple.getAttribute("href"), sizes: "180x180" });
    for (const { src, sizes } of icons) {
      const png = await (await page.request.get(server.url + src)).body();
      expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
    }
  } finally {
    await profile.close();
  }
});

test("the theme colour follows the theme and the dim, and Settings says how to install", async ({
  page,
  member: _,
}) => {
  const expectGround = (colour) =>
    expect
      .poll(() =>
        page.evaluate(() => {
          const { style } = document.createElement("p");
          style.color = [
            ...document.querySelectorAll("meta[name=theme-color]"),
          ].find(({ media }) => matchMedia(media).matches).content;
          return style.color;
        }),
      )
      .toBe(colour);
  const ground = () =>
    page.getByRole("main").evaluate((main) => main.style.backgroundColor);

  const light = await ground();
  await expectGround(light);
  await button(page, "Settings").tap();
  await expect(page.getByText(/Add to Home Screen/)).toBeVisible();
  await page.getByRole("radio", { name: "Dark" }).tap();
  await expect.poll(ground).not.toBe(light);
  await expectGround(await ground());

  await button(page, "Back").tap();
  await button(page, "Reset").tap();
  await button(page, "Screen dim").tap();
  await expectGround("rgb(0, 0, 0)");
  await button(page, "Show controls").press("Enter");
  await expectGround(await ground());
});

test("controls stay clear of a notch and a home bar", async ({
  page,
  context,
  member: _,
}) => {
  const insets = { top: 59, bottom: 34 };
  const devtools = await context.newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  await page.reload();
  const expectClear = (control) =>
    expect(async () => {
      const { y, height } = await control.boundingBox();
      expect(y).toBeGreaterThanOrEqual(insets.top);
      expect(y + height).toBeLessThanOrEqual(844 - insets.bottom);
    }).toPass({ timeout: 10_000 });

  await expectClear(button(page, "Settings"));
  await expectClear(tab(page, "Home"));
  await newReflection(page);
  await expectClear(button(page, "Back"));
  await expectClear(button(page, "Done"));
  await button(page, "Back").tap();
  await tab(page, "Home").tap();
  await button(page, "Reset").tap();
  await expectClear(button(page, "End"));
});

test("a launch on a connection that hangs opens every screen", async ({
  page,
  front,
}) => {
  front.hanging = true;
  await page.reload();
  await tab(page, "Breathe").tap();
  await expect(button(page, "Start")).toBeVisible();
});

test("a file that fails on the first visit is tried again, and only then is a track saved offline", async ({
  page,
  server,
}) => {
  test.slow();
  const front = await startFront(server.url);
  try {
    front.missing = "aacEncoder";
    const member = await server.signIn();
    await server.call("GET", "/sounds", member);
    await openSignedIn(page, front, member);
    await tab(page, "Sounds").tap();
    await button(page, /^Gentle rain,/).tap();
    await expect(page.getByText("Downloaded").last()).toBeVisible();
    await expect(page.getByText("Saved offline")).toHaveCount(0);

    front.missing = "";
    await expect(page.getByText("Saved offline").last()).toBeVisible({
      timeout: 60_000,
    });
  } finally {
    front.stop();
  }
  await page.reload();
  await tab(page, "Sounds").tap();
  await button(page, /^Gentle rain,.*Saved offline/).tap();
  await expect(button(page, "Pause")).toBeVisible();
});

test.describe("a new release", () => {
  test.use({ permissions: ["microphone"] });

  test("takes over at a later launch, while an old tab finishes its entry with a voice note", async ({
    page,
    context,
    server,
    front,
  }) => {
    test.slow();
    await newReflection(page);
    await bodyField(page).fill("Half written");
    await lookForRelease(page);
    const takenOver = page.evaluate(
      () =>
        new Promise((done) => {
          navigator.serviceWorker.oncontrollerchange = () => done();
        }),
    );
    front.release = 2;

    const later = await context.newPage();
    await later.goto(front.url);
    expect(await releaseOf(later)).toBe("1");
    await takenOver;
    await later.reload();
    expect(await releaseOf(later)).toBe("2");
    await tab(later, "Breathe").tap();
    await expect(button(later, "Start")).toBeVisible();

    await page.bringToFront();
    expect(await releaseOf(page)).toBe("1");
    await button(page, /^Record/).tap();
    await expect(page.getByText(/0:0[2-9]/)).toBeVisible();
    await button(page, "Stop recording").tap();
    await button(page, "Done").tap();
    await expect
      .poll(() => server.call("GET", "/reflections", front.member), {
        timeout: 30_000,
      })
      .toMatchObject({
        records: [{ body: "Half written", voiceStored: true }],
      });

    expect(await cachedReleases(page)).toEqual(["app-1", "app-2"]);
    await later.close();
    await page.reload();
    await expect.poll(() => cachedReleases(page)).toEqual(["app-2"]);
  });

  test("that arrives only in part is not used until it is whole", async ({
    page,
    front,
  }) => {
    Object.assign(front, { release: 2, missing: "lazyScreens" });
    await lookForRelease(page);
    await page.reload();
    expect(await releaseOf(page)).toBe("1");
    await tab(page, "Breathe").tap();
    await expect(button(page, "Start")).toBeVisible();

    await lookForRelease(page);
    front.missing = "";
    await lookForRelease(page);
    await page.reload();
    expect(await releaseOf(page)).toBe("2");
  });
});
