export const APP_NAME = "Stress Relief Mindfulness";
