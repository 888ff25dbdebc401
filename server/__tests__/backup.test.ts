import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { it } from "node:test";

import { clientOf, refusal } from "./support/client";
import { backupSteps } from "./support/docs";
import {
  createPostgresDatabase,
  isSuperuser,
  onEachEngine,
} from "./support/engines";
import { tempFolder } from "./support/folders";
import { aRecording } from "./support/recordings";
import { aReflection } from "./support/records";
import { loadSample } from "./support/samples";
import { startServer } from "./support/testServer";

const has = (program) => spawnSync(program, ["--version"]).status === 0;

onEachEngine("the manual's backup and restore", (engine) => {
  const { backUp, restore } = backupSteps(engine);

  /** The variables that the steps use, unless this machine can't run them. */
  async function prepare(t) {
    const onPostgres = engine === "postgres";
    const program = onPostgres ? "pg_dump" : "sqlite3";
    if (!has(program)) return t.skip(`needs ${program}`);
    if (onPostgres && !(await isSuperuser()))
      return t.skip("needs a superuser");

    const database = onPostgres
      ? await createPostgresDatabase("login")
      : undefined;
    const folder = tempFolder();
    const env = {
      DATA_DIR: join(folder, "data"),
      BACKUP: join(folder, "backup"),
      DATABASE_URL: database?.url,
      ADMIN_URL: database?.adminUrl,
    };
    return { env, database };
  }

  it("bring back a backup that was made before an upgrade", async (t) => {
    const { env, database } = (await prepare(t)) ?? {};
    if (!env) return;
    const { exported } = await loadSample(`${engine}-1`, env);
    await backUp(env);
    let server = await startServer(env);
    t.after(() => server.stop().then(database?.drop));
    await (await server.signIn(exported.user.email)).delete("/account");

    await server.stop();
    await restore(env);
    server = await startServer(env);
    const member = await server.signIn(exported.user.email);
    assert.deepEqual(
      (await member.post("/account/export")).body.reflections,
      exported.reflections,
    );
  });

  it("bring back records and voice notes, sign everyone out, and devices notice what was lost", async (t) => {
    const { env, database } = (await prepare(t)) ?? {};
    if (!env) return;
    let server = await startServer(env);
    t.after(() => server.stop().then(database?.drop));

    const phone = await server.signIn();
    const [kept, lost] = [aReflection({ voicePath: "a1.m4a" }), aReflection()];
    const audio = await aRecording(1);
    await phone.save("reflections", kept);
    await phone.put(`/reflections/${kept.id}/voice`, audio);
    const early = await phone.pull("reflections");
    const { email } = phone.user;
    const stolen = await server.signIn(email);
    const left = await server.signIn();
    await left.delete("/account");
    await server.post("/auth/email-code", { email });
    const usedCode = { email, code: server.codes.get(email) };
    await backUp(env);
    await server.post("/auth/verify", usedCode);
    await phone.post("/auth/sign-out-others");
    const newcomer = await server.signIn();
    await phone.save("reflections", lost);
    await phone.delete(`/reflections/${kept.id}/voice`);
    const late = await phone.pull("reflections");

    await server.stop();
    await restore(env);
    server = await startServer(env);

    for (const [{ token, user }, code, status] of [
      [stolen, "unauthorized", "active"],
      [phone, "unauthorized", "active"],
      [left, "account_deleted", "deleted"],
      [newcomer, "unauthorized", "unknown"],
    ]) {
      assert.deepEqual(
        refusal(await clientOf(server.origin, token).get("/account")),
        [401, code],
      );
      assert.deepEqual(
        (await server.post("/auth/account-status", { userId: user.id })).body,
        { status },
      );
    }
    assert.equal((await server.post("/auth/verify", usedCode)).status, 400);

    const member = await server.signIn(email);
    assert.deepEqual(await member.pull("reflections"), early);
    assert.deepEqual(
      (await member.get(`/reflections/${kept.id}/voice`)).bytes,
      audio,
    );
    for (let i = 0; i < 4; i++) {
      assert.deepEqual(
        refusal(await member.get(`/reflections?cursor=${late.cursor}`)),
        [410, "cursor_unknown"],
      );
      await member.save("reflections", aReflection());
    }
    assert.equal(
      (await member.pull("reflections", early.cursor)).records.length,
      4,
    );
    assert.deepEqual(await member.save("reflections", ...late.records), [
      "saved",
      "saved",
    ]);
  });
});
