/**
 * `navigator.vibrate` proves little. Desktop Chromium has it and no motor, so a touch screen is needed
 * as well. Firefox on Android has it, returns true from it, and never vibrates (Mozilla's bug 1653318).
 */
export function hasMotor(): boolean {
  return (
    "vibrate" in navigator &&
    matchMedia("(pointer: coarse)").matches &&
    !navigator.userAgent.includes("Gecko/")
  );
}

export function useHapticsProblem(): string | null {
  return hasMotor() ? null : "This browser has no haptics.";
}
