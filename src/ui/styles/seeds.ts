export const PALETTE_NAMES = ["Tide", "Moss", "Dusk", "Clay"] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

/** `npm run assets` grows palettes.json from these. */
export const SEEDS: Record<PaletteName, string> = {
  Tide: "#2F7774",
  Moss: "#64783F",
  Dusk: "#62659E",
  Clay: "#A8664B",
};
