export const HAPTIC_STRENGTHS = ["light", "medium", "strong"] as const;
export type HapticStrength = (typeof HAPTIC_STRENGTHS)[number];

/** Android plays "soft" as it does "light". */
export type Impact = "soft" | "light" | "medium" | "heavy";

/** Softest first. Each setting has at least two, so that its trains still rise and fall. */
const IMPACTS: Record<HapticStrength, Impact[]> = {
  light: ["light", "medium"],
  medium: ["light", "medium", "heavy"],
  strong: ["medium", "heavy"],
};

/** The impact for a pulse whose `level` runs from 0 (empty lungs) to 1 (full). A tick's is below 0, and a step softer. */
export function impactFor(level: number, strength: HapticStrength): Impact {
  if (level < 0) return strength === "strong" ? "light" : "soft";
  const impacts = IMPACTS[strength];
  return impacts[
    Math.min(Math.floor(level * impacts.length), impacts.length - 1)
  ]!;
}
