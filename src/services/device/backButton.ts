import { BackHandler } from "react-native";

/** Gives Android's Back to `close`, ahead of the screens. Returns the way to stop. */
export function onBack(close: () => void): () => void {
  const listener = BackHandler.addEventListener("hardwareBackPress", () => {
    close();
    return true;
  });
  return () => listener.remove();
}

/** A phone has no address bar, and React Navigation takes its Back by itself. */
export function showPlace(_names: string[], _goBack?: () => void): void {}

/** No link opens a screen. */
export const placeInAddress = (): string[] => [];

/** Makes Back leave the app, and not close the screen behind the lock. Returns the way to stop. */
export const leaveOnBack = (): (() => void) =>
  onBack(() => BackHandler.exitApp());
