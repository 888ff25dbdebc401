import { chunks } from "@/src/lib/chunks";
import { LIMITS } from "@/src/lib/limits";
import type { RecordKind } from "@/src/lib/vocabulary";

import { unsent, type SyncState } from "./row";
import type { Table } from "./table";

/** Puts the rows that are in `state` back in the outbox. */
export async function requeue<K extends RecordKind>(
  table: Table<K>,
  state: SyncState,
  rows = table.all(),
): Promise<void> {
  const ids = rows
    .filter(({ syncState }) => syncState === state)
    .map(({ record }) => record.id);
  for (const batch of chunks(ids, LIMITS.batchRecords)) {
    await table.update(batch, (stored) =>
      stored?.syncState === state
        ? [unsent(stored.record, stored.ancestors)]
        : [],
    );
  }
}
