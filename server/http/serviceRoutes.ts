import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod/mini";

import { version } from "../../package.json";
import { APP_NAME } from "../../src/lib/product";
import type { Context } from "../context";
import { ApiError } from "../errors";
import type { Api } from "./api";
import { errorSchema } from "./schemas";

/** The health check, and the OpenAPI document of every route that is added after this. */
export async function serviceRoutes(api: Api, { db }: Context): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: APP_NAME, version },
      components: {
        securitySchemes: { token: { type: "http", scheme: "bearer" } },
      },
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema?.response ?? {}), default: errorSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });

  api.get("/openapi.json", { schema: { summary: "This document" } }, async () =>
    api.swagger(),
  );

  api.get(
    "/health",
    {
      schema: {
        summary: "Whether the server can reach its database",
        response: { 200: z.object({ status: z.literal("ok") }) },
      },
    },
    async () => {
      try {
        await db.queries.selectFrom("rituals").select("id").limit(1).execute();
      } catch {
        throw new ApiError(
          503,
          "unavailable",
          "The database can't be reached.",
        );
      }
      return { status: "ok" as const };
    },
  );
}
