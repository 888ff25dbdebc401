// Every screen that a launch doesn't need is fetched through this one file, because Metro puts
// whatever two lazy files share into a bundle that every launch loads.
export { default as BreatheScreen } from "./BreatheScreen";
export { default as FeelPatternScreen } from "./FeelPatternScreen";
export { default as InsightsScreen } from "./InsightsScreen";
export { default as LockSetupScreen } from "./LockSetupScreen";
export { default as MoodCheckInScreen } from "./MoodCheckInScreen";
export { default as PaywallScreen } from "./PaywallScreen";
export { default as PlayerScreen } from "./PlayerScreen";
export { default as ReflectScreen } from "./ReflectScreen";
export { default as ReflectionEditorScreen } from "./ReflectionEditorScreen";
export { default as SettingsScreen } from "./SettingsScreen";
export { default as SoundsScreen } from "./SoundsScreen";

export { default as StrandedOffers } from "@/src/components/account/StrandedOffers";
export { default as SessionSheet } from "@/src/components/session/SessionSheet";
