import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import { localDateOf } from "@/src/lib/calendar";
import { mergeBadges } from "@/src/lib/progress/badges";
import { mergeStreak, NO_STREAK } from "@/src/lib/progress/streak";
import { sameJson } from "@/src/lib/sameJson";
import type { Badge, Streak } from "@/src/lib/schemas/progress";

import { accountClosed } from "./accountSlice";

export interface Progress {
  streak: Streak;
  badges: Badge[];
  /** Whether the server has ever said which badges the account has. Until then none can be called new. */
  fetched: boolean;
}

const initialState: Progress = {
  streak: NO_STREAK,
  badges: [],
  fetched: false,
};

/** Which days count depends on today's date. */
export const dateChanged = createAction("progress/dateChanged");

export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    /** Progress only merges, so it can come from storage, records or the server in any order. */
    progressLearned: {
      prepare: (progress: Progress) => ({
        payload: { ...progress, today: localDateOf(new Date()) },
      }),
      reducer(state, { payload }: PayloadAction<Progress & { today: string }>) {
        const merged = {
          streak: mergeStreak(
            [state.streak, payload.streak],
            [],
            payload.today,
          ),
          badges: mergeBadges(state.badges, payload.badges),
          fetched: state.fetched || payload.fetched,
        };
        return sameJson(merged, state) ? state : merged;
      },
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => initialState),
});

export const { progressLearned } = progressSlice.actions;
