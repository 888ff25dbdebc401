import { AppState } from "react-native";

import { watchConnection } from "@/src/services/connection";

import { accountOpened } from "../slices/accountSlice";
import { rowsLoaded } from "../slices/recordsSlice";
import { connectionChanged } from "../slices/statusSlice";
import { refreshCatalogue } from "../thunks/catalogue";
import { recoverSessions } from "../thunks/checkpoints";
import type { Listen } from "../types";

/** Lets Home appear and take a tap before years of rows are read. */
const SETTLE_MS = 150;

/** Loads an opened account's rows, then syncs whenever the connection or the app comes back. */
export function listenForSync(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    async effect(_action, { dispatch, delay, extra }) {
      const { outbox, storage, closed } = extra.account;
      await delay(SETTLE_MS);
      if (closed.aborted) return;

      const stopWatching = watchConnection((online) => {
        dispatch(connectionChanged(online));
        outbox.setOnline(online);
        if (online) void dispatch(refreshCatalogue());
      });
      const appState = AppState.addEventListener("change", (state) => {
        if (state !== "active") return;
        void outbox.syncNow();
        void dispatch(refreshCatalogue());
      });
      closed.addEventListener("abort", () => {
        stopWatching();
        appState.remove();
      });

      await storage.load();
      if (closed.aborted) return;
      dispatch(rowsLoaded());
      await dispatch(recoverSessions());
    },
  });
}
