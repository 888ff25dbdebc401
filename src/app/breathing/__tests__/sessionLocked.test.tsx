import { act, screen } from "@testing-library/react-native";

import { allPulses } from "@/src/lib/breathing/pulses";
import { LEAD_IN_MS } from "@/src/lib/breathing/score";
import { files, fileSystem } from "@/test/__mocks__/expo-file-system";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import {
  killApp,
  launchApp,
  launchSignedIn,
  pass,
  see,
  seeButton,
  tap,
  until,
  withApp,
} from "@/test/app";
import { audioSession, IOS, othersSilenced } from "@/test/audio/mode";
import { lockScreenPlayer, players } from "@/test/audio/player";
import {
  beginCall,
  endCall,
  loseAudioForGood,
  remote,
  stopBySystem,
  unplugHeadphones,
} from "@/test/audio/system";
import {
  endSession,
  feltPhases,
  feltPulses,
  savedSessions,
  setBreathing,
} from "@/test/breathing";
import { setAppState } from "@/test/device";
import { recordTones } from "@/test/earpiece";
import { mindfulMinutes } from "@/test/health";
import { nativeTimeout, restartJsTimers, stopJsTimers } from "@/test/jsTimers";
import { Vibration } from "@/test/vibration";

import { enterPin, launchWithLock, PIN } from "@/test/lock";

withApp();

const tonePlayer = () =>
  [...players].find(({ uri }) => uri?.includes("/guide/"));
const rain = () => [...players].find((player) => player !== tonePlayer());
const toneFiles = () => [...files].filter(([uri]) => uri.includes("/guide/"));
const paceIn = (store) => store.getState().breathing.pacing;
const breathed = (store) =>
  savedSessions(store).filter(({ kind }) => kind === "breathe");

/** The screen goes off, which on Android cancels a vibration a moment later, and no timer runs. */
const lockPhone = () =>
  act(async () => {
    stopJsTimers();
    if (IOS) setAppState("inactive");
    setAppState("background");
    nativeTimeout(Vibration.cancel, 400);
  });

const unlockPhone = () =>
  act(async () => {
    restartJsTimers();
    setAppState("active");
  });

async function outside(event) {
  await act(async () => event());
  await pass(0);
}

/** Starts 4-7-8 from the list. Resolves, half a second into the count-in, to the time of its first inhale. */
async function start(store, minutes, settings = {}) {
  await setBreathing(store, { whenLocked: true, minutes, ...settings });
  await tap("Breathe", "tab");
  await tap("Start");
  const origin = performance.now() + 3000;
  await pass(500);
  return origin;
}

const passTo = (time) => pass(time - performance.now());

test("leaving pauses a session whose tones mix, and that pause offers the switch, which then carries it on", async () => {
  const { store } = await launchSignedIn();
  await start(store, 1, { whenLocked: false, tones: true });
  await pass(22_500);
  expect([tonePlayer().playing, othersSilenced(), lockScreenPlayer()]).toEqual([
    true,
    false,
    undefined,
  ]);
  await lockPhone();
  await pass(60_000);
  await unlockPhone();
  await see("Stopped at 0:20. The app left the screen.");
  expect(tonePlayer().playing).toBe(false);

  await see(/Other apps' music will stop/);
  await tap("Keep going when locked", "switch");
  await tap("Resume");
  await pass(500);
  await lockPhone();
  expect(othersSilenced()).toBe(true);
  await pass(65_000);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 76, completed: true },
  ]);
});

test("locked, with no timer running, the tones end on time, one Session is saved, and the streak and health follow", async () => {
  const { store } = await launchSignedIn();
  await tap("Settings");
  await tap("Health sync", "switch");
  await until(() =>
    expect(screen.getByRole("switch", { name: "Health sync" })).toBeChecked(),
  );
  await tap("Back");
  const origin = await start(store, 3);
  await lockPhone();
  await passTo(origin + 189_740);
  expect(savedSessions(store)).toEqual([]);
  await passTo(origin + 190_250);
  expect(tonePlayer().playing).toBe(true);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 190, completed: true },
  ]);

  await pass(3000);
  expect(store.getState().progress.streak.current).toBe(1);
  expect(mindfulMinutes()).toEqual([190 / 60]);
  expect([players.size, toneFiles().length, wakeLocks.size]).toEqual([0, 0, 0]);
  await unlockPhone();
  await see("10 breaths, 3:10");
});

