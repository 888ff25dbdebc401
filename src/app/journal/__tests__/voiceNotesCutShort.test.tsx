import { screen } from "@testing-library/react-native";

import { selectUnsentCount } from "@/src/store/journal/selectors";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { files, fileSystem } from "@/test/__mocks__/expo-file-system";
import {
  killApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { resetDevice } from "@/test/device";
import {
  BODY,
  entry,
  labelled,
  newReflection,
  onServer,
  recordFor,
  valueOf,
} from "@/test/journal";
import { standIn } from "@/test/standIn";

import sample from "./samples/recording-1.json";

withApp();

const TOLD = /^A recording was cut short/;
const expectOnlyTheNote = () =>
  until(() =>
    expect([...files.keys()]).toEqual([
      expect.stringMatching(/\/voice\/.*\.m4a$/),
    ]),
  );

/** Unmounting would let the recording end well, so the device is put back as it was at this moment. */
async function killMidRecording({ user }) {
  const database = `account-${user.id}`;
  const [rows, stored] = [[...disk.rows(database)], [...files]];
  await killApp();
  await until(() => expect([...files.keys()].join()).not.toContain("Audio/"));
  await pass(1000);
  resetDevice();
  for (const [key, value] of rows) disk.rows(database).set(key, value);
  for (const [uri, bytes] of stored) files.set(uri, bytes);
}

test.each([
  ["its text", "Aloud", "Aloud"],
  ["nothing else", "", "Untitled"],
])(
  "a killed recording is in its reflection, with %s, at the next launch",
  async (_what, body, heading) => {
    const app = await launchSignedIn();
    await newReflection(body);
    await recordFor(7.4);
    await killMidRecording(app);

    await launchSignedIn(app);
    await see(TOLD);
    await tap("Reflect", "tab");
    await tap(entry(heading, "voice note, Synced"));
    expect(await valueOf(BODY)).toBe(body);
    await see("0:07");
    expect(await onServer(app)).toMatchObject([
      { body, voiceDurationS: 7, voiceStored: true },
    ]);
    await expectOnlyTheNote();
    expect(Buffer.from([...files.values()][0].slice(4, 8)).toString()).toBe(
      "ftyp",
    );

    await launchSignedIn(app);
    expect(screen.queryByText(TOLD)).not.toBeOnTheScreen();
  },
);

test("one that can't be stored at a launch is there for the next, offline too", async () => {
  const app = await launchSignedIn();
  await newReflection("Aloud");
  await recordFor(3);
  await killMidRecording(app);

  const write = jest.spyOn(files, "set").mockImplementation(() => {
    throw new Error("No space left on device");
  });
  await launchSignedIn(app);
  expect(write).toHaveBeenCalled();
  write.mockRestore();
  setConnected(false);
  await launchSignedIn(app);
  await tap("Reflect", "tab");
  await labelled(entry("Aloud", "voice note, Local, not synced yet"));
});

test("Stop on a full device leaves the recording in the spool, where it is counted, for the next launch", async () => {
  const app = await launchSignedIn();
  await newReflection("Aloud");
  await recordFor(3);
  fileSystem.full = true;
  await tap("Stop recording");
  await see(/storage may be full/);
  expect(selectUnsentCount(app.store.getState())).toBe(1);
  await killApp();

  fileSystem.full = false;
  await launchSignedIn(app);
  await until(async () =>
    expect(await onServer(app)).toMatchObject([
      { body: "Aloud", voiceDurationS: 3, voiceStored: true },
    ]),
  );
  await expectOnlyTheNote();
});

test("no other account is given it", async () => {
  const app = await launchSignedIn();
  await newReflection();
  await recordFor(3);
  await killMidRecording(app);
  await launchSignedIn();
  await tap("Reflect", "tab");
  await see("Your first reflection starts here");
  expect(files.size).toBe(0);
});

test("the stored sample of a killed recording opens", async () => {
  const member = await standIn.signIn();
  const folder = process.env.EXPO_OS === "ios" ? "ExpoAudio" : "Audio";
  files.set(
    `file:///documents/${folder}/${sample.file}`,
    new Uint8Array(Buffer.from(sample.base64, "base64")),
  );
  disk.rows(`account-${member.user.id}`).set(sample.key, sample.value);
  await launchSignedIn(member);
  await tap("Reflect", "tab");
  await until(async () =>
    expect(await onServer(member)).toMatchObject([
      {
        ...JSON.parse(sample.value).value,
        voiceDurationS: 1,
        voiceStored: true,
      },
    ]),
  );
});
