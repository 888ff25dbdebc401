import { LIMITS } from "../limits";

export interface Clip {
  bytes: Uint8Array<ArrayBuffer>;
  seconds: number;
}

/** A recording, in whatever format the device made it. */
export interface Take extends Clip {
  /** A file name of its own. */
  name: string;
}

/** Whether it was only a slip of the finger. */
export function isTooShort({ bytes, seconds }: Clip): boolean {
  return bytes.length === 0 || seconds < 0.5;
}

/** Its length, as a reflection holds it. */
export function wholeSeconds({ seconds }: Clip): number {
  return Math.min(Math.round(seconds), LIMITS.voiceSeconds);
}
