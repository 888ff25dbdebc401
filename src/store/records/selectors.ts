import { createSelector } from "@reduxjs/toolkit";

import {
  addTotals,
  spanOf,
  totalsOf,
  type Totals,
} from "@/src/lib/records/totals";
import type { MoodEntry, Reflection } from "@/src/lib/schemas/records";
import { RECORD_KINDS } from "@/src/lib/vocabulary";
import type { Row } from "@/src/services/records/row";

import type { LoadState } from "../slices/recordsSlice";
import type { RootState } from "../types";

export const selectSessions = createSelector(
  [(state: RootState) => state.records.sessions],
  (rows) => rows.map(({ record }) => record),
);

/** Without the deleted ones, in no particular order. */
const selectMoodRows = createSelector(
  [(state: RootState) => state.records.moods],
  (rows) => rows.filter((row): row is Row<MoodEntry> => !row.record.deleted),
);

export const selectMoods = createSelector([selectMoodRows], (rows) =>
  rows.map(({ record }) => record),
);

/** Without the deleted ones, in no particular order. */
export const selectReflectionRows = createSelector(
  [(state: RootState) => state.records.reflections],
  (rows) => rows.filter((row): row is Row<Reflection> => !row.record.deleted),
);

/** How many records the server lacks, and how many of those have used up their tries. */
export const selectOutboxCounts = createSelector(
  [(state: RootState) => state.records],
  (records) => {
    const counts = { unsent: 0, failed: 0 };
    for (const kind of RECORD_KINDS) {
      for (const { syncState } of records[kind]) {
        if (syncState !== "synced") counts.unsent += 1;
        if (syncState === "failed") counts.failed += 1;
      }
    }
    return counts;
  },
);

/** Until this is "ready" there may be more records than the state holds, so none may be said to be missing. */
export function selectLoadState({ records }: RootState): LoadState {
  return records.loaded ? records.firstFetch : "loading";
}

/** The same for one month's check-ins and sessions. The current month is read first. */
export function selectMonthLoadState(
  state: RootState,
  month: string,
): LoadState {
  const { overview, firstFetch } = state.records;
  return overview && month >= overview.sinceMonth
    ? firstFetch
    : selectLoadState(state);
}

const selectTotalsOfRows = createSelector(
  [
    createSelector([selectSessions], totalsOf),
    createSelector([selectMoods], spanOf),
  ],
  (sessions, moods) => addTotals(sessions, moods),
);

/** Right as soon as any month is ready. */
export function selectTotals(state: RootState): Totals {
  const { loaded, overview } = state.records;
  return overview && !loaded ? overview.totals : selectTotalsOfRows(state);
}
