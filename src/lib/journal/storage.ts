import type { Reflection } from "../schemas/records";
import type { Draft } from "./draft";

type Bytes = Uint8Array<ArrayBuffer>;

/** A recording, in whatever format the device made it. */
export interface Take {
  bytes: Bytes;
  seconds: number;
}

/** All that an editor needs of the device. */
export interface EditorStorage {
  userId: string;
  now(): Date;
  newId(): string;
  /** The copy that sync moved this version to, or else the version itself. */
  follow(version: Reflection): Reflection;
  saveReflection(
    base: Reflection | null,
    edit: Reflection,
  ): Promise<Reflection>;
  deleteReflection(id: string): Promise<void>;
  writeDraft(draft: Draft): Promise<void>;
  removeDraft(id: string): Promise<void>;
  voices: {
    read(name: string): Promise<Bytes>;
    write(name: string, bytes: Bytes): Promise<void>;
    remove(name: string): Promise<void>;
  };
  toAac(recording: Bytes): Promise<Bytes>;
}
