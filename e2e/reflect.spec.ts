import { aReflection, several } from "../server/__tests__/support/records";
import { expect, expectAccessible, test } from "./support/fixtures";
import {
  bodyField,
  crash,
  entry,
  newReflection,
  put,
  titleField,
} from "./support/journal";
import { button, openSignedIn, tab } from "./support/pages";

const onServer = async (server, member) =>
  (await server.call("GET", "/reflections", member)).records;

test("acceptance check 6: a reflection saved offline is local, then synced", async ({
  page,
  context,
  server,
  member,
}) => {
  await newReflection(page);
  await context.setOffline(true);
  await bodyField(page).fill("Above the clouds");
  await button(page, "Done").click();
  await expect(
    entry(page, "Above the clouds", "Local, not synced yet"),
  ).toBeVisible();
  expect(await onServer(server, member)).toEqual([]);

  await context.setOffline(false);
  await expect(entry(page, "Above the clouds", "Synced")).toBeVisible();
  expect(await onServer(server, member)).toMatchObject([
    { body: "Above the clouds" },
  ]);
  await expectAccessible(page);
});

test("the browser's Back saves, and any script comes back as typed", async ({
  page,
  server,
  member,
}) => {
  const body = "👩‍👩‍👧 مرحبا\n\n静かな夜 <script>alert(1)</script> 100% (*";
  await newReflection(page);
  await titleField(page).fill("Café");
  await bodyField(page).fill(body);
  await page.getByRole("radio", { name: "Good" }).click();
  await expectAccessible(page);
  await page.goBack();
  await expect(entry(page, "Café", "mood Good, Synced")).toBeVisible();
  expect(await onServer(server, member)).toMatchObject([
    { title: "Café", body, mood: 4 },
  ]);

  await page.getByLabel("Search", { exact: true }).fill("%%");
  await expect(page.getByText("No reflections match")).toBeVisible();
  await page.getByLabel("Search", { exact: true }).fill("cafe");
  await entry(page, "Café").click();
  await expect(bodyField(page)).toHaveValue(body);
  await page.goBack();
  await expect(entry(page, "Café")).toBeVisible();
});

test("text past the limit stays whole across Back and a reload, and syncs once shortened", async ({
  page,
  server,
  member,
}) => {
  const long = "word ".repeat(2100);
  await newReflection(page);
  await titleField(page).fill("Long");
  await bodyField(page).fill(long);
  await button(page, "Back").click();
  await expect(entry(page, "Long", "Draft on this device")).toBeVisible();

  await page.reload();
  await tab(page, "Reflect").click();
  await entry(page, "Long").click();
  await expect(bodyField(page)).toHaveValue(long);
  await expect(
    page.getByText(/10,500 \/ 10,000.*syncs once shortened/),
  ).toBeVisible();
  await expectAccessible(page);
  expect(await onServer(server, member)).toEqual([]);

  await bodyField(page).fill(long.slice(0, 10_000));
  await button(page, "Done").click();
  await expect(entry(page, "Long", "Synced")).toBeVisible();
});

test("a reload with unsaved text asks first, and saves meanwhile", async ({
  page,
  member: _,
}) => {
  await newReflection(page);
  await bodyField(page).click();
  await bodyField(page).fill("Almost gone");
  const asked = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(page.getByText("Synced", { exact: true }).last()).toBeVisible({
    timeout: 5000,
  });
  await expect(bodyField(page)).toHaveValue("Almost gone");
});

test("a tab that crashes a second after typing loses nothing", async ({
  page,
  context,
  server,
  member,
}) => {
  await newReflection(page);
  await bodyField(page).fill("The last sentence");
  await page.waitForTimeout(1000);
  await crash(page);

  await (await context.newPage()).goto(server.url);
  await expect
    .poll(() => onServer(server, member))
    .toMatchObject([{ body: "The last sentence" }]);
});

