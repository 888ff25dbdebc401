import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { resumeBreathing } from "@/src/store/breathing/session";
import { launchSignedIn, pass, see, seeButton, tap, withApp } from "@/test/app";
import { endSession, feltPhases, savedSessions } from "@/test/breathing";

withApp();

const button = (name) => screen.queryByRole("button", { name });
const countdown = () =>
  screen.queryByTestId("hold", { includeHiddenElements: true });

test("Easier ends a hold at once and then shortens the breath, Deeper steps back, and no setting changes", async () => {
  const { store } = await launchSignedIn();
  const settings = store.getState().breathingSettings;
  await tap("Reset");
  await pass(6000);
  expect(button("Deeper")).not.toBeOnTheScreen();

  await tap("Easier");
  expect(screen.getByText("Unwind · 4-8")).toBeOnTheScreen();
  await pass(1000);
  expect(screen.getByText("Exhale")).toBeOnTheScreen();
  await tap("Easier");
  expect(screen.getByText("Unwind · 3.2-6.4")).toBeOnTheScreen();
  for (let taps = 0; taps < 3; taps++) await tap("Easier");
  expect(button("Easier")).toBeDisabled();
  while (button("Deeper")) await tap("Deeper");
  expect(screen.getByText("Unwind · 4-7-8")).toBeOnTheScreen();
  expect(store.getState().breathingSettings).toEqual(settings);
});

test("Add a minute makes one longer Session, and stops at an hour", async () => {
  const { store } = await launchSignedIn();
  await tap("Reset");
  await pass(10_000);
  await tap("Add a minute");
  expect(screen.getByText("2:03 left")).toBeOnTheScreen();
  await pass(130_000);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 133, completed: true },
  ]);

  await tap("Done");
  await tap("Breathe", "tab");
  await tap("60 min", "radio");
  await tap("Start");
  expect(button("Add a minute")).toBeDisabled();
});

test("a hold counts down, and the empty one is Rest to the eye and to a screen reader", async () => {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await tap(/^Box/);
  await tap("Start");
  await pass(3000 + 3999);
  expect(countdown()).toBeNull();
  await pass(1);
  for (const seconds of ["4", "3", "2", "1"]) {
    expect(countdown()).toHaveTextContent(seconds);
    await pass(1000);
  }
  await pass(4000);
  expect(screen.getByText("Rest")).toBeOnTheScreen();
  expect(countdown()).toHaveTextContent("4");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Rest, 4 seconds",
  );
});

test("the Sigh's second inhale has its own label, caption and pulses", async () => {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await tap(/^Sigh, 3\+1\.5-7\.5\./);
  await tap("Start");
  await see(/a second sip to full, then slowly out through your mouth/);
  await pass(3000 + 3000);
  expect(screen.getByText("Top up")).toBeOnTheScreen();
  expect(screen.getByText("A second sip, to full")).toBeOnTheScreen();
  await pass(8900);
  expect(feltPhases()).toEqual(["inhale 0", "topUp 3", "exhale 4.5"]);
});

test("Breathe more after an eased-in session goes on at the pace reached", async () => {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("1 min", "radio");
  await tap("Adjust");
  await tap("Ease in", "switch");
  await tap("Close");
  await tap("Start");
  await pass(90_000);
  await tap("Breathe more");
  expect(screen.getByText(", 4 seconds")).toBeOnTheScreen();
  expect(screen.getByText("1:16 left")).toBeOnTheScreen();
});

test("End within 5 s goes back with nothing saved or asked, and so does a pause there that is abandoned", async () => {
  const { store } = await launchSignedIn();
  await tap("Reset");
  await pass(4999);
  await tap("End");
  await seeButton("Reset");

  await tap("Reset");
  await pass(2000);
  await tap("Pause");
  await pass(31 * 60_000);
  await seeButton("Reset");
  expect(savedSessions(store)).toEqual([]);

  await tap("Reset");
  await pass(5000);
  await endSession();
  await see("Saved.");
  expect(screen.queryByText(/streak/i)).not.toBeOnTheScreen();
});

test("Play on a headset closes the End dialog", async () => {
  const { store } = await launchSignedIn();
  await tap("Reset");
  await pass(10_000);
  await tap("End");
  await see("End this session?");
  await act(async () => store.dispatch(resumeBreathing()));
  expect(screen.queryByText("End this session?")).not.toBeOnTheScreen();
  await tap("Pause");
  expect(screen.queryByText("End this session?")).not.toBeOnTheScreen();
});
