export const HAPTIC_STRENGTHS = ["light", "medium", "strong"] as const;
export type HapticStrength = (typeof HAPTIC_STRENGTHS)[number];

/** The three impacts that differ on Android. */
export type Impact = "light" | "medium" | "heavy";

/** Softest first. Each setting has at least two, so that its trains still rise and fall. */
const IMPACTS: Record<HapticStrength, Impact[]> = {
  light: ["light", "medium"],
  medium: ["light", "medium", "heavy"],
  strong: ["medium", "heavy"],
};

/** The impact for a pulse whose `level` runs from 0 (empty lungs) to 1 (full). */
export function impactFor(level: number, strength: HapticStrength): Impact {
  const impacts = IMPACTS[strength];
  return impacts[
    Math.min(Math.floor(level * impacts.length), impacts.length - 1)
  ]!;
}
