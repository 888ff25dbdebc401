import { randomBytes } from "node:crypto";
import { describe } from "node:test";
import pg from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const needsPostgres = {
  skip: !POSTGRES_URL && "TEST_DATABASE_URL is not set",
};

/** Declares the same tests for SQLite, and for PostgreSQL when there is one. */
export function onEachEngine(name: string, declare: (engine: string) => void) {
  for (const engine of POSTGRES_URL ? ["sqlite", "postgres"] : ["sqlite"])
    describe(`${name} (${engine})`, () => declare(engine));
}

export async function queryPostgres(url: string | undefined, text: string) {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export async function isSuperuser() {
  const [{ rolsuper }] = await queryPostgres(
    POSTGRES_URL,
    "select rolsuper from pg_roles where rolname = current_user",
  );
  return rolsuper;
}

/** An empty database. With `ownerRights`, it belongs to a new login that has those. */
export async function createPostgresDatabase(ownerRights?: string) {
  const name = `mindfulness_test_${randomBytes(6).toString("hex")}`;
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  const adminUrl = url.href;
  const run = (text: string) => queryPostgres(POSTGRES_URL, text);

  if (ownerRights) {
    const password = randomBytes(12).toString("hex");
    await run(`create role ${name} password '${password}' ${ownerRights}`);
    url.searchParams.set("user", name);
    url.searchParams.set("password", password);
  }
  await run(`create database ${name} ${ownerRights ? `owner ${name}` : ""}`);
  return {
    url: url.href,
    adminUrl,
    async drop() {
      await run(`drop database ${name} with (force)`);
      if (ownerRights) await run(`drop role ${name}`);
    },
  };
}
