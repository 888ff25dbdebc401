import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { join } from "node:path";
import { describe, it } from "node:test";

import { openSqlite } from "../db/sqlite";
import { tempFolder } from "./support/folders";

const newFile = () => join(tempFolder(), "database.sqlite");
const store = (queries, name, value = "") =>
  queries.insertInto("secrets").values({ name, value }).execute();
const namesIn = async (db) =>
  (
    await db.queries
      .selectFrom("secrets")
      .select("name")
      .where("name", "<>", "links")
      .orderBy("name")
      .execute()
  ).map(({ name }) => name);
const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ status }) => status);

describe("SQLite", () => {
  it("flushes each commit to disk", async () => {
    const db = await openSqlite(newFile());
    const { rows } =
      await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(
        db.queries,
      );
    assert.deepEqual(rows, [{ journal_mode: "wal", synchronous: 2 }]);
    await db.close();
  });

  it("undoes only the write that fails, of those that share a commit", async () => {
    const db = await openSqlite(newFile());
    const failing = async (queries) => {
      await store(queries, "b");
      await store(queries, "a");
    };
    const writes = [
      (queries) => store(queries, "a"),
      failing,
      (queries) => store(queries, "c"),
    ];
    assert.deepEqual(await outcomesOf(writes.map((work) => db.write(work))), [
      "fulfilled",
      "rejected",
      "fulfilled",
    ]);
    assert.deepEqual(await namesIn(db), ["a", "c"]);
    await db.close();
  });

  it("acknowledges only what it kept when the disk fills, and carries on", async () => {
    const db = await openSqlite(newFile());
    await sql`pragma max_page_count = 100`.execute(db.queries);
    const values = { a: "", b: "x".repeat(1e6), c: "" };
    const outcomes = await outcomesOf(
      Object.entries(values).map(([name, value]) =>
        db.write((queries) => store(queries, name, value)),
      ),
    );
    assert.equal(outcomes[1], "rejected");
    await db.write((queries) => store(queries, "d"));
    assert.deepEqual(await namesIn(db), [
      ...Object.keys(values).filter((_, i) => outcomes[i] === "fulfilled"),
      "d",
    ]);
    await db.close();
  });

  it("keeps an editor's changes at the next start, and refuses a newer version's database", async () => {
    const path = newFile();
    await (await openSqlite(path)).close();
    const editor = new Sqlite(path);
    editor.exec("delete from rituals where id <> 'box'");
    await (await openSqlite(path)).close();
    assert.deepEqual(editor.prepare("select id from rituals").all(), [
      { id: "box" },
    ]);

    editor.exec(
      "insert into kysely_migration values ('999-future', '2999-01-01T00:00:00Z')",
    );
    await assert.rejects(openSqlite(path), /written by a newer version/);
    editor.close();
  });
});
