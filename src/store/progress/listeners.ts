import { createSelector, isAnyOf } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import { BADGES } from "@/src/constants/badges";
import { localDateOf } from "@/src/lib/calendar";
import { activeDates } from "@/src/lib/progress/activity";
import { newBadges } from "@/src/lib/progress/badges";
import { mergeStreak } from "@/src/lib/progress/streak";

import { storeProgress } from "./thunks";
import {
  selectMoods,
  selectOutboxCounts,
  selectReflectionRows,
  selectSessions,
} from "../records/selectors";
import { dateChanged, progressLearned } from "../slices/progressSlice";
import { rowsChanged, rowsLoaded } from "../slices/recordsSlice";
import { appReturned, notify } from "../slices/statusSlice";
import type { Listen, RootState } from "../types";

const selectActiveDates = createSelector(
  [selectSessions, (state: RootState) => state.records.moods],
  (sessions, moodRows) =>
    activeDates(
      sessions,
      moodRows.map(({ record }) => record),
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The streak with the records' days. It is memoized, so that a save that adds no day doesn't walk years of them. */
const selectStreakWithRecords = createSelector(
  [
    (state: RootState) => state.progress.streak,
    selectActiveDates,
    (_state: RootState, today: string) => today,
  ],
  (stored, dates, today) => mergeStreak([stored], dates, today),
);

/** The streak and badges follow the records, wherever those came from. */
export function listenForProgress(listen: Listen): void {
  listen({
    matcher: isAnyOf(rowsChanged, rowsLoaded, appReturned, dateChanged),
    effect(_action, { dispatch, getState }) {
      const state = getState();
      const sessions = selectSessions(state);
      const moods = selectMoods(state);
      const streak = selectStreakWithRecords(state, localDateOf(new Date()));
      const practice = {
        sessions,
        bestStreak: streak.best,
        checkIns: moods.length,
        reflections: selectReflectionRows(state).length,
      };
      const { badges: awarded, fetched } = state.progress;
      const badges = fetched ? newBadges(awarded, practice, new Date()) : [];
      dispatch(progressLearned({ streak, badges, fetched }));

      // A session's closing screen shows its own new badges. With nothing unsent, they were earned on another device.
      if (
        badges.length === 0 ||
        state.breathing.setup ||
        selectOutboxCounts(state).unsent === 0
      )
        return;
      for (const { code } of badges)
        dispatch(notify(`Badge earned: ${BADGES[code].name}`));
    },
  });

  listen({
    predicate: (_action, state, before) =>
      state.account.status === "signedIn" && state.progress !== before.progress,
    effect: (_action, { dispatch }) => dispatch(storeProgress()),
  });
}
