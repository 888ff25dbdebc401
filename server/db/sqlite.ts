import Sqlite from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  sql,
  type TransactionSettings,
} from "kysely";
import { statSync } from "node:fs";

import type { Database } from "./database";
import { groupCommits } from "./groupCommit";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

export const SQLITE_FILE = "database.sqlite";

/** Longer statements are batches, whose text differs with their size. */
const MAX_CACHED_STATEMENT = 600;

/** Twice the size at which SQLite empties its log. Everyone waits while a longer one is emptied. */
const MAX_LOG_BYTES = 8 * 1024 * 1024;

class Driver extends SqliteDriver {
  /** A writer takes the lock at once, so that if a console holds it nothing has been done yet. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin =
      settings?.accessMode === "read only" ? "begin" : "begin immediate";
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

class Adapter extends SqliteAdapter {
  /** SQLite has it, and with it a migration that is cut short leaves nothing behind. */
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

function dialectOf(file: Sqlite.Database): Dialect {
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (text: string): Sqlite.Statement => {
    const statement = statements.get(text) ?? file.prepare(text);
    if (text.length <= MAX_CACHED_STATEMENT) statements.set(text, statement);
    return statement;
  };
  const database = {
    prepare,
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
  return {
    createDriver: () => new Driver({ database }),
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

export async function openSqlite(path: string): Promise<Database> {
  const file = new Sqlite(path);
  const queries = new Kysely<Tables>({ dialect: dialectOf(file) });
  try {
    file.pragma("journal_mode = WAL");
    file.pragma("synchronous = FULL");
    file.pragma("foreign_keys = ON");
    file.pragma("secure_delete = ON");
    // Savepoints would otherwise spill members' text to the system's temporary folder.
    file.pragma("temp_store = MEMORY");
    await migrate(queries, "sqlite");
    // SQLite would wait for another process on this thread, and so hold up every request.
    file.pragma("busy_timeout = 0");
  } catch (error) {
    file.close();
    throw error;
  }

  async function emptyLog(): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(queries);
  }
  const logIsLong = (): boolean =>
    (statSync(`${path}-wal`, { throwIfNoEntry: false })?.size ?? 0) >
    MAX_LOG_BYTES;

  return {
    queries,
    read: (work) =>
      queries.transaction().setAccessMode("read only").execute(work),
    write: groupCommits(queries),
    forgetDeleted: emptyLog,
    async isBacklogged() {
      if (logIsLong()) await emptyLog();
      return logIsLong();
    },
    close: () => queries.destroy(),
  };
}
