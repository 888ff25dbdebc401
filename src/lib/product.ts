export const APP_NAME = "Stress Relief Mindfulness";
/** Names the command, its data folder and an export. */
export const APP_SLUG = "stress-relief-mindfulness";
