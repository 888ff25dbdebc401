import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { before, it } from "node:test";

import { LIMITS } from "../../src/lib/limits";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { aRecording } from "./support/recordings";
import { aDeletion, aMood, aReflection, several } from "./support/records";
import { serverFor } from "./support/testServer";

const FULL = [413, "quota_exceeded"];
const aLongReflection = () => aReflection({ body: "é".repeat(10_000) });
const checkIn = (member) => member.put("/moods", { records: [aMood()] });

onEachEngine("storage", (engine) => {
  const server = serverFor(engine, { QUOTA_MB: "1" });
  let audio;
  before(async () => {
    const freeSpace = Buffer.alloc(400_000);
    freeSpace.writeUInt32BE(freeSpace.length);
    freeSpace.write("free", 4);
    audio = Buffer.concat([await aRecording(1), freeSpace]);
  });
  const upload = (member, { id }) =>
    member.put(`/reflections/${id}/voice`, audio);

  it("refuses a full account what adds to it, says why, and lets it make room", async () => {
    const member = await server.signIn();
    const records = several(80, aLongReflection);
    const reply = await member.put("/reflections", { records });
    assert.deepEqual(refusal(reply), FULL);
    assert.match(reply.body.message, /limit of 1 MB.*Delete some/);
    assert.deepEqual(refusal(await checkIn(member)), FULL);
    assert.equal((await checkIn(await server.signIn())).status, 200);

    assert.equal((await member.post("/account/export")).status, 200);
    assert.deepEqual(
      await member.save("reflections", records[0], {
        ...records[1],
        body: "Less.",
      }),
      ["saved", "saved"],
    );
    assert.deepEqual(
      await member.save("reflections", aDeletion(randomUUID(), { phone: 2 })),
      ["saved"],
    );
    await member.save(
      "reflections",
      ...records.slice(0, 20).map(({ id }) => aDeletion(id, { phone: 2 })),
    );
    assert.equal((await checkIn(member)).status, 200);
  });

  it("counts each voice note once, until it is deleted", async () => {
    const member = await server.signIn();
    const [first, second, third] = several(3, () =>
      aReflection({ voicePath: "a1.m4a" }),
    );
    await member.save("reflections", first, second, third);
    for (const reflection of [first, first, first, second])
      assert.equal((await upload(member, reflection)).status, 204);
    assert.deepEqual(refusal(await upload(member, third)), FULL);
    await member.delete(`/reflections/${first.id}`);
    assert.deepEqual((await member.get("/voice-notes")).body.records, [
      { reflectionId: second.id, voicePath: "a1.m4a" },
    ]);
    assert.equal((await upload(member, third)).status, 204);
  });

  it("limits the number of records too", async () => {
    const member = await server.signIn();
    const { id } = member.user;
    await checkIn(member);
    await server.context.db.write(
      (queries) =>
        queries
          .updateTable("usage")
          .set({ records: LIMITS.accountRecords - 1 })
          .where("user_id", "=", id)
          .execute(),
      id,
    );
    assert.equal((await checkIn(member)).status, 200);
    assert.match((await checkIn(member)).body.message, /500,000 entries/);
  });

  it("refuses uploads on a nearly full disk, while sign-in, export and deletion work", async (t) => {
    const { config } = server.context;
    const phone = await server.signIn();
    const reflection = aReflection();
    await phone.save("reflections", reflection);
    config.diskReserveBytes = Infinity;
    t.after(() => (config.diskReserveBytes = undefined));

    const member = await server.signIn(phone.user.email);
    for (const reply of [
      await checkIn(member),
      await upload(member, reflection),
    ])
      assert.deepEqual(
        [...refusal(reply), reply.headers.get("retry-after")],
        [507, "storage_full", "300"],
      );
    assert.deepEqual((await server.get("/health")).body, {
      status: "low_disk",
    });
    const { moods, reflections } = (await member.post("/account/export")).body;
    assert.deepEqual([moods.length, reflections.length], [0, 1]);
    assert.deepEqual(
      await member.save("reflections", aDeletion(reflection.id, { phone: 2 })),
      ["saved"],
    );
    assert.equal((await member.delete("/account")).status, 204);
  });
});
