import { randomBytes } from "node:crypto";

import type { Queries } from "../database";
import { run } from "./ddl";

export async function createAccountTables(db: Queries): Promise<void> {
  await run(
    db,
    `create table users (
      id text primary key,
      email text not null unique,
      created_at text not null,
      timezone text not null,
      reminder_time text,
      deleted_requested_at text
    )`,
    `create table tokens (
      hash text primary key,
      user_id text references users on delete set null
    )`,
    `create index tokens_by_user on tokens (user_id)`,
    `create table sign_in_codes (
      address_hash text primary key,
      code_hash text not null,
      tries integer not null,
      expires_at text not null
    )`,
    `create table passkey_challenges (
      challenge text primary key,
      user_id text references users on delete cascade,
      expires_at text not null
    )`,
    `create table rate_limits (
      key text primary key,
      hits integer not null,
      expires_at text not null
    )`,
    `create table discarded_files (
      user_id text not null references users on delete cascade,
      name text not null,
      primary key (user_id, name)
    )`,
    `create table secrets (name text primary key, value text not null)`,
  );
  await db
    .insertInto("secrets")
    .values({ name: "links", value: randomBytes(32).toString("base64url") })
    .execute();
}
