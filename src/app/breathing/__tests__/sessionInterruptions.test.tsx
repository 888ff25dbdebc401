import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { DAY_MS, HOUR_MS } from "@/src/lib/calendar";
import { catalogueFetched } from "@/src/store/slices/catalogueSlice";
import { closeAccount } from "@/src/store/account/lifecycle";
import { saveMood } from "@/src/store/records/thunks";
import { impacts } from "@/test/__mocks__/expo-haptics";
import {
  killApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { feltPhases, savedSessions } from "@/test/breathing";
import { setAppState } from "@/test/device";
import { standIn } from "@/test/standIn";

withApp();

/** The panel behind the dialog has a Resume too. */
const resumeFromDialog = () =>
  act(async () =>
    fireEvent.press(screen.getAllByRole("button", { name: "Resume" }).at(-1)),
  );

test("after a ten-minute pause mid-exhale, Resume counts in and begins that breath again", async () => {
  const { store } = await launchSignedIn();
  await tap("Reset");
  await pass(33_000);
  await tap("Pause");
  impacts.length = 0;
  await pass(600_000);
  await tap("Resume");
  await pass(2999);
  expect(feltPhases()).toEqual([]);
  await pass(62_000);
  expect(feltPhases().slice(0, 2)).toEqual(["inhale 0", "holdFull 4"]);
  expect(feltPhases().at(-1)).toBe("end 57");
  expect(savedSessions(store)).toMatchObject([
    { durationS: 76, completed: true },
  ]);
});

test.each(["background", "inactive"])(
  "an app made %s at 0:30 is paused there on return, saying why",
  async (state) => {
    await launchSignedIn();
    await tap("Reset");
    await pass(30_000);
    await act(async () => setAppState(state));
    impacts.length = 0;
    await pass(120_000);
    await act(async () => setAppState("active"));
    await pass(10_000);
    expect(
      screen.getByText("Stopped at 0:30. The app left the screen."),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
    expect(impacts).toEqual([]);
  },
);

test("killed at minute 40, the next launch saves one Session within a cycle of it", async () => {
  const { token, user } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("60 min", "radio");
  await tap("Start");
  await pass(3000 + 40 * 60_000);
  await killApp();

  await launchSignedIn({ token, user });
  await until(async () =>
    expect(await standIn.records("sessions", token)).toHaveLength(1),
  );
  const { store } = await launchSignedIn({ token, user });
  await pass(1000);
  expect(savedSessions(store)).toMatchObject([
    { completed: false, durationS: 2398 },
  ]);
});

test("Back pauses and asks, and ending from there saves", async () => {
  const { store } = await launchSignedIn();
  const goBack = () =>
    act(async () => {
      if (Platform.OS === "android")
        DeviceEventEmitter.emit("hardwareBackPress");
      else
        screen.UNSAFE_root.findAll(
          ({ props }) =>
            props.preventNativeDismiss && props.onNativeDismissCancelled,
        )[0].props.onNativeDismissCancelled({
          nativeEvent: { dismissCount: 1 },
        });
    });
  await tap("Reset");
  await pass(20_000);
  await goBack();
  await see("End this session?");
  await pass(5000);
  await resumeFromDialog();
  await pass(3000 + 6000);
  await goBack();
  await tap("End and save");
  await see("1 breath, 0:25");
  expect(savedSessions(store)).toMatchObject([
    { durationS: 25, completed: false },
  ]);
});

test("End pauses and asks, as Back does", async () => {
  const { store } = await launchSignedIn();
  await tap("Reset");
  await pass(20_000);
  await tap("End");
  await see("End this session?");
  await resumeFromDialog();
  await pass(63_000);
  expect(savedSessions(store)).toMatchObject([
    { durationS: 76, completed: true },
  ]);
});

test.each([
  ["its timer", () => pass(30 * 60_000 + 1)],
  ["the return to the app", () => act(async () => setAppState("active"))],
  ["Resume", () => tap("Resume")],
])(
  "a session paused at 22:00 is closed by %s, and the morning counts for the new day",
  async (_, notice) => {
    const { store } = await launchSignedIn();
    const evening = new Date().setHours(22, 0, 0, 0) - DAY_MS;
    jest.setSystemTime(evening);
    await tap("Reset");
    await pass(62_000);
    await tap("Pause");
    jest.setSystemTime(evening + 10 * HOUR_MS);
    await notice();
    await see("Session ended");
    await tap("Breathe more");
    await pass(80_000);
    expect(
      savedSessions(store)
        .map(({ durationS }) => durationS)
        .sort(),
    ).toEqual([62, 76]);
    await see("Streak: 2 days");
  },
);

test("a sync or a catalogue change leaves the plan and its timing untouched", async () => {
  const { store, token } = await launchSignedIn();
  await until(() => expect(store.getState().catalogue.rituals).not.toEqual([]));
  await tap("Reset");
  await pass(10_000);
  await act(async () => {
    store.dispatch(
      catalogueFetched({
        rituals: store
          .getState()
          .catalogue.rituals.map((ritual) => ({ ...ritual, inhaleS: 9 })),
      }),
    );
    await store.dispatch(saveMood({ mood: 3, tags: [], note: "" }));
  });
  await pass(70_000);
  expect(feltPhases().filter((phase) => !phase.startsWith("exhale"))).toEqual([
    ...[0, 19, 38, 57].flatMap((s) => [`inhale ${s}`, `holdFull ${s + 4}`]),
    "end 76",
  ]);
  await until(async () =>
    expect(await standIn.records("moods", token)).toHaveLength(1),
  );
});

test("a sign-in that lapses mid-session silences it, and keeps its time for that account", async () => {
  const { store, token, user } = await launchSignedIn();
  await tap("Reset");
  await pass(25_000);
  await act(() => store.dispatch(closeAccount("expired")));
  impacts.length = 0;
  await pass(20_000);
  expect(impacts).toEqual([]);
  const again = await launchSignedIn({ token, user });
  expect(savedSessions(again.store)).toMatchObject([
    { durationS: 25, completed: false },
  ]);
});
