import { enableScreens } from "react-native-screens";

import { FONT_FILES } from "./styles/fonts";

/** Left until a text needs them, they would have the first screen laid out twice. */
function loadFonts(): void {
  for (const [family, file] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url("${file}")`, { display: "swap" });
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}

/**
 * Starts once the bundle's own script has returned. Some libraries throw and catch an error as they
 * load, and while that script is on the stack, the first error makes V8 parse all of it again.
 */
export function startApp(start: () => void): void {
  queueMicrotask(() => {
    loadFonts();
    start();
    // A phone has this by default. Without it hidden tabs stay laid out, and the Tab key walks through them.
    enableScreens();
  });
}

/** What shows until the font arrives. */
export const FONT_FALLBACK = ", system-ui, sans-serif";

/** A browser swaps the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  return true;
}

export function hideSplash(): void {
  document.getElementById("splash")?.remove();
}

export function colourWindow(background: string, dark: boolean): void {
  for (const meta of document.querySelectorAll("meta[name=theme-color]"))
    meta.setAttribute("content", background);
  Object.assign(document.documentElement.style, {
    background,
    colorScheme: dark ? "dark" : "light",
  });
}
