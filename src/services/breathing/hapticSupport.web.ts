/** Desktop Chromium has `navigator.vibrate` and no motor, so a touch screen is needed as well. */
export function useHapticsProblem(): string | null {
  return "vibrate" in navigator && matchMedia("(pointer: coarse)").matches
    ? null
    : "This browser has no haptics.";
}
