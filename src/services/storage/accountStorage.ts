import type { AsyncStorage } from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import * as z from "zod/mini";

import type { Author } from "@/src/lib/records/merge";
import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import { Documents } from "./documents";
import { exclusively } from "./exclusive";
import { Table, type TableEvents } from "./table";
import type { VoiceFiles } from "./voiceFiles";

export const PROGRESS_KEY = "progress";
export const cursorKey = (kind: RecordKind): string => `cursor:${kind}`;
const WRITER_KEY = "writer";

/** Everything that one account keeps on this device. */
export class AccountStorage {
  readonly tables: { [K in RecordKind]: Table<K> };
  readonly documents: Documents;
  private loading?: Promise<void>;
  private writer?: Promise<string>;

  constructor(
    readonly userId: string,
    private readonly storage: AsyncStorage,
    readonly voices: VoiceFiles,
    private readonly events: TableEvents,
  ) {
    this.documents = new Documents(storage);
    this.tables = {
      sessions: new Table("sessions", storage, userId, events),
      moods: new Table("moods", storage, userId, events),
      reflections: new Table("reflections", storage, userId, events),
    };
  }

  /** Reads every row into memory, once. Saving doesn't have to wait for it. */
  load(): Promise<void> {
    this.loading ??= this.storage.getAllKeys().then(
      async (keys) => {
        for (const kind of RECORD_KINDS) await this.tables[kind].load(keys);
      },
      () => this.events.unreadable(),
    );
    return this.loading;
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
    const candidates = names.filter((name) => name !== null);
    if (candidates.length === 0) return;
    await this.load();
    const used = new Set(this.namedVoices());
    await Promise.all(
      candidates
        .filter((name) => !used.has(name))
        .map((name) => this.voices.remove(name)),
    );
  }

  /** Keeps only what the server lacks. Cursors go first, so that a stop halfway can't skip records later. */
  async keepOnlyUnsent(): Promise<void> {
    await this.load();
    await exclusively(this.userId, () =>
      this.documents.remove(PROGRESS_KEY, ...RECORD_KINDS.map(cursorKey)),
    );
    const voices = this.namedVoices();
    for (const kind of RECORD_KINDS) await this.tables[kind].removeSynced();
    await this.releaseVoices(voices);
  }

  async erase(): Promise<void> {
    await exclusively(this.userId, () => this.storage.clear());
    await Promise.all(
      (await this.voices.names()).map((name) => this.voices.remove(name)),
    );
  }

  private namedVoices(): (string | null)[] {
    return this.tables.reflections
      .all()
      .map(({ record }) => (record.deleted ? null : record.voicePath));
  }
}
