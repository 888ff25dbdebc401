import { aMood, aSession, several } from "../server/__tests__/support/records";
import { dateOfDay, dayNumber, localDateOf } from "../src/lib/calendar";
import { expect, expectAccessible, test } from "./support/fixtures";
import { logMood, put } from "./support/journal";
import { button, openSignedIn, tab } from "./support/pages";

const fact = (page, name) => page.getByLabel(name, { exact: true });

test("acceptance check 1: a new account is empty", async ({
  page,
  member: _,
}) => {
  await expect(page.getByText("Streak: 0 days")).toBeVisible();
  await tab(page, "Reflect").click();
  await expect(
    page.getByText("Your first reflection starts here"),
  ).toBeVisible();
  await expect(button(page, "New")).toBeVisible();
  await expectAccessible(page);
  await tab(page, "Insights").click();
  await expect(
    page.getByText("Check in a few times to see patterns."),
  ).toBeVisible();
  await expectAccessible(page);
});

test("acceptance check 3: a mood after a gap restarts the streak and keeps the best", async ({
  page,
  server,
}) => {
  const member = await server.signIn();
  const today = localDateOf(new Date());
  await server.call("PUT", "/streak", {
    token: member.token,
    data: {
      current: 5,
      best: 5,
      lastActiveDate: dateOfDay(dayNumber(today) - 2),
    },
  });
  await openSignedIn(page, server, member);
  await logMood(page, "Good");
  await expect(page.getByText("Streak: 1 day")).toBeVisible();

  await tab(page, "Insights").click();
  await expect(fact(page, "Current streak: 1 day")).toBeVisible();
  await expect(fact(page, "Best streak: 5 days")).toBeVisible();
  await expect
    .poll(() => server.call("GET", "/streak", member))
    .toMatchObject({ current: 1, best: 5, lastActiveDate: today });
});

test("acceptance check 10: moods of 2, 4, 4 and 5 average 3.8", async ({
  page,
  server,
  member,
}) => {
  for (const face of ["Low", "Good", "Good", "Great"])
    await logMood(page, face);
  await tab(page, "Insights").click();
  await expect(fact(page, "Average mood: 3.8")).toBeVisible();
  await expect(
    page.getByRole("img", { name: /Average mood by day.*: 3\.8\.$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  const month = localDateOf(new Date()).slice(0, 7);
  await expect
    .poll(() => server.call("GET", `/insights/${month}`, member))
    .toMatchObject({ avgMood: 3.8, checkIns: 4 });
});

test("a check-in keeps its tags and note, and Back asks before losing the note", async ({
  page,
  server,
  member,
}) => {
  await button(page, "Okay").click();
  await page.getByRole("checkbox", { name: "Sleep" }).click();
  await page.getByLabel("Note (optional)").fill("Woke early 🌅");
  await expectAccessible(page);

  await page.goBack();
  await expect(page.getByText("Discard this check-in?")).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await expect(page.getByText("Streak: 1 day")).toBeVisible();
  await expect
    .poll(async () => (await server.call("GET", "/moods", member)).records)
    .toMatchObject([{ mood: 3, tags: ["sleep"], note: "Woke early 🌅" }]);
});

test("a check-in outlasts a reload unfinished, and is then read, corrected and deleted", async ({
  page,
  server,
  member,
}) => {
  const note = page.getByLabel("Note (optional)");
  await button(page, "Rough").tap();
  await note.fill("Long day");
  await page.getByRole("checkbox", { name: "Work" }).tap();
  await expectAccessible(page);
  page.once("dialog", (dialog) => dialog.accept());
  await page.goto(server.url);
  await button(page, "Great").tap();
  await expect(
    page.getByText("unfinished: Rough, Work, “Long day”"),
  ).toBeInViewport();
  await expect(note).toHaveValue("");
  await button(page, "Continue it").tap();
  await button(page, "Save").tap();

  await tab(page, "Insights").tap();
  await button(page, /^Check-in, Rough, .*Work, Long day$/).tap();
  await page.getByRole("radio", { name: "Good" }).tap();
  await note.fill("Better by evening");
  await button(page, "Save").tap();
  await expect(note).toBeHidden();
  await expect(page.getByText("Better by evening")).toBeInViewport();
  await expectAccessible(page);

  await button(page, /^Check-in, Good/).tap();
  await button(page, "Delete check-in").tap();
  await button(page, "Delete").tap();
  await expect(button(page, /^Check-in, /)).toHaveCount(0);
  await expect(fact(page, "Current streak: 1 day")).toBeVisible();
  await expect
    .poll(async () => (await server.call("GET", "/moods", member)).records)
    .toMatchObject([{ deleted: true }]);
});

test("a long month scrolls to its first entry, with only part of it drawn", async ({
  page,
  server,
}) => {
  const member = await server.signIn();
  const localDate = localDateOf(new Date());
  await put(
    server,
    member,
    "moods",
    several(200, () => aMood({ localDate })),
  );
  await put(server, member, "sessions", [
    aSession({ localDate, startedAt: "2026-01-01T00:00:00Z" }),
  ]);
  await openSignedIn(page, server, member);
  await tab(page, "Insights").tap();
  await fact(page, "Check-ins: 200").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByLabel(/^Breathing.*1 min 16 s$/)).toBeInViewport({
      timeout: 100,
    });
  }).toPass({ intervals: [20] });
  expect(await button(page, /^Check-in, /).count()).toBeLessThan(150);
});
