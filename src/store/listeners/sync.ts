import { AppState } from "react-native";

import { watchConnection } from "@/src/services/connection";

import { accountOpened } from "../slices/accountSlice";
import { rowsLoaded } from "../slices/recordsSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import { refreshCatalogue } from "../thunks/catalogue";
import { recoverSessions } from "../thunks/checkpoints";
import type { Listen } from "../types";

/** Lets Home appear and take a tap before years of rows are read. */
const SETTLE_MS = 150;

/** Loads an opened account's rows, then syncs whenever the connection or the app comes back. */
export function listenForSync(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    async effect(_action, { delay, extra }) {
      const { dispatch, outbox, storage, closed } = extra.account;
      const appState = AppState.addEventListener(
        "change",
        (state) => state === "active" && dispatch(appReturned()),
      );
      closed.addEventListener("abort", () => appState.remove());
      await delay(SETTLE_MS);
      if (closed.aborted) return;

      const stopWatching = watchConnection((online) => {
        dispatch(connectionChanged(online));
        outbox.setOnline(online);
        if (online) void dispatch(refreshCatalogue());
      });
      closed.addEventListener("abort", stopWatching);

      await storage.load();
      if (closed.aborted) return;
      dispatch(rowsLoaded());
      await dispatch(recoverSessions());
    },
  });

  listen({
    actionCreator: appReturned,
    effect(_action, { dispatch, extra }) {
      void extra.account.outbox.syncNow();
      void dispatch(refreshCatalogue());
    },
  });
}
