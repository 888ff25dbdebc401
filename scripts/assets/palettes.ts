import {
  argbFromHex,
  Hct,
  hexFromArgb,
  TonalPalette,
} from "@material/material-color-utilities";

import { PALETTE_NAMES, SEEDS } from "../../src/ui/styles/seeds";

/** Light grounds are a warm cream whatever the seed. Dark ones take a little of its hue. */
const CREAM_HUE = 85;

function scheme(seed: string, dark: boolean): object {
  const { hue } = Hct.fromInt(argbFromHex(seed));
  const tones =
    (paletteHue: number, chroma: number) =>
    (light: number, night: number): string =>
      hexFromArgb(
        TonalPalette.fromHueAndChroma(paletteHue, chroma).tone(
          dark ? night : light,
        ),
      );
  const family = (
    name: string,
    tone: ReturnType<typeof tones>,
    soft = tone,
  ): object => {
    const on = `on${name[0]!.toUpperCase()}${name.slice(1)}`;
    return {
      [name]: tone(35, 80),
      [on]: tone(100, 16),
      [`${name}Container`]: soft(86, 28),
      [`${on}Container`]: tone(14, 92),
    };
  };
  const primary = tones(hue, 30);
  const ground = dark ? tones(hue, 5) : tones(CREAM_HUE, 6);
  const ink = tones(hue, 7);

  return {
    ...family("primary", primary, tones(hue, 22)),
    ...family("secondary", tones(hue, 14)),
    ...family("tertiary", tones(hue + 60, 20)),
    ...family("error", tones(25, 56), tones(25, 24)),
    // Anything large in the accent. By night it is dark, and its edge gives the contrast.
    shape: primary(35, 20),
    onShape: primary(100, 86),
    shapeEdge: primary(35, 62),
    halo: tones(hue, 20)(55, 13),
    background: ground(97, 6),
    onBackground: ink(12, 91),
    surface: ground(97, 6),
    onSurface: ink(12, 91),
    surfaceVariant: ground(89, 24),
    onSurfaceVariant: ink(33, 77),
    outline: ink(52, 58),
    outlineVariant: ground(82, 30),
    // Material's are light by night, where a notice would glare.
    inverseSurface: ink(20, 26),
    inverseOnSurface: ink(95, 91),
    inversePrimary: primary(80, 80),
    surfaceDisabled: ground(87, 20),
    onSurfaceDisabled: ink(58, 50),
    shadow: "#000000",
    scrim: "#000000",
    backdrop: "rgba(0, 0, 0, 0.5)",
    elevation: {
      level0: "transparent",
      level1: ground(95, 10),
      level2: ground(93.5, 12),
      level3: ground(95, 16),
      level4: ground(92, 18),
      level5: ground(90, 20),
    },
  };
}

export function generatePalettes(): object {
  return Object.fromEntries(
    PALETTE_NAMES.map((name) => [
      name,
      { light: scheme(SEEDS[name], false), dark: scheme(SEEDS[name], true) },
    ]),
  );
}
