import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";
import { REHYDRATE } from "redux-persist";

import { sameJson } from "@/src/lib/sameJson";

import { settingsUnreadable, unreadableStateReplaced } from "../persisted";
import { accountClosed } from "./accountSlice";

/** A passing message, which may carry a button that starts Reset. */
export type Notice = string | { text: string; offer: "reset" };

interface StatusState {
  online: boolean;
  /** Oldest first. */
  notices: Notice[];
  /** When the first of them came into view. Its time runs on from screen to screen. */
  noticeShownMs: number | null;
  unreadableRows: boolean;
  /** Whether the device's settings or the open account's can't be read. */
  unreadableSettings: boolean;
  /** The part of that which outlasts the account. */
  unreadableDeviceSettings: boolean;
  /** Whether the server has records that this release can't read. */
  recordsPassedOver: boolean;
  /** Why the server isn't taking records, in its own words. */
  syncRefusal: string | null;
  /** Whether the system forbids the daily reminder's notification. */
  reminderBlocked: boolean;
}

const initialState: StatusState = {
  online: true,
  notices: [],
  noticeShownMs: null,
  unreadableRows: false,
  unreadableSettings: false,
  unreadableDeviceSettings: false,
  recordsPassedOver: false,
  syncRefusal: null,
  reminderBlocked: false,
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
    notify(state, { payload }: PayloadAction<Notice>) {
      if (!state.notices.some((each) => sameJson(each, payload)))
        state.notices.push(payload);
    },
    noticeShown(state, { payload }: PayloadAction<number>) {
      state.noticeShownMs = payload;
    },
    noticeDismissed(state) {
      state.noticeShownMs = null;
      state.notices.shift();
    },
    unreadableRowsChanged(state, { payload }: PayloadAction<boolean>) {
      state.unreadableRows = payload;
    },
    recordsPassedOverChanged(state, { payload }: PayloadAction<boolean>) {
      state.recordsPassedOver = payload;
    },
    reminderBlocked(state, { payload }: PayloadAction<boolean>) {
      state.reminderBlocked = payload;
    },
    syncRefusalChanged(state, { payload }: PayloadAction<string | null>) {
      state.syncRefusal = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountClosed, (state) => ({
        ...state,
        notices: [],
        noticeShownMs: null,
        unreadableSettings: state.unreadableDeviceSettings,
        unreadableRows: false,
        recordsPassedOver: false,
        syncRefusal: null,
        reminderBlocked: false,
      }))
      .addCase(unreadableStateReplaced, (state) => ({
        ...state,
        unreadableSettings: false,
        unreadableDeviceSettings: false,
      }))
      .addCase(settingsUnreadable, (state) => ({
        ...state,
        unreadableSettings: true,
      }))
      .addMatcher(
        (action) => action.type === REHYDRATE && Boolean(action.err),
        (state) => ({
          ...state,
          unreadableSettings: true,
          unreadableDeviceSettings: true,
        }),
      ),
});

export const {
  connectionChanged,
  notify,
  noticeDismissed,
  noticeShown,
  recordsPassedOverChanged,
  reminderBlocked,
  syncRefusalChanged,
  unreadableRowsChanged,
} = statusSlice.actions;
