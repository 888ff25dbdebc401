import type { ReactNode } from "react";

import type { LivePhase } from "@/src/lib/breathing/pacing";

export interface MotionProps {
  /** With no phase, it settles at `to`. */
  phase: LivePhase | null;
  property: "scale" | "opacity";
  from: number;
  to: number;
  testID?: string;
  children: ReactNode;
}

export const SETTLE_MS = 900;
