import { BackHandler } from "react-native";

/** Makes Back leave the app, and not close the screen behind the lock. Returns the way to stop. */
export function leaveOnBack(): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    BackHandler.exitApp();
    return true;
  });
  return () => listener.remove();
}
