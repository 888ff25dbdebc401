import { addTotals } from "@/src/lib/records/totals";
import { hasFetchedAll } from "@/src/services/records/pullState";

import { firstFetchChanged, overviewChanged } from "../slices/recordsSlice";
import type { AppThunk } from "../types";

export function showOverview(): AppThunk {
  return (dispatch, _getState, { account: { storage } }) => {
    const moods = storage.tables.moods.index.value;
    const sessions = storage.tables.sessions.index.value;
    const overview = moods &&
      sessions && {
        sinceMonth: [moods.sinceMonth, sessions.sinceMonth].sort()[1]!,
        totals: addTotals(moods.totals, sessions.totals),
      };
    dispatch(overviewChanged(overview));
  };
}

/** Gives Reflect and Insights their first screens, in a time that doesn't grow with the years. */
export function showRecentRecords(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { account: { storage } }) => {
    const [fetched, indexed] = await Promise.all([
      hasFetchedAll(storage),
      storage.loadRecent(),
    ]);
    if (fetched) dispatch(firstFetchChanged("ready"));
    if (indexed) dispatch(showOverview());
  };
}
