import { chunks } from "@/src/lib/chunks";
import { sameJson } from "@/src/lib/sameJson";
import type { RecordOf } from "@/src/lib/schemas/records";
import type { RecordKind } from "@/src/lib/vocabulary";

import { whenNotPacing } from "../backgroundWork";
import { encode, type KeyValues } from "./documents";
import { exclusively } from "./exclusive";
import { ROW_SCHEMAS, type RowOf } from "./row";
import { readRows, type Found } from "./rowReads";
import { failedToWrite } from "./storageError";

/** Small enough that decoding one read doesn't hold up a frame for long. */
const ROWS_PER_READ = 250;

export interface TableEvents {
  /** The table's rows are different now. `written` has the ids that this tab wrote, if it did. */
  changed(kind: RecordKind, written?: string[]): void;
  /** A row is slow or can't be read. It stays as it is. */
  unreadable(): void;
}

/** Gives the documents to write together with an update's rows, or null to write nothing at all. */
type Alongside = (read: {
  missed: boolean;
}) => Promise<Record<string, unknown> | null>;

/** The records of one kind: a storage row each, and a copy in memory that follows every write. */
export class Table<K extends RecordKind> {
  /** By storage key. */
  private readonly rows = new Map<string, RowOf<K>>();

  constructor(
    readonly kind: K,
    private readonly storage: KeyValues,
    private readonly lockName: string,
    private readonly events: TableEvents,
  ) {}

  all(): RowOf<K>[] {
    return [...this.rows.values()];
  }

  /** The records that the server lacks. */
  unsent(): RecordOf[K][] {
    return this.all()
      .filter(({ syncState }) => syncState !== "synced")
      .map(({ record }) => record);
  }

  get(id: string): RowOf<K> | undefined {
    return this.rows.get(this.key(id));
  }

  /** Reads this kind's share of `keys`. A slow row is reported and passed, and shown when it comes. */
  async load(keys: string[]): Promise<void> {
    // A row already in memory was written since its read began.
    const add = ({ rows }: Found<RowOf<K>>): void => {
      for (const [key, row] of rows)
        if (row && !this.rows.has(key)) this.rows.set(key, row);
    };
    for (const chunk of this.shareOf(keys)) {
      await whenNotPacing();
      add(
        await this.read(chunk, (late) => {
          add(late);
          this.events.changed(this.kind);
        }),
      );
    }
    this.events.changed(this.kind);
  }

  /** Reads again what another tab wrote. */
  async refresh(ids: string[]): Promise<void> {
    await this.update(ids, () => []);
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

  /** Removes those of `keys` that the server has, and resolves to them. The caller holds the account's lock. */
  async removeSynced(keys: string[]): Promise<RowOf<K>[]> {
    const removed: RowOf<K>[] = [];
    this.rows.clear();
    for (const chunk of this.shareOf(keys)) {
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
    return `${this.kind}:${id}`;
  }

  private shareOf(keys: string[]): string[][] {
    const prefix = this.key("");
    return chunks(
      keys.filter((key) => key.startsWith(prefix)),
      ROWS_PER_READ,
    );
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
    await this.storage
      .setMany(
        Object.fromEntries(entries.map(([key, value]) => [key, encode(value)])),
      )
      .catch(failedToWrite);
    for (const [key, row] of keyed) this.rows.set(key, row);
    if (rows.length > 0)
      this.events.changed(
        this.kind,
        rows.map(({ record }) => record.id),
      );
  }
}
