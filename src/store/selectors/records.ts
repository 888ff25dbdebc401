import { createSelector } from "@reduxjs/toolkit";

import type { Reflection } from "@/src/lib/schemas/records";
import { RECORD_KINDS } from "@/src/lib/vocabulary";
import type { Row } from "@/src/services/storage/row";

import type { RootState } from "../types";

export const selectSessions = createSelector(
  [(state: RootState) => state.records.sessions],
  (rows) => rows.map(({ record }) => record),
);

export const selectMoods = createSelector(
  [(state: RootState) => state.records.moods],
  (rows) => rows.map(({ record }) => record),
);

/** Without the deleted ones, in no particular order. */
export const selectReflectionRows = createSelector(
  [(state: RootState) => state.records.reflections],
  (rows) => rows.filter((row): row is Row<Reflection> => !row.record.deleted),
);

/** How many records the server lacks, and how many of those wait for a manual retry. */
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
