import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  AudioBufferSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
} from "mediabunny";

import type { Clip } from "@/src/lib/journal/take";
import { LIMITS } from "@/src/lib/limits";

import { VOICE_BIT_RATE } from "./recording";

const SAMPLE_RATE = 48_000;

// Used in every browser: few have an AAC encoder, and those that do differ in the rates that they take.
registerAacEncoder();

/** A browser can decode whatever it recorded. Rendering mixes that down to one channel, within the limit. */
async function decode(recording: Clip["bytes"]): Promise<AudioBuffer> {
  const buffer = await new OfflineAudioContext(
    1,
    1,
    SAMPLE_RATE,
  ).decodeAudioData(recording.slice().buffer);
  const length = Math.min(buffer.length, LIMITS.voiceSeconds * SAMPLE_RATE);
  const context = new OfflineAudioContext(1, length, SAMPLE_RATE);
  const source = new AudioBufferSourceNode(context, { buffer });
  source.connect(context.destination);
  source.start();
  return context.startRendering();
}

/** For browsers only: a recording as an .m4a file. */
export async function encodeAac(recording: Clip["bytes"]): Promise<Clip> {
  const audio = await decode(recording);
  const target = new BufferTarget();
  const format = new Mp4OutputFormat({ fastStart: "in-memory" });
  const output = new Output({ format, target });
  const track = new AudioBufferSource({
    codec: "aac",
    bitrate: VOICE_BIT_RATE,
  });
  output.addAudioTrack(track);
  await output.start();
  await track.add(audio);
  await output.finalize();
  if (!target.buffer) throw new Error("The encoder wrote nothing.");
  return { bytes: new Uint8Array(target.buffer), seconds: audio.duration };
}
