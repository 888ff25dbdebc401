import type { Config } from "../config";

export interface RelyingParty {
  id: string;
  /** Where a passkey may be used from: the web app and iOS, then each signing key of the Android app. */
  origins: string[];
}

/** Made from the settings and never from a request's Host header. */
export function relyingPartyOf(
  { publicUrl, android }: Config,
  port: number | undefined,
): RelyingParty {
  const { hostname, origin } =
    publicUrl ?? new URL(`http://localhost:${port ?? 80}`);
  const androidOrigins = (android?.fingerprints ?? []).map((fingerprint) => {
    const hash = Buffer.from(fingerprint.replaceAll(":", ""), "hex");
    return `android:apk-key-hash:${hash.toString("base64url")}`;
  });
  return { id: hostname, origins: [origin, ...androidOrigins] };
}
