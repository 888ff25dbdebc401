import { isAnyOf } from "@reduxjs/toolkit";

import { whenNotPacing } from "@/src/services/backgroundWork";

import { accountOpened } from "../slices/accountSlice";
import { accountValuesLoaded } from "../slices/accountValuesSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import { loadAccountValues } from "../account/accountValues";
import { refreshEntitlement } from "./thunks";
import type { AppThunk, Listen } from "../types";

/** Runs `refresh` whenever the server may have news: at launch, on a new connection and on return. */
export function onChanceToRefresh(
  listen: Listen,
  refresh: () => AppThunk<Promise<unknown>>,
): void {
  listen({
    matcher: isAnyOf(connectionChanged, appReturned),
    async effect(_action, { dispatch, getState, condition }) {
      if (!getState().accountValues.loaded)
        await condition(accountValuesLoaded.match);
      await whenNotPacing();
      const { status, account } = getState();
      // What the device has kept serves until the next chance.
      if (status.online && account.user)
        await dispatch(refresh()).catch(() => undefined);
    },
  });
}

export function listenForAccountValues(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    effect: (_action, { dispatch }) => dispatch(loadAccountValues()),
  });

  onChanceToRefresh(listen, refreshEntitlement);
}
