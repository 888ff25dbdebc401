/** One frame of silence in each codec, at 48 kHz in mono. */
const CODECS = {
  aac: {
    frame: [0x00, 0xc8, 0x00, 0x80, 0x23, 0x80],
    frameS: 1024 / 48_000,
    config: { codec: "mp4a.40.2", description: Uint8Array.of(0x11, 0x88) },
  },
  opus: { frame: [0xf8, 0xff, 0xfe], frameS: 0.02, config: { codec: "opus" } },
};

/** A real, silent recording. */
export async function aRecording(
  seconds: number,
  codec: keyof typeof CODECS = "aac",
  container: "mp4" | "fragmented" | "adts" = "mp4",
): Promise<Buffer> {
  // Imported as the server imports it, or a second copy would load.
  const {
    AdtsOutputFormat,
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacket,
    Mp4OutputFormat,
    Output,
  } = await import("mediabunny");
  const format =
    container === "adts"
      ? new AdtsOutputFormat()
      : new Mp4OutputFormat({
          fastStart: container === "fragmented" && container,
        });
  const { frame, frameS, config } = CODECS[codec];
  const target = new BufferTarget();
  const output = new Output({ format, target });
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  await output.start();
  for (let i = 0; i * frameS < seconds; i++) {
    await source.add(
      new EncodedPacket(Uint8Array.from(frame), "key", i * frameS, frameS),
      {
        decoderConfig: { ...config, numberOfChannels: 1, sampleRate: 48_000 },
      },
    );
  }
  await output.finalize();
  return Buffer.from(target.buffer!);
}
