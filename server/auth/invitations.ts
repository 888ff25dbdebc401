import type { Context } from "../context";
import { mailboxOf, spellingsOf } from "./addresses";

/** Whether the address may sign in: it has an account, or `ALLOWED_EMAILS` lets it make one. */
export async function isAdmitted(
  { config: { allowedEmails }, db }: Context,
  email: string,
): Promise<boolean> {
  if (!allowedEmails) return true;
  // Looked up for a listed address too, so that both answers take as long.
  const member = await db.queries
    .selectFrom("users")
    .select("id")
    .where("email", "in", spellingsOf(email))
    .where("deleted_requested_at", "is", null)
    .executeTakeFirst();
  const mailbox = mailboxOf(email);
  const atDomain = mailbox.slice(mailbox.indexOf("@"));
  return (
    member !== undefined ||
    allowedEmails.includes(mailbox) ||
    allowedEmails.includes(atDomain)
  );
}
