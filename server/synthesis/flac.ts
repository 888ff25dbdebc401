import { registerFlacEncoder } from "@mediabunny/flac-encoder";
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  FlacOutputFormat,
  Output,
} from "mediabunny";

import { RATE } from "./signal";

registerFlacEncoder();

/** Takes interleaved 16-bit stereo. FLAC adds no samples, so a loop stays a loop. */
export async function encodeFlac(samples: Int16Array): Promise<Uint8Array> {
  const target = new BufferTarget();
  const output = new Output({ format: new FlacOutputFormat(), target });
  const source = new AudioSampleSource({ codec: "flac" });
  output.addAudioTrack(source);
  await output.start();

  const sample = new AudioSample({
    data: samples,
    format: "s16",
    numberOfChannels: 2,
    sampleRate: RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return new Uint8Array(target.buffer!);
}
