import { writeReflection } from "@/src/services/records/recordWrites";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";
import { files } from "@/test/__mocks__/expo-file-system";
import { standIn } from "@/test/standIn";

import {
  Device,
  eventually,
  syncAll,
  twoDevices,
  withDevices,
} from "./devices";

withDevices();

const never = () => new Promise(() => {});

/** Awaits `work`, moving the clock on for as long as it takes. */
async function inTime(work) {
  const settled = jest.fn();
  work.then(settled, settled);
  await eventually(() => expect(settled).toHaveBeenCalled(), 500);
  return work;
}

/** A device with a good row and one that is about to go bad, both synced. */
async function twoRows() {
  const [a, b] = await twoDevices();
  const good = await a.write("Good");
  const bad = await a.write("Bad");
  await syncAll(a, b);
  return { a, b, good, bad, key: `reflections:${bad.id}` };
}

describe.each([
  [
    "corrupt",
    (device, key) => device.disk.set(key, '{"format":1,"value":{"rec'),
  ],
  [
    "from a later version",
    (device, key) => device.disk.set(key, '{"format":2,"value":{}}'),
  ],
  ["unreadable", (device, key) => device.disk.set(key, "x".repeat(3_000_000))],
  ["slow", (_device, key) => (disk.onRead = (read) => read === key && never())],
])("a row that is %s", (what, spoil) => {
  test("isn't overwritten, is reported, and holds up no other row, save, pull or sign-out", async () => {
    const { a, b, good, bad, key } = await twoRows();
    await b.edit(bad.id, "Bad, edited");
    await b.write("From B");
    await b.sync();
    spoil(a, key);
    const stored = a.disk.get(key);

    const device = await inTime(a.restarted());
    expect(device.bodies).toEqual(["Good"]);
    expect(device.unreadable).toHaveBeenCalled();

    await expect(
      inTime(writeReflection(device.storage, bad, { ...bad, body: "Over it" })),
    ).rejects.toThrow(
      ["slow", "unreadable"].includes(what)
        ? "isn't answering"
        : "left as it is",
    );
    await device.edit(good.id, "Good, edited");
    await inTime(device.sync());
    expect(device.bodies).toEqual(["From B", "Good, edited"]);

    await inTime(device.storage.removeSynced());
    expect([...device.disk]).toEqual([[key, stored]]);
  });
});

test("a slow row appears when it comes", async () => {
  const { a, key } = await twoRows();
  let release;
  const held = new Promise((done) => (release = done));
  disk.onRead = (read) => read === key && held;
  const device = await inTime(a.restarted());
  release();
  await eventually(() => expect(device.bodies).toEqual(["Bad", "Good"]));
});

test("a change that came while its row couldn't be read is pulled again", async () => {
  const { a, b, bad, key } = await twoRows();
  await b.edit(bad.id, "Edited");
  await b.sync();
  disk.onRead = (read) =>
    read === key && Promise.reject(new Error("I/O error"));
  await a.sync();
  disk.onRead = null;
  await a.sync();
  expect(a.bodies).toEqual(["Edited", "Good"]);
});

test("a slow document doesn't hang a save, and a corrupt cursor only costs a full pull", async () => {
  const { a, b } = await twoRows();
  await b.write("From B");
  await b.sync();
  a.disk.set("cursor:reflections", "{");
  disk.onRead = (read) => read === "writer" && never();
  const device = await a.restarted();
  await inTime(device.write("Saved"));
  await device.sync();
  expect(device.bodies).toEqual(["Bad", "From B", "Good", "Saved"]);
  expect(await device.bodiesOnServer()).toEqual(device.bodies);
});

test("with storage full, a save says so, and a pull skips nothing", async () => {
  const { a, b, good } = await twoRows();
  await b.write("From B");
  await b.sync();
  disk.full = true;
  await expect(a.edit(good.id, "No room")).rejects.toThrow(
    "storage may be full",
  );
  await a.sync();
  expect(a.bodies).toEqual(["Bad", "Good"]);

  disk.full = false;
  await a.sync();
  expect(a.bodies).toEqual(["Bad", "From B", "Good"]);
});

test("a sign-out keeps the unsent records and their notes, and nothing else", async () => {
  const [a] = await twoDevices();
  await a.write("Synced", await a.record());
  await a.checkIn();
  await a.sync();
  const spoken = await a.write("Only its text is sent", await a.record());
  await standIn.fault({
    mode: "fail",
    path: `/reflections/${spoken.id}/voice`,
  });
  await a.sync();
  const mood = await a.checkIn();

  expect(await a.storage.removeSynced()).toBe(2);
  expect([...a.disk.keys()].sort()).toEqual([
    `moods:${mood}`,
    `reflections:${spoken.id}`,
  ]);
  expect(await a.storage.voices.names()).toEqual([spoken.voicePath]);
});

test("writes that race an erase leave nothing behind", async () => {
  const { a, good } = await twoRows();
  files.set(
    `file:///documents/voice/${a.name}/cut-short.m4a.part`,
    Uint8Array.of(1),
  );
  const writes = () => [
    a.edit(good.id, "Late"),
    a.checkIn(),
    a.record(),
    a.storage.documents.write("draft:1", "Late"),
  ];
  await Promise.all([...writes(), a.storage.erase(), ...writes()]);
  await Promise.all(writes());
  expect([a.disk.size, files.size]).toEqual([0, 0]);
});

describe("two tabs on one disk", () => {
  test("an edit of what the other tab has changed is saved as a copy", async () => {
    const { a, good } = await twoRows();
    const other = new Device(a.member, a.name);
    await other.storage.load();
    await a.edit(good.id, "In one");
    await other.edit(good.id, "In two");
    expect((await a.restarted()).bodies).toEqual(["Bad", "In one", "In two"]);
  });

  test("a row that the other tab synced isn't sent for ever", async () => {
    const [a] = await twoDevices();
    const id = await a.checkIn();
    const other = new Device(a.member, a.name);
    await other.sync();
    await a.sync();
    expect(a.row(id).syncState).toBe("synced");
  });

  test("a page that lands after the other tab's sign-out leaves no cursor that skips records", async () => {
    const { a, b } = await twoRows();
    await b.write("From B");
    await b.sync();
    const other = new Device(a.member, a.name);
    a.network = async (call, send) => {
      const page = await send();
      if (call === "GET /reflections") {
        a.network = (_call, next) => next();
        await other.storage.removeSynced();
      }
      return page;
    };
    await a.sync();

    const next = await a.restarted();
    await next.sync();
    expect(next.bodies).toEqual(["Bad", "From B", "Good"]);
  });
});
