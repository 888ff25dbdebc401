import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real mail server on loopback, which asks for a login and keeps what it is sent. */
export async function startSmtp() {
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: password === "p@ss" && username }),
    onRcptTo: ({ address }, _session, done) =>
      done(
        smtp.refused.has(address) ? new Error(`No mailbox ${address}`) : null,
      ),
    async onData(stream, { envelope }, done) {
      smtp.inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
      });
      await smtp.mayAccept;
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const smtp = {
    url: `smtp://mailer:p%40ss@127.0.0.1:${server.server.address().port}`,
    inbox: [],
    /** The recipients that it turns away. */
    refused: new Set(),
    /** It accepts no mail until this has resolved. */
    mayAccept: Promise.resolve(),
    lastCode: () => /code is (\d{6})/.exec(smtp.inbox.at(-1).text)[1],
    close: () => new Promise((closed) => server.close(closed)),
  };
  return smtp;
}
