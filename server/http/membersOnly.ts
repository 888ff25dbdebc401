import { authenticate } from "../auth/tokens";
import type { Context } from "../context";
import type { Member } from "../db/member";
import { ApiError } from "../errors";
import type { Api } from "./api";
import { isObject } from "./schemas";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in user, on routes behind `admitMembersOnly`. */
    member: Member;
  }
}

/** Every route of `api` then needs a token, which is checked before a body is read. */
export function admitMembersOnly(api: Api, context: Context): void {
  api.decorateRequest("member");

  api.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ token: [] }] };
  });

  api.addHook("onRequest", async (request) => {
    request.member = await authenticate(context, request.headers.authorization);
  });

  api.addHook("preValidation", async ({ member, query, body }) => {
    const namesAnother = (part: unknown): boolean =>
      isObject(part) && part.userId != null && part.userId !== member.id;
    const records = isObject(body) ? body.records : undefined;
    if (
      namesAnother(query) ||
      namesAnother(body) ||
      (Array.isArray(records) && records.some(namesAnother))
    ) {
      throw new ApiError(
        403,
        "forbidden",
        "This names another account, so nothing was done.",
      );
    }
  });
}
