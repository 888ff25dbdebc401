import { combineReducers } from "@reduxjs/toolkit";

import { persisted } from "./persisted";
import { accountSlice } from "./slices/accountSlice";
import { breathingSettingsSlice } from "./slices/breathingSettingsSlice";
import { breathingSlice } from "./slices/breathingSlice";
import { catalogueSchema, catalogueSlice } from "./slices/catalogueSlice";
import {
  deviceSettingsMigrations,
  deviceSettingsSchema,
  deviceSettingsSlice,
} from "./slices/deviceSettingsSlice";
import { entitlementSlice } from "./slices/entitlementSlice";
import { healthSlice } from "./slices/healthSlice";
import { lastSoundSlice } from "./slices/lastSoundSlice";
import { lockSlice } from "./slices/lockSlice";
import { progressSlice } from "./slices/progressSlice";
import { recordsReducer } from "./slices/recordsSlice";
import { reminderSlice } from "./slices/reminderSlice";
import { soundSettingsSchema, soundsSlice } from "./slices/soundsSlice";
import { statusSlice } from "./slices/statusSlice";
import { unfinishedSlice } from "./slices/unfinishedSlice";

// The state's type is inferred from the slices, so it can't be written out here.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export function createRootReducer(onWriteFailed: () => void) {
  return combineReducers({
    account: accountSlice.reducer,
    status: statusSlice.reducer,
    records: recordsReducer,
    progress: progressSlice.reducer,
    breathing: breathingSlice.reducer,
    breathingSettings: breathingSettingsSlice.reducer,
    lock: lockSlice.reducer,
    unfinished: unfinishedSlice.reducer,
    entitlement: entitlementSlice.reducer,
    health: healthSlice.reducer,
    reminder: reminderSlice.reducer,
    lastSoundId: lastSoundSlice.reducer,
    sounds: persisted(
      soundsSlice.reducer,
      { key: "sounds", schema: soundSettingsSchema },
      onWriteFailed,
    ),
    deviceSettings: persisted(
      deviceSettingsSlice.reducer,
      {
        key: "preferences",
        schema: deviceSettingsSchema,
        migrations: deviceSettingsMigrations,
      },
      onWriteFailed,
    ),
    catalogue: persisted(
      catalogueSlice.reducer,
      { key: "catalogue", schema: catalogueSchema },
      onWriteFailed,
    ),
  });
}
