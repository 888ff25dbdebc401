import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { it } from "node:test";

import { voiceRoot } from "../voice/files";
import { refusal } from "./support/client";
import {
  createPostgresDatabase,
  needsPostgres,
  onEachEngine,
  queryPostgres,
} from "./support/engines";
import { aMood } from "./support/records";
import { serverFor, startServer } from "./support/testServer";
import { until } from "./support/until";

const assertHealthy = async (server) =>
  assert.deepEqual((await server.get("/health")).body, { status: "ok" });
const assertUnavailable = async (server) =>
  assert.deepEqual(refusal(await server.get("/health")), [503, "unavailable"]);

onEachEngine("the health check", (engine) => {
  const server = serverFor(engine);

  it("fails while the database can be read and not written to", async () => {
    const { db, config } = server.context;
    const setReadOnly = (on) =>
      engine === "sqlite"
        ? sql.raw(`pragma query_only = ${on}`).execute(db.queries)
        : queryPostgres(
            config.databaseUrl,
            `alter table secrets ${on ? "add constraint shut check (false) not valid" : "drop constraint shut"}`,
          );
    const member = await server.signIn();
    await assertHealthy(server);
    await setReadOnly(true);
    await assertUnavailable(server);
    assert.equal((await member.get("/moods")).status, 200);
    await setReadOnly(false);
    await assertHealthy(server);
  });

  it("fails while voice notes can't be written", async () => {
    const folder = voiceRoot(server.context.config);
    rmSync(folder, { recursive: true, force: true });
    writeFileSync(folder, "");
    await assertUnavailable(server);
    rmSync(folder);
    await assertHealthy(server);
  });
});

it("reads on, and writes later, while a console holds SQLite's write lock", async (t) => {
  const server = await startServer();
  t.after(() => server.stop());
  const member = await server.signIn();
  const editor = new Sqlite(
    join(server.context.config.dataDir, "database.sqlite"),
  );
  editor.exec("begin immediate");
  await assertUnavailable(server);
  const saving = member.save("moods", aMood());
  assert.equal((await member.get("/rituals")).status, 200);
  editor.close();
  assert.deepEqual(await saving, ["saved"]);
});

it(
  "answers while PostgreSQL is frozen, and carries on after it",
  needsPostgres,
  async (t) => {
    const database = await createPostgresDatabase();
    const url = new URL(database.url);
    const { hostname, port } = url;
    let frozen = false;
    const relay = createServer((near) => {
      const far = connect(Number(port || 5432), hostname);
      for (const [from, to] of [
        [near, far],
        [far, near],
      ])
        from
          .on("data", (bytes) => frozen || to.write(bytes))
          .on("error", () => {})
          .on("close", () => to.destroy());
    });
    await once(relay.listen(0, "127.0.0.1"), "listening");
    url.host = `127.0.0.1:${relay.address().port}`;
    const server = await startServer({ DATABASE_URL: url.href });
    t.after(() =>
      server
        .stop()
        .then(database.drop)
        .finally(() => relay.close()),
    );
    const member = await server.signIn();

    frozen = true;
    const reading = member.get("/moods");
    const first = await Promise.race([server.get("/health"), reading]);
    assert.deepEqual(refusal(first), [503, "unavailable"]);
    assert.equal((await reading).status, 500);
    frozen = false;
    await until(async () => (await server.get("/health")).status === 200);
    assert.deepEqual(await member.save("moods", aMood()), ["saved"]);
  },
);
