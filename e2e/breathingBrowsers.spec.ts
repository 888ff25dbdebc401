import { expect, expectAccessible, test } from "./support/fixtures";
import { button, openSignedIn, tab } from "./support/pages";

// Chromium stands in for each browser here, with what that browser tells a page about itself.

test.describe("as Firefox on Android", () => {
  test.use({
    userAgent:
      "Mozilla/5.0 (Android 14; Mobile; rv:140.0) Gecko/140.0 Firefox/140.0",
  });

  test("a notice offers tones, and without them the dim screen has a ring that breathes", async ({
    page,
    member: _,
  }) => {
    await button(page, "Reset").tap();
    await expect(page.getByText("This browser has no haptics.")).toBeVisible();
    await button(page, "Circle only").tap();
    await button(page, "Screen dim").tap();
    const ring = page.getByTestId("ring");
    const { width } = await ring.boundingBox();
    await expect
      .poll(async () => Math.abs((await ring.boundingBox()).width - width), {
        timeout: 20_000,
      })
      .toBeGreaterThan(10);

    await button(page, "Show controls").tap();
    await expect(page.getByText(/^\d:\d\d left$/)).toBeVisible();
    await expectAccessible(page);
    await expect(page.getByText(/left$/)).toBeHidden();
    await expect(ring).toBeVisible();
  });
});

for (const [version, standalone, offered] of [
  ["18_3_1", true, true],
  ["18_4", true, false],
  ["17_5", false, false],
] as const) {
  test.describe(`as iOS ${version}, ${standalone ? "installed" : "in Safari"}`, () => {
    test.use({
      userAgent: `Mozilla/5.0 (iPhone; CPU iPhone OS ${version} like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148`,
    });

    test(`the offers say that music will stop, and Keep going when locked is ${offered ? "" : "not "}offered`, async ({
      page,
      server,
    }) => {
      await page.addInitScript((installed) => {
        delete Navigator.prototype.vibrate;
        navigator.audioSession = { type: "auto" };
        navigator.standalone = installed;
      }, standalone);
      await openSignedIn(page, server, await server.signIn());
      const caveat = page.getByText(/Silent mode, and other music will stop/);
      const offer = page.getByRole("switch", {
        name: "Keep going when locked",
      });

      await tab(page, "Breathe").tap();
      await page.getByRole("switch", { name: "For sleep" }).tap();
      await button(page, "Start").tap();
      await expect(caveat).toBeVisible();
      await expect(offer).toHaveCount(Number(offered));
      await button(page, "Cancel").tap();

      await tab(page, "Home").tap();
      await button(page, "Reset").tap();
      await expect(caveat).toBeVisible();
      await button(page, "Circle only").tap();
      await expect(caveat).toBeHidden();
      await expect(offer).toHaveCount(Number(offered));
    });
  });
}
