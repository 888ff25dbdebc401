import { cycleMsOf, type Breath } from "./pattern";
import { blend, inWholeMs, scaledBreath } from "./scale";

const LONGEST_MS = 5 * 60_000;

/**
 * The shorter breaths that come before the chosen one. They begin at half of it, or as near to that as
 * the limits allow, and lengthen in equal steps for as long as fits in a third of the session.
 */
export function easingBreaths(chosen: Breath, sessionMs: number): Breath[] {
  const first = scaledBreath(chosen, 0.5);
  const [firstMs, chosenMs] = [cycleMsOf(first), cycleMsOf(chosen)];
  if (chosenMs - firstMs < 1) return [];

  const inSteps = (count: number): Breath[] =>
    Array.from({ length: count }, (_, step) =>
      inWholeMs(blend(first, chosen, step / count)),
    );

  // Before rounding, `count` such breaths last (count × (chosen + first) − (chosen − first)) / 2.
  const roomMs = Math.min(sessionMs / 3, LONGEST_MS);
  const count = Math.floor(
    (2 * roomMs + chosenMs - firstMs) / (chosenMs + firstMs),
  );
  const fits = cycleMsOf(inSteps(count).flat()) <= roomMs;
  return inSteps(Math.max(1, fits ? count : count - 1));
}
