import { act } from "@testing-library/react-native";

import { aReflection, several } from "@/server/__tests__/support/records";
import { closeAccount } from "@/src/store/account/lifecycle";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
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
  bodies,
  BODY,
  entry,
  headings,
  labelled,
  launchWith,
  leaveBy,
  newReflection,
  onDevice,
  onServer,
  put,
  TITLE,
  valueOf,
} from "@/test/journal";
import { standIn } from "@/test/standIn";

withApp();

test("acceptance check 6: a reflection saved offline is local, then synced", async () => {
  const body = "👩‍👩‍👧 مرحبا\r\n\n静かな夜 <script>alert(1)</script> ";
  const app = await launchSignedIn();
  setConnected(false);
  await newReflection(body);
  await type(TITLE, "Flight");
  await tap("Good", "radio");
  await leaveBy("Done");
  await labelled(entry("Flight", "mood Good, Local, not synced yet"));
  expect(await onServer(app)).toEqual([]);

  await act(async () => setConnected(true));
  await labelled(entry("Flight", "Synced"));
  expect(await onServer(app)).toMatchObject([
    { title: "Flight", body, mood: 4 },
  ]);
});

test("it saves every 10 s, on leaving the app and on Back, always as the one entry", async () => {
  const app = await launchSignedIn();
  await newReflection("One");
  await pass(9000);
  expect(onDevice(app)).toEqual([]);
  await pass(1000);
  expect(bodies(onDevice(app))).toEqual(["One"]);

  await type(BODY, "Two");
  await act(async () => setAppState("background"));
  await pass(0);
  expect(bodies(onDevice(app))).toEqual(["Two"]);

  await act(async () => setAppState("active"));
  await type(BODY, "Three");
  await leaveBy("Back");
  await labelled(entry("Three", "Synced"));
  expect(bodies(await onServer(app))).toEqual(["Three"]);
});

test("a reflection with nothing in it is not stored", async () => {
  const app = await launchSignedIn();
  await newReflection("Second thoughts");
  await type(BODY, " \n");
  await pass(11_000);
  await leaveBy("Back");
  expect(app.store.getState().records.reflections).toEqual([]);
});

test("cleared text stays saved until deleting it is confirmed", async () => {
  const app = await launchWith([aReflection({ title: "", body: "Only" })]);
  await tap(entry("Only"));
  await type(BODY, "");
  await pass(11_000);
  await see("Not saved yet");
  await tap("Back");
  await see(/^“Only” will be removed/);
  expect(bodies(onDevice(app))).toEqual(["Only"]);
  await tap("Cancel");
  expect(await valueOf(BODY)).toBe("Only");

  await type(BODY, "");
  await tap("Done");
  await leaveBy("Delete");
  await see("Your first reflection starts here");
  await until(async () => expect(await onServer(app)).toEqual([]));
});

test("clearing the text beside a mood asks too, and leaves the mood", async () => {
  const app = await launchWith([
    aReflection({ title: "", body: "Only", mood: 4 }),
  ]);
  await tap(entry("Only"));
  await type(BODY, "");
  await tap("Done");
  await see("Delete all its text?");
  expect(bodies(onDevice(app))).toEqual(["Only"]);
  await leaveBy("Delete");
  expect(onDevice(app)).toMatchObject([{ body: "", mood: 4 }]);
});

test("text past the limit is kept whole across Back and a restart, and syncs once shortened", async () => {
  const app = await launchSignedIn();
  await newReflection("🌊".repeat(10_001));
  await type(TITLE, "Long");
  await leaveBy("Back");
  await labelled(entry("Long", "Draft on this device"));

  await launchApp();
  await tap("Reflect", "tab");
  await tap(entry("Long"));
  expect(await valueOf(BODY)).toBe("🌊".repeat(10_001));
  await see(/^10,001 \/ 10,000\..*It syncs once shortened\.$/);
  expect(await onServer(app)).toEqual([]);

  await type(BODY, "🌊".repeat(10_000));
  await leaveBy("Done");
  await labelled(entry("Long", "Synced"));
  expect(bodies(await onServer(app))).toEqual(["🌊".repeat(10_000)]);
});

test("a failed save is shown, and neither Done nor Back leaves without a question", async () => {
  const app = await launchSignedIn();
  await newReflection("Keep me");
  disk.full = true;
  await tap("Done");
  await see(/storage may be full/);
  await tap("Back");
  await see("Leave without saving?");
  await tap("Cancel");
  disk.full = false;
  await leaveBy("Done");

  await tap(entry("Keep me"));
  await type(BODY, "Drop me");
  disk.full = true;
  await tap("Back");
  await see("Leave without saving?");
  disk.full = false;
  await leaveBy("Discard changes");
  expect(bodies(onDevice(app))).toEqual(["Keep me"]);
});

test("unsaved text survives an expired sign-in", async () => {
  const app = await launchSignedIn();
  await newReflection("Mid-sentence");
  await standIn.fault({ mode: "unauthorized" });
  await act(async () => setAppState("active"));
  await labelled("Email");
  await standIn.fault({ mode: "none" });
  await launchSignedIn(app);
  await until(async () =>
    expect(bodies(await onServer(app))).toEqual(["Mid-sentence"]),
  );
});

test("an open editor writes nothing back into a deleted account", async () => {
  const { store, user } = await launchSignedIn();
  await newReflection("Private");
  await act(() => store.dispatch(closeAccount("deleted")));
  await pass(11_000);
  expect([...disk.rows(`account-${user.id}`).keys()]).toEqual([]);
});

test("deleting quotes the reflection, and can be cancelled", async () => {
  const app = await launchWith([aReflection()]);
  await tap(entry("Morning"));
  await tap("Delete reflection");
  await see(/^“Morning” will be removed/);
  await tap("Cancel");
  expect(onDevice(app)).toHaveLength(1);
  await type(BODY, "Edited on the way out");
  await tap("Delete reflection");
  await leaveBy("Delete");
  await see("Your first reflection starts here");
  await until(async () => expect(await onServer(app)).toEqual([]));
});

test("250 full reflections survive a restart on storage that refuses rows over 2 MB", async () => {
  const all = several(250, (index) =>
    aReflection({ body: String(index).padEnd(10_000, "静") }),
  );
  const member = await standIn.signIn();
  await put(member, "reflections", all.slice(0, 125));
  await put(member, "reflections", all.slice(125));
  const app = await launchSignedIn(member);
  await until(() => expect(onDevice(app).length).toBe(250));

  setConnected(false);
  const store = await launchApp();
  await until(() => expect(store.getState().records.loaded).toBe(true));
  expect(bodies(onDevice({ store }))).toEqual(bodies(all));
  await tap("Reflect", "tab");
  await until(() => expect(headings()).toContain("Morning"));
  expect(headings().length).toBeLessThan(50);
});
