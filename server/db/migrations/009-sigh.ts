import type { Queries } from "../database";
import { type Engine, run } from "./ddl";

// The pattern limits in milliseconds. Changing the app's takes a new migration.
const minBreath = 1500;
const minTopUp = 1000;

/** Adds the second sip and the ritual that has one, and leaves whatever an editor has changed or deleted. */
export async function addSigh(db: Queries, engine: Engine): Promise<void> {
  // Rounded as the app does. Not every SQLite console has floor(), and PostgreSQL's cast rounds.
  const ms = (column: string): string =>
    engine === "sqlite"
      ? `cast(${column} * 1000 + 0.5 as integer)`
      : `floor(${column} * 1000 + 0.5)`;

  await run(
    db,
    `alter table rituals add column top_up_s double precision
      constraint "top_up_s must be null, or at least ${minTopUp / 1000} and leave ${minBreath / 1000} of inhale_s"
      check (top_up_s is null or (${ms("top_up_s")} >= ${minTopUp}
        and ${ms("inhale_s")} - ${ms("top_up_s")} >= ${minBreath}))`,
    // It shares Even's place in the order, and so comes last of the free rituals without moving any row.
    `insert into rituals (id, name, description, inhale_s, top_up_s, exhale_s, sort_order)
      values ('sigh', 'Sigh', 'Two breaths in and a long one out, for a tense moment.', 4.5, 1.5, 7.5, 3)
      on conflict (id) do nothing`,
    `update rituals
      set description = 'A resonance pace of 5.5 breaths a minute, for longer sittings.'
      where id = 'slow-tide' and inhale_s = 5.5 and exhale_s = 5.5 and hold1_s = 0 and hold2_s = 0
        and description = 'An unhurried, rolling pace for longer sittings.'`,
  );
}
