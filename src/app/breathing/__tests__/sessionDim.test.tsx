import { act, fireEvent, screen } from "@testing-library/react-native";

import { closeAccount } from "@/src/store/account/lifecycle";
import { pauseBreathing } from "@/src/store/breathing/session";
import { display } from "@/test/__mocks__/expo-brightness";
import { files } from "@/test/__mocks__/expo-file-system";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import { launchSignedIn, pass, see, tap, withApp } from "@/test/app";
import { players } from "@/test/audio/player";
import {
  feltPhases,
  feltPulses,
  savedSessions,
  setBreathing,
} from "@/test/breathing";
import { setAppState } from "@/test/device";
import { decodeTones, readWav } from "@/test/toneDecoder";

withApp();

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

test("Screen dim is black with nothing moving, and a tap only shows the time left for 3 s", async () => {
  await dim();
  expect(cover()).toHaveStyle({ backgroundColor: "#000000" });
  expect(screen.getByText("Press and hold to show controls")).toBeOnTheScreen();
  expect(screen.queryByTestId("breath")).not.toBeOnTheScreen();
  expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
  expect(screen.queryByTestId("ring")).not.toBeOnTheScreen();
  await pass(8000);
  await act(async () =>
    fireEvent.press(cover(), { nativeEvent: { pageX: 1, pageY: 1 } }),
  );
  await pass(2999);
  expect(screen.getByText("1:07 left")).toBeOnTheScreen();
  await pass(1);
  expect(screen.queryByText(/left$/)).not.toBeOnTheScreen();
  expect(display.window ?? display.system).toBeLessThan(0.01);
  expect(screen.queryByRole("button", { name: "End" })).not.toBeOnTheScreen();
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

test("the lifted cover shields the controls for as long as the finger stays", async () => {
  await dim();
  for (const event of ["touchStart", "longPress", "pressOut"])
    await act(async () => fireEvent(cover(), event));
  await pass(2000);
  expect(cover()).not.toHaveStyle({ backgroundColor: "#000000" });
  await act(async () => fireEvent(cover(), "touchEnd"));
  await pass(300);
  expect(screen.queryByLabelText("Show controls")).not.toBeOnTheScreen();
});

test.each([
  ["Session complete", () => jest.advanceTimersByTimeAsync(80_000)],
  ["Paused", (store) => store.dispatch(pauseBreathing("frozen"))],
])(
  "at %s it stays black, says so and lets the screen sleep, until it is lifted",
  async (news, stop) => {
    const store = await dim();
    await act(async () => stop(store));
    await pass(10);
    expect(cover()).toHaveStyle({ backgroundColor: "#000000" });
    expect(cover()).toHaveTextContent(new RegExp(news));
    expect(screen.queryByText(/Badge/)).not.toBeOnTheScreen();
    expect(wakeLocks.size).toBe(0);
    await act(async () => fireEvent(cover(), "longPress"));
    expect(display).toEqual({ system: 0.7, window: null });
  },
);

test("the morning after, the black page is at the phone's own brightness", async () => {
  await dim();
  await pass(80_000);
  for (const state of ["inactive", "background", "active"]) {
    await act(async () => setAppState(state));
    expect(display).toEqual({ system: 0.7, window: null });
  }
  expect(cover()).toHaveStyle({ backgroundColor: "#000000" });
});

test.each([
  ["the background", () => setAppState("background")],
  ["the phone's lock", () => setAppState("inactive")],
  ["a lapsed sign-in", (store) => store.dispatch(closeAccount("expired"))],
])("%s restores the brightness and lets the screen sleep", async (_, leave) => {
  const store = await dim();
  await act(async () => leave(store));
  await pass(10);
  expect(display).toEqual({ system: 0.7, window: null });
  expect(wakeLocks.size).toBe(0);
});

test("an error restores them too, saves the session, and offers a way on", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => {});
  const store = await dim();
  await pass(5000);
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
    { record: { durationS: 6 } },
  ]);
  failing.mockRestore();
  logged.mockRestore();
  await tap("Back to Home");
  await see("Streak: 0 days");
});

test("For sleep starts dimmed, fades its cues, and ends with no pattern, chime or check-in", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("1 min", "radio");
  await tap("For sleep", "switch");
  await tap("Guidance");
  await tap("Soft tones", "switch");
  await tap("Close");
  await tap("Start");
  expect(cover()).toHaveStyle({ backgroundColor: "#000000" });
  await pass(1000);
  const heard = decodeTones(readWav(files.get([...players][0].uri)));
  expect(heard.map(({ name }) => name)).toEqual([
    ...Array(3).fill("tick"),
    ...Array(4).fill(["inhale", "holdFull", "exhale"]).flat(),
  ]);

  await pass(85_000);
  // The first three are the count-in.
  const [first, ...pulses] = feltPulses().slice(3);
  const lastBreath = pulses.filter(({ at }) => at - first.at >= 57_000);
  expect(new Set(lastBreath.map(({ strength }) => strength))).toEqual(
    new Set([1]),
  );
  expect(lastBreath.at(-1).at - first.at).toBeLessThan(76_000);
  expect(savedSessions(store)).toMatchObject([{ completed: true }]);
  await act(async () => fireEvent(cover(), "longPress"));
  await see("4 breaths, 1:16");
  expect(screen.queryByText("How do you feel now?")).not.toBeOnTheScreen();
});

test("Reset ignores For sleep", async () => {
  const { store } = await launchSignedIn();
  await setBreathing(store, { forSleep: true });
  await tap("Reset");
  await pass(80_000);
  await tap("Yes");
  await see("How do you feel now?");
  expect(feltPhases().at(-1)).toBe("end 76");
});
