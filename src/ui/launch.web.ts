import { FontDisplay, loadAsync } from "expo-font";

import { FONT_FILES } from "./styles/fonts";

for (const [family, uri] of Object.entries(FONT_FILES)) {
  loadAsync(family, { uri, display: FontDisplay.SWAP }).catch(() => undefined);
}

/** A browser swaps the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  return true;
}

export function revealApp(background: string, dark: boolean): void {
  Object.assign(document.documentElement.style, {
    background,
    colorScheme: dark ? "dark" : "light",
  });
}
