import { LIMITS } from "../../src/lib/limits";
import { APP_NAME } from "../../src/lib/product";
import type { Config } from "../config";
import { codeOf } from "../errors";
import { mailboxOf } from "./addresses";

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
  /** Logs in to the mail server, and sends nothing. */
  checkMail(): Promise<void>;
}

/** How long the mail server may take over each of its replies. */
export const SMTP_TIMEOUT_MS = 10_000;

/** One line for the operator. The mail server's own words are left out, since they can quote an address. */
export function describeMailFailure(error: unknown): string {
  const { command, responseCode, originalCode } = Object(error) as {
    command?: string;
    responseCode?: number;
    originalCode?: string;
  };
  const detail = responseCode ?? originalCode ?? codeOf(error) ?? "no reply";
  if (codeOf(error) === "EAUTH" || responseCode === 530)
    return `The mail server refused the login (${detail}). Check the user and password in SMTP_URL.`;
  if (command === "RCPT TO")
    return `The mail server at SMTP_URL refused the recipient (${detail}).`;
  if (command === "MAIL FROM" || command === "DATA")
    return `The mail server refused the mail (${detail}). Check that the login in SMTP_URL may send as MAIL_FROM.`;
  return `No connection could be made to the mail server (${detail}). Check the host, the port and smtp: or smtps: in SMTP_URL.`;
}

/** Sends by SMTP when that is set up, and prints to the terminal otherwise. */
export async function createMailer(
  { smtpUrl, mailFrom }: Config,
  print: (line: string) => void,
): Promise<Mailer> {
  if (!smtpUrl) {
    return {
      sendCode: async (email, code) =>
        print(`Sign-in code for ${email}: ${code}`),
      checkMail: async () => {},
    };
  }

  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendCode(email, code) {
      await transport.sendMail({
        from: mailFrom,
        to: { name: "", address: mailboxOf(email) },
        subject: `Your ${APP_NAME} sign-in code`,
        text: [
          `Your sign-in code is ${code}.`,
          `It works once, for ${LIMITS.codeMinutes} minutes.`,
          "If you didn't ask for it, you can ignore this email.",
        ].join("\n\n"),
      });
    },
    async checkMail() {
      await transport.verify();
    },
  };
}
