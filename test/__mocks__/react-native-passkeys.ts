import { createAuthenticator } from "@/server/__tests__/support/authenticator";

import { onNewDevice } from "../device";
import { SecurityLevel, sensor } from "./expo-local-authentication";

/** The device's passkeys, whose signatures the real server checks. */
export const authenticator = {
  supported: true,
  cancels: false,
  keys: [] as ReturnType<typeof createAuthenticator>[],
};
onNewDevice(() =>
  Object.assign(authenticator, { supported: true, cancels: false, keys: [] }),
);

const onIos = process.env.EXPO_OS === "ios";
const coded = (code, message) => Object.assign(new Error(message), { code });

const cancelled = () =>
  onIos
    ? coded("ERR_USER_CANCELLED", "The operation couldn't be completed.")
    : new Error("UserCancelled");

function askMember() {
  if (onIos && sensor.level !== SecurityLevel.BIOMETRIC_STRONG)
    throw coded("ERR_BIOMETRIC", "Biometrics must be enabled");
  if (authenticator.cancels) throw cancelled();
}

export const isSupported = () => authenticator.supported;

export async function create(options) {
  askMember();
  const isHere = ({ id }) => authenticator.keys.some((key) => key.id === id);
  if (options.excludeCredentials.some(isHere))
    throw new Error(
      "One of the excluded credentials exists on the local device",
    );
  const key = createAuthenticator(process.env.EXPO_PUBLIC_API_URL!);
  authenticator.keys.push(key);
  return key.create(options);
}

export async function get(options) {
  askMember();
  const key = authenticator.keys.at(-1);
  // Only Android has an error for this.
  if (!key) throw onIos ? cancelled() : new Error("NoCredentials");
  return key.get(options);
}
