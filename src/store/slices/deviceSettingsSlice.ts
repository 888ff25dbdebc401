import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { MigrationManifest } from "redux-persist";
import * as z from "zod/mini";

import {
  basicSettingsSchema,
  DEFAULT_BREATHING_SETTINGS,
} from "@/src/lib/breathing/settings";
import { PALETTE_NAMES } from "@/src/ui/styles/seeds";

/** What stays with the device, whoever is signed in. */
export const deviceSettingsSchema = z.object({
  themeMode: z.enum(["light", "dark", "auto"]),
  palette: z.enum(PALETTE_NAMES),
  /** Whether a closing screen has asked if this device's pulses can be felt. */
  askedAboutPulses: z.boolean(),
  /** Version 1 stored these for the device. They wait here until an account has taken them. */
  unclaimedBreathing: z.nullable(basicSettingsSchema),
});

export const deviceSettingsMigrations: MigrationManifest = {
  2: (stored) =>
    stored && {
      ...stored,
      askedAboutPulses: false,
      unclaimedBreathing: { ...DEFAULT_BREATHING_SETTINGS, ...stored },
    },
};

export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const initialState: DeviceSettings = {
  themeMode: "auto",
  palette: "Tide",
  askedAboutPulses: false,
  unclaimedBreathing: null,
};

export const deviceSettingsSlice = createSlice({
  name: "deviceSettings",
  initialState,
  reducers: {
    deviceSettingsChanged: (
      state,
      { payload }: PayloadAction<Partial<DeviceSettings>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { deviceSettingsChanged } = deviceSettingsSlice.actions;
