import helmet from "@fastify/helmet";

import type { Config } from "../config";
import type { Api } from "./api";

/** Security headers on every reply, and no caching unless a route asks for it. */
export async function setSafeHeaders(api: Api, config: Config): Promise<void> {
  const https = config.publicUrl?.protocol === "https:";
  await api.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", "blob:"],
        mediaSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        ...(https && { upgradeInsecureRequests: [] }),
      },
    },
    // Only a hint about resources, and Chromium would hold the page up to start another process for it.
    originAgentCluster: false,
    strictTransportSecurity: https && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });

  api.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });
}
