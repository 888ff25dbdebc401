import { localDateOf, monthOf } from "@/src/lib/calendar";
import {
  buildIndex,
  launchIndexSchema,
  updateIndex,
  type LaunchIndex,
} from "@/src/lib/records/launchIndex";
import { sameJson } from "@/src/lib/sameJson";
import type { AnyRecord } from "@/src/lib/schemas/records";

import type { Documents } from "../storage/documents";

const thisMonth = (): string => monthOf(localDateOf(new Date()));

/** A table's launch index. It is made from the rows, so losing it only costs one slow launch. */
export class StoredIndex {
  /** As this tab last read or wrote it. */
  value: LaunchIndex | null = null;

  /** `allRecords` gives null until every row has been read. */
  constructor(
    readonly key: string,
    private readonly documents: Documents,
    private readonly allRecords: () => AnyRecord[] | null,
  ) {}

  read(): Promise<LaunchIndex | null> {
    return this.documents.read(this.key, launchIndexSchema).catch(() => null);
  }

  /** The index to store along with a write, if it can be known yet. */
  async after(
    replaced: AnyRecord[],
    written: AnyRecord[],
  ): Promise<LaunchIndex | null> {
    const before = (await this.read()) ?? this.build();
    return before && updateIndex(before, replaced, written, thisMonth());
  }

  /** Mends one that is missing, or that a tab of an older release left behind. */
  async rebuild(): Promise<void> {
    const built = this.build();
    if (built && !sameJson(built, await this.read()))
      await this.documents.write(this.key, built).catch(() => undefined);
  }

  private build(): LaunchIndex | null {
    const records = this.allRecords();
    return records && buildIndex(records, thisMonth());
  }
}
