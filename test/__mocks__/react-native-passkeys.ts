import { createAuthenticator } from "@/server/__tests__/support/authenticator";

import { onNewDevice } from "../device";

/** The device's passkeys, whose signatures the real server checks. */
export const authenticator = {
  supported: true,
  cancels: false,
  keys: [] as ReturnType<typeof createAuthenticator>[],
};
onNewDevice(() =>
  Object.assign(authenticator, { supported: true, cancels: false, keys: [] }),
);

function askMember() {
  if (authenticator.cancels)
    throw new Error(
      process.env.EXPO_OS === "ios"
        ? "User cancelled the passkey interaction"
        : "UserCancelled",
    );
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
  if (!key) throw new Error("NoCredentials");
  return key.get(options);
}
