import Sqlite from "better-sqlite3";
import { Kysely, SqliteDialect } from "kysely";
import { existsSync, readFileSync, statSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "../config";
import type { Database } from "../db/database";
import { openSqlite, SQLITE_FILE } from "../db/sqlite";
import type { Tables } from "../db/tables";
import { codeOf, StartupError } from "../errors";
import { copyDurably, handOver, remove } from "./copy";
import { type BackupEngine, inUse, notOurs } from "./engine";

const isDamage = (error: unknown): boolean =>
  /^SQLITE_(NOTADB|CORRUPT)/.test(codeOf(error) ?? "");

/**
 * SQLite can't lock a database whose header is gone, and so can't tell whether a server has it open.
 * That server still holds a lock on the log's index, which Linux lists.
 */
function refuseIfIndexIsLocked(path: string): undefined {
  const index = statSync(`${path}-shm`, {
    throwIfNoEntry: false,
    bigint: true,
  });
  if (!index || !existsSync("/proc/locks")) return;
  if (readFileSync("/proc/locks", "utf8").includes(`:${index.ino} `))
    throw inUse();
}

/** Opens the database so that no other process can. Undefined when it is missing or damaged. */
function lock(path: string): Sqlite.Database | undefined {
  if (!existsSync(path)) return refuseIfIndexIsLocked(path);
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.exec("pragma locking_mode = exclusive; begin exclusive; rollback");
    return file;
  } catch (error) {
    file.close();
    if (isDamage(error)) return refuseIfIndexIsLocked(path);
    throw codeOf(error)?.startsWith("SQLITE_BUSY") ? inUse() : error;
  }
}

/** A database that wasn't closed has its latest writes in its log, so that goes along. */
async function copyDatabase(from: string, to: string): Promise<void> {
  for (const suffix of ["", "-wal"])
    await copyDurably(from + suffix, to + suffix);
}

async function removeLogOf(path: string): Promise<void> {
  for (const suffix of ["-wal", "-shm"]) await remove(path + suffix);
}

/** Throws unless the file at `path`, which is a copy of `original`, is a whole database of ours. */
function check(path: string, original: string): void {
  const damaged = new StartupError(`${original} is damaged.`);
  const file = new Sqlite(path);
  try {
    if (file.pragma("integrity_check", { simple: true }) !== "ok")
      throw damaged;
    const table = "select 1 from sqlite_schema where name = 'sign_in_codes'";
    if (!file.prepare(table).get()) throw notOurs(original);
  } catch (error) {
    throw isDamage(error) ? damaged : error;
  } finally {
    file.close();
  }
}

export function sqliteBackups({ dataDir }: Config): BackupEngine {
  const path = join(dataDir, SQLITE_FILE);
  // In the same folder, so that one rename replaces the database.
  const stagedPath = `${path}.restoring`;
  async function removeStaged(): Promise<void> {
    await remove(stagedPath);
    await removeLogOf(stagedPath);
  }

  return {
    fileName: SQLITE_FILE,

    async dump(target) {
      if (!existsSync(path)) {
        throw new StartupError(
          `There is no database at ${path}. Set DATA_DIR or DATABASE_URL as for the server.`,
        );
      }
      const file = new Sqlite(path);
      try {
        file.prepare("vacuum into ?").run(target);
      } finally {
        file.close();
      }
    },

    async replace(work) {
      let current = lock(path);
      let staged: Database | undefined;
      try {
        return await work({
          async current(read) {
            if (!current) throw new Error("There is no database to read.");
            const dialect = new SqliteDialect({ database: current });
            return read(new Kysely<Tables>({ dialect }));
          },
          async stage(file) {
            await removeStaged();
            await copyDatabase(file, stagedPath);
            check(stagedPath, file);
            staged = await openSqlite(stagedPath);
            return staged.write;
          },
          async keep(file) {
            // Copying a file drops this process's locks on it, so the lock is taken anew.
            current?.close();
            await copyDatabase(path, file);
            current = lock(path);
          },
          async commit() {
            await staged?.close();
            await handOver(stagedPath, dataDir);
            // With no database to lock, a server could have started meanwhile.
            (current ?? lock(path))?.close();
            await removeLogOf(path);
            await rename(stagedPath, path);
          },
        });
      } finally {
        await staged?.close();
        await removeStaged();
        current?.close();
      }
    },
  };
}
