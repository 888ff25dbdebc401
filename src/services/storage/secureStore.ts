import * as SecureStore from "expo-secure-store";

import { deviceStorage } from "./deviceStorage";
import { withReadTimeout } from "./readTimeout";

const SECRET_NAMES = ["credentials", "lock", "retiredTokens"] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}

// Readable while a sound plays behind the phone's lock screen, and never copied to another phone.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};
const INSTALLED = "installed";
/** Shorter than the wait for the secret itself. */
const MARK_WAIT_MS = 2000;

/** The iOS keychain outlives an uninstall, so a new install starts by emptying it. */
async function forgetEarlierInstall(): Promise<void> {
  // A new install's storage is empty and quick, so one that can't be read isn't new.
  const mark = await withReadTimeout(
    deviceStorage.getItem(INSTALLED),
    MARK_WAIT_MS,
  ).catch(() => "");
  if (mark !== null) return;
  await Promise.all(
    SECRET_NAMES.map((name) => SecureStore.deleteItemAsync(name, OPTIONS)),
  );
  await deviceStorage.setItem(INSTALLED, "true");
}

export const secrets: Secrets = {
  async read(name) {
    await forgetEarlierInstall();
    return SecureStore.getItemAsync(name, OPTIONS);
  },
  write: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
