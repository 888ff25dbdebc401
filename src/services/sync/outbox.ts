import { RECORD_KINDS, type RecordKind } from "@/src/lib/vocabulary";

import type { Api } from "../api/client";
import { whenNotPacing } from "../backgroundWork";
import type { AccountStorage } from "../storage/accountStorage";
import type { RowOf } from "../storage/row";
import type { Table } from "../storage/table";
import type { SyncLink } from "./link";
import { pull, requeue } from "./pull";
import { countTries, MAX_TRIES, push } from "./push";
import { awaitsUpload, downloadVoices, uploadVoices } from "./voices";

const FIRST_BACKOFF_MS = 2000;
const BACKOFF_FACTOR = 4;

const waiting = <K extends RecordKind>(table: Table<K>): RowOf<K>[] =>
  table.all().filter(({ syncState }) => syncState === "local");

/** Decides when to sync, and runs one round at a time: send, upload voice notes, pull. */
export class Outbox {
  readonly link: SyncLink;
  private online = false;
  private stopped = false;
  private wanted = false;
  private running: Promise<void> | null = null;
  private backoff: ReturnType<typeof setTimeout> | undefined;
  private failedRounds = 0;

  /** `alongside` syncs whatever else the account has, at the start of each round. */
  constructor(
    api: Api,
    storage: AccountStorage,
    private readonly alongside: (link: SyncLink) => Promise<void>,
  ) {
    this.link = {
      api,
      storage,
      mayContinue: async () => {
        await whenNotPacing();
        if (this.stopped) throw new Error("The account is closed.");
      },
    };
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (online) void this.syncNow();
  }

  /** After a save. A backoff under way is respected, so quick saves don't use up the tries. */
  syncSoon(): void {
    if (this.backoff === undefined) void this.start();
  }

  /** Resolves, and never rejects, when there is nothing more to do for now. */
  syncNow(): Promise<void> {
    clearTimeout(this.backoff);
    this.backoff = undefined;
    this.failedRounds = 0;
    return this.start();
  }

  async retryFailed(): Promise<void> {
    for (const kind of RECORD_KINDS)
      await requeue(this.link.storage.tables[kind], "failed");
    await this.syncNow();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.backoff);
  }

  private start(): Promise<void> {
    this.wanted = true;
    this.running ??= this.runRounds();
    return this.running;
  }

  private async runRounds(): Promise<void> {
    await this.link.storage.load();
    while (this.wanted && this.online && !this.stopped) {
      this.wanted = false;
      const succeeded = await this.round().catch(() => false);
      this.failedRounds = succeeded ? 0 : this.failedRounds + 1;
      const more = RECORD_KINDS.some(
        (kind) => waiting(this.link.storage.tables[kind]).length > 0,
      );
      if (succeeded) this.wanted ||= more;
      else if (!this.stopped && (more || this.failedRounds < MAX_TRIES)) {
        this.scheduleRetry();
        break;
      }
    }
    this.running = null;
  }

  private scheduleRetry(): void {
    clearTimeout(this.backoff);
    this.backoff = setTimeout(
      () => {
        this.backoff = undefined;
        void this.start();
      },
      FIRST_BACKOFF_MS *
        BACKOFF_FACTOR ** (Math.min(this.failedRounds, MAX_TRIES) - 1),
    );
  }

  private async round(): Promise<boolean> {
    const { storage, mayContinue } = this.link;
    await mayContinue();
    const outcomes = await Promise.allSettled([
      this.alongside(this.link),
      ...RECORD_KINDS.map((kind) => this.exchange(storage.tables[kind])),
    ]);
    if (outcomes.some(({ status }) => status === "rejected")) return false;

    await downloadVoices(this.link, () => this.wanted);
    // A copy can share a note that only now reached this device.
    const files = new Set(await storage.voices.names());
    const { reflections } = storage.tables;
    await requeue(
      reflections,
      "synced",
      reflections.all().filter(({ record }) => awaitsUpload(record, files)),
    );
    return true;
  }

  /** Rejects unless every row that it sent was confirmed, or has changed since. */
  private async exchange<K extends RecordKind>(table: Table<K>): Promise<void> {
    const sent = waiting(table);
    try {
      const saved = await push(this.link, table, sent);
      try {
        await uploadVoices(
          this.link,
          sent.map(({ record }) => record).filter(({ id }) => saved.has(id)),
        );
      } finally {
        await pull(this.link, table);
      }
      if (sent.some((row) => table.get(row.record.id) === row))
        throw new Error("The server didn't confirm every record.");
    } catch (error) {
      if (this.online && !this.stopped) await countTries(table, sent);
      throw error;
    }
  }
}
