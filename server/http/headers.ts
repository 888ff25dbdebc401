import helmet from "@fastify/helmet";

import { API_HEADER } from "../../src/lib/product";
import type { Config } from "../config";
import type { Api } from "./api";

/** Gives every reply the security headers and the API's own, and no caching unless its route asks for it. */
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
    // This header guards nothing, and Chromium would delay the page to start a separate process for it.
    originAgentCluster: false,
    strictTransportSecurity: https && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });

  api.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store");
  });

  // The web app's page goes without it, since a proxy may redirect any call there.
  api.addHook("onSend", (_request, reply, _payload, done) => {
    if (!String(reply.getHeader("content-type")).startsWith("text/html"))
      reply.header(API_HEADER, "1");
    done();
  });
}
