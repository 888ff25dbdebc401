import fc from "fast-check";

import { files } from "@/test/__mocks__/expo-file-system";
import {
  audioSession,
  IOS,
  othersSilenced,
  podcastPlays,
} from "@/test/audio/mode";
import { lockScreenPlayer, players, remoteHandlers } from "@/test/audio/player";
import {
  beginCall,
  endCall,
  loseAudioForGood,
  remote,
  remoteSeek,
  stopBySystem,
} from "@/test/audio/system";
import { setAppState } from "@/test/device";
import { restartJsTimers, stopJsTimers } from "@/test/jsTimers";

import { claimAudio } from "../owner";
import { createPlayer } from "../player";

const URI = "file:///cache/ten-seconds.wav";
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const opened = [];

beforeEach(() => {
  jest.useFakeTimers();
  const wav = Buffer.alloc(44 + 160_000);
  wav.write("RIFF....WAVEfmt ");
  wav.writeUInt32LE(16_000, 28);
  wav.write("data", 36);
  wav.writeUInt32LE(160_000, 40);
  files.set(URI, wav);
});
async function closeAll() {
  for (const player of opened.splice(0)) player.close();
  await pass();
}
afterEach(async () => {
  await closeAll();
  jest.useRealTimers();
  expect([...audioSession.faults]).toEqual([]);
});

async function start(use, uri = URI) {
  const heard = [];
  const player = createPlayer(
    { use, title: use, statusIntervalMs: 250 },
    (...status) => heard.push(status),
  );
  opened.push(player);
  const native = [...players].at(-1);
  player.load(uri);
  player.play();
  await pass();
  /** Each change of state but the waits. */
  const changes = () =>
    heard
      .map(([state]) => state)
      .filter((state) => state !== "waiting")
      .filter((state, i, all) => state !== all[i - 1]);
  return { player, native, heard, changes };
}

test("statuses go on while JavaScript's timers are stopped, and the end comes once with no pause before it", async () => {
  const { heard, changes } = await start("backgroundTones");
  const [early, late, cancelled] = [jest.fn(), jest.fn(), jest.fn()];
  setInterval(early, 100);
  stopJsTimers();
  setTimeout(late, 100);
  const timer = setTimeout(cancelled, 100);
  setAppState("background");
  await pass(5000);
  expect(heard.at(-1)).toEqual(["playing", 5]);
  await pass(6000);
  expect(changes()).toEqual(["playing", "ended"]);
  expect(heard.filter(([state]) => state === "ended")).toEqual([
    ["ended", 10, undefined],
  ]);

  const calls = () => [early, late, cancelled].map((f) => f.mock.calls.length);
  expect(calls()).toEqual([0, 0, 0]);
  clearTimeout(timer);
  restartJsTimers();
  expect(calls()).toEqual([1, 1, 0]);
});

test("a seek is exact, also when asked before the source has loaded", async () => {
  const { player, native, heard } = await start("mixingTones");
  player.load(URI);
  heard.length = 0;
  await player.seekTo(3.217);
  await pass();
  expect(native.currentTime).toBe(3.217);
  expect(new Set(heard.map(([, at]) => at))).toEqual(new Set([3.217]));
  expect(heard.at(-1)[0]).toBe("playing");
});

test("a status that was overtaken by a later call isn't taken for the system's doing", async () => {
  const { player, changes } = await start("backgroundTones");
  player.pause();
  player.play();
  await pass(500);
  expect(changes()).toEqual(["playing"]);
});

test.each([
  ["a seek", ({ player }) => player.seekTo(2)],
  ["the lock screen's scrubber", () => remoteSeek(2)],
  ["a new source", ({ player }) => player.load(URI)],
  [
    "a stall",
    async ({ native }) => {
      native.stall(true);
      await pass();
      native.stall(false);
    },
  ],
  [
    "a pause and play on the lock screen",
    async () => {
      remote("pause");
      await pass();
      remote("play");
    },
  ],
])(
  "after %s other music stays quiet, and a call pauses the sound",
  async (_name, disturb) => {
    const sound = await start("sound");
    await disturb(sound);
    await pass();
    expect(othersSilenced()).toBe(true);
    beginCall();
    await pass();
    expect(sound.changes().at(-1)).toBe("paused");
    endCall();
    await pass();
    expect(sound.changes().at(-1)).toBe("playing");
  },
);

test("it leaves the audio to an app that has taken it", async () => {
  const { changes } = await start("sound");
  loseAudioForGood();
  await pass(2000);
  expect(changes()).toEqual(["playing", "paused"]);
  expect(othersSilenced()).toBe(false);
});

test.each(["sound", "voice", "mixingTones", "backgroundTones"])(
  "when iOS refuses to play a %s, that is a status, and it can be tried again",
  async (use) => {
    audioSession.refusesToActivate = true;
    const { player, changes } = await start(use);
    audioSession.refusesToActivate = false;
    player.play();
    await pass();
    expect(changes()).toEqual(IOS ? ["failed", "playing"] : ["playing"]);
  },
);

test("an unreadable source fails once, and a stop by the system is reported", async () => {
  const missing = await start("voice", "file:///cache/missing.wav");
  await missing.player.seekTo(1);
  expect(missing.heard.filter(([state]) => state !== "waiting")).toEqual([
    ["failed", 0, "unreadable"],
  ]);

  const { native, changes } = await start("backgroundTones");
  stopBySystem(native);
  await pass();
  expect(changes()).toEqual(["playing", IOS ? "paused" : "failed"]);
});

