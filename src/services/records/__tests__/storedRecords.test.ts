import { hasFetchedAll } from "../pullState";
import { Device } from "./devices";
import sample2 from "./samples/account-2.json";
import sample3 from "./samples/account-3.json";

function deviceWith(sample: Record<string, string>) {
  const device = new Device({ user: { id: "sample" } });
  for (const [key, text] of Object.entries(sample)) device.disk.set(key, text);
  return device;
}

test("the records, launch index and pull state that 0.2.0 stored still open", async () => {
  const device = deviceWith(sample2);
  expect(await device.storage.loadRecent()).toBe(true);
  expect(await hasFetchedAll(device.storage)).toBe(true);
  expect(device.bodies).toEqual(["Written"]);
  await device.storage.load();
  expect(device.checkIns).toMatchObject([
    { note: "From the phone", otherNotes: ["From the laptop"] },
  ]);
  expect(device.storage.tables.moods.unsentRows()).toMatchObject([
    { record: { deleted: true, localDate: "2027-01-06" } },
  ]);
  expect(device.unreadable).not.toHaveBeenCalled();
});

test("the UTC offsets and the unsent edit that 0.3.0 stored still open", async () => {
  const device = deviceWith(sample3);
  await device.storage.load();
  expect(await hasFetchedAll(device.storage)).toBe(true);
  expect(device.reflections).toMatchObject([
    { body: "Written", utcOffsetMin: -300 },
  ]);
  expect(device.storage.tables.moods.unsentRows()).toMatchObject([
    {
      record: { tags: ["work"], utcOffsetMin: -300 },
      ancestors: [{ tags: [] }],
    },
  ]);
  expect(device.unreadable).not.toHaveBeenCalled();
});

test("a value that is written again keeps the format and every field that an open 0.2.0 tab reads", async () => {
  const device = deviceWith(sample2);
  await device.storage.load();
  await device.editCheckIn(device.checkIns[0].id, { mood: 5 });
  await device.edit(device.reflections[0].id, "Edited");

  const typesOf = (value) =>
    value?.constructor === Object
      ? Object.fromEntries(
          Object.entries(value).map(([key, each]) => [key, typesOf(each)]),
        )
      : typeof value;
  for (const [key, text] of Object.entries(sample2)) {
    const [before, now] = [text, device.disk.get(key)!].map((each) =>
      JSON.parse(each),
    );
    expect(now.format).toBe(before.format);
    expect(typesOf(now)).toMatchObject(typesOf(before));
  }
});
