import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/server";

import { APP_NAME } from "../../src/lib/product";
import type { Credentials } from "../../src/lib/schemas/account";
import { id } from "../../src/lib/schemas/fields";
import { readUser } from "../account/users";
import { issueCredentials } from "../auth/signIn";
import type { Context } from "../context";
import { type Member, memberOf } from "../db/member";
import { ApiError } from "../errors";
import { CHALLENGE_MS, keepChallenge, spendChallenge } from "./challenges";
import type { RelyingParty } from "./relyingParty";
import type { Assertion, Registration } from "./schemas";
import {
  addPasskey,
  findPasskey,
  listPasskeys,
  recordPasskeyUse,
} from "./store";

// The WebAuthn library is loaded at first use, since it would take a third of the server's start-up.
const webAuthn = () => import("@simplewebauthn/server");
const helpers = () => import("@simplewebauthn/server/helpers");

const unpadded = (base64url: string): string => base64url.replace(/=+$/, "");

/** EdDSA, ES256 and RS256. The library's default differs from one Node to the next. */
const ALGORITHMS = [-8, -7, -257];

const notAccepted = (): ApiError =>
  new ApiError(
    400,
    "passkey_invalid",
    "The passkey could not be checked. Try again.",
  );

const unknownPasskey = (): ApiError =>
  new ApiError(
    400,
    "passkey_unknown",
    "This passkey doesn't belong to an account any more. Sign in with an email code.",
  );

/** Runs one of the library's checks, which throw at whatever they can't read or don't accept, and turns that into a 400. */
async function orRefuse<T>(check: () => T | Promise<T>): Promise<T> {
  try {
    return await check();
  } catch {
    throw notAccepted();
  }
}

/** Uses up the response's challenge, and gives the library what it must find in that response. */
async function expectationsFor<T extends Registration | Assertion>(
  context: Context,
  party: RelyingParty,
  response: T,
  userId: string | null,
) {
  const { decodeClientDataJSON } = await helpers();
  // Escaping leaves a real challenge as it is, and keeps anything else fit for a query.
  const challenge = await orRefuse(() =>
    encodeURIComponent(
      decodeClientDataJSON(response.response.clientDataJSON).challenge,
    ),
  );
  if (!(await spendChallenge(context, challenge, userId))) throw notAccepted();
  return {
    response: { ...response, clientExtensionResults: {} },
    expectedChallenge: challenge,
    expectedOrigin: party.origins,
    expectedRPID: party.id,
    requireUserVerification: true,
  };
}

export async function startRegistration(
  { now }: Context,
  party: RelyingParty,
  member: Member,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const { email } = await member.read(readUser);
  const passkeys = await member.read(listPasskeys);
  const { generateRegistrationOptions } = await webAuthn();
  const options = await generateRegistrationOptions({
    rpName: APP_NAME,
    rpID: party.id,
    userID: new TextEncoder().encode(member.id),
    userName: email,
    userDisplayName: email,
    timeout: CHALLENGE_MS,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.id })),
    authenticatorSelection: {
      residentKey: "required",
      userVerification: "required",
    },
    supportedAlgorithmIDs: ALGORITHMS,
  });
  await member.write(({ queries, userId }) =>
    keepChallenge(queries, options.challenge, userId, now()),
  );
  return options;
}

/** Attestation certificates are refused: none is asked for, and the library would fetch the addresses that one names. */
async function carriesCertificates({
  response,
}: Registration): Promise<boolean> {
  const { decodeAttestationObject, isoBase64URL } = await helpers();
  const attestation = decodeAttestationObject(
    isoBase64URL.toBuffer(response.attestationObject),
  );
  return (
    !["none", "packed"].includes(attestation.get("fmt")) ||
    attestation.get("attStmt").get("x5c") !== undefined
  );
}

export async function finishRegistration(
  context: Context,
  party: RelyingParty,
  member: Member,
  response: Registration,
): Promise<void> {
  const expected = await expectationsFor(context, party, response, member.id);
  if (await orRefuse(() => carriesCertificates(response))) throw notAccepted();
  const { verifyRegistrationResponse } = await webAuthn();
  const { registrationInfo } = await orRefuse(() =>
    verifyRegistrationResponse({
      ...expected,
      supportedAlgorithmIDs: ALGORITHMS,
    }),
  );
  if (registrationInfo?.credential.id !== unpadded(response.id))
    throw notAccepted();
  await member.write((scope) =>
    addPasskey(scope, registrationInfo.credential, context.now()),
  );
}

export async function startAssertion(
  { db, now }: Context,
  party: RelyingParty,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const { generateAuthenticationOptions } = await webAuthn();
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    timeout: CHALLENGE_MS,
    userVerification: "required",
  });
  await db.write((queries) =>
    keepChallenge(queries, options.challenge, null, now()),
  );
  return options;
}

/** Signs in the member whose passkey signed the challenge. */
export async function finishAssertion(
  context: Context,
  party: RelyingParty,
  response: Assertion,
  timezone: string | undefined,
): Promise<Credentials> {
  const { db } = context;
  const expected = await expectationsFor(context, party, response, null);
  const handle = Buffer.from(response.response.userHandle, "base64url");
  const userId = id.safeParse(handle.toString()).data;
  if (!userId) throw unknownPasskey();

  const credential = await db.read(
    (queries) => findPasskey({ queries, userId }, unpadded(response.id)),
    userId,
  );
  if (!credential) throw unknownPasskey();
  const { verifyAuthenticationResponse } = await webAuthn();
  const { verified, authenticationInfo } = await orRefuse(() =>
    verifyAuthenticationResponse({ ...expected, credential }),
  );
  if (!verified) throw notAccepted();

  // One transaction, so that a passkey which is removed meanwhile leaves no token behind.
  return memberOf(db, userId).write(async (scope) => {
    const now = context.now();
    const { newCounter } = authenticationInfo;
    if (!(await recordPasskeyUse(scope, credential.id, newCounter, now)))
      throw unknownPasskey();
    return issueCredentials(scope, timezone, now, credential.id);
  });
}
