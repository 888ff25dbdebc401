import type { Take } from "@/src/lib/journal/storage";

/** Browsers record Opus, which iPhones can't play. The encoder is large, so it is fetched only now. */
export async function toAac(recording: Take["bytes"]): Promise<Take["bytes"]> {
  const { encodeAac } = await import("./aacEncoder");
  return encodeAac(recording);
}
