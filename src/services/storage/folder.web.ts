import type { Folder } from "./folder";

/** A browser's folder is a cache in Cache Storage. */
export function openFolder(_root: string, ...path: string[]): Folder {
  const cacheName = path.join("-");
  const cache = (): Promise<Cache> => caches.open(cacheName);
  // Opening a cache creates it, which a late read must not do for a deleted account.
  const ifExists = async (): Promise<Cache | undefined> =>
    (await caches.has(cacheName)) ? cache() : undefined;
  const find = async (name: string): Promise<Blob | undefined> =>
    (await caches.match(`/${name}`, { cacheName }))?.blob();
  const put = async (name: string, content: Response): Promise<void> =>
    (await cache()).put(`/${name}`, content);

  async function file(name: string): Promise<Blob> {
    const found = await find(name);
    if (!found) throw new Error("This audio isn't on this device any more.");
    return found;
  }

  return {
    names: async () =>
      ((await (await ifExists())?.keys()) ?? []).map(({ url }) =>
        new URL(url).pathname.slice(1),
      ),
    sizeOf: async (name) => (await find(name))?.size ?? null,
    read: async (name) =>
      new Uint8Array(await (await file(name)).arrayBuffer()),
    async uriOf(name) {
      const blob = await file(name);
      // A file that was written, and not downloaded, has no type of its own.
      const type = name.endsWith(".m4a") ? "audio/mp4" : blob.type;
      return URL.createObjectURL(new Blob([blob], { type }));
    },
    write: (name, bytes) => put(name, new Response(bytes)),
    async download(url, name, signal) {
      // Through the HTTP cache, this would queue behind the player's request for the same address.
      const response = await fetch(url, { signal, cache: "no-store" });
      if (!response.ok)
        throw new Error(`The download failed with error ${response.status}.`);
      await put(name, response);
    },
    async remove(name) {
      await (await ifExists())?.delete(`/${name}`);
    },
    async clear() {
      await caches.delete(cacheName);
    },
  };
}

export function revokeUri(uri: string): void {
  URL.revokeObjectURL(uri);
}
