import { File } from "expo-file-system";

import { setAudioUse } from "../audioMode";
import type { AccountStorage } from "../storage/accountStorage";
import { voiceFolder } from "../storage/voiceFiles";

export interface VoiceSource {
  uri: string;
  close(): void;
}

/** A stored voice note as a player can open it. */
export async function openSource(
  { userId }: AccountStorage,
  name: string,
): Promise<VoiceSource> {
  // Until the mode is set, an iPhone's silent switch mutes playback.
  await setAudioUse();
  return { uri: new File(voiceFolder(userId), name).uri, close() {} };
}
