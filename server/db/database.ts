import type { Kysely } from "kysely";

import type { Tables } from "./tables";

export type Queries = Kysely<Tables>;

/** Work in a transaction awaits queries only: on SQLite it holds the one connection. */
export type Work<T> = (queries: Queries) => Promise<T>;

/** One set of queries runs on both databases. What differs is behind this. */
export interface Database {
  /** For single reads of tables that aren't a member's. */
  queries: Queries;
  /** Sees one snapshot. `userId` opens that member's rows to it on PostgreSQL. */
  read<T>(work: Work<T>, userId?: string): Promise<T>;
  /** Resolves once it is on disk. Writes with the same `owner` (a user's id or an address's hash) run in turn. */
  write<T>(work: Work<T>, owner?: string): Promise<T>;
  /** Drops the copies of deleted rows that the database's own log still holds, if it can at once. */
  forgetDeleted(): Promise<void>;
  /** Whether bulk writes should wait, because a backup keeps a long log from being emptied. */
  isBacklogged(): Promise<boolean>;
  close(): Promise<void>;
}
