import type { Queries } from "../database";
import { run } from "./ddl";

export async function addTokenExpiryAndDeletedAccounts(
  db: Queries,
): Promise<void> {
  await run(
    db,
    `alter table tokens add column expires_at text`,
    `create table deleted_accounts (id_hash text not null primary key)`,
    `create index users_being_deleted on users (deleted_requested_at)
      where deleted_requested_at is not null`,
  );
}
