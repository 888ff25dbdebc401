import { randomUUID } from "node:crypto";

import {
  hasDeletionMark,
  setDeletionMark,
} from "@/src/services/account/deletionMark";
import { openAccountStorage } from "@/src/services/storage/accountStorage";
import {
  countEntries,
  moveEntries,
} from "@/src/services/records/strandedAccount";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";

import { Device, syncAll, twoDevices, withDevices } from "./devices";

withDevices();

async function stranded() {
  const id = randomUUID();
  const old = new Device({ user: { id } }, `account-${id}`);
  old.storage = openAccountStorage(id);
  await old.write("Spoken", await old.record(4));
  await old.write("Recorded elsewhere", { voicePath: "gone.m4a" });
  await old.checkIn({ note: "Calm" });
  await old.delete((await old.write("Deleted")).id);
  await old.storage.documents.write("draft:1", { body: "Draft" });
  await setDeletionMark(old.storage.documents, true);
  return { id, old };
}

test("rows, drafts and voice files move into the new account, even after a move that failed", async () => {
  const { id, old } = await stranded();
  const [a, b] = await twoDevices();
  disk.full = true;
  await expect(moveEntries(id, a.storage)).rejects.toThrow("may be full");
  disk.full = false;
  expect(await countEntries(id)).toBe(4);

  await moveEntries(id, a.storage);
  expect([old.disk.size, await old.storage.voices.names()]).toEqual([0, []]);
  expect(a.disk.get("draft:1")).toContain("Draft");
  expect(await hasDeletionMark(a.storage.documents)).toBe(false);
  await syncAll(a, b);
  expect(b.checkIns).toMatchObject([{ note: "Calm" }]);
  expect(b.bodies).toEqual(["Recorded elsewhere", "Spoken"]);
  const names = b.reflections.flatMap(({ voicePath }) => voicePath ?? []);
  expect(names).toHaveLength(1);
  expect((await b.storage.voices.read(names[0])).at(-1)).toBe(4);
});

test("with a row that can't be read, the rest moves and nothing is erased", async () => {
  const { id, old } = await stranded();
  const [a] = await twoDevices();
  old.disk.set("moods:1", "{");
  await expect(moveEntries(id, a.storage)).rejects.toThrow("left as it is");
  expect([a.bodies.length, old.disk.get("moods:1")]).toEqual([2, "{"]);
});

describe.each(["one after the other", "both offline"])(
  "entries brought from two devices, %s, meet as in a pull",
  (how) => {
    /** Strands both devices, and brings their entries into one new account in the order given. */
    async function bring(...old) {
      const devices = await twoDevices();
      const conflicts: string[] = [];
      for (const [index, device] of devices.entries()) {
        if (how !== "both offline") await syncAll(...devices);
        conflicts.push(
          ...(await moveEntries(await old[index].strand(), device.storage)),
        );
      }
      await syncAll(...devices);
      const [first] = devices;
      const marks = {};
      for (const { body, voicePath } of first.reflections)
        marks[body] =
          voicePath && (await first.storage.voices.read(voicePath)).at(-1);
      return { marks, conflicts, checkIns: first.checkIns };
    }

    test.each(["stale", "newer"])(
      "newer text, voice notes and deletions win when the %s device is first",
      async (first) => {
        const [stale, newer] = await twoDevices();
        const edited = await newer.write("Old", await newer.record(1));
        const doomed = await newer.write("Doomed");
        const [kept, dropped] = [
          await newer.checkIn({ note: "Old" }),
          await newer.checkIn(),
        ];
        await syncAll(newer, stale);
        await newer.edit(edited.id, "New", await newer.record(2));
        await newer.delete(doomed.id);
        await newer.editCheckIn(kept, { note: "New" });
        await newer.delete(dropped);

        expect(
          await (first === "stale" ? bring(stale, newer) : bring(newer, stale)),
        ).toEqual({
          marks: { New: 2 },
          checkIns: [expect.objectContaining({ note: "New", otherNotes: [] })],
          conflicts: [],
        });
      },
    );

    test.each([
      ["first", "Spoken"],
      ["first", "Edited"],
      ["second", "Spoken"],
      ["second", "Edited"],
    ])(
      "a recording survives when the device that lacks it is %s, with the text %s",
      async (turn, body) => {
        const [has, lacks] = await twoDevices();
        const { id } = await has.write("Spoken", await has.record(1));
        await syncAll(has, lacks);
        await lacks.storage.voices.clear();
        await lacks.edit(id, body);
        const { marks } = await (turn === "first"
          ? bring(lacks, has)
          : bring(has, lacks));
        expect(marks).toEqual({ [body]: 1 });
      },
    );
  },
);

test("edits brought from two devices are both kept, and a move that is made again adds no second copy", async () => {
  const [one, other] = await twoDevices();
  const { id } = await one.write("Shared");
  await syncAll(one, other);
  await one.edit(id, "One");
  await other.edit(id, "Other");

  const [a] = await twoDevices();
  await moveEntries(await one.strand(), a.storage);
  expect([...(await moveEntries(await other.strand(), a.storage))]).toEqual([
    "copied",
  ]);
  await moveEntries(await other.strand(), a.storage);
  expect(a.bodies).toEqual(["One", "Other"]);
});
