import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";

/** Android blanks the app switcher's picture only by barring screenshots too. */
export function hideFromSwitcher(hidden: boolean): Promise<void> {
  return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}
