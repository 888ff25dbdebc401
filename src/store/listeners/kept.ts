import { createAction, isAnyOf } from "@reduxjs/toolkit";
import { AppState } from "react-native";

import { whenCalm } from "@/src/services/backgroundWork";

import { accountOpened } from "../slices/accountSlice";
import { keptLoaded } from "../slices/keptSlice";
import { connectionChanged } from "../slices/statusSlice";
import { loadKept } from "../thunks/kept";
import { refreshEntitlement } from "../thunks/premium";
import type { AppThunk, Listen } from "../types";

/** The app came back to the front, with an account open. */
export const appReturned = createAction("app/returned");

/** Runs `refresh` whenever the server may have news: at launch, on a new connection and on return. */
export function onChanceToRefresh(
  listen: Listen,
  refresh: () => AppThunk<Promise<unknown>>,
): void {
  listen({
    matcher: isAnyOf(connectionChanged, appReturned),
    async effect(_action, { dispatch, getState, condition }) {
      if (!getState().kept.loaded) await condition(keptLoaded.match);
      await whenCalm();
      const { status, account } = getState();
      // What the device has kept serves until the next chance.
      if (status.online && account.user)
        await dispatch(refresh()).catch(() => undefined);
    },
  });
}

export function listenForKept(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    async effect(_action, { dispatch, extra }) {
      const appState = AppState.addEventListener(
        "change",
        (state) => state === "active" && dispatch(appReturned()),
      );
      extra.account.closed.addEventListener("abort", () => appState.remove());
      await dispatch(loadKept());
    },
  });

  onChanceToRefresh(listen, refreshEntitlement);
}
