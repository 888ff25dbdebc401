import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { SMTPServer } from "smtp-server";

import { newAddress, refusal, signInAt } from "./support/client";
import { quietDataDir, startCommand } from "./support/command";
import { onEachEngine } from "./support/engines";
import { serverFor } from "./support/testServer";
import { until } from "./support/until";

describe("codes by SMTP", () => {
  const inbox = [];
  let refusing = false;
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === "p@ss" && username }),
    onRcptTo: ({ address }, _session, done) =>
      done(refusing ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
      });
      done();
    },
  });
  const lastCode = () => /code is (\d{6})/.exec(inbox.at(-1).text)[1];

  let server;
  before(async () => {
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    server = await startCommand({
      DATA_DIR: quietDataDir(),
      PUBLIC_URL: "https://calm.example.com",
      SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      CODES_PER_ADDRESS: "2",
    });
  });
  after(async () => {
    await server.stop();
    smtp.close();
  });

  it("mails a code that signs in, and prints none", async () => {
    const { user } = await signInAt(
      server.origin,
      lastCode,
      "Name@Example.com",
    );
    assert.equal(user.email, "name@example.com");
    assert.deepEqual(
      [inbox[0].from, inbox[0].to],
      ["no-reply@calm.example.com", ["name@example.com"]],
    );
    assert.equal(server.output.stdout, `Ready at ${server.origin}\n`);
  });

  it("says when mail can't be sent, and keeps the earlier code and the allowance", async () => {
    const email = newAddress();
    await server.post("/auth/email-code", { email });
    refusing = true;
    for (let i = 0; i < 3; i++)
      assert.deepEqual(
        refusal(await server.post("/auth/email-code", { email })),
        [502, "email_failed"],
      );
    assert.equal(
      (await server.post("/auth/verify", { email, code: lastCode() })).status,
      200,
    );
    assert.match(server.output.stderr, /could not be sent: Error EENVELOPE/);
    assert.ok(!server.output.stderr.includes(email));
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
