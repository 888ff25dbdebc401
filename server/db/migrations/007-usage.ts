import type { Queries } from "../database";
import { type Engine, run } from "./ddl";

/** Triggers count each account's records. A row is only ever deleted along with its account. */
export async function createUsage(db: Queries, engine: Engine): Promise<void> {
  // Not every SQLite console has octet_length().
  const bytes = (text: string): string =>
    engine === "sqlite"
      ? `length(cast(${text} as blob))`
      : `octet_length(${text})`;
  const countExisting = `insert into usage (user_id, records, record_bytes)
    select user_id, count(*), sum(${bytes("data")}) from records group by user_id`;
  const triggers = Object.entries({
    insert: `insert into usage (user_id, records, record_bytes)
      values (new.user_id, 1, ${bytes("new.data")})
      on conflict (user_id) do update set
        records = usage.records + 1,
        record_bytes = usage.record_bytes + excluded.record_bytes`,
    update: `update usage
      set record_bytes = record_bytes + ${bytes("new.data")} - ${bytes("old.data")}
      where user_id = new.user_id`,
  });

  await run(
    db,
    `create table usage (
      user_id text not null primary key references users on delete cascade,
      records integer not null default 0,
      record_bytes bigint not null default 0,
      voice_bytes bigint
    )`,
  );
  if (engine === "sqlite") {
    return run(
      db,
      countExisting,
      ...triggers.map(
        ([event, statement]) =>
          `create trigger count_${event} after ${event} on records begin ${statement}; end`,
      ),
    );
  }
  await run(
    db,
    `alter table records no force row level security`,
    countExisting,
    `alter table records force row level security`,
    `alter table usage enable row level security, force row level security`,
    `create policy own_rows on usage
      using (user_id = nullif(current_setting('app.user_id', true), ''))`,
    ...triggers.flatMap(([event, statement]) => [
      `create function count_${event}() returns trigger language plpgsql
        as $$ begin ${statement}; return null; end $$`,
      `create trigger count_${event} after ${event} on records
        for each row execute function count_${event}()`,
    ]),
  );
}
