import fastifyStatic from "@fastify/static";

import type { Api } from "./api";

const CONTENT_HASHED = /^\/(_expo|assets)\//;

/** The built web app. It has one page, so any other path that isn't a file is not found. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  api.addHook("onSend", async (request, reply) => {
    if (reply.statusCode >= 400) return;
    reply.header("vary", "accept-encoding");
    reply.header(
      "cache-control",
      CONTENT_HASHED.test(request.url)
        ? "public, max-age=31536000, immutable"
        : "no-cache",
    );
  });
  await api.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    decorateReply: false,
  });
}
