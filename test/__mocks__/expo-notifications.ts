import type * as Real from "expo-notifications";

import { onNewDevice } from "../device";

const SOURCE = "../../node_modules/expo-notifications/src";
export const { SchedulableTriggerInputTypes } = jest.requireActual<typeof Real>(
  `${SOURCE}/Notifications.types`,
);
export const { AndroidImportance } = jest.requireActual<typeof Real>(
  `${SOURCE}/NotificationChannelManager.types`,
);

const fresh = () => ({
  permission: "undetermined",
  /** What the member answers to the system's prompt, which is shown once. */
  answer: "granted",
  prompts: 0,
  channels: new Set<string>(),
  scheduled: new Map<string, Real.NotificationRequestInput>(),
});

export const notifications = fresh();

onNewDevice(() => Object.assign(notifications, fresh()));

export const getPermissionsAsync: typeof Real.getPermissionsAsync =
  async () => ({
    status: notifications.permission as Real.PermissionStatus,
    granted: notifications.permission === "granted",
    canAskAgain: notifications.permission !== "denied",
    expires: "never",
  });

/** As on Android, there is no prompt until there is a channel. */
export const requestPermissionsAsync: typeof Real.requestPermissionsAsync =
  async () => {
    if (
      notifications.permission === "undetermined" &&
      notifications.channels.size > 0
    ) {
      notifications.prompts += 1;
      notifications.permission = notifications.answer;
    }
    return getPermissionsAsync();
  };

export const setNotificationChannelAsync: typeof Real.setNotificationChannelAsync =
  async (id) => {
    notifications.channels.add(id);
    return null;
  };

export const scheduleNotificationAsync: typeof Real.scheduleNotificationAsync =
  async (request) => {
    const id = request.identifier ?? String(Math.random());
    notifications.scheduled.set(id, request);
    return id;
  };

export const cancelScheduledNotificationAsync: typeof Real.cancelScheduledNotificationAsync =
  async (id) => void notifications.scheduled.delete(id);
