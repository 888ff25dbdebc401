import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { battery } from "@/test/__mocks__/expo-battery";
import { display } from "@/test/__mocks__/expo-brightness";
import { impacts } from "@/test/__mocks__/expo-haptics";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import { motor } from "@/test/__mocks__/react-native-haptic-feedback";
import { closeAccount } from "@/src/store/thunks/account";
import { pauseBreathing } from "@/src/store/thunks/breathing";
import { launchSignedIn, pass, see, tap, until, withApp } from "@/test/app";
import { audioSession } from "@/test/audio/mode";
import { plays } from "@/test/audio/player";
import { feltPhases } from "@/test/breathing";
import { setAppState } from "@/test/device";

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
      await tap("Reset");
      const start = performance.now();
      await see(notice);
      await tap("Play soft tones");
      await pass(80_000);
      const heard = plays.map(
        ({ source, at }) => `${source} ${(at - start) / 1000}`,
      );
      expect(heard.slice(0, 3)).toEqual([
        "holdFull.wav 4",
        "exhale.wav 11",
        "inhale.wav 19",
      ]);
      expect(heard).toHaveLength(12);
      expect(heard.at(-1)).toBe("end.wav 76");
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
    expect(screen.queryByText(/Follow the circle/)).toBeNull();
    expect(plays).toEqual([]);
    await tap("Can't feel it?");
    await see(/System Haptics/);
    await see(/Touch feedback/);
    await tap("Soft tones", "switch");
    await pass(8000);
    expect(plays).toMatchObject([{ source: "inhale.wav" }]);
  });
});

test.each([
  ["Light", "light medium"],
  ["Medium", "light medium heavy"],
  ["Strong", "medium heavy"],
])(
  "choosing %s plays a sample of %s, and sessions use it",
  async (name, styles) => {
    const stylesPlayed = () =>
      [...new Set(impacts.map(({ style }) => style))].join(" ");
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
    impacts.length = 0;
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
  ).toEqual(["Inhale", "Hold", "Exhale", "Inhale", "Hold"]);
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

describe("Screen dim", () => {
  const cover = () => screen.getByRole("button", { name: "Show controls" });

  async function dim() {
    const member = await launchSignedIn();
    await tap("Reset");
    await tap("Screen dim");
    await pass(1000);
    expect(display.window ?? display.system).toBeLessThan(0.01);
    expect(wakeLocks.size).toBe(1);
    return member.store;
  }

  test("is black with nothing moving, and a stray touch does nothing", async () => {
    await dim();
    expect(cover()).toHaveStyle({ backgroundColor: "#000000" });
    expect(
      screen.getByText("Press and hold to show controls"),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId("breath")).toBeNull();
    expect(screen.queryByRole("timer")).toBeNull();
    await act(async () =>
      fireEvent.press(cover(), { nativeEvent: { pageX: 1, pageY: 1 } }),
    );
    expect(screen.queryByRole("button", { name: "End" })).toBeNull();
  });

  test.each(["longPress", "accessibilityAction"])(
    "%s brings the controls back, and the session goes on",
    async (event) => {
      await dim();
      await pass(2500);
      await act(async () =>
        fireEvent(cover(), event, { nativeEvent: { actionName: "activate" } }),
      );
      expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
      expect(screen.getByText("1:13 left")).toBeOnTheScreen();
      expect(display).toEqual({ system: 0.7, window: null });
      expect(wakeLocks.size).toBe(1);
    },
  );

  test.each([
    ["the end", () => jest.advanceTimersByTimeAsync(80_000)],
    ["a pause or Back", (store) => store.dispatch(pauseBreathing("member"))],
    ["the background", () => setAppState("background")],
    ["the phone's lock", () => setAppState("inactive")],
    ["a lapsed sign-in", (store) => store.dispatch(closeAccount("expired"))],
  ])(
    "%s restores the brightness and lets the screen sleep",
    async (_, leave) => {
      const store = await dim();
      await act(async () => leave(store));
      await pass(10);
      expect(display).toEqual({ system: 0.7, window: null });
      expect(wakeLocks.size).toBe(0);
    },
  );

  test("an error restores them too, saves the session, and offers a way on", async () => {
    const logged = jest.spyOn(console, "error").mockImplementation(() => {});
    const store = await dim();
    await pass(2000);
    const failing = jest
      .spyOn(require("expo-battery"), "useLowPowerMode")
      .mockImplementation(() => {
        throw new Error("The battery module failed.");
      });
    await act(async () => fireEvent(cover(), "longPress"));
    await see("Something went wrong");
    expect(display).toEqual({ system: 0.7, window: null });
    expect(wakeLocks.size).toBe(0);
    expect(store.getState().records.sessions).toMatchObject([
      { record: { durationS: 3 } },
    ]);
    failing.mockRestore();
    logged.mockRestore();
    await tap("Back to Home");
    await see("Streak: 0 days");
  });
});
