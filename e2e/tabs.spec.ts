import { expect, test } from "./support/fixtures";
import { bodyField, entry, newReflection } from "./support/journal";
import {
  enterPin,
  leaveAndReturn,
  lockAtOnce,
  lockScreen,
} from "./support/lock";
import { button, signInAs, tab } from "./support/pages";

async function secondTab(context, server) {
  const page = await context.newPage();
  await page.goto(server.url);
  await tab(page, "Home").waitFor();
  return page;
}

async function write(page, text) {
  await newReflection(page);
  await bodyField(page).fill(text);
  await button(page, "Done").click();
  await entry(page, text).waitFor();
}

test("neither of two tabs erases the other's records", async ({
  page,
  context,
  server,
  member,
}) => {
  const other = await secondTab(context, server);
  // Left unanswered, since refusals would use up an entry's three tries in ten seconds.
  await context.route("**/reflections*", () => {});
  await Promise.all([write(page, "From one"), write(other, "From two")]);
  await expect(entry(page, "From two")).toBeVisible();
  await expect(entry(other, "From one")).toBeVisible();

  await context.unrouteAll();
  await page.reload();
  await tab(page, "Reflect").click();
  await expect(entry(page, "From one")).toBeVisible();
  await expect(entry(page, "From two")).toBeVisible();
  await expect
    .poll(async () =>
      (await server.call("GET", "/reflections", member)).records
        .map(({ body }) => body)
        .sort(),
    )
    .toEqual(["From one", "From two"]);
});

test("signing out closes both tabs, and signing in again brings everything back", async ({
  page,
  context,
  server,
  member,
}) => {
  const other = await secondTab(context, server);
  await write(other, "Kept on the server");
  await button(page, "Settings").click();
  await expect
    .poll(
      async () => (await server.call("GET", "/reflections", member)).records,
    )
    .toHaveLength(1);
  await expect(page.getByText("Nothing waiting to sync")).toBeVisible();
  await button(page, "Sign out").click();
  await expect(button(other, "Send code")).toBeVisible();
  await expect(() =>
    expect(server.call("GET", "/account", member)).rejects.toThrow("401"),
  ).toPass();

  await signInAs(other, server, member.user.email);
  await button(other, "Skip").click();
  await tab(other, "Reflect").click();
  await expect(entry(other, "Kept on the server")).toBeVisible();
});

test("a tab whose token has died leaves a later sign-in alone", async ({
  page,
  context,
  server,
  member,
}) => {
  const later = await server.signIn(member.user.email);
  await page.evaluate(
    (text) => localStorage.setItem("credentials", text),
    JSON.stringify(later),
  );
  const other = await secondTab(context, server);

  await server.call("POST", "/auth/sign-out", member);
  await leaveAndReturn(page);
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await write(other, "Still here");
  await other.reload();
  await expect(tab(other, "Home")).toBeVisible();
});

test("two tabs share one lock and one count, and Forgot PIN closes both", async ({
  page,
  context,
  server,
  member: _,
}) => {
  const other = await secondTab(context, server);
  await lockAtOnce(page);
  for (const [each, left] of [
    [other, 4],
    [page, 3],
    [other, 2],
  ]) {
    await leaveAndReturn(each);
    await expect(lockScreen(each)).toBeVisible();
    await enterPin(each, "0000");
    await expect(each.getByText(`${left} tries left`)).toBeVisible();
  }

  await button(page, "Forgot PIN").click();
  await button(page, "Sign out").click();
  await expect(button(other, "Send code")).toBeVisible();
  await expect
    .poll(() => other.evaluate(() => localStorage.getItem("lock")))
    .toBeNull();
  await other.reload();
  await expect(button(other, "Send code")).toBeVisible();
});