test("a second tab shows a draft, and leaves it to the tab that is typing", async ({
  page,
  context,
  server,
  member,
}) => {
  await newReflection(page);
  const second = await context.newPage();
  await bodyField(page).fill("One");
  await second.goto(server.url);
  await tab(second, "Reflect").tap();
  await expect(entry(second, "One")).toBeVisible();

  await bodyField(page).fill("One two");
  await button(page, "Done").tap();
  await expect(entry(second, "One two", "Synced")).toBeVisible();
  expect(await onServer(server, member)).toHaveLength(1);
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York", locale: "en-GB" });

  test("a reflection of 23:50 on the 7th keeps that date in London", async ({
    page,
    browser,
    server,
    member,
  }) => {
    await page.clock.setFixedTime("2026-01-08T04:50:00Z");
    await newReflection(page);
    await bodyField(page).fill("Late");
    await button(page, "Done").tap();
    await expect(entry(page, "Late", "7 Jan 2026, Synced")).toBeVisible();

    const london = await browser.newPage({ timezoneId: "Europe/London" });
    await openSignedIn(london, server, member);
    await tab(london, "Reflect").click();
    await entry(london, "Late", "7 Jan 2026, Synced").click();
    await expect(bodyField(london)).toHaveValue("Late");
    await expect(london.getByText("7 Jan 2026").last()).toBeVisible();
    await london.close();
  });
});

test("a search after scrolling starts at the top and keeps the focus, and a new reflection is in view", async ({
  page,
  server,
  member,
}) => {
  await put(
    server,
    member,
    "reflections",
    several(120, (index) =>
      aReflection({
        title: `Walk ${index}`,
        body: "Walked the dog by the river",
        createdAt: new Date(2026, 0, 200 - index).toISOString(),
      }),
    ),
  );
  await tab(page, "Reflect").tap();
  await entry(page, "Walk 0").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(entry(page, "Walk 5\\d").first()).toBeAttached({
      timeout: 100,
    });
  }).toPass({ intervals: [20] });

  const field = page.getByLabel("Search", { exact: true });
  await field.tap();
  await page.keyboard.type("river dog", { delay: 30 });
  await expect(field).toHaveValue("river dog");
  await expect(field).toBeFocused();
  await expect(entry(page, "Walk 0")).toBeInViewport();

  await button(page, "New").tap();
  await bodyField(page).fill("Tea");
  await button(page, "Done").tap();
  await expect(entry(page, "Tea")).toBeInViewport();
});

test("a pull brings what another device wrote", async ({
  page,
  context,
  server,
  member,
}) => {
  await put(
    server,
    member,
    "reflections",
    several(12, () => aReflection({ createdAt: "2026-01-01T08:00:00Z" })),
  );
  await tab(page, "Reflect").tap();
  await entry(page, "Morning").first().waitFor();
  await page.waitForLoadState("networkidle");
  await put(server, member, "reflections", [aReflection({ title: "Pulled" })]);

  const devtools = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: 200, y: 200 });
  for (let y = 220; y <= 400; y += 20) await touch("touchMove", { x: 200, y });
  await expect(page.getByLabel("Refreshing")).toBeVisible();
  await touch("touchEnd");
  await expect(entry(page, "Pulled")).toBeInViewport();
  await expect(page.getByLabel("Refreshing")).toBeHidden();
});

test("an open editor shows another tab's version, and clearing it asks first", async ({
  page,
  context,
  server,
  member,
}) => {
  await newReflection(page);
  await bodyField(page).fill("First");
  await button(page, "Done").tap();
  await entry(page, "First").tap();
  const second = await context.newPage();
  await second.goto(server.url);
  await tab(second, "Reflect").tap();
  await entry(second, "First").tap();
  await bodyField(second).fill("Second");
  await button(second, "Done").tap();
  await expect(bodyField(page)).toHaveValue("Second");

  await bodyField(page).fill("");
  await page.goBack();
  await expect(page.getByText("“Second” will be removed")).toBeVisible();
  await button(page, "Cancel").tap();
  await expect(bodyField(page)).toHaveValue("Second");
  await button(page, "Back").tap();
  await expect(entry(page, "Second", "Synced")).toBeVisible();
});
