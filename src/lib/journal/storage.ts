import type { Draft } from "./draft";
import type { Clip } from "./take";
import type { Reflection } from "../schemas/records";

type Bytes = Clip["bytes"];

/** All that an editor needs of the device. */
export interface EditorStorage {
  userId: string;
  now(): Date;
  newId(): string;
  /** The copy that sync moved this version to, or else the version itself. */
  follow(version: Reflection): Reflection;
  /** Null when it is deleted. */
  readReflection(id: string): Promise<Reflection | null>;
  saveReflection(
    base: Reflection | null,
    edit: Reflection,
  ): Promise<Reflection>;
  /** Resolves to false, and deletes nothing, if it is no longer as it was seen. */
  deleteReflection(seen: Reflection): Promise<boolean>;
  unfinished: {
    readReflection(id: string): Promise<Draft | null>;
    writeReflection(draft: Draft): Promise<void>;
    removeDraft(id: string): Promise<void>;
    removeEntry(id: string): Promise<void>;
    unspool(name: string): Promise<void>;
  };
  /** Removes a voice note's file, unless a reflection names it. */
  releaseVoice(name: string): Promise<void>;
  voices: {
    /** Null when there is no such file. */
    sizeOf(name: string): Promise<number | null>;
    read(name: string): Promise<Bytes>;
    write(name: string, bytes: Bytes): Promise<void>;
    remove(name: string): Promise<void>;
  };
  toAac(recording: Bytes): Promise<Clip>;
}
