import { isAnyOf } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { PHASE_LABELS } from "@/src/constants/breathing";
import { CLOSING_MS } from "@/src/lib/breathing/pulses";
import { holdBackgroundWork } from "@/src/services/backgroundWork";
import { setAwake, setDim } from "@/src/services/breathing/screen";
import { tones } from "@/src/services/breathing/tones";
import { announce } from "@/src/ui/announce";

import { selectIsBreathing, selectPhase } from "../selectors/breathing";
import { accountClosing, accountOpened } from "../slices/accountSlice";
import { sessionBegun, sessionLeft } from "../slices/breathingSlice";
import { deviceSettingsChanged } from "../slices/deviceSettingsSlice";
import { leaveBreathing, pauseBreathing } from "../thunks/breathing";
import type { Listen } from "../types";

/** The device follows the session's state, so every way out restores it by the same path. */
export function listenForBreathing(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectIsBreathing(state) && !selectIsBreathing(before),
    async effect(_action, { dispatch, condition, getState }) {
      const release = holdBackgroundWork();
      const appState = AppState.addEventListener(
        "change",
        (state) => state !== "active" && dispatch(pauseBreathing("away")),
      );
      setAwake(true);
      await condition((_next, state) => !selectIsBreathing(state));
      appState.remove();
      // The closing pattern needs a lit screen and a free thread, like any other pulse.
      const { pace } = getState().breathing;
      if (pace?.status === "finished" && pace.completed)
        await condition(sessionLeft.match, CLOSING_MS);
      if (!selectIsBreathing(getState())) setAwake(false);
      release();
    },
  });

  listen({
    predicate: (_action, state, before) =>
      state.breathing.dimmed !== before.breathing.dimmed,
    effect: (_action, { getState }) => setDim(getState().breathing.dimmed),
  });

  listen({
    predicate: (_action, state, before) =>
      selectPhase(state) !== selectPhase(before),
    effect(_action, { getState }) {
      const phase = selectPhase(getState());
      if (phase) announce(PHASE_LABELS[phase.kind]);
    },
  });

  listen({
    matcher: isAnyOf(accountOpened, deviceSettingsChanged, sessionBegun),
    async effect(_action, { getState }) {
      if (!getState().deviceSettings.tones) return;
      await tones
        .preload()
        .catch(() =>
          Promise.reject(
            new Error("The tones couldn't be loaded. Check your connection."),
          ),
        );
    },
  });

  listen({
    actionCreator: accountClosing,
    effect: (_action, { dispatch }) => dispatch(leaveBreathing()),
  });
}
