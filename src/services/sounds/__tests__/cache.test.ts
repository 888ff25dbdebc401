import { disk } from "@/test/__mocks__/@react-native-async-storage/async-storage";

import { soundCache } from "../cache";

const MB = 1_000_000;
const mockDisk = new Map<string, number>();

// Files of this size can't be held in memory, so only their sizes are. An address is the size that it delivers.
jest.mock("../../storage/folder", () => ({
  openFolder: () => ({
    names: async () => [...mockDisk.keys()],
    sizeOf: async (name) => mockDisk.get(name) ?? null,
    uriOf: async (name) => `file:///cache/${name}`,
    download: async (url, name) => void mockDisk.set(name, Number(url)),
    remove: async (name) => void mockDisk.delete(name),
  }),
}));
beforeEach(() => {
  jest.useFakeTimers();
  mockDisk.clear();
});
afterEach(() => jest.useRealTimers());

function save(id, sizeBytes, signal = new AbortController().signal) {
  jest.advanceTimersByTime(1000);
  return soundCache.download(
    { id, storageKey: `${id}.flac` },
    { url: String(sizeBytes), sizeBytes },
    signal,
  );
}
const cached = async () =>
  (await soundCache.list()).map(({ soundId }) => soundId).sort();

test("past 500 MB, the least recently played file goes", async () => {
  await save("a", 200 * MB);
  await save("b", 200 * MB);
  await save("c", 100 * MB);
  expect(await cached()).toEqual(["a", "b", "c"]);
  jest.advanceTimersByTime(1000);
  await soundCache.markPlayed("a");
  await save("d", 1);
  expect(await cached()).toEqual(["a", "c", "d"]);
  expect(mockDisk.size).toBe(3);
});

test("a track larger than the cache, or no longer wanted, evicts nothing", async () => {
  await save("a", 400 * MB);
  await expect(save("huge", 501 * MB)).rejects.toThrow("too large");
  const wanted = new AbortController();
  wanted.abort();
  await expect(save("late", 400 * MB, wanted.signal)).rejects.toThrow(
    "no longer wanted",
  );
  expect(await cached()).toEqual(["a"]);
  expect(mockDisk.size).toBe(1);
});

test("a shortened file and one left by a killed download are swept away", async () => {
  await save("a", 5 * MB);
  mockDisk.set([...mockDisk.keys()][0], MB).set("left-over.flac", MB);
  expect(await soundCache.find("a")).toBeNull();
  expect(await cached()).toEqual([]);
  expect(mockDisk.size).toBe(0);
});

test("new audio for a track takes the old file's place", async () => {
  await save("a", 5 * MB);
  await save("a", 6 * MB);
  expect([...mockDisk.values()]).toEqual([6 * MB]);
  expect((await soundCache.find("a")).url).toMatch(/\.flac$/);
});

test("on a full device, one lost file doesn't hide the others", async () => {
  await save("a", 5 * MB);
  await save("b", 5 * MB);
  mockDisk.delete([...mockDisk.keys()][0]);
  disk.full = true;
  expect(await cached()).toEqual(["b"]);
});

test("an index that is slow to read costs no file", async () => {
  await save("a", 5 * MB);
  disk.onRead = () => new Promise(() => {});
  const failing = expect(soundCache.list()).rejects.toThrow("isn't answering");
  await jest.advanceTimersByTimeAsync(4000);
  await failing;
  disk.onRead = null;
  expect(await cached()).toEqual(["a"]);
});
