import { openSettings } from "expo-linking";

/** Opens this app's page in the system's settings. Null where there is none. */
export const openSystemSettings: (() => Promise<void>) | null = () =>
  openSettings();
