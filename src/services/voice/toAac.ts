import type { Take } from "@/src/lib/journal/storage";

/** A phone records AAC already. */
export async function toAac(recording: Take["bytes"]): Promise<Take["bytes"]> {
  return recording;
}
