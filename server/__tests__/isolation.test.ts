import fc from "fast-check";
import assert from "node:assert/strict";
import { before, it } from "node:test";

import { RECORD_KINDS } from "../../src/lib/vocabulary";
import { createAuthenticator } from "./support/authenticator";
import { clientOf, refusal } from "./support/client";
import { readDoc } from "./support/docs";
import { onEachEngine } from "./support/engines";
import { aRecording } from "./support/recordings";
import { aMood, aReflection, aSession } from "./support/records";
import { serverFor } from "./support/testServer";

const OPEN = [
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "GET /auth/sign-up",
  "GET /health",
  "GET /openapi.json",
  "GET /sounds/{id}/audio",
  "POST /auth/account-status",
  "POST /auth/email-code",
  "POST /auth/passkey/assert",
  "POST /auth/passkey/assert/options",
  "POST /auth/verify",
];

onEachEngine("every route", (engine) => {
  const server = serverFor(engine);
  const reflection = aReflection({
    body: "For the owner only.",
    voicePath: "a1.m4a",
  });
  const records = {
    sessions: aSession(),
    moods: aMood({ note: reflection.body }),
    reflections: reflection,
  };
  let routes, owner, audio, passkey;

  before(async () => {
    owner = await server.signIn();
    audio = await aRecording(1);
    for (const kind of RECORD_KINDS) await owner.save(kind, records[kind]);
    await owner.put(`/reflections/${reflection.id}/voice`, audio);
    passkey = createAuthenticator(server.origin);
    await owner.post("/auth/passkey/register", {
      response: passkey.create(
        (await owner.post("/auth/passkey/register/options")).body,
      ),
    });

    const { paths } = (await server.get("/openapi.json")).body;
    routes = Object.entries(paths).flatMap(([pattern, methods]) =>
      Object.keys(methods).map((verb) => ({
        name: `${verb.toUpperCase()} ${pattern}`,
        method: verb.toUpperCase(),
        path: pattern
          .replace("{month}", "2027-03")
          .replace(
            "{id}",
            pattern.includes("passkeys") ? passkey.id : reflection.id,
          ),
      })),
    );
  });
  const guarded = () => routes.filter(({ name }) => !OPEN.includes(name));

  it("needs a token, unless it is meant to be open", async () => {
    for (const token of [undefined, "made-up"]) {
      const open = [];
      for (const { name, method, path } of routes) {
        const reply = await clientOf(server.origin, token).send(method, path);
        if (reply.status === 401) assert.equal(reply.body.code, "unauthorized");
        else open.push(name);
      }
      assert.deepEqual(open.sort(), OPEN);
    }
  });

  it("refuses another user's id in a query or a body", async () => {
    const other = await server.signIn();
    const userId = owner.user.id;
    for (const { name, method, path } of guarded()) {
      assert.deepEqual(
        refusal(await other.send(method, `${path}?userId=${userId}`)),
        [403, "forbidden"],
        name,
      );
      if (method === "GET" || name === "PUT /reflections/{id}/voice") continue;
      for (const body of [{ userId }, { records: [{ userId }] }])
        assert.deepEqual(
          refusal(await other.send(method, path, body)),
          [403, "forbidden"],
          name,
        );
    }
  });

  it("shows and changes nothing of another account's, even by its ids", async () => {
    const exported = async () => (await owner.post("/account/export")).body;
    const untouched = await exported();
    for (const holdsSameIds of [false, true]) {
      for (const { name, method, path } of guarded()) {
        const other = await server.signIn();
        for (const kind of holdsSameIds ? RECORD_KINDS : []) {
          const own = {
            ...records[kind],
            body: "Mine.",
            note: "Mine.",
            durationS: 999,
            revision: { phone: 9 },
          };
          assert.deepEqual(await other.save(kind, own), ["saved"]);
        }
        const upload =
          name === "PUT /reflections/{id}/voice"
            ? await aRecording(2)
            : undefined;
        const { status, bytes } = await other.send(method, path, upload);
        assert.ok(status < 500, name);
        for (const secret of [
          reflection.body,
          owner.user.id,
          owner.user.email,
          passkey.id,
          audio,
        ])
          assert.ok(!bytes.includes(secret), name);
      }
    }
    assert.deepEqual(await exported(), untouched);
    assert.deepEqual(
      (await owner.get(`/reflections/${reflection.id}/voice`)).bytes,
      audio,
    );
  });

  it("answers any JSON without a fault of its own", async () => {
    const member = await server.signIn();
    const field = fc.constantFrom(
      "id",
      "email",
      "code",
      "response",
      "timezone",
      "productId",
      "revision",
      "deleted",
      "localDate",
      "createdAt",
      "current",
    );
    const shaped = fc.dictionary(
      field,
      fc.oneof(
        fc.jsonValue({ maxDepth: 2 }),
        fc.constantFrom("\0", "\ud800", reflection.id),
      ),
    );
    const bodies = fc.sample(
      fc.oneof(
        fc.jsonValue(),
        shaped,
        fc.record({ records: fc.array(shaped) }),
      ),
      { seed: 1, numRuns: 20 },
    );
    for (const { name, method, path } of routes) {
      if (!["PUT", "POST"].includes(method) || name.endsWith("sign-out"))
        continue;
      for (const body of bodies)
        assert.ok(
          (await member.send(method, path, JSON.stringify(body))).status < 500,
          name,
        );
    }
    assert.deepEqual(server.reports, []);
  });

  it("has no way to write to a catalogue", async () => {
    for (const method of ["PUT", "POST", "PATCH", "DELETE"]) {
      for (const path of [
        "/rituals",
        "/rituals/box",
        "/sounds",
        "/sounds/gentle-rain",
      ])
        assert.equal(
          (await owner.send(method, path, { records: [] })).status,
          404,
        );
    }
  });

  it("is in the manual", () => {
    const manual = readDoc("api.md");
    for (const { name } of routes)
      assert.ok(
        manual.includes(`\`${name.replace(/\{(\w+)\}/, ":$1")}\``),
        name,
      );
  });
});
