import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";

import { REMINDER_WORDS } from "@/src/lib/reminder/words";
import { partsOfTime } from "@/src/lib/timeOfDay";

import { exclusively } from "../storage/exclusive";

export interface Reminders {
  /** Resolves to false if the system didn't ask, because it was refused before. */
  askPermission(): Promise<boolean>;
  /** Leaves exactly one daily notification, or none for null. Resolves to false if the system forbids it. */
  schedule(time: string | null): Promise<boolean>;
}

/** Names both the notification and its Android channel. */
const ID = "daily-reminder";

/** Android shows its permission prompt only once there is a channel. On iOS this does nothing. */
const openChannel = (): Promise<unknown> =>
  setNotificationChannelAsync(ID, {
    name: "Daily reminder",
    importance: AndroidImportance.DEFAULT,
  });

export const reminders: Reminders | null = {
  async askPermission() {
    await openChannel();
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return true;
  },
  schedule: (time) =>
    exclusively(ID, async () => {
      await cancelScheduledNotificationAsync(ID);
      if (time === null) return true;
      if (!(await getPermissionsAsync()).granted) return false;
      await openChannel();
      await scheduleNotificationAsync({
        identifier: ID,
        // Without a sound, iOS doesn't vibrate either.
        content: { ...REMINDER_WORDS, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DAILY,
          channelId: ID,
          ...partsOfTime(time),
        },
      });
      return true;
    }),
};
