import { sql } from "kysely";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { type BackupEngine, inUse, notOurs, type Transact } from "./engine";
import { runTool } from "./postgresTools";
import type { Queries } from "../db/database";
import { migrate } from "../db/migrate";
import { run } from "../db/migrations/ddl";
import { scopeTo, withSetUpLock } from "../db/postgres";

export const POSTGRES_FILE = "database.dump";

/** The schema in which a backup is made ready. */
const STAGED = "mindfulness_restoring";
/** The schema to which the current tables step aside, only ever inside a transaction. */
const ASIDE = "mindfulness_replaced";

/** SQL that moves the tables, views and functions of one schema to another. An extension's stay. */
const moveAll = (from: string, to: string): string => `do $$
  declare move text;
  begin
    for move in
      select format('alter %s %s set schema ${to}', kind, name) from (
        select oid, 'table' as kind, oid::regclass::text as name from pg_class
          where relnamespace = '${from}'::regnamespace and relkind in ('r', 'v')
        union all
        select oid, 'routine', oid::regprocedure::text from pg_proc
          where pronamespace = '${from}'::regnamespace
      ) as objects where oid not in (select objid from pg_depend where deptype = 'e')
    loop execute move;
    end loop;
  end $$`;

/** A server that has just been stopped takes a moment to leave the list of sessions. */
async function requireUnused(db: Queries): Promise<void> {
  for (let tries = 0; tries < 10; tries++) {
    const { rows } = await sql`select pid from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and usesysid is not null
    `.execute(db);
    if (rows.length === 0) return;
    await sleep(100);
  }
  throw inUse();
}

/** The schema that the server uses, quoted for SQL and bare, and the tables in it. */
async function homeOf(db: Queries) {
  const { rows } = await sql<{ home: string; bare: string; tables: string[] }>`
    select quote_ident(current_schema()) as home, current_schema() as bare,
      array(select tablename::text from pg_tables where schemaname = current_schema()) as tables
  `.execute(db);
  if (!rows[0]?.home) throw notOurs("DATABASE_URL");
  return rows[0];
}

const transactionsIn =
  (db: Queries, schema: string): Transact =>
  (work, userId = "") =>
    db.transaction().execute(async (queries) => {
      await run(queries, `set local search_path = ${schema}`);
      await sql`select ${scopeTo(userId)}`.execute(queries);
      return work(queries);
    });

export function postgresBackups(
  url: string,
  adminUrl: string,
  signal: AbortSignal,
): BackupEngine {
  const dumpTo = (file: string) =>
    runTool(
      "pg_dump",
      ["--format=custom", `--exclude-schema=${STAGED}`, `--file=${file}`],
      { url: adminUrl, signal },
    );
  async function requireOurs(file: string, name: string): Promise<void> {
    const list = await runTool("pg_restore", ["--list", file], { signal });
    if (!/ TABLE DATA .+ sign_in_codes /.test(list)) throw notOurs(name);
  }

  return {
    fileName: POSTGRES_FILE,

    async dump(file) {
      await dumpTo(file);
      await requireOurs(file, adminUrl === url ? "DATABASE_URL" : "ADMIN_URL");
    },

    replace: (work) =>
      withSetUpLock(url, async (db) => {
        await requireUnused(db);
        const { home, bare, tables } = await homeOf(db);
        // A damaged database may have lost some of its tables, so any of these will do.
        const ours = ["sign_in_codes", "discarded_files", "rituals"];
        if (tables.length > 0 && !ours.some((name) => tables.includes(name)))
          throw notOurs("DATABASE_URL");
        const dropStaged = `drop schema if exists ${STAGED} cascade`;

        /** A dump loads only into the schema that it came from, so the current tables make way meanwhile. */
        async function load(file: string, script: string): Promise<void> {
          await requireOurs(file, file);
          await runTool(
            "pg_restore",
            [
              "--no-owner",
              "--no-acl",
              `--schema=${bare}`,
              `--file=${script}`,
              file,
            ],
            { signal },
          );
          await runTool(
            "psql",
            [
              ...["--no-psqlrc", "--quiet", "--single-transaction"],
              "--set=ON_ERROR_STOP=1",
              `--command=${dropStaged}; create schema ${STAGED}; create schema ${ASIDE}`,
              `--command=${moveAll(home, ASIDE)}`,
              `--file=${script}`,
              `--command=${moveAll(home, STAGED)}`,
              `--command=${moveAll(ASIDE, home)}; drop schema ${ASIDE}`,
            ],
            { url, signal },
          );
        }

        try {
          return await work({
            current: transactionsIn(db, home),
            async stage(file, scratch) {
              await load(file, join(scratch, "database.sql"));
              await run(db, `set search_path = ${STAGED}`);
              // A dump of another schema loads nothing, and that mustn't be migrated into an empty database.
              if ((await homeOf(db)).tables.length === 0) throw notOurs(file);
              await migrate(db, "postgres");
              return transactionsIn(db, STAGED);
            },
            async keep(file) {
              if (tables.length > 0) await dumpTo(file);
            },
            commit: () =>
              db
                .transaction()
                .execute((queries) =>
                  run(
                    queries,
                    `create schema ${ASIDE}`,
                    moveAll(home, ASIDE),
                    moveAll(STAGED, home),
                    `drop schema ${ASIDE} cascade`,
                  ),
                ),
          });
        } finally {
          // If this fails, the next restore does it, and no backup includes the schema meanwhile.
          await run(db, dropStaged).catch(() => {});
        }
      }),
  };
}
