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

describe("A sets Great and erases the note, and B adds only a tag", () => {
  async function expectMerged(a, b) {
    await syncAll(b, a);
    for (const device of [a, b]) {
      expect(device.checkIns).toMatchObject([
        { mood: 5, tags: ["work"], note: "", otherNotes: [] },
      ]);
      expect(device.events.conflict).not.toHaveBeenCalled();
    }
  }

  test("before it has pulled, and through a restart and a failed send", async () => {
    const { a, b, id } = await sharing();
    await a.editCheckIn(id, { mood: 5, note: "" });
    await a.sync();
    await b.editCheckIn(id, { tags: ["work"] });
    const later = await b.restarted();
    await standIn.fault({ mode: "fail" });
    for (let tries = 0; tries < 3; tries++) await later.sync();
    expect(later.row(id).syncState).toBe("failed");
    await later.outbox.retryFailed();
    await standIn.fault({ mode: "none" });
    await expectMerged(a, later);
  });

  test("in a form that was open during the pull", async () => {
    const { a, b, id } = await sharing();
    const [opened] = b.checkIns;
    await a.editCheckIn(id, { mood: 5, note: "" });
    await syncAll(a, b);
    expect(
      await writeMood(b.storage, { ...opened, tags: ["work"] }, opened),
    ).toBeNull();
    await expectMerged(a, b);
  });

  test("when the note was B's own last edit, whose reply B never got", async () => {
    const { a, b, id } = await sharing();
    await b.editCheckIn(id, { note: "Second thoughts" });
    b.network = (_call, send) =>
      send().then(() => Promise.reject(new Error("Cut")));
    await b.sync();
    b.network = (_call, send) => send();
    await a.sync();
    await a.editCheckIn(id, { mood: 5, note: "" });
    await a.sync();
    await b.editCheckIn(id, { tags: ["work"] });
    await expectMerged(a, b);
  });
});

test("an edit of a check-in that was deleted elsewhere brings it back, and says so", async () => {
  const { a, b, id } = await sharing();
  await a.delete(id);
  await b.editCheckIn(id, { note: "Offline" });
  await syncAll(a, b);
  expect(b.events.conflict.mock.calls).toEqual([["restored"]]);

  const [opened] = b.checkIns;
  await a.delete(id);
  await syncAll(a, b);
  expect(await writeMood(b.storage, { ...opened, note: "Open" }, opened)).toBe(
    "restored",
  );
  await syncAll(b, a);
  expect(a.checkIns).toMatchObject([{ note: "Open" }]);
  expect(a.events.conflict).not.toHaveBeenCalled();
});

test("a new check-in that is saved twice is one check-in, as it was saved last", async () => {
  const [a] = await twoDevices();
  const id = await a.checkIn({ note: "First try" });
  await a.checkIn({ id, note: "Second try" });
  expect(a.checkIns).toMatchObject([{ note: "Second try", otherNotes: [] }]);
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
  expect(await writeMood(b.storage, { ...seen, note: "Mine" }, seen)).toBe(
    "combined",
  );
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

describe("a check-in that an earlier release pulled without its revision or offset", () => {
  async function stripped() {
    const [a] = await twoDevices();
    const id = await a.checkIn({ utcOffsetMin: -300 });
    for (const note of ["One", "Two"]) await a.editCheckIn(id, { note });
    await a.sync();
    a.rewrite(`moods:${id}`, ({ record }) => {
      delete record.revision;
      delete record.utcOffsetMin;
    });
    a.rewrite("pull:moods", (gaps) => delete gaps.shape);
    return { updated: await a.restarted(), id };
  }

  test("is fetched again, once, and can be deleted", async () => {
    const { updated, id } = await stripped();
    await updated.sync();
    expect(updated.checkIns).toMatchObject([{ utcOffsetMin: -300 }]);
    const cursors: unknown[] = [];
    updated.network = (call, send, options) => {
      if (call === "GET /moods") cursors.push(options.params.cursor);
      return send();
    };
    await updated.delete(id);
    await updated.sync();
    expect(updated.row(id)).toMatchObject({
      syncState: "synced",
      record: { deleted: true },
    });
    expect(cursors).not.toContain(null);
    expect(updated.events.passedOver).not.toHaveBeenCalled();
  });

  test("can be edited before that, and the edit isn't dropped as older", async () => {
    const { updated, id } = await stripped();
    await updated.editCheckIn(id, { note: "Edited" });
    await updated.editCheckIn(id, { tags: ["work"] });
    await updated.sync();
    expect(await standIn.records("moods", updated.member.token)).toMatchObject([
      { note: "Edited", otherNotes: [], tags: ["work"], utcOffsetMin: -300 },
    ]);
    expect(updated.row(id).syncState).toBe("synced");
    expect(updated.events.conflict).not.toHaveBeenCalled();
  });
});
