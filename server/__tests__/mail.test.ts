import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { newAddress, refusal, signInAt } from "./support/client";
import { quietDataDir, startCommand } from "./support/command";
import { onEachEngine } from "./support/engines";
import { startSmtp } from "./support/smtp";
import { serverFor } from "./support/testServer";
import { until } from "./support/until";

const askFor = (server, email) => server.post("/auth/email-code", { email });

describe("codes by SMTP", () => {
  let smtp;
  before(async () => (smtp = await startSmtp()));
  after(() => smtp.close());

  async function start(t, env = {}) {
    const server = await startCommand({
      DATA_DIR: quietDataDir(),
      PUBLIC_URL: "https://calm.example.com",
      SMTP_URL: smtp.url,
      ...env,
    });
    t.after(() => server.stop());
    return server;
  }

  it("mails a code that signs in, prints none, and warns that anyone may join", async (t) => {
    const server = await start(t);
    const { user } = await signInAt(
      server.origin,
      smtp.lastCode,
      "Name@Example.com",
    );
    assert.equal(user.email, "name@example.com");
    assert.deepEqual(
      [smtp.inbox[0].from, smtp.inbox[0].to],
      ["no-reply@calm.example.com", ["name@example.com"]],
    );
    assert.equal(server.output.stdout, `Ready at ${server.origin}\n`);
    assert.match(server.output.stderr, /^Anyone .* ALLOWED_EMAILS .*\n$/);
  });

  it("says when mail can't be sent, and keeps the earlier code and the allowance", async (t) => {
    const server = await start(t, { CODES_PER_ADDRESS: "2" });
    const email = newAddress();
    await askFor(server, email);
    smtp.refused.add(email);
    for (let i = 0; i < 3; i++)
      assert.deepEqual(refusal(await askFor(server, email)), [
        502,
        "email_failed",
      ]);
    const code = smtp.lastCode();
    assert.equal(
      (await server.post("/auth/verify", { email, code })).status,
      200,
    );
    assert.match(server.output.stderr, /refused the recipient \(550\)/);
    assert.ok(!server.output.stderr.includes(email));
  });

  it("reports a refused login at start, serves members, and fails alike for every address", async (t) => {
    const env = { DATA_DIR: quietDataDir(), ALLOWED_EMAILS: "@example.com" };
    const earlier = await start(t, env);
    const mails = smtp.inbox.length;
    const member = await signInAt(earlier.origin, async () => {
      await until(() => smtp.inbox.length > mails);
      return smtp.lastCode();
    });
    await earlier.stop();
    assert.equal(earlier.output.stderr, "");

    const SMTP_URL = smtp.url.replace("p%40ss", "hunter2");
    const server = await start(t, { ...env, SMTP_URL });
    assert.equal((await server.as(member).get("/account")).status, 200);
    assert.equal(
      server.output.stderr,
      "Sign-in codes can't be sent. The mail server refused the login (535). Check the user and password in SMTP_URL.\n",
    );
    for (const email of [newAddress(), "stranger@example.org"]) {
      const { status, body } = await askFor(server, email);
      assert.equal(status, 502);
      assert.match(body.message, /^This server couldn't send the email/);
      assert.doesNotMatch(body.message, /address/);
    }
  });

  it("reports a mail server that isn't there", async (t) => {
    const gone = await startSmtp();
    await gone.close();
    const server = await start(t, { SMTP_URL: gone.url });
    await until(() => /ECONNREFUSED.*SMTP_URL/.test(server.output.stderr));
  });

  it("doesn't show who is invited when a mail is refused, and tells the operator", async (t) => {
    const server = await start(t, { ALLOWED_EMAILS: "@example.com" });
    const invited = newAddress();
    smtp.refused.add(invited);
    const mails = smtp.inbox.length;
    for (const email of [invited, "stranger@example.org"]) {
      assert.equal((await askFor(server, email)).status, 204);
      await until(() => /refused the recipient/.test(server.output.stderr));
      const guess = await server.post("/auth/verify", {
        email,
        code: "000000",
      });
      assert.deepEqual(refusal(guess), [400, "code_wrong"]);
    }
    assert.equal(smtp.inbox.length, mails);
  });

  it("doesn't show who is invited by waiting for their mail", async (t) => {
    const server = await start(t, { ALLOWED_EMAILS: "@example.com" });
    const mails = smtp.inbox.length;
    let accept;
    smtp.mayAccept = new Promise((resolve) => (accept = resolve));
    const { status } = await askFor(server, newAddress());
    accept();
    assert.equal(status, 204);
    await until(() => smtp.inbox.length > mails);
  });
});

onEachEngine("a slow mail server", (engine) => {
  const mails = new Map();
  const sendCode = (email, code) =>
    new Promise((_resolve, fail) => mails.set(email, { code, fail }));
  const server = serverFor(engine, { CODES_PER_ADDRESS: "1" }, { sendCode });
  const verify = async (email, code) =>
    (await server.post("/auth/verify", { email, code })).status;
  async function beingSent() {
    const email = newAddress();
    const asking = server.post("/auth/email-code", { email });
    await until(() => mails.has(email));
    return { email, asking, ...mails.get(email) };
  }

  it("holds up neither the code nor, for long, the reply", async () => {
    const [early, late] = [await beingSent(), await beingSent()];
    assert.equal(await verify(early.email, early.code), 200);
    for (const { asking } of [early, late])
      assert.equal((await asking).status, 204);
    assert.equal(await verify(late.email, late.code), 200);
  });

  it("gives no free guesses at a code whose mail then fails", async () => {
    const { email, code, asking, fail } = await beingSent();
    assert.equal(
      await verify(email, code === "000000" ? "000001" : "000000"),
      400,
    );
    fail(new Error("Refused."));
    assert.deepEqual(refusal(await asking), [502, "email_failed"]);
    assert.equal(await verify(email, code), 400);
    assert.equal(
      (await server.post("/auth/email-code", { email })).status,
      429,
    );
  });
});
