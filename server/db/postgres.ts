import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  type RawBuilder,
  sql,
} from "kysely";
import type { Pool, PoolClient } from "pg";

import type { Database, Queries, Work } from "./database";
import { migrate } from "./migrate";
import type { Tables } from "./tables";

/** Taken on by a login that would bypass row-level security. It can't log in itself. */
const LIMITED_ROLE = "mindfulness_server";

/** How long a request waits for a connection, and how long it may then hold it. */
const TIMEOUT_MS = 10_000;

/** A frozen database never answers. Ending the connection fails its query and undoes its transaction. */
function endStuckConnections(pool: Pool): void {
  const timers = new WeakMap<PoolClient, ReturnType<typeof setTimeout>>();
  pool.on("acquire", (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), TIMEOUT_MS),
    );
  });
  pool.on("release", (_error, client) => clearTimeout(timers.get(client)));
}

async function createPool(url: string, max: number): Promise<Pool> {
  const { default: pg } = await import("pg");
  const pool = new pg.Pool({
    connectionString: url,
    // One connection stays open while idle, and by it a restore knows that a server is running.
    min: 1,
    max,
    connectionTimeoutMillis: TIMEOUT_MS,
  });
  // A dropped connection fails its query and leaves the pool. Unheard, it would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

function queriesOn(pool: Pool, role?: string): Queries {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool,
      async onCreateConnection(connection) {
        if (role)
          await connection.executeQuery(CompiledQuery.raw(`set role ${role}`));
      },
    }),
  });
}

/** The role that queries must run as for row-level security to hold, if the login won't do. */
async function limitedRole(owner: Queries): Promise<string | undefined> {
  const { rows } = await sql<{ bypasses: boolean }>`
    select rolsuper or rolbypassrls as bypasses from pg_roles where rolname = current_user
  `.execute(owner);
  if (!rows[0]?.bypasses) return undefined;

  await sql
    .raw(
      `do $$ begin
        if to_regrole('${LIMITED_ROLE}') is null then
          begin
            create role ${LIMITED_ROLE} nologin;
          exception when duplicate_object or unique_violation then null;
          end;
        end if;
        if not (select rolsuper from pg_roles where rolname = current_user) then
          grant ${LIMITED_ROLE} to current_user;
        end if;
        execute format('grant usage on schema %I to ${LIMITED_ROLE}', current_schema());
        execute format(
          'grant select, insert, update, delete on all tables in schema %I to ${LIMITED_ROLE}',
          current_schema());
      end $$`,
    )
    .execute(owner);
  return LIMITED_ROLE;
}

/** Runs `work` on one connection, as the login itself, while no other server migrates or restores. */
export async function withSetUpLock<T>(url: string, work: Work<T>): Promise<T> {
  const owner = queriesOn(await createPool(url, 1));
  try {
    return await owner.connection().execute(async (db) => {
      // The lock ends with the connection.
      await sql`select pg_advisory_lock(hashtext('mindfulness set-up'))`.execute(
        db,
      );
      return work(db);
    });
  } finally {
    await owner.destroy();
  }
}

/** SQL that opens one member's rows to the rest of the transaction. */
export const scopeTo = (userId: string): RawBuilder<unknown> =>
  sql`set_config('app.user_id', ${userId}, true)`;

export async function openPostgres(url: string): Promise<Database> {
  const role = await withSetUpLock(url, async (owner) => {
    await migrate(owner, "postgres");
    return limitedRole(owner);
  });
  const pool = await createPool(url, 10);
  endStuckConnections(pool);
  const queries = queriesOn(pool, role);

  return {
    queries,
    read: (work, userId) =>
      queries
        .transaction()
        .setIsolationLevel("repeatable read")
        .setAccessMode("read only")
        .execute(async (transaction) => {
          if (userId) await sql`select ${scopeTo(userId)}`.execute(transaction);
          return work(transaction);
        }),
    write: (work, userId) =>
      queries
        .transaction()
        .setIsolationLevel("read committed")
        .execute(async (transaction) => {
          // Held until the commit, so a member's changes become visible in the order of their numbers.
          if (userId) {
            await sql`select ${scopeTo(userId)}, pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(
              transaction,
            );
          }
          return work(transaction);
        }),
    forgetDeleted: () => Promise.resolve(),
    isBacklogged: () => Promise.resolve(false),
    close: () => queries.destroy(),
  };
}
