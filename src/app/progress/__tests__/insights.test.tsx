import { screen } from "@testing-library/react-native";

import { aMood, aSession, several } from "@/server/__tests__/support/records";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import {
  launchSignedIn,
  pass,
  see,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { labelled, logMood, NOTE, put, valueOf } from "@/test/journal";
import { standIn } from "@/test/standIn";

withApp();
beforeEach(() => jest.setSystemTime(new Date(2026, 2, 10, 22)));

const moodsOf = ({ store }) =>
  store.getState().records.moods.map(({ record }) => record);

test("acceptance check 1: a new account is empty", async () => {
  await launchSignedIn();
  await see("Streak: 0 days");
  await tap("Reflect", "tab");
  await see("Your first reflection starts here");
  await tap("Insights", "tab");
  await see("Check in a few times to see patterns.");
  expect(screen.getAllByLabelText(/not earned yet/)).toHaveLength(7);
  expect(
    screen.queryByLabelText(/^(Previous|Next) month/),
  ).not.toBeOnTheScreen();
});

test("acceptance check 3: a mood after a gap restarts the streak and keeps the best", async () => {
  const member = await standIn.signIn();
  const data = { current: 5, best: 5, lastActiveDate: "2026-03-08" };
  await standIn.call("PUT", "/streak", { ...member, data });
  await launchSignedIn(member);
  await logMood("Good");
  await see("Streak: 1 day");
  await tap("Insights", "tab");
  await labelled("Current streak: 1 day");
  await labelled("Best streak: 5 days");
  await until(async () =>
    expect(await standIn.call("GET", "/streak", member)).toMatchObject({
      current: 1,
      best: 5,
      lastActiveDate: "2026-03-10",
    }),
  );
});

test("acceptance check 10: moods of 2, 4, 4 and 5 average 3.8, even offline", async () => {
  await launchSignedIn();
  setConnected(false);
  for (const face of ["Low", "Good"]) await logMood(face);
  await tap("Insights", "tab");
  await see("Check in a few times to see patterns.");
  expect(screen.queryByText("Average mood")).not.toBeOnTheScreen();

  await tap("Home", "tab");
  for (const face of ["Good", "Great"]) await logMood(face);
  await tap("Insights", "tab");
  await labelled("Average mood: 3.8");
  await labelled("Average mood by day, from 1 to 5. March 10: 3.8.");
  expect(screen.queryByText(/Check in a few times/)).not.toBeOnTheScreen();
});

test("earlier months open, each with its own summary", async () => {
  const member = await standIn.signIn();
  await put(
    member,
    "moods",
    several(3, (week) =>
      aMood({ localDate: `2026-01-${12 + 7 * week}`, tags: ["sleep"] }),
    ),
  );
  await put(member, "sessions", [
    aSession({ localDate: "2026-01-12", durationS: 150 }),
    aSession({ localDate: "2026-03-01", durationS: 90 }),
  ]);
  await launchSignedIn(member);
  await tap("Insights", "tab");
  await labelled("Total mindful minutes: 4");
  await labelled("Mindful minutes: 1");
  await labelled("First breath: earned");

  await tap("Previous month");
  await see("February 2026");
  await see("Check in a few times to see patterns.");
  await tap("Previous month");
  for (const fact of [
    "Average mood: 4.0",
    "Most common tag: Sleep",
    "Best day of the week: Monday",
    "Mindful minutes: 2",
  ])
    await labelled(fact);
  expect(screen.queryByLabelText("Previous month")).not.toBeOnTheScreen();
  await tap("Next month");
  await see("February 2026");
});

test("a third day earns a badge, and the streak lapses while the app stays open", async () => {
  const member = await standIn.signIn();
  await put(
    member,
    "moods",
    ["2026-03-08", "2026-03-09"].map((localDate) => aMood({ localDate })),
  );
  await launchSignedIn(member);
  await see("Streak: 2 days");
  await logMood("Okay");
  await until(() => screen.getByText("Badge earned: Three days"), {
    stepMs: 500,
  });

  for (let hour = 0; hour < 25; hour++) await pass(3_600_000);
  expect(screen.getByText("Streak: 3 days")).toBeTruthy();
  await pass(3_600_000);
  expect(screen.getByText("Streak: 0 days")).toBeTruthy();
});

test("a check-in needs a face and a note that fits, and a failed save loses nothing", async () => {
  const app = await launchSignedIn();
  await tap("Insights", "tab");
  await tap("Check in");
  await type(NOTE, "🌊".repeat(281));
  await tap("Save");
  await see("Choose the face that is closest.");
  await see("281 / 280. Shorten the note to save it.");

  await tap("Low", "radio");
  for (const tag of ["Health", "Family", "Work", "Family"])
    await tap(tag, "checkbox");
  await type(NOTE, "🌊".repeat(280));
  disk.full = true;
  await tap("Save");
  await see(/storage may be full/);
  expect(moodsOf(app)).toEqual([]);

  disk.full = false;
  await tap("Save");
  await labelled("Check-ins: 1");
  await until(async () =>
    expect(await standIn.records("moods", app.token)).toMatchObject([
      {
        mood: 2,
        tags: ["work", "health"],
        note: "🌊".repeat(280),
        localDate: "2026-03-10",
      },
    ]),
  );
});

test("closing a check-in asks before its note is lost", async () => {
  const app = await launchSignedIn();
  await tap("Rough");
  await type(NOTE, "Long day");
  await tap("Close");
  await tap("Cancel");
  expect(await valueOf(NOTE)).toBe("Long day");
  await tap("Close");
  await tap("Discard");
  await until(() =>
    expect(screen.queryByLabelText(NOTE)).not.toBeOnTheScreen(),
  );
  expect(moodsOf(app)).toEqual([]);
});

test("the check-in after a session saves and returns to Home, where a low one offers Reset", async () => {
  const app = await launchSignedIn();
  await tap(/^Reset/);
  await pass(80_000);
  await tap("Yes");
  await tap("Low");
  await tap("Save");
  await see("Streak: 1 day");
  await see("Today: Low");
  expect(moodsOf(app)).toMatchObject([{ mood: 2 }]);
  await tap("Reset now");
  await see("Inhale");
});
