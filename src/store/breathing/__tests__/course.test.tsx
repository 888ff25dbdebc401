import { act } from "@testing-library/react-native";

import { allPulses } from "@/src/lib/breathing/pulses";
import { files, fileSystem } from "@/test/__mocks__/expo-file-system";
import {
  killApp,
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { feltPulses, savedSessions, setBreathing } from "@/test/breathing";
import { recordTones } from "@/test/earpiece";
import { decodePulses } from "@/test/pulseDecoder";
import { CLICK, sharpestOf } from "@/test/toneDecoder";

import { addMinute, makeDeeper, makeEasier } from "../session";

withApp();

/** Taps Reset. Times are counted from then, in seconds. */
async function reset(settings = {}) {
  const { store } = await launchSignedIn();
  await setBreathing(store, { tones: true, ...settings });
  const { heard, samples } = recordTones(140_000);
  const origin = performance.now();
  await tap("Reset");
  const passTo = (seconds) => pass(origin + 1000 * seconds - performance.now());
  return {
    store,
    origin,
    heard,
    samples,
    passTo,
    felt: () =>
      decodePulses(feltPulses()).map(
        ({ name, at }) => `${name} ${Math.round((at - origin) / 100) / 10}`,
      ),
    async at(seconds, thunk) {
      await passTo(seconds);
      await act(async () => store.dispatch(thunk()));
    },
  };
}

test.each(["medium", "strong"])(
  "at %s, Easier, Deeper and Add a minute are felt and heard alike, drop no pulse, and leave one Session and no changed setting",
  async (hapticStrength) => {
    const { store, origin, at, passTo, felt, heard, samples } = await reset({
      hapticStrength,
      countHolds: true,
    });
    const { breathingSettings } = store.getState();
    await at(6.5, makeEasier);
    await at(16, makeEasier);
    await see("Unwind · 3.2-6.4");
    await at(30.5, makeDeeper);
    await at(60, addMinute);
    await passTo(130);

    // prettier-ignore
    const expected = [
      "inhale 0", "holdFull 4", "tick 5", "tick 6", "exhale 7.4",
      "inhale 15.4", "exhale 19.4",
      "inhale 27.4", "exhale 30.6",
      ...[37, 49, 61, 73, 85, 97, 109].flatMap((s) => [`inhale ${s}`, `exhale ${s + 4}`]),
      "end 121",
    ];
    expect(felt()).toEqual(expected);
    expect(heard()).toEqual(expected);
    // From the first silence on. A fade's steps reach a little over the renderer's limit, and a cut eight times it.
    expect(sharpestOf(samples.subarray(3990 * 8))).toBeLessThan(2 * CLICK);
    expect(feltPulses().map((pulse) => Math.round(pulse.at - origin))).toEqual(
      allPulses(store.getState().breathing.setup.plan, breathingSettings).map(
        ({ atMs }) => atMs,
      ),
    );
    expect(savedSessions(store)).toMatchObject([
      { ritualId: "4-7-8", durationS: 121, completed: true },
    ]);
    expect(store.getState().breathingSettings).toEqual({
      ...breathingSettings,
      lessonsLeft: 2,
    });
    expect([...files.keys()].filter((uri) => uri.endsWith(".wav"))).toEqual([]);

    await tap("Breathe more");
    await until(() =>
      expect(store.getState().breathing.setup).toMatchObject({
        title: "Unwind · 4-8",
        plan: { totalMs: 60_000 },
      }),
    );
  },
);

test("Easier a moment before the hold lets nothing of it be heard, and a change of sound takes over at a boundary", async () => {
  const { store, at, passTo, felt, heard } = await reset({
    toneSound: "bells",
  });
  await at(3.95, makeEasier);
  await passTo(9);
  await setBreathing(store, { toneSound: "breath" });
  await passTo(23);
  const expected = ["inhale 0", "exhale 4", "inhale 12", "exhale 16"];
  expect(felt()).toEqual(expected);
  expect(heard()).toEqual(expected);
});

test("when the disk has no room for the changed tones, the session says so and goes on by touch", async () => {
  const { at, passTo, felt } = await reset();
  await passTo(1);
  fileSystem.full = true;
  await at(6, makeEasier);
  await passTo(26.5);
  await see(/The tones couldn't be played/);
  expect(felt()).toEqual([
    "inhale 0",
    "holdFull 4",
    "exhale 6.9",
    "inhale 14.9",
    "exhale 18.9",
  ]);
});

test("Resume is counted in by ear and by touch, with nothing of the breath before, and follows a change made in the pause", async () => {
  const { store, at, passTo, felt, heard } = await reset();
  await passTo(25);
  await tap("Pause");
  await at(26, makeEasier);
  await passTo(30);
  await tap("Resume");
  await passTo(100);
  const expected = [
    "tick 30",
    "tick 31",
    "tick 32",
    "inhale 33",
    "exhale 37",
    "inhale 45",
  ];
  expect(felt().slice(5, 11)).toEqual(expected);
  expect(heard().slice(5, 11)).toEqual(expected);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 67, completed: true },
  ]);
});

test("killed after a change, the next launch saves the one Session that far, and Home says so", async () => {
  const { at, passTo } = await reset({ tones: false });
  await at(1, makeEasier);
  await at(2, addMinute);
  await passTo(101);
  await killApp();
  const store = await launchApp();
  await see("Your interrupted session was saved: 1:40 of breathing.");
  expect(savedSessions(store)).toMatchObject([
    { durationS: 100, completed: false },
  ]);
});

test.each([
  [4.5, []],
  [6, [{ durationS: 5 }]],
])(
  "killed %d s into a session, what is saved is %j",
  async (seconds, saved) => {
    const { passTo } = await reset({ tones: false });
    await passTo(seconds);
    await killApp();
    const store = await launchApp();
    await until(() => expect(store.getState().records.loaded).toBe(true));
    await pass(500);
    expect(savedSessions(store)).toMatchObject(saved);
  },
);
