import { isAnyOf } from "@reduxjs/toolkit";

import { whenCalm } from "@/src/services/backgroundWork";

import { accountOpened } from "../slices/accountSlice";
import { keptLoaded } from "../slices/keptSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import { loadKept } from "../thunks/kept";
import { refreshEntitlement } from "../thunks/premium";
import type { AppThunk, Listen } from "../types";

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
    effect: (_action, { dispatch }) => dispatch(loadKept()),
  });

  onChanceToRefresh(listen, refreshEntitlement);
}
