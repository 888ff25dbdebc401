import { addEar, level, position } from "./support/ear";
import { expect, test } from "./support/fixtures";
import { button, openSignedIn, tab } from "./support/pages";

/** Makes Chromium's audio behave as iOS Safari's is reported to. */
const AS_AN_IPHONE = `(() => {
  delete Navigator.prototype.vibrate;
  navigator.audioSession = { type: "auto" };
  const media = HTMLMediaElement.prototype;

  // Nothing but the metadata loads before a play.
  const { get } = Object.getOwnPropertyDescriptor(media, "readyState");
  const waits = (element) => element.paused && element.played.length === 0;
  Object.defineProperty(media, "readyState", {
    get() { return waits(this) ? Math.min(1, get.call(this)) : get.call(this); },
  });
  const { addEventListener } = media;
  media.addEventListener = function (type, listener, options) {
    const needsData = ["loadeddata", "canplay", "canplaythrough", "seeked"].includes(type);
    addEventListener.call(this, type, (event) => (needsData && waits(this)) || listener(event), options);
  };

  // A volume is taken, and put back in the next task.
  const volume = Object.getOwnPropertyDescriptor(media, "volume");
  Object.defineProperty(media, "volume", {
    get: volume.get,
    set(level) {
      volume.set.call(this, level);
      setTimeout(() => volume.set.call(this, 1));
    },
  });
})()`;

test.beforeEach(async ({ page, server }) => {
  await page.addInitScript(AS_AN_IPHONE);
  await addEar(page);
  await openSignedIn(page, server, await server.signIn());
});

test("tones start, play through Silent mode, and leave their volume to the side buttons", async ({
  page,
}) => {
  await button(page, "Reset").tap();
  await expect(page.getByText(/other music/i)).toBeVisible();
  await button(page, "Play soft tones").tap();
  await expect.poll(() => page.evaluate("ear.element?.paused")).toBe(false);
  const start = await position(page);
  await expect.poll(() => position(page)).toBeGreaterThan(start + 1);
  expect(await page.evaluate("navigator.audioSession.type")).toBe("playback");

  await button(page, "Guidance").tap();
  await expect(page.getByText(/^Use the side buttons/)).toBeVisible();
  await expect(page.getByRole("slider")).toHaveCount(0);
});

test("a sound keeps its slider, which works through a gain", async ({
  page,
}) => {
  test.slow();
  await tab(page, "Sounds").tap();
  await button(page, /^Gentle rain,/).tap({ timeout: 60_000 });
  await expect.poll(() => level(page)).toBeGreaterThan(0.005);
  const loud = await level(page);
  await page.getByRole("slider", { name: "Volume" }).fill("10");
  await expect.poll(() => level(page)).toBeLessThan(loud / 2);
});
