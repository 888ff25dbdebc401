import type { Take } from "@/src/lib/journal/storage";
import { LIMITS } from "@/src/lib/limits";

import { duringOwnPrompt } from "../ownPrompt";
import {
  microphoneFailed,
  MicrophoneRefused,
  takeOf,
  VOICE_BIT_RATE,
  type Recording,
} from "./recording";

const closeAll = (stream?: MediaStream): void =>
  stream?.getTracks().forEach((track) => track.stop());

function record(stream: MediaStream): Recording {
  const recorder = new MediaRecorder(stream, {
    audioBitsPerSecond: VOICE_BIT_RATE,
  });
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start();

  const began = performance.now();
  const seconds = (): number => (performance.now() - began) / 1000;
  const stop = (): void => recorder.stop();
  const limit = setTimeout(stop, LIMITS.voiceSeconds * 1000);

  async function collect(): Promise<Take> {
    const length = seconds();
    clearTimeout(limit);
    closeAll(stream);
    return takeOf(new Uint8Array(await new Blob(parts).arrayBuffer()), length);
  }
  return { seconds, stop, ended: stopped.then(collect) };
}

/** expo-audio's web recorder loses the audio when the microphone goes away, so this uses the browser's own. */
export async function startRecording(): Promise<Recording> {
  let stream: MediaStream | undefined;
  try {
    stream = await duringOwnPrompt(() =>
      navigator.mediaDevices.getUserMedia({ audio: true }),
    );
    return record(stream);
  } catch (cause) {
    closeAll(stream);
    throw cause instanceof DOMException && cause.name === "NotAllowedError"
      ? new MicrophoneRefused()
      : microphoneFailed(cause);
  }
}
