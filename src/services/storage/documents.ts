import type { AsyncStorage } from "@react-native-async-storage/async-storage";
import type * as z from "zod/mini";

import { withReadTimeout } from "./readTimeout";
import { failedToWrite, unreadable } from "./storageError";

export type KeyValues = Pick<
  AsyncStorage,
  "getMany" | "setMany" | "removeMany" | "getAllKeys"
>;

/** Raise this, and migrate in `decode`, when the shape of anything in an account's storage changes. */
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

/** An account's values that aren't synced records, such as a draft or its streak. */
export class Documents {
  constructor(private readonly storage: KeyValues) {}

  /** Null when there is none. Rejects when there is one that can't be read, so that it isn't overwritten. */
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

  async keys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) =>
      key.startsWith(prefix),
    );
  }
}
