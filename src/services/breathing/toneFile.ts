import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";

import { toneWav } from "@/src/lib/breathing/toneWav";
import type { Plan } from "@/src/lib/breathing/plan";

import { toneFolder, removeQuietly } from "./toneFolder";
import { inSlices } from "./slices";

export interface ToneFile {
  uri: string;
  remove(): void;
}

export async function writeToneFile(
  plan: Plan,
  signal: AbortSignal,
): Promise<ToneFile> {
  const file = new File(toneFolder(), `${randomUUID()}.wav`);
  const remove = (): void => removeQuietly(file);
  try {
    file.create({ intermediates: true });
    const handle = file.open();
    await inSlices(
      toneWav(plan, (bytes) => bytes),
      signal,
      (bytes) => handle.writeBytes(bytes),
    ).finally(() => handle.close());
    return { uri: file.uri, remove };
  } catch (error) {
    remove();
    throw error;
  }
}
