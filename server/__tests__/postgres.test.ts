import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { newAddress } from "./support/client";
import { quietDataDir, startCommand } from "./support/command";
import {
  createPostgresDatabase,
  isSuperuser,
  needsPostgres,
  queryPostgres,
} from "./support/engines";
import { aRecording } from "./support/recordings";
import { aMood, aReflection, idsOf, several } from "./support/records";
import { startServer } from "./support/testServer";
import { TINY_FLAC } from "./support/tinySounds";

describe("PostgreSQL", needsPostgres, () => {
  for (const [login, rights] of [
    ["the tests' own login", undefined],
    ["a plain owner", "login"],
    ["a login that may bypass it", "login bypassrls createrole"],
  ]) {
    it(`stops a query that forgot its user, as ${login}`, async (t) => {
      if (rights && !(await isSuperuser())) return t.skip("needs a superuser");
      const database = await createPostgresDatabase(rights);
      const server = await startServer({ DATABASE_URL: database.url });
      t.after(() => server.stop().then(database.drop));
      const { db } = server.context;
      const [mine, theirs] = [await server.signIn(), await server.signIn()];
      for (const member of [mine, theirs]) await member.save("moods", aMood());

      const everyone = (queries) =>
        queries.selectFrom("records").select("user_id").execute();
      assert.deepEqual(await db.read(everyone, mine.user.id), [
        { user_id: mine.user.id },
      ]);
      assert.deepEqual(await everyone(db.queries), []);
      await assert.rejects(
        db.write(
          (queries) =>
            queries
              .insertInto("streaks")
              .values({ user_id: theirs.user.id, best: 9, runs: "[]" })
              .execute(),
          mine.user.id,
        ),
        /row-level security/,
      );
      await db.write(
        (queries) => queries.deleteFrom("records").execute(),
        mine.user.id,
      );
      assert.equal((await theirs.pull("moods")).records.length, 1);

      const unguarded = await queryPostgres(
        database.url,
        `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
         where relkind = 'r' and attname = 'user_id' and not (relrowsecurity and relforcerowsecurity) order by 1`,
      );
      assert.deepEqual(
        unguarded.map(({ relname }) => relname),
        ["discarded_files", "passkey_challenges", "tokens"],
      );
    });
  }

  describe("with two server processes", () => {
    let database, a, b;
    before(async () => {
      database = await createPostgresDatabase();
      const env = {
        DATA_DIR: quietDataDir(),
        DATABASE_URL: database.url,
        SIGN_INS_PER_CLIENT: "40",
      };
      [a, b] = await Promise.all([startCommand(env), startCommand(env)]);
    });
    after(async () => {
      await Promise.all([a.stop(), b.stop()]);
      await database.drop();
    });

    it("shares codes, tokens, files and links", async () => {
      const email = newAddress();
      await a.post("/auth/email-code", { email });
      const signedIn = (
        await b.post("/auth/verify", { email, code: await a.codeFor(email) })
      ).body;
      const [onA, onB] = [a.as(signedIn), b.as(signedIn)];
      const reflection = aReflection();
      const audio = await aRecording(1);
      await onA.save("reflections", reflection);
      await onB.put(`/reflections/${reflection.id}/voice`, audio);
      assert.deepEqual(
        (await onA.get(`/reflections/${reflection.id}/voice`)).bytes,
        audio,
      );
      assert.deepEqual(
        (await b.get((await onA.get("/sounds/gentle-rain/url")).body.url))
          .bytes,
        TINY_FLAC,
      );
      await onB.post("/auth/sign-out");
      assert.equal((await onA.get("/account")).status, 401);
    });

    it("keeps one order of change", async () => {
      const signedIn = await a.signIn();
      const moods = several(60, () => aMood());
      let cursor = "";
      const seen = [];
      const writes = moods.map((mood, i) =>
        [a, b][i % 2].as(signedIn).save("moods", mood),
      );
      for (const [i, write] of writes.entries()) {
        await write;
        const page = await [b, a][i % 2].as(signedIn).pull("moods", cursor);
        seen.push(...idsOf(page.records));
        cursor = page.cursor;
      }
      assert.deepEqual(seen.sort(), idsOf(moods).sort());
    });

    it("carries on after the database drops its connections", async () => {
      const member = await a.signIn();
      await queryPostgres(
        database.url,
        "select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = current_database() and usename = session_user and pid <> pg_backend_pid()",
      );
      assert.deepEqual(await b.as(member).save("moods", aMood()), ["saved"]);
      assert.equal((await member.pull("moods")).records.length, 1);
    });

    it("shares the sign-in limits", async () => {
      async function accepted(count, addressOf) {
        const replies = await Promise.all(
          several(count, (i) =>
            [a, b][i % 2].post("/auth/email-code", { email: addressOf() }),
          ),
        );
        return replies.filter(({ status }) => status === 204).length;
      }
      assert.equal(await accepted(8, () => "one@example.com"), 5);
      const left = (await a.post("/auth/verify")).headers.get(
        "x-ratelimit-remaining",
      );
      assert.equal(await accepted(40, newAddress), Number(left));
    });
  });
});
