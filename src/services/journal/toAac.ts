import type { Clip } from "@/src/lib/journal/take";

import { wait } from "../wait";

/** About five seconds of audio. Between such stretches the screen gets its turn. */
const PACKETS_PER_STEP = 200;

/** A phone records AAC already, so its packets only move into an .m4a file. A last one that was cut short is left out. */
export async function toAac(recording: Clip["bytes"]): Promise<Clip> {
  const media = await import("mediabunny");
  const input = new media.Input({
    source: new media.BufferSource(recording),
    formats: [media.MP4, media.ADTS],
  });
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error("There is no audio in it.");
  const seconds = await track.computeDuration();
  if ((await input.getFormat()) === media.MP4)
    return { bytes: recording, seconds };

  const target = new media.BufferTarget();
  const format = new media.Mp4OutputFormat();
  const output = new media.Output({ format, target });
  const source = new media.EncodedAudioPacketSource("aac");
  output.addAudioTrack(source);
  await output.start();

  const packets = new media.EncodedPacketSink(track);
  let packet = await packets.getFirstPacket();
  for (let count = 1; packet; count++) {
    await source.add(packet, { decoderConfig });
    if (count % PACKETS_PER_STEP === 0) await wait(0);
    packet = await packets.getNextPacket(packet);
  }
  await output.finalize();
  return { bytes: new Uint8Array(target.buffer!), seconds };
}
