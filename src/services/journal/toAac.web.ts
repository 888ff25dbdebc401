import type { Clip } from "@/src/lib/journal/take";

/** Browsers record Opus, which iPhones can't play. The encoder is large, so it is fetched only now. */
export async function toAac(recording: Clip["bytes"]): Promise<Clip> {
  const { encodeAac } = await import("./aacEncoder");
  return encodeAac(recording);
}
