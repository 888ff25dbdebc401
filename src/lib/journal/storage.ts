import type { Reflection } from "../schemas/records";
import type { Draft } from "./draft";
import type { Clip } from "./take";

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
  writeDraft(draft: Draft): Promise<void>;
  removeDraft(id: string): Promise<void>;
  voices: {
    read(name: string): Promise<Bytes>;
    write(name: string, bytes: Bytes): Promise<void>;
    remove(name: string): Promise<void>;
  };
  toAac(recording: Bytes): Promise<Clip>;
}
