import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { setBackgroundColorAsync } from "expo-system-ui";

import { FONT_FILES } from "./styles/fonts";

export function startApp(start: () => void): void {
  void SplashScreen.preventAutoHideAsync();
  start();
}

/** A phone takes one family and no list. */
export const FONT_FALLBACK = "";

/** Text laid out before its font has loaded would stay in the system's. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(FONT_FILES);
  return loaded || error !== null;
}

export function hideSplash(): void {
  SplashScreen.hide();
}

export function colourWindow(background: string, _dark: boolean): void {
  // Android refuses once its window has gone.
  setBackgroundColorAsync(background).catch(() => undefined);
}
