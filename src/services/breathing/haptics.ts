import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Impact } from "@/src/lib/breathing/strength";

const STYLES: Record<Impact, ImpactFeedbackStyle> = {
  soft: ImpactFeedbackStyle.Soft,
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

/** A motor that fails must not stop the circle, so its errors go no further. */
export function playImpact(impact: Impact): void {
  impactAsync(STYLES[impact]).catch(() => undefined);
}
