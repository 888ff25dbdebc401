import type { Conflict } from "@/src/lib/records/versions";

import type { Api } from "../api/client";
import type { AccountStorage } from "../storage/accountStorage";

/** What sync has to tell the member. */
export interface SyncEvents {
  /** A pull has more pages to come, has ended, or couldn't be made. */
  fetching(state: "loading" | "ready" | "failed"): void;
  conflict(outcome: Conflict): void;
  /** The server has a record that this release can't read. */
  passedOver(): void;
  /** Why the server isn't taking records, or null when it is. */
  refused(message: string | null): void;
}

/** The two ends of one account's sync. */
export interface SyncLink {
  api: Api;
  storage: AccountStorage;
  events?: SyncEvents;
  /** Aborts when the account closes. */
  stopped: AbortSignal;
  /** Waits while a breathing session runs, and rejects once the account has closed. */
  mayContinue(): Promise<void>;
  /** Whether a failure now counts against the rows being sent. Being offline doesn't. */
  usesTries(): boolean;
}
