import { LEAD_IN_MS } from "../src/lib/breathing/score";
import { expect, expectAccessible, test } from "./support/fixtures";
import { flipInGuidance, setLocked, watchTones } from "./support/tones";
import { lockAtOnce, lockScreen } from "./support/lock";
import { button, tab } from "./support/pages";

test.beforeEach(({ page }) => watchTones(page));

/** Seconds since the first breath of the tone file that is playing. */
const tonesAt = async (page) =>
  (await page.evaluate(() => window.audio?.currentTime ?? 0)) -
  LEAD_IN_MS / 1000;
const reach = (page, seconds) =>
  expect
    .poll(() => tonesAt(page), {
      timeout: (seconds + 20) * 1000,
      intervals: [100],
    })
    .toBeGreaterThan(seconds);
const isPlaying = (page, name = "audio") =>
  expect.poll(() => page.evaluate(`!${name}.paused`));

async function start(page) {
  await flipInGuidance(page, "Keep going when locked");
  await button(page, /^Even/).tap();
  await page.getByRole("radio", { name: "1 min", exact: true }).tap();
  await page.evaluate("window.audio = null");
  await button(page, "Start").tap();
  await reach(page, -2.9);
}

test("hidden, with no timers, the tones go on, are joined at the right place, and complete one Session", async ({
  page,
  server,
  member,
}) => {
  test.setTimeout(150_000);
  await start(page);
  await setLocked(page, true);
  await reach(page, 15.5);
  await setLocked(page, false);
  await expect(page.getByRole("alert")).toHaveText("Exhale, 5 seconds");
  await expect(page.getByRole("timer")).toHaveText(/^0:4\d left/);

  await setLocked(page, true);
  await reach(page, 60.5);
  await isPlaying(page).toBe(false);
  // No timer has run since before the end, so this is what was saved without one.
  await page.reload();
  await expect
    .poll(async () => (await server.call("GET", "/sessions", member)).records)
    .toMatchObject([{ ritualId: "even", durationS: 60, completed: true }]);
  await tab(page, "Home").tap();
  await expect(page.getByText("Streak: 1 day")).toBeVisible();
});

test("the lock screen pauses the tones and the rain, and its Play counts in to the same breath", async ({
  page,
  member: _,
}) => {
  test.slow();
  await tab(page, "Sounds").tap();
  await button(page, /^Gentle rain/).tap({ timeout: 90_000 });
  await expect(button(page, "Pause")).toBeVisible();
  await reach(page, -3.9);
  await page.evaluate("void (window.rain = audio)");
  await button(page, "Close").tap();
  await start(page);
  await setLocked(page, true);
  await reach(page, 12.3);
  expect(await page.evaluate("navigator.mediaSession.metadata.title")).toBe(
    "Breathing",
  );

  await page.evaluate("window.tones = audio; remote.pause()");
  await isPlaying(page).toBe(false);
  await isPlaying(page, "rain").toBe(false);
  await page.evaluate("remote.play()");
  await isPlaying(page, "rain").toBe(true);
  await page.evaluate("void (window.audio = tones)");
  await expect.poll(() => tonesAt(page)).toBeLessThan(0);
  await reach(page, 0.5);
  await setLocked(page, false);
  await expect(page.getByRole("alert")).toHaveText("Inhale, 5 seconds");

  await button(page, "Sound").tap();
  await page.getByRole("radio", { name: "15 min" }).tap();
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Pause" }).tap();
  await isPlaying(page, "rain").toBe(false);
  await isPlaying(page).toBe(true);
});

test("when the system pauses the tones, as for a call, the session pauses, and a reload then saves it that far", async ({
  page,
  server,
  member,
}) => {
  await start(page);
  await setLocked(page, true);
  await reach(page, 5.5);
  await page.evaluate("audio.pause()");
  await setLocked(page, false);
  await expect(page.getByText(/^Stopped at 0:0[5-8]\. A call/)).toBeVisible();
  await page.waitForTimeout(3000);
  const durationS = expect.closeTo(await tonesAt(page), -0.35);
  page.once("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(
    page.getByText(/^Your interrupted session was saved: 0:0[5-8]/),
  ).toBeVisible();
  await expect
    .poll(async () => (await server.call("GET", "/sessions", member)).records)
    .toMatchObject([{ durationS, completed: false }]);
});

test("Easier in a hold skips the tones to the exhale, and a new file takes over while hidden", async ({
  page,
  member: _,
}) => {
  await flipInGuidance(page, "Keep going when locked");
  await tab(page, "Home").tap();
  await button(page, "Reset").tap();
  await reach(page, 5);
  const oldFile = await page.evaluate("audio.src");
  await button(page, "Easier").tap();
  await expect(page.getByRole("alert")).toHaveText("Exhale, 8 seconds");
  await setLocked(page, true);
  expect(await tonesAt(page)).toBeCloseTo(11.5, -0.3);

  // The new file begins with the next breath, which has no hold.
  await expect.poll(() => page.evaluate("audio.src")).not.toBe(oldFile);
  await reach(page, 4.3);
  expect(await page.evaluate("[audio.volume, audio.muted]")).toEqual([
    0.8,
    false,
  ]);
  await setLocked(page, false);
  await expect(page.getByText("Exhale", { exact: true })).toBeVisible();
});

test("behind the app lock it goes on, and pauses without the PIN", async ({
  page,
  member: _,
}) => {
  await lockAtOnce(page);
  await start(page);
  await setLocked(page, true);
  await reach(page, 1);
  await setLocked(page, false);
  await expect(lockScreen(page)).toBeVisible();
  await isPlaying(page).toBe(true);
  await expectAccessible(page);
  await button(page, "Pause").tap();
  await isPlaying(page).toBe(false);
});

test("a browser that refuses to play says so, and the session carries on", async ({
  page,
  member: _,
}) => {
  await flipInGuidance(page, "Keep going when locked");
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = () =>
      Promise.reject(new DOMException("", "NotAllowedError"));
  });
  await button(page, "Start").tap();
  await expect(page.getByText(/^The tones couldn't be played/)).toBeVisible();
  await expect(page.getByRole("alert")).toHaveText("Inhale, 4 seconds");
});
