import { RECORD_KINDS } from "@/src/lib/vocabulary";

import type { Api } from "../api/client";
import { whenNotPacing } from "../backgroundWork";
import type { SyncEvents, SyncLink } from "./link";
import { hasFetchedAll } from "./pullState";
import { requeue } from "./requeue";
import { backoffMs, MAX_TRIES } from "./retries";
import type { Outcome, Rounds } from "./rounds";
import type { AccountStorage } from "../storage/accountStorage";

const NO_ROUND: Outcome = { pulled: false, failed: true, waitMs: 0 };

/** Decides when to sync, and runs one round at a time. Every round sends all that the server lacks, failed rows too. */
export class Outbox {
  readonly link: SyncLink;
  private readonly stopper = new AbortController();
  private rounds?: Rounds;
  /** Undefined until the connection is known. */
  private online?: boolean;
  private wanted = false;
  /** Whether the next round must exchange everything, even if only reflections are unsent. */
  private everything = true;
  private running: Promise<void> | null = null;
  private backoff: ReturnType<typeof setTimeout> | undefined;
  private failedRounds = 0;
  private last = NO_ROUND;
  /** How often a check of the server's voice files was asked for, and how many of those a round has answered. */
  private readonly checks = { asked: 0, done: 0 };

  /** `alongside` syncs whatever else the account has, in each round that isn't for reflections only. */
  constructor(
    api: Api,
    storage: AccountStorage,
    private readonly alongside: (link: SyncLink) => Promise<void>,
  ) {
    const stopped = this.stopper.signal;
    this.link = {
      api,
      storage,
      stopped,
      async mayContinue() {
        await whenNotPacing();
        if (stopped.aborted) throw new Error("The account is closed.");
      },
      usesTries: () => this.canSync && this.backoff === undefined,
    };
  }

  reportTo(events: SyncEvents): void {
    this.link.events = events;
  }

  setOnline(online: boolean): void {
    this.online = online;
    if (online) void this.syncNow();
    else void this.start();
  }

  /** Asks for a round after a save. It sits out a short backoff, so that quick saves don't use up the tries, and any wait that the server asked for. */
  syncSoon(): void {
    if (this.failedRounds >= MAX_TRIES && this.last.waitMs === 0)
      this.endBackoff();
    this.wanted = true;
    if (this.backoff === undefined) this.running ??= this.runRounds();
  }

  /** Syncs everything, voice notes too. Resolves, and never rejects, when there is nothing more to do for now. */
  async syncNow(): Promise<void> {
    await this.confirmSynced();
    while (this.rounds?.downloading) {
      await this.rounds.downloading;
      await this.allSent();
    }
  }

  /** Resolves to whether the server's changes came, without waiting for voice notes. */
  async refresh(): Promise<boolean> {
    await this.start();
    return this.canSync && this.last.pulled;
  }

  /** Resolves to whether the server has just been seen to hold every "synced" row and its voice note. */
  async confirmSynced(): Promise<boolean> {
    const check = ++this.checks.asked;
    this.endBackoff();
    this.rounds?.uploads.wake();
    void this.start();
    await this.allSent();
    const { tables } = this.link.storage;
    return (
      this.checks.done >= check &&
      !this.wanted &&
      !this.last.failed &&
      RECORD_KINDS.every((kind) => tables[kind].isWhole)
    );
  }

  async retryFailed(): Promise<void> {
    for (const kind of RECORD_KINDS)
      await requeue(this.link.storage.tables[kind], "failed");
    await this.syncNow();
  }

  stop(): void {
    this.stopper.abort();
    this.endBackoff();
  }

  private get canSync(): boolean {
    return this.online === true && !this.link.stopped.aborted;
  }

  private async allSent(): Promise<void> {
    while (this.running ?? this.rounds?.uploads.running)
      await (this.running ?? this.rounds?.uploads.running);
  }

  private endBackoff(): void {
    clearTimeout(this.backoff);
    this.backoff = undefined;
    this.failedRounds = 0;
  }

  private start(): Promise<void> {
    this.wanted = this.everything = true;
    this.running ??= this.runRounds();
    return this.running;
  }

  private async runRounds(): Promise<void> {
    const { storage } = this.link;
    await storage.load();
    while (this.wanted && this.canSync) {
      this.wanted = false;
      const { asked } = this.checks;
      this.last = await this.round().catch(() => NO_ROUND);
      this.link.events?.fetching(this.last.pulled ? "ready" : "failed");
      if (this.last.failed) {
        this.everything = true;
        const fetched = await hasFetchedAll(storage);
        this.scheduleRetry(!fetched || this.hasTextToSend());
        break;
      }
      this.checks.done = asked;
      this.endBackoff();
      this.wanted ||= this.hasTextToSend();
    }
    if (this.online === false) this.link.events?.fetching("failed");
    this.running = null;
  }

  private hasTextToSend(): boolean {
    return RECORD_KINDS.some((kind) =>
      this.link.storage.tables[kind]
        .all()
        .some(
          ({ syncState, record }) =>
            syncState === "local" && !this.rounds?.uploads.isWaitingFor(record),
        ),
    );
  }

  /** Sets the time of the next round after a failed one, unless it is set. The wait stays short while the member is `waiting` for something. */
  private scheduleRetry(waiting: boolean): void {
    if (this.backoff !== undefined || !this.canSync) return;
    this.failedRounds += 1;
    const failures = Math.min(
      this.failedRounds,
      waiting ? MAX_TRIES - 1 : Infinity,
    );
    this.backoff = setTimeout(
      () => {
        this.backoff = undefined;
        void this.start();
      },
      Math.max(backoffMs(failures), this.last.waitMs),
    );
  }

  private async round(): Promise<Outcome> {
    const checkVoices = this.checks.done < this.checks.asked;
    const { sessions, moods } = this.link.storage.tables;
    const reflectionsOnly =
      !this.everything &&
      sessions.unsentRows().length + moods.unsentRows().length === 0;
    this.everything = false;
    await this.link.mayContinue();
    // Imported only now, to keep it out of the first web bundle.
    const { Rounds } = await import("./rounds");
    this.rounds ??= new Rounds(this.link, this.alongside, () =>
      this.syncSoon(),
    );
    return this.rounds.run({ reflectionsOnly, checkVoices });
  }
}
