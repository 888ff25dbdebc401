// Every screen that a launch doesn't need is fetched through this one file, because Metro puts
// whatever two lazy files share into a bundle that every launch loads.
export { default as BreatheScreen } from "./breathing/BreatheScreen";
export { default as FeelPatternScreen } from "./breathing/FeelPatternScreen";
export { default as InsightsScreen } from "./progress/InsightsScreen";
export { default as LockSetupScreen } from "./lock/LockSetupScreen";
export { default as MoodCheckInScreen } from "./journal/MoodCheckInScreen";
export { default as PaywallScreen } from "./premium/PaywallScreen";
export { default as PlayerScreen } from "./sounds/PlayerScreen";
export { default as ReflectScreen } from "./journal/ReflectScreen";
export { default as ReflectionEditorScreen } from "./journal/ReflectionEditorScreen";
export { default as SettingsScreen } from "./settings/SettingsScreen";
export { default as SoundsScreen } from "./sounds/SoundsScreen";

export { default as StrandedOffers } from "@/src/components/records/StrandedOffers";
export { default as SessionSheet } from "@/src/components/breathing/SessionSheet";
export { default as PrivacySheet } from "@/src/components/settings/PrivacySheet";
