import { health } from "@/test/health";

import { healthStore } from "../healthStore";

const healthConnect = require("../healthStore.android").healthStore;
const write = (store = healthStore) =>
  store.write("id", new Date(0), new Date(60_000));

beforeEach(async () => {
  await healthConnect.isAvailable();
  await healthStore.askPermission();
});

test("a session written again stays one record", async () => {
  await write();
  await write();
  expect(health.records).toHaveLength(1);
});

test("a Health Connect that lacks the record type is told apart from a failure", async () => {
  health.failure = "SDK_VERSION_ERROR";
  expect(await write(healthConnect)).toBe("unsupported");
  health.failure = "IO_EXCEPTION";
  await expect(write(healthConnect)).rejects.toThrow("IO_EXCEPTION");
});
