import assert from "node:assert/strict";
import { json } from "node:stream/consumers";
import { before, it } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { openCall } from "./support/openCall";
import { aReflection, idsOf, several } from "./support/records";
import { serverFor } from "./support/testServer";
import { until } from "./support/until";

const longReflections = (count) =>
  several(count, () => aReflection({ body: "🌧".repeat(10_000) }));

function assertBusy(reply) {
  assert.deepEqual(
    [...refusal(reply), reply.headers.get("retry-after")],
    [503, "busy", "2"],
  );
}

onEachEngine("a member's calls", (engine) => {
  const server = serverFor(engine);
  const strict = serverFor(engine, { CALLS_PER_MEMBER: "3" });

  it("are limited over all devices, but never those that shut a device out", async () => {
    const [member, other] = [await strict.signIn(), await strict.signIn()];
    const lost = await strict.signIn(member.user.email);
    for (const path of ["/moods", "/account", "/rituals"])
      assert.equal((await lost.get(path)).status, 200);

    const reply = await member.get("/reflections");
    assert.deepEqual(refusal(reply), [429, "rate_limited"]);
    assert.match(
      reply.body.message,
      /too many requests. Try again in 15 minutes/,
    );
    assert.ok(Number(reply.headers.get("retry-after")) > 800);
    assert.equal((await other.get("/moods")).status, 200);
    assert.equal((await member.post("/auth/sign-out-others")).status, 204);
    assert.equal((await member.delete("/account")).status, 204);
  });

  for (const [what, places, bytes] of [
    ["small", 64, 100],
    ["large", 4, 2e7],
  ]) {
    it(`with ${what} bodies that stall hold up nobody else, and free their places when they end`, async () => {
      const [member, other] = [await server.signIn(), await server.signIn()];
      const send = (sender) =>
        sender.put("/reflections", { records: longReflections(25) });
      const stalled = await Promise.all(
        several(places + 1, () =>
          openCall(server, member, "PUT", "/reflections", bytes),
        ),
      );
      assert.equal(
        (await Promise.race(stalled.map(({ reply }) => reply))).statusCode,
        503,
      );
      assertBusy(await send(member));
      assert.equal((await send(other)).status, 200);

      for (const call of stalled) call.destroy();
      await until(async () => (await send(member)).status === 200);
      assert.deepEqual(server.reports, []);
    });
  }

  it("go on after large bodies that were unreadable, or whose senders left before the reply", async () => {
    const member = await server.signIn();
    const body = Buffer.from(JSON.stringify({ records: longReflections(25) }));
    for (let i = 0; i < 5; i++)
      assert.deepEqual(refusal(await member.put("/reflections", `${body}]`)), [
        400,
        "bad_request",
      ]);
    for (let i = 0; i < 5; i++) {
      const call = await openCall(
        server,
        member,
        "PUT",
        "/reflections",
        body.length,
      );
      await new Promise((sent) => call.end(body, sent));
      call.destroy();
    }
    await until(
      async () =>
        (await member.put("/reflections", String(body))).status === 200,
    );
    assert.equal((await member.pull("reflections")).records.length, 25);
    assert.deepEqual(server.reports, []);
  });

  it("are refused when their JSON has too many values, and not for commas in text", async () => {
    const member = await server.signIn();
    assert.deepEqual(
      refusal(await member.put("/reflections", "[".repeat(200_001))),
      [413, "too_large"],
    );
    const records = several(40, () =>
      aReflection({ body: `\\"${",".repeat(9000)}\\` }),
    );
    assert.deepEqual(
      await member.save("reflections", ...records),
      several(40, () => "saved"),
    );
  });
});

onEachEngine("an export that is read slowly", (engine) => {
  const server = serverFor(engine);
  // More than the connection's buffers hold.
  const records = longReflections(600);
  let member;
  before(async () => {
    member = await server.signIn();
    for (const start of [0, 200, 400])
      await member.save("reflections", ...records.slice(start, start + 200));
  });
  async function begin() {
    let reply;
    await until(async () => {
      reply = await (
        await openCall(server, member, "POST", "/account/export")
      ).end().reply;
      return reply.statusCode === 200;
    });
    return reply;
  }

  it("holds each record once, though some are edited meanwhile", async () => {
    const chunks = [];
    let edited;
    for await (const chunk of await begin()) {
      chunks.push(chunk);
      if (chunk.includes("🌧"))
        edited ??= await member.save(
          "reflections",
          ...[records[0], records.at(-1)].map((record) => ({
            ...record,
            title: "Edited",
          })),
        );
    }
    assert.deepEqual(edited, ["saved", "saved"]);
    assert.deepEqual(
      idsOf(JSON.parse(Buffer.concat(chunks)).reflections),
      idsOf(records),
    );
  });

  it("takes one of the member's two places, until its reader leaves", async () => {
    const replies = [await begin(), await begin()];
    assertBusy(await member.post("/account/export"));
    assert.equal(
      (await (await server.signIn()).post("/account/export")).status,
      200,
    );
    for (const reply of replies) reply.destroy();
    (await begin()).destroy();
  });

  it("gives its place up after two minutes in which nothing moves, and no sooner", async (t) => {
    t.mock.timers.enable({ apis: ["setInterval"] });
    const replies = [await begin(), await begin()];
    t.after(() => replies.forEach((reply) => reply.destroy()));
    // The connections' buffers fill first.
    let reads = 0;
    const { db } = server.context;
    const { mock } = t.mock.method(db, "read");
    do {
      reads = mock.callCount();
      await sleep(1000);
    } while (mock.callCount() > reads);

    t.mock.timers.tick(119_000);
    assertBusy(await member.post("/account/export"));
    t.mock.timers.tick(2000);
    (await begin()).destroy();
  });

  it("is cut off, and not ended as if whole, when the account is deleted", async () => {
    const reply = await begin();
    await member.delete("/account");
    await assert.rejects(json(reply), { code: "ECONNRESET" });
    assert.deepEqual(server.reports, []);
  });
});
