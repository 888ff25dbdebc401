import rateLimit from "@fastify/rate-limit";

import { rateLimited, WINDOW_MS } from "../auth/rateLimits";
import type { Context } from "../context";
import { createCapacity } from "../sharing";
import type { Api } from "./api";
import { whenCallEnds } from "./callEnd";

/** A device makes a handful. Each can hold a page or a batch in memory. */
const CALLS_AT_ONCE = 64;

/** A transfer may be slow, but one that stands still gives up what it holds. */
const STALLED_MS = 2 * 60_000;

/** Limits each member's calls to the routes of `api`: in all, and at once. */
export async function limitMembers(
  api: Api,
  { config }: Context,
): Promise<void> {
  await api.register(rateLimit, {
    keyGenerator: ({ member }) => member.id,
    max: config.callsPerMember,
    timeWindow: WINDOW_MS,
    errorResponseBuilder: (_request, { ttl }) =>
      rateLimited("This account has made too many requests.", ttl),
  });

  const takeCall = createCapacity(CALLS_AT_ONCE);
  api.addHook("onRequest", async ({ member, raw, routeOptions }, reply) => {
    raw.socket.setTimeout(STALLED_MS);
    if (routeOptions.config.rateLimit !== false)
      whenCallEnds(reply, takeCall(member.id));
  });
}
