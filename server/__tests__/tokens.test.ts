import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";

import { DAY_MS } from "../../src/lib/calendar";
import { keepHouse } from "../housekeeping";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { serverFor } from "./support/testServer";

const ADMITTED = [200, undefined];
const SIGNED_OUT = [401, "unauthorized"];
const standingOf = async (device) => refusal(await device.get("/account"));

onEachEngine("tokens", (engine) => {
  const server = serverFor(engine);
  const statusOf = async (userId) =>
    (await server.post("/auth/account-status", { userId })).body.status;

  it("are revoked on the account's other devices, and on nobody else's", async () => {
    const [phone, stranger] = [await server.signIn(), await server.signIn()];
    const lost = await server.signIn(phone.user.email);
    assert.equal((await phone.post("/auth/sign-out-others")).status, 204);
    assert.deepEqual(
      await Promise.all([phone, lost, stranger].map(standingOf)),
      [ADMITTED, SIGNED_OUT, ADMITTED],
    );
  });

  it("expire after 90 days without use, and not while they are used", async () => {
    const used = await server.signIn();
    const idle = await server.signIn(used.user.email);
    server.wait(90 * DAY_MS - 1);
    assert.deepEqual(await standingOf(used), ADMITTED);
    server.wait(1);
    assert.deepEqual(await standingOf(idle), SIGNED_OUT);

    server.wait(89 * DAY_MS);
    await keepHouse(server.context);
    assert.equal((await server.dump()).tokens.length, 1);
    assert.deepEqual(await standingOf(used), ADMITTED);
  });

  it("still read when their use can't be written down", async (t) => {
    const member = await server.signIn();
    server.wait(DAY_MS);
    t.mock.method(server.context.db, "write", async () => assert.fail());
    assert.deepEqual(await standingOf(member), ADMITTED);
  });

  it("aren't needed to learn that an account was deleted, however long ago", async () => {
    const phone = await server.signIn();
    const { id, email } = phone.user;
    assert.equal(await statusOf(id), "active");
    await phone.delete("/account");
    await server.signIn(email);
    server.wait(1000 * DAY_MS);
    await keepHouse(server.context);

    assert.equal(await statusOf(id), "deleted");
    assert.equal(await statusOf(randomUUID()), "unknown");
    assert.deepEqual(await standingOf(phone), [401, "account_deleted"]);
  });
});
