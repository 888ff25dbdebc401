/** metro.config.js sets it. expo-constants would bring all of the app's config into the first bundle. */
export const appVersion = (): string => process.env.EXPO_PUBLIC_VERSION ?? "";
