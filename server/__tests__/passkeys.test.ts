import assert from "node:assert/strict";
import { generateKeyPairSync } from "node:crypto";
import { it } from "node:test";

import { createAuthenticator } from "./support/authenticator";
import { clientOf, refusal } from "./support/client";
import { onEachEngine } from "./support/engines";
import { idsOf, several } from "./support/records";
import { MINUTE_MS, serverFor } from "./support/testServer";

const FINGERPRINT = several(32, () => "AB").join(":");

onEachEngine("passkeys", (engine) => {
  const server = serverFor(engine, {
    APPLE_APP_IDS: "ABCDE12345.com.example.calm",
    ANDROID_PACKAGE: "com.example.calm",
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });
  const creationOptions = async (member) =>
    (await member.post("/auth/passkey/register/options")).body;
  const requestOptions = async () =>
    (await server.post("/auth/passkey/assert/options")).body;
  const register = (member, response) =>
    member.post("/auth/passkey/register", { response });
  const present = (response) =>
    server.post("/auth/passkey/assert", { response, timezone: "Asia/Tokyo" });
  const signInWith = async (key) => present(key.get(await requestOptions()));
  async function enrolled(origin = server.origin) {
    const member = await server.signIn();
    const key = createAuthenticator(origin);
    assert.equal(
      (await register(member, key.create(await creationOptions(member))))
        .status,
      204,
    );
    return { member, key };
  }
  const INVALID = [400, "passkey_invalid"];

  it("adds one, signs in with it, and removes it", async () => {
    const { member, key } = await enrolled();
    const { body } = await signInWith(key);
    const account = await clientOf(server.origin, body.token).get("/account");
    assert.deepEqual(account.body, { ...member.user, timezone: "Asia/Tokyo" });

    assert.equal(
      (await member.delete(`/account/passkeys/${key.id}`)).status,
      204,
    );
    assert.deepEqual(refusal(await signInWith(key)), [400, "passkey_unknown"]);
  });

  it("lists when each one last signed in", async () => {
    const { member, key } = await enrolled();
    const now = () => server.context.now().toISOString();
    const listed = async () =>
      (await member.get("/account/passkeys")).body.records;
    const added = { id: key.id, createdAt: now() };
    assert.deepEqual(await listed(), [{ ...added, lastUsedAt: null }]);
    for (let uses = 0; uses < 2; uses++) {
      server.wait(MINUTE_MS);
      await signInWith(key);
      assert.deepEqual(await listed(), [{ ...added, lastUsedAt: now() }]);
    }
  });

  it("ends the other sign-ins that a removed one made, and no more", async () => {
    const { member: byCode, key } = await enrolled();
    const spare = createAuthenticator(server.origin);
    await register(byCode, spare.create(await creationOptions(byCode)));
    const deviceWith = async (passkey) =>
      clientOf(server.origin, (await signInWith(passkey)).body.token);
    const remover = await deviceWith(key);
    const lost = await deviceWith(key);
    const bySpare = await deviceWith(spare);

    await remover.delete(`/account/passkeys/${key.id}`);
    const statuses = [remover, lost, bySpare, byCode].map(
      async (device) => (await device.get("/account")).status,
    );
    assert.deepEqual(await Promise.all(statuses), [200, 401, 200, 200]);
  });

  it("gives no token to one that is removed while its signature is checked", async (t) => {
    const { member, key } = await enrolled();
    const response = key.get(await requestOptions());
    const { db } = server.context;
    const read = db.read.bind(db);
    t.mock.method(db, "read").mock.mockImplementationOnce(async (...call) => {
      const found = await read(...call);
      await member.delete(`/account/passkeys/${key.id}`);
      return found;
    });
    assert.deepEqual(refusal(await present(response)), [
      400,
      "passkey_unknown",
    ]);
  });

  it("asks for a discoverable key of a known kind that isn't there yet", async () => {
    const { member, key } = await enrolled();
    const options = await creationOptions(member);
    assert.deepEqual(
      options.pubKeyCredParams.map(({ alg }) => alg),
      [-8, -7, -257],
    );
    assert.equal(options.authenticatorSelection.residentKey, "required");
    assert.deepEqual(idsOf(options.excludeCredentials), [key.id]);
  });

  it("takes a challenge once, in time, and for its own purpose", async () => {
    const { member, key } = await enrolled();
    const options = await requestOptions();
    assert.equal((await present(key.get(options))).status, 200);
    assert.deepEqual(refusal(await present(key.get(options))), INVALID);

    const { challenge } = await creationOptions(member);
    for (const other of [challenge, "never-given", "\0", undefined])
      assert.deepEqual(
        refusal(await present(key.get({ ...options, challenge: other }))),
        INVALID,
      );

    const stale = await requestOptions();
    server.wait(5 * MINUTE_MS);
    assert.deepEqual(refusal(await present(key.get(stale))), INVALID);
  });

  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  for (const [what, change] of Object.entries({
    "another site": { origin: "https://other.example.com" },
    "another key's signature": { privateKey },
    "a member who wasn't verified": { verified: false },
    "a counter that went back": { counter: 1 },
  })) {
    it(`refuses ${what}`, async () => {
      const { key } = await enrolled();
      assert.equal((await signInWith(key)).status, 200);
      Object.assign(key.state, change);
      assert.deepEqual(refusal(await signInWith(key)), INVALID);
    });
  }

  it("keeps one account's passkey from another", async () => {
    const [first, second] = [await enrolled(), await enrolled()];
    const spare = createAuthenticator(server.origin).create(
      await creationOptions(first.member),
    );
    assert.deepEqual(refusal(await register(second.member, spare)), INVALID);
    assert.equal(
      (await second.member.delete(`/account/passkeys/${first.key.id}`)).status,
      404,
    );
    assert.equal((await signInWith(first.key)).status, 200);
    first.key.state.userHandle = second.key.state.userHandle;
    assert.deepEqual(refusal(await signInWith(first.key)), [
      400,
      "passkey_unknown",
    ]);
  });

  it("refuses attestation certificates and responses that can't be read", async () => {
    const member = await server.signIn();
    const key = createAuthenticator(server.origin);
    const certified = key.create(
      await creationOptions(member),
      "packed",
      new Map([["x5c", [Buffer.of(1)]]]),
    );
    assert.deepEqual(refusal(await register(member, certified)), INVALID);
    for (const field of ["attestationObject", "clientDataJSON"]) {
      const garbled = key.create(await creationOptions(member));
      garbled.response[field] = "AAAA";
      assert.deepEqual(refusal(await register(member, garbled)), INVALID);
    }
    assert.deepEqual((await member.get("/account/passkeys")).body.records, []);
  });

  it("knows the Android app by its signing key", async () => {
    const { key } = await enrolled(
      `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`,
    );
    assert.equal((await signInWith(key)).status, 200);
  });

  it("serves both association files from its settings", async () => {
    const apple = await server.get("/.well-known/apple-app-site-association");
    assert.deepEqual(apple.body, {
      webcredentials: { apps: ["ABCDE12345.com.example.calm"] },
    });
    const [{ relation, target }] = (
      await server.get("/.well-known/assetlinks.json")
    ).body;
    assert.ok(relation.includes("delegate_permission/common.get_login_creds"));
    assert.deepEqual(target, {
      namespace: "android_app",
      package_name: "com.example.calm",
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});
