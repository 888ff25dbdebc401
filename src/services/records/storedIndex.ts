import { localDateOf, monthOf } from "@/src/lib/calendar";
import {
  buildIndex,
  launchIndexSchema,
  updateIndex,
  type LaunchIndex,
} from "@/src/lib/records/launchIndex";
import { sameJson } from "@/src/lib/sameJson";
import type { RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import type { Documents } from "../storage/documents";
import { indexKey } from "../storage/keys";

const thisMonth = (): string => monthOf(localDateOf(new Date()));

/** A table's launch index. It is made from the rows, so losing it only costs one slow launch. */
export class StoredIndex<K extends RecordKind> {
  /** As this tab last read or wrote it. */
  value: LaunchIndex | null = null;

  /** `allRecords` gives null until every row has been read. */
  constructor(
    private readonly kind: K,
    private readonly documents: Documents,
    private readonly allRecords: () => RecordOf[K][] | null,
  ) {}

  get key(): string {
    return indexKey(this.kind);
  }

  read(): Promise<LaunchIndex | null> {
    return this.documents.read(this.key, launchIndexSchema).catch(() => null);
  }

  /** The index to store along with a write, if it can be known yet. */
  async after(
    replaced: RecordOf[K][],
    written: RecordOf[K][],
  ): Promise<LaunchIndex | null> {
    const before = (await this.read()) ?? this.build();
    return (
      before && updateIndex(this.kind, before, replaced, written, thisMonth())
    );
  }

  /** Stores the index afresh if it is missing, or doesn't agree with the rows. */
  async rebuild(): Promise<void> {
    const built = this.build();
    if (built && !sameJson(built, await this.read()))
      await this.documents.write(this.key, built).catch(() => undefined);
  }

  private build(): LaunchIndex | null {
    const records = this.allRecords();
    return records && buildIndex(this.kind, records, thisMonth());
  }
}
