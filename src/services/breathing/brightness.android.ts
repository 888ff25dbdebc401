import {
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from "expo-brightness";

/** Some devices switch the backlight off altogether at 0. */
const LOWEST = 1 / 255;

/** Only our window changes. Writing the old value back would pin it, so the system takes over again instead. */
export async function lowerBrightness(): Promise<() => Promise<void>> {
  await setBrightnessAsync(LOWEST);
  return restoreSystemBrightnessAsync;
}
