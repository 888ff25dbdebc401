import fc from "fast-check";
import assert from "node:assert/strict";
import { it } from "node:test";

import { readConfig } from "../config";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { serverFor } from "./support/testServer";

const listOf = (ALLOWED_EMAILS) => readConfig({ ALLOWED_EMAILS }).allowedEmails;

it("ALLOWED_EMAILS reads the same in any case or spacing", () => {
  const entries = ["ann@example.com", "@example.org", "@bücher.example"];
  const gap = fc.constantFrom(",", " , ", ",,", ",\n\t", "，", " ", "; ");
  const typed = fc.tuple(
    ...entries.flatMap((entry) => [fc.mixedCase(fc.constant(entry)), gap]),
  );
  fc.assert(
    fc.property(typed, (parts) =>
      assert.deepEqual(listOf(parts.join("")), [
        "ann@example.com",
        "@example.org",
        "@xn--bcher-kva.example",
      ]),
    ),
    { seed: 1 },
  );
});

onEachEngine("a server by invitation", (engine) => {
  const server = serverFor(engine, { CODES_PER_ADDRESS: "2" });
  const invite = (list) => (server.context.config.allowedEmails = listOf(list));
  const ask = (email) => server.post("/auth/email-code", { email });
  const verify = (email, code) => server.post("/auth/verify", { email, code });
  async function getsMail(email) {
    server.codes.clear();
    assert.equal((await ask(email)).status, 204);
    return server.codes.size > 0;
  }

  it("says so to the app", async () => {
    for (const list of [undefined, "@example.org"]) {
      invite(list);
      assert.deepEqual((await server.get("/auth/sign-up")).body, {
        byInvitation: list !== undefined,
      });
    }
  });

  it("mails the listed addresses and domains, and none that only looks like them", async () => {
    invite("Ann@Example.com, @bücher.example");
    for (const [email, invited] of Object.entries({
      " ANN@example.com": true,
      "bob@BÜCHER.example": true,
      "eve@xn--bcher-kva.example": true,
      "joann@example.com": false,
      "ann+1@example.com": false,
      "ann@example.com.example": false,
      "bob@mail.bücher.example": false,
      "bob@altebücher.example": false,
    }))
      assert.equal(await getsMail(email), invited, email);
    await server.signIn("ann@example.com");
  });

  it("lets a member in whom the list doesn't name, until the account is deleted", async () => {
    invite(undefined);
    await server.signIn("early@bücher.example");
    invite("@example.org");
    const member = await server.signIn("early@xn--bcher-kva.example");
    await member.delete("/account");
    assert.equal(await getsMail("early@bücher.example"), false);
  });

  it("gives the same replies to an address that isn't invited", async () => {
    invite("@example.org");
    async function repliesTo(email) {
      const replies = [await ask(email)];
      const wrong = server.codes.get(email) === "000000" ? "000001" : "000000";
      for (let i = 0; i < 6; i++) replies.push(await verify(email, wrong));
      replies.push(await ask(email), await ask(email));
      return replies.map(({ status, body }) => [status, body]);
    }
    const invited = await repliesTo("friend@example.org");
    assert.equal(invited.at(-1)[0], 429);
    assert.deepEqual(await repliesTo("stranger@example.net"), invited);
  });

  it("makes no account from a code that was sent before the invitation ended", async () => {
    const email = "late@example.net";
    invite(email);
    await ask(email);
    invite("@example.org");
    assert.deepEqual(refusal(await verify(email, server.codes.get(email))), [
      403,
      "not_invited",
    ]);
    assert.ok(!JSON.stringify((await server.dump()).users).includes(email));
  });
});
