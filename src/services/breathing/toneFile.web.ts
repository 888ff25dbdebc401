import type { Score } from "@/src/lib/breathing/score";
import { toneWav } from "@/src/lib/breathing/toneWav";

import { inBursts } from "./bursts";
import type { ToneFile } from "./toneFile";

/** Joining an hour's parts at once would hold a slow phone up for over 100 ms. */
const PARTS_AT_ONCE = 24;

/**
 * Gives a piece as bytes the first time, and as one Blob from then on. A repeated Blob shares its bytes,
 * so an hour takes little memory, but making one waits on the browser, and most pieces are used once.
 */
function asPart(bytes: Uint8Array<ArrayBuffer>): () => BlobPart {
  let uses = 0;
  let blob: Blob | undefined;
  return () => (uses++ === 0 ? bytes : (blob ??= new Blob([bytes])));
}

export async function writeToneFile(
  score: Score,
  signal: AbortSignal,
): Promise<ToneFile> {
  const joined: Blob[] = [];
  const parts: BlobPart[] = [];
  await inBursts(toneWav(score, asPart), signal, (part) => {
    if (parts.push(part()) === PARTS_AT_ONCE)
      joined.push(new Blob(parts.splice(0)));
  });
  const uri = URL.createObjectURL(
    new Blob([...joined, ...parts], { type: "audio/wav" }),
  );
  return { uri, remove: () => URL.revokeObjectURL(uri) };
}
