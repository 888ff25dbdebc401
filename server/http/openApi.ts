import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import type { Api } from "./api";
import { errorSchema } from "./schemas";
import { version } from "../../package.json";
import { APP_NAME } from "../../src/lib/product";

/** The OpenAPI document of every route that is added after this. */
export async function openApiRoute(api: Api): Promise<void> {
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
}
