import { randomInt } from "node:crypto";
import { sql } from "kysely";

import type { Context } from "../context";
import type { Queries } from "../db/database";
import { ApiError, describeForLog } from "../errors";
import { hashOf } from "./hash";
import { CODE_MINUTES } from "./mail";
import {
  countCodeRequest,
  forgetCodeRequests,
  uncountCodeRequest,
} from "./rateLimits";

const MAX_TRIES = 5;

/** A code replaces the address's last one once it has been sent, so a failed mail changes nothing. */
export async function sendNewCode(
  context: Context,
  email: string,
): Promise<void> {
  const { db, now, sendCode, report } = context;
  await db.write((queries) => countCodeRequest(queries, email, context));

  const code = String(randomInt(1_000_000)).padStart(6, "0");
  try {
    await sendCode(email, code);
  } catch (error) {
    report(`A sign-in code could not be sent: ${describeForLog(error)}`);
    await db.write((queries) => uncountCodeRequest(queries, email));
    throw new ApiError(
      502,
      "email_failed",
      "The email could not be sent. Check the address, or try again in a moment.",
    );
  }

  const row = {
    address_hash: hashOf(email),
    code_hash: hashOf(email, code),
    tries: 0,
    expires_at: new Date(now().getTime() + CODE_MINUTES * 60_000).toISOString(),
  };
  await db.write((queries) =>
    queries
      .insertInto("sign_in_codes")
      .values(row)
      .onConflict((conflict) =>
        conflict.column("address_hash").doUpdateSet(row),
      )
      .execute(),
  );
}

/** Removes the address's code, and its count of requests. */
export async function forgetAddress(
  queries: Queries,
  email: string,
): Promise<void> {
  await queries
    .deleteFrom("sign_in_codes")
    .where("address_hash", "=", hashOf(email))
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
      .where("address_hash", "=", hashOf(email))
      .where("tries", "<", MAX_TRIES)
      .where("expires_at", ">", now().toISOString())
      .returning(["code_hash", "tries"])
      .executeTakeFirst();
    if (live?.code_hash !== hashOf(email, code))
      return live && live.tries < MAX_TRIES ? "wrong" : "dead";
    await forgetAddress(queries, email);
    return "right";
  });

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
