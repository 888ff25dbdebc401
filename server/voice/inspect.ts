import { LIMITS } from "../../src/lib/limits";
import { ApiError } from "../errors";

/** Encoders add frames at both ends, and recorders stop a moment late. */
const SLACK_SECONDS = 2;

async function aacSeconds(bytes: Uint8Array): Promise<number> {
  const { BufferSource, Input, MP4, QTFF } = await import("mediabunny");
  const input = new Input({
    source: new BufferSource(bytes),
    formats: [MP4, QTFF],
  });
  try {
    const [track, ...others] = await input.getTracks();
    if (!track || others.length > 0 || (await track.getCodec()) !== "aac")
      return 0;
    return await track.computeDuration();
  } catch {
    return 0;
  } finally {
    input.dispose();
  }
}

/** The length in whole seconds of a voice note, judged by its bytes. Throws if it isn't one. */
export async function voiceSecondsOf(bytes: Uint8Array): Promise<number> {
  const seconds = await aacSeconds(bytes);
  if (!(seconds > 0)) {
    throw new ApiError(
      415,
      "not_aac",
      "A voice note must be AAC audio in an .m4a file.",
    );
  }
  if (seconds > LIMITS.voiceSeconds + SLACK_SECONDS) {
    throw new ApiError(
      413,
      "voice_too_long",
      `A voice note can last at most ${LIMITS.voiceSeconds / 60} minutes.`,
    );
  }
  return Math.min(Math.round(seconds), LIMITS.voiceSeconds);
}
