import { act, screen } from "@testing-library/react-native";

import { deviceStorage } from "@/src/services/storage/deviceStorage";
import { selectSessions } from "@/src/store/records/selectors";
import { closeAccount } from "@/src/store/account/lifecycle";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { downloads, files } from "@/test/__mocks__/expo-file-system";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  seeButton,
  tap,
  until,
  withApp,
} from "@/test/app";
import { audioSession, othersSilenced } from "@/test/audio/mode";
import { players, lockScreenPlayer } from "@/test/audio/player";
import { endSession } from "@/test/breathing";
import { standIn } from "@/test/standIn";

import {
  about,
  holdDownloads,
  openRain,
  playRain,
  sessionsAre,
  sounding,
} from "@/test/sounds";

withApp();

test("acceptance check 8: a rain track played online replays offline, and an unplayed one is available when online", async () => {
  const { store } = await playRain();
  await tap("Loop", "switch");
  await pass(61_000);
  await sessionsAre(store, [
    {
      kind: "sound",
      soundId: "gentle-rain",
      completed: true,
      durationS: about(60),
    },
  ]);
  expect(players.size).toBe(0);
  expect(othersSilenced()).toBe(false);

  await act(async () => setConnected(false));
  await tap("Close");
  await tap("Gentle rain, 1:00 loop, Saved offline");
  await sounding(/^file:/);
  await tap("Close");
  await tap("Ocean waves, 1:00 loop, Available when online");
  await see(/^Connect to play "Ocean waves"/);
  expect(lockScreenPlayer()).toMatchObject({
    playing: true,
    lockScreen: { title: "Gentle rain" },
  });
});

test("after a cold start with the API failing, Home plays the last sound from the cache", async () => {
  await playRain();
  await standIn.fault({ mode: "fail" });
  await launchApp();
  await tap("Play Gentle rain");
  await sounding(/^file:/);
  expect(downloads.count).toBe(1);
  await tap("Sounds", "tab");
  await tap("Ocean waves, 1:00 loop, Available when online");
  await see("The server is unavailable.");
});

test("it streams before the download ends, then goes on from the file at the same place", async () => {
  const release = holdDownloads();
  await openRain();
  await sounding(/^http/);
  expect(audioSession.mode).toMatchObject({
    shouldPlayInBackground: true,
    interruptionMode: "doNotMix",
  });
  await pass(20_000);
  expect(screen.queryByText(/Saved offline/)).not.toBeOnTheScreen();
  release();
  await sounding(/^file:/);
  await until(
    () => expect(lockScreenPlayer().currentTime).toBeGreaterThanOrEqual(20),
    { tries: 5 },
  );
});

test("a partial or vanished file is never saved offline", async () => {
  downloads.cutShort = true;
  await openRain();
  await sounding(/^http/);
  await until(() => expect([downloads.count, files.size]).toEqual([1, 0]));
  await see("Not on this device yet");

  downloads.cutShort = false;
  await tap("Pause");
  await tap("Play");
  await see("Saved offline");
  files.clear();
  await tap("Close");
  await seeButton("Gentle rain, 1:00 loop, playing");
});

test("a download that fails after the connection is back is made again", async () => {
  let fail;
  downloads.before = new Promise((_done, reject) => (fail = reject));
  await openRain();
  await until(() => expect(downloads.count).toBe(1));
  downloads.before = Promise.resolve();
  await act(async () => setConnected(false));
  await act(async () => setConnected(true));
  fail(new Error("The connection was lost."));
  await see("Saved offline");
  expect([downloads.count, files.size]).toEqual([2, 1]);
});

test("a cached file that won't play is fetched again", async () => {
  await playRain();
  for (const bytes of files.values()) bytes.fill(0);
  await launchApp();
  await tap("Play Gentle rain");
  await until(() => expect(downloads.count).toBe(2));
  await sounding(/^file:/);
});

test("a cached file that fails only once is kept, and plays on offline", async () => {
  await playRain();
  await act(async () => setConnected(false));
  await act(async () => lockScreenPlayer().fail());
  await sounding(/^file:/);
  expect([files.size, downloads.count]).toEqual([1, 1]);
});

test("a cached track whose audio the server has replaced is downloaded again", async () => {
  await playRain();
  const [[uri, bytes]] = files;
  const index = await deviceStorage.getItem("cachedSounds");
  files.set(uri, bytes.slice(0, 20));
  await deviceStorage.setItem(
    "cachedSounds",
    index.replace(`"sizeBytes":${bytes.length}`, '"sizeBytes":20'),
  );
  await launchApp();
  await tap("Play Gentle rain");
  await until(() => expect([...files.values()]).toEqual([bytes]));
  await sounding(/^file:/);
});

test("it plays on under a breathing session, whose time it leaves out, and changes no state as it plays", async () => {
  const { store } = await playRain();
  await pass(20_000);
  await tap("Close");
  await tap("Home", "tab");
  await tap(/^Reset/);
  const before = store.getState().sounds;
  await pass(40_000);
  expect(store.getState().sounds).toBe(before);
  expect(lockScreenPlayer().playing).toBe(true);
  await endSession();
  await tap("Done");
  await pass(10_000);
  await tap("Pause Gentle rain");
  await until(() =>
    expect(
      selectSessions(store.getState()).find(({ kind }) => kind === "sound"),
    ).toMatchObject({ durationS: about(30) }),
  );
});

test("listening survives a kill", async () => {
  await playRain();
  await pass(80_000);
  await sessionsAre(await launchApp(), [
    { kind: "sound", durationS: 75, completed: false },
  ]);
});

test("Settings shows the cache's size, and clears all but what is playing", async () => {
  await playRain();
  await tap("Close");
  await tap(/^Ocean waves,/);
  await seeButton("Pause");
  await tap("Close");
  await tap("Settings");
  await see("2 sounds, 0.1 MB");
  await tap("Clear audio cache");
  await see("1 sound, 0.1 MB");
  await act(async () => lockScreenPlayer().pause());
  await tap("Clear audio cache");
  await see("Empty");
  expect(files.size).toBe(0);
});

test("signing out stops and saves the listening, and the next account has no last sound", async () => {
  const { store, user } = await playRain();
  await pass(10_000);
  await act(() => store.dispatch(closeAccount("signedOut")));
  expect(players.size).toBe(0);

  await launchSignedIn();
  await see("Choose a sound");
  const { token } = await launchSignedIn(await standIn.signIn(user.email));
  await seeButton("Play Gentle rain");
  await until(async () =>
    expect(await standIn.records("sessions", token)).toMatchObject([
      { durationS: about(10) },
    ]),
  );
});

test("deleting the account leaves no cached sound, last sound or session", async () => {
  const { store, token, user } = await playRain();
  await pass(20_000);
  await act(() => store.dispatch(closeAccount("deleted")));
  await until(() => expect(files.size).toBe(0));
  const again = await launchSignedIn({ token, user });
  await see("Choose a sound");
  expect(selectSessions(again.store.getState())).toEqual([]);
});

test("an empty list says why, and Retry fills it", async () => {
  await standIn.fault({ mode: "fail", path: "/sounds" });
  await launchSignedIn();
  await tap("Sounds", "tab");
  await see(/^The sounds couldn't be loaded/);
  await standIn.fault({ mode: "none" });
  await tap("Retry");
  await seeButton("Gentle rain, 1:00 loop");
  for (const name of [
    "Rain",
    "Nature",
    "White noise",
    "Focus",
    "Soundscapes",
    "Sleep",
  ])
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});
