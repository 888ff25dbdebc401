import type { ReactNode } from "react";

import type { LivePhase } from "@/src/lib/breathing/pacer";

export interface BreathingProps {
  /** With no phase, it settles at empty lungs. */
  phase: LivePhase | null;
  reducedMotion: boolean;
  children: ReactNode;
}

/** At empty lungs. Both are 1 at full lungs. */
export const EMPTY = { scale: 0.62, opacity: 0.25 };
export const SETTLE_MS = 900;
