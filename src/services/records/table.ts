import { chunks } from "@/src/lib/chunks";
import { sameJson } from "@/src/lib/sameJson";
import type { RecordKind } from "@/src/lib/vocabulary";

import { whenNotPacing } from "../backgroundWork";
import { ROW_SCHEMAS, type RowOf } from "./row";
import { readRows, type Found } from "./rowReads";
import { StoredIndex } from "./storedIndex";
import type { Database } from "../storage/database";
import { Documents, encode } from "../storage/documents";
import { exclusively } from "../storage/exclusive";
import { rowKey } from "../storage/keys";
import { failedToWrite } from "../storage/storageError";

/** Small enough that decoding one read doesn't hold up a frame for long. */
const ROWS_PER_READ = 250;
const BULK_SHARE = 0.25;

export interface TableEvents {
  /** The table's rows are different now. `written` has the ids that this tab wrote, if it did. */
  changed(kind: RecordKind, written?: string[]): void;
  /** A row is slow or can't be read. It stays as it is. */
  unreadable(): void;
}

/** Gives the documents to write together with an update's rows, or null to write nothing at all. */
export type Alongside = (read: {
  missed: boolean;
}) => Promise<Record<string, unknown> | null>;

/** The records of one kind: a storage row each, and a copy in memory that follows every write. */
export class Table<K extends RecordKind> {
  /** By storage key. */
  private readonly rows = new Map<string, RowOf<K>>();
  readonly index: StoredIndex<K>;
  /** Whether memory holds every row that can ever be read. */
  isWhole = false;
  /** The ids written and not yet announced, during `inBulk`. */
  private unannounced: string[] | null = null;

  constructor(
    readonly kind: K,
    private readonly storage: Database,
    private readonly lockName: string,
    private readonly events: TableEvents,
  ) {
    this.index = new StoredIndex(kind, new Documents(storage), () =>
      this.isWhole ? this.all().map(({ record }) => record) : null,
    );
  }

  all(): RowOf<K>[] {
    return [...this.rows.values()];
  }

  /** The rows that the server lacks. */
  unsentRows(): RowOf<K>[] {
    return this.all().filter(({ syncState }) => syncState !== "synced");
  }

  get(id: string): RowOf<K> | undefined {
    return this.rows.get(this.key(id));
  }

  /** Reads the rows that the launch index names, and resolves to whether there is one. */
  async loadRecent(): Promise<boolean> {
    const index = await this.index.read();
    if (!index) return false;
    this.index.value ??= index;
    await this.loadKeys(Object.keys(index.recent).map((id) => this.key(id)));
    return true;
  }

  async load(): Promise<void> {
    this.isWhole = await this.loadKeys(await this.storage.keys(this.key("")));
  }

  /** Runs `work`, announcing its writes only as they add up to a share of the table, since each announcement makes the screens walk every row. */
  async inBulk(work: () => Promise<void>): Promise<void> {
    const ids: string[] = (this.unannounced = []);
    await work().finally(() => {
      this.unannounced = null;
      if (ids.length > 0) this.events.changed(this.kind, ids);
    });
  }

  /** Reads again what another tab wrote. */
  async refresh(ids: string[]): Promise<void> {
    await exclusively(this.lockName, async () => {
      let changed = false;
      for (const chunk of chunks(ids, ROWS_PER_READ))
        if (this.catchUp(await this.read(chunk.map((id) => this.key(id)))))
          changed = true;
      if (changed) this.events.changed(this.kind);
    });
  }

  /**
   * Replaces each row with those that `change` returns, in one write. `change` sees what storage
   * holds now, whichever tab wrote it. Resolves to the ids that were left alone because their rows
   * are unreadable.
   */
  update(
    ids: string[],
    change: (stored: RowOf<K> | undefined, id: string) => RowOf<K>[],
    alongside: Alongside = async () => ({}),
  ): Promise<string[]> {
    return exclusively(this.lockName, async () => {
      const found = await this.read(ids.map((id) => this.key(id)));
      if (this.catchUp(found)) this.events.changed(this.kind);
      const isReadable = (id: string): boolean => found.rows.has(this.key(id));

      const documents = await alongside(found);
      if (documents) {
        await this.write(
          ids
            .filter(isReadable)
            .flatMap((id) => change(found.rows.get(this.key(id)), id)),
          documents,
        );
      }
      return ids.filter((id) => !isReadable(id));
    });
  }

