import { createSelector } from "@reduxjs/toolkit";

import { DEFAULT_RITUAL } from "@/src/lib/breathing/defaultRitual";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import {
  isUnderWay,
  phaseOf,
  type LivePhase,
} from "@/src/lib/breathing/pacing";
import { isValidPattern, type BreathLength } from "@/src/lib/breathing/pattern";
import type { Ritual } from "@/src/lib/schemas/catalogue";

import type { RootState } from "../types";

/** The catalogue's version if it has one. It is always free. */
const selectDefaultRitual = createSelector(
  [(state: RootState) => state.catalogue.rituals],
  (rituals) => ({
    ...(rituals.find(({ id }) => id === DEFAULT_RITUAL.id) ?? DEFAULT_RITUAL),
    premium: false,
  }),
);

/** The catalogue's rituals in order, with the default always among them, and then My pace. */
export const selectRituals = createSelector(
  [
    selectDefaultRitual,
    (state: RootState) => state.catalogue.rituals,
    (state: RootState) => state.breathingSettings.myPace,
  ],
  (standard, rituals, myPace): Ritual[] => [
    ...[
      standard,
      ...rituals.filter(({ id }) => id !== standard.id && id !== MY_PACE.id),
    ].sort((a, b) => a.order - b.order),
    { ...MY_PACE, ...myPace, order: 0 },
  ],
);

/** The ritual of that id, or the default if it is locked or gone. */
export function selectPlayable(
  state: RootState,
  id: string | null,
  hasPremium: boolean,
): Ritual {
  return (
    selectRituals(state).find(
      (ritual) => ritual.id === id && (hasPremium || !ritual.premium),
    ) ?? selectDefaultRitual(state)
  );
}

/** A remembered step that an edited ritual no longer allows is passed over. */
export function selectBreathLength(
  state: RootState,
  ritual: Ritual,
): BreathLength {
  const percent = state.breathingSettings.breathLengths[ritual.id] ?? 100;
  return isValidPattern(ritual, percent) ? percent : 100;
}

/** True while a session is counting in or pacing. */
export function selectIsBreathing(state: RootState): boolean {
  return isUnderWay(state.breathing.pacing);
}

export function selectPhase(state: RootState): LivePhase | null {
  return phaseOf(state.breathing.pacing);
}
