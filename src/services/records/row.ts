import * as z from "zod/mini";

import { RECORD_SCHEMAS, type RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

const SYNC_STATES = ["local", "synced", "failed"] as const;
export type SyncState = (typeof SYNC_STATES)[number];

/** A record as the device stores it. The rows that aren't "synced" are the outbox. */
export interface Row<T> {
  record: T;
  syncState: SyncState;
  /** Failed attempts to send this version. */
  tries: number;
}

export type RowOf<K extends RecordKind> = Row<RecordOf[K]>;

export function unsent<T>(record: T): Row<T> {
  return { record, syncState: "local", tries: 0 };
}

function rowSchema<T>(record: z.ZodMiniType<T>): z.ZodMiniType<Row<T>> {
  return z.object({ record, syncState: z.enum(SYNC_STATES), tries: z.int() });
}

export const ROW_SCHEMAS: { [K in RecordKind]: z.ZodMiniType<RowOf<K>> } = {
  sessions: rowSchema(RECORD_SCHEMAS.sessions),
  moods: rowSchema(RECORD_SCHEMAS.moods),
  reflections: rowSchema(RECORD_SCHEMAS.reflections),
};
