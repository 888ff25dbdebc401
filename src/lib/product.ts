export const APP_NAME = "Stress Relief Mindfulness";
/** Names the command, its data folder and an export. */
export const APP_SLUG = "stress-relief-mindfulness";
/** The header on every reply of the API. It tells them from the pages of a proxy or a Wi-Fi login. */
export const API_HEADER = "stress-relief-api";
