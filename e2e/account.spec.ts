import { readFile } from "node:fs/promises";

import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, logMood, newReflection } from "./support/journal";
import { lockAtOnce } from "./support/lock";
import { button, signInAs, tab } from "./support/pages";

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

test("the export downloads as one dated file, with what hasn't synced", async ({
  page,
  context,
  member,
}) => {
  await context.route("**/moods*", (route) => route.abort());
  await logMood(page, "Great");
  await button(page, "Settings").click();
  const downloading = page.waitForEvent("download");
  await button(page, "Export my data").click();

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(
    /^stress-relief-mindfulness-\d{4}-\d\d-\d\d\.json$/,
  );
  expect(
    JSON.parse(await readFile(await download.path(), "utf8")),
  ).toMatchObject({
    formatVersion: 1,
    user: { email: member.user.email },
    moods: [{ mood: 5 }],
    streak: { current: 1 },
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
