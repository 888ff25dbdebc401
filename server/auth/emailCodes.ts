import { sql } from "kysely";
import { randomInt } from "node:crypto";

import { LIMITS } from "../../src/lib/limits";
import type { Context } from "../context";
import type { Queries } from "../db/database";
import type { Tables } from "../db/tables";
import { orLate } from "../deadline";
import { ApiError } from "../errors";
import { mailboxOf } from "./addresses";
import { hashOf } from "./hash";
import { isAdmitted } from "./invitations";
import { describeMailFailure, SMTP_TIMEOUT_MS } from "./mail";
import {
  countCodeRequest,
  forgetCodeRequests,
  uncountCodeRequest,
} from "./rateLimits";

const MAX_TRIES = 5;

/** How long a request waits for its mail: past the mail server's timeout, and short of the app's 15 s. */
const MAIL_WAIT_MS = SMTP_TIMEOUT_MS + 2000;

type StoredCode = Tables["sign_in_codes"];

const addressHashOf = (email: string): string => hashOf(mailboxOf(email));
const codeHashOf = (email: string, code: string): string =>
  hashOf(mailboxOf(email), code);

/** Returns the code that this one takes the place of. */
async function storeCode(
  queries: Queries,
  code: StoredCode,
): Promise<StoredCode | undefined> {
  const earlier = await queries
    .selectFrom("sign_in_codes")
    .selectAll()
    .where("address_hash", "=", code.address_hash)
    .executeTakeFirst();
  await queries
    .insertInto("sign_in_codes")
    .values(code)
    .onConflict((conflict) => conflict.column("address_hash").doUpdateSet(code))
    .execute();
  return earlier;
}

/**
 * Takes back a code whose mail failed, and its place in the address's limit. One that was guessed at
 * keeps that place, or a broken mail server would allow endless guesses.
 */
async function withdrawCode(
  queries: Queries,
  email: string,
  code: StoredCode,
  earlier: StoredCode | undefined,
): Promise<void> {
  const withdrawn = await queries
    .deleteFrom("sign_in_codes")
    .where("address_hash", "=", code.address_hash)
    .where("code_hash", "=", code.code_hash)
    .returning("tries")
    .executeTakeFirst();
  if (withdrawn && earlier) await storeCode(queries, earlier);
  if (withdrawn?.tries === 0) await uncountCodeRequest(queries, email);
}

function reportFailure({ report }: Context, error: unknown): void {
  report(`A sign-in code could not be sent. ${describeMailFailure(error)}`);
}

/**
 * Mails the code, if the address is admitted. On a server that is by invitation, it settles by the
 * mail server's login alone: how the mail itself went, or how long it took, would show who is invited.
 */
async function mailCode(
  context: Context,
  email: string,
  digits: string,
): Promise<void> {
  const { config, sendCode, checkMail } = context;
  if (!config.allowedEmails) return sendCode(email, digits);
  if (await isAdmitted(context, email))
    sendCode(email, digits).catch((error) => reportFailure(context, error));
  await checkMail();
}

/**
 * The code works from before it is sent, since a slow mail server delivers before it says so, and
 * may still be at it when this resolves. A mail that fails puts the address's earlier code back.
 */
export async function sendNewCode(
  context: Context,
  email: string,
): Promise<void> {
  const { db, now } = context;
  const digits = String(randomInt(1_000_000)).padStart(6, "0");
  const code = {
    address_hash: addressHashOf(email),
    code_hash: codeHashOf(email, digits),
    tries: 0,
    expires_at: new Date(
      now().getTime() + LIMITS.codeMinutes * 60_000,
    ).toISOString(),
  };
  const earlier = await db.write(async (queries) => {
    await countCodeRequest(queries, email, context);
    return storeCode(queries, code);
  }, code.address_hash);

  const sending = mailCode(context, email, digits).catch(async (error) => {
    reportFailure(context, error);
    await db.write(
      (queries) => withdrawCode(queries, email, code, earlier),
      code.address_hash,
    );
    throw new ApiError(
      502,
      "email_failed",
      "This server couldn't send the email. Try again later, or tell whoever runs it.",
    );
  });
  await orLate(sending, MAIL_WAIT_MS);
}

/** Removes the address's code, and its count of requests. */
export async function forgetAddress(
  queries: Queries,
  email: string,
): Promise<void> {
  await queries
    .deleteFrom("sign_in_codes")
    .where("address_hash", "=", addressHashOf(email))
    .execute();
  await forgetCodeRequests(queries, email);
}

/** Uses the code up, or throws. The try is counted first, so that guesses sent together all count. */
export async function redeemCode(
  { db, now }: Context,
  email: string,
  code: string,
): Promise<void> {
  const outcome = await db.write(async (queries) => {
    const live = await queries
      .updateTable("sign_in_codes")
      .set({ tries: sql`tries + 1` })
      .where("address_hash", "=", addressHashOf(email))
      .where("tries", "<", MAX_TRIES)
      .where("expires_at", ">", now().toISOString())
      .returning(["code_hash", "tries"])
      .executeTakeFirst();
    if (live?.code_hash !== codeHashOf(email, code))
      return live && live.tries < MAX_TRIES ? "wrong" : "dead";
    await forgetAddress(queries, email);
    return "right";
  }, addressHashOf(email));

  if (outcome === "wrong") {
    throw new ApiError(
      400,
      "code_wrong",
      "That code isn't right. Check the newest email and try again.",
    );
  }
  if (outcome === "dead") {
    throw new ApiError(
      400,
      "code_expired",
      "That code no longer works. Ask for a new one.",
    );
  }
}
