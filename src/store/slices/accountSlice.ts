import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { User } from "@/src/lib/schemas/account";
import type {
  CloseReason,
  HiddenEntries,
} from "@/src/services/account/signOutCleanup";

export type { CloseReason };

interface AccountState {
  status: "opening" | "signedOut" | "signedIn";
  user: User | null;
  closedBecause: CloseReason | null;
  closedUserId: string | null;
  hidden: HiddenEntries | null;
  /** Delete account may have reached the server, which hasn't answered since. */
  deletionUnconfirmed: boolean;
  /** The ids of this address's earlier accounts, which the device has and the server has lost. */
  stranded: string[];
}

const initialState: AccountState = {
  status: "opening",
  user: null,
  closedBecause: null,
  closedUserId: null,
  hidden: null,
  deletionUnconfirmed: false,
  stranded: [],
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
    accountOpened: (state, { payload }: PayloadAction<User>) => ({
      ...initialState,
      status: "signedIn" as const,
      user: payload,
      deletionUnconfirmed: state.deletionUnconfirmed,
    }),
    accountClosed: (state, { payload }: PayloadAction<CloseReason | null>) => ({
      ...initialState,
      status: "signedOut" as const,
      closedBecause: payload,
      closedUserId: state.user?.id ?? null,
    }),
    entriesHidden(state, { payload }: PayloadAction<HiddenEntries | null>) {
      state.hidden = payload;
    },
    closedAccountErased(state, { payload }: PayloadAction<string>) {
      if (state.closedUserId !== payload) return;
      state.closedBecause = "deleted";
      state.hidden = null;
    },
    deletionDoubted(state, { payload }: PayloadAction<boolean>) {
      state.deletionUnconfirmed = payload;
    },
    strandedAccountFound(state, { payload }: PayloadAction<string>) {
      if (!state.stranded.includes(payload)) state.stranded.push(payload);
    },
    strandedAccountGone(state, { payload }: PayloadAction<string>) {
      state.stranded = state.stranded.filter((id) => id !== payload);
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
});

export const {
  accountOpened,
  accountClosed,
  entriesHidden,
  closedAccountErased,
  deletionDoubted,
  strandedAccountFound,
  strandedAccountGone,
  userChanged,
} = accountSlice.actions;
