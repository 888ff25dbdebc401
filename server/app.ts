import compress from "@fastify/compress";
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import {
  validatorCompiler,
  type ZodTypeProvider,
} from "fastify-type-provider-zod";

import { exportRoute } from "./account/export";
import { accountRoutes } from "./account/routes";
import { accountStatusRoute } from "./account/status";
import { limitClients } from "./auth/rateLimits";
import { emailSignInRoutes, signOutRoutes, signUpRoute } from "./auth/routes";
import { ritualRoutes } from "./catalogue/rituals";
import { soundFileRoute, soundRoutes } from "./catalogue/sounds";
import type { Context } from "./context";
import { notFound } from "./errors";
import type { Api } from "./http/api";
import { failureHandler } from "./http/failures";
import { setSafeHeaders } from "./http/headers";
import { healthRoute } from "./http/health";
import { spoolLargeBodies } from "./http/largeBodies";
import { acceptLargeJson } from "./http/largeJson";
import { limitMembers } from "./http/memberLimits";
import { admitMembersOnly } from "./http/membersOnly";
import { openApiRoute } from "./http/openApi";
import { serveWebApp } from "./http/webApp";
import { associationRoutes } from "./passkeys/associations";
import { passkeyRoutes, passkeySignInRoutes } from "./passkeys/routes";
import { progressRoutes } from "./progress/routes";
import { recordRoutes } from "./records/routes";
import { voiceRoutes } from "./voice/routes";

function createFastify({ config, report }: Context): Api {
  const onFailure = failureHandler(report);
  const api = Fastify({
    // Routes that take records or audio set their own.
    bodyLimit: 64 * 1024,
    // A full voice note on a slow connection.
    requestTimeout: 30 * 60_000,
    // A passkey's id can have 1,023 bytes, and is sent in base64url.
    routerOptions: { maxParamLength: 1400 },
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    return503OnClosing: false,
    frameworkErrors: onFailure,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and the OpenAPI document. What is stored was checked on its way in.
  api.setSerializerCompiler(() => (data) => JSON.stringify(data));
  api.setErrorHandler(onFailure);
  api.setNotFoundHandler(() => {
    throw notFound("page or route");
  });

  // HTTP clients put a content type on calls that have no body, and Fastify would refuse those.
  api.addHook("onRequest", async ({ headers }) => {
    if (!Number(headers["content-length"]) && !headers["transfer-encoding"])
      delete headers["content-type"];
  });
  return api;
}

/** The whole HTTP server, not yet listening. */
export async function buildApp(context: Context): Promise<Api> {
  const api = createFastify(context);
  await setSafeHeaders(api, context.config);
  await api.register(compress, {
    encodings: ["br", "gzip"],
    globalDecompression: false,
  });
  await api.register(fastifyStatic, { serve: false, cacheControl: false });
  await openApiRoute(api);
  healthRoute(api, context);
  associationRoutes(api, context);
  soundFileRoute(api, context);
  accountStatusRoute(api, context);
  signUpRoute(api, context);

  void api.register(async (signIn: Api) => {
    await limitClients(signIn, context);
    emailSignInRoutes(signIn, context);
    passkeySignInRoutes(signIn, context);
  });

  void api.register(async (members: Api) => {
    admitMembersOnly(members, context);
    await limitMembers(members, context);
    spoolLargeBodies(members, context);
    acceptLargeJson(members);

    signOutRoutes(members);
    passkeyRoutes(members, context);
    accountRoutes(members, context);
    exportRoute(members, context);
    recordRoutes(members, context);
    voiceRoutes(members, context);
    progressRoutes(members, context);
    ritualRoutes(members, context);
    soundRoutes(members, context);
  });

  const { webDir } = context;
  if (webDir) void api.register((web: Api) => serveWebApp(web, webDir));
  return api;
}
