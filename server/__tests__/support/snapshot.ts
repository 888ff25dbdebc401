import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";

import { voiceRoot } from "../../voice/files";

/** Copies a running server's SQLite rows and voice files, and returns what puts them back. */
export async function takeSnapshot({ config, db }) {
  const voice = voiceRoot(config);
  const copy = await mkdtemp(join(config.dataDir, "snapshot-"));
  await mkdir(voice, { recursive: true });
  await cp(voice, copy, { recursive: true });

  const tables = await db.read(async (queries) => {
    const names = (await queries.introspection.getTables())
      .map(({ name }) => name)
      .sort((a, b) => Number(b === "users") - Number(a === "users"));
    const rows = new Map();
    for (const name of names)
      rows.set(name, await queries.selectFrom(name).selectAll().execute());
    return rows;
  });

  return async ({ signOut = false } = {}) => {
    await db.write(async (queries) => {
      for (const [name, rows] of tables) {
        await queries.deleteFrom(name).execute();
        // `padding` is a generated column.
        for (const { padding, ...row } of rows)
          await queries.insertInto(name).values(row).execute();
      }
      if (signOut)
        await queries
          .deleteFrom("tokens")
          .where("user_id", "is not", null)
          .execute();
    });
    await rm(voice, { recursive: true, force: true });
    await cp(copy, voice, { recursive: true });
  };
}
