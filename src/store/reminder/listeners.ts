import { isAnyOf } from "@reduxjs/toolkit";

import { reminders } from "@/src/services/reminder/reminders";

import {
  exchangeReminder,
  scheduleReminder,
  selectReminderTime,
} from "./thunks";
import { onChanceToRefresh } from "../refresh";
import { accountClosing } from "../slices/accountSlice";
import { reminderSlice } from "../slices/reminderSlice";
import { appReturned } from "../slices/statusSlice";
import type { Listen } from "../types";

/** A launch or a return. The notification is scheduled again at each, since the time zone or the permission may have changed. */
const appArrived = isAnyOf(reminderSlice.loaded, appReturned);

export function listenForReminder(listen: Listen): void {
  onChanceToRefresh(listen, "reminder", exchangeReminder);
  if (!reminders) return;
  const { schedule } = reminders;

  listen({
    predicate: (action, state, before) =>
      state.reminder.loaded &&
      (appArrived(action) ||
        selectReminderTime(state) !== selectReminderTime(before)),
    effect: (_action, { dispatch }) => dispatch(scheduleReminder()),
  });

  listen({
    actionCreator: accountClosing,
    async effect({ payload: { reason } }) {
      if (reason === "signedOut" || reason === "deleted") await schedule(null);
    },
  });
}
