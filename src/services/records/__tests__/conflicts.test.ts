import { writeReflection } from "@/src/services/records/recordWrites";
import { standIn } from "@/test/standIn";

import { backUp, restore, syncAll, twoDevices, withDevices } from "./devices";

withDevices();

const DAY = 86_400_000;

/** Two devices that both hold one reflection with a voice note. */
async function sharing() {
  const [a, b] = await twoDevices();
  const { id } = await a.write("Original", await a.record(1));
  await syncAll(a, b);
  return { a, b, id };
}

/** Each body with the mark of its voice note, as the device and as the server hold them. */
async function expectEverywhere(devices, expected) {
  for (const device of devices) {
    const marks = {};
    for (const { id, body, voicePath, voiceStored } of device.reflections) {
      expect([device.row(id).syncState, voiceStored]).toEqual([
        "synced",
        voicePath !== null,
      ]);
      marks[body] =
        voicePath && (await device.storage.voices.read(voicePath)).at(-1);
    }
    expect(marks).toEqual(expected);
    expect(await device.bodiesOnServer()).toEqual(Object.keys(expected).sort());
  }
}

test("one reflection edited on two offline devices: both survive with their voice notes, one as a copy", async () => {
  const { a, b, id } = await sharing();
  await a.edit(id, "From A", await a.record(2));
  await b.edit(id, "From B");
  await syncAll(a, b);
  await expectEverywhere([a, b], { "From A": 2, "From B": 1 });
  expect(a.reflections.map(({ copyOf }) => copyOf)).toEqual([null, id]);
});

test("the same edit on both makes no copy", async () => {
  const { a, b, id } = await sharing();
  await a.edit(id, "Agreed");
  await b.edit(id, "Agreed");
  await syncAll(a, b);
  await expectEverywhere([a, b], { Agreed: 1 });
});

test("deleted on one device and untouched on another: it stays deleted, and its note goes", async () => {
  const { a, b, id } = await sharing();
  await a.delete(id);
  await syncAll(b, a);
  await syncAll(b, a);
  await expectEverywhere([a, b], {});
  expect(await b.storage.voices.names()).toEqual([]);
  expect(
    await standIn.call(
      "GET",
      `/__stand-in/voice-files?userId=${a.storage.userId}`,
    ),
  ).toEqual([]);
});

test.each(["deletion", "edit"])(
  "deleted on one device and edited on another: the edit survives when the %s syncs first",
  async (first) => {
    const { a, b, id } = await sharing();
    await a.delete(id);
    await b.edit(id, "Edited");
    await (first === "deletion" ? syncAll(a, b) : syncAll(b, a));
    await expectEverywhere([a, b], { Edited: 1 });
  },
);

describe("an edit whose voice note was removed elsewhere, and isn't on the device, is kept without it", () => {
  test.each([
    ["deleted", (a, id) => a.delete(id), {}],
    [
      "given another note",
      async (a, id) => a.edit(id, "Again", await a.record(2)),
      { Again: 2 },
    ],
  ])(
    "and the member is told, when the reflection was %s",
    async (_how, change, others) => {
      const { a, b, id } = await sharing();
      await b.storage.voices.clear();
      await change(a, id);
      await b.edit(id, "Edited");
      await syncAll(a, b);
      await expectEverywhere([a, b], { Edited: null, ...others });
      expect(b.events.conflict.mock.calls).toEqual([["voiceGone"]]);
    },
  );

  test("when the deletion was pulled under an open editor", async () => {
    const { a, b, id } = await sharing();
    const [opened] = b.reflections;
    await a.delete(id);
    await syncAll(a, b);
    expect(
      await writeReflection(b.storage, opened, { ...opened, body: "Edited" }),
    ).toMatchObject({
      id,
      voicePath: null,
      voiceDurationS: null,
    });
    await syncAll(b, a);
    await expectEverywhere([a, b], { Edited: null });
  });
});

test.each([200, 404])(
  "a proxy's page with status %i is never stored as a voice note",
  async (status) => {
    const [a, b] = await twoDevices();
    const { id } = await a.write("Spoken", await a.record(1));
    await a.sync();
    await standIn.fault({
      mode: "proxy",
      status,
      path: `/reflections/${id}/voice`,
    });
    await b.sync();
    expect(b.calls).toContain(`GET /reflections/${id}/voice`);
    expect(await b.storage.voices.names()).toEqual([]);

    await standIn.fault({ mode: "none" });
    await b.sync();
    await expectEverywhere([b], { Spoken: 1 });
  },
);

test.each([-DAY, DAY])(
  "a clock that is %i ms wrong skips nothing",
  async (offset) => {
    const { a, b, id } = await sharing();
    const now = Date.now();
    jest.setSystemTime(now + offset);
    await a.write("Wrong clock");
    await a.edit(id, "Edited on the wrong day");
    await a.sync();
    jest.setSystemTime(now);
    await b.sync();
    await b.write("Right clock");
    await b.edit(id, "Edited last");
    await syncAll(b, a);
    await expectEverywhere([a, b], {
      "Wrong clock": null,
      "Right clock": null,
      "Edited last": 1,
    });
  },
);

describe("a server restored from an older backup", () => {
  test("is noticed, and sent the records, edits, deletions and notes that it lacks", async () => {
    const { a, b, id } = await sharing();
    const doomed = await a.write("Deleted since");
    await a.sync();
    await backUp();
    await a.edit(id, "Edited since");
    await a.delete(doomed.id);
    await a.write("New since", await a.record(3));
    const mood = await a.checkIn();
    await a.sync();

    await restore();
    await b.write("After the restore");
    await syncAll(b, a);
    await expectEverywhere([a, b], {
      "Edited since": 1,
      "New since": 3,
      "After the restore": null,
    });
    expect(b.row(mood).syncState).toBe("synced");
  });

  test("doesn't confuse an edit made after a sign-out with one that it lost", async () => {
    const { a, b, id } = await sharing();
    await backUp();
    await a.edit(id, "Lost by the server");
    await syncAll(a, b);
    await a.storage.removeSynced();
    await restore();

    const again = await a.restarted();
    await again.sync();
    await again.edit(id, "After the sign-out");
    await syncAll(again, b);
    await expectEverywhere([again, b], {
      "Lost by the server": 1,
      "After the sign-out": 1,
    });
  });
});
