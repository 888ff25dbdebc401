import { sql } from "kysely";

import type { Queries } from "../database";

export type Engine = "sqlite" | "postgres";

export async function run(db: Queries, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(db);
}
