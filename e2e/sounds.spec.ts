import { API_HEADER } from "../src/lib/product";
import { addEar, level, position } from "./support/ear";
import { expect, expectAccessible, test as base } from "./support/fixtures";
import { button, openSignedIn, tab } from "./support/pages";

const test = base.extend({
  member: async ({ page, server }, use) => {
    const member = await server.signIn();
    // A new server answers once it has made its tracks.
    await server.call("GET", "/sounds", member);
    await addEar(page);
    await openSignedIn(page, server, member);
    await tab(page, "Sounds").click();
    await use(member);
  },
});
test.slow();

const saved = (page) => page.getByText("Saved offline", { exact: true });

async function expectSound(page) {
  await expect.poll(() => level(page)).toBeGreaterThan(0.005);
  const before = await position(page);
  await expect.poll(() => position(page)).toBeGreaterThan(before);
}

async function skipTo(page, seconds) {
  await page.evaluate(`ear.element.currentTime = ${seconds}`);
}

test("acceptance check 8: a rain track played online replays offline, and an unplayed one is available when online", async ({
  page,
  context,
  server,
  member,
}) => {
  await expect(
    button(page, "Rain on the roof, 1:00 loop, Premium, locked"),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, "Gentle rain, 1:00 loop").click();
  await expectSound(page);
  await expect(saved(page)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("switch", { name: "Loop" }).click();
  await skipTo(page, 58);
  await expect(button(page, "Play")).toBeVisible();
  await expect
    .poll(async () => (await server.call("GET", "/sessions", member)).records)
    .toMatchObject([
      { kind: "sound", soundId: "gentle-rain", completed: true },
    ]);
  await button(page, "Close").click();

  await context.setOffline(true);
  await expect(
    button(page, "Ocean waves, 1:00 loop, Available when online"),
  ).toBeVisible();
  expect(await level(page)).toBe(0);
  await button(page, "Gentle rain, 1:00 loop, Saved offline").click();
  await expectSound(page);
});

test("a cached track plays after a cold start with the API unreachable, until the cache is cleared", async ({
  page,
  server,
  member: _,
}) => {
  await button(page, /^Gentle rain,/).click();
  await expectSound(page);
  await expect(saved(page)).toBeVisible();

  await page.route(/\/(sounds|rituals|entitlement|sessions)\b/, (route) =>
    route.abort(),
  );
  await page.goto(server.url);
  await button(page, "Play Gentle rain").click();
  await expectSound(page);
  await tab(page, "Sounds").click();
  await expect(
    button(page, "Ocean waves, 1:00 loop, Available when online"),
  ).toBeVisible();
  await expectSound(page);

  await button(page, "Pause Gentle rain").click();
  await button(page, "Settings").click();
  await expect(page.getByText(/^1 sound, [\d.]+ MB$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Clear audio cache").click();
  await expect(page.getByText("Empty", { exact: true })).toBeVisible();
  expect(
    await page.evaluate(
      async () => (await (await caches.open("sounds")).keys()).length,
    ),
  ).toBe(0);
});

test("a track plays before its download ends, and a refused link is renewed", async ({
  page,
  member: _,
}) => {
  let refused = 0;
  await page.route(/\/audio\?/, async (route) => {
    if (route.request().resourceType() !== "media") return;
    if (refused++ > 0) return route.continue();
    await route.continue({
      url: route
        .request()
        .url()
        .replace(/expires=\d+/, "expires=1"),
    });
  });
  await button(page, /^Ocean waves,/).click();
  await expectSound(page);
  expect(refused).toBeGreaterThan(1);
  await expect(page.getByText("Not on this device yet")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("a stream that hangs says so, and then recovers", async ({
  page,
  member: _,
}) => {
  let hanging = true;
  await page.route(/\/audio\?/, (route) => hanging || route.continue());
  await button(page, /^Ocean waves,/).click();
  await expect(page.getByText(/isn't coming through/)).toBeInViewport({
    timeout: 20_000,
  });
  hanging = false;
  await expect(page.getByText("Nature · 1:00 loop")).toBeVisible({
    timeout: 30_000,
  });
  await expectSound(page);
});

test("an unreachable track leaves the rain and its timer on, and a failure on Home is in view", async ({
  page,
  server,
  member: _,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await button(page, /^Gentle rain,/).click();
  await expect(saved(page)).toBeVisible();
  await page.getByRole("radio", { name: "15 min" }).click();
  await button(page, "Close").click();
  await page.route(/\/sounds\/.*\/url/, (route) => route.abort());
  const notice = page.getByText(/^The server can't be reached/);
  await button(page, /^Ocean waves,/).click();
  await expect(notice).toBeVisible();
  await expect(button(page, /Gentle rain, Playing, Timer ends/)).toBeVisible();
  await expectSound(page);

  await page.evaluate(() => caches.delete("sounds"));
  await page.goto(server.url);
  await button(page, "Play Gentle rain").click();
  await expect(notice).toBeInViewport({ ratio: 1 });
});

test("a sound asks Safari to go on when locked, wakes a suspended context, and obeys the lock screen", async ({
  page,
  member: _,
}) => {
  // Chromium has no audio session, and a test can't press its media keys.
  await page.evaluate(`
    Object.defineProperty(navigator, "audioSession", { value: { type: "auto" } });
    window.lockScreen = {};
    navigator.mediaSession.setActionHandler = (action, handler) => (lockScreen[action] = handler);
    undefined`);
  await button(page, /^White noise,/).click();
  await expectSound(page);
  expect(await page.evaluate("navigator.audioSession.type")).toBe("playback");

  await page.evaluate("ear.analyser.context.suspend()");
  await expectSound(page);

  await page.evaluate("lockScreen.pause()");
  await expect(button(page, "Play")).toBeVisible();
  await expect.poll(() => level(page)).toBeLessThan(0.0001);
  await page.evaluate("lockScreen.play()");
  await expect(button(page, "Pause")).toBeVisible();
  await expectSound(page);
});

test("a download that gets a 503 is tried again", async ({
  page,
  member: _,
}) => {
  let downloads = 0;
  await page.route(/\/audio\?/, (route) =>
    route.request().resourceType() === "media" || downloads++ > 0
      ? route.continue()
      : route.fulfill({ status: 503 }),
  );
  await button(page, /^Ocean waves,/).click();
  await expect(saved(page)).toBeVisible({ timeout: 20_000 });
  expect(downloads).toBe(2);
});

test("a timer repeats a track with Loop off, and one that ran out overnight doesn't silence the next", async ({
  page,
  member: _,
}) => {
  await button(page, /^White noise,/).click();
  await expect(saved(page)).toBeVisible();
  await page.getByRole("switch", { name: "Loop" }).click();
  await page.getByRole("radio", { name: "15 min" }).click();
  await skipTo(page, 59);
  await expect.poll(() => position(page)).toBeLessThan(30);
  await expectSound(page);

  await button(page, "Pause").click();
  await button(page, "Close").click();
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 8 * 3_600_000;
  });
  await button(page, /^Gentle rain,/).click();
  await expect(page.getByRole("radio", { name: "Off" })).toBeChecked();
  await expectSound(page);
});

test("the rain gives way to a voice note's recording and playing", async ({
  page,
  context,
  member: _,
}) => {
  await context.grantPermissions(["microphone"]);
  const rainStops = () => expect.poll(() => level(page)).toBeLessThan(0.0001);
  const rainFalls = () => expect.poll(() => level(page)).toBeGreaterThan(0.005);
  await button(page, /^Gentle rain,/).click();
  await rainFalls();
  await button(page, "Close").click();
  await tab(page, "Reflect").click();
  await button(page, "New").click();
  await button(page, "Record").click();
  await rainStops();
  await expect(page.getByRole("timer")).toContainText(/0:0[5-9]/);
  await button(page, "Stop recording").click();
  await rainFalls();
  await button(page, "Play voice note").click();
  await rainStops();
  await rainFalls();
});

test("a loop has no gap at its seam", async ({ page, member: _ }) => {
  await button(page, /^White noise,/).click();
  await expect.poll(() => page.evaluate("ear.element?.src")).toMatch(/^blob:/);
  await button(page, "Pause").click();
  await skipTo(page, 57);
  await button(page, "Play").click();

  const quietest = await page.evaluate<number>(`new Promise((done) => {
    let quietest = 1;
    const timer = setInterval(() => {
      const at = ear.element.currentTime;
      if (at > 30 && at < 59) return;
      const samples = ear.samples();
      for (let start = 0; start < samples.length; start += 64)
        quietest = Math.min(quietest, Math.max(...samples.subarray(start, start + 64).map(Math.abs)));
      if (at < 1 || at > 30) return;
      clearInterval(timer);
      done(quietest);
    }, 100);
  })`);
  expect(quietest).toBeGreaterThan(0.005);
});

test("the player works by keyboard, and the sleep timer stops it", async ({
  page,
  member: _,
}) => {
  await button(page, /^White noise,/).press("Enter");
  await expectSound(page);
  expect(
    await page.evaluate(() => navigator.mediaSession.metadata?.title),
  ).toBe("White noise");

  const volume = page.getByRole("slider", { name: "Volume" });
  await volume.press("Home");
  await expect.poll(() => level(page)).toBeLessThan(0.0001);
  await volume.press("End");
  await expectSound(page);

  await page.getByRole("radio", { name: "15 min" }).press("Space");
  await expect(page.getByText(/^Fades out at/)).toBeVisible();
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 15 * 60_000;
  });
  await expect(button(page, "Play")).toBeVisible();
  await expect(page.getByRole("radio", { name: "Off" })).toBeChecked();
  await expect.poll(() => level(page)).toBe(0);
});

test("acceptance check 7: a premium ritual opens the paywall, and plays after a purchase", async ({
  page,
  server,
  member,
}) => {
  await tab(page, "Breathe").click();
  await button(page, /^Long exhale.*premium/).click();
  await expect(page.getByRole("radio", { name: /for 30 days/ })).toHaveCount(2);
  await expect(page.getByText(/takes no payment/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Buy").click();
  await expect(page.getByText("Inhale", { exact: true }).first()).toBeVisible();
  await expect(page.getByText(/^Long exhale · /)).toBeVisible();
  expect(await server.call("GET", "/entitlement", member)).toMatchObject({
    status: "active",
  });
});

test("a premium track plays after a purchase, and Close returns to the list", async ({
  page,
  member: _,
}) => {
  await button(page, /^Rain on the roof,/).click();
  await button(page, "Buy").click();
  await expectSound(page);
  await button(page, "Close").click();
  await expect(button(page, "Pink noise, 1:00 loop, Premium")).toBeVisible();
});

test("the paywall goes on when another device buys, and opens again if the server refuses a track", async ({
  page,
  server,
  member,
}) => {
  await button(page, /^Rain on the roof,/).click();
  await expect(button(page, "Buy")).toBeEnabled();
  await page.request.put(`${server.url}/entitlement`, {
    headers: { authorization: `Bearer ${member.token}` },
    data: { productId: "premium_monthly" },
  });
  await expect(button(page, "Pause")).toBeVisible({ timeout: 20_000 });
  await button(page, "Close").click();

  const headers = { [API_HEADER]: "1" };
  await page.route(/\/entitlement$/, (route) =>
    route.fulfill({ headers, contentType: "application/json", body: "null" }),
  );
  await page.route(/\/url$/, (route) =>
    route.fulfill({
      headers,
      status: 403,
      json: { code: "premium_required", message: "This sound needs Premium." },
    }),
  );
  await button(page, "Pink noise, 1:00 loop, Premium").click();
  await expect(page.getByText("Unlock Pink noise")).toBeVisible();
});
