import * as z from "zod/mini";

import { RECORD_SHAPE } from "@/src/lib/schemas/records";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import type { AccountStorage } from "../storage/accountStorage";
import { cursorKey, pullKey } from "../storage/keys";

const gapsSchema = z.object({
  /** The first pull hasn't reached its last page. */
  unfinished: z.boolean(),
  /** The release that couldn't read a record, and went on without it. */
  passedOverBy: z.nullable(z.string()),
  /** The `RECORD_SHAPE` that pulled. 0.1.0 and 0.2.0 note none. */
  shape: z.optional(z.int()),
});

/** What the device lacks, although it has a cursor. */
export type Gaps = z.infer<typeof gapsSchema>;

export async function readGaps(
  { documents }: AccountStorage,
  kind: RecordKind,
): Promise<Gaps> {
  const gaps = await documents
    .read(pullKey(kind), gapsSchema)
    .catch(() => null);
  if (gaps?.shape === RECORD_SHAPE) return gaps;
  // Another release made the last pull, perhaps in another tab, and may have dropped fields.
  const unfinished = gaps?.unfinished ?? false;
  return { unfinished, passedOverBy: "unknown", shape: RECORD_SHAPE };
}

/** How far the device has pulled: null before the first pull, and undefined when that can't be read. */
export function readCursor(
  { documents }: AccountStorage,
  kind: RecordKind,
): Promise<string | null | undefined> {
  return documents.read(cursorKey(kind), z.string()).catch(() => undefined);
}

/** Whether this device has ever pulled the whole account. */
export async function hasFetchedAll(storage: AccountStorage): Promise<boolean> {
  const fetched = RECORD_KINDS.map(async (kind) => {
    const [cursor, { unfinished }] = await Promise.all([
      readCursor(storage, kind),
      readGaps(storage, kind),
    ]);
    return cursor !== null && !unfinished;
  });
  return (await Promise.all(fetched)).every(Boolean);
}
