import { watchConnection } from "@/src/services/device/connection";
import { onReturn } from "@/src/services/device/presence";
import type { SyncEvents } from "@/src/services/records/link";

import { recoverSessions } from "./checkpoints";
import { CONFLICT_NOTICES } from "./notices";
import { showOverview, showRecentRecords } from "./recentRecords";
import { refreshCatalogue } from "../catalogue/thunks";
import { accountOpened } from "../slices/accountSlice";
import {
  firstFetchChanged,
  rowsChanged,
  rowsLoaded,
} from "../slices/recordsSlice";
import {
  appReturned,
  connectionChanged,
  notify,
  recordsPassedOverChanged,
  syncRefusalChanged,
} from "../slices/statusSlice";
import type { AppDispatch, Listen } from "../types";

/** Lets Home appear and take a tap before years of rows are read. */
const SETTLE_MS = 150;

function eventsFor(dispatch: AppDispatch): SyncEvents {
  let toldOfPassedOver = false;
  return {
    fetching: (state) => dispatch(firstFetchChanged(state)),
    conflict: (outcome) => dispatch(notify(CONFLICT_NOTICES[outcome])),
    refused: (message) => dispatch(syncRefusalChanged(message)),
    passedOver() {
      if (!toldOfPassedOver) dispatch(recordsPassedOverChanged(true));
      toldOfPassedOver = true;
    },
  };
}

/** Loads an opened account's rows, then syncs whenever the connection or the app comes back. */
export function listenForSync(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    async effect(_action, { delay, extra }) {
      const { dispatch, outbox, storage, closed } = extra.account;
      const unwatchPresence = onReturn(() => dispatch(appReturned()));
      closed.addEventListener("abort", unwatchPresence);
      outbox.reportTo(eventsFor(dispatch));
      await Promise.all([dispatch(showRecentRecords()), delay(SETTLE_MS)]);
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
    predicate: (action, { records }) =>
      rowsChanged.match(action) && !records.loaded && records.overview !== null,
    effect: (_action, { dispatch }) => dispatch(showOverview()),
  });

  listen({
    actionCreator: appReturned,
    effect(_action, { dispatch, extra }) {
      void extra.account.outbox.syncNow();
      void dispatch(refreshCatalogue());
    },
  });
}
