import assert from "node:assert/strict";

/** Decodes 16-bit stereo FLAC with libFLAC, to samples between -1 and 1. */
export async function decodeFlac(bytes) {
  const { FLACDecoder } = await import("@wasm-audio-decoders/flac");
  const decoder = new FLACDecoder();
  await decoder.ready;
  const { errors, bitDepth, sampleRate, channelData } =
    await decoder.decodeFile(bytes);
  decoder.free();
  assert.deepEqual([errors, bitDepth, channelData.length], [[], 16, 2]);
  return { rate: sampleRate, channels: channelData };
}
