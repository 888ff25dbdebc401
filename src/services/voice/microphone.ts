import {
  AudioModule,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from "expo-audio";
import { File } from "expo-file-system";

import type { Take } from "@/src/lib/journal/storage";
import { LIMITS } from "@/src/lib/limits";

import { setAudioUse } from "../audioMode";
import { duringOwnPrompt } from "../ownPrompt";
import { AAC_FORMAT } from "./format";
import {
  microphoneFailed,
  MicrophoneRefused,
  takeOf,
  VOICE_BIT_RATE,
  type Recording,
} from "./recording";

const WATCH_MS = 250;

/** iOS mutes haptics for as long as the audio mode allows recording. */
async function release(recorder?: AudioRecorder): Promise<void> {
  recorder?.release();
  await setAudioUse({ recording: false }).catch(() => undefined);
}

function follow(recorder: AudioRecorder): Recording {
  const file = new File(recorder.uri ?? "");
  let elapsedMs = 0;
  let stop = (): void => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  // A phone call pauses the recorder without an event, and a stopped recorder forgets its length.
  function watch(): void {
    const { isRecording, durationMillis } = recorder.getStatus();
    elapsedMs = Math.max(elapsedMs, durationMillis);
    if (!isRecording) stop();
  }
  const timer = setInterval(watch, WATCH_MS);
  const updates = recorder.addListener("recordingStatusUpdate", () => stop());

  async function collect(): Promise<Take> {
    clearInterval(timer);
    updates.remove();
    watch();
    // What reached the file is kept, even if the recorder has failed.
    await recorder.stop().catch(() => undefined);
    await release(recorder);
    if (!file.exists) return takeOf(new Uint8Array(), 0);
    const bytes = await file.bytes();
    file.delete();
    return takeOf(bytes, elapsedMs / 1000);
  }
  return {
    seconds: () => elapsedMs / 1000,
    stop,
    ended: stopped.then(collect),
  };
}

/** Asks for the microphone if it has to. Rejects with `MicrophoneRefused` when it may not be used. */
export async function startRecording(): Promise<Recording> {
  const { granted } = await duringOwnPrompt(requestRecordingPermissionsAsync);
  if (!granted) throw new MicrophoneRefused();

  let recorder: AudioRecorder | undefined;
  try {
    await setAudioUse({ recording: true });
    // Not `useAudioRecorder`, which would drop a recording when its screen goes.
    recorder = new AudioModule.AudioRecorder({
      extension: ".m4a",
      sampleRate: 44_100,
      numberOfChannels: 1,
      bitRate: VOICE_BIT_RATE,
      ...AAC_FORMAT,
    });
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: LIMITS.voiceSeconds });
    return follow(recorder);
  } catch (cause) {
    await release(recorder);
    throw microphoneFailed(cause);
  }
}
