import { AccessibilityInfo } from "react-native";

/** A phone's screen reader is told directly. A browser's reads the element that has `LIVE_TEXT`. Each hears it once. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export const LIVE_TEXT: object = {};
