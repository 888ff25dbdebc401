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
