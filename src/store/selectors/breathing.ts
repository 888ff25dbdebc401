import { createSelector } from "@reduxjs/toolkit";

import { DEFAULT_RITUAL } from "@/src/lib/breathing/defaultRitual";
import type { LivePhase } from "@/src/lib/breathing/pacer";
import { isValidPattern, type BreathLength } from "@/src/lib/breathing/pattern";
import type { Ritual } from "@/src/lib/schemas/catalogue";

import { isUnderWay } from "../slices/breathingSlice";
import type { RootState } from "../types";

/** The catalogue's rituals in order. The default is always among them, and always free. */
export const selectRituals = createSelector(
  [(state: RootState) => state.catalogue.rituals],
  (rituals) => {
    const edited = rituals.find(({ id }) => id === DEFAULT_RITUAL.id);
    return [
      { ...(edited ?? DEFAULT_RITUAL), premium: false },
      ...rituals.filter((ritual) => ritual !== edited),
    ].sort((a, b) => a.order - b.order);
  },
);

export function selectDefaultRitual(state: RootState): Ritual {
  return (
    selectRituals(state).find(({ id }) => id === DEFAULT_RITUAL.id) ??
    DEFAULT_RITUAL
  );
}

/** A remembered step that an edited ritual no longer allows is passed over. */
export function selectBreathLength(
  state: RootState,
  ritual: Ritual,
): BreathLength {
  const percent = state.deviceSettings.breathLengths[ritual.id] ?? 100;
  return isValidPattern(ritual, percent) ? percent : 100;
}

/** True while a session is counting in or pacing. */
export function selectIsBreathing(state: RootState): boolean {
  return isUnderWay(state.breathing.pace);
}

export function selectPhase({
  breathing: { pace },
}: RootState): LivePhase | null {
  return pace?.status === "running" ? pace.phase : null;
}
