import type { ViewStyle } from "react-native";

/** On iOS, `display: "none"` destroys the native views beneath it, and the stack's open screens with them. */
export const CONCEALED: ViewStyle = { opacity: 0, pointerEvents: "none" };
