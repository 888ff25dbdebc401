import type { Queries } from "../database";
import { run } from "./ddl";

export async function trackPasskeyUse(db: Queries): Promise<void> {
  await run(
    db,
    `alter table tokens add column made_with text`,
    `alter table passkeys add column last_used_at text`,
    // The default marks the passkeys that are already there. New ones are inserted with 0.
    `alter table passkeys add column untracked integer not null default 1`,
  );
}
