import { isAnyOf } from "@reduxjs/toolkit";

import { PHASE_LABELS } from "@/src/constants/breathing";
import { spokenLength } from "@/src/lib/breathing/teaching";
import { setDim } from "@/src/services/breathing/dim";
import { removeOldToneFiles } from "@/src/services/breathing/toneFolder";
import { watchPresence } from "@/src/services/device/presence";
import { announce } from "@/src/ui/announce";

import { selectIsBreathing, selectPhase } from "./selectors";
import { leaveBreathing } from "./session";
import { accountClosing, accountOpened } from "../slices/accountSlice";
import {
  dimChanged,
  pacingChanged,
  sessionBegun,
  sessionLeft,
  viewChanged,
} from "../slices/breathingSlice";
import type { Listen } from "../types";

/** The device follows the session's state, so every way out restores it by the same path. */
export function listenForBreathing(listen: Listen): void {
  listen({
    actionCreator: sessionBegun,
    async effect(_action, { dispatch, take }) {
      const unwatchPresence = watchPresence((presence) =>
        dispatch(viewChanged(presence === "inView")),
      );
      await take(isAnyOf(sessionBegun, sessionLeft));
      unwatchPresence();
    },
  });

  // The store isn't told each second while the screen is dimmed or out of view, so it catches up here.
  listen({
    matcher: isAnyOf(dimChanged, viewChanged),
    effect(_action, { dispatch, extra }) {
      const session = extra.current?.breathing;
      if (session) dispatch(pacingChanged(session.latest));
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

  listen({ actionCreator: accountOpened, effect: removeOldToneFiles });

  listen({
    actionCreator: accountClosing,
    effect: (_action, { dispatch }) => dispatch(leaveBreathing()),
  });
}
