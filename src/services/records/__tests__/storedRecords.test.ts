import { hasFetchedAll } from "../pullState";
import { Device } from "./devices";
import sample from "./samples/account-2.json";

test("the records, launch index and pull state that 0.2.0 stored still open", async () => {
  const device = new Device({ user: { id: "sample" } });
  for (const [key, text] of Object.entries(sample)) device.disk.set(key, text);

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
