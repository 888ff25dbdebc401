import { domainToASCII, domainToUnicode } from "node:url";

/** The address with its domain converted. One that can't be converted stays as it is. */
const withDomain = (
  email: string,
  convert: (domain: string) => string,
): string => email.replace(/[^@]+$/, (domain) => convert(domain) || domain);

/** The address as mail is routed, with its domain in punycode. Every spelling gives the same one. */
export const mailboxOf = (email: string): string =>
  withDomain(email, domainToASCII);

/** The address as people write it, unless that spelling would lead to another mailbox. */
export function readableAddress(email: string): string {
  const mailbox = mailboxOf(email);
  const readable = withDomain(mailbox, domainToUnicode);
  return mailboxOf(readable) === mailbox ? readable : mailbox;
}

/** Each form in which an account may have stored this address. */
export const spellingsOf = (email: string): string[] => [
  email,
  readableAddress(email),
  mailboxOf(email),
];
