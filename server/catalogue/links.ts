import { createHmac, timingSafeEqual } from "node:crypto";

import { HOUR_MS } from "../../src/lib/calendar";
import type { Context } from "../context";

/** A player asks for ranges for as long as it plays, so a link outlasts the longest sleep timer. */
const LINK_MS = 2 * HOUR_MS;

/** The key is in the database, so a link holds across restarts and on every server. */
async function signatureOf(
  { db }: Context,
  id: string,
  expires: string,
): Promise<string> {
  const secret = await db.queries
    .selectFrom("secrets")
    .select("value")
    .where("name", "=", "links")
    .executeTakeFirstOrThrow();
  return createHmac("sha256", secret.value)
    .update(JSON.stringify([id, expires]))
    .digest("base64url");
}

export async function signLink(
  context: Context,
  id: string,
): Promise<{ url: string; expiresAt: string }> {
  const end = new Date(context.now().getTime() + LINK_MS);
  const expires = String(end.getTime());
  const signature = await signatureOf(context, id, expires);
  return {
    url: `/sounds/${encodeURIComponent(id)}/audio?${new URLSearchParams({ expires, signature })}`,
    expiresAt: end.toISOString(),
  };
}

export async function isLiveLink(
  context: Context,
  id: string,
  { expires = "", signature = "" }: { expires?: string; signature?: string },
): Promise<boolean> {
  const expected = Buffer.from(await signatureOf(context, id, expires));
  const given = Buffer.from(signature);
  return (
    given.length === expected.length &&
    timingSafeEqual(given, expected) &&
    context.now().getTime() < Number(expires)
  );
}
