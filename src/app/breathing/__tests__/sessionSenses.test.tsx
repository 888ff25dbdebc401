import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { battery } from "@/test/__mocks__/expo-battery";
import { impacts } from "@/test/__mocks__/expo-haptics";
import { motor } from "@/test/__mocks__/react-native-haptic-feedback";
import { launchSignedIn, pass, see, tap, until, withApp } from "@/test/app";
import { audioSession, IOS } from "@/test/audio/mode";
import { players } from "@/test/audio/player";
import {
  endSession,
  feltPhases,
  feltPulses,
  setBreathing,
} from "@/test/breathing";
import { recordTones } from "@/test/earpiece";
import { vibration } from "@/test/vibration";

withApp();

describe("without haptics", () => {
  test.each([
    ["no motor", () => (motor.present = false), /This device has no haptics/],
    ["Low Power Mode", () => (battery.lowPowerMode = true), /Low Power Mode/],
  ])(
    "with %s a notice offers tones, which follow the same clock and mix with other audio",
    async (_, arrange, notice) => {
      arrange();
      await launchSignedIn();
      const { heard } = recordTones(33_000);
      await tap("Reset");
      await see(notice);
      await pass(16_000);
      await tap("Play soft tones");
      await pass(17_000);
      expect([...players]).toMatchObject([{ playing: true, volume: 0.8 }]);
      // The wave joins at the tap. The decoder names bells only from a session's start, so times are compared.
      const times = heard().map((cue) => Number(cue.split(" ")[1]));
      expect(times.filter((seconds) => seconds > 17)).toEqual([19, 23, 30]);
      expect(audioSession.mode).toMatchObject({
        interruptionMode: "mixWithOthers",
        allowsRecording: false,
      });
    },
  );

  test("with a motor there is no notice and no tone, and Can't feel it? names the settings and offers tones", async () => {
    await launchSignedIn();
    await tap("Reset");
    await pass(12_000);
    expect(screen.queryByText(/Follow the circle/)).not.toBeOnTheScreen();
    expect(players.size).toBe(0);
    await tap("Can't feel it?");
    await see(/System Haptics/);
    await see(/Touch feedback/);
    await tap("Soft tones", "switch");
    await pass(8000);
    expect([...players]).toMatchObject([{ playing: true }]);
    await tap("Soft tones", "switch");
    expect(players.size).toBe(0);
  });

  test("Can't feel it? first offers Strong, with a sample even in a hold, and the session then goes on", async () => {
    const { store } = await launchSignedIn();
    await tap("Reset");
    await pass(5000);
    impacts.length = 0;
    await tap("Can't feel it?");
    await tap("Try Strong");
    await pass(10_000);
    expect(feltPhases()).toEqual(["inhale 0", "exhale 1.5"]);
    await tap("Close");
    expect(store.getState()).toMatchObject({
      breathing: { pacing: { status: "countIn" } },
      breathingSettings: { hapticStrength: "strong" },
    });
  });
});

test.each([
  ["Light", "light medium"],
  ["Medium", "light medium heavy"],
  ["Strong", IOS ? "medium heavy" : "patterns"],
])(
  "choosing %s plays a sample of %s, and sessions use it",
  async (name, styles) => {
    const stylesPlayed = () =>
      [...new Set(impacts.map(({ style }) => style))].join(" ") ||
      (vibration.patterns.length > 0 && "patterns");
    await launchSignedIn();
    await tap("Settings");
    const strengths = within(
      await until(() => screen.getByLabelText("Haptic strength")),
    );
    await act(async () =>
      fireEvent.press(strengths.getByRole("radio", { name })),
    );
    await pass(5000);
    expect(feltPhases()).toEqual(["inhale 0", "exhale 1.5"]);
    expect(stylesPlayed()).toBe(styles);
    impacts.length = vibration.patterns.length = 0;
    await tap("Back");
    await tap("Reset");
    await pass(19_000);
    expect(stylesPlayed()).toBe(styles);
  },
);

test("a screen reader hears each phase once, lit or dimmed", async () => {
  await launchSignedIn();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await tap("Reset");
  await pass(12_000);
  await tap("Screen dim");
  await pass(12_000);
  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat(),
  ).toEqual([
    "Inhale, 4 seconds",
    "Hold, 7 seconds",
    "Exhale, 8 seconds",
    "Inhale, 4 seconds",
    "Hold, 7 seconds",
  ]);
});

test("Guidance folds the rarer switches away, and each starts off", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("Guidance");
  expect(screen.queryByText("Count holds")).not.toBeOnTheScreen();
  await tap("More options");
  await tap("Count holds", "switch");
  await tap("Mark every 5 minutes", "switch");
  expect(store.getState().breathingSettings).toMatchObject({
    countHolds: true,
    markFives: true,
  });
});

test("phase announcements can be turned off", async () => {
  await launchSignedIn();
  await tap("Reset");
  await tap("Guidance");
  await tap("More options");
  await tap("Announce phases", "switch");
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pass(24_000);
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test("a screen reader's focus is placed at the start, the dim, its lifting and the end", async () => {
  const focusing = jest
    .mocked(AccessibilityInfo.sendAccessibilityEvent)
    .mockClear();
  await launchSignedIn();
  await tap("Reset");
  await tap("Screen dim");
  await act(async () =>
    fireEvent(screen.getByLabelText("Show controls"), "accessibilityTap"),
  );
  await pass(6000);
  await endSession();
  expect(focusing.mock.calls.map(([, event]) => event)).toEqual(
    Array(4).fill("focus"),
  );
});

test("Guidance changes the pulses mid-session", async () => {
  await launchSignedIn();
  await tap("Reset");
  const start = performance.now();
  await tap("Guidance");
  await tap("Off", "radio");
  impacts.length = 0;
  await pass(start + 18_500 - performance.now());
  await tap("Sparse", "radio");
  await pass(19_000);
  expect(feltPhases()).toEqual(["inhale 0", "holdFull 4", "exhale 11"]);
  expect(impacts).toHaveLength(6);
});

test("Strong is felt with Android's touch feedback off, as one pattern a phase, and a pause cancels it at once", async () => {
  vibration.touchFeedback = false;
  const { store } = await launchSignedIn();
  await setBreathing(store, { hapticStrength: "strong" });
  await tap("Reset");
  await pass(18_300);
  expect(feltPhases()).toEqual(["inhale 0", "holdFull 4", "exhale 11"]);
  expect(vibration.patterns).toHaveLength(IOS ? 0 : 3);
  await pass(2000);
  await tap("Pause");
  const felt = feltPulses().length;
  await pass(10_000);
  expect(feltPulses()).toHaveLength(felt);
});

test.each([
  [false, "transform"],
  [true, "opacity"],
])(
  "with reduced motion %s the circle changes only its %s",
  async (reduced, property) => {
    await launchSignedIn();
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValue(reduced);
    await tap("Reset");
    await pass(100);
    expect(Object.keys(screen.getByTestId("breath").props.style)).toEqual([
      property,
    ]);
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValue(false);
  },
);
