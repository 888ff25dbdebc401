import { readFileSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { aMood, aSession, several } from "@/server/__tests__/support/records";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import {
  launchApp,
  launchSignedIn,
  see,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { setAppState } from "@/test/device";
import { labelled, NOTE, pull, put, valueOf } from "@/test/journal";
import { standIn } from "@/test/standIn";

withApp();
beforeEach(() => jest.setSystemTime(new Date(2026, 2, 10, 22)));

const OFFER = /^You left a check-in unfinished/;

function on(day, hour = 9) {
  const at = new Date(2026, 2, day, hour).toISOString();
  const localDate = `2026-03-${String(day).padStart(2, "0")}`;
  return { localDate, createdAt: at, startedAt: at };
}

async function openInsights(moods, sessions = []) {
  const member = await standIn.signIn();
  await put(member, "moods", moods);
  if (sessions.length > 0) await put(member, "sessions", sessions);
  const app = await launchSignedIn(member);
  await tap("Insights", "tab");
  await labelled(`Check-ins: ${moods.length}`);
  return app;
}

const rows = () =>
  screen
    .queryAllByLabelText(/^(Check-in,|(Breathing|Listening)[:,])/)
    .map(({ props }) =>
      (props.accessibilityLabel ?? props["aria-label"]).replace(/\s/g, " "),
    );
const onServer = async ({ token }) =>
  (await standIn.records("moods", token)).filter(({ deleted }) => !deleted);
const expectChosen = (role, name) =>
  until(() => screen.getByRole(role, { name, checked: true }));

async function closeBy(...names) {
  for (const name of names) await tap(name);
  await until(() =>
    expect(screen.queryByLabelText(NOTE)).not.toBeOnTheScreen(),
  );
}

test("a month lists its check-ins and sessions by day, with breathing and listening apart", async () => {
  await openInsights(
    [aMood({ ...on(9), note: "Slept at last" })],
    [
      aSession({ ...on(9, 8), durationS: 190 }),
      aSession({ ...on(9, 7), durationS: 20, completed: false }),
      aSession({
        ...on(10, 1),
        kind: "sound",
        ritualId: null,
        durationS: 29_150,
      }),
    ],
  );
  await until(() =>
    expect(rows()).toEqual([
      expect.stringMatching(/^Listening, 0?1:00.*, 8 h 5 min$/),
      expect.stringMatching(/^Check-in, Good, 0?9:00.*, Work, Slept at last$/),
      expect.stringMatching(/^Breathing: .+, 3 min 10 s$/),
      expect.stringMatching(/^Breathing: .+, 20 s, too short to count$/),
    ]),
  );
  expect(screen.getAllByText(/^(Mon|Tue),? .*2026$/)).toHaveLength(2);
  await see("Slept at last");
  for (const fact of [
    "Mindful minutes: 489",
    "Breathing minutes: 3",
    "Listening minutes: 486",
  ]) {
    await labelled(fact);
    await labelled(`Total ${fact.toLowerCase()}`);
  }
});

test("a session at My pace, which is in no catalogue, is listed by that name", async () => {
  await openInsights(
    [aMood(on(9))],
    [aSession({ ...on(9), ritualId: "my-pace" })],
  );
  await until(() =>
    expect(rows()).toContainEqual(
      expect.stringMatching(/^Breathing: My pace/),
    ),
  );
});

test("only part of a long month is drawn", async () => {
  await openInsights(several(200, () => aMood(on(9))));
  expect(rows().length).toBeGreaterThan(0);
  expect(rows().length).toBeLessThan(50);
});

test("an edit made offline keeps its date, and the month follows", async () => {
  const wrong = aMood({ ...on(2), mood: 1, note: "Typo" });
  const app = await openInsights([wrong, aMood(on(2, 10)), aMood(on(2, 11))]);
  await labelled("Average mood: 3.0");
  setConnected(false);
  await tap(/^Check-in, Rough/);
  expect(await valueOf(NOTE)).toBe("Typo");
  await tap("Great", "radio");
  await tap("Close");
  await see("Discard your changes?");
  await tap("Cancel");
  await tap("Sleep", "checkbox");
  await type(NOTE, "Mended");
  await closeBy("Save");
  await labelled("Average mood: 4.3");

  await act(async () => setConnected(true));
  await until(async () =>
    expect(await onServer(app)).toContainEqual(
      expect.objectContaining({
        id: wrong.id,
        localDate: wrong.localDate,
        createdAt: wrong.createdAt,
        mood: 5,
        tags: ["work", "sleep"],
        note: "Mended",
      }),
    ),
  );
  await labelled("Check-ins: 3");
});

test("a deletion quotes the check-in, and takes back no streak or badge", async () => {
  const app = await openInsights([
    aMood(on(8)),
    aMood({ ...on(9), mood: 1, note: "Oops" }),
    aMood(on(10)),
  ]);
  await labelled("Three days: earned");
  await tap(/^Check-in, Rough/);
  await tap("Delete check-in");
  await see(/^Rough, Work, “Oops” will be removed/);
  await closeBy("Delete");
  await labelled("Check-ins: 2");
  await until(async () => expect(await onServer(app)).toHaveLength(2));
  await labelled("Current streak: 3 days");
  await labelled("Three days: earned");
});

test("an open check-in follows an edit from elsewhere until it is touched, and then both notes stay", async () => {
  const original = aMood({ ...on(9), note: "First", revision: { phone: 1 } });
  const app = await openInsights([original]);
  async function editElsewhere(note, phone) {
    await put(app, "moods", [{ ...original, note, revision: { phone } }]);
    await pull(app);
    await until(() =>
      expect(app.store.getState().records.moods[0].record.note).toBe(note),
    );
  }
  await tap(/^Check-in, /);
  await editElsewhere("Second", 2);
  await until(async () => expect(await valueOf(NOTE)).toBe("Second"));

  await type(NOTE, "Mine");
  await editElsewhere("Third", 3);
  await tap("Delete check-in");
  await tap("Delete");
  await see(/so it wasn't deleted/);
  await closeBy("Save");
  expect(rows()).toEqual([expect.stringMatching(/Mine.*Third|Third.*Mine/)]);

  await tap(/^Check-in, /);
  await tap("Remove this note");
  await closeBy("Save");
  expect(rows()).toEqual([expect.not.stringContaining("another device")]);
});

test("an unfinished check-in is offered whole, and stays out of a new one", async () => {
  const app = await launchSignedIn();
  await tap("Rough");
  await type(NOTE, "Half a thought");
  await tap("Sleep", "checkbox");
  await standIn.fault({ mode: "unauthorized" });
  await act(async () => setAppState("active"));
  await labelled("Email");
  await standIn.fault({ mode: "none" });

  await launchSignedIn(app);
  await tap("Great");
  await see("You left a check-in unfinished: Rough, Sleep, “Half a thought”");
  await expectChosen("radio", "Great");
  expect(await valueOf(NOTE)).toBe("");
  await type(NOTE, "A new day");
  await closeBy("Save");

  await tap("Great");
  await tap("Continue it");
  await expectChosen("radio", "Rough");
  await expectChosen("checkbox", "Sleep");
  expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
  await closeBy("Save");
  await until(async () =>
    expect((await onServer(app)).sort((a, b) => a.mood - b.mood)).toMatchObject(
      [
        { mood: 1, tags: ["sleep"], note: "Half a thought" },
        { mood: 5, tags: [], note: "A new day" },
      ],
    ),
  );
  expect(disk.rows(`account-${app.user.id}`).get("checkInNote")).not.toMatch(
    /note/,
  );
});

test("a draft that is discarded, from its offer or by closing, isn't offered again", async () => {
  await launchSignedIn();
  for (const note of ["One", "Two", "Three"]) {
    await tap("Low");
    await type(NOTE, note);
    await launchApp();
  }
  await tap("Good");
  await until(() => expect(screen.getAllByText(OFFER)).toHaveLength(3));
  await act(async () => fireEvent.press(screen.getAllByText("Discard it")[0]));
  await act(async () => fireEvent.press(screen.getAllByText("Continue it")[0]));
  expect(await valueOf(NOTE)).toBe("Two");
  await closeBy("Close", "Discard");

  await tap("Good");
  expect(await see(OFFER)).toHaveTextContent(/“Three”/);
});

const sample = (name) => readFileSync(`${__dirname}/samples/${name}`, "utf8");

test.each([
  [
    "the note that 0.1.0 stored",
    '{"format":1,"value":"Half a thought"}',
    "Good",
  ],
  ["a stored draft", sample("check-in-drafts-1.json"), "Rough"],
])("%s is offered", async (_what, stored, face) => {
  const member = await standIn.signIn();
  disk.rows(`account-${member.user.id}`).set("checkInNote", stored);
  await launchSignedIn(member);
  await tap("Good");
  await tap("Continue it");
  expect(await valueOf(NOTE)).toBe("Half a thought");
  await expectChosen("radio", face);
});
