import Constants from "expo-constants";

const DEFAULT_PORT = 3000;

/** A release build talks only HTTPS. A development build defaults to the computer that serves its bundle. */
export function serverUrl(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(
    /\/+$/,
    "",
  );
  if (__DEV__) {
    const host =
      Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
    return configured || `http://${host}:${DEFAULT_PORT}`;
  }
  if (configured && /^https:\/\//i.test(configured)) return configured;
  throw new Error(
    "This build has no server. Build it with EXPO_PUBLIC_API_URL set to an https:// address.",
  );
}
