import type { Score } from "@/src/lib/breathing/score";
import { toneWav } from "@/src/lib/breathing/toneWav";

import type { ToneFile } from "./toneFile";
import { inSlices } from "./slices";

/** Joining an hour's parts at once would hold a slow phone up for over 100 ms. */
const PARTS_AT_ONCE = 40;

/** A Blob that is repeated shares its bytes, so an hour takes no more memory than its distinct breaths. */
export async function writeToneFile(
  score: Score,
  signal: AbortSignal,
): Promise<ToneFile> {
  const joined: Blob[] = [];
  const parts: Blob[] = [];
  await inSlices(
    toneWav(score, (bytes) => new Blob([bytes])),
    signal,
    (part) => {
      if (parts.push(part) === PARTS_AT_ONCE)
        joined.push(new Blob(parts.splice(0)));
    },
  );
  const uri = URL.createObjectURL(
    new Blob([...joined, ...parts], { type: "audio/wav" }),
  );
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
