import { act, fireEvent, screen } from "@testing-library/react-native";

import { files } from "@/test/__mocks__/expo-file-system";
import { motor } from "@/test/__mocks__/react-native-haptic-feedback";
import { launchApp, launchSignedIn, pass, see, tap, withApp } from "@/test/app";
import { players } from "@/test/audio/player";
import { savedSessions, setBreathing } from "@/test/breathing";

withApp();

const ring = () => screen.queryByTestId("ring");
const anyTalkOfPulses = () => screen.queryAllByText(/pulse|strength|feel it/i);

describe("without haptics", () => {
  beforeEach(() => void (motor.present = false));

  test("the notice is answered once, nothing speaks of pulses, and the dim screen has a ring until there are tones", async () => {
    await launchSignedIn();
    await tap("Reset");
    expect(anyTalkOfPulses()).toEqual([]);
    await tap("Circle only");
    await pass(100);

    const store = await launchApp();
    await tap("Reset");
    await see("This device has no haptics. Follow the circle.");
    expect(screen.queryByText("Play soft tones")).not.toBeOnTheScreen();
    await tap("Guidance");
    await tap("More options");
    expect(anyTalkOfPulses()).toEqual([]);
    await tap("Close");

    await tap("Screen dim");
    await pass(1000);
    expect(ring()).toBeOnTheScreen();
    expect(players.size).toBe(0);
    await setBreathing(store, { tones: true });
    expect(ring()).not.toBeOnTheScreen();
    await setBreathing(store, { toneVolume: 0 });
    expect(ring()).toBeOnTheScreen();
  });

  test.each([
    ["Ring only", []],
    ["Play soft tones", [{ playing: true, volume: 0.8 }]],
  ])(
    "For sleep offers tones first, and %s starts it",
    async (answer, heard) => {
      const { store } = await launchSignedIn();
      await setBreathing(store, { toneVolume: 0 });
      await tap("Breathe", "tab");
      await tap("For sleep", "switch");
      await tap("Start");
      await pass(5000);
      expect(store.getState().breathing.setup).toBeNull();
      await tap(answer);
      await pass(5000);
      expect([...players]).toMatchObject(heard);
      expect(ring() === null).toBe(heard.length > 0);
      await act(async () =>
        fireEvent(screen.getByLabelText("Show controls"), "longPress"),
      );
      await see("3:08 left");
    },
  );
});

test("a member who feels no pulses is taught the tones, until they feel Strong", async () => {
  await launchSignedIn();
  await tap("Reset");
  await pass(80_000);
  await tap("No");
  await tap("Soft tones", "switch");
  await tap("Close");
  await tap("Breathe more");
  await see("The wave swells: breathe in.");

  await tap("Guidance");
  await tap("Bells", "radio");
  await tap("Close");
  await see("A high bell: breathe in.");

  await tap("Can't feel it?");
  await tap("Try Strong");
  await tap("Yes");
  await pass(3000);
  await see(/^Pulses quicken/);
});

test("choosing a sound outside a session plays a sample of it, and saves nothing", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("Guidance");
  await tap("Soft tones", "switch");
  expect(screen.getByRole("radio", { name: "Breath" })).toBeChecked();

  const samples = [];
  for (const sound of ["Bells", "Breath"]) {
    await tap(sound, "radio");
    await pass(2000);
    expect([...players]).toMatchObject([{ playing: true }]);
    samples.push(Buffer.from(files.get([...players][0].uri)));
  }
  expect(samples[0].equals(samples[1])).toBe(false);
  await pass(15_000);
  expect([players.size, savedSessions(store)]).toEqual([0, []]);
});
