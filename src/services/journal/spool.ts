import type { Take } from "@/src/lib/journal/take";

import { RECORDER_FOLDER } from "./recorderFormat";
import { VOICE_BIT_RATE } from "./recording";
import { openFolder, type Folder } from "../storage/folder";

/** Where recordings are written while they are made, so that they outlast a killed app. */
export interface Spool {
  names(): Promise<string[]>;
  /** Its length is an estimate. */
  read(name: string): Promise<Take>;
  remove(name: string): Promise<void>;
}

/** On a phone it is the recorder's own folder, which all accounts share. */
export function openSpool(_voices: Folder): Spool {
  const { names, read, remove } = openFolder("document", RECORDER_FOLDER);
  return {
    names,
    remove,
    async read(name) {
      const bytes = await read(name);
      return { name, bytes, seconds: (8 * bytes.length) / VOICE_BIT_RATE };
    },
  };
}
