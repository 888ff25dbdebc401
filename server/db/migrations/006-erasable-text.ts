import type { Queries } from "../database";
import { type Engine, run } from "./ddl";

const COLUMNS = "user_id, kind, id, seq, local_date, counted, data";

/**
 * When SQLite moves rows between pages it can leave copies behind, which `secure_delete` never
 * clears. Overflow pages don't move and are always cleared, so a page's worth of padding pushes
 * whatever a member has written onto those.
 */
export async function makeTextErasable(
  db: Queries,
  engine: Engine,
): Promise<void> {
  if (engine !== "sqlite") return;
  await run(
    db,
    `alter table records rename to unpadded_records`,
    `create table records (
      user_id text not null references users on delete cascade,
      kind text not null,
      id text not null,
      seq integer not null,
      local_date text,
      counted integer not null,
      padding blob generated always as (case
        when kind = 'sessions' or instr(data, '"deleted":true') then null
        when instr(data, '"note":""') and not instr(data, '"otherNotes":["') then null
        else zeroblob(4096) end) stored,
      data text not null,
      primary key (user_id, kind, id)
    )`,
    `insert into records (${COLUMNS}) select ${COLUMNS} from unpadded_records`,
    `drop table unpadded_records`,
    `create unique index records_by_change on records (user_id, kind, seq)`,
    `create index records_by_date on records (user_id, kind, counted, local_date)`,
  );
}
