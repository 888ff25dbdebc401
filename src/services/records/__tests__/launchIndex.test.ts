import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { totalsOf } from "@/src/lib/records/totals";
import { writeSession } from "@/src/services/records/recordWrites";
import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";

import { Device } from "./devices";

const member = { token: "none", user: { id: randomUUID() } };

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 15) }));
afterEach(() => jest.useRealTimers());

async function launched({ name }) {
  const device = new Device(member, name);
  expect(await device.storage.loadRecent()).toBe(true);
  return device;
}

test("a launch reads only the newest reflections and this month's check-ins first", async () => {
  const device = new Device(member);
  for (let day = 1; day <= 50; day++) {
    await device.write(`Day ${day}`, {
      createdAt: new Date(2026, 0, day).toISOString(),
    });
    await device.checkIn({ localDate: "2026-12-31" });
  }
  await device.checkIn({ localDate: "2027-03-01" });
  // As after an update, the first launch finds no index and makes one.
  expect(await new Device(member, device.name).storage.loadRecent()).toBe(
    false,
  );
  await device.restarted();

  const reads = (disk.onRead = jest.fn());
  const early = await launched(device);
  expect(reads).toHaveBeenCalledTimes(3 + 30 + 1);
  expect(early.bodies).toEqual(
    Array.from({ length: 30 }, (_, i) => `Day ${21 + i}`),
  );
  expect(early.storage.tables.moods.index.value?.totals.firstDate).toBe(
    "2026-12-31",
  );

  await early.delete(
    early.reflections.find(({ body }) => body === "Day 50").id,
  );
  await early.write("Today");
  expect((await launched(device)).bodies.slice(-2)).toEqual([
    "Day 49",
    "Today",
  ]);
});

test("its totals stay those of the rows, whenever the app is stopped", async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
  const write = fc.record({
    id: fc.constantFrom(...ids),
    kind: fc.constantFrom("breathe", "sound"),
    localDate: fc.constantFrom("2026-01-01", "2027-03-02"),
    durationS: fc.nat(130),
    completed: fc.boolean(),
    stopped: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(write), async (writes) => {
      let device = new Device(member);
      await device.checkIn();
      device = await device.restarted();
      for (const { stopped, ...fields } of writes) {
        const session = {
          ...fields,
          userId: member.user.id,
          startedAt: "2027-03-02T08:00:00Z",
        };
        await writeSession(device.storage, session as any);
        if (stopped) device = await launched(device);
      }
      const { index } = (await launched(device)).storage.tables.sessions;
      const rows = (await device.restarted()).storage.tables.sessions.all();
      expect(index.value?.totals).toEqual(
        totalsOf(rows.map(({ record }) => record)),
      );
    }),
  );
});

test("a corrupt index is made again", async () => {
  const device = new Device(member);
  await device.write("Only");
  device.disk.set("index:reflections", "{");
  expect((await device.restarted()).unreadable).not.toHaveBeenCalled();
  expect((await launched(device)).bodies).toEqual(["Only"]);
});
