import { randomUUID } from "expo-crypto";
import { File } from "expo-file-system";

import { guideWav } from "@/src/lib/breathing/toneWav";
import type { Plan } from "@/src/lib/breathing/plan";

import { guideFolder, removeQuietly } from "./toneFolder";
import { inSlices } from "./slices";

export interface GuideFile {
  uri: string;
  remove(): void;
}

export async function writeGuideFile(
  plan: Plan,
  signal: AbortSignal,
): Promise<GuideFile> {
  const file = new File(guideFolder(), `${randomUUID()}.wav`);
  const remove = (): void => removeQuietly(file);
  try {
    file.create({ intermediates: true });
    const handle = file.open();
    await inSlices(
      guideWav(plan, (bytes) => bytes),
      signal,
      (bytes) => handle.writeBytes(bytes),
    ).finally(() => handle.close());
    return { uri: file.uri, remove };
  } catch (error) {
    remove();
    throw error;
  }
}
