import { chunks } from "@/src/lib/chunks";
import { LIMITS } from "@/src/lib/limits";
import { isLive } from "@/src/lib/records/content";
import { sameJson } from "@/src/lib/sameJson";
import type { PutResult } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { SyncLink } from "./link";
import { isRefusal, MAX_TRIES, waitAskedBy } from "./retries";
import type { RowOf } from "./row";
import type { Table } from "./table";

/** The most text in one batch. A full batch of long reflections is megabytes, which a weak connection can't send before the timeout. */
const BATCH_CHARACTERS = 250_000;

function* batchesOf<K extends RecordKind>(
  rows: RowOf<K>[],
): Generator<RowOf<K>[]> {
  let batch: RowOf<K>[] = [];
  let characters = 0;
  for (const row of rows) {
    const size = JSON.stringify(row.record).length;
    if (
      batch.length === LIMITS.batchRecords ||
      (batch.length > 0 && characters + size > BATCH_CHARACTERS)
    ) {
      yield batch;
      batch = [];
      characters = 0;
    }
    batch.push(row);
    characters += size;
  }
  if (batch.length > 0) yield batch;
}

/** Counts failed tries against rows, unless they have been synced or edited since they were sent. */
export async function countTries<K extends RecordKind>(
  table: Table<K>,
  sent: RowOf<K>[],
  count = 1,
): Promise<void> {
  for (const batch of chunks(
    sent.filter(({ record }) => table.get(record.id)?.syncState === "local"),
    LIMITS.batchRecords,
  )) {
    const versions = new Map(batch.map(({ record }) => [record.id, record]));
    await table.update([...versions.keys()], (stored, id) => {
      if (
        stored?.syncState !== "local" ||
        !sameJson(stored.record, versions.get(id))
      )
        return [];
      const tries = stored.tries + count;
      return [
        {
          ...stored,
          tries,
          syncState: tries >= MAX_TRIES ? "failed" : "local",
        },
      ];
    });
  }
}

/** Counts what `error` says of the rows that were being sent. A server that only asks for a wait uses no try. */
export async function countFailure<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  sent: RowOf<K>[],
  error: unknown,
): Promise<void> {
  if (link.usesTries() && waitAskedBy(error) === null)
    await countTries(table, sent);
}

export interface Pushed {
  statuses: Map<string, PutResult["status"]>;
  /** Why the server would take no more, such as a full quota. */
  refusal: string | null;
}

/**
 * Sends rows. They stay unsent until a pull brings them back: only then does the cursor cover
 * them, so only then would a restored backup be noticed.
 */
export async function push<K extends RecordKind>(
  link: SyncLink,
  table: Table<K>,
  rows: RowOf<K>[],
): Promise<Pushed> {
  const statuses: Pushed["statuses"] = new Map();
  // Deletions go first and apart, since an account that is full still takes them.
  const batches = [
    ...batchesOf(rows.filter(({ record }) => !isLive(record))),
    ...batchesOf(rows.filter(({ record }) => isLive(record))),
  ];
  for (const [index, batch] of batches.entries()) {
    await link.mayContinue();
    const data = { records: batch.map(({ record }) => record) };
    let results: PutResult[];
    try {
      ({ results } = await link.api<{ results: PutResult[] }>(
        "PUT",
        `/${table.kind}`,
        { data },
      ));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await countTries(table, batches.slice(index).flat(), MAX_TRIES);
      return { statuses, refusal: error.message };
    }
    for (const { id, status } of results) statuses.set(id, status);
    await countTries(
      table,
      batch.filter(({ record }) => statuses.get(record.id) === "invalid"),
      MAX_TRIES,
    );
  }
  return { statuses, refusal: null };
}
