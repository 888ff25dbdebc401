import { cycleMsOf, hasHolds, isHold, type Breath } from "./pattern";
import { inWholeMs, scaledBreath } from "./scale";

/** A step that would save less than this is only rounding. */
const SMALLEST_STEP_MS = 10;

/** One tap of Easier: no holds, or if there are none, a fifth shorter. Null at the limits. */
export function easierBreath(breath: Breath): Breath | null {
  const moving = breath.filter(({ kind }) => !isHold(kind));
  if (hasHolds(breath)) return inWholeMs(scaledBreath(moving, 1));
  const shorter = inWholeMs(scaledBreath(breath, 0.8));
  return cycleMsOf(breath) - cycleMsOf(shorter) >= SMALLEST_STEP_MS
    ? shorter
    : null;
}

/** A breath after that many taps of Easier. */
export function afterSteps(breath: Breath, steps: number): Breath {
  const easier = steps > 0 && easierBreath(breath);
  return easier ? afterSteps(easier, steps - 1) : breath;
}
