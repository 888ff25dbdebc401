import { isAnyOf } from "@reduxjs/toolkit";

import { whenNotPacing } from "@/src/services/backgroundWork";

import { appReturned, connectionChanged } from "./slices/statusSlice";
import type { AppThunk, Listen } from "./types";

/** Runs `refresh` whenever the server may have news of a document: at launch, on a new connection and on return. */
export function onChanceToRefresh(
  listen: Listen,
  document: "entitlement" | "reminder",
  refresh: () => AppThunk<Promise<unknown>>,
): void {
  listen({
    matcher: isAnyOf(connectionChanged, appReturned),
    async effect(_action, { dispatch, getState, condition }) {
      if (!getState()[document].loaded)
        await condition((_action, state) => state[document].loaded);
      await whenNotPacing();
      const { status, account } = getState();
      // What the device has kept serves until the next chance.
      if (status.online && account.user)
        await dispatch(refresh()).catch(() => undefined);
    },
  });
}
