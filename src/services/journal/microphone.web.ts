import { randomUUID } from "expo-crypto";

import type { Take } from "@/src/lib/journal/take";
import { LIMITS } from "@/src/lib/limits";

import {
  microphoneFailed,
  MicrophoneRefused,
  VOICE_BIT_RATE,
  type Recording,
} from "./recording";
import { CHUNK_SECONDS, chunkName } from "./spool.web";
import { claimAudio } from "../audio/owner";
import { duringOwnPrompt } from "../device/ownPrompt";
import type { Folder } from "../storage/folder";

const closeAll = (stream?: MediaStream): void =>
  stream?.getTracks().forEach((track) => track.stop());

function record(stream: MediaStream, voices: Folder): Recording {
  const recorder = new MediaRecorder(stream, {
    audioBitsPerSecond: VOICE_BIT_RATE,
  });
  const name = `${randomUUID()}.take`;
  const chunks: Blob[] = [];
  // After a failed write no more are tried, since a recording with a hole in it can't be read.
  let spooled = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    const file = chunkName(name, chunks.push(data));
    spooled = spooled.then(async () =>
      voices.write(file, new Uint8Array(await data.arrayBuffer())),
    );
    spooled.catch(() => undefined);
  };
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(CHUNK_SECONDS * 1000);

  const began = performance.now();
  const seconds = (): number => (performance.now() - began) / 1000;
  const stop = (): void => recorder.stop();
  const limit = setTimeout(stop, LIMITS.voiceSeconds * 1000);

  async function collect(): Promise<Take> {
    const length = seconds();
    clearTimeout(limit);
    closeAll(stream);
    await spooled.catch(() => undefined);
    const bytes = new Uint8Array(await new Blob(chunks).arrayBuffer());
    return { name, bytes, seconds: length };
  }
  return { name, seconds, stop, ended: stopped.then(collect) };
}

/** expo-audio's web recorder loses the audio when the microphone goes away, so this uses the browser's own. */
export async function startRecording(voices: Folder): Promise<Recording> {
  const claim = claimAudio("recording");
  let stream: MediaStream | undefined;
  try {
    await claim.settled();
    stream = await duringOwnPrompt(() =>
      navigator.mediaDevices.getUserMedia({ audio: true }),
    );
    const recording = record(stream, voices);
    return { ...recording, ended: recording.ended.finally(claim.release) };
  } catch (cause) {
    closeAll(stream);
    await claim.release();
    throw cause instanceof DOMException && cause.name === "NotAllowedError"
      ? new MicrophoneRefused()
      : microphoneFailed(cause);
  }
}
