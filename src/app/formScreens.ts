// Both are fetched through this one file. Metro puts whatever two lazy files share,
// here react-hook-form, into a bundle that every launch loads.
export { default as MoodCheckInScreen } from "./MoodCheckInScreen";
export { default as ReflectionEditorScreen } from "./ReflectionEditorScreen";
