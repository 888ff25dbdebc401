import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { messageOf } from "@/src/lib/errors";
import { deviceStorage } from "@/src/services/storage/deviceStorage";

import { bindThunksToAccount, contextFor } from "./account/accountGuard";
import { openStoredAccount } from "./account/lifecycle";
import { LISTENERS } from "./listeners";
import { SETTINGS_NOT_SAVED } from "./persisted";
import { createRootReducer } from "./rootReducer";
import { notify } from "./slices/statusSlice";
import type { AccountSlot, AppDispatch, Listen, RootState } from "./types";

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Makes the store, reads the device's settings into it, and opens the account that was signed in. */
export function launchStore(): AppStore {
  deviceStorage.open();
  const slot: AccountSlot = {
    open: null,
    closing: Promise.resolve(),
    get dispatch() {
      return store.dispatch;
    },
  };
  const context = contextFor(slot, () => slot.open);
  const listeners = createListenerMiddleware({
    extra: context,
    onError: (error) => store.dispatch(notify(messageOf(error))),
  });
  const store: AppStore = configureStore({
    reducer: createRootReducer(() =>
      store.dispatch(notify(SETTINGS_NOT_SAVED)),
    ),
    // The development checks would walk every record on every action, and journal text stays out of tools.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(bindThunksToAccount(slot), listeners.middleware),
    devTools: false,
  });
  for (const register of LISTENERS)
    register(listeners.startListening as Listen);

  const settingsRead = new Promise<void>((done) =>
    persistStore(store, null, done),
  );
  void store.dispatch(openStoredAccount(settingsRead));
  return store;
}
