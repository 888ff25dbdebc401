import {
  AudioModule,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from "expo-audio";
import { File } from "expo-file-system";

import type { Take } from "@/src/lib/journal/take";
import { LIMITS } from "@/src/lib/limits";

import { ADTS_FORMAT } from "./recorderFormat";
import {
  microphoneFailed,
  MicrophoneRefused,
  VOICE_BIT_RATE,
  type Recording,
} from "./recording";
import { claimAudio, type AudioClaim } from "../audio/owner";
import { duringOwnPrompt } from "../device/ownPrompt";
import type { Folder } from "../storage/folder";

const WATCH_MS = 250;

function follow(recorder: AudioRecorder, claim: AudioClaim): Recording {
  const file = new File(recorder.uri ?? "");
  let elapsedMs = 0;
  let stop = (): void => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  // The system pauses the recorder without an event, and a stopped recorder forgets its length.
  function watch(): void {
    const { durationMillis } = recorder.getStatus();
    elapsedMs = Math.max(elapsedMs, durationMillis);
    // On iOS the status says only what was last asked for. This is the system's own word.
    if (recorder.isRecording) return;
    if (durationMillis > 0) claim.set("interrupted");
    stop();
  }
  const timer = setInterval(watch, WATCH_MS);
  const updates = recorder.addListener("recordingStatusUpdate", () => stop());

  async function collect(): Promise<Take> {
    clearInterval(timer);
    updates.remove();
    watch();
    // What reached the file is kept, even if the recorder has failed.
    await recorder.stop().catch(() => undefined);
    recorder.release();
    await claim.release();
    const bytes = file.exists ? await file.bytes() : new Uint8Array();
    return { name: file.name, bytes, seconds: elapsedMs / 1000 };
  }
  return {
    name: file.name,
    seconds: () => elapsedMs / 1000,
    stop,
    ended: stopped.then(collect),
  };
}

/** Asks for the microphone if it has to. Rejects with `MicrophoneRefused` when it may not be used. */
export async function startRecording(_voices: Folder): Promise<Recording> {
  const { granted } = await duringOwnPrompt(requestRecordingPermissionsAsync);
  if (!granted) throw new MicrophoneRefused();

  const claim = claimAudio("recording");
  let recorder: AudioRecorder | undefined;
  try {
    await claim.settled();
    // Not `useAudioRecorder`, which would drop a recording when its screen goes.
    recorder = new AudioModule.AudioRecorder({
      // Unlike MP4, ADTS has no index to write at the end, so a file that is cut short still plays.
      extension: ".aac",
      directory: "document",
      sampleRate: 44_100,
      numberOfChannels: 1,
      bitRate: VOICE_BIT_RATE,
      ...ADTS_FORMAT,
    });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: LIMITS.voiceSeconds });
    // On iOS a start that fails throws nothing.
    if (!recorder.isRecording) throw new Error("The recorder didn't start.");
    return follow(recorder, claim);
  } catch (cause) {
    const file = recorder?.uri ? new File(recorder.uri) : null;
    recorder?.release();
    await claim.release();
    if (file?.exists) file.delete();
    throw microphoneFailed(cause);
  }
}
