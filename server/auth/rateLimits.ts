import rateLimit, { type FastifyRateLimitStore } from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import { sql } from "kysely";

import { DAY_MS } from "../../src/lib/calendar";
import { countOf } from "../../src/lib/words";
import type { Context } from "../context";
import type { Queries } from "../db/database";
import { ApiError } from "../errors";
import { mailboxOf } from "./addresses";
import { hashOf } from "./hash";

export const WINDOW_MS = 15 * 60_000;

/** An address gets `CODES_PER_ADDRESS` codes in 15 minutes, and four times that in a day, so that even slow guessing is hopeless. */
const ADDRESS_WINDOWS = [
  { windowMs: WINDOW_MS, allowances: 1 },
  { windowMs: DAY_MS, allowances: 4 },
];

export function rateLimited(reason: string, waitMs: number): ApiError {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait =
    minutes > 90
      ? countOf(Math.ceil(minutes / 60), "hour")
      : countOf(minutes, "minute");
  return new ApiError(429, "rate_limited", `${reason} Try again in ${wait}.`, {
    "retry-after": String(Math.ceil(waitMs / 1000)),
  });
}

const tooManyTries = (waitMs: number): ApiError =>
  rateLimited("Too many sign-in attempts.", waitMs);

/** Adds one to the key's count. It is kept in the database, so that it outlasts a restart and all servers share it. */
async function countHit(
  queries: Queries,
  key: string,
  windowMs: number,
  now: Date,
): Promise<{ current: number; ttl: number }> {
  const end = new Date(now.getTime() + windowMs).toISOString();
  const over = sql`rate_limits.expires_at <= ${now.toISOString()}`;
  const { hits, expires_at } = await queries
    .insertInto("rate_limits")
    .values({ key, hits: 1, expires_at: end })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        hits: sql`case when ${over} then 1 else rate_limits.hits + 1 end`,
        expires_at: sql`case when ${over} then ${end} else rate_limits.expires_at end`,
      }),
    )
    .returning(["hits", "expires_at"])
    .executeTakeFirstOrThrow();
  return { current: hits, ttl: Date.parse(expires_at) - now.getTime() };
}

/** Limits each client's calls to all of the routes of `app` together. */
export async function limitClients(
  app: FastifyInstance,
  { config, db, now }: Context,
): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    incr: FastifyRateLimitStore["incr"] = (client, done) => {
      db.write((queries) =>
        countHit(queries, hashOf("client", client), WINDOW_MS, now()),
      ).then((count) => done(null, count), done);
    };
    child = (): FastifyRateLimitStore => this;
  }
  await app.register(rateLimit, {
    store: DatabaseStore,
    max: config.signInsPerClient,
    timeWindow: WINDOW_MS,
    errorResponseBuilder: (_request, { ttl }) => tooManyTries(ttl),
  });
}

const addressKey = (email: string, windowMs: number): string =>
  hashOf("address", mailboxOf(email), String(windowMs));

const addressKeys = (email: string): string[] =>
  ADDRESS_WINDOWS.map(({ windowMs }) => addressKey(email, windowMs));

/** Throws past the limit, which undoes the count along with the rest of the transaction. */
export async function countCodeRequest(
  queries: Queries,
  email: string,
  { config, now }: Context,
): Promise<void> {
  let waitMs = 0;
  for (const { windowMs, allowances } of ADDRESS_WINDOWS) {
    const key = addressKey(email, windowMs);
    const { current, ttl } = await countHit(queries, key, windowMs, now());
    if (current > allowances * config.codesPerAddress)
      waitMs = Math.max(waitMs, ttl);
  }
  if (waitMs > 0) throw tooManyTries(waitMs);
}

export async function uncountCodeRequest(
  queries: Queries,
  email: string,
): Promise<void> {
  for (const key of addressKeys(email)) {
    await queries
      .updateTable("rate_limits")
      .set({ hits: sql`hits - 1` })
      .where("key", "=", key)
      .execute();
  }
}

export async function forgetCodeRequests(
  queries: Queries,
  email: string,
): Promise<void> {
  for (const key of addressKeys(email))
    await queries.deleteFrom("rate_limits").where("key", "=", key).execute();
}
