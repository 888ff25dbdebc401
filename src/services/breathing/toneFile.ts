import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";

import type { Score } from "@/src/lib/breathing/score";
import { toneWav } from "@/src/lib/breathing/toneWav";

import { inBursts } from "./bursts";
import { toneFolder, removeQuietly } from "./toneFolder";

export interface ToneFile {
  uri: string;
  remove(): void;
}

export async function writeToneFile(
  score: Score,
  signal: AbortSignal,
): Promise<ToneFile> {
  const file = new File(toneFolder(), `${randomUUID()}.wav`);
  const remove = (): void => removeQuietly(file);
  try {
    file.create({ intermediates: true });
    const handle = file.open();
    await inBursts(
      toneWav(score, (bytes) => bytes),
      signal,
      (bytes) => handle.writeBytes(bytes),
    ).finally(() => handle.close());
    return { uri: file.uri, remove };
  } catch (error) {
    remove();
    throw error;
  }
}
