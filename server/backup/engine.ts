import type { Config } from "../config";
import type { Work } from "../db/database";
import { StartupError } from "../errors";

/** Runs `work` in one transaction. `userId` opens that member's rows to it on PostgreSQL. */
export type Transact = <T>(work: Work<T>, userId?: string) => Promise<T>;

/** A database that is being replaced. Nothing changes in it before `commit`. */
export interface Replacement {
  /** The database as it stands: of any version, and perhaps damaged or missing. */
  current: Transact;
  /** Loads a backup's file beside it, and migrates that. `scratch` is a folder for working files. */
  stage(file: string, scratch: string): Promise<Transact>;
  /** Saves the current database to `file`, if there is one. */
  keep(file: string): Promise<void>;
  /** Puts the staged database in its place, all at once. */
  commit(): Promise<void>;
}

/** What differs between SQLite and PostgreSQL in a backup and a restore. */
export interface BackupEngine {
  /** The database's name in a backup's folder. */
  fileName: string;
  /** Writes one moment of the database to `file`, while servers go on using it. */
  dump(file: string): Promise<void>;
  /** Keeps servers out while `work` runs, and clears away whatever it staged. */
  replace<T>(work: (replacement: Replacement) => Promise<T>): Promise<T>;
}

/** What a backup and a restore are handed. */
export interface Job {
  config: Config;
  engine: BackupEngine;
  /** The backup's folder, as an absolute path. */
  folder: string;
  /** Aborts when the operator interrupts the command. */
  signal: AbortSignal;
}

export const inUse = (): StartupError =>
  new StartupError(
    "A server or a console has the database open. Stop it first.",
  );

export const notOurs = (what: string): StartupError =>
  new StartupError(`${what} isn't a database of this app.`);
