import { configureFonts, type MD3Theme } from "react-native-paper";

import { FONT_FALLBACK } from "../launch";
import { DISPLAY_FONT } from "./fonts";
import palettes from "./palettes.json";
import type { PaletteName } from "./seeds";

/** The file is already semibold; asking for a weight as well would make Android fall back to its own font. */
const display = {
  fontFamily: DISPLAY_FONT + FONT_FALLBACK,
  fontWeight: "400",
} as const;

/** Built whole, because importing Paper's own themes would bundle every one of its components. */
export function buildTheme(palette: PaletteName, dark: boolean): MD3Theme {
  const fonts = configureFonts();
  return {
    dark,
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: 1 },
    colors: palettes[palette][dark ? "dark" : "light"],
    fonts: {
      ...fonts,
      displaySmall: { ...fonts.displaySmall, ...display },
      headlineMedium: { ...fonts.headlineMedium, ...display },
      headlineSmall: { ...fonts.headlineSmall, ...display, lineHeight: 36 },
      titleLarge: { ...fonts.titleLarge, ...display },
      titleMedium: { ...fonts.titleMedium, ...display, fontSize: 17 },
    },
  };
}
