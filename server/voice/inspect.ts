import type { Input } from "mediabunny";

import { LIMITS } from "../../src/lib/limits";
import { ApiError } from "../errors";

/** Encoders add frames at both ends, and recorders stop a moment late. */
const SLACK_SECONDS = 2;

/** Loaded at first use, to keep it out of the server's start-up. */
const mediabunny = () => import("mediabunny");

const notAac = (): ApiError =>
  new ApiError(
    415,
    "not_aac",
    "A voice note must be AAC audio, such as an .m4a file.",
  );

async function secondsOf(input: Input): Promise<number> {
  const [track, ...others] = await input.getTracks();
  if (!track || others.length > 0 || (await track.getCodec()) !== "aac")
    throw notAac();

  const seconds = await track.computeDuration();
  if (seconds > LIMITS.voiceSeconds + SLACK_SECONDS) {
    throw new ApiError(
      413,
      "voice_too_long",
      `A voice note can last at most ${LIMITS.voiceSeconds / 60} minutes.`,
    );
  }
  if (!(seconds > 0)) throw notAac();
  return seconds;
}

/** The same packets in the container that a `voicePath` promises. Nothing is encoded again. */
async function repackaged(input: Input): Promise<Uint8Array> {
  const { BufferTarget, Conversion, Mp4OutputFormat, Output } =
    await mediabunny();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  await (await Conversion.init({ input, output })).execute();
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
    const seconds = await secondsOf(input);
    return {
      m4a: (await input.getFormat()) === ADTS ? await repackaged(input) : bytes,
      voiceDurationS: Math.min(Math.round(seconds), LIMITS.voiceSeconds),
    };
  } catch (error) {
    throw error instanceof ApiError ? error : notAac();
  } finally {
    input.dispose();
  }
}
