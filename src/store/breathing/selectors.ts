import { createSelector } from "@reduxjs/toolkit";

import { courseAfter, type Change } from "@/src/lib/breathing/change";
import { DEFAULT_RITUAL } from "@/src/lib/breathing/defaultRitual";
import { MY_PACE } from "@/src/lib/breathing/myPace";
import {
  isUnderWay,
  isWorthSaving,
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

/** The ritual of that id, or the default if it is gated or gone. */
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

export function selectEaseIn(state: RootState, ritualId: string): boolean {
  const { easeIns, easeIn } = state.breathingSettings;
  return Object.hasOwn(easeIns, ritualId) ? easeIns[ritualId]! : easeIn;
}

/** The premium ritual that Reset played until the subscription ended, if Home hasn't yet said so. */
export function selectLapsedReset(
  state: RootState,
  hasPremium: boolean,
): Ritual | null {
  const { resetRitualId, toldOfLapse } = state.breathingSettings;
  const entitlement = state.entitlement.value;
  if (hasPremium || !entitlement || entitlement.expiresAt === toldOfLapse)
    return null;
  const ritual = selectPlayable(state, resetRitualId, true);
  return ritual.premium ? ritual : null;
}

/** True while a session is counting in or pacing. */
export function selectIsBreathing(state: RootState): boolean {
  return isUnderWay(state.breathing.pacing);
}

export function selectPhase(state: RootState): LivePhase | null {
  return phaseOf(state.breathing.pacing);
}

/** True until a session is 5 s past its count-in. It is exact once paused, and up to a second behind until then. */
export function selectNothingToSave(state: RootState): boolean {
  return !isWorthSaving(state.breathing.pacing);
}

const selectCan = (change: Change): ((state: RootState) => boolean) =>
  createSelector(
    [(state: RootState) => state.breathing.setup?.plan],
    (plan) => plan !== undefined && courseAfter(plan, change) !== null,
  );

export const selectCanEase = selectCan("easier");
export const selectCanDeepen = selectCan("deeper");
export const selectCanAddMinute = selectCan("addMinute");
