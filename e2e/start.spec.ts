import { expect, test } from "./support/fixtures";
import { button, openSignedIn, tab } from "./support/pages";

test.use({ serviceWorkers: "block" });

test("the page and what it loads are at most 290 KB, and Reset pulses with nothing more", async ({
  page,
  server,
}) => {
  const html = await (await fetch(server.url)).text();
  await page.route(
    ({ pathname }) => pathname.endsWith(".js") && !html.includes(pathname),
    (route) => route.abort(),
  );
  await page.addInitScript(() => {
    navigator.vibrate = () => (window.pulsed = true);
  });
  await openSignedIn(page, server, await server.signIn());
  await button(page, "Reset").tap();
  await page.waitForFunction(() => window.pulsed);

  const bytes = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance
      .getEntries()
      .reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0);
  });
  expect(bytes).toBeGreaterThan(100_000);
  expect(bytes).toBeLessThanOrEqual(290_000);
});

test("a screen or a sheet that can't be fetched says so, and Retry brings it", async ({
  page,
  server,
}) => {
  await page.route(/lazyScreens/, (route) => route.abort());
  await openSignedIn(page, server, await server.signIn());
  const message = page
    .getByText(/couldn't be loaded/)
    .filter({ visible: true });
  await tab(page, "Breathe").tap();
  await expect(message).toBeVisible();
  await tab(page, "Home").tap();
  await button(page, "Reset").tap();
  await button(page, "Guidance").tap();
  await expect(message).toBeVisible();

  await page.unrouteAll();
  await page.getByRole("dialog").getByRole("button", { name: "Retry" }).tap();
  await expect(page.getByRole("radio", { name: "Sparse" })).toBeVisible();
});
