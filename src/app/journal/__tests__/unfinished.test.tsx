import { readFileSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { aReflection } from "@/server/__tests__/support/records";
import { selectUnsentCount } from "@/src/store/journal/selectors";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { files, fileSystem } from "@/test/__mocks__/expo-file-system";
import { rowsOf, VOICE } from "@/test/account";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { setAppState } from "@/test/device";
import {
  aMemberWithHistory,
  bodies,
  BODY,
  closeBy,
  entry,
  labelled,
  launchWith,
  leaveBy,
  moodsOnServer,
  newReflection,
  NOTE,
  onDevice,
  onServer,
  valueOf,
} from "@/test/journal";
import { standIn } from "@/test/standIn";

import drafts1 from "./samples/drafts-1.json";
import drafts2 from "./samples/drafts-2.json";

withApp();

const OFFER = /^You left a check-in unfinished/;
const expectChosen = (role, name) =>
  until(() => screen.getByRole(role, { name, checked: true }));
const draftKeys = ({ user }) =>
  [...rowsOf(user).keys()].filter((key) => /^(draft:|checkInNote)/.test(key));

test("what was typed a second before a kill is sent at the next launch, as the one entry with its offset", async () => {
  const app = await launchSignedIn(await aMemberWithHistory());
  const offset = jest
    .spyOn(Date.prototype, "getTimezoneOffset")
    .mockReturnValue(300);
  await newReflection("One");
  offset.mockRestore();
  await pass(10_000);
  await type(BODY, "One, and the last sentence");
  await pass(1000);
  expect(bodies(onDevice(app))).toEqual(["One"]);

  await launchApp();
  await until(async () =>
    expect(await onServer(app)).toMatchObject([
      { body: "One, and the last sentence", utcOffsetMin: -300 },
    ]),
  );
  expect(draftKeys(app)).toEqual([]);
});

test("erasing a body under a title asks, and Cancel brings it back as it was opened", async () => {
  const body = "A long walk by the river";
  const app = await launchWith([aReflection({ body })], aMemberWithHistory);
  await tap(entry("Morning"));
  await type(BODY, "A long");
  await pass(10_000);
  await type(BODY, "");
  await tap("Done");
  await see(/^The text of “Morning” will be removed.*Its title stays\.$/);
  await tap("Cancel");
  expect(await valueOf(BODY)).toBe(body);
  expect(bodies(onDevice(app))).toEqual([body]);

  await type(BODY, "");
  await tap("Done");
  await leaveBy("Delete");
  expect(onDevice(app)).toMatchObject([{ title: "Morning", body: "" }]);
});

test.each([
  ["reflection", newReflection, BODY, "Done", onServer],
  ["check-in", () => tap("Good"), NOTE, "Save", moodsOnServer],
])(
  "a %s whose save hangs says so within seconds, keeps its text, and is stored once",
  async (_kind, open, field, button, stored) => {
    const app = await launchSignedIn();
    await open();
    await type(field, "Keep me");
    const resume = disk.stallWrites();
    await tap(button);
    await pass(6000);
    screen.getByText(/storage isn't answering/);
    expect(await valueOf(field)).toBe("Keep me");

    await act(async () => resume());
    await pass(10_000);
    await until(async () => expect(await stored(app)).toHaveLength(1));
  },
);

test("Settings and Sign out count the same unfinished work, each entry once", async () => {
  await launchWith([aReflection()], aMemberWithHistory);
  await tap(entry("Morning"));
  await type(BODY, "y".repeat(10_001));
  await leaveBy("Done");
  await tap("Home", "tab");
  await tap("Low");
  await type(NOTE, "Half a thought");
  await launchApp();

  await tap("Settings");
  await see("2 entries waiting to sync");
  await tap("Sign out");
  await see(/^2 entries haven't synced yet/);
  await tap("Sign out now");
  await see(/keeps 2 unsent entries hidden/);
});

test("an unfinished check-in is offered whole, and stays out of a new one", async () => {
  const app = await launchSignedIn(await aMemberWithHistory());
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
    expect(
      (await moodsOnServer(app)).sort((a, b) => a.mood - b.mood),
    ).toMatchObject([
      { mood: 1, tags: ["sleep"], note: "Half a thought" },
      { mood: 5, tags: [], note: "A new day" },
    ]),
  );
  expect(draftKeys(app)).toEqual([]);
});

test("a draft that is discarded, from its offer or by closing, isn't offered again", async () => {
  await launchSignedIn(await aMemberWithHistory());
  for (const [minutes, note] of ["One", "Two", "Three"].entries()) {
    jest.setSystemTime(Date.now() + minutes * 60_000);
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
  ["0.1.0", '{"format":1,"value":"Half a thought"}', "Good"],
  ["0.2.0", sample("check-in-drafts-1.json"), "Rough"],
])("the check-in draft of %s is offered", async (_release, stored, face) => {
  const member = await standIn.signIn();
  rowsOf(member.user).set("checkInNote", stored);
  await launchSignedIn(member);
  await tap("Good");
  await tap("Continue it");
  expect(await valueOf(NOTE)).toBe("Half a thought");
  await expectChosen("radio", face);
  await closeBy("Save");
  expect(draftKeys(member)).toEqual([]);
});

test("a recording in a draft of 0.2.0 is counted, and is sent at launch without Reflect being opened", async () => {
  const member = await aMemberWithHistory();
  for (const [key, text] of Object.entries(drafts1))
    rowsOf(member.user).set(key, text);
  const [take] = /[\w-]+\.take/.exec(JSON.stringify(drafts1));
  files.set(`file:///documents/voice/${member.user.id}/${take}`, VOICE);
  fileSystem.full = true;
  const { store } = await launchSignedIn(member);
  await until(() => expect(selectUnsentCount(store.getState())).toBe(2));

  fileSystem.full = false;
  const relaunched = await launchApp();
  await until(async () =>
    expect(await onServer(member)).toMatchObject([
      { body: "Said aloud", voiceStored: true },
    ]),
  );
  await until(() => expect(selectUnsentCount(relaunched.getState())).toBe(1));
  await tap("Reflect", "tab");
  await labelled(entry("x+…", "Draft on this device"));
});

test("the stored sample of both kinds of draft opens", async () => {
  const member = await standIn.signIn();
  for (const [key, text] of Object.entries(drafts2))
    rowsOf(member.user).set(key, text);
  await launchSignedIn(member);
  await tap("Good");
  await tap("Continue it");
  await closeBy("Save");
  await until(async () => {
    expect(await moodsOnServer(member)).toMatchObject([
      { mood: 2, note: "Half an edit" },
    ]);
    expect(await onServer(member)).toMatchObject([
      { body: "The last sentence" },
    ]);
  });
});

test("a draft that can't be read is reported, counted and left as it is", async () => {
  const member = await standIn.signIn();
  rowsOf(member.user).set("draft:1", "{");
  const { store } = await launchSignedIn(member);
  await see(/couldn't be read/);
  await until(() => expect(selectUnsentCount(store.getState())).toBe(1));
  expect(rowsOf(member.user).get("draft:1")).toBe("{");
});