  /** Removes the rows that the server has, and resolves to them. The caller holds the account's lock. */
  async removeSynced(): Promise<RowOf<K>[]> {
    const removed: RowOf<K>[] = [];
    this.rows.clear();
    const keys = await this.storage.keys(this.key(""));
    for (const chunk of chunks(keys, ROWS_PER_READ)) {
      const synced: string[] = [];
      for (const [key, row] of (await this.read(chunk)).rows) {
        if (row?.syncState === "synced") {
          synced.push(key);
          removed.push(row);
        } else if (row) this.rows.set(key, row);
      }
      await this.storage.removeMany(synced);
    }
    return removed;
  }

  private key(id: string): string {
    return rowKey(this.kind, id);
  }

  /** Reads rows into memory and announces them together. A slow one is reported, and announced when it comes. Resolves to whether none was slow. */
  private async loadKeys(keys: string[]): Promise<boolean> {
    const show = (...reads: Found<RowOf<K>>[]): void => {
      // A row already in memory was written since its read began.
      for (const { rows } of reads)
        for (const [key, row] of rows)
          if (row && !this.rows.has(key)) this.rows.set(key, row);
      this.events.changed(this.kind);
    };
    const reads = [];
    for (const chunk of chunks(keys, ROWS_PER_READ)) {
      await whenNotPacing();
      reads.push(await this.read(chunk, show));
    }
    if (reads.length > 0) show(...reads);
    return reads.every(({ missed }) => !missed);
  }

  private async read(
    keys: string[],
    onLate?: (found: Found<RowOf<K>>) => void,
  ): Promise<Found<RowOf<K>>> {
    const schema = ROW_SCHEMAS[this.kind];
    const found = await readRows<RowOf<K>>(this.storage, keys, schema, onLate);
    if (keys.some((key) => !found.rows.has(key))) this.events.unreadable();
    return found;
  }

  /** Makes memory agree with what was read, and says whether it had to. An unchanged row keeps its identity. */
  private catchUp({ rows }: Found<RowOf<K>>): boolean {
    const stale = [...rows].filter(
      ([key, row]) => !sameJson(row, this.rows.get(key)),
    );
    for (const [key, row] of stale) {
      if (row) this.rows.set(key, row);
      else this.rows.delete(key);
    }
    return stale.length > 0;
  }

  private async write(
    rows: RowOf<K>[],
    documents: Record<string, unknown>,
  ): Promise<void> {
    const keyed = rows.map((row) => [this.key(row.record.id), row] as const);
    const entries = [...keyed, ...Object.entries(documents)];
    if (entries.length === 0) return;
    const index = await this.index.after(
      keyed.flatMap(([key]) => this.rows.get(key)?.record ?? []),
      rows.map(({ record }) => record),
    );
    if (index) entries.push([this.index.key, index]);
    await this.storage
      .setMany(
        Object.fromEntries(entries.map(([key, value]) => [key, encode(value)])),
      )
      .catch(failedToWrite);
    for (const [key, row] of keyed) this.rows.set(key, row);
    this.index.value = index;
    if (rows.length > 0) this.announce(rows.map(({ record }) => record.id));
  }

  /** Only `inBulk` holds an announcement back, and never that of a single row, which may be the member's own save. */
  private announce(written: string[]): void {
    const ids = this.unannounced;
    if (!ids) return this.events.changed(this.kind, written);
    ids.push(...written);
    if (written.length === 1 || ids.length >= this.rows.size * BULK_SHARE)
      this.events.changed(this.kind, ids.splice(0));
  }
}
