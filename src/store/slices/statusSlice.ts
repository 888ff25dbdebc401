import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { REHYDRATE } from "redux-persist";

import { unreadableStateReplaced } from "../persisted";
import { accountClosed } from "./accountSlice";

interface StatusState {
  online: boolean;
  /** Snackbar messages, oldest first. */
  notices: string[];
  unreadableRows: boolean;
  unreadableSettings: boolean;
}

const initialState: StatusState = {
  online: true,
  notices: [],
  unreadableRows: false,
  unreadableSettings: false,
};

/** The app came back to the front, with an account open. */
export const appReturned = createAction("status/appReturned");

export const statusSlice = createSlice({
  name: "status",
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    notify(state, { payload }: PayloadAction<string>) {
      if (!state.notices.includes(payload)) state.notices.push(payload);
    },
    noticeDismissed(state) {
      state.notices.shift();
    },
    unreadableRowsChanged(state, { payload }: PayloadAction<boolean>) {
      state.unreadableRows = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountClosed, (state) => ({
        ...state,
        notices: [],
        unreadableRows: false,
      }))
      .addCase(unreadableStateReplaced, (state) => ({
        ...state,
        unreadableSettings: false,
      }))
      .addMatcher(
        (action) => action.type === REHYDRATE && Boolean(action.err),
        (state) => ({ ...state, unreadableSettings: true }),
      ),
});

export const {
  connectionChanged,
  notify,
  noticeDismissed,
  unreadableRowsChanged,
} = statusSlice.actions;
