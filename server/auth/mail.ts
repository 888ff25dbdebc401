import { LIMITS } from "../../src/lib/limits";
import { APP_NAME } from "../../src/lib/product";
import type { Config } from "../config";
import { mailboxOf } from "./addresses";

export type SendCode = (email: string, code: string) => Promise<void>;

/** For each of the mail server's replies. */
export const SMTP_TIMEOUT_MS = 10_000;

/** Sends by SMTP when that is set up, and prints to the terminal otherwise. */
export async function createCodeSender(
  { smtpUrl, mailFrom }: Config,
  print: (line: string) => void,
): Promise<SendCode> {
  if (!smtpUrl)
    return async (email, code) => print(`Sign-in code for ${email}: ${code}`);

  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async (email, code) => {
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
  };
}
