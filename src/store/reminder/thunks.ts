import { reminderTimeSchema, userSchema } from "@/src/lib/schemas/account";
import { duringOwnPrompt } from "@/src/services/device/ownPrompt";
import { reminders } from "@/src/services/reminder/reminders";
import { exclusively } from "@/src/services/storage/exclusive";

import { changeDocument } from "../documents";
import { userChanged } from "../slices/accountSlice";
import { reminderSlice } from "../slices/reminderSlice";
import { reminderBlocked } from "../slices/statusSlice";
import type { AppThunk, RootState } from "../types";

/** The time that the device has stored, or else the one that came with the sign-in, which may be older. */
export function selectReminderTime({
  reminder,
  account,
}: RootState): string | null {
  return reminder.value
    ? reminder.value.time
    : (account.user?.reminderTime ?? null);
}

export function scheduleReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!reminders) return;
    const allowed = await reminders.schedule(selectReminderTime(getState()));
    dispatch(reminderBlocked(!allowed));
  };
}

/** Sends a time set on this device, or else takes the server's. A failure leaves it for the next connection. */
export function exchangeReminder(): AppThunk<Promise<void>> {
  return (dispatch, getState, { account }) =>
    exclusively(`reminder-${account.userId}`, async () => {
      const before = getState().reminder.value;
      const user = userSchema.parse(
        await (before?.unsent
          ? account.api("PUT", "/account", {
              data: { reminderTime: before.time },
            })
          : account.api("GET", "/account")),
      );
      const agreed = { time: user.reminderTime, unsent: false };
      await dispatch(
        changeDocument(reminderSlice, (now) => (now === before ? agreed : now)),
      );
      dispatch(userChanged(user));
    }).catch(() => undefined);
}

/** Resolves to false if only the system's settings can allow it now. */
export function allowReminder(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const asked =
      reminders !== null && (await duringOwnPrompt(reminders.askPermission));
    await dispatch(scheduleReminder());
    return asked;
  };
}

/** "HH:mm", or null for no reminder. It needs no connection. */
export function setReminder(time: string | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const invalid =
      time === null ? null : reminderTimeSchema.safeParse(time).error;
    if (invalid) throw new Error(invalid.issues[0]?.message);
    await dispatch(
      changeDocument(reminderSlice, () => ({ time, unsent: true })),
    );
    void dispatch(exchangeReminder());
    if (time !== null) await dispatch(allowReminder());
  };
}
