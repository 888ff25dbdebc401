import { act, screen } from "@testing-library/react-native";

import { aDeletion, aReflection } from "@/server/__tests__/support/records";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { pass, see, tap, type, until, withApp } from "@/test/app";
import {
  aMemberWithHistory,
  bodies,
  BODY,
  entry,
  labelled,
  launchWith,
  leaveBy,
  onDevice,
  onServer,
  pull,
  put,
  recordFor,
  valueOf,
} from "@/test/journal";

withApp();

const LONG = "y".repeat(10_001);
const COPY = entry("Morning", "Conflict copy, .*");
const expectBody = (text) =>
  until(() => expect(screen.getByLabelText(BODY).props.value).toBe(text));

/** Opens a reflection. Resolves with the way to have another device's edit of it arrive. */
async function openShared() {
  const original = aReflection();
  const app = await launchWith([original], aMemberWithHistory);
  await tap(entry("Morning"));
  await labelled(BODY);
  async function editElsewhere(change = {}) {
    await put(app, "reflections", [
      { ...original, body: "Theirs", revision: { phone: 2 }, ...change },
    ]);
    await pull(app);
    await until(() => expect(bodies(onDevice(app))).toContain("Theirs"));
  }
  return { app, original, editElsewhere };
}

test("an untouched editor shows the new version, and drops a question about the old one", async () => {
  const { app, editElsewhere } = await openShared();
  await tap("Delete reflection");
  await editElsewhere({ voicePath: "a1.m4a", voiceDurationS: 12 });
  await expectBody("Theirs");
  await see("0:12");
  expect(screen.queryByText("Delete this reflection?")).not.toBeOnTheScreen();

  await type(BODY, "Theirs, and mine");
  await leaveBy("Done");
  expect(onDevice(app)).toMatchObject([
    { body: "Theirs, and mine", voicePath: "a1.m4a" },
  ]);
});

test.each([
  ["an edit", "Mine"],
  ["an over-long draft", LONG],
])(
  "deleting %s spares the version that was never on screen",
  async (_what, text) => {
    const { app, editElsewhere } = await openShared();
    await type(BODY, text);
    await editElsewhere();
    await see(/^This is a conflict copy/);
    expect(await valueOf(BODY)).toBe(text);
    await tap("Delete reflection");
    await leaveBy("Delete");
    expect(bodies(onDevice(app))).toEqual(["Theirs"]);
    await see("Theirs");
  },
);

test("an over-long draft doesn't hide a new version in the list", async () => {
  const { app, editElsewhere } = await openShared();
  await type(BODY, LONG);
  await leaveBy("Done");
  await editElsewhere();
  await see("Theirs");
  await tap(entry("Morning", "Conflict copy, .*Draft on this device"));
  expect(await valueOf(BODY)).toBe(LONG);
  await type(BODY, "Shorter");
  await leaveBy("Done");
  await until(async () =>
    expect(bodies(await onServer(app))).toEqual(["Shorter", "Theirs"]),
  );
});

test("a recording under way doesn't replace a voice note that arrives during it", async () => {
  const { app, editElsewhere } = await openShared();
  await tap("Record");
  await editElsewhere({ voicePath: "a1.m4a", voiceDurationS: 12 });
  await pass(3000);
  await tap("Stop recording");
  await labelled("Save voice note");
  const voices = Object.fromEntries(
    onDevice(app).map(({ body, voicePath }) => [body, voicePath]),
  );
  expect(voices).toEqual({
    Theirs: "a1.m4a",
    "Slept well.": expect.stringMatching(/-.*\.m4a$/),
  });
});

test("an editor says when its reflection is deleted elsewhere, and an edit brings it back", async () => {
  const { app, original } = await openShared();
  await put(app, "reflections", [aDeletion(original.id, { phone: 2 })]);
  await pull(app);
  await see(/was deleted elsewhere/);
  await type(BODY, "Still wanted");
  await leaveBy("Done");
  await until(async () =>
    expect(bodies(await onServer(app))).toEqual(["Still wanted"]),
  );
});

test("a voice note that was deleted elsewhere is said to be gone, and the edit syncs without it", async () => {
  const { app, original } = await openShared();
  await recordFor(3);
  await tap("Stop recording");
  await until(async () =>
    expect(await onServer(app)).toMatchObject([{ voiceStored: true }]),
  );
  const [{ revision }] = await onServer(app);
  await put(app, "reflections", [
    aDeletion(original.id, { ...revision, phone: 2 }),
  ]);
  await pull(app);
  await see(/was deleted elsewhere, and its voice note is gone/);
  expect(screen.queryByLabelText("Play voice note")).not.toBeOnTheScreen();

  await type(BODY, "Still wanted");
  await pass(10_000);
  await see("Synced");
  await labelled("Record");
  expect(await onServer(app)).toMatchObject([
    { body: "Still wanted", voicePath: null },
  ]);
});

test("the copy of an offline edit is marked and told of, until its original goes", async () => {
  const { app, original } = await openShared();
  setConnected(false);
  await type(BODY, "Mine");
  await leaveBy("Done");
  await put(app, "reflections", [
    { ...original, title: "Evening", revision: { phone: 2 } },
  ]);
  await act(async () => setConnected(true));
  await see(/both versions/i);
  await labelled(COPY);
  expect(screen.getAllByText("Conflict copy")).toHaveLength(1);

  await tap(entry("Evening"));
  await tap("Delete reflection");
  await leaveBy("Delete");
  await labelled(entry("Morning"));
  expect(screen.queryByLabelText(COPY)).not.toBeOnTheScreen();
});

test.each(["before", "after"])(
  "an edit from elsewhere that arrives %s a save leaves two versions, not three",
  async (when) => {
    const original = aReflection();
    const app = await launchWith([original], aMemberWithHistory);
    await tap(entry("Morning"));
    await type(BODY, "Mine");
    if (when === "after") {
      setConnected(false);
      await pass(10_000);
    }
    await put(app, "reflections", [
      { ...original, body: "Theirs", revision: { phone: 2 } },
    ]);
    await act(async () => setConnected(true));
    await until(() => expect(bodies(onDevice(app))).toContain("Theirs"));
    await pass(10_000);
    await type(BODY, "Mine, longer");
    await leaveBy("Done");
    await until(async () =>
      expect(bodies(await onServer(app))).toEqual(["Mine, longer", "Theirs"]),
    );
  },
);
