import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { BreathLength } from "@/src/lib/breathing/pattern";
import {
  DEFAULT_BREATHING_SETTINGS,
  type BreathingSettings,
} from "@/src/lib/breathing/settings";

import { accountClosed } from "./accountSlice";

/** The open account's. A change shows at once, and a listener stores it. */
export const breathingSettingsSlice = createSlice({
  name: "breathingSettings",
  initialState: DEFAULT_BREATHING_SETTINGS,
  reducers: {
    breathingSettingsLoaded: (
      _state,
      { payload }: PayloadAction<Partial<BreathingSettings>>,
    ) => ({ ...DEFAULT_BREATHING_SETTINGS, ...payload }),
    breathingSettingsChanged(
      state,
      { payload }: PayloadAction<Partial<BreathingSettings>>,
    ) {
      Object.assign(state, payload);
      // In the background a session keeps time by its tones, so one switch needs the other.
      if (payload.whenLocked) state.tones = true;
      state.whenLocked &&= state.tones;
    },
    breathLengthChosen(
      state,
      { payload }: PayloadAction<{ ritualId: string; percent: BreathLength }>,
    ) {
      state.breathLengths[payload.ritualId] = payload.percent;
    },
    easeInChosen(
      state,
      { payload }: PayloadAction<{ ritualId: string; on: boolean }>,
    ) {
      state.easeIns[payload.ritualId] = payload.on;
    },
    lessonGiven(state) {
      state.lessonsLeft = Math.max(0, state.lessonsLeft - 1);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => DEFAULT_BREATHING_SETTINGS),
});

export const {
  breathingSettingsLoaded,
  breathingSettingsChanged,
  breathLengthChosen,
  easeInChosen,
  lessonGiven,
} = breathingSettingsSlice.actions;
