/** All that a reminder says, in a notification or a calendar. Others may see it, so it holds nothing private. */
export const REMINDER_WORDS = {
  title: "A minute for you",
  body: "Take a slow breath.",
};

/** The time that Settings offers before one has been chosen. */
export const SUGGESTED_TIME = "20:00";