test("a phone that is locked straight after Start still gets its tones", async () => {
  const { store } = await launchSignedIn();
  await setBreathing(store, { whenLocked: true, minutes: 1 });
  await tap("Breathe", "tab");
  await tap("Start");
  await lockPhone();
  await pass(79_250);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 76, completed: true },
  ]);
});

test.each([
  [{ pulses: "full" }, 5000],
  [
    {
      pulses: "full",
      easeIn: true,
      ritualId: "even",
      hapticStrength: "strong",
    },
    -1000,
  ],
  [{ pulses: "sparse", ritualId: "box", countHolds: true }, 2000],
  [{ pulses: "full", ritualId: "sigh", minutes: 6, markFives: true }, 2000],
])(
  "locked, with %j and the tones at zero, Android's pulses go on within 50 ms of the tones, and an iPhone's tones stay audible",
  async (settings, lockMs) => {
    const { store } = await launchSignedIn();
    await until(() =>
      expect(store.getState().catalogue.rituals).not.toEqual([]),
    );
    await start(store, 3, { toneVolume: 0, ...settings });
    const origin =
      performance.now() + LEAD_IN_MS - 1000 * tonePlayer().currentTime;
    const planned = allPulses(
      store.getState().breathing.setup.plan,
      settings,
    ).filter(({ atMs }) => !IOS || atMs <= lockMs);
    await passTo(origin + lockMs);
    await lockPhone();
    expect(tonePlayer().volume > 0).toBe(IOS);
    await pass(store.getState().breathing.setup.plan.totalMs + 10_000);
    const errors = feltPulses()
      .filter(({ at }) => at > origin - 500)
      .map(({ at }, i) => Math.abs(at - origin - planned[i]?.atMs));
    expect(errors).toHaveLength(planned.length);
    expect(Math.max(...errors)).toBeLessThanOrEqual(50);
  },
);

test("locked in the middle of a train, Android is sent its remainder again once the screen is off", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 1);
  await passTo(origin + 11_100);
  await lockPhone();
  await passTo(origin + 18_900);
  const planned = allPulses(store.getState().breathing.setup.plan).map(
    ({ atMs }) => atMs,
  );
  const felt = feltPulses().map(({ at }) => Math.round(at - origin));
  expect(felt.filter((ms) => ms > 11_750)).toEqual(
    IOS ? [] : planned.filter((ms) => ms > 11_750 && ms < 18_900),
  );
});

test("back at minute 12, the label, circle and pulses join at the right place, with no burst and no restart", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 20);
  await lockPhone();
  // 12 s into the 38th breath.
  await passTo(origin + 715_120);
  await unlockPhone();
  expect(screen.getByText("Exhale")).toBeOnTheScreen();
  expect(screen.getByText("8:21 left")).toBeOnTheScreen();
  expect(screen.getByTestId("breath")).toBeOnTheScreen();
  expect(paceIn(store).phase.startedAt).toBeCloseTo(origin + 714_000);

  await passTo(origin + 740_000);
  const near = (ms) => ms > (IOS ? 715_120 : 700_000) && ms <= 740_000;
  expect(
    feltPulses()
      .map(({ at }) => Math.round(at - origin))
      .filter(near),
  ).toEqual(
    allPulses(store.getState().breathing.setup.plan)
      .map(({ atMs }) => atMs)
      .filter(near),
  );
  expect(tonePlayer().currentTime).toBeCloseTo(744);
});

