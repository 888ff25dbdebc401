import type { Queries } from "../database";
import { type Engine, run } from "./ddl";

const COLUMNS = {
  records: `kind text not null,
      id text not null,
      seq integer not null,
      local_date text,
      counted integer not null,
      data text not null,
      primary key (user_id, kind, id)`,
  writes: `kind text not null,
      seq integer not null,
      stamp text not null,
      primary key (user_id, kind, seq)`,
  streaks: `best integer not null,
      runs text not null,
      primary key (user_id)`,
  badges: `code text not null,
      earned_at text not null,
      primary key (user_id, code)`,
  insights: `month text not null,
      version text not null,
      data text not null,
      primary key (user_id, month)`,
  entitlements: `product_id text not null,
      expires_at text not null,
      primary key (user_id)`,
  passkeys: `id text not null,
      public_key text not null,
      counter bigint not null,
      created_at text not null,
      primary key (user_id, id)`,
};

export async function createMemberTables(
  db: Queries,
  engine: Engine,
): Promise<void> {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    await run(
      db,
      `create table ${table} (
      user_id text not null references users on delete cascade,
      ${columns}
    )`,
    );
    if (engine === "postgres") {
      await run(
        db,
        `alter table ${table} enable row level security, force row level security`,
        `create policy own_rows on ${table}
          using (user_id = nullif(current_setting('app.user_id', true), ''))`,
      );
    }
  }
  await run(
    db,
    `create unique index records_by_change on records (user_id, kind, seq)`,
    `create index records_by_date on records (user_id, kind, counted, local_date)`,
  );
}
