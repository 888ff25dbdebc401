/** From Android 12, expo-notifications sets an inexact alarm unless the app has the permission meant for alarm clocks. */
export const TIMING_NOTE: string | undefined =
  "Android may show it later than this, to save battery.";
