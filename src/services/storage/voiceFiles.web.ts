import type { VoiceFiles } from "./voiceFiles";

export function openVoiceFiles(userId: string): VoiceFiles {
  const cacheName = `voice-${userId}`;
  const folder = (): Promise<Cache> => caches.open(cacheName);
  return {
    names: async () =>
      (await (await folder()).keys()).map(({ url }) =>
        new URL(url).pathname.slice(1),
      ),
    async read(name) {
      const file = await (await folder()).match(`/${name}`);
      if (!file) throw new Error("This voice note isn't on this device.");
      return new Uint8Array(await file.arrayBuffer());
    },
    write: async (name, bytes) =>
      (await folder()).put(`/${name}`, new Response(bytes)),
    async remove(name) {
      await (await folder()).delete(`/${name}`);
    },
    async clear() {
      await caches.delete(cacheName);
    },
  };
}
