import Sqlite from "better-sqlite3";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { queryPostgres } from "./engines";

const read = (name) =>
  readFileSync(join(__dirname, "..", "samples", name), "utf8");

/** Puts a stored database and its media where these settings point, and returns what it holds. */
export async function loadSample(name, { DATA_DIR, DATABASE_URL }) {
  const sample = { media: {}, ...JSON.parse(read(`${name}.json`)) };
  const dump = read(`${name}.sql`);
  mkdirSync(DATA_DIR, { recursive: true });
  if (DATABASE_URL) await queryPostgres(DATABASE_URL, dump);
  else new Sqlite(join(DATA_DIR, "database.sqlite")).exec(dump).close();

  for (const [file, base64] of Object.entries(sample.media)) {
    const path = join(DATA_DIR, "media", file);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, base64, "base64");
  }
  return sample;
}
