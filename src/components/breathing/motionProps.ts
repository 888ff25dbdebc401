import type { ReactNode } from "react";

import type { LivePhase } from "@/src/lib/breathing/pacing";

export interface MotionProps {
  /** With no phase, it settles at `to`. */
  phase: LivePhase | null;
  property: "scale" | "scaleX" | "opacity";
  from: number;
  to: number;
  /** Moves at one speed, and not as a breath does. */
  linear?: boolean;
  testID?: string;
  children: ReactNode;
}

export const SETTLE_MS = 900;
