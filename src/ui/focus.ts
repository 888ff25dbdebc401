import { AccessibilityInfo, type View } from "react-native";

/** Moves a screen reader to `view`. */
export function moveFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
