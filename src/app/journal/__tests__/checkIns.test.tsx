import { act, screen } from "@testing-library/react-native";

import {
  aDeletion,
  aMood,
  aSession,
  several,
} from "@/server/__tests__/support/records";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { rowsOf } from "@/test/account";
import {
  killApp,
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import {
  aMemberWithHistory,
  closeBy,
  labelled,
  live,
  logMood,
  moodsOnServer as onServer,
  NOTE,
  pull,
  put,
  valueOf,
} from "@/test/journal";

withApp();
const setClock = () => jest.setSystemTime(new Date(2026, 2, 10, 22));
beforeEach(setClock);

function on(day, hour = 9) {
  const at = new Date(Date.UTC(2026, 2, day, hour)).toISOString();
  const localDate = `2026-03-${String(day).padStart(2, "0")}`;
  return { localDate, createdAt: at, startedAt: at };
}

async function openInsights(moods, sessions = []) {
  const member = await aMemberWithHistory();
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
const onDevice = ({ store }) =>
  live(store.getState().records.moods.map(({ record }) => record));

/** Opens a Rough check-in. Resolves with the way to have another device's version of it arrive. */
async function openShared() {
  const original = aMood({ ...on(9), mood: 1, tags: [], note: "First" });
  const app = await openInsights([original]);
  await tap(/^Check-in, /);
  await labelled(NOTE);
  let phone = 1;
  async function elsewhere(change) {
    const revision = { phone: ++phone };
    const deleted = change === "deleted";
    await put(app, "moods", [
      deleted
        ? aDeletion(original.id, revision)
        : { ...original, ...change, revision },
    ]);
    await pull(app);
    await until(() =>
      expect(onDevice(app)).toMatchObject(deleted ? [] : [change]),
    );
  }
  return { app, original, elsewhere };
}

/** Stopping the app sets the fake clock back to the real time. */
async function relaunch() {
  await killApp();
  setClock();
  return launchApp();
}

const expectOnServer = (app, moods) =>
  until(async () => expect(await onServer(app)).toMatchObject(moods));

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
  await labelled("Mindful minutes: 489");
  await see("3 breathing · 486 listening");
});

test("a session at My pace, which is in no catalogue, is listed by that name", async () => {
  await openInsights(
    [aMood(on(9))],
    [aSession({ ...on(9), ritualId: "my-pace" })],
  );
  await until(() =>
    expect(rows()).toContainEqual(expect.stringMatching(/^Breathing: My pace/)),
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
  const { elsewhere } = await openShared();
  await elsewhere({ note: "Second" });
  await until(async () => expect(await valueOf(NOTE)).toBe("Second"));

  await type(NOTE, "Mine");
  await elsewhere({ note: "Third" });
  await closeBy("Save");
  await see(/^A check-in was changed on two devices/);
  expect(rows()).toEqual([expect.stringMatching(/Mine.*Third|Third.*Mine/)]);

  await tap(/^Check-in, /);
  await tap("Remove this note");
  await closeBy("Save");
  expect(rows()).toEqual([expect.not.stringContaining("another device")]);
});

test("adding a tag leaves the face and the erased note that came from elsewhere", async () => {
  const { app, elsewhere } = await openShared();
  await tap("Sleep", "checkbox");
  await elsewhere({ mood: 5, note: "" });
  await closeBy("Save");
  await see("Check-in saved.");
  await expectOnServer(app, [
    { mood: 5, tags: ["sleep"], note: "", otherNotes: [] },
  ]);
});

test("a continued draft changes only what was touched in the version that it began from", async () => {
  const { app, elsewhere } = await openShared();
  await type(NOTE, "Mine");
  await elsewhere({ mood: 5 });
  await relaunch();
  await tap("Insights", "tab");
  await tap(/^Check-in, Great/);
  await tap("Continue it");
  await closeBy("Save");
  await expectOnServer(app, [{ mood: 5, note: "Mine", otherNotes: [] }]);
});

test("opening a check-in fetches its latest version", async () => {
  const { app, original } = await openShared();
  await closeBy("Close");
  await pass(5000);
  await put(app, "moods", [
    { ...original, note: "Newer", revision: { phone: 2 } },
  ]);
  await tap(/^Check-in, .*First/);
  await until(async () => expect(await valueOf(NOTE)).toBe("Newer"));
});

test("an edit of one that was deleted elsewhere says so, and brings it back", async () => {
  const { app, original, elsewhere } = await openShared();
  await type(NOTE, "Still wanted");
  await elsewhere("deleted");
  await see(/was deleted elsewhere\. Saving it brings it back/);
  await closeBy("Save");
  await see(/had been deleted on another device/);
  await expectOnServer(app, [{ id: original.id, note: "Still wanted" }]);
});

test("the draft of one that was deleted elsewhere is offered at the next check-in", async () => {
  const { app, original, elsewhere } = await openShared();
  await type(NOTE, "Still wanted");
  await elsewhere("deleted");
  await launchApp();
  await tap("Good");
  await tap("Continue it");
  await see(/was deleted elsewhere/);
  await closeBy("Save");
  const { id, localDate } = original;
  await expectOnServer(app, [{ id, localDate, note: "Still wanted" }]);
});

test("deleting one that changed under an edit shows the change, can be gone on with, and leaves no draft", async () => {
  const { app, elsewhere } = await openShared();
  await type(NOTE, "Left behind");
  app.store = await relaunch();
  await tap("Insights", "tab");
  await tap(/^Check-in, /);
  await type(NOTE, "Mine");
  await tap("Delete check-in");
  await elsewhere({ note: "Theirs" });
  await tap("Delete");
  await see(/so it wasn't deleted/);

  await tap("Delete check-in");
  await see(/^It has changed elsewhere since you opened it\. Rough, “Theirs”/);
  await closeBy("Delete");
  await expectOnServer(app, []);
  expect([...rowsOf(app.user).keys()].join()).not.toContain("draft:");
});

test("a new check-in has the device's offset, and only Rough or Low offers Reset", async () => {
  const app = await launchSignedIn();
  const offset = jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(300);
  await logMood("Okay");
  offset.mockRestore();
  await see("Check-in saved.");
  expect(screen.queryByLabelText("Reset now")).not.toBeOnTheScreen();
  await expectOnServer(app, [{ utcOffsetMin: -300 }]);

  await pass(10_000);
  await logMood("Low");
  await tap("Reset now");
  await see("Inhale");
});
