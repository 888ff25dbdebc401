import { screen } from "@testing-library/react-native";

import { selectEaseIn } from "@/src/store/breathing/selectors";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { setBreathing } from "@/test/breathing";

import sample from "./samples/device-1.json";
import settingsSample from "./samples/settings-2.json";
import furtherSample from "./samples/settings-3.json";
import { enterPin, expectOpen, PIN } from "@/test/lock";

withApp();

const KEY = "persist:preferences";
const stored = () => disk.rows("device").get(KEY);

async function chooseDusk() {
  await tap("Settings");
  await tap("Dusk", "radio");
  await pass(100);
}

test("Appearance saves itself, even just before a kill", async () => {
  await launchSignedIn();
  await chooseDusk();
  await tap("Dark", "radio");
  await see("Always dark");
  const store = await launchApp();
  expect(store.getState().deviceSettings).toMatchObject({
    palette: "Dusk",
    themeMode: "dark",
  });
});

test.each([
  ["corrupt", () => disk.rows("device").set(KEY, '{"palette":"\\"Mo')],
  [
    "from a later version",
    () =>
      disk
        .rows("device")
        .set(KEY, JSON.stringify({ _persist: '{"version":99}' })),
  ],
  [
    "unreadable",
    () =>
      (disk.onRead = (key) =>
        key === KEY && Promise.reject(new Error("I/O error"))),
  ],
  ["slow", () => (disk.onRead = (key) => key === KEY && new Promise(() => {}))],
])(
  "settings that are %s aren't overwritten until the member says so",
  async (_what, spoil) => {
    disk.rows("device").set(KEY, sample.databases.device[KEY]);
    spoil();
    const before = stored();
    await launchSignedIn();
    await chooseDusk();
    expect(stored()).toBe(before);

    await tap("Back");
    await see(/settings couldn't be read/);
    await tap("Use new settings");
    await until(() => expect(stored()).toContain("Dusk"));
  },
);

test("a setting that can't be stored says so", async () => {
  await launchSignedIn();
  disk.full = true;
  await chooseDusk();
  expect(await see(/settings couldn't be saved/)).toBeOnTheScreen();
});

test("an unreadable row is told of on Home", async () => {
  const { user } = await launchSignedIn();
  disk.rows(`account-${user.id}`).set("moods:1", "{");
  await launchApp();
  expect(
    await see(/Some entries on this device couldn't be read/),
  ).toBeOnTheScreen();
});

test("breathing settings that the first release stored go to the account that is signed in, and to no other", async () => {
  const theirs = {
    hapticStrength: "strong",
    tones: true,
    ritualId: "box",
    minutes: 7,
    breathLengths: { box: 150 },
  };
  const row = JSON.parse(sample.databases.device[KEY]);
  for (const [name, value] of Object.entries(theirs))
    row[name] = JSON.stringify(value);
  disk.rows("device").set(KEY, JSON.stringify(row));

  const { token, user } = await launchSignedIn();
  const second = await launchSignedIn();
  expect(second.store.getState()).toMatchObject({
    breathingSettings: { ritualId: null, minutes: 3, tones: false },
    deviceSettings: { palette: "Moss" },
  });
  const first = await launchSignedIn({ token, user });
  expect(first.store.getState().breathingSettings).toMatchObject(theirs);
});

test("breathing settings that can't be read aren't overwritten until the member says so", async () => {
  const { user } = await launchSignedIn();
  const rows = disk.rows(`account-${user.id}`);
  rows.set("breathing", "{");
  await launchApp();
  await tap("Breathe", "tab");
  await tap("10 min", "radio");
  expect(rows.get("breathing")).toBe("{");
  await tap("Home", "tab");
  await tap("Use new settings");
  await until(() => expect(rows.get("breathing")).toContain('"minutes":10'));
});

// The sample is what members' devices hold. Never edit it: migrate it, and add the new format's beside it.
test("what the first release stored still opens", async () => {
  for (const [name, rows] of Object.entries(sample.databases))
    disk.databases.set(name, new Map(Object.entries(rows)));
  for (const [name, text] of Object.entries(sample.keychain))
    keychain.set(name, text);
  setConnected(false);

  const store = await launchApp();
  await enterPin("0000");
  await see("Wrong PIN. 3 tries left.");
  await enterPin(PIN);
  await expectOpen();
  await until(() => expect(store.getState().records.loaded).toBe(true));

  expect(store.getState()).toMatchObject({
    account: { user: { email: "member@example.com" } },
    status: { unreadableRows: false, unreadableSettings: false },
    deviceSettings: { palette: "Moss" },
    lock: { settings: { timeoutMin: 5 } },
    progress: { streak: { best: 1 }, badges: [{ code: "first_breath" }] },
    records: {
      sessions: [{ syncState: "synced", record: { durationS: 76 } }],
      moods: [{ syncState: "local", record: { note: "Not sent yet" } }],
      reflections: [
        { record: { body: "Kept" } },
        { record: { deleted: true } },
      ],
    },
  });
  expect(screen.queryByText(/couldn't be read/)).not.toBeOnTheScreen();
});

test("the settings that 0.2.0 stored for a device and an account still open", async () => {
  const { user } = await launchSignedIn();
  await pass(100);
  disk.rows("device").set(KEY, settingsSample.device[KEY]);
  disk
    .rows(`account-${user.id}`)
    .set("breathing", settingsSample.account.breathing);

  const state = (await launchApp()).getState();
  expect(["4-7-8", "box"].map((id) => selectEaseIn(state, id))).toEqual([
    true,
    true,
  ]);
  expect(state).toMatchObject({
    status: { unreadableSettings: false },
    deviceSettings: {
      themeMode: "dark",
      palette: "Dusk",
      askedAboutPulses: true,
    },
    breathingSettings: JSON.parse(settingsSample.account.breathing).value,
  });
});

test("the settings added in 0.3.0 open, and outlast a 0.2.0 tab that rewrites the ones it knows", async () => {
  const { user } = await launchSignedIn();
  await pass(100);
  const rows = disk.rows(`account-${user.id}`);
  const further = furtherSample.account["breathing-further"];
  rows.set("breathing-further", further);
  await setBreathing(await launchApp(), { minutes: 7 });
  await pass(100);
  const fieldsOf = (text) => Object.keys(JSON.parse(text).value);
  expect(fieldsOf(rows.get("breathing"))).toEqual(
    fieldsOf(settingsSample.account.breathing),
  );

  rows.set("breathing", settingsSample.account.breathing);
  const state = (await launchApp()).getState();
  expect(state.breathingSettings).toMatchObject({
    minutes: 3,
    ...JSON.parse(further).value,
  });
  expect(["4-7-8", "box"].map((id) => selectEaseIn(state, id))).toEqual([
    false,
    true,
  ]);
});
