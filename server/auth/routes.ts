import * as z from "zod/mini";

import { redeemCode, sendNewCode } from "./emailCodes";
import { isAdmitted } from "./invitations";
import { revokeOtherTokens, revokeToken } from "./tokens";
import { codeSchema, emailSchema } from "../../src/lib/schemas/signIn";
import { findOrCreateUser } from "../account/users";
import type { Context } from "../context";
import { memberOf } from "../db/member";
import { ApiError } from "../errors";
import { signIn } from "./signIn";
import type { Api } from "../http/api";
import { credentialsSchema, NO_CONTENT, timezoneHint } from "../http/schemas";

export function signUpRoute(api: Api, { config }: Context): void {
  api.get(
    "/auth/sign-up",
    {
      schema: {
        summary: "Whether only invited addresses can make an account",
        response: { 200: z.object({ byInvitation: z.boolean() }) },
      },
    },
    async () => ({ byInvitation: config.allowedEmails !== undefined }),
  );
}

export function emailSignInRoutes(api: Api, context: Context): void {
  api.post(
    "/auth/email-code",
    {
      schema: {
        summary: "Send a sign-in code",
        body: z.object({ email: emailSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await sendNewCode(context, body.email);
      return reply.code(204).send();
    },
  );

  api.post(
    "/auth/verify",
    {
      schema: {
        summary: "Sign in with a code, making the account if it is new",
        body: z.object({
          email: emailSchema,
          code: codeSchema,
          timezone: timezoneHint,
        }),
        response: { 200: credentialsSchema },
      },
    },
    async ({ body: { email, code, timezone } }) => {
      await redeemCode(context, email, code);
      // The list may have changed since the code was sent.
      if (!(await isAdmitted(context, email))) {
        throw new ApiError(
          403,
          "not_invited",
          "This server is by invitation. Ask whoever runs it to add your address.",
        );
      }
      const userId = await findOrCreateUser(context, email);
      return signIn(memberOf(context.db, userId), timezone, context.now());
    },
  );
}

export function signOutRoutes(api: Api): void {
  for (const [path, summary, revoke] of [
    ["/auth/sign-out", "Revoke this token", revokeToken],
    [
      "/auth/sign-out-others",
      "Revoke the account's other tokens",
      revokeOtherTokens,
    ],
  ] as const) {
    api.post(
      path,
      // Outside the account's limit on calls, since a lost phone may be what has used that up.
      {
        config: { rateLimit: false },
        schema: { summary, response: NO_CONTENT },
      },
      async ({ member, headers }, reply) => {
        await member.write((scope) => revoke(scope, headers.authorization));
        return reply.code(204).send();
      },
    );
  }
}
