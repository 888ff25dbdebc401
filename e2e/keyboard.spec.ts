import { expect, test } from "./support/fixtures";
import { entry } from "./support/journal";
import { newEmail } from "./support/server";

test.use({
  actionTimeout: 30_000,
  hasTouch: false,
  isMobile: false,
  viewport: { width: 1280, height: 800 },
});

/** Presses Tab until `control` has the focus. Each stop on the way must be on the open screen. */
async function tabTo(page, control) {
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement))
      return;
    await page.keyboard.press("Tab");
    expect(
      await page.evaluate(
        () => document.activeElement.closest("[aria-hidden=true]")?.innerText,
      ),
    ).toBeUndefined();
  }
  throw new Error(`Tab never reaches ${control}.`);
}

test("a new member gets through the app by keyboard, and sees where the focus is", async ({
  page,
  server,
}) => {
  test.slow();
  async function press(name, role = "button") {
    const control = page.getByRole(role, { name, exact: true });
    await tabTo(page, control);
    await expect(control).not.toHaveCSS("outline-style", "none");
    await page.keyboard.press(role === "button" ? "Enter" : "Space");
  }
  async function write(label, text) {
    await tabTo(page, page.getByLabel(label, { exact: true }));
    await page.keyboard.type(text);
  }

  const email = newEmail();
  await page.goto(server.url);
  await write("Email", `${email}\n`);
  await write("Code", `${await server.codeFor(email)}\n`);
  await press("Skip");

  await press("Breathe", "tab");
  await press("5 min", "radio");
  await press(/^Box/);
  await press("Guidance");
  await press("Soft tones", "switch");
  await press("Keep going when locked", "switch");
  await expect(
    page.getByRole("switch", { name: "Keep going when locked" }),
  ).toBeChecked();
  await press("Close");
  await press(/^My pace/);
  await press(/^Buy/);
  await press("Adjust");
  await write("Inhale seconds", "4,4");
  await press("Close");
  await press("Start");
  await page
    .getByText("Exhale", { exact: true })
    .filter({ visible: true })
    .waitFor();
  await press("Guidance");
  await press("Bells", "radio");
  await page.keyboard.press("Escape");
  // A session that ends in its first 5 s isn't kept.
  await page.waitForTimeout(1500);
  await press("End");
  await press("End and save");
  await press("Okay");
  await press("Good", "radio");
  await press("Sleep", "checkbox");
  await press("Save");

  await press("Reflect", "tab");
  await press("New");
  await write("Your thoughts", "No mouse");
  await press("Done");
  await expect(entry(page, "No mouse", "Synced")).toBeVisible();

  await press("Sounds", "tab");
  await press(/^White noise,/);
  await press("Loop", "switch");
  await press("Close");
  await press("Insights", "tab");
  await expect(page.getByLabel("Current streak: 1 day")).toBeVisible();
  await press(/^Check-in, Good/);
  await press("Great", "radio");
  await press("Save");
  await expect(page.getByLabel(/^Check-in, Great/)).toBeVisible();

  await press("Settings");
  await press("Moss", "radio");
  await press("Privacy");
  await press("Close");
  await press("Delete account");
  await write("Type DELETE", "DELETE\n");
  await expect(page.getByText(/have been deleted/)).toBeVisible();
});
