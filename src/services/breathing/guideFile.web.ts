import { guideWav } from "@/src/lib/breathing/guideWav";
import type { Plan } from "@/src/lib/breathing/plan";

import type { GuideFile } from "./guideFile";
import { inSlices } from "./slices";

/** A Blob that is repeated shares its bytes, so an hour takes no more memory than its distinct breaths. */
export async function writeGuideFile(
  plan: Plan,
  signal: AbortSignal,
): Promise<GuideFile> {
  const parts: Blob[] = [];
  await inSlices(
    guideWav(plan, (bytes) => new Blob([bytes])),
    signal,
    (part) => parts.push(part),
  );
  const uri = URL.createObjectURL(new Blob(parts, { type: "audio/wav" }));
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