test.each([
  ["the lock screen", () => remote("pause"), () => remote("play")],
  ["a headset", () => remote("toggle"), () => remote("toggle")],
  ["a call", beginCall, endCall],
  ["unplugged headphones", unplugHeadphones, () => remote("play")],
])(
  "paused and resumed by %s, it counts in, begins that breath again, and counts no time twice",
  async (_, pause, resume) => {
    const { store } = await launchSignedIn();
    const origin = await start(store, 1);
    await lockPhone();
    await passTo(origin + 33_000);
    await outside(pause);
    const pulses = feltPulses().length;
    await pass(120_000);
    expect(paceIn(store)).toMatchObject({
      status: "paused",
      furthestMs: 33_000,
    });

    await outside(resume);
    expect(tonePlayer()).toMatchObject({ playing: true, currentTime: 1 });
    await pass(2900);
    expect(paceIn(store).status).toBe("countIn");
    expect(feltPulses()).toHaveLength(pulses + (IOS ? 0 : 3));
    expect(othersSilenced()).toBe(true);
    await pass(56_800);
    expect(savedSessions(store)).toEqual([]);
    await pass(500);
    expect(savedSessions(store)).toMatchObject([
      { durationS: 76, completed: true },
    ]);
  },
);

test("locked straight after Easier and Add a minute, the tones change over with no timer, and the session ends at its new length", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 1);
  const { heard } = recordTones(140_000);
  await passTo(origin + 12_000);
  await tap("Easier");
  await tap("Add a minute");
  await lockPhone();
  await passTo(origin + 131_000);
  // The recording began 2.5 s before the first breath.
  expect(heard().slice(4)).toEqual([
    "exhale 13.5",
    ...[19, 31, 43, 55, 67, 79, 91, 103, 115].flatMap((s) => [
      `inhale ${s + 2.5}`,
      `exhale ${s + 6.5}`,
    ]),
    "end 129.5",
  ]);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 127, completed: true },
  ]);
  expect([players.size, toneFiles().length]).toEqual([0, 0]);
});

test("Play on the lock screen after a night's pause closes the session", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 3);
  await lockPhone();
  await passTo(origin + 70_000);
  await outside(() => remote("pause"));
  jest.setSystemTime(Date.now() + 10 * 3_600_000);
  await outside(() => remote("play"));
  expect(players.size).toBe(0);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 70, completed: false },
  ]);
});

test("a seek that nobody asked for is undone, and earns nothing", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 3);
  await lockPhone();
  await passTo(origin + 20_000);
  await outside(() => tonePlayer().seekTo(180, 0, 0));
  await pass(20_000);
  expect(tonePlayer().currentTime).toBeCloseTo(44, 0);
  expect(paceIn(store)).toMatchObject({
    status: "running",
    furthestMs: 38_000,
  });
});

describe("with rain playing too", () => {
  async function startOverRain(minutes) {
    const { store } = await launchSignedIn();
    await tap("Sounds", "tab");
    await tap(/^Gentle rain,/);
    await until(() =>
      expect(rain()).toMatchObject({
        playing: true,
        uri: expect.stringMatching(/^file:/),
      }),
    );
    await tap("Close");
    return { store, origin: await start(store, minutes) };
  }
  const bothPlaying = () => [tonePlayer().playing, rain().playing];

  test("the lock screen pauses and resumes both, the rain outlasts the session, and no minute counts twice", async () => {
    const { store } = await startOverRain(3);
    await lockPhone();
    await pass(30_000);
    expect(bothPlaying()).toEqual([true, true]);
    await outside(() => remote("pause"));
    expect(bothPlaying()).toEqual([false, false]);
    await outside(() => remote("play"));
    expect(bothPlaying()).toEqual([true, true]);

    await pass(174_000 + 60_000);
    expect(lockScreenPlayer()).toBe(rain());
    expect(rain().playing).toBe(true);
    await outside(() => remote("pause"));
    expect(breathed(store)).toMatchObject([
      { durationS: 190, completed: true },
    ]);
    const [listened] = savedSessions(store).filter(
      ({ kind }) => kind === "sound",
    );
    const sinceRainBegan = (Date.now() - Date.parse(listened.startedAt)) / 1000;
    expect(listened.durationS).toBeGreaterThanOrEqual(59);
    expect(listened.durationS).toBeLessThan(sinceRainBegan - 190);
  });

  test("its pause, volume and timer are reached from the session, which goes on when that timer ends it", async () => {
    const { store, origin } = await startOverRain(16);
    await tap("Sound");
    await until(() => screen.getByLabelText("Volume"));
    await tap("15 min", "radio");
    await tap("Close");
    await lockPhone();
    await pass(15 * 60_000 + 5000);
    expect(rain()).toBeUndefined();
    expect(lockScreenPlayer()).toMatchObject({
      uri: tonePlayer().uri,
      playing: true,
    });
    await passTo(origin + 970_000);
    expect(breathed(store)).toMatchObject([
      { durationS: 969, completed: true },
    ]);
  });
});

