import type { AsyncStorage } from "@react-native-async-storage/async-storage";

import { chunks } from "@/src/lib/chunks";
import type { RecordKind } from "@/src/lib/vocabulary";

import { whenCalm } from "../backgroundWork";
import { decode, encode } from "./documents";
import { exclusively } from "./exclusive";
import { ROW_SCHEMAS, type RowOf } from "./row";
import { failedToWrite } from "./storageError";

/** Small enough that decoding one read doesn't hold up a frame for long. */
const ROWS_PER_READ = 250;
const SLOW_READ_MS = 5000;

export interface TableEvents {
  /** The table's rows are different now. `written` has the ids that this tab wrote, if it did. */
  changed(kind: RecordKind, written?: string[]): void;
  /** A row is slow or can't be read. It stays as it is. */
  unreadable(): void;
}

/** The records of one kind: a storage row each, and a copy in memory that follows every write. */
export class Table<K extends RecordKind> {
  private readonly rows = new Map<string, RowOf<K>>();

  constructor(
    readonly kind: K,
    private readonly storage: AsyncStorage,
    private readonly lockName: string,
    private readonly events: TableEvents,
  ) {}

  all(): RowOf<K>[] {
    return [...this.rows.values()];
  }

  get(id: string): RowOf<K> | undefined {
    return this.rows.get(id);
  }

  /** Reads this kind's share of `keys`. A slow read is reported and passed, and shown when it ends. */
  async load(keys: string[]): Promise<void> {
    const prefix = this.key("");
    const ids = keys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
    for (const chunk of chunks(ids, ROWS_PER_READ)) {
      await whenCalm();
      await new Promise<void>((next) => {
        let late = false;
        const timer = setTimeout(() => {
          late = true;
          this.events.unreadable();
          next();
        }, SLOW_READ_MS);
        void this.loadWhatReads(chunk).then(() => {
          clearTimeout(timer);
          if (late) this.events.changed(this.kind);
          next();
        });
      });
    }
    this.events.changed(this.kind);
  }

  /** Reads again what another tab wrote. */
  refresh(ids: string[]): Promise<void> {
    return exclusively(this.lockName, async () => {
      for (const [id, row] of await this.read(ids))
        if (row) this.rows.set(id, row);
      this.events.changed(this.kind);
    });
  }

  /**
   * Replaces each row with those that `change` returns, in one write together with `documents`.
   * `change` sees what storage holds now, whichever tab wrote it. Resolves to the ids that were
   * left alone because their rows are unreadable.
   */
  update(
    ids: string[],
    change: (stored: RowOf<K> | undefined, id: string) => RowOf<K>[],
    documents: Record<string, unknown> = {},
  ): Promise<string[]> {
    return exclusively(this.lockName, async () => {
      const stored = await this.read(ids);
      const rows = [...stored].flatMap(([id, row]) => change(row, id));
      const entries = [
        ...rows.map((row) => [this.key(row.record.id), row] as const),
        ...Object.entries(documents),
      ];
      if (entries.length > 0) {
        await this.storage
          .setMany(
            Object.fromEntries(
              entries.map(([key, value]) => [key, encode(value)]),
            ),
          )
          .catch(failedToWrite);
      }
      for (const row of rows) this.rows.set(row.record.id, row);
      if (rows.length > 0)
        this.events.changed(
          this.kind,
          rows.map(({ record }) => record.id),
        );
      return ids.filter((id) => !stored.has(id));
    });
  }

  /** Removes the rows that the server has. */
  removeSynced(): Promise<void> {
    return exclusively(this.lockName, async () => {
      for (const chunk of chunks([...this.rows.keys()], ROWS_PER_READ)) {
        const synced = [...(await this.read(chunk))]
          .filter(([, row]) => row?.syncState === "synced")
          .map(([id]) => id);
        await this.storage.removeMany(synced.map((id) => this.key(id)));
        for (const id of synced) this.rows.delete(id);
      }
    });
  }

  private key(id: string): string {
    return `${this.kind}:${id}`;
  }

  /** An absent row maps to undefined, and a corrupt one is left out. */
  private async read(
    ids: string[],
  ): Promise<Map<string, RowOf<K> | undefined>> {
    const texts = await this.storage.getMany(ids.map((id) => this.key(id)));
    const found = new Map<string, RowOf<K> | undefined>();
    for (const id of ids) {
      const text = texts[this.key(id)] ?? null;
      try {
        found.set(
          id,
          text === null ? undefined : decode(text, ROW_SCHEMAS[this.kind]),
        );
      } catch {
        this.events.unreadable();
      }
    }
    return found;
  }

  /** One bad row fails a whole read, so a failed read is tried again row by row. */
  private async loadWhatReads(ids: string[]): Promise<void> {
    try {
      // A row already in memory was written since this read began.
      for (const [id, row] of await this.read(ids))
        if (row && !this.rows.has(id)) this.rows.set(id, row);
    } catch {
      if (ids.length === 1) this.events.unreadable();
      else await Promise.all(ids.map((id) => this.loadWhatReads([id])));
    }
  }
}
