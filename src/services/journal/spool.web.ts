import type { Spool } from "./spool";
import type { Folder } from "../storage/folder";

export const CHUNK_SECONDS = 1;
const MARK = ".chunk-";

/** Padded, so that the names sort in the order of the chunks. */
export const chunkName = (name: string, index: number): string =>
  name + MARK + String(index).padStart(5, "0");

/** In a browser it is a file for each chunk, among the account's voice notes. */
export function openSpool(voices: Folder): Spool {
  const chunksOf = async (name: string): Promise<string[]> =>
    (await voices.names()).filter((each) => each.includes(name + MARK)).sort();
  return {
    names: async () => [
      ...new Set((await chunksOf("")).map((chunk) => chunk.split(MARK)[0]!)),
    ],
    async read(name) {
      const chunks = await Promise.all((await chunksOf(name)).map(voices.read));
      const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
      return { name, bytes, seconds: chunks.length * CHUNK_SECONDS };
    },
    async remove(name) {
      await Promise.all((await chunksOf(name)).map(voices.remove));
    },
  };
}
