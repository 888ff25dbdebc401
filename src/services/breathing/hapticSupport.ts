import { useLowPowerMode } from "expo-battery";
import { isSupported } from "react-native-haptic-feedback";

/** Asks another library, since expo-haptics' calls succeed with or without a motor. */
export function hasMotor(): boolean {
  return isSupported();
}

/** Why the pulses may not be felt, or null. */
export function useHapticsProblem(): string | null {
  const lowPower = useLowPowerMode();
  if (!hasMotor()) return "This device has no haptics.";
  return lowPower
    ? "Low Power Mode or Battery Saver can silence the pulses."
    : null;
}
