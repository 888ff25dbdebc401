import { create, get, isSupported } from "react-native-passkeys";

import { duringOwnPrompt } from "../device/ownPrompt";

export type CreationOptions = Parameters<typeof create>[0];
export type RequestOptions = Parameters<typeof get>[0];

export const passkeysSupported = (): boolean => isSupported();

/** Each platform names the same failures in its own way. */
const EXPLANATIONS: [RegExp, string][] = [
  [
    // The library refuses on iOS whenever biometrics can't be used, though the system would take the passcode.
    /ERR_BIOMETRIC|Biometrics must be enabled/,
    "Passkeys here need Face ID or Touch ID. Set one up and allow it for this app in the phone's settings, or use an email code.",
  ],
  [
    /InvalidState|excluded/i,
    "This device already has a passkey for your account.",
  ],
  [
    /NoCredentials/,
    "This device has no passkey for the app. You can add one in Settings once you're in.",
  ],
  [/NotAllowed|cancel/i, "No passkey was chosen."],
];

async function ceremony(run: () => Promise<object | null>): Promise<object> {
  try {
    const response = await duringOwnPrompt(run);
    if (response) return response;
    throw new Error("Cancelled");
  } catch (cause) {
    const { name, code, message } = cause as Record<string, unknown>;
    const known = EXPLANATIONS.find(([pattern]) =>
      pattern.test(`${name} ${code} ${message}`),
    );
    throw new Error(known?.[1] ?? "Passkeys aren't working here just now.", {
      cause,
    });
  }
}

/** WebAuthn extensions are left out: none is needed, and the library raises an alert for each one that a browser ignores. */
export function createPasskey(options: CreationOptions): Promise<object> {
  return ceremony(() => create({ ...options, extensions: undefined }));
}

export function signWithPasskey(options: RequestOptions): Promise<object> {
  return ceremony(() => get({ ...options, extensions: undefined }));
}
