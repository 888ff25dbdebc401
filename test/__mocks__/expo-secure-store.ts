import { onNewDevice } from "../device";
import { prompt, sensor } from "./expo-local-authentication";

export const keychain = new Map<string, string>();

/** Awaited for each read and write of an item that needs no biometrics: it may stall or throw. */
export const keychainFaults = {
  onRead: null as null | ((key: string) => unknown),
  onWrite: null as null | ((key: string) => unknown),
};

/** The set of faces and fingers that each guarded item was stored under. */
const enrolments = new Map<string, number>();

onNewDevice(() => {
  keychain.clear();
  enrolments.clear();
  Object.assign(keychainFaults, { onRead: null, onWrite: null });
});

async function authenticate() {
  if (!(await prompt())) throw new Error("User canceled the authentication");
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const WHEN_PASSCODE_SET_THIS_DEVICE_ONLY = 3;

export async function getItemAsync(key) {
  if (enrolments.has(key)) {
    if (enrolments.get(key) !== sensor.enrolment) return null;
    await authenticate();
  } else await keychainFaults.onRead?.(key);
  return keychain.get(key) ?? null;
}

export async function setItemAsync(
  key,
  value,
  { requireAuthentication = false } = {},
) {
  if (requireAuthentication) {
    if (process.env.EXPO_OS === "android") await authenticate();
    enrolments.set(key, sensor.enrolment);
  } else await keychainFaults.onWrite?.(key);
  keychain.set(key, value);
}

export async function deleteItemAsync(key) {
  keychain.delete(key);
  enrolments.delete(key);
}
