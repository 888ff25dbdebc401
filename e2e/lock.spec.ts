import { expect, expectAccessible, test } from "./support/fixtures";
import { bodyField, newReflection } from "./support/journal";
import {
  choosePin,
  enterPin,
  leaveAndReturn,
  lockAtOnce,
  lockScreen,
  PIN,
  pinField,
} from "./support/lock";
import { button, signInAs } from "./support/pages";
import { newEmail } from "./support/server";

test("acceptance check 4: with a 0 min timeout, leaving locks the app, and 5 wrong PINs block entry for 60 s", async ({
  page,
  server,
}) => {
  await page.clock.install();
  await page.goto(server.url);
  await expect(button(page, "Send code")).toBeVisible();
  await expectAccessible(page);
  await signInAs(page, server, newEmail());
  await expect(button(page, "Skip")).toBeVisible();
  await expect(page.getByText("Use biometrics")).toHaveCount(0);
  await expectAccessible(page);
  await choosePin(page);

  await button(page, "Settings").click();
  await page.getByRole("radio", { name: "0 min" }).click();
  await expectAccessible(page);
  await enterPin(page, PIN);
  await expect(page.getByText("Locks as soon as you leave")).toBeVisible();
  await expectAccessible(page);

  await leaveAndReturn(page);
  await expect(lockScreen(page)).toBeVisible();
  await expectAccessible(page);
  for (const left of ["4 tries", "3 tries", "2 tries", "1 try"]) {
    await enterPin(page, "0000");
    await expect(page.getByText(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await enterPin(page, "0000");
  await expect(page.getByRole("timer")).toHaveText(/Try again in \d\d seconds/);
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, "Unlock")).toBeDisabled();
  await page.clock.setSystemTime(Date.now() + 3_600_000);
  await page.clock.fastForward(30_000);
  await expect(button(page, "Unlock")).toBeDisabled();
  await page.clock.fastForward(30_000);
  await enterPin(page, PIN);
  await expect(page.getByText("Locks as soon as you leave")).toBeVisible();
});

test("offline, the lock hides a draft from sight, keyboard and screen readers, and gives it back", async ({
  page,
  context,
  member: _,
}) => {
  await lockAtOnce(page);
  await newReflection(page);
  await bodyField(page).fill("Only for me");
  await context.setOffline(true);
  await leaveAndReturn(page);

  await expect(pinField(page)).toBeFocused();
  await expect(bodyField(page)).toBeHidden();
  expect(await page.locator("body").ariaSnapshot()).not.toMatch(
    /Only for me|Reflect/,
  );
  for (const name of ["Unlock", "Forgot PIN"]) {
    await page.keyboard.press("Tab");
    await expect(button(page, name)).toBeFocused();
  }

  await pinField(page).pressSequentially(PIN);
  await expect(bodyField(page)).toHaveValue("Only for me");
});

test("the lock outlasts Sign out, and after Forgot PIN its setup is offered", async ({
  page,
  server,
  member,
}) => {
  await lockAtOnce(page);
  await button(page, "Settings").click();
  await button(page, "Sign out").click();
  await signInAs(page, server, member.user.email);
  await page.reload();

  await button(page, "Forgot PIN").click();
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Sign out").click();
  await signInAs(page, server, member.user.email);
  await expect(button(page, "Turn on lock")).toBeVisible();
});

test("Back leaves the app, and no address leads past the lock", async ({
  page,
  server,
  member: _,
}) => {
  await lockAtOnce(page);
  await button(page, "Settings").click();
  await leaveAndReturn(page);
  await expect(lockScreen(page)).toBeVisible();
  await expect.poll(() => page.evaluate(() => history.state)).toBeNull();
  await page.goBack();
  await expect(page).toHaveURL(/\/health$/);

  await page.goto(`${server.url}/?Settings`);
  await expect(lockScreen(page)).toBeVisible();
  await expect(page.getByText("App lock")).toBeHidden();
});

test("over a dimmed session the lock is black, in the light theme too", async ({
  page,
  member: _,
}) => {
  await lockAtOnce(page);
  await button(page, "Reset").click();
  await button(page, "Screen dim").click();
  await leaveAndReturn(page);
  await expect(lockScreen(page)).toBeVisible();
  const grounds = await lockScreen(page).evaluate((heading) => {
    const found = [];
    for (let each: Element | null = heading; each; each = each.parentElement)
      found.push(getComputedStyle(each).backgroundColor);
    return found.filter((colour) => colour !== "rgba(0, 0, 0, 0)");
  });
  expect(grounds[0]).toBe("rgb(0, 0, 0)");
  await expectAccessible(page);
});
