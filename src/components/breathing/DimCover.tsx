import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  Text,
  type GestureResponderEvent,
} from "react-native";

const HOLD_MS = 800;

/** A browser gives a keyboard's or a screen reader's press a click count of 0. A finger's is 1 or more. */
const isAssisted = ({ nativeEvent }: GestureResponderEvent): boolean =>
  "detail" in nativeEvent && nativeEvent.detail === 0;

/** True black over everything. Only a long press, or a screen reader's or keyboard's action, lifts it. */
export default function DimCover({ onLift }: { onLift(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Show controls"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={onLift}
      onAccessibilityTap={onLift}
      onPress={(event) => isAssisted(event) && onLift()}
      onLongPress={onLift}
      delayLongPress={HOLD_MS}
      style={[StyleSheet.absoluteFill, styles.cover]}
    >
      <StatusBar hidden />
      <Text style={styles.hint}>Press and hold to show controls</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: {
    backgroundColor: "#000000",
    justifyContent: "flex-end",
    padding: 32,
    paddingBottom: 72,
  },
  // The dimmest grey that keeps a contrast of 4.5 on black.
  hint: {
    color: "#757575",
    fontSize: 14,
    textAlign: "center",
    userSelect: "none",
  },
});
