import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "./support/fixtures";
import { bodyField, newReflection } from "./support/journal";
import { button, tab } from "./support/pages";

/** Real touches on one place, 150 ms apart, whatever comes to be there. */
async function tapQuickly(control, times = 2) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const taps = [];
  for (let tap = 0; tap < times; tap++) {
    taps.push(page.touchscreen.tap(x + width / 2, y + height / 2));
    await sleep(150);
  }
  await Promise.all(taps);
}

/** Taps twice. Nothing in the app but `control` may be clicked, so this holds wherever the next screen has its own controls. */
async function doubleTap(control) {
  await control.tap({ trial: true });
  const strays = await control.evaluateHandle((element) => {
    const clicked = [];
    document.addEventListener(
      "click",
      ({ target }) => {
        if (!element.contains(target) && target.matches("body > * *"))
          clicked.push(target.outerHTML.slice(0, 200));
      },
      true,
    );
    return clicked;
  });
  await tapQuickly(control);
  expect(await strays.jsonValue()).toEqual([]);
}

const stored = (server, member, path) =>
  expect.poll(async () => (await server.call("GET", path, member)).records);

test("a double tap on Start, Pause, End or Done is one action", async ({
  page,
  server,
  member,
}) => {
  await tab(page, "Breathe").tap();
  await doubleTap(button(page, "Start"));
  await expect(page.getByText("Hold", { exact: true })).toBeVisible();
  // A session that ends in its first 5 s isn't kept.
  await page.waitForTimeout(1500);
  await doubleTap(button(page, "Pause"));
  await expect(button(page, "Resume")).toBeVisible();
  await doubleTap(button(page, "End"));
  await doubleTap(button(page, "End and save"));
  await doubleTap(button(page, "Done"));
  await expect(button(page, "Start")).toBeVisible();
  await stored(server, member, "/sessions").toHaveLength(1);
});

test("a double tap on Save, or on a reflection's Done, saves once", async ({
  page,
  server,
  member,
}) => {
  await doubleTap(page.getByLabel(/Good/));
  await doubleTap(button(page, "Save"));
  await expect(button(page, "Reset")).toBeVisible();

  await newReflection(page);
  await bodyField(page).fill("Once");
  await doubleTap(button(page, "Done"));
  await expect(button(page, /^Once/)).toBeVisible();
  await stored(server, member, "/reflections").toHaveLength(1);
  await stored(server, member, "/moods").toHaveLength(1);
});

test("a double tap on a track plays it, and one on Buy buys once", async ({
  page,
  member: _,
}) => {
  test.slow();
  let purchases = 0;
  page.on("request", (request) => {
    if (request.method() === "PUT" && request.url().endsWith("/entitlement"))
      purchases++;
  });
  await tab(page, "Sounds").tap();
  await doubleTap(button(page, /^Gentle rain/));
  await expect(button(page, "Pause")).toBeVisible();
  await doubleTap(button(page, "Close"));

  await tab(page, "Breathe").tap();
  await doubleTap(button(page, /^Long exhale/));
  await doubleTap(button(page, /^Buy/));
  await expect(button(page, /^Buy/)).toBeHidden();
  expect(purchases).toBe(1);
});

test("a second tap reaches neither a dialog nor what it covered", async ({
  page,
  member: _,
}) => {
  await doubleTap(button(page, "Settings"));
  await doubleTap(button(page, "Delete account"));
  await doubleTap(button(page, "Cancel"));
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("quick taps on a stepper all count", async ({ page, member: _ }) => {
  await tab(page, "Breathe").tap();
  await button(page, /^My pace/).tap();
  await button(page, /^Buy/).tap();
  await button(page, "Adjust").tap();
  await tapQuickly(button(page, /inhale/i).last(), 4);
  await expect(page.getByLabel("Inhale seconds", { exact: true })).toHaveValue(
    "4.4",
  );
});

test("quick taps on a month's arrow all count", async ({
  page,
  server,
  member,
}) => {
  const now = new Date();
  const monthsAgo = (count) =>
    new Date(now.getFullYear(), now.getMonth() - count, 15);
  const mood = { id: randomUUID(), mood: 3, createdAt: monthsAgo(6) };
  await server.call("PUT", "/moods", { ...member, data: { records: [mood] } });
  await page.reload();
  await tab(page, "Insights").tap();
  await tapQuickly(button(page, "Previous month"), 4);
  await expect(
    page.getByText(
      monthsAgo(4).toLocaleString("en", { month: "long", year: "numeric" }),
      { exact: true },
    ),
  ).toBeVisible();
});
