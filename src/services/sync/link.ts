import type { Api } from "../api/client";
import type { AccountStorage } from "../storage/accountStorage";

/** The two ends of one account's sync. */
export interface SyncLink {
  api: Api;
  storage: AccountStorage;
  /** Waits while a breathing session runs, and rejects once the account has closed. */
  mayContinue(): Promise<void>;
}
