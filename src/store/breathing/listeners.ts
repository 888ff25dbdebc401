import { isAnyOf } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { PHASE_LABELS } from "@/src/constants/breathing";
import { spokenLength } from "@/src/lib/breathing/teaching";
import { removeOldGuides } from "@/src/services/breathing/toneFolder";
import { setDim } from "@/src/services/breathing/dim";
import { announce } from "@/src/ui/announce";

import { selectIsBreathing, selectPhase } from "./selectors";
import { accountClosing, accountOpened } from "../slices/accountSlice";
import {
  dimChanged,
  paced,
  sessionBegun,
  sessionLeft,
  viewChanged,
} from "../slices/breathingSlice";
import { leaveBreathing } from "./session";
import { resumeSuspendedSound, suspendSound } from "../sounds/thunks";
import type { Listen } from "../types";

/** The device follows the session's state, so every way out restores it by the same path. */
export function listenForBreathing(listen: Listen): void {
  listen({
    actionCreator: sessionBegun,
    async effect(_action, { dispatch, take }) {
      const appState = AppState.addEventListener("change", (state) =>
        dispatch(viewChanged(state === "active")),
      );
      await take(isAnyOf(sessionBegun, sessionLeft));
      appState.remove();
    },
  });

  // The seconds weren't shown meanwhile.
  listen({
    matcher: isAnyOf(dimChanged, viewChanged),
    effect(_action, { dispatch, extra }) {
      const session = extra.current?.breathing;
      if (session) dispatch(paced(session.latest));
    },
  });

  // Once the app has been left, only breathing lowers the brightness again: a black page must be readable by day.
  let lowered = false;
  listen({
    predicate: (_action, state, before) =>
      (lowered || state.breathing.dimmed) && state !== before,
    effect(_action, { getState }) {
      const { breathing, lock } = getState();
      const showsBlack = breathing.dimmed && breathing.inView && !lock.locked;
      const lower = showsBlack && (lowered || selectIsBreathing(getState()));
      if (lower !== lowered) setDim((lowered = lower));
    },
  });

  listen({
    predicate: (_action, state, before) =>
      selectPhase(state)?.startMs !== selectPhase(before)?.startMs,
    effect(_action, { getState }) {
      const state = getState();
      const phase = selectPhase(state);
      if (
        phase &&
        state.breathingSettings.announcePhases &&
        state.breathing.inView
      )
        announce(PHASE_LABELS[phase.kind] + spokenLength(phase));
    },
  });

  // The lock screen shows only the guide, so its pause is for the sound as well.
  listen({
    predicate: (_action, state, before) =>
      selectIsBreathing(state) !== selectIsBreathing(before),
    effect(_action, { dispatch, getState, getOriginalState }) {
      const { pace } = getState().breathing;
      if (pace?.status === "paused" && pace.cause === "outside")
        dispatch(suspendSound());
      else if (getOriginalState().breathing.pace?.status === "paused")
        dispatch(resumeSuspendedSound());
    },
  });

  listen({ actionCreator: accountOpened, effect: removeOldGuides });

  listen({
    actionCreator: accountClosing,
    effect: (_action, { dispatch }) => dispatch(leaveBreathing()),
  });
}
