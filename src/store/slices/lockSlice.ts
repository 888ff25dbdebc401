import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { LockSettings } from "@/src/lib/lock/settings";

import { accountClosed } from "./accountSlice";

interface LockState {
  settings: LockSettings | null;
  locked: boolean;
  /** Nobody gets in while it can't be told whether there is a lock. */
  unreadable: boolean;
  /** Out of sight, and not yet known to be back in time. */
  away: boolean;
  offerSetup: boolean;
  /** When the wait after wrong PINs ends, on the steady clock. */
  waitEndsAt: number | null;
}

const initialState: LockState = {
  settings: null,
  locked: true,
  unreadable: false,
  away: false,
  offerSetup: false,
  waitEndsAt: null,
};

export const lockSlice = createSlice({
  name: "lock",
  initialState,
  reducers: {
    lockLearned: {
      prepare: (settings: LockSettings | null) => ({
        payload: { settings, now: performance.now() },
      }),
      reducer(
        state,
        {
          payload: { settings, now },
        }: PayloadAction<{ settings: LockSettings | null; now: number }>,
      ) {
        if (settings?.lockedUntil !== state.settings?.lockedUntil)
          state.waitEndsAt = settings?.lockedUntil
            ? now + settings.waitLeftMs
            : null;
        state.settings = settings;
        state.unreadable = false;
        if (settings) state.offerSetup = false;
        else state.locked = false;
      },
    },
    lockUnreadable(state) {
      state.unreadable = state.locked = true;
    },
    lockEngaged(state) {
      state.locked = true;
    },
    lockOpened(state) {
      state.locked = state.unreadable;
    },
    awayChanged(state, { payload }: PayloadAction<boolean>) {
      state.away = payload;
    },
    setupOfferChanged(state, { payload }: PayloadAction<boolean>) {
      state.offerSetup = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountClosed, () => initialState),
});

export const {
  lockLearned,
  lockUnreadable,
  lockEngaged,
  lockOpened,
  awayChanged,
  setupOfferChanged,
} = lockSlice.actions;
