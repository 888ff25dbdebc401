import { join } from "node:path";

import Database from "better-sqlite3";

import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, entry, newReflection } from "./support/journal";
import { leaveAndReturn, lockAtOnce } from "./support/lock";
import { button, signInAs, tab } from "./support/pages";

const databases = (page) =>
  page.evaluate(async () =>
    (await indexedDB.databases()).map(({ name }) => name),
  );

const expectOnServer = (server, member) =>
  expect
    .poll(
      async () => (await server.call("GET", "/reflections", member)).records,
    )
    .toMatchObject([{ body: "By the river" }]);

test.beforeEach(async ({ page, server, member }) => {
  await newReflection(page);
  await bodyField(page).fill("By the river");
  await button(page, "Done").click();
  await expectOnServer(server, member);
  await tab(page, "Home").click();
});

test("entries of an account that the server lost are brought into the address's new one", async ({
  page,
  server,
  member: { user },
}) => {
  // As a backup from before the member joined would leave it.
  const db = new Database(join(server.dataDir, "database.sqlite"));
  db.prepare("delete from tokens where user_id = ?").run(user.id);
  db.prepare("delete from users where id = ?").run(user.id);
  db.close();

  await leaveAndReturn(page);
  await signInAs(page, server, user.email);
  await button(page, "Skip").click();
  await expect(page.getByText(/this device has 1 entry/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Bring into this account").tap();
  await tab(page, "Reflect").click();
  await expect(entry(page, "By the river")).toBeVisible();
  await expectOnServer(server, await server.signIn(user.email));
  expect(await databases(page)).not.toContain(`account-${user.id}`);
});

test("after Forgot PIN, a deletion elsewhere deletes this browser's database", async ({
  page,
  server,
  member,
}) => {
  await lockAtOnce(page);
  await leaveAndReturn(page);
  await button(page, "Forgot PIN").click();
  await button(page, "Sign out").click();
  await expect(() =>
    expect(server.call("GET", "/account", member)).rejects.toThrow("401"),
  ).toPass();
  expect(await databases(page)).toContain(`account-${member.user.id}`);

  await server.call(
    "DELETE",
    "/account",
    await server.signIn(member.user.email),
  );
  await page.reload();
  await expect.poll(() => databases(page)).toEqual(["device"]);
});

test("other devices are signed out, and a sign-out that the server doesn't confirm keeps the journal", async ({
  page,
  context,
  server,
  member: { user },
}) => {
  const lost = await server.signIn(user.email);
  await button(page, "Settings").click();
  await button(page, "Sign out other devices").click();
  await expectAccessible(page);
  await button(page, "Sign them out").click();
  await expect(page.getByText(/other devices are signed out/)).toBeVisible();
  await expect(server.call("GET", "/account", lost)).rejects.toThrow("401");

  await context.route("**/reflections*", (route) => route.abort());
  await button(page, "Sign out").click();
  await expect(page.getByText(/couldn't confirm your entries/)).toBeVisible();
  await page.goto(server.url);
  await signInAs(page, server, user.email);
  await button(page, "Skip").click();
  await tab(page, "Reflect").click();
  await expect(entry(page, "By the river")).toBeVisible();
});
