import { accountSlice } from "./slices/accountSlice";
import { breathingSlice } from "./slices/breathingSlice";
import { lockSlice } from "./slices/lockSlice";
import { catalogueSchema, catalogueSlice } from "./slices/catalogueSlice";
import { preferencesSchema, preferencesSlice } from "./slices/preferencesSlice";
import { progressSlice } from "./slices/progressSlice";
import { recordsReducer } from "./slices/recordsSlice";
import { statusSlice } from "./slices/statusSlice";
import { persisted } from "./persisted";
import { combineReducers } from "@reduxjs/toolkit";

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
