import { randomUUID } from "node:crypto";
import { setTimeout as realSleep } from "node:timers/promises";

import { act, screen } from "@testing-library/react-native";
import { unzipSync } from "fflate";

import { createApi } from "@/src/services/api/client";
import { openAccountStorage } from "@/src/services/storage/accountStorage";
import { newDraft } from "@/src/lib/journal/draft";
import { breathingSettingsChanged } from "@/src/store/slices/breathingSettingsSlice";
import { finishDrafts } from "@/src/store/journal/finishDrafts";
import { files, fileSystem } from "@/test/__mocks__/expo-file-system";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import { sheet } from "@/test/__mocks__/expo-sharing";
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
import { leaveBy, newReflection, NOTE, put } from "@/test/journal";
import { standIn } from "@/test/standIn";

import {
  checkIn,
  expectNothingLeft,
  goOnline,
  speak,
  synced,
  VOICE,
} from "@/test/account";
import {
  enterPin,
  expectLocked,
  launchWithLock,
  leaveFor,
  PIN,
} from "@/test/lock";

withApp();

const ZIP = "Export with voice notes";
const copiesOf = (ending) =>
  [...files.keys()].filter((uri) => uri.endsWith(ending));

async function sharedZip() {
  await until(() => expect(sheet.shared).toHaveLength(1));
  const [{ name, mimeType, bytes }] = sheet.shared;
  expect(mimeType).toBe("application/zip");
  const { [name.replace(/zip$/, "json")]: json, ...recordings } =
    unzipSync(bytes);
  return { json: JSON.parse(Buffer.from(json).toString()), recordings };
}

/** A reflection whose note this device doesn't hold. */
async function speakElsewhere(member, { uploaded }) {
  const [id, voicePath, now] = [
    randomUUID(),
    `${randomUUID()}.m4a`,
    new Date().toISOString(),
  ];
  await put(member, "reflections", [
    {
      id,
      body: "",
      voicePath,
      voiceDurationS: 1,
      createdAt: now,
      updatedAt: now,
    },
  ]);
  if (uploaded)
    await createApi(member.token)("PUT", `/reflections/${id}/voice`, {
      params: { name: voicePath },
      data: VOICE,
      headers: { "Content-Type": "audio/mp4" },
    });
  return { id, voicePath };
}

async function launchWithNote(launch = launchSignedIn) {
  const member = await launch();
  const note = await speak(member);
  await synced(member.store);
  await tap("Settings");
  return { ...member, note };
}

