import { act, fireEvent, screen } from "@testing-library/react-native";

import { deviceStorage } from "@/src/services/storage/deviceStorage";
import { selectSessions } from "@/src/store/selectors/records";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";
import { closeAccount } from "@/src/store/thunks/account";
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
import { audioSession } from "@/test/audio/mode";
import { players, lockScreenPlayer } from "@/test/audio/player";
import { restartJsTimers, stopJsTimers } from "@/test/jsTimers";
import { standIn } from "@/test/standIn";

withApp();

const sounding = (from = /./) =>
  until(() =>
    expect(lockScreenPlayer()).toMatchObject({
      playing: true,
      uri: expect.stringMatching(from),
    }),
  );
const sessionsAre = (store, expected) =>
  until(() => expect(selectSessions(store.getState())).toMatchObject(expected));
const about = (seconds) => expect.closeTo(seconds, -0.8);

async function openRain() {
  const member = await launchSignedIn();
  await tap("Sounds", "tab");
  await tap(/^Gentle rain,/);
  return member;
}

async function playRain() {
  const member = await openRain();
  await sounding(/^file:/);
  await see("Saved offline");
  return member;
}

function holdDownloads() {
  let release;
  downloads.before = new Promise((done) => (release = done));
  return release;
}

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
  expect(audioSession.mode.shouldPlayInBackground).toBe(false);

  await act(async () => setConnected(false));
  await tap("Close");
  await tap("Gentle rain, 1:00, Saved offline");
  await sounding(/^file:/);
  await tap("Close");
  await tap("Ocean waves, 1:00, Available when online");
  await see(/^Connect to play "Ocean waves"/);
  expect(lockScreenPlayer()).toMatchObject({
    playing: true,
    lockScreen: { title: "Gentle rain" },
  });
});

test("after a cold start with the API failing, Home plays the last sound from the cache", async () => {
  await playRain();
  await standIn.fault({ mode: "fail" });
  players.clear();
  await launchApp();
  await tap("Play Gentle rain");
  await sounding(/^file:/);
  expect(downloads.count).toBe(1);
  await tap("Sounds", "tab");
  await tap("Ocean waves, 1:00, Available when online");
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
  expect(screen.queryByText(/Saved offline/)).toBeNull();
  release();
  await sounding(/^file:/);
  await until(
    () => expect(lockScreenPlayer().currentTime).toBeGreaterThanOrEqual(20),
    { tries: 5 },
  );
});

test("a link that stops working is renewed at the same place, and a stall isn't counted", async () => {
  holdDownloads();
  const { store } = await openRain();
  await sounding(/^http/);
  const first = lockScreenPlayer().uri;
  await pass(30_000);
  await act(async () => lockScreenPlayer().stall(true));
  await pass(40_000);
  await see("Loading…");
  await act(async () => {
    lockScreenPlayer().stall(false);
    lockScreenPlayer().fail();
  });
  await sounding(/^http/);
  expect(lockScreenPlayer().uri).not.toBe(first);
  expect(lockScreenPlayer().currentTime).toEqual(about(30));
  await tap("Pause");
  await sessionsAre(store, [{ completed: false, durationS: about(30) }]);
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
  await seeButton("Gentle rain, 1:00, playing");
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
  players.clear();
  await launchApp();
  await tap("Play Gentle rain");
  await until(() => expect(downloads.count).toBe(2));
  await sounding(/^file:/);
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
  players.clear();
  await launchApp();
  await tap("Play Gentle rain");
  await until(() => expect([...files.values()]).toEqual([bytes]));
  await sounding(/^file:/);
});

test("the sleep timer fades and stops on time while no JavaScript timer runs", async () => {
  const { store } = await playRain();
  await act(async () =>
    fireEvent(screen.getByLabelText("Volume"), "valueChange", 0.6),
  );
  await tap("15 min", "radio");
  const player = lockScreenPlayer();
  const endsAt = Date.now() + 15 * 60_000;
  const volumes = [];
  stopJsTimers();
  await act(async () => {
    while (player.playing && volumes.length < 2000) {
      volumes.push(player.volume);
      jest.advanceTimersByTime(500);
      await new Promise((done) => setImmediate(done));
    }
  });
  expect([0, 500]).toContain(Date.now() - endsAt);
  restartJsTimers();
  expect(volumes).toEqual([...volumes].sort((a, b) => b - a));
  expect(volumes.at(-42)).toBe(0.6);
  expect(volumes.at(-1)).toBeLessThan(0.01);
  await sessionsAre(store, [{ completed: true, durationS: about(900) }]);
  expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
});

test("a sleep timer that ran out during a pause doesn't stop what the lock screen resumes", async () => {
  await playRain();
  await tap("15 min", "radio");
  await act(async () => lockScreenPlayer().pause());
  await seeButton("Play");
  jest.setSystemTime(Date.now() + 16 * 60_000);
  await act(async () => lockScreenPlayer().play());
  await seeButton("Pause");
  expect(lockScreenPlayer()).toMatchObject({ playing: true, volume: 0.8 });
  expect(screen.getByRole("radio", { name: "Off" })).toBeChecked();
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
  await tap("End");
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
  await seeButton("Gentle rain, 1:00");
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

test("a paused sound gives up the audio before tones play, so that they don't stop another app's", async () => {
  const { store } = await playRain();
  await tap("Pause");
  await tap("Close");
  await act(async () => store.dispatch(deviceSettingsChanged({ tones: true })));
  await tap("Home", "tab");
  await tap("Reset");
  await until(() =>
    expect(audioSession.mode.interruptionMode).toBe("mixWithOthers"),
  );
});
