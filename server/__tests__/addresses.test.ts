import fc from "fast-check";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";

import { mailboxOf, readableAddress } from "../auth/addresses";
import { onEachEngine } from "./support/engines";
import { serverFor } from "./support/testServer";

const spellingsOf = (name) => [
  `${name}@bücher.example`,
  `${name}@xn--bcher-kva.example`,
];

it("never respells an address into another mailbox's", () => {
  const label = fc.string({
    unit: fc.constantFrom(..."aü-ß1ς雨я", "xn--", "bcher-kva"),
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(label, label, (first, second) => {
      const email = `jo@${first}.${second}`;
      assert.equal(mailboxOf(readableAddress(email)), mailboxOf(email));
      assert.equal(readableAddress(mailboxOf(email)), readableAddress(email));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

onEachEngine("an address with an international domain", (engine) => {
  const server = serverFor(engine);
  const idAt = async (email) => (await server.signIn(email)).user.id;
  async function storedAs(email) {
    const row = {
      id: randomUUID(),
      email,
      created_at: "2027-01-01T00:00:00.000Z",
      timezone: "UTC",
    };
    await server.context.db.write((queries) =>
      queries.insertInto("users").values(row).execute(),
    );
    return row.id;
  }

  it("is one account, whichever spelling came first", async () => {
    for (const [first, second] of [
      spellingsOf("a"),
      spellingsOf("b").reverse(),
    ]) {
      const { user } = await server.signIn(first);
      assert.match(user.email, /@bücher/);
      assert.equal(await idAt(second), user.id);
    }
  });

  it("has one code and one allowance of codes", async () => {
    const spellings = spellingsOf("c");
    const ask = async (i) =>
      (await server.post("/auth/email-code", { email: spellings[i % 2] }))
        .status;
    for (let i = 0; i < 5; i++) assert.equal(await ask(i), 204);
    assert.equal(await ask(5), 429);
    const code = server.codes.get(spellings[0]);
    assert.equal(
      (await server.post("/auth/verify", { email: spellings[1], code })).status,
      200,
    );
  });

  it("opens an account that was stored in punycode", async () => {
    const spellings = spellingsOf("d");
    const id = await storedAs(spellings[1]);
    for (const email of spellings) assert.equal(await idAt(email), id);
  });

  it("keeps apart two accounts that each spelling already has", async () => {
    const [readable, punycode] = spellingsOf("e");
    const ids = [await storedAs(readable), await storedAs(punycode)];
    assert.deepEqual([await idAt(readable), await idAt(punycode)], ids);
  });
});
