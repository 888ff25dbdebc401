import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { it } from "node:test";

import { DAY_MS } from "../../src/lib/calendar";
import { exportSchema } from "../account/export";
import { keepHouse } from "../housekeeping";
import { createAuthenticator } from "./support/authenticator";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { aRecording } from "./support/recordings";
import { aDeletion, aMood, aReflection, aSession } from "./support/records";
import { serverFor } from "./support/testServer";

onEachEngine("the account", (engine) => {
  const server = serverFor(engine);
  const inDays = (days) =>
    new Date(server.context.now().getTime() + days * DAY_MS).toISOString();
  const buy = (member, days, productId = "premium_monthly") =>
    member.put("/entitlement", {
      productId,
      status: "active",
      expiresAt: inDays(days),
    });

  async function usedAccount() {
    const member = await server.signIn();
    const secret = `secret-${randomUUID()}`;
    const reflection = aReflection({
      body: secret,
      voicePath: "a1.m4a",
      voiceDurationS: 1,
    });
    await member.save("sessions", aSession());
    await member.save("moods", aMood({ note: secret }));
    await member.save(
      "reflections",
      reflection,
      aDeletion(randomUUID(), { phone: 1 }),
    );
    await member.put(
      `/reflections/${reflection.id}/voice`,
      await aRecording(1),
    );
    await buy(member, 30);
    for (const path of ["/badges", "/insights/2027-03"]) await member.get(path);
    const options = (await member.post("/auth/passkey/register/options")).body;
    await member.post("/auth/passkey/register", {
      response: createAuthenticator(server.origin).create(options),
    });
    await member.post("/auth/passkey/register/options");
    return { member, reflection, secret };
  }

  it("changes only the settings that are sent", async () => {
    const member = await server.signIn();
    await member.put("/account", { reminderTime: "08:30" });
    await member.put("/account", {
      timezone: "Europe/Paris",
      email: "other@example.com",
      premiumUntil: inDays(9),
    });
    assert.deepEqual((await member.put("/account", {})).body, {
      ...member.user,
      timezone: "Europe/Paris",
      reminderTime: "08:30",
    });
    assert.equal(
      (await member.put("/account", { reminderTime: null })).body.reminderTime,
      null,
    );
    for (const bad of [{ timezone: "Nowhere/Land" }, { reminderTime: "25:00" }])
      assert.deepEqual(refusal(await member.put("/account", bad)), [
        400,
        "invalid",
      ]);
  });

  it("grants no longer than the plan, and never shortens a grant", async () => {
    const member = await server.signIn();
    assert.equal((await member.get("/entitlement")).body, null);
    assert.equal((await buy(member, 10)).body.expiresAt, inDays(10));
    const granted = {
      userId: member.user.id,
      productId: "premium_supporter",
      status: "active",
      expiresAt: inDays(30),
    };
    assert.deepEqual(
      (await buy(member, 999, "premium_supporter")).body,
      granted,
    );
    assert.deepEqual((await buy(member, -5)).body, granted);
    assert.equal((await member.get("/account")).body.premiumUntil, inDays(30));
    assert.deepEqual(refusal(await buy(member, 30, "constructor")), [
      400,
      "invalid",
    ]);
  });

  it("grants the whole plan by its own clock when no expiry is sent", async () => {
    const member = await server.signIn();
    const { body } = await member.put("/entitlement", {
      productId: "premium_monthly",
    });
    assert.equal(body.expiresAt, inDays(30));
  });

  it("goes from active to grace to expired, relocking sounds and keeping records", async () => {
    const { member } = await usedAccount();
    for (const [ms, status, link] of [
      [30 * DAY_MS - 1, "active", 200],
      [1, "grace", 200],
      [3 * DAY_MS, "expired", 403],
    ]) {
      server.wait(ms);
      assert.equal((await member.get("/entitlement")).body.status, status);
      assert.equal((await member.get("/sounds/pink-noise/url")).status, link);
    }
    assert.equal((await member.pull("moods")).records.length, 1);
  });

  it("exports everything as one dated file, without deletion markers", async () => {
    await usedAccount();
    const { member, reflection } = await usedAccount();
    const { body, headers } = await member.post("/account/export");
    assert.equal(
      headers.get("content-disposition"),
      `attachment; filename="stress-relief-mindfulness-${inDays(0).slice(0, 10)}.json"`,
    );
    const read = async (path) => (await member.get(path)).body;
    assert.deepEqual(exportSchema.parse(body), {
      formatVersion: 1,
      exportedAt: inDays(0),
      user: await read("/account"),
      sessions: (await read("/sessions")).records,
      moods: (await read("/moods")).records,
      reflections: [
        { ...reflection, userId: member.user.id, voiceStored: true },
      ],
      voiceNotes: [
        { reflectionId: reflection.id, voicePath: "a1.m4a", voiceDurationS: 1 },
      ],
      streak: await read("/streak"),
      badges: (await read("/badges")).records,
      entitlement: await read("/entitlement"),
      passkeys: (await read("/account/passkeys")).records,
    });
  });

  it("deletes every row and file, tells other devices, and starts empty again", async () => {
    const [{ member, secret }, bystander] = [
      await usedAccount(),
      await usedAccount(),
    ];
    const { id, email } = member.user;
    const tablet = await server.signIn(email);
    const tablesNaming = async (text) =>
      Object.entries(await server.dump(id)).flatMap(([table, rows]) =>
        JSON.stringify(rows).includes(text) ? [table] : [],
      );
    assert.deepEqual((await tablesNaming(id)).sort(), [
      "badges",
      "entitlements",
      "insights",
      "passkey_challenges",
      "passkeys",
      "records",
      "streaks",
      "tokens",
      "usage",
      "users",
      "writes",
    ]);

    assert.equal((await member.delete("/account")).status, 204);
    for (const text of [id, email, secret])
      assert.deepEqual(await tablesNaming(text), []);
    const { dataDir } = server.context.config;
    for (const name of readdirSync(dataDir, { recursive: true })) {
      assert.ok(!name.includes(id));
      if (/^database\.sqlite(-wal)?$/.test(name))
        assert.ok(!readFileSync(join(dataDir, name)).includes(secret));
    }

    const again = await server.signIn(email);
    assert.notEqual(again.user.id, id);
    assert.deepEqual((await again.pull("reflections")).records, []);
    assert.deepEqual(refusal(await tablet.get("/moods")), [
      401,
      "account_deleted",
    ]);
    assert.equal(
      (
        await bystander.member.get(
          `/reflections/${bystander.reflection.id}/voice`,
        )
      ).status,
      200,
    );
  });

  it("leaves nothing of writes that race the deletion", async () => {
    const { member, reflection } = await usedAccount();
    const audio = await aRecording(1);
    const writes = () => [
      member.put("/moods", { records: [aMood()] }),
      member.put(`/reflections/${reflection.id}/voice`, audio),
    ];
    const replies = await Promise.all([
      ...writes(),
      member.delete("/account"),
      ...writes(),
    ]);
    for (const { status } of replies)
      assert.ok([200, 204, 401].includes(status), `${status}`);
    assert.ok(
      !JSON.stringify(await server.dump(member.user.id)).includes(
        member.user.id,
      ),
    );
    assert.deepEqual(await server.voiceFiles(member), []);
  });

  for (const [when, finish] of Object.entries({
    "at the next start": () => keepHouse(server.context),
    "when its address signs in": async (email) => {
      const again = await server.signIn(email);
      assert.deepEqual((await again.pull("moods")).records, []);
      await keepHouse(server.context);
    },
  })) {
    it(`finishes a deletion that was cut short ${when}`, async () => {
      const { member } = await usedAccount();
      const { id, email } = member.user;
      await server.context.db.write((queries) =>
        queries
          .updateTable("users")
          .set({ deleted_requested_at: inDays(0) })
          .where("id", "=", id)
          .execute(),
      );
      assert.deepEqual(refusal(await member.get("/moods")), [
        401,
        "account_deleted",
      ]);
      await finish(email);
      assert.ok(!JSON.stringify(await server.dump(id)).includes(id));
      assert.deepEqual(await server.voiceFiles(member), []);
    });
  }
});
