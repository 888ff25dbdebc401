import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { User } from "@/src/lib/schemas/account";
import type { CloseReason } from "@/src/services/signOutCleanup";

export type { CloseReason };

interface AccountState {
  status: "opening" | "signedOut" | "signedIn";
  user: User | null;
  closedBecause: CloseReason | null;
  /** How many unsent records the last sign-out left hidden on the device. */
  hiddenUnsent: number;
}

const initialState: AccountState = {
  status: "opening",
  user: null,
  closedBecause: null,
  hiddenUnsent: 0,
};

/** The last moment at which the open account can be written to. */
export const accountClosing = createAction<{
  userId: string;
  reason: CloseReason;
}>("account/closing");

export const accountSlice = createSlice({
  name: "account",
  initialState,
  reducers: {
    accountOpened: (_state, { payload }: PayloadAction<User>) => ({
      ...initialState,
      status: "signedIn" as const,
      user: payload,
    }),
    accountClosed: (
      _state,
      { payload }: PayloadAction<CloseReason | null>,
    ) => ({
      ...initialState,
      status: "signedOut" as const,
      closedBecause: payload,
    }),
    unsentHidden(state, { payload }: PayloadAction<number>) {
      state.hiddenUnsent = payload;
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { accountOpened, accountClosed, unsentHidden, userChanged } =
  accountSlice.actions;
