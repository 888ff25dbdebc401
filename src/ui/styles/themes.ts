import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { DISPLAY_FONT } from "./fonts";
import palettes from "./palettes.json";
import type { PaletteName } from "./seeds";

/** The file is already semibold; asking for a weight as well would make Android fall back to its own font. */
const display = { fontFamily: DISPLAY_FONT, fontWeight: "400" } as const;

export function buildTheme(palette: PaletteName, dark: boolean): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const { fonts } = base;
  return {
    ...base,
    colors: { ...base.colors, ...palettes[palette][dark ? "dark" : "light"] },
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
