import type { Mailer } from "./auth/mail";
import type { Config } from "./config";
import type { Database } from "./db/database";

/** What the server is handed from outside. */
export interface Context extends Mailer {
  config: Config;
  db: Database;
  now: () => Date;
  /** Tells the operator of a fault. It is never given a token, an address or a member's text. */
  report: (line: string) => void;
  /** Settles once the built-in track with this key is no longer being made. */
  trackSettled: (storageKey: string) => Promise<void>;
  /** The built web app. */
  webDir?: string;
}
