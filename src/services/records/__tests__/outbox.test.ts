import { setTimeout as realSleep } from "node:timers/promises";

import { writeSession } from "@/src/services/records/recordWrites";
import { standIn } from "@/test/standIn";

import { eventually, syncAll, twoDevices, withDevices } from "./devices";

withDevices();

const uploads = (device) =>
  device.calls.filter((call) => call === "PUT /moods").length;

test("sessions, moods and reflections go from local to synced, and a new device gets everything", async () => {
  const [a, b] = await twoDevices();
  const { id } = await a.write("Hello", await a.record(7));
  for (let made = 0; made < 205; made++) await a.checkIn();
  await writeSession(a.storage, {
    id,
    userId: a.storage.userId,
    kind: "breathe",
    startedAt: "2027-01-01T08:00:00Z",
    localDate: "2027-01-01",
    durationS: 76,
    completed: true,
  } as any);
  expect(a.row(id).syncState).toBe("local");

  await a.sync();
  await b.sync();
  for (const { storage } of [a, b]) {
    const states = Object.values(storage.tables).flatMap((table) =>
      table.all().map(({ syncState }) => syncState),
    );
    expect(states).toEqual(Array(207).fill("synced"));
  }
  expect((await b.storage.voices.read(b.reflections[0].voicePath)).at(-1)).toBe(
    7,
  );
});

test("an autosave makes two calls, and a refresh then exchanges everything", async () => {
  const [a, b] = await twoDevices();
  const { id } = await a.write("First", await a.record());
  await a.checkIn();
  a.outbox.setOnline(true);
  await a.outbox.syncNow();
  await b.checkIn();
  await b.sync();

  a.calls = [];
  await a.edit(id, "Second");
  a.outbox.syncSoon();
  await a.outbox["running"];
  expect(a.row(id).syncState).toBe("synced");
  expect(a.calls).toEqual(["PUT /reflections", "GET /reflections"]);

  expect(await a.outbox.refresh()).toBe(true);
  expect(a.checkIns).toHaveLength(2);
});

test("three tries, 2 s and 8 s apart, end in failed, and it is then sent again by itself", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn();
  await standIn.fault({ mode: "fail", method: "PUT" });
  a.outbox.setOnline(true);
  await a.outbox.syncNow();

  for (const [tries, backoffMs] of [
    [1, 2000],
    [2, 8000],
  ]) {
    await eventually(() =>
      expect(a.row(id)).toMatchObject({ syncState: "local", tries }),
    );
    // The wait begins when the whole round has ended, and a call in flight has a timer too.
    await eventually(() => expect(a.outbox["backoff"]).toBeDefined());
    a.outbox.syncSoon();
    await jest.advanceTimersByTimeAsync(backoffMs - 1);
    expect(uploads(a)).toBe(tries);
    await jest.advanceTimersByTimeAsync(1);
    expect(uploads(a)).toBe(tries + 1);
  }
  await eventually(() => expect(a.row(id).syncState).toBe("failed"));

  await standIn.fault({ mode: "none" });
  await eventually(() => expect(a.row(id).syncState).toBe("synced"), 1000);
});

test("a call that takes 15 s is given up, and uses one try", async () => {
  const [a] = await twoDevices();
  await a.sync();
  const id = await a.checkIn();
  await standIn.fault({ mode: "delay", method: "PUT", ms: 600_000 });
  const start = Date.now();
  a.outbox.setOnline(true);
  // `moveClock` would wait for the call.
  while (a.row(id).tries === 0) {
    await realSleep(10);
    await jest.advanceTimersByTimeAsync(250);
  }
  expect(Date.now() - start).toBeGreaterThanOrEqual(15_000);
  expect(a.row(id)).toMatchObject({ syncState: "local", tries: 1 });
});

test("being offline uses no tries, even when the connection drops mid-call", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn();
  await a.outbox.syncNow();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(a.calls).toEqual([]);

  a.network = async () => {
    a.outbox.setOnline(false);
    throw new Error("Network Error");
  };
  await a.sync();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(a.row(id)).toMatchObject({ syncState: "local", tries: 0 });

  a.network = (_call, send) => send();
  a.outbox.setOnline(true);
  await eventually(() => expect(a.row(id).syncState).toBe("synced"));
});

test("the server saves but the reply is lost: one record", async () => {
  const [a, b] = await twoDevices();
  const { id } = await a.write("Once");
  await standIn.fault({ mode: "lose-reply", method: "PUT", times: 1 });
  await a.sync();
  expect(await a.bodiesOnServer()).toEqual(["Once"]);

  await syncAll(a, b);
  expect(a.row(id).syncState).toBe("synced");
  expect([a.bodies, b.bodies, await a.bodiesOnServer()]).toEqual(
    Array(3).fill(["Once"]),
  );
});

test("an edit after a lost reply replaces the text, and makes no copy", async () => {
  const [a] = await twoDevices();
  const { id } = await a.write("First");
  await standIn.fault({ mode: "lose-reply", method: "PUT" });
  await a.sync();
  await standIn.fault({ mode: "none" });
  await a.edit(id, "Second");
  await a.sync();
  expect(await a.bodiesOnServer()).toEqual(["Second"]);
});

test("a record edited while its upload is in flight: the newer text ends up on the server", async () => {
  const [a] = await twoDevices();
  const { id } = await a.write("Older");
  a.network = async (call, send) => {
    const reply = await send();
    if (call === "PUT /reflections") await a.edit(id, "Newer");
    return reply;
  };
  await a.sync();
  expect(await a.bodiesOnServer()).toEqual(["Newer"]);
  expect(a.row(id)).toMatchObject({
    syncState: "synced",
    record: { body: "Newer" },
  });
});

test("one invalid record in a batch: the others sync, and it stays on the device as failed", async () => {
  const [a] = await twoDevices();
  const written = [
    await a.write("One"),
    await a.write("Two"),
    await a.write("Three"),
  ];
  a.network = (call, send, options) => {
    if (call === "PUT /reflections")
      options.data.records = options.data.records.map((record) =>
        record.body === "Two" ? { ...record, mood: 9 } : record,
      );
    return send();
  };
  await a.sync();
  expect(await a.bodiesOnServer()).toEqual(["One", "Three"]);
  expect(written.map(({ id }) => a.row(id).syncState)).toEqual([
    "synced",
    "failed",
    "synced",
  ]);
});

test("a reflection is unsent until its voice note is on the server, and a failed upload keeps the file", async () => {
  const [a] = await twoDevices();
  const { id, voicePath } = await a.write("Spoken", await a.record());
  await standIn.fault({ mode: "fail", path: `/reflections/${id}/voice` });
  for (let tries = 0; tries < 3; tries++) await a.sync();
  expect(await a.bodiesOnServer()).toEqual(["Spoken"]);
  expect(a.row(id).syncState).toBe("failed");
  expect(await a.storage.voices.names()).toEqual([voicePath]);

  await standIn.fault({ mode: "none" });
  await a.outbox.retryFailed();
  await a.sync();
  expect(a.row(id)).toMatchObject({
    syncState: "synced",
    record: { voiceStored: true },
  });
});

test("long reflections go up in batches small enough for a weak connection", async () => {
  const [a] = await twoDevices();
  for (let made = 0; made < 60; made++) await a.write("x".repeat(10_000));
  const sizes: number[] = [];
  a.network = (call, send, options) => {
    if (call === "PUT /reflections")
      sizes.push(JSON.stringify(options.data).length);
    return send();
  };
  await a.sync();
  expect(Math.max(...sizes)).toBeLessThan(260_000);
  expect(await a.bodiesOnServer()).toHaveLength(60);
});
