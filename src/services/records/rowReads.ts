import type * as z from "zod/mini";

import type { Database } from "../storage/database";
import { decode } from "../storage/documents";
import { withReadTimeout } from "../storage/readTimeout";

/** What a read found, by key. */
export interface Found<T> {
  /** An absent row maps to undefined. One that is corrupt, slow or failing is left out. */
  rows: Map<string, T | undefined>;
  /** Whether a row was slow or failed, and so may read well another time. */
  missed: boolean;
}

/** Reads and decodes rows. One bad row spoils a whole read, so a failed read is tried again row by row. `onLate` gets a slow row when it comes. */
export async function readRows<T>(
  storage: Database,
  keys: string[],
  schema: z.ZodMiniType<T>,
  onLate?: (found: Found<T>) => void,
): Promise<Found<T>> {
  function decodeAll(texts: Record<string, string | null>): Found<T> {
    const rows = new Map<string, T | undefined>();
    for (const key of keys) {
      const text = texts[key] ?? null;
      try {
        rows.set(key, text === null ? undefined : decode(text, schema));
      } catch {}
    }
    return { rows, missed: false };
  }

  const read = storage.getMany(keys);
  const texts = await withReadTimeout(read).catch(() => null);
  if (texts) return decodeAll(texts);
  if (keys.length === 1) {
    read.then(
      (late) => onLate?.(decodeAll(late)),
      () => undefined,
    );
    return { rows: new Map(), missed: true };
  }
  const each = await Promise.all(
    keys.map((key) => readRows(storage, [key], schema, onLate)),
  );
  return {
    rows: new Map(each.flatMap(({ rows }) => [...rows])),
    missed: each.some(({ missed }) => missed),
  };
}
