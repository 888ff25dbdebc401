import Sqlite from "better-sqlite3";
import assert from "node:assert/strict";
import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";

import { createAuthenticator } from "./support/authenticator";
import { anInstallation, filesIn, has } from "./support/backups";
import { clientOf, refusal } from "./support/client";
import { onEachEngine, queryPostgres } from "./support/engines";
import { aRecording } from "./support/recordings";
import {
  aDeletion,
  aMood,
  aReflection,
  idsOf,
  several,
} from "./support/records";
import { loadSample } from "./support/samples";

const keptBy = (printed) => /is kept in (.*)/.exec(printed)[1];

const statusOf = async (server, { id }) =>
  (await server.post("/auth/account-status", { userId: id })).body.status;

const liveIds = async (member, kind) =>
  idsOf((await member.pull(kind)).records.filter(({ deleted }) => !deleted));

async function addPasskey(server, member) {
  const passkey = createAuthenticator(server.origin);
  const options = await member.post("/auth/passkey/register/options");
  await member.post("/auth/passkey/register", {
    response: passkey.create(options.body),
  });
  return passkey.id;
}

onEachEngine("a restore", (engine) => {
  /** Runs SQL as an operator's console would. */
  const execute = async ({ env }, text) =>
    engine === "postgres"
      ? queryPostgres(env.DATABASE_URL, text)
      : new Sqlite(join(env.DATA_DIR, "database.sqlite")).exec(text).close();

  for (const [release, sample] of [
    ["0.1.0", 1],
    ["0.2.0", 2],
  ]) {
    it(`takes a backup that was made by ${release}'s shell steps`, async (t) => {
      if (!has("sqlite3")) return t.skip("needs sqlite3");
      const site = await anInstallation(t, engine);
      if (!site) return;
      const { exported } = await loadSample(`${engine}-${sample}`, site.env);
      const backup = site.backUpByOldSteps();
      const spoken = exported.reflections.find(({ voicePath }) => voicePath);
      async function contents() {
        const member = await (await site.start()).signIn(exported.user.email);
        const { reflections } = (await member.post("/account/export")).body;
        const voice = await member.get(`/reflections/${spoken.id}/voice`);
        return { member, held: [reflections, voice.status, voice.bytes] };
      }
      const { member, held } = await contents();
      await member.save("reflections", aReflection());

      assert.doesNotMatch(await site.restore(backup), /may be back/);
      const restored = await contents();
      assert.deepEqual(restored.held, held);
      assert.deepEqual(held.slice(0, 2), [exported.reflections, 200]);

      await restored.member.delete("/account");
      await site.restore(backup);
      assert.equal(
        await statusOf(await site.start(), exported.user),
        "deleted",
      );
    });
  }

  it("signs everyone out, lets devices notice what was lost, and can be undone", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    let server = await site.start();
    const phone = await server.signIn();
    const [kept, lost] = [aReflection({ voicePath: "a1.m4a" }), aReflection()];
    const audio = await aRecording(1);
    await phone.save("reflections", kept);
    await phone.put(`/reflections/${kept.id}/voice`, audio);
    const early = await phone.pull("reflections");
    const { email } = phone.user;
    const stolen = await server.signIn(email);
    await server.post("/auth/email-code", { email });
    const usedCode = { email, code: server.codes.get(email) };
    const backup = await site.backUp();
    await server.post("/auth/verify", usedCode);
    await phone.post("/auth/sign-out-others");
    const newcomer = await server.signIn();
    await phone.save("reflections", lost);
    const late = await phone.pull("reflections");

    const replaced = keptBy(await site.restore(backup));
    server = await site.start();
    for (const [{ token, user }, status] of [
      [stolen, "active"],
      [phone, "active"],
      [newcomer, "unknown"],
    ]) {
      assert.deepEqual(
        refusal(await clientOf(server.origin, token).get("/account")),
        [401, "unauthorized"],
      );
      assert.equal(await statusOf(server, user), status);
    }
    assert.equal((await server.post("/auth/verify", usedCode)).status, 400);

    let member = await server.signIn(email);
    assert.deepEqual(await member.pull("reflections"), early);
    for (let i = 0; i < 3; i++) {
      assert.deepEqual(
        refusal(await member.get(`/reflections?cursor=${late.cursor}`)),
        [410, "cursor_unknown"],
      );
      await member.save("reflections", aReflection());
    }

    await site.restore(replaced);
    server = await site.start();
    member = await server.signIn(email);
    assert.deepEqual(await member.pull("reflections"), late);
    assert.deepEqual(
      (await member.get(`/reflections/${kept.id}/voice`)).bytes,
      audio,
    );
    assert.equal(await statusOf(server, newcomer.user), "active");
  });

  it("brings back nothing that was deleted, however often and from whichever backup", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    let server = await site.start();
    const audio = await aRecording(1);
    const secret = "Meant to be forgotten.";
    async function speak(member, body) {
      const reflection = aReflection({ body, voicePath: "a1.m4a" });
      await member.save("reflections", reflection);
      await member.put(`/reflections/${reflection.id}/voice`, audio);
      return reflection;
    }
    const [stayer, leaver] = [await server.signIn(), await server.signIn()];
    await speak(leaver, secret);
    const kept = await speak(stayer, 'It says "deleted":true, and stays.');
    const gone = await speak(stayer, secret);
    const [keptMood, goneMood] = [aMood(), aMood({ note: secret })];
    await stayer.save("moods", keptMood, { ...goneMood, revision: { a: 1 } });
    const keptKey = await addPasskey(server, stayer);
    const goneKey = await addPasskey(server, stayer);
    const voices = join(site.env.DATA_DIR, "media", "voice");
    writeFileSync(join(voices, stayer.user.id, "no-row.a1.m4a"), audio);
    const older = await site.backUp();
    const goneLater = await speak(stayer, secret);
    const newer = await site.backUp();

    await leaver.delete("/account");
    for (const { id } of [gone, goneLater])
      await stayer.delete(`/reflections/${id}`);
    await stayer.save("moods", aDeletion(goneMood.id, { a: 2 }));
    await stayer.delete(`/account/passkeys/${goneKey}`);

    for (const backup of [older, newer, older]) {
      assert.doesNotMatch(await site.restore(backup), /may be back/);
      assert.deepEqual(
        [...filesIn(voices).keys()],
        [join(stayer.user.id, `${kept.id}.a1.m4a`)],
      );
      for (const [name, bytes] of filesIn(site.env.DATA_DIR))
        assert.ok(!Buffer.from(bytes, "base64").includes(secret), name);
    }
    server = await site.start();
    assert.equal(await statusOf(server, leaver.user), "deleted");
    assert.deepEqual(
      refusal(await clientOf(server.origin, leaver.token).get("/account")),
      [401, "account_deleted"],
    );
    const member = await server.signIn(stayer.user.email);
    assert.deepEqual(await liveIds(member, "reflections"), [kept.id]);
    assert.deepEqual(await liveIds(member, "moods"), [keptMood.id]);
    assert.deepEqual(
      idsOf((await member.post("/account/export")).body.passkeys),
      [keptKey],
    );
    // A device that missed the deletion can't bring the reflection back either.
    assert.deepEqual(await member.save("reflections", gone), ["conflict"]);
  });

  it("brings back no voice note that was deleted or replaced, and loses none that is newer", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    let member = await (await site.start()).signIn();
    const audio = await aRecording(1);
    const speak = ({ id }) => member.put(`/reflections/${id}/voice`, audio);
    const [deleted, replaced, added] = several(3, () => aReflection());
    await member.save("reflections", deleted, replaced, added);
    for (const reflection of [deleted, replaced]) await speak(reflection);
    const older = await site.backUp();

    for (const { id } of [deleted, replaced])
      await member.delete(`/reflections/${id}/voice`);
    for (const reflection of [replaced, added]) await speak(reflection);
    const { records } = await member.pull("reflections");
    const now = (id) => records.find((each) => each.id === id);
    const fileOf = ({ id }) =>
      join(member.user.id, `${id}.${now(id).voicePath}`);
    const newer = await site.backUp();

    const voices = join(site.env.DATA_DIR, "media", "voice");
    await site.restore(older);
    assert.deepEqual([...filesIn(voices).keys()], [fileOf(replaced)]);
    await site.restore(newer);
    assert.deepEqual(
      new Set(filesIn(voices).keys()),
      new Set([replaced, added].map(fileOf)),
    );
    await site.restore(older);
    member = await (await site.start()).signIn(member.user.email);
    const restored = (await member.pull("reflections")).records;
    for (const { id } of [deleted, replaced])
      assert.deepEqual(
        restored.find((each) => each.id === id),
        now(id),
      );
  });

  it("takes a voice note that the backup lacks from the server, and says when neither has it", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    const member = await (await site.start()).signIn();
    const [stored, unsent] = several(2, () =>
      aReflection({ voicePath: "a1.m4a" }),
    );
    await member.save("reflections", stored, unsent);
    await member.put(`/reflections/${stored.id}/voice`, await aRecording(1));
    const backup = await site.backUp();
    const voices = join(site.env.DATA_DIR, "media", "voice");
    const files = filesIn(voices);

    rmSync(join(backup, "media", "voice"), { recursive: true });
    assert.doesNotMatch(await site.restore(backup), /lacks/);
    assert.deepEqual([files.size, filesIn(voices)], [1, files]);
    rmSync(voices, { recursive: true });
    assert.match(await site.restore(backup), /lacks the audio of 1 voice note/);
  });

  it("knows an account that 0.1.0 deleted by its tokens", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    const member = await (await site.start()).signIn();
    const backup = await site.backUp();
    await member.delete("/account");
    await site.stop();
    await execute(site, "drop table deleted_accounts");
    assert.doesNotMatch(await site.restore(backup), /may be back/);
    assert.equal(await statusOf(await site.start(), member.user), "deleted");
  });

  it("says when the database that it replaces can't tell what was deleted, and keeps that too", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    const member = await (await site.start()).signIn();
    const reflection = aReflection();
    await member.save("reflections", reflection);
    const backup = await site.backUp();
    const file = join(site.env.DATA_DIR, "database.sqlite");
    await site.stop();
    if (engine === "postgres") await execute(site, "drop table records");
    else writeFileSync(file, "Overwritten.".repeat(500));

    const printed = await site.restore(backup);
    assert.match(printed, /deleted after the backup may be back for 1 account/);
    if (engine === "sqlite") {
      const keptFile = join(keptBy(printed), "database.sqlite");
      assert.match(readFileSync(keptFile, "utf8"), /^Overwritten/);
    }
    const again = await (await site.start()).signIn(member.user.email);
    assert.deepEqual(await liveIds(again, "reflections"), [reflection.id]);
  });

  it("goes back from a newer version's database, but takes no backup of one", async (t) => {
    const site = await anInstallation(t, engine);
    if (!site) return;
    const member = await (await site.start()).signIn();
    const backup = await site.backUp();
    await member.delete("/account");
    await site.stop();
    await execute(
      site,
      "create table future (id text); insert into kysely_migration values ('999-future', '2099')",
    );
    const replaced = keptBy(await site.restore(backup));
    await site.refuses(["restore", replaced], /newer version/);
    const server = await site.start();
    assert.equal(await statusOf(server, member.user), "deleted");
    assert.ok(!("future" in (await server.dump())));
  });
});