test.each(["sound", "backgroundTones"])(
  "a podcast that the %s interrupted doesn't start again when it ends",
  async (use) => {
    expect(podcastPlays()).toBe(true);
    await start(use);
    await pass(11_000);
    await closeAll();
    expect([othersSilenced(), podcastPlays()]).toEqual([false, false]);
  },
);

test("a podcast plays on through mixing tones", async () => {
  await start("mixingTones");
  await closeAll();
  expect(podcastPlays()).toBe(true);
});

test("a change of mode during a call leaves the speakerphone off", async () => {
  await start("sound");
  beginCall();
  await closeAll();
  expect(audioSession).toMatchObject({ modeCalls: 2, speakerphone: false });
});

test("a closed player ignores every call", async () => {
  const { player, heard } = await start("sound");
  heard.length = 0;
  player.close();
  player.load(URI);
  player.play();
  player.pause();
  await player.seekTo(1);
  await pass(1000);
  expect([heard, players.size, othersSilenced()]).toEqual([[], 0, false]);
});

test("a new title claims nothing, and a headset's button works however often the lock screen has changed hands", async () => {
  async function expectHeadsetWorks({ native }) {
    for (const playing of [false, true]) {
      remote("toggle");
      await pass();
      expect(native.playing).toBe(playing);
    }
  }
  const sound = await start("sound");
  const { count } = remoteHandlers;
  sound.player.setTitle("Ocean waves");
  sound.player.load(URI);
  await pass();
  expect([lockScreenPlayer().lockScreen.title, remoteHandlers.count]).toEqual([
    "Ocean waves",
    count,
  ]);
  await expectHeadsetWorks(sound);

  const tonePlayer = await start("backgroundTones");
  await expectHeadsetWorks(tonePlayer);
  tonePlayer.player.close();
  await expectHeadsetWorks(sound);
  sound.player.close();
  await expectHeadsetWorks(await start("sound"));
});

test.each([
  ["sound", "backgroundTones"],
  ["backgroundTones", "sound"],
])(
  "the tones have the lock screen, and closing the %s leaves the %s playing in the background",
  async (first, second) => {
    const [closed, left] = [await start(first), await start(second)];
    expect(lockScreenPlayer().lockScreen).toMatchObject({
      title: "backgroundTones",
      isLiveStream: true,
    });
    closed.player.close();
    await pass();
    setAppState("background");
    await pass(1000);
    expect(left.changes()).toEqual(["playing"]);
    expect(lockScreenPlayer()).toBe(left.native);
    expect([othersSilenced(), audioSession.modeCalls]).toEqual([true, 1]);
  },
);

test("mixing tones leave other music alone, even beside a paused sound", async () => {
  const sound = await start("sound");
  sound.player.pause();
  await pass();
  expect(othersSilenced()).toBe(false);
  const tonePlayer = await start("mixingTones");
  expect(tonePlayer.native).toMatchObject({ playing: true, lockScreen: null });
  expect(othersSilenced()).toBe(false);
  sound.player.play();
  await pass();
  expect([othersSilenced(), tonePlayer.native.playing]).toEqual([true, true]);
});

test("tones that were paused on leaving stay paused on return", async () => {
  const { player, native } = await start("mixingTones");
  setAppState("background");
  player.pause();
  await pass(1000);
  setAppState("active");
  await pass(1000);
  expect(native.playing).toBe(false);
});

test("a play straight after a pause isn't undone by the end of the audio session", async () => {
  const { player, native } = await start("sound");
  for (let turns = 0; turns < 8; turns++) {
    player.pause();
    for (let left = turns; left > 0; left--) await Promise.resolve();
    player.play();
    await pass();
    expect([native.playing, othersSilenced()]).toEqual([true, true]);
  }
});

test("two players that wait for the mode together both start", async () => {
  const both = await Promise.all([start("sound"), start("backgroundTones")]);
  expect(both.map(({ native }) => native.playing)).toEqual([true, true]);
});

test("recording is allowed only while the recorder claims the audio", async () => {
  await start("sound");
  const claim = claimAudio("recording");
  await claim.settled();
  expect(audioSession.mode).toMatchObject({
    allowsRecording: true,
    shouldPlayInBackground: true,
  });
  await claim.release();
  expect(audioSession.mode).toMatchObject({
    allowsRecording: false,
    interruptionMode: "doNotMix",
  });
});

test("after any calls, however they overlap, each player does as last told and other apps are treated fairly", async () => {
  const step = fc.record({
    use: fc.constantFrom("sound", "voice", "mixingTones", "backgroundTones"),
    call: fc.constantFrom("play", "play", "pause", "seekTo", "load", "close"),
    turns: fc.nat(6),
  });
  const property = fc.asyncProperty(
    fc.array(step, { size: "medium" }),
    async (steps) => {
      const open = new Map();
      for (const { use, call, turns } of steps) {
        if (!open.has(use)) {
          const player = createPlayer({ use }, () => {});
          opened.push(player);
          player.load(URI);
          open.set(use, { player, native: [...players].at(-1), told: false });
        }
        const one = open.get(use);
        one.player[call](call === "load" ? URI : 1);
        if (call === "play" || call === "pause") one.told = call === "play";
        if (call === "close") open.delete(use);
        for (let left = turns; left > 0; left--) await Promise.resolve();
      }
      await pass();
      for (const [use, { native, told }] of open) {
        expect(native.playing).toBe(told);
        if (told && use !== "mixingTones") expect(othersSilenced()).toBe(true);
      }
      await closeAll();
      expect(othersSilenced()).toBe(false);
    },
  );
  await fc.assert(property.afterEach(closeAll), { numRuns: 300 });
});
