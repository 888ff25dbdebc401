import * as z from "zod/mini";

import type { Live } from "@/src/lib/records/content";
import {
  moodSchema,
  RECORD_SCHEMAS,
  type RecordOf,
} from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

const SYNC_STATES = ["local", "synced", "failed"] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** A record as the device stores it. The rows that aren't "synced" are the outbox. */
export interface Row<T> {
  record: T;
  syncState: SyncState;
  /** Failed attempts to send this version. */
  tries: number;
  /** For an unsent edit of a check-in, the versions that it was made from, oldest first. They show which fields it changed. */
  ancestors?: Live<T>[];
}

export type RowOf<K extends RecordKind> = Row<RecordOf[K]>;

export function unsent<T>(record: T, ancestors?: Live<T>[]): Row<T> {
  return { record, syncState: "local", tries: 0, ancestors };
}

const sending = { syncState: z.enum(SYNC_STATES), tries: z.int() };

export const ROW_SCHEMAS: { [K in RecordKind]: z.ZodMiniType<RowOf<K>> } = {
  sessions: z.object({ record: RECORD_SCHEMAS.sessions, ...sending }),
  moods: z.object({
    record: RECORD_SCHEMAS.moods,
    ...sending,
    ancestors: z.optional(z.array(moodSchema)),
  }),
  reflections: z.object({ record: RECORD_SCHEMAS.reflections, ...sending }),
};
