import {
  writeMood,
  writeMoodDeletion,
  writeReflectionDeletion,
} from "@/src/services/records/recordWrites";
import { standIn } from "@/test/standIn";

import { syncAll, twoDevices, withDevices } from "./devices";

withDevices();

async function sharing() {
  const [a, b] = await twoDevices();
  const id = await a.checkIn({ note: "Original" });
  await syncAll(a, b);
  return { a, b, id };
}

test("two devices' edits of one check-in lose no note, count once, and are told of", async () => {
  const { a, b, id } = await sharing();
  await a.editCheckIn(id, { note: "From A", mood: 1, tags: ["work"] });
  await b.editCheckIn(id, { note: "From B", mood: 5, tags: ["sleep"] });
  await syncAll(a, b);
  const onServer = await standIn.records("moods", a.member.token);
  for (const checkIns of [a.checkIns, b.checkIns, onServer])
    expect(checkIns).toMatchObject([
      {
        id,
        mood: 5,
        tags: ["sleep", "work"],
        note: "From B",
        otherNotes: ["From A"],
      },
    ]);
  expect(b.events.conflict.mock.calls).toEqual([["combined"]]);
});

test("an edit between push and pull isn't lost", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn({ note: "Older" });
  a.network = async (call, send) => {
    const reply = await send();
    if (call === "PUT /moods") await a.editCheckIn(id, { note: "Newer" });
    return reply;
  };
  await a.sync();
  expect(await standIn.records("moods", a.member.token)).toMatchObject([
    { note: "Newer", otherNotes: [] },
  ]);
  expect(a.row(id)).toMatchObject({
    syncState: "synced",
    record: { note: "Newer" },
  });
  expect(a.events.conflict).not.toHaveBeenCalled();
});

test("an edit outlives a deletion, and the device that deleted it says so", async () => {
  const { a, b, id } = await sharing();
  await a.delete(id);
  await b.editCheckIn(id, { note: "Edited" });
  await syncAll(b, a);
  expect(a.checkIns).toMatchObject([{ note: "Edited" }]);
  expect(a.events.conflict.mock.calls).toEqual([["notDeleted"]]);
});

test("a form that was open while a pull changed its check-in neither deletes nor overwrites the new note", async () => {
  const { a, b, id } = await sharing();
  const [seen] = b.checkIns;
  await a.editCheckIn(id, { note: "Unseen" });
  await syncAll(a, b);
  expect(await writeMoodDeletion(b.storage, seen)).toBe(false);
  await writeMood(b.storage, { ...seen, note: "Mine" }, seen);
  expect(b.checkIns).toMatchObject([{ note: "Mine", otherNotes: ["Unseen"] }]);
});

test("deleting a reflection leaves a version that the member hasn't seen, with its voice note", async () => {
  const [a, b] = await twoDevices();
  const seen = await b.write("Seen");
  await syncAll(b, a);
  const { voicePath } = await a.edit(seen.id, "Unseen", await a.record());
  await syncAll(a, b);
  expect(await writeReflectionDeletion(b.storage, seen)).toBe(false);
  await syncAll(b, a);
  expect(await a.bodiesOnServer()).toEqual(["Unseen"]);
  expect(await b.storage.voices.names()).toEqual([voicePath]);
});

test("a deleted check-in leaves only its date, and not even that if the day hasn't come", async () => {
  const { a, b, id } = await sharing();
  const [{ localDate, userId }] = a.checkIns;
  const ahead = await a.checkIn({ localDate: "2999-01-01" });
  await a.sync();
  await a.delete(id);
  await a.delete(ahead);
  await syncAll(a, b);
  expect(b.row(id).record).toEqual({
    id,
    userId,
    localDate,
    deleted: true,
    revision: expect.anything(),
  });
  expect(b.row(ahead).record).toMatchObject({ deleted: true, localDate: null });
});

describe("a check-in that 0.1.0 pulled without its revision", () => {
  async function stripped() {
    const { b, id } = await sharing();
    const stored = JSON.parse(b.disk.get(`moods:${id}`)!);
    delete stored.value.record.revision;
    b.disk.set(`moods:${id}`, JSON.stringify(stored));
    return { b, id };
  }

  test("is fetched again after the update, so that it can be deleted", async () => {
    const { b, id } = await stripped();
    b.disk.delete("pull:moods");
    const updated = await b.restarted();
    await updated.sync();
    await updated.delete(id);
    await updated.sync();
    expect(updated.row(id)).toMatchObject({
      syncState: "synced",
      record: { deleted: true },
    });
    expect(updated.events.passedOver).not.toHaveBeenCalled();
  });

  test("in an old tab, after that fetch, can still be edited", async () => {
    const { b, id } = await stripped();
    const updated = await b.restarted();
    await updated.editCheckIn(id, { note: "Edited" });
    await updated.sync();
    expect(updated.row(id)).toMatchObject({
      syncState: "synced",
      record: { note: "Edited" },
    });
  });
});
