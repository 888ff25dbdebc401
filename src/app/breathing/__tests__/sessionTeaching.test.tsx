import { screen } from "@testing-library/react-native";

import { motor } from "@/test/__mocks__/react-native-haptic-feedback";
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
import {
  endSession,
  feltPulses,
  savedSessions,
  setBreathing,
} from "@/test/breathing";

withApp();

const CLOSE_EYES = "You can close your eyes.";

test("a member's first three sessions caption two breaths, and only then say to close the eyes", async () => {
  await launchSignedIn();
  for (let lessons = 0; lessons < 3; lessons++) {
    await tap("Reset");
    for (const [ms, instruction, pulses] of [
      [0, "In through your nose", /^Pulses quicken/],
      [4000, "Hold gently", /^One firm tap/],
      [26_000, "Out through your mouth", /^Pulses slow/],
    ]) {
      await pass(ms);
      expect(screen.getByText(instruction)).toBeOnTheScreen();
      expect(screen.getByText(pulses)).toBeOnTheScreen();
      expect(screen.queryByText(CLOSE_EYES)).not.toBeOnTheScreen();
    }
    await pass(8000);
    expect(screen.getByText(CLOSE_EYES)).toBeOnTheScreen();
    expect(screen.getByText(/^Stop if you feel dizzy/)).toBeOnTheScreen();
    expect(screen.getByText("Can't feel it?")).toBeOnTheScreen();
    await endSession();
    await tap("Done");
  }
  await launchApp();
  await tap("Reset");
  expect(screen.getByText(CLOSE_EYES)).toBeOnTheScreen();
  expect(screen.queryByText(/dizzy|feel it/)).not.toBeOnTheScreen();
  await tap("Guidance");
  await tap("Can't feel it?");
  await seeButton("Try Strong");
});

test.each([
  ["no motor", () => (motor.present = false)],
  ["the pulses off", (store) => setBreathing(store, { pulses: "off" })],
])("with %s, the eyes stay open until there are tones", async (_, arrange) => {
  const { store } = await launchSignedIn();
  await arrange(store);
  await tap("Reset");
  expect(screen.queryByText(/^Pulses/)).not.toBeOnTheScreen();
  await pass(40_000);
  await see("Breathe with the circle.");
  await setBreathing(store, { tones: true });
  await see(CLOSE_EYES);
});

describe("the closing screen", () => {
  async function finishReset() {
    await tap("Reset");
    await pass(80_000);
  }

  test("shows the streak and a new badge, and a face opens the check-in with it chosen", async () => {
    await launchSignedIn();
    await finishReset();
    await see("Streak: 1 day");
    await see("New badge: First breath");
    expect(screen.queryByText(/Badge earned/)).not.toBeOnTheScreen();
    await tap("Yes");
    await tap("Good");
    await until(() =>
      expect(screen.getByRole("radio", { name: "Good" })).toBeChecked(),
    );
  });

  test("Breathe more starts the same again at once, as a Session of its own", async () => {
    const { store } = await launchSignedIn();
    await finishReset();
    const pulses = feltPulses().length;
    await tap("Breathe more");
    expect(feltPulses()).toHaveLength(pulses + 1);
    await pass(80_000);
    expect(savedSessions(store)).toMatchObject([
      { durationS: 76 },
      { durationS: 76 },
    ]);
    expect(screen.queryByText(/New badge/)).not.toBeOnTheScreen();
  });

  test("asks once on a device whether the pulses were felt, and No leads to help", async () => {
    await launchSignedIn();
    await finishReset();
    await see("Did you feel the pulses?");
    expect(screen.queryByText("How do you feel now?")).not.toBeOnTheScreen();
    await tap("No");
    await seeButton("Try Strong");

    await launchSignedIn();
    await finishReset();
    await see("How do you feel now?");
    expect(
      screen.queryByText("Did you feel the pulses?"),
    ).not.toBeOnTheScreen();
  });
});
