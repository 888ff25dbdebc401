import type { AudioMode } from "expo-audio";

import { onNewDevice } from "../device";

/** Like the real one, it forgets every field that a call leaves out. */
export const audioSession: { mode: Partial<AudioMode> } = { mode: {} };

onNewDevice(() => (audioSession.mode = {}));

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  audioSession.mode = mode;
}
