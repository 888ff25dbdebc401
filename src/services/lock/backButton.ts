import { BackHandler } from "react-native";

import { onBack } from "../device/backButton";

/** Makes Back leave the app, and not close the screen behind the lock. Returns the way to stop. */
export function leaveOnBack(): () => void {
  return onBack(() => BackHandler.exitApp());
}
