import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";

import { entryIdsOf } from "@/src/lib/journal/unfinished";
import { voiceOf } from "@/src/lib/records/content";
import type { Author } from "@/src/lib/records/versions";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import { openDatabase, type Database } from "./database";
import { Documents } from "./documents";
import { exclusively } from "./exclusive";
import { openFolder, type Folder } from "./folder";
import { BOOKKEEPING_KEYS, WRITER_KEY } from "./keys";
import { WriteGate } from "./writeGate";
import { UnfinishedWork } from "../journal/unfinishedWork";
import type { RowOf } from "../records/row";
import { Table, type TableEvents } from "../records/table";

const voicesOf = (rows: RowOf<"reflections">[]): (string | null)[] =>
  rows.map(({ record }) => voiceOf(record));

/** Everything that one account keeps on this device. */
export class AccountStorage {
  readonly tables: { [K in RecordKind]: Table<K> };
  readonly documents: Documents;
  readonly voices: Folder;
  readonly unfinished: UnfinishedWork;
  private readonly gate = new WriteGate();
  private loading?: Promise<void>;
  private writer?: Promise<string>;

  constructor(
    readonly userId: string,
    private readonly storage: Database,
    voices: Folder,
    private readonly events: TableEvents,
  ) {
    const stoppable: Database = {
      ...storage,
      setMany: (entries) => this.gate.pass(() => storage.setMany(entries)),
    };
    this.voices = {
      ...voices,
      write: (name, bytes) => this.gate.pass(() => voices.write(name, bytes)),
    };
    this.documents = new Documents(stoppable);
    this.unfinished = new UnfinishedWork(this);
    this.tables = {
      sessions: new Table("sessions", stoppable, userId, events),
      moods: new Table("moods", stoppable, userId, events),
      reflections: new Table("reflections", stoppable, userId, events),
    };
  }

  /** For the account that is signed in. Any other's database may have been erased, and must stay so. */
  open(): void {
    this.storage.open();
  }

  /** Reads the few rows that the first screens show. Resolves to false when it isn't known yet which they are. */
  async loadRecent(): Promise<boolean> {
    const reads = RECORD_KINDS.map((kind) => this.tables[kind].loadRecent());
    return (await Promise.all(reads)).every(Boolean);
  }

  /** Reads every row into memory, once. Saving doesn't have to wait for it. */
  load(): Promise<void> {
    this.loading ??= this.loadTables().catch(() => this.events.unreadable());
    return this.loading;
  }

  /** A document, or null. One that can't be read is reported, and left as it is. */
  readOrReport<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | null> {
    return this.documents.read(key, schema).catch(() => {
      this.events.unreadable();
      return null;
    });
  }

  /** This device's name in revisions. If it can't be read or stored, a new one serves as well. */
  async author(): Promise<Author> {
    this.writer ??= this.documents
      .read(WRITER_KEY, z.string())
      .then(async (stored) => {
        const writer = stored ?? randomUUID();
        if (stored === null) await this.documents.write(WRITER_KEY, writer);
        return writer;
      })
      .catch(() => randomUUID());
    return { writer: await this.writer, newId: randomUUID };
  }

  /** Removes those of the voice files that no reflection names any more. */
  async releaseVoices(names: (string | null)[]): Promise<void> {
    if (names.every((name) => name === null)) return;
    await this.load();
    await this.removeUnnamed(names);
  }

  /** How many drafts there are, and rows that `counts`. A draft and its reflection are one. */
  async countEntries(
    counts: (row: RowOf<RecordKind>) => boolean,
  ): Promise<number> {
    return new Set([
      ...entryIdsOf(await this.unfinished.read()),
      ...RECORD_KINDS.flatMap<RowOf<RecordKind>>((kind) =>
        this.tables[kind].all(),
      )
        .filter(counts)
        .map(({ record }) => record.id),
    ]).size;
  }

  /** How many entries the server lacks. */
  countUnsent(): Promise<number> {
    return this.countEntries(({ syncState }) => syncState !== "synced");
  }

  /** Leaves only the entries that the server lacks, and resolves to how many they are. `Outbox.confirmSynced` comes first. */
  removeSynced(): Promise<number> {
    return exclusively(this.userId, async () => {
      // Cursors go first, so that a stop halfway can't skip records later.
      await this.documents.remove(...BOOKKEEPING_KEYS);
      const { sessions, moods, reflections } = this.tables;
      await sessions.removeSynced();
      await moods.removeSynced();
      await this.removeUnnamed(voicesOf(await reflections.removeSynced()));
      return this.countUnsent();
    });
  }

  /** Removes everything, for good: nothing can be written through this object again. */
  async erase(): Promise<void> {
    await this.gate.shut();
    await exclusively(this.userId, () => this.storage.erase());
    await this.voices.clear();
  }

  private async loadTables(): Promise<void> {
    // Reflections first: a member waits for that list, while the others only feed figures.
    const tables = RECORD_KINDS.map((kind) => this.tables[kind]).reverse();
    for (const table of tables) await table.load();
    if (tables.every((table) => table.all().length === 0)) return;
    for (const { index } of tables)
      await exclusively(this.userId, () => index.rebuild());
  }

  private async removeUnnamed(names: (string | null)[]): Promise<void> {
    const named = new Set(voicesOf(this.tables.reflections.all()));
    for (const name of names)
      if (name !== null && !named.has(name)) await this.voices.remove(name);
  }
}

const UNWATCHED: TableEvents = { changed() {}, unreadable() {} };

export function openAccountStorage(
  userId: string,
  events = UNWATCHED,
): AccountStorage {
  return new AccountStorage(
    userId,
    openDatabase(`account-${userId}`),
    openFolder("document", "voice", userId),
    events,
  );
}
