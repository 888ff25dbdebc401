import { act, screen } from "@testing-library/react-native";

import { closeAccount } from "@/src/store/account/lifecycle";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { files } from "@/test/__mocks__/expo-file-system";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import { openSettings } from "@/test/__mocks__/expo-linking";
import { sheet } from "@/test/__mocks__/expo-sharing";
import {
  killApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { audioSession, IOS } from "@/test/audio/mode";
import { players } from "@/test/audio/player";
import { microphone } from "@/test/audio/recorder";
import { resetDevice, setAppState } from "@/test/device";
import {
  BODY,
  entry,
  labelled,
  leaveBy,
  newReflection,
  onDevice,
  onServer,
  recordFor,
  valueOf,
} from "@/test/journal";
import { standIn } from "@/test/standIn";

import {
  enterPin,
  expectLocked,
  launchWithLock,
  leaveFor,
  PIN,
} from "@/test/lock";

withApp();

const SYNCED = entry("Aloud", "voice note, Synced");
const serverFiles = ({ user }) =>
  standIn.call("GET", `/__stand-in/voice-files?userId=${user.id}`);
const voicePlayer = () =>
  [...players].find(({ uri }) => uri?.includes("/voice/"));

async function launchWithNote(seconds = 5) {
  const app = await launchSignedIn();
  await newReflection("Aloud");
  await recordFor(seconds);
  await tap("Stop recording");
  await labelled("Save voice note");
  return app;
}

async function expectToPlay() {
  await tap("Play voice note");
  await labelled("Stop voice note");
  await until(() => expect(voicePlayer()!.playing).toBe(true));
  expect(files.has(voicePlayer()!.uri!)).toBe(true);
}

test("acceptance check 5: text and a 20 s recording are kept, and deleting removes the file", async () => {
  const app = await launchWithNote(20);
  await leaveBy("Done");
  await tap(SYNCED);
  expect(await valueOf(BODY)).toBe("Aloud");
  await see("0:20");
  await expectToPlay();
  expect(files.size).toBe(1);
  expect(await serverFiles(app)).toHaveLength(1);
  expect(await onServer(app)).toMatchObject([
    { voiceDurationS: 20, voiceStored: true },
  ]);

  await tap("Delete reflection");
  await leaveBy("Delete");
  expect(files.size).toBe(0);
  expect(voicePlayer()).toBeUndefined();
  await until(async () => expect(await serverFiles(app)).toEqual([]));
});

test("the microphone is asked for at the first Record, and a refusal leads to settings", async () => {
  microphone.answer = false;
  await launchSignedIn();
  await newReflection();
  expect(microphone.permission).toBeNull();
  await tap("Record");
  await see(/Recording needs the microphone/);
  await tap("Open settings");
  expect(openSettings).toHaveBeenCalledTimes(1);

  microphone.permission = true;
  await recordFor(2);
  await see("Recording 0:02 of 5:00");
  expect(
    screen.queryByText(/Recording needs the microphone/),
  ).not.toBeOnTheScreen();
  await leaveBy("Done");
});

test("a busy microphone and a slip of the finger are explained, and leave haptics working", async () => {
  microphone.busy = true;
  await launchSignedIn();
  await newReflection();
  await tap("Record");
  await see(/The microphone couldn't be started/);
  expect(audioSession.mode.allowsRecording).toBe(false);

  microphone.busy = false;
  await recordFor(0.1);
  await tap("Stop recording");
  await see(/too short to keep/);
  expect(audioSession.mode.allowsRecording).toBe(false);
  expect(files.size).toBe(0);
});

test("a recording stops by itself at five minutes", async () => {
  const app = await launchSignedIn();
  await newReflection("Aloud");
  await recordFor(305);
  await see("5:00");
  await until(async () =>
    expect(await onServer(app)).toMatchObject([
      { voiceDurationS: 300, voiceStored: true },
    ]),
  );
});

test.each([
  ["a phone call", () => act(async () => microphone.recorder!.interrupt())],
  ["leaving the app", () => act(async () => setAppState("background"))],
  ["Back", () => leaveBy("Back")],
  ["Done", () => leaveBy("Done")],
  [
    "Forgot PIN",
    async (app) => {
      await act(() => app.store.dispatch(closeAccount("forgotPin")));
      await until(() =>
        expect([...files.keys()]).toEqual([
          expect.stringMatching(/\/voice\/.*\.m4a$/),
        ]),
      );
      Object.assign(
        app,
        await launchSignedIn(await standIn.signIn(app.user.email)),
      );
    },
  ],
])(
  "%s keeps what was recorded, and gives haptics back",
  async (_name, interrupt) => {
    const app = await launchSignedIn();
    await newReflection("Aloud");
    await recordFor(7);
    await interrupt(app);
    await until(async () =>
      expect(await onServer(app)).toMatchObject([
        { body: "Aloud", voiceDurationS: 7, voiceStored: true },
      ]),
    );
    expect(microphone.recorder).toBeNull();
    expect(audioSession.mode.allowsRecording).toBe(false);
  },
);

test("a note can be saved as a file, and deleted on its own", async () => {
  const app = await launchWithNote();
  const [note] = [...files];
  await until(async () => expect(await serverFiles(app)).toHaveLength(1));
  await tap("Save voice note");
  await until(() =>
    expect(sheet.shared).toEqual([
      {
        name: expect.stringMatching(/^voice-note-[\d-]+\.m4a$/),
        mimeType: "audio/mp4",
        bytes: note![1],
      },
    ]),
  );

  await tap("Delete voice note");
  await tap("Delete");
  await labelled("Record");
  await until(async () => expect(await serverFiles(app)).toEqual([]));
  expect(files.has(note![0])).toBe(false);
  expect(onDevice(app)).toMatchObject([{ body: "Aloud", voicePath: null }]);
});

test("playback shows its progress, and stops at the end, on leaving the app and on an error", async () => {
  await launchWithNote();
  await expectToPlay();
  await pass(1000);
  await see("0:01 / 0:05");
  await pass(4500);
  await expectToPlay();
  await act(async () => setAppState("background"));
  expect(voicePlayer()).toBeUndefined();

  await act(async () => setAppState("active"));
  await expectToPlay();
  await act(async () => voicePlayer()!.fail());
  await see("This voice note couldn't be played.");
  expect(voicePlayer()).toBeUndefined();
});

test("a failed upload keeps the file, and Retry sends it", async () => {
  await standIn.fault({ mode: "fail", method: "PUT", path: "/reflections/" });
  const app = await launchWithNote();
  await leaveBy("Done");
  await until(() => screen.getByLabelText(entry("Aloud", "Sync failed")), {
    stepMs: 500,
  });
  expect(files.size).toBe(1);
  expect(await onServer(app)).toMatchObject([
    { body: "Aloud", voiceStored: false },
  ]);

  await standIn.fault({ mode: "none" });
  await tap("Retry sync");
  await labelled(SYNCED);
  expect(await serverFiles(app)).toHaveLength(1);
});

test("a second device fetches the note to play it, and says so when it can't", async () => {
  const app = await launchWithNote();
  await leaveBy("Done");
  await labelled(SYNCED);
  const [recorded] = files.values();

  await killApp();
  resetDevice();
  await standIn.fault({ mode: "fail", method: "GET", path: "/reflections/" });
  await launchSignedIn(app);
  await tap("Reflect", "tab");
  await tap(SYNCED);
  setConnected(false);
  await tap("Play voice note");
  await see(/hasn't reached this device yet/);

  await standIn.fault({ mode: "none" });
  await act(async () => setConnected(true));
  await expectToPlay();
  expect(Buffer.compare(files.get(voicePlayer()!.uri!)!, recorded!)).toBe(0);
});

test("the text and the recording are there after the lock", async () => {
  await launchWithLock(0);
  await newReflection("Aloud");
  await recordFor(4);
  await leaveFor(1);
  await expectLocked();
  await until(() => expect(microphone.recorder).toBeNull());
  await enterPin(PIN);
  await see("0:04");
  expect(await valueOf(BODY)).toBe("Aloud");
  await see("Synced");
});

test("the screen stays awake just while a note is recorded or played", async () => {
  await launchSignedIn();
  await newReflection();
  await recordFor(40);
  expect(wakeLocks.size).toBe(1);
  await tap("Stop recording");
  await labelled("Save voice note");
  expect(wakeLocks.size).toBe(0);

  await expectToPlay();
  expect(wakeLocks.size).toBe(1);
  await tap("Stop voice note");
  expect(wakeLocks.size).toBe(0);
});

test("a note that the system won't play says so, and plays afterwards", async () => {
  await launchWithNote();
  audioSession.refusesToActivate = true;
  await tap("Play voice note");
  // Android's `play` never throws: its player fails later.
  if (!IOS) await until(() => act(async () => voicePlayer()!.fail()));
  await see("This voice note couldn't be played.");
  expect(wakeLocks.size).toBe(0);

  audioSession.refusesToActivate = false;
  await expectToPlay();
});
