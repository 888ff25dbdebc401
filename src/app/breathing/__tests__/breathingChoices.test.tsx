import { act, fireEvent, screen } from "@testing-library/react-native";

import { DAY_MS } from "@/src/lib/calendar";
import { catalogueFetched } from "@/src/store/slices/catalogueSlice";
import { closeAccount } from "@/src/store/account/lifecycle";
import { deleteAccount } from "@/src/store/account/deleteAccount";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { impacts } from "@/test/__mocks__/expo-haptics";
import {
  killApp,
  launchApp,
  launchSignedIn,
  pass,
  see,
  seeButton,
  signInAs,
  tap,
  type,
  until,
  withApp,
} from "@/test/app";
import { feltPhases, savedSessions, setBreathing } from "@/test/breathing";
import { setAppState } from "@/test/device";

withApp();

const field = (label) => screen.getByLabelText(label);
const startButton = () => screen.getByRole("button", { name: "Start" });

async function typeKeys(label, text) {
  for (let length = 1; length <= text.length; length++)
    await type(label, text.slice(0, length));
}

async function buy(ritual) {
  await tap(ritual);
  await tap("Buy");
  await see("Premium is unlocked.");
}

async function openMyPace() {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await buy(/^My pace, 4-6, premium\. 6 breaths a minute/);
  await tap("Adjust");
}

/** Makes one choice in the chosen ritual's sheet. */
async function adjust(name, role?) {
  await tap("Adjust");
  await tap(name, role);
  await tap("Close");
}

describe("the Breathe list", () => {
  test("shows the real length, counts in, and remembers the choice", async () => {
    const member = await launchSignedIn();
    await tap("Breathe", "tab");
    await tap(/^Box, 4-4-4-4/);
    await tap("1 min", "radio");
    await see("4 breaths, 1:04");
    await tap("Other", "radio");
    await type("Minutes", " 7 min");
    await see("27 breaths, 7:12");
    await pass(100);

    await launchSignedIn({ token: member.token, user: member.user });
    await tap("Breathe", "tab");
    await see("27 breaths, 7:12");
    await tap("Start");
    await pass(2999);
    expect(impacts.map(({ style }) => style)).toEqual(Array(3).fill("soft"));
    await pass(1);
    expect(impacts).toHaveLength(4);
    expect(screen.getByText("7:12 left")).toBeOnTheScreen();
  });

  test("a duration outside 1 to 60 gets a message, and can't be started", async () => {
    await launchSignedIn();
    await tap("Breathe", "tab");
    await tap("Other", "radio");
    await type("Minutes", "61");
    await see("Choose a whole number of minutes from 1 to 60.");
    expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  });

  test("breath length is kept per ritual, and Reset uses it", async () => {
    await launchSignedIn();
    await tap("Breathe", "tab");
    await adjust("9.5 s", "radio");
    await tap(/^Even, 5-5/);
    await tap("Adjust");
    expect(screen.queryByRole("radio", { name: "5 s" })).not.toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "10 s" })).toBeChecked();
    await tap("Close");
    await tap("Home", "tab");
    await see("Breathe 1 min 2-3.5-4");
    await tap("Reset");
    await pass(70_000);
    expect(feltPhases().slice(0, 4)).toEqual([
      "inhale 0",
      "holdFull 2",
      "exhale 5.5",
      "inhale 9.5",
    ]);
    await see("7 breaths, 1:06");
  });

  test("Feel the pattern plays the chosen ritual and pulses, and the ending, and saves nothing", async () => {
    const { store } = await launchSignedIn();
    await tap("Breathe", "tab");
    await tap(/^Box/);
    await setBreathing(store, { pulses: "sparse" });
    await tap("Adjust");
    await tap("Feel the pattern");
    await see(/^Two slow pulses/);
    await tap("Play one breath");
    await pass(30_000);
    expect(feltPhases()).toEqual([
      "inhale 0",
      "holdFull 4",
      "exhale 8",
      "holdEmpty 12",
      "end 16",
    ]);
    expect(impacts).toHaveLength(7 + 6);
    expect(savedSessions(store)).toEqual([]);
  });
});

describe("My pace", () => {
  test("is bought, set by its rate, remembered, and played offline", async () => {
    await openMyPace();
    await typeKeys("Breaths a minute", "5,5");
    expect(field("Inhale seconds")).toHaveDisplayValue("4.4");
    await tap("Increase rest");
    await see("4.4 in · 6.5 out · 1 rest");

    setConnected(false);
    await launchApp();
    await tap("Breathe", "tab");
    await seeButton(/^My pace, 4.4-0-6.5-1, chosen/);
    await tap("Start");
    await pass(14_000);
    expect(feltPhases()).toEqual(["inhale 0", "exhale 4.4", "holdEmpty 10.9"]);
  });

  test("a value outside the limits names the limit, and neither it nor its first digit is used or stored", async () => {
    await openMyPace();
    await type("Inhale seconds", "4,4");
    await act(async () => fireEvent(field("Inhale seconds"), "blur"));
    await typeKeys("Exhale seconds", "90");
    await see("An exhale lasts 1.5 to 30 seconds.");
    for (const name of ["Use for Reset", "Feel the pattern"])
      expect(screen.getByRole("button", { name })).toBeDisabled();
    await launchApp();
    await tap("Breathe", "tab");
    await seeButton(/^My pace, 4.4-6, chosen/);
  });

  test.each([
    [["5", "", "8", "0"], "5-8"],
    [Array(4).fill("10.5"), "42 s each"],
  ])(
    "typed as %j and used for Reset, the disc says %s",
    async (texts, words) => {
      await openMyPace();
      for (const [index, phase] of [
        "Inhale",
        "Hold",
        "Exhale",
        "Rest",
      ].entries())
        await type(`${phase} seconds`, texts[index]);
      await tap("Use for Reset");
      await see("Reset plays this ritual.");
      await tap("Close");
      await tap("Home", "tab");
      await see(`Breathe 1 min ${words}`);
    },
  );
});

