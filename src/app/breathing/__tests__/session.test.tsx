import { act, fireEvent, screen } from "@testing-library/react-native";

import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { setConnected } from "@/test/__mocks__/@react-native-community/netinfo";
import { impacts } from "@/test/__mocks__/expo-haptics";
import { wakeLocks } from "@/test/__mocks__/expo-keep-awake";
import { launchSignedIn, pass, see, tap, until, withApp } from "@/test/app";
import { endSession, feltPhases, savedSessions } from "@/test/breathing";
import { standIn } from "@/test/standIn";

withApp();

test("acceptance check 2: Reset paces 4-7-8 by touch, saves a completed Session, and starts the streak", async () => {
  const { token } = await launchSignedIn();
  await see("Streak: 0 days");
  await tap("Reset");
  expect(impacts).toHaveLength(1);
  for (const [ms, label, left] of [
    [0, "Inhale", "1:16"],
    [4000, "Hold", "1:12"],
    [7000, "Exhale", "1:05"],
    [8000, "Inhale", "0:57"],
  ]) {
    await pass(ms);
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(`${left} left`)).toBeOnTheScreen();
  }
  // The screen stays awake until the last heartbeat.
  await pass(58_750);
  expect(wakeLocks.size).toBe(1);
  await pass(1000);

  expect(feltPhases()).toEqual([
    ...[0, 19, 38, 57].flatMap((s) => [
      `inhale ${s}`,
      `holdFull ${s + 4}`,
      `exhale ${s + 11}`,
    ]),
    "end 76",
  ]);
  await see("4 breaths, 1:16");
  expect(wakeLocks.size).toBe(0);
  await tap("Done");
  await see("Streak: 1 day");
  await until(async () => {
    expect(await standIn.records("sessions", token)).toMatchObject([
      { kind: "breathe", ritualId: "4-7-8", durationS: 76, completed: true },
    ]);
  });
  expect(await standIn.call("GET", "/streak", { token })).toMatchObject({
    current: 1,
  });
});

test("a double tap on Reset starts one session", async () => {
  const { store } = await launchSignedIn();
  const reset = screen.getByRole("button", { name: "Reset" });
  await act(async () => {
    fireEvent.press(reset);
    fireEvent.press(reset);
  });
  expect(impacts).toHaveLength(1);
  await pass(80_000);
  expect(savedSessions(store)).toHaveLength(1);
});

test("the default ritual works with no network, and its Session is sent later", async () => {
  const member = await standIn.signIn();
  setConnected(false);
  const { store } = await launchSignedIn(member);
  await tap("Reset");
  await pass(80_000);
  expect(store.getState().records.sessions).toMatchObject([
    { syncState: "local" },
  ]);
  await act(async () => setConnected(true));
  await until(() =>
    expect(store.getState().records.sessions).toMatchObject([
      { syncState: "synced" },
    ]),
  );
});

test.each([
  [59_999, 59, "0 days"],
  [60_000, 60, "1 day"],
])(
  "End at %i ms saves %i s, and the streak is %s",
  async (ms, durationS, streak) => {
    const { store } = await launchSignedIn();
    await tap("Reset");
    await pass(ms);
    await endSession();
    await see(/^Saved/);
    expect(savedSessions(store)).toMatchObject([
      { durationS, completed: false },
    ]);
    await tap("Done");
    await see(`Streak: ${streak}`);
  },
);

test("a session begun at 23:58 belongs to that day, and setting the clock changes nothing", async () => {
  const { store } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("5 min", "radio");
  jest.setSystemTime(new Date(2026, 2, 9, 23, 58));
  await tap("Start");
  await pass(200_000);
  jest.setSystemTime(new Date(2026, 2, 12, 7, 0));
  await pass(110_000);
  expect(savedSessions(store)).toMatchObject([
    { localDate: "2026-03-09", durationS: 304, completed: true },
  ]);
  expect(feltPhases().at(-1)).toBe("end 304");
});

test.each(["Retry", "Done"])(
  "a failed save is shown, and %s saves the one Session",
  async (name) => {
    const { store } = await launchSignedIn();
    await until(() =>
      expect(disk.rows("device").get("persist:catalogue")).toContain("Box"),
    );
    await tap("Reset");
    await pass(100);
    disk.full = true;
    await pass(80_000);
    await see(/storage may be full/);
    disk.full = false;
    await tap(name);
    await until(() =>
      expect(savedSessions(store)).toMatchObject([
        { durationS: 76, completed: true },
      ]),
    );
  },
);

test.each(["Done", "Breathe more", "Good"])(
  "while the save still fails, %s asks first",
  async (name) => {
    const { store } = await launchSignedIn();
    await until(() =>
      expect(disk.rows("device").get("persist:catalogue")).toContain("Box"),
    );
    await tap("Reset");
    await pass(100);
    disk.full = true;
    await pass(80_000);
    await tap("Yes");
    await tap(name);
    await see("Go on without saving?");
    await tap("Cancel");
    await see("4 breaths, 1:16");
    await tap(name);
    await tap("Don't save");
    await until(() =>
      expect(screen.queryByText("4 breaths, 1:16")).not.toBeOnTheScreen(),
    );
    expect(savedSessions(store)).toEqual([]);
  },
);

test.each([
  ["End", () => tap("End")],
  ["a pause and a kill", () => tap("Pause")],
])("%s during the count-in saves nothing", async (_, leave) => {
  const { token, user } = await launchSignedIn();
  await tap("Breathe", "tab");
  await tap("Start");
  await pass(2000);
  await leave();
  await pass(10_000);
  const { store } = await launchSignedIn({ token, user });
  await pass(1000);
  expect([savedSessions(store), feltPhases()]).toEqual([[], []]);
});
