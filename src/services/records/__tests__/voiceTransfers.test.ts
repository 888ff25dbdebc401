import { ApiError } from "@/src/services/api/client";
import { moveClock } from "@/test/clock";
import { standIn } from "@/test/standIn";

import { downloadVoice, STALL_MS } from "../voices";
import { eventually, syncAll, twoDevices, withDevices } from "./devices";

withDevices();

const isUpload = (call) => /^PUT .*voice$/.test(call);
const voiceFiles = (method, { storage }) =>
  standIn.call(method, `/__stand-in/voice-files?userId=${storage.userId}`);

/** A device whose one note is on its way, over a connection that the test moves. */
async function uploading() {
  const [a] = await twoDevices();
  const { id } = await a.write("Spoken", await a.record());
  let upload;
  a.network = (call, send, options) =>
    isUpload(call)
      ? new Promise((resolve, reject) => {
          options.signal.addEventListener("abort", () =>
            reject(new ApiError("unreachable", "No reply.", null)),
          );
          upload = { ...options, finish: () => resolve(send()) };
        })
      : send();
  a.outbox.setOnline(true);
  await eventually(() => expect(upload).toBeDefined());
  return { a, id, upload };
}

test("an upload finishes while its bytes move, and no text waits behind it", async () => {
  const { a, id, upload } = await uploading();
  const other = await a.write("Text");
  await a.edit(id, "Spoken, edited");
  expect(await a.outbox.refresh()).toBe(true);
  expect(await a.bodiesOnServer()).toEqual(["Spoken, edited", "Text"]);
  expect(a.row(other.id).syncState).toBe("synced");

  for (let minutes = 0; minutes < 6; minutes++) {
    await moveClock(60_000);
    upload.onUploadProgress();
  }
  expect(upload.timeout).toBe(0);
  expect(a.row(id)).toMatchObject({ syncState: "local", tries: 0 });
  upload.finish();
  await eventually(() => expect(a.row(id).syncState).toBe("synced"));
  expect(a.calls.filter(isUpload)).toHaveLength(1);
});

test("an upload that stalls is given up, and tried again by itself", async () => {
  const { a, id } = await uploading();
  a.network = (_call, send) => send();
  await moveClock(STALL_MS);
  await eventually(() => expect(a.row(id).tries).toBe(1));
  await eventually(() => expect(a.row(id).syncState).toBe("synced"), 500);
});

test("a refused note stays, says why, and isn't uploaded again with every save", async () => {
  const [a] = await twoDevices();
  const { id, voicePath } = await a.write("Spoken", await a.record());
  a.network = (call, send) =>
    isUpload(call)
      ? Promise.reject(new ApiError("storage_full", "No room.", 507))
      : send();
  a.outbox.setOnline(true);
  await a.outbox.syncNow();
  await a.checkIn();
  await a.outbox.refresh();
  expect(a.calls.filter(isUpload)).toHaveLength(1);
  expect(a.events.refused).toHaveBeenLastCalledWith("No room.");
  expect(a.row(id).syncState).toBe("failed");
  expect(await a.storage.voices.names()).toEqual([voicePath]);
});

async function manyNotes() {
  const [a, b] = await twoDevices();
  const notes: any[] = [];
  for (let day = 1; day <= 23; day++) {
    const createdAt = new Date(2026, 0, day).toISOString();
    notes.push(
      await a.write("Spoken", { ...(await a.record(day)), createdAt }),
    );
  }
  await syncAll(a, b);
  return { a, b, notes, oldest: notes[0] };
}

test("a new device fetches the latest 20 notes, and another when it is played", async () => {
  const { b, notes, oldest } = await manyNotes();
  expect((await b.storage.voices.names()).sort()).toEqual(
    notes
      .slice(-20)
      .map(({ voicePath }) => voicePath)
      .sort(),
  );
  await downloadVoice(b.outbox.link, oldest.id, oldest.voicePath);
  expect((await b.storage.voices.read(oldest.voicePath)).at(-1)).toBe(1);
});

test("a conflict copy gets its own note, even when no device held it", async () => {
  const { a, b, oldest } = await manyNotes();
  await a.storage.voices.remove(oldest.voicePath);
  await a.edit(oldest.id, "From A");
  await b.edit(oldest.id, "From B");
  await syncAll(a, b);
  expect(a.reflections.filter(({ copyOf }) => copyOf)).toMatchObject([
    { body: "From B", voiceStored: true },
  ]);
  for (const { events } of [a, b])
    expect(events.conflict.mock.calls).toEqual([["copied"]]);
});

test("a note that the server lost is uploaded again before its rows are confirmed", async () => {
  const [a] = await twoDevices();
  await a.write("Spoken", await a.record());
  a.outbox.setOnline(true);
  await a.outbox.syncNow();
  await voiceFiles("DELETE", a);
  expect(await a.outbox.confirmSynced()).toBe(true);
  expect(await voiceFiles("GET", a)).toHaveLength(1);
  expect(await a.storage.removeSynced()).toBe(0);
});

test("a lost note that can't be uploaded stays on the device through a sign-out", async () => {
  const [a] = await twoDevices();
  const { id, voicePath } = await a.write("Spoken", await a.record());
  await a.sync();
  await voiceFiles("DELETE", a);
  await standIn.fault({
    mode: "fail",
    method: "PUT",
    path: `/reflections/${id}/voice`,
  });
  await a.sync();
  expect(await a.storage.removeSynced()).toBe(1);
  expect(await a.storage.voices.names()).toEqual([voicePath]);
});
