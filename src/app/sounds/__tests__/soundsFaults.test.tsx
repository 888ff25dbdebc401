import { act, screen } from "@testing-library/react-native";

import { downloads, files } from "@/test/__mocks__/expo-file-system";
import {
  launchSignedIn,
  pass,
  see,
  seeButton,
  tap,
  until,
  withApp,
} from "@/test/app";
import { IOS } from "@/test/audio/mode";
import { lockScreenPlayer, players, streams } from "@/test/audio/player";
import { beginCall, endCall, stopBySystem } from "@/test/audio/system";
import { stopJsTimers } from "@/test/jsTimers";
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

const TRYING = "The sound isn't coming through. Trying again.";

/** Thirty seconds into a track whose download never ends. */
async function streamRain() {
  holdDownloads();
  const member = await openRain();
  await sounding(/^http/);
  await pass(30_000);
  return member;
}

test("a track that can't be fetched gives a notice, and the rain and its timer go on", async () => {
  await playRain();
  await tap("15 min", "radio");
  await tap("Close");
  // The list refreshes on return, and that reply would show the server to be there.
  await pass(2000);
  await standIn.fault({ mode: "lose-reply", path: "/sounds" });
  await tap(/^Ocean waves,/);
  await see(/^The server can't be reached/);
  await see(/^Playing · Timer ends/);
  expect(lockScreenPlayer()).toMatchObject({
    playing: true,
    lockScreen: { title: "Gentle rain" },
  });

  await seeButton("Ocean waves, 1:00 loop, Available when online");
  await standIn.fault({ mode: "none" });
  await pass(10_000);
  await seeButton("Ocean waves, 1:00 loop");
});

test("the labels stay true when only the rituals fail", async () => {
  await standIn.fault({ mode: "fail", path: "/rituals" });
  await launchSignedIn();
  await tap("Sounds", "tab");
  await seeButton("Ocean waves, 1:00 loop");
  await pass(3000);
  expect(screen.queryByText(/Available when online/)).not.toBeOnTheScreen();
});

test("of two quick choices the later plays, even if the earlier is answered last", async () => {
  await standIn.fault({ mode: "delay", path: "/sounds/gentle-rain", ms: 1500 });
  await openRain();
  await act(() => new Promise((done) => setImmediate(done)));
  await tap(/^Ocean waves,/);
  await pass(2000);
  await sounding();
  expect([...players]).toMatchObject([
    { lockScreen: { title: "Ocean waves" } },
  ]);
});

test("a download that gets a 503 is tried again while the track loops", async () => {
  const release = holdDownloads();
  await openRain();
  await sounding(/^http/);
  await standIn.fault({
    mode: "fail",
    path: "/sounds/gentle-rain/audio",
    times: 1,
  });
  release();
  await pass(4000);
  await see("Saved offline");
  expect([downloads.count, files.size]).toEqual([2, 1]);
});

test("an expired link is renewed at the same place, without a word", async () => {
  await streamRain();
  const expired = lockScreenPlayer().uri;
  await act(async () => lockScreenPlayer().fail());
  await sounding(/^http/);
  expect(lockScreenPlayer().uri).not.toBe(expired);
  expect(lockScreenPlayer().currentTime).toEqual(about(30));
  expect(screen.queryByText(TRYING)).not.toBeOnTheScreen();
});

test("a stream that hangs from the start says so, and then recovers", async () => {
  holdDownloads();
  streams.hang = true;
  await openRain();
  await see("Loading…");
  await pass(9000);
  await see(TRYING);
  await see("Reconnecting…");
  streams.hang = false;
  await pass(15_000);
  await sounding(/^http/);
  await see("Rain · 1:00 loop");
});

test("a stream that is cut for 40 s says so, goes on at its place, and counts no silence", async () => {
  const { store } = await streamRain();
  await standIn.fault({ mode: "fail", path: "/sounds" });
  await act(async () => lockScreenPlayer().stall(true));
  await pass(40_000);
  await see("Reconnecting…");
  await standIn.fault({ mode: "none" });
  await sounding(/^http/);
  expect(lockScreenPlayer().currentTime).toEqual(about(30));
  await tap("Pause");
  await sessionsAre(store, [{ completed: false, durationS: about(30) }]);
});

test("with no JavaScript timer running, the player's own failures pace the retries", async () => {
  await streamRain();
  stopJsTimers();
  streams.hang = true;
  for (let tries = 3; tries > 0; tries--) {
    streams.hang = tries > 1;
    lockScreenPlayer().fail();
    await until(() =>
      expect(lockScreenPlayer().currentStatus).toMatchObject(
        tries > 1 ? { isBuffering: true } : { isLoaded: true },
      ),
    );
    await pass(3000);
  }
  await sounding(/^http/);
});

test("after five minutes it gives up, and says so on Home", async () => {
  await streamRain();
  await tap("Close");
  await tap("Home", "tab");
  await standIn.fault({ mode: "fail", path: "/sounds/gentle-rain" });
  await act(async () => lockScreenPlayer().fail());
  await see("Reconnecting…");
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await pass(4000);
  await see(/^This sound couldn't be loaded/);
  await see("Not playing");
  expect(players.size).toBe(0);
});

test("neither a call nor a stop by the system costs the saved file, or restarts the sound", async () => {
  await playRain();
  await tap("Pause");
  beginCall();
  await tap("Play");
  if (IOS) {
    await until(() => screen.getAllByText(/^The device wouldn't play/));
    endCall();
    await tap("Play");
  }
  await sounding(/^file:/);
  await act(async () => stopBySystem(lockScreenPlayer()));
  await pass(10_000);
  await seeButton("Play");
  expect([downloads.count, files.size]).toEqual([1, 1]);
});
