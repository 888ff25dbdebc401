import { sql } from "kysely";

import type { Queries } from "../database";
import { type Engine, run } from "./ddl";

const RITUALS = [
  {
    id: "4-7-8",
    name: "Unwind",
    description: "A long hold and a slow release, for letting go.",
    inhaleS: 4,
    hold1S: 7,
    exhaleS: 8,
    hold2S: 0,
    premium: false,
  },
  {
    id: "box",
    name: "Box",
    description: "Four equal sides, for steadying your attention.",
    inhaleS: 4,
    hold1S: 4,
    exhaleS: 4,
    hold2S: 4,
    premium: false,
  },
  {
    id: "even",
    name: "Even",
    description: "In and out alike with no holds, an easy place to start.",
    inhaleS: 5,
    hold1S: 0,
    exhaleS: 5,
    hold2S: 0,
    premium: false,
  },
  {
    id: "long-exhale",
    name: "Long exhale",
    description: "Out for twice as long as in, for winding down.",
    inhaleS: 4,
    hold1S: 0,
    exhaleS: 8,
    hold2S: 0,
    premium: true,
  },
  {
    id: "slow-tide",
    name: "Slow tide",
    description: "An unhurried, rolling pace for longer sittings.",
    inhaleS: 5.5,
    hold1S: 0,
    exhaleS: 5.5,
    hold2S: 0,
    premium: true,
  },
  {
    id: "still-point",
    name: "Still point",
    description: "A short rest after each breath, for a quiet moment.",
    inhaleS: 4,
    hold1S: 0,
    exhaleS: 6,
    hold2S: 2,
    premium: true,
  },
];

// The pattern limits in milliseconds. Changing the app's takes a new migration.
const minBreath = 1500;
const minHold = 1000;
const maxPhase = 30_000;
const minCycle = 6000;

/** The app rounds each phase to whole milliseconds before it judges a pattern, and so do these. */
const roundsInto = (column: string, minMs: number, maxMs: number): string =>
  `(${column} * 1000 >= ${minMs - 0.5} and ${column} * 1000 < ${maxMs + 0.5})`;

const breath = (column: string): string =>
  `constraint "${column} must be ${minBreath / 1000} to ${maxPhase / 1000}"
        check ${roundsInto(column, minBreath, maxPhase)}`;

const hold = (column: string): string =>
  `constraint "${column} must be 0, or ${minHold / 1000} to ${maxPhase / 1000}"
        check (${roundsInto(column, 0, 0)} or ${roundsInto(column, minHold, maxPhase)})`;

export async function createRituals(
  db: Queries,
  engine: Engine,
): Promise<void> {
  // Not every SQLite console has floor(), and PostgreSQL's cast rounds.
  const cycleMs = ["inhale_s", "hold1_s", "exhale_s", "hold2_s"]
    .map((column) => `${column} * 1000 + 0.5`)
    .map((ms) =>
      engine === "sqlite" ? `cast(${ms} as integer)` : `floor(${ms})`,
    )
    .join(" + ");

  await run(
    db,
    `create table rituals (
      id text not null primary key check (length(id) between 1 and 64),
      name text not null check (name <> ''),
      description text not null default '',
      inhale_s double precision not null ${breath("inhale_s")},
      hold1_s double precision not null default 0 ${hold("hold1_s")},
      exhale_s double precision not null ${breath("exhale_s")},
      hold2_s double precision not null default 0 ${hold("hold2_s")},
      premium boolean not null default false check (premium in (true, false)),
      sort_order integer not null default 100,
      constraint "a cycle must last at least ${minCycle / 1000} seconds"
        check (${cycleMs} >= ${minCycle})
    )`,
  );
  await db
    .insertInto("rituals")
    .values(
      RITUALS.map((ritual, index) => ({
        id: ritual.id,
        name: ritual.name,
        description: ritual.description,
        inhale_s: ritual.inhaleS,
        hold1_s: ritual.hold1S,
        exhale_s: ritual.exhaleS,
        hold2_s: ritual.hold2S,
        premium: sql.lit(ritual.premium),
        sort_order: index + 1,
      })),
    )
    .execute();
}
