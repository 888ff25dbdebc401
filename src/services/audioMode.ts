import { setAudioModeAsync } from "expo-audio";

const uses = { recording: false, listening: false };

/**
 * The one owner of the audio mode, since `setAudioModeAsync` resets every field left out.
 * iOS mutes haptics while the mode allows recording. Lock-screen controls need "doNotMix";
 * at all other times our tones mix with whatever else is playing.
 */
export function setAudioUse(change: Partial<typeof uses> = {}): Promise<void> {
  const { recording, listening } = Object.assign(uses, change);
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: recording,
    shouldPlayInBackground: listening,
    shouldRouteThroughEarpiece: false,
    interruptionMode: recording || listening ? "doNotMix" : "mixWithOthers",
  });
}
