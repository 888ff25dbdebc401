import type { Take } from "@/src/lib/journal/storage";
import { LIMITS } from "@/src/lib/limits";

/** A recording under way. */
export interface Recording {
  seconds(): number;
  stop(): void;
  /** Settles however it ends: by `stop`, at the limit, or by an interruption. */
  ended: Promise<Take>;
}

export class MicrophoneRefused extends Error {}

/** Plenty for speech in one channel. Five minutes take 2.4 MB. */
export const VOICE_BIT_RATE = 64_000;

export function microphoneFailed(cause: unknown): Error {
  return new Error(
    "The microphone couldn't be started. Check that there is one, and that no other app is using it.",
    { cause },
  );
}

/** Throws if there is too little to be a voice note. */
export function takeOf(bytes: Take["bytes"], seconds: number): Take {
  if (bytes.length === 0 || seconds < 0.5)
    throw new Error("That was too short to keep. Tap Record, then speak.");
  return { bytes, seconds: Math.min(Math.round(seconds), LIMITS.voiceSeconds) };
}
