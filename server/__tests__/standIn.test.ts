import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { clientOf, refusal, signInAt } from "./support/client";
import { READY, runNode } from "./support/command";
import { aRecording } from "./support/recordings";
import { aMood, aReflection, aSession, idsOf } from "./support/records";

describe("the stand-in", () => {
  let running, control, member;
  before(async () => {
    running = runNode(["--import", "tsx", "server/__tests__/standIn.ts"]);
    const origin = await running.next(READY);
    control = clientOf(`${origin}/__stand-in`);
    member = await signInAt(
      origin,
      async (email) => (await control.get(`/code?email=${email}`)).body.code,
    );
  });
  after(() => running.stop());

  it("fails and refuses the calls that it is told to", async () => {
    await control.post("/fault", {
      mode: "fail",
      method: "PUT",
      path: "/moods",
      times: 1,
    });
    assert.equal((await member.get("/moods")).status, 200);
    assert.equal(
      (await member.put("/moods", { records: [aMood()] })).status,
      503,
    );
    assert.deepEqual((await member.pull("moods")).records, []);

    await control.post("/fault", { mode: "unauthorized" });
    for (const path of ["/account", "/moods"])
      assert.deepEqual(refusal(await member.get(path)), [401, "unauthorized"]);
    await control.post("/fault", { mode: "none" });
    assert.equal((await member.get("/account")).status, 200);
  });

  it("holds a call back", async () => {
    await control.post("/fault", {
      mode: "delay",
      path: "/streak",
      ms: 60_000,
      times: 1,
    });
    const held = member.get("/streak").then(
      () => "answered",
      () => "dropped",
    );
    assert.equal(
      await Promise.race([
        held,
        member
          .get("/account")
          .then(() => member.get("/account"))
          .then(() => "held"),
      ]),
      "held",
    );
  });

  it("loses a reply after doing the work", async () => {
    await control.post("/fault", { mode: "lose-reply", times: 1 });
    await assert.rejects(member.save("sessions", aSession()));
    assert.equal((await member.pull("sessions")).records.length, 1);
  });

  it("restores rows and voice files", async () => {
    const reflection = aReflection({ voicePath: "a1.m4a" });
    const files = async () =>
      (await control.get(`/voice-files?userId=${member.user.id}`)).body;
    await member.save("reflections", reflection);
    await member.put(
      `/reflections/${reflection.id}/voice`,
      await aRecording(1),
    );
    await control.post("/backup");
    await member.delete("/account");
    assert.deepEqual(await files(), []);
    await control.post("/restore");
    assert.deepEqual(await files(), [`${reflection.id}.a1.m4a`]);
    assert.deepEqual(idsOf((await member.pull("reflections")).records), [
      reflection.id,
    ]);
  });

  it("ends when its input closes", async () => {
    running.child.stdin.end();
    assert.equal(await running.exited, 0);
  });
});
