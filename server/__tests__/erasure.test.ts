import Sqlite from "better-sqlite3";
import fc from "fast-check";
import { sql } from "kysely";
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdirSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { describe, it } from "node:test";

import { voiceRoot } from "../voice/files";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { openCall } from "./support/openCall";
import { aDeletion, aMood, aReflection, several } from "./support/records";
import { serverFor } from "./support/testServer";
import { until } from "./support/until";

/** In another process, since closing a file in this one would drop SQLite's locks on it. */
function tracesOf(text, { context }) {
  const { stdout, error } = spawnSync("grep", [
    "-rlF",
    text,
    context.config.dataDir,
  ]);
  assert.ifError(error);
  return String(stdout);
}

onEachEngine("the data folder", (engine) => {
  const server = serverFor(engine);

  it("soon holds nothing of a deleted reflection or check-in", async () => {
    const member = await server.signIn();
    const secret = randomUUID();
    const [short, long] = [1, 250].map((times) =>
      aReflection({ title: secret, body: secret.repeat(times) }),
    );
    const mood = aMood({ note: secret, revision: { phone: 1 } });
    await member.save("reflections", short, long);
    await member.save("moods", mood);
    if (engine === "sqlite") assert.notEqual(tracesOf(secret, server), "");

    await member.delete(`/reflections/${short.id}`);
    await member.save("reflections", aDeletion(long.id, { phone: 2 }));
    assert.deepEqual(
      await member.save("moods", {
        ...aDeletion(mood.id, { phone: 2 }),
        localDate: mood.localDate,
      }),
      ["saved"],
    );
    await until(() => tracesOf(secret, server) === "");
  });

  it("holds no half-uploaded audio, and soon none that a killed server was writing", async () => {
    const member = await server.signIn();
    const secret = randomUUID();
    const reflection = aReflection();
    await member.save("reflections", reflection);
    const upload = await openCall(
      server,
      member,
      "PUT",
      `/reflections/${reflection.id}/voice`,
      12e6,
    );
    await new Promise((sent) => upload.write(secret.repeat(300_000), sent));
    assert.equal(tracesOf(secret, server), "");
    upload.destroy();

    const partials = join(voiceRoot(server.context.config), ".partial");
    mkdirSync(partials, { recursive: true });
    for (const name of ["abandoned", "under-way"])
      writeFileSync(join(partials, name), secret);
    const earlier = new Date(Date.now() - 30_000);
    utimesSync(join(partials, "abandoned"), earlier, earlier);
    await until(() => !tracesOf(secret, server).includes("abandoned"));
    assert.match(tracesOf(secret, server), /under-way/);
  });
});

describe("SQLite's files", () => {
  const server = serverFor("sqlite");

  it("keep no copy of text that was moved between pages before it was deleted", async () => {
    const { user } = await server.signIn();
    const { db } = server.context;
    const secret = "private ";
    const edits = fc.sample(fc.tuple(fc.nat(50), fc.nat(150)), {
      seed: 1,
      numRuns: 6000,
      unbiased: true,
    });
    await db.write(async (queries) => {
      for (const [seq, [back, times]] of edits.entries()) {
        const data = secret.repeat(times);
        const id = String(Math.floor(seq / 2) - back);
        await queries
          .insertInto("records")
          .values({
            user_id: user.id,
            kind: "reflections",
            id,
            seq,
            counted: 1,
            data,
          })
          .onConflict((conflict) =>
            conflict.columns(["user_id", "kind", "id"]).doUpdateSet({ data }),
          )
          .execute();
      }
      // In place, so that no page is rebuilt or freed, which would hide a copy by chance.
      await sql`update records set data = upper(data)`.execute(queries);
    });
    await db.forgetDeleted();
    assert.equal(tracesOf(secret, server), "");
  });

  it("lose an account that was deleted during a backup once that ends, and serve others meanwhile", async () => {
    const [member, other] = [await server.signIn(), await server.signIn()];
    const secret = randomUUID();
    const batch = () => ({
      records: several(200, () =>
        aReflection({ title: secret, body: "🌧".repeat(10_000) }),
      ),
    });
    for (let i = 0; i < 2; i++) await member.put("/reflections", batch());
    const backup = new Sqlite(
      join(server.context.config.dataDir, "database.sqlite"),
    );
    backup.exec("begin; select count(*) from records");

    assert.equal((await member.delete("/account")).status, 204);
    assert.deepEqual(await other.save("reflections", aReflection()), ["saved"]);
    assert.deepEqual(refusal(await other.put("/reflections", batch())), [
      503,
      "busy",
    ]);
    const again = await server.signIn(member.user.email);
    assert.deepEqual((await again.pull("reflections")).records, []);

    backup.close();
    await until(() => tracesOf(secret, server) === "");
    assert.deepEqual(server.reports, []);
  });
});
