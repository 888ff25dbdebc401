import { isAnyOf } from "@reduxjs/toolkit";

import { removeLeftoverArchives } from "@/src/services/account/leftovers";
import { watchConnection } from "@/src/services/device/connection";
import { isAway, onReturn } from "@/src/services/device/presence";
import { removeSharedFiles } from "@/src/services/device/shareFile";

import { reviewClosedAccounts } from "./closedAccounts";
import { checkSignIn } from "./signIn";
import { loadDocuments } from "../documents";
import { accountClosed, accountOpened } from "../slices/accountSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import type { Listen, RootState } from "../types";

/** With the 15 s that a call may take, a sign-out is learned of within a minute. */
const CHECK_SIGN_IN_EVERY_MS = 45_000;

/** A paused session counts too: a sign-out would end it. */
const isInSession = ({ breathing }: RootState): boolean =>
  breathing.setup !== null && breathing.pacing?.status !== "finished";

/** Watches the open account's sign-in, looks after the closed accounts, and removes files that a stopped app left. */
export function listenForAccount(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    effect: async (_action, { dispatch }) =>
      void (await dispatch(loadDocuments())),
  });

  // An idle app makes no other call, so it would never hear that it was signed out from another device.
  listen({
    actionCreator: accountOpened,
    effect(_action, { extra }) {
      const { dispatch, getState, closed } = extra.account;
      const timer = setInterval(() => {
        if (getState().status.online && !isAway() && !isInSession(getState()))
          dispatch(checkSignIn()).catch(() => undefined);
      }, CHECK_SIGN_IN_EVERY_MS);
      closed.addEventListener("abort", () => clearInterval(timer));
    },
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
