import type { AccountStorage } from "../storage/accountStorage";
import type { VoiceSource } from "./source";

export async function openSource(
  { voices }: AccountStorage,
  name: string,
): Promise<VoiceSource> {
  const type = name.endsWith(".m4a") ? "audio/mp4" : "";
  const uri = URL.createObjectURL(
    new Blob([await voices.read(name)], { type }),
  );
  return { uri, close: () => URL.revokeObjectURL(uri) };
}
