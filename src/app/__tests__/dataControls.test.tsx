import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { act, screen } from "@testing-library/react-native";

import { openAccountStorage } from "@/src/services/storage/accountStorage";
import { saveReflection } from "@/src/store/thunks/records";
import { files } from "@/test/__mocks__/expo-file-system";
import {
  SecurityLevel,
  sensor,
} from "@/test/__mocks__/expo-local-authentication";
import { keychain } from "@/test/__mocks__/expo-secure-store";
import { sheet } from "@/test/__mocks__/expo-sharing";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  signInAs,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { leaveBy, newReflection } from "@/test/journal";
import { standIn } from "@/test/standIn";

import {
  checkIn,
  goOnline,
  notesStored,
  oneSentOneNot,
  rowsOf,
  synced,
} from "./support/account";
import {
  enterPin,
  expectLocked,
  goTo,
  launchWithLock,
  leaveFor,
  PIN,
} from "./support/lock";

withApp();

async function speak({ store, user }) {
  const voicePath = `${randomUUID()}.m4a`;
  await openAccountStorage(user.id).voices.write(
    voicePath,
    readFileSync("src/services/sync/__tests__/samples/silence.m4a"),
  );
  const now = new Date().toISOString();
  const reflection: any = {
    id: randomUUID(),
    body: "Spoken ✨",
    voicePath,
    voiceDurationS: 1,
    createdAt: now,
    updatedAt: now,
  };
  await act(() => store.dispatch(saveReflection(null, reflection)));
  return reflection;
}

async function askToDelete(word = "DELETE") {
  await tap("Settings");
  await tap("Delete account");
  await type("Type DELETE", word);
  await tap("Delete for good");
}

const expectNothingLeft = (user) =>
  until(() =>
    expect([rowsOf(user).size, files.size, keychain.size]).toEqual([0, 0, 0]),
  );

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
    expect(screen.queryByText("Locked")).toBeNull();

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

    const copies = () =>
      [...files.keys()].filter((uri) => uri.endsWith(".json"));
    expect(copies()).toHaveLength(1);
    await pass(5 * 60_000);
    expect(copies()).toEqual([]);
  });

  test("holds a draft whole, which Sign out then counts as unsent", async () => {
    const long = "word ".repeat(2100);
    await launchSignedIn();
    await newReflection(long);
    await leaveBy("Back");
    await tap("Settings");
    await tap("Export my data");
    await until(() => expect(sheet.shared).toHaveLength(1));
    expect(
      JSON.parse(Buffer.from(sheet.shared[0].bytes).toString()),
    ).toMatchObject({
      reflections: [],
      drafts: [{ body: long }],
    });

    await tap("Sign out");
    await see(/^1 entry hasn't synced yet/);
    await tap("Sign out now");
    await see(/keeps 1 unsent entry/);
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

  test("opens no sheet above the lock screen", async () => {
    await launchWithLock(0);
    await tap("Settings");
    await tap("Export my data");
    await goTo("background");
    await until(() =>
      screen.getByText(/locked before the export/, {
        includeHiddenElements: true,
      }),
    );
    await goTo("active");
    await expectLocked();
    await enterPin(PIN);
    await see(/locked before the export/);
    expect(sheet.shared).toEqual([]);
  });
});

describe("Delete account", () => {
  test("acceptance check 11: it leaves nothing, and the same email then opens an empty app", async () => {
    sensor.level = SecurityLevel.BIOMETRIC_STRONG;
    const member = await launchWithLock(0, "biometric");
    const { store, user } = member;
    await speak(member);
    await checkIn(store, "sent");
    await synced(store);
    await tap("Settings");
    await tap("Export my data");
    await until(() => expect(sheet.shared).toHaveLength(1));
    await tap("Back");

    await askToDelete();
    await see(/have been deleted/);
    await expectNothingLeft(user);
    expect(
      await standIn.call("GET", `/__stand-in/voice-files?userId=${user.id}`),
    ).toEqual([]);

    await signInAs(user.email);
    await tap("Skip");
    await see("Streak: 0 days");
    await tap(/Reflect/, "tab");
    await see("Your first reflection starts here");
  });

  test("deletes nothing without the word, or without the server", async () => {
    const { store, user, token } = await launchSignedIn();
    await oneSentOneNot(store);
    await askToDelete("delete");
    await see("Type DELETE in capitals to go on.");
    await type("Type DELETE", "DELETE");
    await tap("Delete for good");
    await see(/can't be reached, so nothing was deleted/);
    expect(notesStored(user)).toEqual(["sent", "unsent"]);
    expect(await standIn.records("moods", token)).toHaveLength(1);
  });

  test("is finished when only its reply was lost", async () => {
    const { store, user } = await launchSignedIn();
    await checkIn(store, "sent");
    await standIn.fault({ mode: "lose-reply", method: "DELETE" });
    await askToDelete();
    await see(/have been deleted/);
    await expectNothingLeft(user);
  });

  test("on another device erases this one's copy, even behind the lock", async () => {
    const member = await launchWithLock(0);
    await oneSentOneNot(member.store);
    await speak(member);
    await standIn.call(
      "DELETE",
      "/account",
      await standIn.signIn(member.user.email),
    );
    await launchApp();
    await expectLocked();
    await goOnline(true);
    await see(/have been deleted/);
    await expectNothingLeft(member.user);
  });

  test("on another device erases what a sign-out without a connection had hidden", async () => {
    const { store, user } = await launchSignedIn();
    await oneSentOneNot(store);
    await tap("Settings");
    await tap("Sign out");
    await tap("Sign out now");
    await see(/keeps 1 unsent entry/);
    await standIn.call("DELETE", "/account", await standIn.signIn(user.email));
    await goOnline(true);
    await expectNothingLeft(user);
  });
});
