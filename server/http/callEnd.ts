import type { FastifyReply } from "fastify";

/** Calls `done` once, when the reply has been sent or its connection has gone. */
export function whenCallEnds(reply: FastifyReply, done: () => void): void {
  const { socket } = reply.request.raw;
  if (socket.destroyed) return done();

  // A reply that waits behind another on its connection hears nothing when that closes.
  const sources = [reply.raw, socket];
  let ended = false;
  function end(): void {
    for (const source of sources) source.off("close", end);
    if (!ended) done();
    ended = true;
  }
  for (const source of sources) source.on("close", end);
}
