import type { Reminders } from "./reminders";

/** A page can't schedule a notification for when it is closed. */
export const reminders: Reminders | null = null;
