import fc from "fast-check";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";

import { LIMITS } from "../../src/lib/limits";
import { compareRevisions } from "../../src/lib/records/revision";
import { RECONCILE } from "../../src/lib/records/merge";
import { refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { aDeletion, aReflection, several } from "./support/records";
import { serverFor } from "./support/testServer";

onEachEngine("revisions of a reflection", (engine) => {
  const server = serverFor(engine);
  const stored = { phone: 2, tablet: 1 };
  async function holding(changes = {}) {
    const member = await server.signIn();
    const reflection = aReflection({ revision: stored, ...changes });
    await member.save("reflections", reflection);
    const { cursor } = await member.pull("reflections");
    return {
      member,
      reflection,
      changes: async () => (await member.pull("reflections", cursor)).records,
    };
  }

  for (const [what, revision, status, next] of [
    ["a newer", { phone: 3, tablet: 1 }, "saved", { phone: 3, tablet: 1 }],
    ["the same", stored, "saved", { ...stored, server: 1 }],
    ["an older", { phone: 1, tablet: 1 }, "conflict"],
    ["a diverged", { phone: 1, tablet: 2 }, "conflict"],
    ["no", undefined, "conflict"],
  ]) {
    it(`answers ${status} to an edit with ${what} revision`, async () => {
      const { member, reflection, changes } = await holding();
      const edit = { ...reflection, body: "Edited.", revision };
      assert.deepEqual(await member.save("reflections", edit), [status]);
      assert.deepEqual(await member.save("reflections", edit), [status]);
      assert.deepEqual(
        await changes(),
        next ? [{ ...edit, userId: member.user.id, revision: next }] : [],
      );
    });

    it(`answers ${status} to a deletion with ${what} revision`, async () => {
      const { member, reflection, changes } = await holding();
      assert.deepEqual(
        await member.save("reflections", {
          ...reflection,
          revision,
          deleted: true,
        }),
        [status],
      );
      assert.deepEqual(
        await changes(),
        next
          ? [{ ...aDeletion(reflection.id, next), userId: member.user.id }]
          : [],
      );
    });
  }

  it("takes the same content under a diverged revision as saved already", async () => {
    const { member, reflection, changes } = await holding();
    assert.deepEqual(
      await member.save("reflections", {
        ...reflection,
        revision: { laptop: 1 },
      }),
      ["saved"],
    );
    assert.deepEqual(await changes(), []);
  });

  it("gives a first revision to a reflection that has none", async () => {
    const { member } = await holding({ revision: undefined });
    assert.deepEqual((await member.pull("reflections")).records[0].revision, {
      server: 1,
    });
  });

  it("deletes by DELETE, and lets only an edit that knew of it bring it back", async () => {
    const { member, reflection, changes } = await holding();
    for (let i = 0; i < 2; i++)
      assert.equal(
        (await member.delete(`/reflections/${reflection.id}`)).status,
        204,
      );
    assert.deepEqual(await changes(), [
      {
        ...aDeletion(reflection.id, { ...stored, server: 1 }),
        userId: member.user.id,
      },
    ]);

    assert.deepEqual(await member.save("reflections", reflection), [
      "conflict",
    ]);
    await member.save("reflections", {
      ...reflection,
      revision: { ...stored, server: 1, phone: 3 },
    });
    assert.equal((await changes())[0].body, reflection.body);
    assert.deepEqual(
      refusal(await member.delete(`/reflections/${randomUUID()}`)),
      [404, "not_found"],
    );
  });

  it("saves exactly one of several edits that race", async () => {
    const { member, reflection, changes } = await holding();
    const statuses = await Promise.all(
      several(8, (i) =>
        member.save("reflections", { ...reflection, body: `${i}` }),
      ),
    );
    assert.equal(
      statuses.flat().filter((status) => status === "saved").length,
      1,
    );
    assert.equal(
      (await changes())[0].body,
      String(statuses.flat().indexOf("saved")),
    );
  });

  it("never makes a revision that devices would refuse", async () => {
    const revision = Object.fromEntries(
      several(LIMITS.revisionWriters, (i) => [`writer-${i}`, 1]),
    );
    const { member, reflection, changes } = await holding({ revision });
    assert.deepEqual(
      await member.save("reflections", { ...reflection, body: "Edited." }),
      ["conflict"],
    );
    assert.deepEqual(
      refusal(await member.delete(`/reflections/${reflection.id}`)),
      [409, "conflict"],
    );
    assert.deepEqual(await changes(), []);
  });
});

it("replaces a reflection only with one that knew of it, and only once", () => {
  const base = aReflection();
  const revision = fc.dictionary(
    fc.constantFrom("phone", "tablet", "server"),
    fc.integer({ min: 1, max: 3 }),
    { minKeys: 1 },
  );
  const version = fc
    .tuple(revision, fc.constantFrom("a", "b", null))
    .map(([edits, body]) =>
      body ? { ...base, body, revision: edits } : aDeletion(base.id, edits),
    );
  fc.assert(
    fc.property(version, version, (stored, incoming) => {
      const next = RECONCILE.reflections(stored, incoming);
      if (next === "conflict")
        return assert.notEqual(stored.body, incoming.body);
      assert.equal(next.body, incoming.body);
      assert.equal(RECONCILE.reflections(next, incoming), next);
      if (next === stored) return;
      assert.match(
        compareRevisions(incoming.revision, stored.revision),
        /same|newer/,
      );
      assert.equal(compareRevisions(next.revision, stored.revision), "newer");
    }),
    { seed: 1, numRuns: 2000 },
  );
});
