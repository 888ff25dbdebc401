import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from "expo-crypto";

import type { LockSettings } from "@/src/lib/lock/settings";

type HashedPin = Pick<LockSettings, "pinHash" | "pinSalt" | "pinLength">;

const SALT_BYTES = 16;

const hashOf = (pin: string, salt: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);

export async function hashPin(pin: string): Promise<HashedPin> {
  const pinSalt = Array.from(
    getRandomValues(new Uint8Array(SALT_BYTES)),
    (byte) => byte.toString(16).padStart(2, "0"),
  ).join("");
  return {
    pinSalt,
    pinHash: await hashOf(pin, pinSalt),
    pinLength: pin.length,
  };
}

export async function pinMatches(
  pin: string,
  { pinHash, pinSalt }: HashedPin,
): Promise<boolean> {
  return (await hashOf(pin, pinSalt)) === pinHash;
}
