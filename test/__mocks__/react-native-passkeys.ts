import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from "node:crypto";

import { onNewDevice } from "../device";

/** A software authenticator, whose signatures the real server checks. */
export const authenticator = {
  supported: true,
  cancels: false,
  keys: [] as any[],
};

onNewDevice(() =>
  Object.assign(authenticator, { supported: true, cancels: false, keys: [] }),
);

const PRESENT_AND_VERIFIED = 0x05;
const HAS_KEY = 0x40;

const sha256 = (data) => createHash("sha256").update(data).digest();
const hex = (text) => Buffer.from(text, "hex");
const encoded = (bytes) => bytes.toString("base64url");
const cborText = (text) =>
  Buffer.concat([Buffer.of(0x60 + text.length), Buffer.from(text)]);

const header = (rpId, flags) =>
  Buffer.concat([sha256(rpId), Buffer.of(flags), Buffer.alloc(4)]);

function clientData(type, challenge) {
  if (authenticator.cancels)
    throw new Error(
      process.env.EXPO_OS === "ios"
        ? "User cancelled the passkey interaction"
        : "UserCancelled",
    );
  const origin = process.env.EXPO_PUBLIC_API_URL;
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

const credential = (id, fields) => ({
  id,
  rawId: id,
  type: "public-key",
  response: fields,
});

export const isSupported = () => authenticator.supported;

export async function create({ rp, user, challenge, excludeCredentials }) {
  const client = clientData("webauthn.create", challenge);
  if (
    excludeCredentials.some(({ id }) =>
      authenticator.keys.some((key) => key.id === id),
    )
  )
    throw new Error(
      "One of the excluded credentials exists on the local device",
    );

  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const { x, y } = publicKey.export({ format: "jwk" });
  const id = randomBytes(16);
  authenticator.keys.push({ id: encoded(id), privateKey, userHandle: user.id });

  const data = Buffer.concat([
    header(rp.id, PRESENT_AND_VERIFIED | HAS_KEY),
    Buffer.alloc(16),
    Buffer.of(0, id.length),
    id,
    // The COSE form of an ES256 key.
    hex("a5010203262001215820"),
    Buffer.from(x!, "base64url"),
    hex("225820"),
    Buffer.from(y!, "base64url"),
  ]);
  const attestation = Buffer.concat([
    hex("a3"),
    cborText("fmt"),
    cborText("none"),
    cborText("attStmt"),
    hex("a0"),
    cborText("authData"),
    Buffer.of(0x58, data.length),
    data,
  ]);
  return credential(encoded(id), {
    clientDataJSON: encoded(client),
    attestationObject: encoded(attestation),
  });
}

export async function get({ rpId, challenge }) {
  const client = clientData("webauthn.get", challenge);
  const key = authenticator.keys.at(-1);
  if (!key) throw new Error("NoCredentials");
  const data = header(rpId, PRESENT_AND_VERIFIED);
  return credential(key.id, {
    clientDataJSON: encoded(client),
    authenticatorData: encoded(data),
    signature: encoded(
      sign("sha256", Buffer.concat([data, sha256(client)]), key.privateKey),
    ),
    userHandle: key.userHandle,
  });
}
