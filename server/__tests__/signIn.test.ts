import assert from "node:assert/strict";
import { it } from "node:test";

import { DAY_MS } from "../../src/lib/calendar";
import { userSchema } from "../../src/lib/schemas/account";
import { keepHouse } from "../housekeeping";
import { newAddress, refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { several } from "./support/records";
import { MINUTE_MS, serverFor } from "./support/testServer";

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

onEachEngine("signing in by email", (engine) => {
  const server = serverFor(engine);
  const ask = (email) => server.post("/auth/email-code", { email });
  const verify = (email, code) => server.post("/auth/verify", { email, code });
  async function pending() {
    const email = newAddress();
    await ask(email);
    return { email, code: server.codes.get(email) };
  }

  it("makes an account, and answers alike before and after it exists", async () => {
    const email = newAddress();
    const first = await ask(email);
    const { user } = await server.signIn(email, "Asia/Tokyo");
    const second = await ask(email);
    for (const { status, bytes } of [first, second])
      assert.deepEqual([status, bytes.length], [204, 0]);
    assert.deepEqual(userSchema.parse(user), {
      id: user.id,
      email,
      createdAt: server.context.now().toISOString(),
      timezone: "Asia/Tokyo",
      premiumUntil: null,
      reminderTime: null,
      deletedRequestedAt: null,
    });
  });

  it("takes an address and a code as people type them", async () => {
    const { user } = await server.signIn("name@example.com");
    await ask(" Name@Example.COM ");
    const pasted = server.codes.get("name@example.com").replace(/^.../, "$& ");
    assert.equal(
      (await verify("NAME@example.com", pasted)).body.user.id,
      user.id,
    );
  });

  it("says what is wrong with an address", async () => {
    for (const email of ["", "name", "a@b.com, c@d.com", "a\0@b.com", 7]) {
      assert.deepEqual((await ask(email)).body, {
        code: "invalid",
        message: "Enter an email address like name@example.com.",
      });
    }
  });

  it("lets a member in from an unknown time zone, keeping the stored one", async () => {
    const { user } = await server.signIn(undefined, "Europe/Paris");
    assert.equal(
      (await server.signIn(user.email, "Nowhere/Land")).user.timezone,
      "Europe/Paris",
    );
  });

  it("accepts a code once, even when it is sent several times at once", async () => {
    const { email, code } = await pending();
    const replies = await Promise.all(several(4, () => verify(email, code)));
    assert.deepEqual(
      replies.map(({ status }) => status).sort(),
      [200, 400, 400, 400],
    );
  });

  it("accepts only the address's own, newest code", async () => {
    const { email, code } = await pending();
    assert.deepEqual(refusal(await verify(newAddress(), code)), [
      400,
      "code_expired",
    ]);
    while (server.codes.get(email) === code) await ask(email);
    assert.deepEqual(refusal(await verify(email, code)), [400, "code_wrong"]);
  });

  it("survives four wrong tries and dies at the fifth", async () => {
    for (const [tries, status] of [
      [4, 200],
      [5, 400],
    ]) {
      const { email, code } = await pending();
      await Promise.all(several(tries, () => verify(email, otherThan(code))));
      assert.equal((await verify(email, code)).status, status);
    }
  });

  it("dies after ten minutes", async () => {
    const [early, late] = [await pending(), await pending()];
    server.wait(10 * MINUTE_MS - 1);
    assert.equal((await verify(early.email, early.code)).status, 200);
    server.wait(1);
    assert.deepEqual(refusal(await verify(late.email, late.code)), [
      400,
      "code_expired",
    ]);
  });

  it("limits codes for an address, and says how long to wait", async () => {
    const email = newAddress();
    for (let round = 0; round < 4; round++) {
      for (let i = 0; i < 5; i++) assert.equal((await ask(email)).status, 204);
      server.wait(5 * MINUTE_MS);
      const { status, body, headers } = await ask(email);
      assert.equal(status, 429);
      assert.match(body.message, round < 3 ? /in 10 minutes/ : /in 24 hours/);
      if (round < 3) assert.equal(headers.get("retry-after"), "600");
      server.wait(10 * MINUTE_MS);
    }
    assert.equal((await ask(newAddress())).status, 204);
    server.wait(DAY_MS);
    assert.equal((await ask(email)).status, 204);
  });

  it("doesn't count codes that led to a sign-in", async () => {
    const { user } = await server.signIn();
    for (let i = 0; i < 6; i++)
      assert.equal((await server.signIn(user.email)).user.id, user.id);
  });

  it("stores no token, code or unconfirmed address as it is", async () => {
    const { token } = await server.signIn();
    const { email, code } = await pending();
    const stored = JSON.stringify(await server.dump());
    for (const secret of [token, email, `"${code}"`])
      assert.ok(!stored.includes(secret));
  });

  it("signs out one device and not the others", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.user.email);
    assert.equal((await phone.post("/auth/sign-out")).status, 204);
    assert.deepEqual(refusal(await phone.get("/account")), [
      401,
      "unauthorized",
    ]);
    assert.equal((await tablet.get("/account")).status, 200);
  });

  it("clears out what has expired", async () => {
    await pending();
    await server.post("/auth/passkey/assert/options");
    server.wait(DAY_MS);
    await keepHouse(server.context);
    const { sign_in_codes, passkey_challenges, rate_limits } =
      await server.dump();
    assert.deepEqual(
      [sign_in_codes, passkey_challenges, rate_limits],
      [[], [], []],
    );
  });
});

onEachEngine("the limit for each client", (engine) => {
  const direct = serverFor(engine, { SIGN_INS_PER_CLIENT: "2" });
  const proxied = serverFor(engine, {
    SIGN_INS_PER_CLIENT: "2",
    TRUST_PROXY: "127.0.0.1",
  });
  async function statuses(server, ...clients) {
    const found = [];
    for (const client of clients) {
      const { status } = await server.send(
        "POST",
        "/auth/email-code",
        { email: newAddress() },
        { "x-forwarded-for": client },
      );
      found.push(status);
    }
    return found;
  }

  it("covers every sign-in route, and ignores a header that anyone can set", async () => {
    assert.deepEqual(
      await statuses(direct, "192.0.2.1", "192.0.2.2", "192.0.2.3"),
      [204, 204, 429],
    );
    for (const path of ["/auth/verify", "/auth/passkey/assert/options"]) {
      const reply = await direct.post(path);
      assert.deepEqual(refusal(reply), [429, "rate_limited"]);
      assert.match(reply.body.message, /Try again in 15 minutes/);
    }
    assert.equal((await direct.get("/health")).status, 200);
    direct.wait(15 * MINUTE_MS);
    assert.deepEqual(await statuses(direct, "192.0.2.1"), [204]);
  });

  it("tells clients apart behind a trusted proxy", async () => {
    assert.deepEqual(
      await statuses(
        proxied,
        "192.0.2.1",
        "192.0.2.1",
        "192.0.2.1",
        "192.0.2.2",
      ),
      [204, 204, 429, 204],
    );
  });
});
