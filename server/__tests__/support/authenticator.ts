import { isoCBOR } from "@simplewebauthn/server/helpers";
import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from "node:crypto";

const sha256 = (data: string | Buffer) =>
  createHash("sha256").update(data).digest();
const encoded = (bytes: Uint8Array | string) =>
  Buffer.from(bytes as Uint8Array).toString("base64url");

const PRESENT = 0x01;
const VERIFIED = 0x04;
const HAS_KEY = 0x40;

/** A software passkey with an ES256 key. A test changes `state` to make it misbehave. */
export function createAuthenticator(origin: string) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const rawId = randomBytes(32);
  const id = encoded(rawId);
  const state = {
    origin,
    userHandle: "",
    counter: 0,
    verified: true,
    privateKey,
  };

  function dataFor(rpId: string, flags: number): Buffer {
    const tail = Buffer.alloc(5);
    tail.writeUInt8(flags | PRESENT | (state.verified ? VERIFIED : 0));
    tail.writeUInt32BE(++state.counter, 1);
    return Buffer.concat([sha256(rpId), tail]);
  }
  const clientData = (type: string, challenge: string) =>
    JSON.stringify({ type, challenge, origin: state.origin });
  const credential = (response: object) => ({
    id,
    rawId: id,
    type: "public-key",
    response,
  });

  return {
    id,
    state,

    create(options: any, format = "none", statement = new Map()) {
      state.userHandle = options.user.id;
      const { x = "", y = "" } = publicKey.export({ format: "jwk" });
      const key = new Map<number, number | Uint8Array>([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, "base64url")],
        [-3, Buffer.from(y, "base64url")],
      ]);
      const authData = Buffer.concat([
        dataFor(options.rp.id, HAS_KEY),
        Buffer.alloc(16),
        Buffer.of(0, rawId.length),
        rawId,
        isoCBOR.encode(key),
      ]);
      const attestation = new Map<string, any>([
        ["fmt", format],
        ["attStmt", statement],
        ["authData", authData],
      ]);
      return credential({
        clientDataJSON: encoded(
          clientData("webauthn.create", options.challenge),
        ),
        attestationObject: encoded(isoCBOR.encode(attestation)),
      });
    },

    get(options: any) {
      const data = dataFor(options.rpId, 0);
      const client = clientData("webauthn.get", options.challenge);
      const signed = Buffer.concat([data, sha256(client)]);
      return credential({
        clientDataJSON: encoded(client),
        authenticatorData: encoded(data),
        signature: encoded(sign("sha256", signed, state.privateKey)),
        userHandle: state.userHandle,
      });
    },
  };
}
