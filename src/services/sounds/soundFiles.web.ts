import type { SoundFiles } from "./soundFiles";

const folder = (): Promise<Cache> => caches.open("sounds");

async function read(name: string): Promise<Blob | undefined> {
  return (await (await folder()).match(`/${name}`))?.blob();
}

export const soundFiles: SoundFiles = {
  names: async () =>
    (await (await folder()).keys()).map(({ url }) =>
      new URL(url).pathname.slice(1),
    ),
  sizeOf: async (name) => (await read(name))?.size ?? null,
  async uriOf(name) {
    const file = await read(name);
    if (!file) throw new Error("This sound isn't on this device any more.");
    return URL.createObjectURL(file);
  },
  async download(url, name, signal) {
    // Through the HTTP cache, this would queue behind the player's request for the same address.
    const response = await fetch(url, { signal, cache: "no-store" });
    if (!response.ok)
      throw new Error(`The download failed with error ${response.status}.`);
    await (await folder()).put(`/${name}`, response);
  },
  async remove(name) {
    await (await folder()).delete(`/${name}`);
  },
};
