import Constants from "expo-constants";

import { ApiError } from "@/src/services/api/client";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { moveClock } from "@/test/clock";
import { standIn } from "@/test/standIn";

import { hasFetchedAll } from "../pullState";
import {
  backUp,
  eventually,
  restore,
  syncAll,
  twoDevices,
  withDevices,
} from "./devices";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.0.0" } }));

withDevices();

const direct = (_call, send) => send();

test.each([
  [
    "launch",
    async (device) => (await device.restarted()).outbox.setOnline(true),
  ],
  [
    "reconnection",
    async ({ outbox }) =>
      [false, true].map((online) => outbox.setOnline(online)),
  ],
  [
    "good round",
    (device) => device.checkIn().then(() => device.outbox.syncSoon()),
  ],
])(
  "a failed record and a failed deletion go again at the next %s",
  async (_when, happen) => {
    const [a] = await twoDevices();
    const doomed = await a.write("Doomed");
    await a.sync();
    await a.delete(doomed.id);
    const { id } = await a.write("New");
    await standIn.fault({ mode: "fail" });
    a.outbox.setOnline(true);
    await eventually(() => {
      expect([id, doomed.id].map((each) => a.row(each).syncState)).toEqual([
        "failed",
        "failed",
      ]);
      expect(a.outbox["running"]).toBeNull();
    }, 500);

    await standIn.fault({ mode: "none" });
    await happen(a);
    await eventually(async () =>
      expect(await a.bodiesOnServer()).toEqual(["New"]),
    );
  },
);

test("a refresh during a backoff uses no try", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn();
  await standIn.fault({ mode: "fail" });
  a.outbox.setOnline(true);
  for (let count = 0; count < 4; count++)
    expect(await a.outbox.refresh()).toBe(false);
  expect(a.row(id)).toMatchObject({ syncState: "local", tries: 1 });
});

test("a record that can't be read is reported, passed over, and fetched again after an update", async () => {
  const [a, b] = await twoDevices();
  await a.write("Strange");
  await a.write("Plain");
  await a.sync();
  b.network = async (_call, send) => {
    const reply = await send();
    for (const record of reply.records)
      if (record.body === "Strange") record.mood = 9;
    return reply;
  };
  await b.sync();
  expect(b.bodies).toEqual(["Plain"]);
  expect(b.events.passedOver).toHaveBeenCalled();

  const same = await b.restarted();
  await same.sync();
  expect(same.bodies).toEqual(["Plain"]);

  Constants.expoConfig!.version = "1.1.0";
  const updated = await same.restarted();
  await updated.sync();
  expect(updated.bodies).toEqual(["Plain", "Strange"]);
  expect(updated.events.passedOver).not.toHaveBeenCalled();
});

test("a first fetch that is cut short is still unfinished at the next launch", async () => {
  const [a, b] = await twoDevices();
  for (let made = 0; made < 205; made++) await a.checkIn();
  await a.sync();
  b.network = (call, send, options) =>
    call === "GET /moods" && options.params.cursor
      ? Promise.reject(new Error("Cut"))
      : send();
  await b.sync();
  const next = await b.restarted();
  expect([next.checkIns.length, await hasFetchedAll(next.storage)]).toEqual([
    200,
    false,
  ]);
  await next.sync();
  expect([next.checkIns.length, await hasFetchedAll(next.storage)]).toEqual([
    205,
    true,
  ]);
});

test("past the quota the member is told why and the record stays, while deletions and pulls go on", async () => {
  const [a, b] = await twoDevices();
  const old = await a.write("Old");
  await a.sync();
  await b.write("From B");
  await b.sync();
  const { id } = await a.write("Too much");
  await a.delete(old.id);
  a.network = (call, send, options) =>
    call === "PUT /reflections" && options.data.records.some(({ body }) => body)
      ? Promise.reject(
          new ApiError("quota_exceeded", "Your account is full.", 413),
        )
      : send();
  await a.sync();
  expect(a.events.refused).toHaveBeenLastCalledWith("Your account is full.");
  expect(a.row(id).syncState).toBe("failed");
  expect([a.bodies, await a.bodiesOnServer()]).toEqual([
    ["From B", "Too much"],
    ["From B"],
  ]);

  a.network = direct;
  await a.sync();
  expect(a.row(id).syncState).toBe("synced");
  expect(a.events.refused).toHaveBeenLastCalledWith(null);
});

test("past the rate limit the member is told why, no try is used, and the app waits as long as asked", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn();
  a.network = () =>
    Promise.reject(
      new ApiError("rate_limited", "Too many calls.", 429, 100_000),
    );
  a.outbox.setOnline(true);
  await a.outbox.syncNow();
  expect(a.events.refused).toHaveBeenLastCalledWith("Too many calls.");

  a.network = direct;
  a.outbox.syncSoon();
  await moveClock(99_000);
  expect(a.row(id)).toMatchObject({ syncState: "local", tries: 0 });
  await moveClock(1000);
  await eventually(() => expect(a.row(id).syncState).toBe("synced"));
});

describe("rows are confirmed", () => {
  test("only by a round that has just got through", async () => {
    const [a] = await twoDevices();
    await backUp();
    await a.write("Since the backup");
    await a.sync();
    expect(await a.outbox.confirmSynced()).toBe(false);

    await standIn.fault({ mode: "fail" });
    a.outbox.setOnline(true);
    expect(await a.outbox.confirmSynced()).toBe(false);

    await restore();
    await standIn.fault({ mode: "none" });
    expect(await a.outbox.confirmSynced()).toBe(true);
    expect(await a.bodiesOnServer()).toEqual(["Since the backup"]);
  });

  test("not while one couldn't be read, and that one still reaches a restored server", async () => {
    const [a] = await twoDevices();
    await backUp();
    const { id } = await a.write("Since the backup");
    await a.sync();
    await restore();
    disk.onRead = (key) =>
      key.endsWith(id) && Promise.reject(new Error("I/O error"));
    const unlucky = await a.restarted();
    disk.onRead = null;
    unlucky.outbox.setOnline(true);
    expect(await unlucky.outbox.confirmSynced()).toBe(false);

    await syncAll(await unlucky.restarted());
    expect(await a.bodiesOnServer()).toEqual(["Since the backup"]);
  });
});
