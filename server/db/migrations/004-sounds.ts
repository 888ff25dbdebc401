import { sql } from "kysely";

import type { Queries } from "../database";
import { run } from "./ddl";

const CATEGORIES = [
  "rain",
  "nature",
  "white_noise",
  "focus",
  "soundscapes",
  "sleep",
];

const SOUNDS: [
  id: string,
  title: string,
  category: string,
  premium: boolean,
][] = [
  ["gentle-rain", "Gentle rain", "rain", false],
  ["rain-on-the-roof", "Rain on the roof", "rain", true],
  ["ocean-waves", "Ocean waves", "nature", false],
  ["forest-stream", "Forest stream", "nature", true],
  ["white-noise", "White noise", "white_noise", false],
  ["pink-noise", "Pink noise", "white_noise", true],
  ["soft-mallets", "Soft mallets", "focus", false],
  ["steady-drone", "Steady drone", "focus", true],
  ["singing-bowls", "Singing bowls", "soundscapes", false],
  ["wind-chimes", "Wind chimes", "soundscapes", true],
  ["brown-noise", "Brown noise", "sleep", false],
  ["summer-night", "Summer night", "sleep", true],
];

export async function createSounds(db: Queries): Promise<void> {
  await run(
    db,
    `create table sounds (
      id text not null primary key check (length(id) between 1 and 64),
      title text not null check (title <> ''),
      category text not null check (category in ('${CATEGORIES.join("', '")}')),
      duration_s integer not null check (duration_s > 0),
      storage_key text not null
        constraint "storage_key must be a path inside the sounds folder" check (
          storage_key <> '' and storage_key not like '/%'
          and '/' || storage_key not like '%/.%'),
      premium boolean not null default false check (premium in (true, false)),
      sort_order integer not null default 100
    )`,
  );
  await db
    .insertInto("sounds")
    .values(
      SOUNDS.map(([id, title, category, premium], index) => ({
        id,
        title,
        category,
        duration_s: 60,
        storage_key: `${id}.flac`,
        premium: sql.lit(premium),
        sort_order: index + 1,
      })),
    )
    .execute();
}
