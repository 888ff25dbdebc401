import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
} from "expo-screen-capture";

const FULL_BLUR = 1;

/** Keeps the screen's content out of the app switcher, or lets it back. */
export function hideFromSwitcher(hidden: boolean): Promise<void> {
  return hidden
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : disableAppSwitcherProtectionAsync();
}
