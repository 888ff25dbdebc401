import type { Input, InputAudioTrack } from "mediabunny";
import { setImmediate as letOthersRun } from "node:timers/promises";

import { LIMITS } from "../../src/lib/limits";
import { ApiError } from "../errors";

/** Encoders add frames at both ends, and recorders stop a moment late. */
const SLACK_SECONDS = 2;

/** A few milliseconds of work. Five minutes of audio have 14,000. */
const PACKETS_AT_ONCE = 100;

/** Loaded at first use, to keep it out of the server's start-up. */
const mediabunny = () => import("mediabunny");

const notAac = (): ApiError =>
  new ApiError(
    415,
    "not_aac",
    "A voice note must be AAC audio, such as an .m4a file.",
  );

function requireShortEnough(seconds: number): void {
  if (seconds > LIMITS.voiceSeconds + SLACK_SECONDS) {
    throw new ApiError(
      413,
      "voice_too_long",
      `A voice note can last at most ${LIMITS.voiceSeconds / 60} minutes.`,
    );
  }
}

async function onlyTrackOf(input: Input): Promise<InputAudioTrack> {
  const [track, ...others] = await input.getTracks();
  if (
    !track?.isAudioTrack() ||
    others.length > 0 ||
    (await track.getCodec()) !== "aac"
  )
    throw notAac();
  return track;
}

/** The same packets in the container that a `voicePath` promises. Nothing is encoded again. */
async function repackaged(track: InputAudioTrack): Promise<Uint8Array> {
  const {
    BufferTarget,
    EncodedAudioPacketSource,
    EncodedPacketSink,
    Mp4OutputFormat,
    Output,
  } = await mediabunny();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  const copy = new EncodedAudioPacketSource("aac");
  output.addAudioTrack(copy);
  await output.start();

  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  let count = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    requireShortEnough(packet.timestamp);
    await copy.add(packet, { decoderConfig });
    if (++count % PACKETS_AT_ONCE === 0) await letOthersRun();
  }
  await output.finalize();
  return new Uint8Array(target.buffer!);
}

/** Judges an upload by its bytes, and throws if it isn't a voice note. */
export async function acceptRecording(
  bytes: Uint8Array,
): Promise<{ m4a: Uint8Array; voiceDurationS: number }> {
  const { ADTS, BufferSource, Input, MP4, QTFF } = await mediabunny();
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, QTFF, ADTS],
  });
  try {
    const track = await onlyTrackOf(input);
    // First, since a bare stream's length is known only once all of it has been read.
    const m4a =
      (await input.getFormat()) === ADTS ? await repackaged(track) : bytes;
    const seconds = await track.computeDuration();
    requireShortEnough(seconds);
    if (!(seconds > 0)) throw notAac();
    return {
      m4a,
      voiceDurationS: Math.min(Math.round(seconds), LIMITS.voiceSeconds),
    };
  } catch (error) {
    throw error instanceof ApiError ? error : notAac();
  } finally {
    input.dispose();
  }
}
