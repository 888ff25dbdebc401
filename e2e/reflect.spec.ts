import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, entry, newReflection, titleField } from "./support/journal";
import { button, tab } from "./support/pages";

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
