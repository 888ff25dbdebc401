import { expect, test } from "./support/fixtures";
import { button, signInAs, tab } from "./support/pages";
import { newEmail } from "./support/server";

const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true });
const dialog = (page) => page.getByRole("dialog");
const expectTab = (page, name) =>
  expect(tab(page, name)).toHaveAttribute("aria-selected", "true");

/** A press of Back or Forward, and a moment before the next, as with a thumb. */
async function press(page, way: "back" | "forward") {
  await page.evaluate((name) => history[name](), way);
  await page.waitForTimeout(400);
}
const back = (page) => press(page, "back");
const forward = (page) => press(page, "forward");

/** `openSignedIn` comes to the app from this page. */
const expectLeft = (page) => expect(page).toHaveURL(/\/health$/);

async function startReset(page) {
  await button(page, "Reset").tap();
  await expect(page.getByText("Hold", { exact: true }).first()).toBeVisible();
  // A session that ends in its first 5 s isn't kept.
  await page.waitForTimeout(2000);
}

test("Back closes a sheet over a session, which goes on; then it asks, and then closes the question", async ({
  page,
  member,
}) => {
  await startReset(page);
  await button(page, "Guidance").tap();
  await expect(dialog(page)).toBeVisible();
  await back(page);
  await expect(dialog(page)).toBeHidden();
  await expect(button(page, "Pause")).toBeVisible();

  for (let round = 0; round < 2; round++) {
    await back(page);
    await expect(dialog(page)).toBeVisible();
    await back(page);
    await expect(dialog(page)).toBeHidden();
    await expect(button(page, "End")).toBeVisible();
  }
});

test("Back closes a dialog, then Settings, then the tab, and only then the app", async ({
  page,
  member,
}) => {
  await tab(page, "Insights").tap();
  await button(page, "Settings").tap();
  await button(page, /^Delete account/).tap();
  await expect(dialog(page)).toBeVisible();
  await back(page);
  await expect(dialog(page)).toBeHidden();
  await expect(heading(page, "Settings")).toBeVisible();
  await back(page);
  await expectTab(page, "Insights");
  await back(page);
  await expectTab(page, "Home");
  await back(page);
  await expectLeft(page);
});

test("Back over the question about an unsaved check-in keeps its text", async ({
  page,
  member,
}) => {
  await button(page, /Good/).tap();
  const note = page.getByRole("textbox");
  await note.fill("Half a thought");
  await back(page);
  await expect(dialog(page)).toContainText("Discard");
  await back(page);
  await expect(dialog(page)).toBeHidden();
  await expect(note).toHaveValue("Half a thought");
});

test("Back on the code step returns to the address", async ({
  page,
  server,
}) => {
  const email = newEmail();
  await page.goto(server.url);
  await page.getByLabel("Email", { exact: true }).fill(email);
  await button(page, "Send code").tap();
  await expect(page.getByLabel("Code", { exact: true })).toBeVisible();
  await back(page);
  await expect(page.getByLabel("Email", { exact: true })).toHaveValue(email);
});

test("a reload keeps the tab or Settings, and each Back after it does something", async ({
  page,
  server,
  member,
}) => {
  for (const name of ["Breathe", "Sounds", "Insights", "Reflect"]) {
    await tab(page, name).tap();
    await expect(page).toHaveURL(`${server.url}/?${name}`);
    await page.reload();
    await expectTab(page, name);
  }
  await button(page, "New").tap();
  await expect(page.getByLabel("Your thoughts")).toBeVisible();
  await expect(page).toHaveURL(`${server.url}/?Reflect`);
  await page.reload();
  await button(page, "Settings").tap();
  await expect(page).toHaveURL(`${server.url}/?Reflect&Settings`);
  await page.reload();
  await expect(heading(page, "Settings")).toBeVisible();

  await back(page);
  await expectTab(page, "Reflect");
  await back(page);
  await expectTab(page, "Home");
  await back(page);
  await expectLeft(page);
});

test("no address opens a screen that makes something", async ({
  page,
  server,
  member,
}) => {
  await page.goto(`${server.url}/?Session&Paywall&MoodCheckIn&%`);
  await expectTab(page, "Home");
  await expect(page).toHaveURL(`${server.url}/`);
});

test("after signing in again, Back asks in a session and leaves from Home", async ({
  page,
  server,
  member,
}) => {
  await tab(page, "Sounds").tap();
  await button(page, "Settings").tap();
  await button(page, /^Sign out…?$/).tap();
  await signInAs(page, server, member.user.email);
  await button(page, "Skip").tap();
  await expectTab(page, "Home");

  await startReset(page);
  await back(page);
  await dialog(page).getByRole("button", { name: /^End/ }).tap();
  await expect(dialog(page)).toBeHidden();
  await back(page);
  await expectTab(page, "Home");
  await back(page);
  await expectLeft(page);
});

test("Forward after Save, Done or Buy makes nothing again", async ({
  page,
  server,
  member,
}) => {
  await button(page, /Good/).tap();
  await button(page, "Save").tap();
  await expectTab(page, "Home");
  await forward(page);
  await expect(button(page, "Reset")).toBeVisible();

  await tab(page, "Reflect").tap();
  await button(page, "New").tap();
  await page.getByLabel("Your thoughts").fill("Once only");
  await button(page, "Done").tap();
  await expect(button(page, "New")).toBeVisible();
  await forward(page);
  await expect(button(page, "New")).toBeVisible();

  await button(page, "Settings").tap();
  await button(page, "See plans").tap();
  await button(page, /^Buy/).tap();
  await expect(heading(page, "Settings")).toBeVisible();
  await forward(page);
  await expect(heading(page, "Settings")).toBeVisible();

  for (const path of ["/moods", "/reflections"])
    await expect
      .poll(async () => (await server.call("GET", path, member)).records.length)
      .toBe(1);
});

test("a reload during a session is asked about, and Home then says what was saved", async ({
  page,
  member,
}) => {
  await startReset(page);
  await expect(page.getByText("Exhale", { exact: true }).first()).toBeVisible();
  const asked = page.waitForEvent("dialog").then(async (question) => {
    await question.accept();
    return question.type();
  });
  await page.reload();
  expect(await asked).toBe("beforeunload");
  await expectTab(page, "Home");
  await expect(page.getByText(/session.*saved|saved.*session/i)).toBeVisible();
  await back(page);
  await expectLeft(page);
});
