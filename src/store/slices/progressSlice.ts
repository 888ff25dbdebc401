import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { mergeBadges } from "@/src/lib/progress/badges";
import { mergeStreak, NO_STREAK } from "@/src/lib/progress/streak";
import { sameJson } from "@/src/lib/sameJson";
import type { Badge, Streak } from "@/src/lib/schemas/progress";

import { accountClosed } from "./accountSlice";

export interface Progress {
  streak: Streak;
  badges: Badge[];
}

const initialState: Progress = { streak: NO_STREAK, badges: [] };

export const progressSlice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    /** Progress only merges, so it can come from storage, records or the server in any order. */
    progressLearned(state, { payload }: PayloadAction<Progress>) {
      const merged = {
        streak: mergeStreak([state.streak, payload.streak], []),
        badges: mergeBadges(state.badges, payload.badges),
      };
      return sameJson(merged, state) ? state : merged;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => initialState),
});

export const { progressLearned } = progressSlice.actions;
