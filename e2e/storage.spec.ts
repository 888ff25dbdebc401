import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { bodyField, entry, logMood, newReflection } from "./support/journal";
import { button, tab } from "./support/pages";

const storesOf = async (page, { user }) =>
  (
    await page.evaluate(async () => [
      ...(await indexedDB.databases()).map(({ name }) => name),
      ...(await caches.keys()),
    ])
  ).filter((name) => name.includes(user.id));

test("a deleted account's database is deleted, also with a second tab open", async ({
  page,
  context,
  server,
  member,
}) => {
  await logMood(page, "Good");
  const other = await context.newPage();
  await other.goto(server.url);
  await expect(other.getByText("Streak: 1 day")).toBeVisible();
  expect(await storesOf(page, member)).not.toEqual([]);

  await server.call("DELETE", "/account", member);
  await page.reload();
  for (const each of [page, other])
    await expect(each.getByLabel("Email", { exact: true })).toBeVisible();
  await expect.poll(() => storesOf(page, member)).toEqual([]);
  await other.reload();
  await expect(other.getByLabel("Email", { exact: true })).toBeVisible();
  expect(await storesOf(other, member)).toEqual([]);
});

test("a save that another tab holds up says so within seconds, and keeps its text", async ({
  page,
  context,
  server,
  member,
}) => {
  test.slow();
  await logMood(page, "Good");
  const other = await context.newPage();
  await other.goto(`${server.url}/health`);
  await other.evaluate(`new Promise((holding) => {
    indexedDB.open("account-${member.user.id}").onsuccess = ({ target }) => {
      const store = target.result.transaction("entries", "readwrite").objectStore("entries");
      const keepOpen = () => (store.count().onsuccess = () => setTimeout(holding) && keepOpen());
      keepOpen();
    };
  })`);

  await page.bringToFront();
  await page.reload();
  await newReflection(page);
  await bodyField(page).fill("Worth keeping");
  await button(page, "Done").click();
  await expect(page.getByText(/storage isn't answering/).first()).toBeVisible({
    timeout: 15_000,
  });
  await expect(button(page, "Done")).not.toHaveAttribute("aria-busy", "true");
  await expect(bodyField(page)).toHaveValue("Worth keeping");

  await other.close();
  await button(page, "Done").click();
  await expect(entry(page, "Worth keeping", "Synced")).toBeVisible();
});

test("the first save asks the browser not to evict it", async ({
  page,
  member: _member,
}) => {
  await page.evaluate(`{
    const persist = navigator.storage.persist.bind(navigator.storage);
    window.asked = 0;
    navigator.storage.persist = () => (window.asked++, persist());
    undefined;
  }`);
  await logMood(page, "Good");
  await logMood(page, "Great");
  expect(await page.evaluate("asked")).toBe(1);
});

test("a database that the first release made opens whole", async ({
  page,
  server,
}) => {
  const { databases, keychain } = JSON.parse(
    readFileSync("src/app/__tests__/samples/device-1.json", "utf8"),
  );
  // The sample's token means nothing to this server.
  await page.route("**/*", (route) =>
    route.request().headers().authorization ? route.abort() : route.continue(),
  );
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    async ([databases, credentials]) => {
      localStorage.setItem("credentials", credentials);
      for (const [name, rows] of Object.entries<object>(databases)) {
        const request = indexedDB.open(name, 1);
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore("entries");
          for (const [key, text] of Object.entries(rows)) store.put(text, key);
        };
        await new Promise((done) => (request.onsuccess = done));
        request.result.close();
      }
    },
    [databases, keychain.credentials],
  );
  await page.goto(server.url);
  await tab(page, "Reflect").click();
  await expect(entry(page, "Kept", "Synced")).toBeVisible();
  await expect(page.getByText(/couldn't be read|didn't load/)).toHaveCount(0);
});
