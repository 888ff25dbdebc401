import rateLimit from "@fastify/rate-limit";
import type { Socket } from "node:net";

import { rateLimited, WINDOW_MS } from "../auth/rateLimits";
import type { Context } from "../context";
import { createCapacity } from "../sharing";
import type { Api } from "./api";
import { whenCallEnds } from "./callEnd";

/** A device makes a handful. Each can hold a page or a batch in memory. */
const CALLS_AT_ONCE = 64;

/** A transfer may be slow, but one that stands still gives up what it holds. */
const STALLED_MS = 2 * 60_000;
const STALL_CHECK_MS = 500;

/**
 * Cuts the connection once no byte has moved for `STALLED_MS`, and returns what ends the watch.
 * `socket.setTimeout` won't do: with a write pending, it waits twice as long as it is told to.
 */
function cutWhenStalled(socket: Socket): () => void {
  const bytesMoved = (): number => socket.bytesRead + socket.bytesWritten;
  let bytes = bytesMoved();
  let stillMs = 0;
  const watch = setInterval(() => {
    stillMs = bytesMoved() === bytes ? stillMs + STALL_CHECK_MS : 0;
    bytes = bytesMoved();
    if (stillMs >= STALLED_MS) socket.destroy();
  }, STALL_CHECK_MS).unref();
  return () => clearInterval(watch);
}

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
    whenCallEnds(reply, cutWhenStalled(raw.socket));
    if (routeOptions.config.rateLimit !== false)
      whenCallEnds(reply, takeCall(member.id));
  });
}
