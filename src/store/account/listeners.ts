import { isAnyOf } from "@reduxjs/toolkit";

import { removeLeftoverArchives } from "@/src/services/account/leftovers";
import { watchConnection } from "@/src/services/device/connection";
import { removeSharedFiles } from "@/src/services/device/shareFile";
import { onReturn } from "@/src/services/device/presence";

import { accountClosed, accountOpened } from "../slices/accountSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import { reviewClosedAccounts } from "./closedAccounts";
import { loadDocuments } from "../documents";
import type { Listen } from "../types";

/** Looks after the accounts that are closed, and finishes what a stopped app left undone. */
export function listenForAccount(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    effect: async (_action, { dispatch }) =>
      void (await dispatch(loadDocuments())),
  });

  listen({
    actionCreator: accountClosed,
    async effect(_action, { dispatch, take }) {
      const review = (): void => void dispatch(reviewClosedAccounts());
      const stopWatching = watchConnection((online) => online && review());
      const unwatchPresence = onReturn(review);
      await take(accountOpened.match);
      stopWatching();
      unwatchPresence();
    },
  });

  listen({
    matcher: isAnyOf(connectionChanged, appReturned),
    async effect(_action, { dispatch, getState }) {
      if (getState().status.online) await dispatch(reviewClosedAccounts());
    },
  });

  listen({
    predicate: (_action, state, before) =>
      before.account.status === "opening" && state.account.status !== "opening",
    async effect() {
      removeSharedFiles();
      await removeLeftoverArchives();
    },
  });
}