test("behind the app lock it goes on and can be paused without the PIN, and neither lock screen says more", async () => {
  const { store } = await launchWithLock(0);
  await start(store, 3);
  await lockPhone();
  await pass(30_000);
  await unlockPhone();
  await see("Locked");
  expect(screen.queryByText(/Unwind|left$/)).not.toBeOnTheScreen();
  expect(tonePlayer().lockScreen).toEqual({
    title: "Breathing",
    artist: "Stress Relief Mindfulness",
    isLiveStream: true,
  });
  await see("Your session goes on.");
  expect(paceIn(store).status).toBe("running");
  await tap("Pause");
  expect(tonePlayer().playing).toBe(false);
  await enterPin(PIN);
  await see(/^Stopped at 0:2\d/);
});

test("killed while locked at minute 40, the next launch saves it within a breath, and removes the tone file", async () => {
  const { store } = await launchSignedIn();
  const origin = await start(store, 60);
  await lockPhone();
  await passTo(origin + 40 * 60_000);
  const [[uri, bytes]] = toneFiles();
  await killApp();
  // The test's kill is tidier than the system's.
  files.set(uri, bytes);
  await unlockPhone();

  const relaunched = await launchApp();
  await until(() =>
    expect(savedSessions(relaunched)).toMatchObject([
      { durationS: 2398, completed: false },
    ]),
  );
  expect(toneFiles()).toHaveLength(0);
});

describe("when the tone file fails", () => {
  test.each([
    ["can't be written", () => (fileSystem.full = true), () => {}],
    [
      "is refused or unreadable",
      () => (audioSession.refusesToActivate = true),
      () => tonePlayer()?.fail(),
    ],
    ["stalls", () => {}, () => tonePlayer().stall(true)],
  ])(
    "in view, and it %s, the session says so and carries on by touch, until it is left",
    async (_, before, after) => {
      const { store } = await launchSignedIn();
      before();
      await start(store, 1);
      await outside(after);
      await pass(26_500);
      await see(/The tones couldn't be played/);
      expect(feltPhases()).toEqual([
        "inhale 0",
        "holdFull 4",
        "exhale 11",
        "inhale 19",
        "holdFull 23",
      ]);
      expect([players.size, toneFiles().length]).toEqual([0, 0]);
      await lockPhone();
      await pass(120_000);
      await unlockPhone();
      await see("Stopped at 0:24. The tones stopped.");
    },
  );

  test.each([
    ["the system stops it", () => stopBySystem(tonePlayer())],
    ["another app takes the audio", loseAudioForGood],
    ["it falls silent with no report", () => tonePlayer().stall(true)],
  ])(
    "locked, and %s, the session pauses there, says why, and can be resumed",
    async (_, stop) => {
      const { store } = await launchSignedIn();
      const origin = await start(store, 3);
      await lockPhone();
      await passTo(origin + 65_000);
      await outside(stop);
      await pass(600_000);
      await unlockPhone();
      await see(/^Stopped at 1:05\. (?!Take)/);
      await tap("Resume");
      await pass(3000 + 10_000);
      expect(tonePlayer().playing).toBe(true);
      await endSession();
      await seeButton("Done");
      expect(savedSessions(store)).toMatchObject([
        { durationS: 67, completed: false },
      ]);
    },
  );
});
