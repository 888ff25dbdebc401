import { setAudioModeAsync } from "expo-audio";

import type { AudioMode } from "./types";

export { yieldToOtherApps } from "./quirks";

/** A phone's tones mix with other apps' audio, and are heard in Silent mode all the same. */
export const tonesStopOtherAudio: boolean = false;

/** Every field is given, since one left out is reset. iOS mutes haptics while recording is allowed. */
export function applyMode(mode: AudioMode): Promise<void> {
  const mixes = mode === "idle" || mode === "mixing";
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: mode === "recording",
    // When false, both systems restart on return what was playing on leaving, even if the app has paused it since.
    shouldPlayInBackground: mode !== "idle",
    shouldRouteThroughEarpiece: false,
    interruptionMode: mixes ? "mixWithOthers" : "doNotMix",
  });
}