test("Ease in belongs to one ritual, and lasts exactly as long as was shown", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await adjust("Ease in", "switch");
  await tap(/^Box/);
  await tap("Adjust");
  expect(screen.getByRole("switch", { name: "Ease in" })).not.toBeChecked();
  await tap("Close");
  await tap(/^Unwind/);
  await see("11 breaths, 3:05");
  await tap("Start");
  await pass(200_000);
  expect(feltPhases().slice(0, 4)).toEqual([
    "inhale 0",
    "holdFull 2",
    "exhale 5.5",
    "inhale 9.5",
  ]);
  expect(feltPhases().at(-1)).toBe("end 185.25");
  expect(savedSessions(store)).toMatchObject([
    { durationS: 185, completed: true },
  ]);
});

test("4-7-8 at 150% for a minute is 1:25 on the list, on the timer and at the end", async () => {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("1 min", "radio");
  await adjust("28.5 s", "radio");
  await see("3 breaths, 1:25");
  await seeButton(/2.1 breaths a minute/);
  await tap("Start");
  expect(screen.getByText("1:25 left")).toBeOnTheScreen();
  await pass(90_000);
  await see("3 breaths, 1:25");
});

test("Other, 90, then buying a locked ritual starts nothing, and 9 isn't remembered", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("Other", "radio");
  await typeKeys("Minutes", "90");
  await buy(/^Long exhale/);
  await seeButton(/^Long exhale, 4-8, chosen/);
  expect(startButton()).toBeDisabled();
  expect(store.getState()).toMatchObject({
    breathing: { setup: null },
    breathingSettings: { minutes: 3 },
  });
});

test("long holds for more than a few minutes get a gentle line", async () => {
  await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("10 min", "radio");
  await see(/an even pace/);
  await tap(/^Even/);
  expect(screen.queryByText(/an even pace/)).not.toBeOnTheScreen();
});

test.each([
  [
    "relocks",
    () => {
      jest.setSystemTime(Date.now() + 34 * DAY_MS);
      setAppState("active");
    },
  ],
  ["disappears", (store) => store.dispatch(catalogueFetched({ rituals: [] }))],
])(
  "Reset plays the ritual chosen for it, and 4-7-8 again when that %s",
  async (_, lose) => {
    const { store } = await launchSignedIn();
    await tap("Breathe", "tab");
    await buy(/^My pace/);
    await tap(/^Long exhale/);
    await adjust("Use for Reset");
    await tap("Home", "tab");
    await tap("Reset");
    await pass(63_000);
    await tap("Done");
    expect(savedSessions(store)).toMatchObject([
      { ritualId: "long-exhale", durationS: 60 },
    ]);
    await see("Breathe 1 min 4-8");
    await act(async () => setConnected(false));
    await act(async () => lose(store));
    await see("Breathe 1 min 4-7-8");
  },
);

test("when Premium ends under a My pace Reset, Home says so once", async () => {
  const ended = "Premium has ended, so Reset plays Unwind in place of My pace.";
  await openMyPace();
  await tap("Use for Reset");
  await tap("Close");
  await act(async () => setConnected(false));
  async function launchNextMonth() {
    // A kill sets the test's clock back, so it comes first.
    await killApp();
    jest.setSystemTime(Date.now() + 34 * DAY_MS);
    return launchApp();
  }

  await launchNextMonth();
  await see(ended);
  await pass(10_000);
  await tap("OK");
  expect(screen.queryByText(ended)).not.toBeOnTheScreen();
  const store = await launchNextMonth();
  await until(() => expect(store.getState().entitlement.loaded).toBe(true));
  await see("Breathe 1 min 4-7-8");
  expect(screen.queryByText(ended)).not.toBeOnTheScreen();
});

test("on a shared device breathing settings stay with their account, and go when it is deleted", async () => {
  const { store, user } = await launchSignedIn();
  const lengths = () => store.getState().breathingSettings.breathLengths;
  const signOut = () => act(() => store.dispatch(closeAccount("signedOut")));
  await setBreathing(store, { breathLengths: { "4-7-8": 150 } });
  await signOut();

  await signInAs(`second-${user.email}`);
  expect(lengths()).toEqual({});
  await setBreathing(store, { breathLengths: { "4-7-8": 50 } });
  await signOut();

  await signInAs(user.email);
  expect(lengths()).toEqual({ "4-7-8": 150 });
  await act(() => store.dispatch(deleteAccount()));
  expect(disk.rows(`account-${user.id}`).has("breathing")).toBe(false);
});
