import { sql } from "kysely";
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { after, before, describe, it } from "node:test";

import { DAY_MS } from "../../src/lib/calendar";
import { DEFAULT_RITUAL } from "../../src/lib/breathing/defaultRitual";
import { createAuthenticator } from "./support/authenticator";
import { clientOf, refusal } from "./support/client";
import {
  createPostgresDatabase,
  isSuperuser,
  onEachEngine,
} from "./support/engines";
import { tempFolder } from "./support/folders";
import { aReflection, idsOf } from "./support/records";
import { loadSample } from "./support/samples";
import { serverFor, startServer } from "./support/testServer";

const SAMPLES = {
  sqlite: ["database-1", "sqlite-1", "sqlite-2", "sqlite-3"],
  postgres: ["postgres-1", "postgres-2", "postgres-3"],
};

const SCHEMA_QUERIES = {
  sqlite: `select name || coalesce(sql, '') as part from sqlite_master`,
  postgres: `
    select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default) as part
      from information_schema.columns where table_schema = 'public'
    union select conname || pg_get_constraintdef(oid, true) from pg_constraint where connamespace = 'public'::regnamespace
    union select indexdef from pg_indexes where schemaname = 'public'
    union select concat_ws(' ', relname, relrowsecurity, relforcerowsecurity) from pg_class where relnamespace = 'public'::regnamespace
    union select concat_ws(' ', tablename, policyname, qual) from pg_policies
    union select pg_get_triggerdef(oid) || pg_get_functiondef(tgfoid) from pg_trigger where not tgisinternal`,
};

async function schemaAndCatalogueOf(server, engine) {
  const { rows } = await sql
    .raw(SCHEMA_QUERIES[engine])
    .execute(server.context.db.queries);
  const { rituals, sounds } = await server.dump();
  return [...rows, ...rituals, ...sounds]
    .map((row) => JSON.stringify(row))
    .sort();
}

it("has no migration that reads a value which the app may change", () => {
  const folder = join(__dirname, "..", "db", "migrations");
  for (const name of readdirSync(folder))
    assert.doesNotMatch(
      readFileSync(join(folder, name), "utf8"),
      /from "\.\.\/\.\./,
      name,
    );
});

onEachEngine("a stored database", (engine) => {
  const fresh = serverFor(engine);

  it("begins with the ritual that the app ships", async () => {
    const { body } = await (await fresh.signIn()).get("/rituals");
    assert.deepEqual(body.records[0], DEFAULT_RITUAL);
  });

  for (const name of SAMPLES[engine]) {
    describe(name, () => {
      let database, sample, server, member, atStart;
      before(async () => {
        // A plain owner, whose migrations row-level security applies to.
        if (engine === "postgres")
          database = await createPostgresDatabase(
            (await isSuperuser()) ? "login" : undefined,
          );
        const env = { DATA_DIR: tempFolder(), DATABASE_URL: database?.url };
        sample = await loadSample(name, env);
        server = await startServer(env);
        member = clientOf(server.origin, sample.token);
        atStart = await server.dump(sample.exported.user.id);
      });
      after(() => server.stop().then(database?.drop));

      it("ends with the schema and the catalogue of a fresh one", async () => {
        assert.deepEqual(
          await schemaAndCatalogueOf(server, engine),
          await schemaAndCatalogueOf(fresh, engine),
        );
      });

      it("opens whole, with its media, tokens and cursors", async () => {
        const { exported, media, cursor, deletedToken } = sample;
        assert.deepEqual((await member.post("/account/export")).body, {
          ...exported,
          moods: exported.moods.map((mood) => ({
            otherNotes: [],
            revision: {},
            ...mood,
          })),
          passkeys: exported.passkeys.map((passkey) => ({
            lastUsedAt: null,
            ...passkey,
          })),
        });
        for (const base64 of Object.values(media)) {
          const { bytes } = await member.get(
            `/reflections/${exported.reflections[0].id}/voice`,
          );
          assert.equal(bytes.toString("base64"), base64);
        }
        if (deletedToken)
          assert.deepEqual(
            refusal(
              await clientOf(server.origin, deletedToken).get("/account"),
            ),
            [401, "account_deleted"],
          );

        const reflection = aReflection();
        await member.save("reflections", reflection);
        assert.deepEqual(
          idsOf((await member.pull("reflections", cursor)).records),
          [reflection.id],
        );
      });

      it("counts its records towards the quota", () => {
        const [{ records, record_bytes }] = atStart.usage;
        const stored = atStart.records.map(({ data }) => data);
        assert.deepEqual(
          [records, Number(record_bytes)],
          [stored.length, Buffer.byteLength(stored.join(""))],
        );
      });

      it("gives its tokens 90 days", () => {
        const { expires_at } = atStart.tokens.find(({ user_id }) => user_id);
        assert.equal(
          Date.parse(expires_at) - server.context.now(),
          90 * DAY_MS,
        );
      });

      it("ends its sign-in with the passkey that made it or may have, and not with a later one", async () => {
        const { user, passkeys } = sample.exported;
        const [remover, byCode] = [
          await server.signIn(user.email),
          await server.signIn(user.email),
        ];
        const statusesWithout = async ({ id }) => {
          await remover.delete(`/account/passkeys/${id}`);
          const replies = [member, byCode].map((each) => each.get("/account"));
          return (await Promise.all(replies)).map(({ status }) => status);
        };
        const later = createAuthenticator(server.origin);
        const options = await remover.post("/auth/passkey/register/options");
        const added = await remover.post("/auth/passkey/register", {
          response: later.create(options.body),
        });
        assert.equal(added.status, 204);

        assert.deepEqual(await statusesWithout(later), [200, 200]);
        assert.deepEqual(await statusesWithout(passkeys[0]), [401, 200]);
      });
    });
  }
});
