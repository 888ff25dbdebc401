import { holdAudio, type AudioHold } from "./audio/owner";

let recorder: AudioHold | null = null;

/** For callers that don't yet hold the audio through `audio/owner`. */
export async function setAudioUse({
  recording,
}: { recording?: boolean } = {}): Promise<void> {
  if (recording) return (recorder ??= holdAudio("recording")).settled();
  const hold = recording === false ? recorder : holdAudio("mixingGuide");
  if (hold === recorder) recorder = null;
  await hold?.settled();
  await hold?.release();
}
