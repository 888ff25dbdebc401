import type { Reminders } from "./reminders";

/** A page can't schedule a notification for when it is closed. Settings offers a calendar file instead. */
export const reminders: Reminders | null = null;
