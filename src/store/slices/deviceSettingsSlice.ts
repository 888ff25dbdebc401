import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import { BREATH_LENGTHS, type BreathLength } from "@/src/lib/breathing/pattern";
import { isValidMinutes } from "@/src/lib/breathing/plan";
import { HAPTIC_STRENGTHS } from "@/src/lib/breathing/strength";
import { PALETTE_NAMES } from "@/src/ui/styles/seeds";

export const deviceSettingsSchema = z.object({
  themeMode: z.enum(["light", "dark", "auto"]),
  palette: z.enum(PALETTE_NAMES),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  tones: z.boolean(),
  ritualId: z.nullable(z.string()),
  minutes: z.int().check(z.refine(isValidMinutes)),
  /** By ritual id. */
  breathLengths: z.record(z.string(), z.literal(BREATH_LENGTHS)),
});

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const initialState: DeviceSettings = {
  themeMode: "auto",
  palette: "Tide",
  hapticStrength: "medium",
  tones: false,
  ritualId: null,
  minutes: 3,
  breathLengths: {},
};

export const deviceSettingsSlice = createSlice({
  name: "deviceSettings",
  initialState,
  reducers: {
    breathLengthChosen(
      state,
      { payload }: PayloadAction<{ ritualId: string; percent: BreathLength }>,
    ) {
      state.breathLengths[payload.ritualId] = payload.percent;
    },
    deviceSettingsChanged: (
      state,
      { payload }: PayloadAction<Partial<DeviceSettings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { breathLengthChosen, deviceSettingsChanged } =
  deviceSettingsSlice.actions;
