import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { User } from "@/src/lib/schemas/account";

/** Only "signedOut" and "deleted" remove anything from the device. */
export type CloseReason = "signedOut" | "deleted" | "expired" | "forgotPin";

interface AccountState {
  status: "opening" | "signedOut" | "signedIn";
  user: User | null;
  /** True after a sign-in, and false after a launch with a stored one. */
  justSignedIn: boolean;
  closedBecause: CloseReason | null;
}

const initialState: AccountState = {
  status: "opening",
  user: null,
  justSignedIn: false,
  closedBecause: null,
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
    accountOpened: (
      _state,
      { payload }: PayloadAction<{ user: User; justSignedIn: boolean }>,
    ) => ({
      status: "signedIn" as const,
      closedBecause: null,
      ...payload,
    }),
    accountClosed: (
      _state,
      { payload }: PayloadAction<CloseReason | null>,
    ) => ({
      ...initialState,
      status: "signedOut" as const,
      closedBecause: payload,
    }),
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const { accountOpened, accountClosed, userChanged } =
  accountSlice.actions;
