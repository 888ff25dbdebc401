import type { Totals } from "../records/totals";

/** The total and breathing are rounded down, and listening is the rest, so that the two add up. */
export function minutesByKind({
  breathingSeconds,
  listeningSeconds,
}: Totals): Record<"total" | "breathing" | "listening", number> {
  const total = Math.floor((breathingSeconds + listeningSeconds) / 60);
  const breathing = Math.floor(breathingSeconds / 60);
  return { total, breathing, listening: total - breathing };
}