describe("Export my data", () => {
  test("shares one dated file with the unsent records merged in, and soon removes its copy", async () => {
    const member = await launchWithLock(0);
    await checkIn(member.store, "sent");
    await synced(member.store);
    for (const path of ["/moods", "/reflections"])
      await standIn.fault({ mode: "fail", path });
    await checkIn(member.store, "unsent");
    const { id, voicePath } = await speak(member);

    await tap("Settings");
    let close;
    sheet.whileOpen = () => new Promise((done) => (close = done));
    await tap("Export my data");
    await until(() => expect(sheet.shared).toHaveLength(1));
    await leaveFor(10_000);
    await act(async () => close());
    expect(screen.queryByText("Locked")).not.toBeOnTheScreen();

    const [{ name, mimeType, bytes }] = sheet.shared;
    expect([name, mimeType]).toEqual([
      expect.stringMatching(/-\d{4}-\d\d-\d\d\.json$/),
      "application/json",
    ]);
    expect(JSON.parse(Buffer.from(bytes).toString())).toMatchObject({
      formatVersion: 1,
      user: { id: member.user.id },
      moods: [{ note: "sent" }, { note: "unsent" }],
      reflections: [{ body: "Spoken ✨" }],
      voiceNotes: [{ reflectionId: id, voicePath }],
    });

    expect(copiesOf(".json")).toHaveLength(1);
    await pass(5 * 60_000);
    expect(copiesOf(".json")).toEqual([]);
  });

  test("holds both kinds of draft whole, and the breathing settings", async () => {
    const long = "word ".repeat(2100);
    await launchSignedIn();
    await newReflection(long);
    await leaveBy("Back");
    await tap("Home", "tab");
    await tap("Low");
    await type(NOTE, "Half a thought");
    const store = await launchApp();
    await act(async () =>
      store.dispatch(breathingSettingsChanged({ tones: true })),
    );
    await tap("Settings");
    await tap("Export my data");
    await until(() => expect(sheet.shared).toHaveLength(1));
    expect(
      JSON.parse(Buffer.from(sheet.shared[0].bytes).toString()),
    ).toMatchObject({
      reflections: [],
      drafts: [{ body: long }],
      checkInDrafts: [{ mood: 2, note: "Half a thought" }],
      breathingSettings: { tones: true },
    });
  });

  test("can be stopped while the server is still answering", async () => {
    await launchSignedIn();
    await standIn.fault({ mode: "delay", path: "/account/export", ms: 1000 });
    await tap("Settings");
    await tap("Export my data");
    await tap("Stop export");
    await act(() => realSleep(1500));
    await pass(1000);
    expect(screen.queryByText(/^(Gathering|Exported)/)).not.toBeOnTheScreen();
    expect(sheet.shared).toEqual([]);
  });

  test("says when the server can't be reached", async () => {
    await launchSignedIn();
    await tap("Settings");
    await see(/^None yet/);
    await goOnline(false);
    await tap("Export my data");
    await see(/server can't be reached/);
    expect(sheet.shared).toEqual([]);
  });
});

test.each(["Export my data", ZIP])(
  "%s opens no sheet above the lock screen, and waits for the PIN",
  async (button) => {
    await launchWithNote(() => launchWithLock(0));
    await tap(button);
    await leaveFor(1000);
    await expectLocked();
    await pass(5000);
    expect(sheet.shared).toEqual([]);
    await enterPin(PIN);
    await until(() => expect(sheet.shared).toHaveLength(1));
  },
);

describe(ZIP, () => {
  test("isn't offered without any", async () => {
    await launchSignedIn();
    await tap("Settings");
    await see(/^None yet/);
    await until(() => expect(screen.queryByText(ZIP)).not.toBeOnTheScreen());
  });

  test("holds every recording under its listed name: synced, only on the server, unsent and in a draft", async () => {
    const member = await launchWithNote();
    await standIn.fault({ mode: "fail", method: "GET", path: "/reflections?" });
    const remote = await speakElsewhere(member, { uploaded: true });
    await standIn.fault({ mode: "fail", method: "PUT", path: "/reflections" });
    const unsent = await speak(member);
    const { voices, unfinished } = openAccountStorage(member.user.id);
    const draft = {
      ...newDraft(randomUUID(), new Date()),
      title: "x".repeat(81),
      voicePath: `${randomUUID()}.m4a`,
      voiceDurationS: 1,
    };
    await voices.write(draft.voicePath, VOICE);
    await unfinished.writeReflection(draft);

    await tap(ZIP);
    const { json, recordings } = await sharedZip();
    const namesOf = (notes) => notes.map(({ voicePath }) => voicePath).sort();
    const names = namesOf([member.note, remote, unsent, draft]);
    expect(namesOf([...json.voiceNotes, ...json.drafts])).toEqual(names);
    expect(Object.keys(recordings).sort()).toEqual(names);
    for (const name of names) expect(VOICE.equals(recordings[name])).toBe(true);
    expect(await voices.names()).not.toContain(remote.voicePath);

    await pass(5 * 60_000);
    expect(copiesOf(".zip")).toEqual([]);
  });

  test("holds a recording under a name that plays, although its conversion ends during the export", async () => {
    const member = await launchWithNote();
    const { voices, unfinished } = openAccountStorage(member.user.id);
    await voices.write("a1.take", VOICE);
    await unfinished.writeReflection({
      ...newDraft(randomUUID(), new Date()),
      take: { name: "a1.take", seconds: 1 },
    });
    await standIn.fault({ mode: "delay", path: "/account/export", ms: 1500 });
    await tap(ZIP);
    await act(() => realSleep(100));
    await act(() => member.store.dispatch(finishDrafts()));
    expect([await voices.sizeOf("a1.take"), sheet.shared]).toEqual([null, []]);

    const { json, recordings } = await sharedZip();
    expect(json.drafts).toMatchObject([{ voicePath: "a1.m4a" }]);
    expect(VOICE.equals(recordings["a1.m4a"])).toBe(true);
  });

  test("says how many recordings nobody could give it", async () => {
    const member = await launchWithNote();
    await speakElsewhere(member, { uploaded: false });
    await tap(ZIP);
    await see(/^The ZIP lacks 1 voice note /);
    expect(Object.keys((await sharedZip()).recordings)).toEqual([
      member.note.voicePath,
    ]);
  });

  test.each([
    [
      "a download fails",
      /server is unavailable/,
      ({ id }) => standIn.fault({ mode: "fail", path: `/reflections/${id}` }),
    ],
    ...[200, 404].map((status) => [
      `a proxy answers ${status} for a note`,
      /server can't be reached/,
      ({ id }) =>
        standIn.fault({ mode: "proxy", status, path: `/reflections/${id}` }),
    ]),
    [
      "the device is full",
      /storage may be full/,
      () => (fileSystem.full = true),
    ],
  ])(
    "shares and leaves no part of a file when %s",
    async (_what, message, spoil) => {
      const member = await launchWithNote();
      await spoil(await speakElsewhere(member, { uploaded: true }));
      await tap(ZIP);
      await see(message);
      expect([sheet.shared, copiesOf(".zip")]).toEqual([[], []]);
    },
  );

  test("shows its progress with the screen awake, holds Delete account back, and can be stopped", async () => {
    const member = await launchWithNote();
    const { id } = await speakElsewhere(member, { uploaded: true });
    await standIn.fault({
      mode: "delay",
      path: `/reflections/${id}`,
      ms: 30_000,
    });
    await tap("Delete account");
    await tap(ZIP);
    // The usual waits would let the held call finish first.
    while (!screen.queryByText(/^Adding voice note \d of 2/))
      await act(() => realSleep(10));
    expect(wakeLocks.size).toBe(1);
    await type("Type DELETE", "DELETE");
    await tap("Delete for good");
    await see("Wait for the export to finish, or stop it.");

    await tap("Stop export");
    await until(() =>
      expect([sheet.shared, copiesOf(".zip"), wakeLocks.size]).toEqual([
        [],
        [],
        0,
      ]),
    );
    expect(screen.queryByText(/^Wait for the export/)).not.toBeOnTheScreen();
  });

  test("outlasts the deletion that follows it, for the app that is still reading it, but not the next launch", async () => {
    const { user, note } = await launchWithNote();
    await tap("Delete account");
    await tap(ZIP);
    expect(Object.keys((await sharedZip()).recordings)).toEqual([
      note.voicePath,
    ]);
    await see(/^Exported as .*\.zip\./);
    await tap("Delete for good");
    await see(/^Type DELETE in capitals/);
    await type("Type DELETE", "DELETE");
    expect(screen.queryByText(/in capitals/)).not.toBeOnTheScreen();
    await tap("Delete for good");
    await see(/have been deleted/);
    await until(() => expect(keychain.size).toBe(0));
    expect(copiesOf(".zip")).toHaveLength(1);
    await launchApp();
    await expectNothingLeft(user);
  });
});
