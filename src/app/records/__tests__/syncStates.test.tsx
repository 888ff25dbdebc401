import { randomUUID } from "node:crypto";

import { act, screen } from "@testing-library/react-native";
import axios from "axios";

import { BADGES } from "@/src/constants/badges";
import { DAY_MS, localDateOf } from "@/src/lib/calendar";
import { utcOffsetAt } from "@/src/lib/records/localTime";
import {
  selectMoods,
  selectReflectionRows,
} from "@/src/store/records/selectors";
import { deleteMood, saveReflection } from "@/src/store/records/thunks";
import {
  launchApp,
  launchSignedIn,
  pass,
  see,
  tap,
  until,
  withApp,
} from "@/test/app";
import { setAppState } from "@/test/device";
import { put } from "@/test/journal";
import { standIn } from "@/test/standIn";

import { checkIn, goOnline, synced } from "@/test/account";

withApp();

async function memberWithStreak(days) {
  const member = await standIn.signIn();
  const moods = Array.from({ length: days }, (_, ago) => {
    const at = new Date(Date.now() - ago * DAY_MS);
    return {
      id: randomUUID(),
      mood: 3,
      createdAt: at.toISOString(),
      localDate: localDateOf(at),
    };
  });
  await put(member, "moods", moods);
  return member;
}

test("a new device claims no streak of 0 while the server fails, and keeps trying", async () => {
  const member = await memberWithStreak(2);
  await standIn.fault({ mode: "fail" });
  await launchSignedIn(member);
  await pass(14_000);
  await see("Your streak didn't load");
  expect(screen.queryByText(/^Streak/)).not.toBeOnTheScreen();

  await standIn.fault({ mode: "none" });
  await pass(8000);
  await see("Streak: 2 days");
});

test("Retry fetches at once, and a device that has fetched knows its streak offline", async () => {
  const member = await standIn.signIn();
  await standIn.fault({ mode: "fail" });
  await launchSignedIn(member);
  await see("Your streak didn't load");
  await standIn.fault({ mode: "none" });
  await tap("Retry loading your streak");
  await until(() => screen.getByText("Streak: 0 days"), { stepMs: 0 });

  await goOnline(false);
  await launchApp();
  expect(await see("Streak: 0 days")).toBeOnTheScreen();
});

test("a check-in on a clock two months ahead doesn't spoil the streak", async () => {
  const { store } = await launchSignedIn(await memberWithStreak(10));
  await until(() => expect(selectMoods(store.getState())).toHaveLength(10));
  await goOnline(false);
  const now = Date.now();
  jest.setSystemTime(now + 60 * DAY_MS);
  await checkIn(store, "Wrong clock");

  jest.setSystemTime(now);
  await act(async () => setAppState("active"));
  await see("Streak: 10 days");
  await goOnline(true);
  await synced(store);

  const again = await launchApp();
  jest.setSystemTime(now + DAY_MS);
  await checkIn(again, "Tomorrow");
  expect(await see("Streak: 11 days")).toBeOnTheScreen();
});

test("deleting check-ins takes back no streak or badge", async () => {
  const { store } = await launchSignedIn(await memberWithStreak(3));
  await until(() => expect(selectMoods(store.getState())).toHaveLength(3));
  for (const mood of selectMoods(store.getState()))
    await act(() => store.dispatch(deleteMood(mood)));
  await synced(store);
  const again = await launchApp();
  await synced(again);
  expect(selectMoods(again.getState())).toEqual([]);
  expect(again.getState().progress).toMatchObject({
    streak: { current: 3 },
    badges: [{ code: "streak_3" }],
  });
});

test("with a history, two check-ins that a failing server doesn't take are shown as failed, with Retry", async () => {
  const { store } = await launchSignedIn(await memberWithStreak(40));
  await until(() => expect(selectMoods(store.getState())).toHaveLength(40));
  await goOnline(false);
  await checkIn(store, "One");
  await checkIn(store, "Two");
  await standIn.fault({ mode: "fail" });
  await goOnline(true);
  await until(() => screen.getByText(/2 entries failed to sync/), {
    stepMs: 500,
  });

  await standIn.fault({ mode: "none" });
  await tap("Retry sync");
  await synced(store);
});

