import { onNewDevice } from "../../device";

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

/** The device's databases, and the faults that a test can give them. */
export const disk = {
  databases: new Map<string, Map<string, string>>(),
  full: false,
  /** Awaited for each key that is read: it may stall or throw. */
  onRead: null as null | ((key: string) => unknown),
  stalled: null as null | Promise<void>,
  /** Holds every write up. Returns the way to let them go. */
  stallWrites() {
    let resume;
    disk.stalled = new Promise((resolve) => (resume = resolve));
    return resume;
  },
  rows(name) {
    if (!disk.databases.has(name)) disk.databases.set(name, new Map());
    return disk.databases.get(name)!;
  },
};

onNewDevice(() =>
  Object.assign(disk, {
    databases: new Map(),
    full: false,
    onRead: null,
    stalled: null,
  }),
);

export function createAsyncStorage(name) {
  const rows = () => disk.rows(name);
  async function getMany(keys) {
    for (const key of keys) {
      if (disk.onRead) await disk.onRead(key);
      if (Buffer.byteLength(rows().get(key) ?? "") > ANDROID_ROW_LIMIT)
        throw new Error("Row too big to fit into CursorWindow");
    }
    return Object.fromEntries(
      keys.map((key) => [key, rows().get(key) ?? null]),
    );
  }
  async function setMany(entries) {
    if (disk.stalled) await disk.stalled;
    if (disk.full)
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    for (const key in entries) rows().set(key, entries[key]);
  }
  const removeMany = async (keys) => keys.forEach((key) => rows().delete(key));
  return {
    getMany,
    setMany,
    removeMany,
    getItem: async (key) => (await getMany([key]))[key],
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: (key) => removeMany([key]),
    getAllKeys: async () => [...rows().keys()],
    clear: async () => rows().clear(),
  };
}
