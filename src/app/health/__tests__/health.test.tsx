import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";

import { selectSessions } from "@/src/store/records/selectors";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { endSession } from "@/test/breathing";
import { setAppState } from "@/test/device";
import { health, mindfulMinutes } from "@/test/health";
import { standIn } from "@/test/standIn";

withApp();

const toggle = () => screen.getByRole("switch", { name: "Health sync" });
const returnToApp = () => act(async () => setAppState("active"));
const nothingDue = (store) =>
  until(() => expect(store.getState().health.value.due).toEqual([]));

async function turnOn() {
  await tap("Settings");
  await tap("Health sync", "switch");
  await until(() => expect(toggle()).toBeChecked());
  await tap("Back");
}

async function reset(seconds) {
  await tap(/^Reset/);
  await pass(seconds * 1000);
  if (screen.queryByRole("button", { name: "End" })) await endSession();
  await tap("Done");
}

test("acceptance check 9: a finished 3 minute session shows as 3 mindful minutes, with a pause adding none", async () => {
  const { store, token } = await launchSignedIn();
  await turnOn();
  expect(health.asked).toEqual([expect.stringMatching(/^write:.*Mindful/)]);

  await tap("Breathe", "tab");
  await tap("3 min", "radio");
  await tap(/^Even,/);
  await tap("Start");
  await pass(33_000);
  await tap("Pause");
  await pass(120_000);
  expect(health.records).toEqual([]);
  await tap("Resume");
  await pass(170_000);
  await see("Session complete");

  await until(() => expect(mindfulMinutes()).toEqual([3]));
  expect(health.records[0].start.toISOString()).toBe(
    selectSessions(store.getState())[0].startedAt,
  );
  await until(async () =>
    expect(await standIn.records("sessions", token)).toMatchObject([
      { healthSynced: true },
    ]),
  );
  await launchApp();
  await returnToApp();
  await pass(1000);
  expect(health.writes).toBe(1);
});

test("earlier, uncounted, abandoned and sound sessions aren't written", async () => {
  const { store } = await launchSignedIn();
  await reset(80);
  expect(health.asked).toEqual([]);
  await turnOn();
  await reset(20);
  await tap("Breathe", "tab");
  await tap("Start");
  await tap("End");
  await tap("Sounds", "tab");
  await tap(/^Gentle rain,/);
  await see("Saved offline");
  await pass(90_000);
  await tap("Pause");
  await until(() => expect(selectSessions(store.getState())).toHaveLength(3));
  await nothingDue(store);
  expect(health.writes).toBe(0);
});

test("a failed write is told and retried, and only by the device that held the session", async () => {
  const { store, token } = await launchSignedIn();
  await turnOn();
  health.failure = "IO_EXCEPTION";
  await reset(80);
  await until(() =>
    expect(store.getState().status.notices.join()).toMatch(
      /minutes didn't reach/,
    ),
  );
  await until(async () =>
    expect(await standIn.records("sessions", token)).toHaveLength(1),
  );

  health.failure = null;
  const [session] = await standIn.records("sessions", token);
  const elsewhere = { ...session, id: randomUUID() };
  await standIn.call("PUT", "/sessions", {
    token,
    data: { records: [elsewhere] },
  });
  const again = await launchApp();
  await until(() => expect(selectSessions(again.getState())).toHaveLength(2));
  await nothingDue(again);
  expect(health.records).toMatchObject([{ key: session.id }]);
});

test("a session cut off by a kill is written at the next launch", async () => {
  await launchSignedIn();
  await turnOn();
  await tap("Breathe", "tab");
  await tap("Start");
  await pass(100_000);
  await launchApp();
  await until(() => expect(mindfulMinutes()).toEqual([expect.closeTo(1.6, 0)]));
});

test("a revoked permission turns the toggle off, with a banner that stays until it is dismissed", async () => {
  await launchSignedIn();
  await turnOn();
  health.permission = "denied";
  await returnToApp();
  await see(/^Health sync is off, because the permission .* was withdrawn/);
  await launchApp();
  await tap("Dismiss");
  await until(() =>
    expect(screen.queryByText(/^Health sync is off/)).not.toBeOnTheScreen(),
  );
  await tap("Settings");
  await until(() => expect(toggle()).not.toBeChecked());
});

test("a refusal leaves it off and says how to allow it", async () => {
  health.answer = "denied";
  await launchSignedIn();
  await tap("Settings");
  await tap("Health sync", "switch");
  await see(/didn't give permission\. In /);
  expect(toggle()).not.toBeChecked();
});

test("one account's choice isn't another's, and a device with no store says so", async () => {
  await launchSignedIn();
  await turnOn();
  await launchSignedIn();
  await tap("Settings");
  await until(() => expect(toggle()).not.toBeChecked());

  health.available = false;
  await launchApp();
  await tap("Settings");
  await see(/isn't available on this device$/);
  expect(
    screen.queryByRole("switch", { name: "Health sync" }),
  ).not.toBeOnTheScreen();
});