test("while the first badge request fails, no old badge is announced, and afterwards a new one is", async () => {
  const member = await memberWithStreak(29);
  const earned = [{ code: "streak_3", earnedAt: "2026-01-01T08:00:00.000Z" }];
  await put(member, "badges", earned);
  await standIn.fault({ mode: "fail", path: "/badges" });
  const { store } = await launchSignedIn(member);
  await see("Streak: 29 days");
  const at = new Date().toISOString();
  const reflection: any = {
    id: randomUUID(),
    body: "Unsent",
    voicePath: null,
    createdAt: at,
    updatedAt: at,
  };
  await act(() => store.dispatch(saveReflection(null, reflection)));
  expect(store.getState().status.notices).toEqual([]);

  await standIn.fault({ mode: "none" });
  await until(
    () => expect(store.getState().progress.badges[0]).toEqual(earned[0]),
    { stepMs: 500 },
  );
  expect(store.getState().status.notices).toEqual([]);

  await checkIn(store, "The thirtieth");
  expect(store.getState().status.notices).toEqual([
    `Badge earned: ${BADGES.checkins_30.name}`,
  ]);
});

test("an autosave makes two calls, and new records keep the device's UTC offset", async () => {
  const { store } = await launchSignedIn(await memberWithStreak(3));
  await checkIn(store, "Here");
  await synced(store);
  await pass(1000);

  const request = jest.spyOn(axios, "request");
  const at = new Date().toISOString();
  const reflection: any = {
    id: randomUUID(),
    body: "Typed",
    voicePath: null,
    createdAt: at,
    updatedAt: at,
  };
  await act(() => store.dispatch(saveReflection(null, reflection)));
  const offsets = [
    selectMoods(store.getState()).find(({ note }) => note === "Here")!
      .utcOffsetMin,
    selectReflectionRows(store.getState())[0].record.utcOffsetMin,
  ];
  await synced(store);
  await pass(1000);
  expect(
    request.mock.calls.map(([{ method, url }]) => `${method} ${url}`),
  ).toEqual(["PUT /reflections", "GET /reflections"]);
  request.mockRestore();
  expect(offsets).toEqual([utcOffsetAt(new Date()), utcOffsetAt(new Date())]);
});

test("the member is told of a conflict copy", async () => {
  const member = await standIn.signIn();
  const at = new Date().toISOString();
  const original = {
    id: randomUUID(),
    body: "Original",
    createdAt: at,
    updatedAt: at,
  };
  await put(member, "reflections", [{ ...original, revision: { other: 1 } }]);
  const { store } = await launchSignedIn(member);
  await until(() =>
    expect(selectReflectionRows(store.getState())).toHaveLength(1),
  );
  await goOnline(false);
  const [{ record }] = selectReflectionRows(store.getState());
  await act(() =>
    store.dispatch(saveReflection(record, { ...record, body: "Here" })),
  );
  await put(member, "reflections", [
    { ...original, body: "There", revision: { other: 2 } },
  ]);
  await goOnline(true);
  expect(await see(/changed on two devices/)).toBeOnTheScreen();
});

test("the member is told why the server refuses an entry, until it takes it", async () => {
  const { store } = await launchSignedIn();
  await standIn.fault({
    mode: "fail",
    method: "PUT",
    path: "/moods",
    refusal: [413, "quota_exceeded", "Your account is full."],
  });
  await checkIn(store, "Too much");
  await see(
    "1 entry failed to sync. Your account is full. Nothing is lost from this device.",
  );
  await standIn.fault({ mode: "none" });
  await tap("Retry sync");
  await synced(store);
  expect(screen.queryByText(/account is full/)).not.toBeOnTheScreen();
});
