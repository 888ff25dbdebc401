import { readFileSync } from "node:fs";

import ICAL from "ical.js";

import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, logMood, newReflection } from "./support/journal";
import { lockAtOnce } from "./support/lock";
import { button, signInAs, tab } from "./support/pages";
import { newEmail } from "./support/server";

test("acceptance check 11: after deleting the account, the same email opens an empty app", async ({
  page,
  server,
  member,
}) => {
  await logMood(page, "Good");
  await lockAtOnce(page);
  await newReflection(page);
  await bodyField(page).fill("Soon gone");
  await button(page, "Done").click();

  await button(page, "Settings").click();
  await button(page, "Delete account").click();
  await page.getByLabel("Type DELETE").fill("DELETE");
  await expectAccessible(page);
  await button(page, "Delete for good").click();
  await expect(page.getByText(/have been deleted/)).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);

  await signInAs(page, server, member.user.email);
  await button(page, "Skip").click();
  await expect(page.getByText("Streak: 0 days")).toBeVisible();
  await tab(page, "Reflect").click();
  await expect(
    page.getByText("Your first reflection starts here"),
  ).toBeVisible();
});

test("a code can be typed while its request hangs and after a reload, and Sign in still takes a tap", async ({
  page,
  server,
}) => {
  const email = newEmail();
  const field = page.getByLabel("Code", { exact: true });
  await page.route("**/auth/email-code", (route) => void route.fetch());
  await page.goto(server.url);
  await page.getByLabel("Email", { exact: true }).fill(email);
  await button(page, "Send code").click();
  const code = await server.codeFor(email);
  await field.pressSequentially(code === "000000" ? "111111" : "000000");
  await button(page, "Retry").click();
  await expect(field).toBeFocused();
  await expectAccessible(page);

  await page.clock.install();
  await page.reload();
  await field.waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await field.fill(code);
  await button(page, "Sign in").click();
  await expect(button(page, "Skip")).toBeVisible();
});

test("each of Welcome's errors is in view on a small phone, under the notice of a sign-out", async ({
  page,
  server,
  member,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  const expectInView = async (...controls) => {
    for (const each of controls)
      await expect(each).toBeInViewport({ ratio: 1 });
  };

  await button(page, "Send code").click();
  await expectInView(page.getByText(/^Enter an email address/));

  await page.route("**/auth/passkey/**", (route) => route.abort());
  await page.getByLabel("Email", { exact: true }).fill(member.user.email);
  await button(page, "Use a passkey").click();
  await expectInView(
    page.getByText(/can't be reached/),
    button(page, "Try again"),
  );

  await button(page, "Send code").click();
  const code = await server.codeFor(member.user.email);
  await page
    .getByLabel("Code", { exact: true })
    .fill(code === "000000" ? "111111" : "000000");
  await expectInView(page.getByText(/isn't right/), button(page, "Retry"));
});

test("the daily reminder is a calendar file with nothing private, and its time is remembered", async ({
  page,
  server,
  member,
}) => {
  const time = page.getByLabel("Reminder time");
  await button(page, "Settings").click();
  await time.fill("");
  await button(page, "Add to calendar").click();
  await expect(page.getByText("Choose a time first.")).toBeVisible();

  await time.fill("07:30");
  const downloading = page.waitForEvent("download");
  await button(page, "Add to calendar").click();
  const download = await downloading;
  const file = readFileSync(await download.path(), "utf8");
  const event = ICAL.Component.fromString(file).getFirstSubcomponent("vevent")!;
  expect(download.suggestedFilename()).toBe("daily-reminder.ics");
  expect(String(event.getFirstPropertyValue("dtstart"))).toMatch(/T07:30:00$/);
  expect(event.getFirstPropertyValue("url")).toBe(server.url);
  for (const secret of [member.token, member.user.id, member.user.email])
    expect(JSON.stringify(event)).not.toContain(secret);
  await expect(page.getByText(/change or remove it there/)).toBeVisible();
  await expectAccessible(page);

  await expect
    .poll(() => server.call("GET", "/account", member))
    .toMatchObject({ reminderTime: "07:30" });
  await page.reload();
  await expect(time).toHaveValue("07:30");
});

test("a deletion that is held up past its timeout is unconfirmed until it arrives", async ({
  page,
  server,
  member,
}) => {
  await page.route("**/account", async (route) => {
    if (route.request().method() !== "DELETE") await route.continue();
  });
  await button(page, "Settings").click();
  await button(page, "Delete account").click();
  await page.getByLabel("Type DELETE").fill("DELETE");
  await button(page, "Delete for good").click();
  await expect(page.getByText(/may still arrive/)).toBeVisible({
    timeout: 25_000,
  });

  await server.call("DELETE", "/account", member);
  await expect(page.getByText(/have been deleted/)).toBeVisible({
    timeout: 15_000,
  });
});

test("a deletion whose reply is lost covers every tab until the server answers", async ({
  page,
  context,
  server,
  member,
}) => {
  const other = await context.newPage();
  await other.goto(server.url);
  await tab(other, "Home").waitFor();
  let dropped = false;
  await context.route("**/*", async (route) => {
    const request = route.request();
    if (request.method() === "DELETE") {
      dropped = true;
      await server.call("DELETE", "/account", member);
    }
    await (dropped && request.headers().authorization
      ? route.abort()
      : route.continue());
  });
  await button(page, "Settings").click();
  await button(page, "Delete account").click();
  await page.getByLabel("Type DELETE").fill("DELETE");
  await button(page, "Delete for good").click();
  for (const each of [page, other])
    await expect(each.getByText(/couldn't confirm the deletion/)).toBeVisible();
  await expect(tab(other, "Reflect")).toBeHidden();
  await expectAccessible(page);

  dropped = false;
  for (const each of [page, other])
    await expect(each.getByText(/have been deleted/)).toBeVisible({
      timeout: 15_000,
    });
});

test("a passkey is added, signs in, and stops working once removed", async ({
  page,
  context,
  member,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const remove = button(page, /^Remove the passkey/);

  await button(page, "Settings").click();
  await button(page, "Add a passkey").click();
  await expect(remove).toBeVisible();
  await button(page, "Add a passkey").click();
  await expect(page.getByText(/already has a passkey/)).toBeVisible();
  await button(page, "Sign out").click();

  await button(page, "Use a passkey").click();
  await button(page, "Skip").click();
  await button(page, "Settings").click();
  await expect(page.getByText(member.user.email)).toBeVisible();
  await remove.click();
  await expectAccessible(page);
  await button(page, "Remove passkey").click();
  await expect(page.getByText(/^None yet/)).toBeVisible();
  await button(page, "Sign out").click();

  await button(page, "Use a passkey").click();
  await expect(page.getByText(/doesn't belong to an account/)).toBeVisible();
  await expect(button(page, "Try again")).toBeVisible();
});
