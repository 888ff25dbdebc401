import type { FastifyRequest } from "fastify";
import * as z from "zod/mini";

import { revokeTokensOfPasskey } from "../auth/tokens";
import type { Context } from "../context";
import { notFound } from "../errors";
import {
  finishAssertion,
  finishRegistration,
  startAssertion,
  startRegistration,
} from "./ceremonies";
import { type RelyingParty, relyingPartyOf } from "./relyingParty";
import { assertionSchema, credentialId, registrationSchema } from "./schemas";
import { listPasskeys, removePasskey } from "./store";
import type { Api } from "../http/api";
import {
  credentialsSchema,
  listOf,
  NO_CONTENT,
  passkeySchema,
  timezoneHint,
} from "../http/schemas";

const partyOf = (
  { config }: Context,
  { socket }: FastifyRequest,
): RelyingParty => relyingPartyOf(config, socket.localPort);

export function passkeySignInRoutes(api: Api, context: Context): void {
  api.post(
    "/auth/passkey/assert/options",
    { schema: { summary: "WebAuthn request options for a sign-in" } },
    async (request) => startAssertion(context, partyOf(context, request)),
  );

  api.post(
    "/auth/passkey/assert",
    {
      schema: {
        summary: "Sign in with a passkey",
        body: z.object({ response: assertionSchema, timezone: timezoneHint }),
        response: { 200: credentialsSchema },
      },
    },
    async (request) => {
      const { response, timezone } = request.body;
      const party = partyOf(context, request);
      return finishAssertion(context, party, response, timezone);
    },
  );
}

export function passkeyRoutes(api: Api, context: Context): void {
  api.post(
    "/auth/passkey/register/options",
    { schema: { summary: "WebAuthn creation options for a new passkey" } },
    (request) =>
      startRegistration(context, partyOf(context, request), request.member),
  );

  api.post(
    "/auth/passkey/register",
    {
      schema: {
        summary: "Add a passkey",
        body: z.object({ response: registrationSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const party = partyOf(context, request);
      await finishRegistration(
        context,
        party,
        request.member,
        request.body.response,
      );
      return reply.code(204).send();
    },
  );

  api.get(
    "/account/passkeys",
    {
      schema: {
        summary: "The account's passkeys",
        response: { 200: listOf(passkeySchema) },
      },
    },
    async ({ member }) => ({ records: await member.read(listPasskeys) }),
  );

  api.delete(
    "/account/passkeys/:id",
    {
      schema: {
        summary: "Remove a passkey, and end the other sign-ins that it made",
        params: z.object({ id: credentialId }),
        response: NO_CONTENT,
      },
    },
    async ({ member, params, headers }, reply) => {
      await member.write(async (scope) => {
        const removed = await removePasskey(scope, params.id);
        if (!removed) throw notFound("passkey");
        await revokeTokensOfPasskey(scope, headers.authorization, removed);
      });
      return reply.code(204).send();
    },
  );
}
