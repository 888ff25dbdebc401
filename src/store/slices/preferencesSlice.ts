import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import { BREATH_LENGTHS } from "@/src/lib/breathing/pattern";
import { HAPTIC_STRENGTHS } from "@/src/lib/breathing/strength";
import { PALETTE_NAMES } from "@/src/ui/styles/seeds";

export const preferencesSchema = z.object({
  themeMode: z.enum(["light", "dark", "auto"]),
  palette: z.enum(PALETTE_NAMES),
  hapticStrength: z.enum(HAPTIC_STRENGTHS),
  tones: z.boolean(),
  ritualId: z.nullable(z.string()),
  minutes: z.int(),
  /** By ritual id. */
  breathLengths: z.record(z.string(), z.literal(BREATH_LENGTHS)),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const initialState: Preferences = {
  themeMode: "auto",
  palette: "Tide",
  hapticStrength: "medium",
  tones: false,
  ritualId: null,
  minutes: 3,
  breathLengths: {},
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
