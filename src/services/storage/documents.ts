import type * as z from "zod/mini";

import type { Database } from "./database";
import { withReadTimeout } from "./readTimeout";
import { failedToWrite, unreadable } from "./storageError";

/**
 * The version of the wrapping that `encode` puts round a value, and not of the values. A browser tab
 * of an earlier release shares this storage and reads no other number, so a value changes in one of
 * two ways, each with a new sample in the tests:
 * - It gains an optional field that it can do without, since that tab drops it when it writes.
 * - It moves to a new key, and its reader falls back on the old one.
 */
const FORMAT = 1;

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

export function decode<T>(text: string, schema: z.ZodMiniType<T>): T {
  try {
    const { format, value } = JSON.parse(text) as {
      format: unknown;
      value: unknown;
    };
    if (format === FORMAT) return schema.parse(value);
  } catch (cause) {
    throw unreadable(cause);
  }
  throw unreadable();
}

type KeyValues = Omit<Database, "open" | "keys" | "erase">;

/** Values that aren't synced records, such as a draft or the streak. */
export class Documents<S extends KeyValues = Database> {
  constructor(private readonly storage: S) {}

  /** The value, or null when there is none. Rejects when there is one that can't be read, so that it isn't overwritten. */
  async read<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | null> {
    const text =
      (await withReadTimeout(this.storage.getMany([key])))[key] ?? null;
    return text === null ? null : decode(text, schema);
  }

  write(key: string, value: unknown): Promise<void> {
    return this.storage.setMany({ [key]: encode(value) }).catch(failedToWrite);
  }

  remove(...keys: string[]): Promise<void> {
    return this.storage.removeMany(keys);
  }

  keys(this: Documents, prefix: string): Promise<string[]> {
    return this.storage.keys(prefix);
  }
}
