import { isAnyOf } from "@reduxjs/toolkit";

import { openTabChannel } from "@/src/services/storage/otherTabs";

import { accountOpened } from "../slices/accountSlice";
import { rowsChanged, rowsLoaded } from "../slices/recordsSlice";
import { appReturned, connectionChanged } from "../slices/statusSlice";
import { unfinishedChanged } from "../slices/unfinishedSlice";
import type { Listen } from "../types";
import {
  finishDrafts,
  recoverRecordings,
  showUnfinished,
} from "./finishDrafts";
import { selectDraftHidesNewerVersion } from "./selectors";

/** Lets Home appear first. */
const SETTLE_MS = 150;

// A browser fetches its encoder, so a new connection is a new chance for a recording.
const isChanceToFinish = isAnyOf(rowsLoaded, connectionChanged, appReturned);

/** Keeps the store's view of unfinished work true in every tab, and finishes what can be finished. */
export function listenForJournal(listen: Listen): void {
  listen({
    actionCreator: accountOpened,
    async effect(_action, { delay, extra }) {
      const { dispatch, storage, closed, userId } = extra.account;
      const tabs = openTabChannel<null>(
        `unfinished-${userId}`,
        () => void dispatch(showUnfinished()),
      );
      closed.addEventListener("abort", tabs.close);
      storage.unfinished.onChange = (work, written) => {
        dispatch(unfinishedChanged(work));
        if (written) tabs.tell(null);
      };

      await delay(SETTLE_MS);
      if (closed.aborted) return;
      await dispatch(showUnfinished());
      await dispatch(recoverRecordings());
    },
  });

  listen({
    predicate: (action, state) =>
      state.records.loaded &&
      (isChanceToFinish(action) ||
        (rowsChanged.match(action) && selectDraftHidesNewerVersion(state))),
    effect: (_action, { dispatch }) => dispatch(finishDrafts()),
  });
}
