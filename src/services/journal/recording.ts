import type { Take } from "@/src/lib/journal/take";

/** A recording under way. */
export interface Recording {
  /** Its name in the spool. */
  name: string;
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
