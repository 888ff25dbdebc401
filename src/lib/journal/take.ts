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

/** The marks near the start of each container that a recorder makes, with the place of each. */
const CONTAINERS = [
  { extension: "webm", at: 0, mark: "\x1a\x45\xdf\xa3" },
  { extension: "ogg", at: 0, mark: "OggS" },
  { extension: "m4a", at: 4, mark: "ftyp" },
];

/** A name by which a player knows the recording's format. A phone's is ADTS, which is ".aac". */
export function playableName({ name, bytes }: Omit<Take, "seconds">): string {
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const container = CONTAINERS.find(({ at, mark }) =>
    start.startsWith(mark, at),
  );
  return `${name.replace(/\.\w+$/, "")}.${container?.extension ?? "aac"}`;
}
