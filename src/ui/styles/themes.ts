import { configureFonts, useTheme, type MD3Theme } from "react-native-paper";

import { FONT_FALLBACK } from "../launch";
import { DISPLAY_FONT } from "./fonts";
import palettes from "./palettes.json";
import type { PaletteName } from "./seeds";
import { textSize } from "./textSize";

/** Material's colours, with ours for large shapes. LOOK.md says where each goes. */
export interface AppTheme extends MD3Theme {
  colors: (typeof palettes)[PaletteName]["light"];
}

type Variant = Exclude<keyof MD3Theme["fonts"], "default">;

/** The file is already semibold; asking for a weight as well would make Android fall back to its own font. */
const DISPLAY = {
  fontFamily: DISPLAY_FONT + FONT_FALLBACK,
  fontWeight: "400",
} as const;

/** Material's smallest sizes, 11 and 12, are raised to this. */
const SMALL = { fontSize: 13, lineHeight: 18, letterSpacing: 0.1 };

const materialFonts = configureFonts({
  config: {
    displaySmall: DISPLAY,
    headlineMedium: DISPLAY,
    headlineSmall: { ...DISPLAY, lineHeight: 36 },
    titleLarge: DISPLAY,
    titleMedium: { ...DISPLAY, fontSize: 17 },
    labelMedium: SMALL,
    labelSmall: SMALL,
    bodySmall: SMALL,
  },
});

const fonts = { ...materialFonts };
for (const variant of Object.keys(fonts) as Variant[]) {
  const { fontSize, lineHeight } = fonts[variant];
  if (fontSize)
    fonts[variant] = {
      ...fonts[variant],
      fontSize: textSize(fontSize),
      lineHeight: textSize(lineHeight),
    };
}

/** Built whole, because importing Paper's own themes would bundle every one of its components. */
export function buildTheme(palette: PaletteName, dark: boolean): AppTheme {
  return {
    dark,
    version: 3,
    isV3: true,
    roundness: 4,
    animation: { scale: 1 },
    colors: palettes[palette][dark ? "dark" : "light"],
    fonts,
  };
}

export const useAppTheme = useTheme<AppTheme>;
