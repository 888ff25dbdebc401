import { combineReducers } from "@reduxjs/toolkit";

import { accountSlice } from "./slices/accountSlice";
import { breathingSlice } from "./slices/breathingSlice";
import { keptSlice } from "./slices/keptSlice";
import { lockSlice } from "./slices/lockSlice";
import { catalogueSchema, catalogueSlice } from "./slices/catalogueSlice";
import { preferencesSchema, preferencesSlice } from "./slices/preferencesSlice";
import { progressSlice } from "./slices/progressSlice";
import { recordsReducer } from "./slices/recordsSlice";
import { soundSettingsSchema, soundsSlice } from "./slices/soundsSlice";
import { statusSlice } from "./slices/statusSlice";
import { persisted } from "./persisted";

// The state's type is inferred from the slices, so it can't be written out here.
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export function createRootReducer(onWriteFailed: () => void) {
  return combineReducers({
    account: accountSlice.reducer,
    status: statusSlice.reducer,
    records: recordsReducer,
    progress: progressSlice.reducer,
    breathing: breathingSlice.reducer,
    lock: lockSlice.reducer,
    kept: keptSlice.reducer,
    sounds: persisted(
      soundsSlice.reducer,
      { key: "sounds", schema: soundSettingsSchema },
      onWriteFailed,
    ),
    preferences: persisted(
      preferencesSlice.reducer,
      { key: "preferences", schema: preferencesSchema },
      onWriteFailed,
    ),
    catalogue: persisted(
      catalogueSlice.reducer,
      { key: "catalogue", schema: catalogueSchema },
      onWriteFailed,
    ),
  });
}
