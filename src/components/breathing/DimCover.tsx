import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  Text,
  type GestureResponderEvent,
} from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTakesFocus } from "./useTakesFocus";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import type { RootState } from "@/src/store/types";

const LONG_PRESS_MS = 800;
/** A browser sends a touch's click just after the finger lifts, to whatever is then under it. */
const CLICK_MS = 200;

/** A browser gives a keyboard's or a screen reader's press a click count of 0. A finger's is 1 or more. */
const isAssisted = ({ nativeEvent }: GestureResponderEvent): boolean =>
  "detail" in nativeEvent && nativeEvent.detail === 0;

function selectNews({ breathing }: RootState): string {
  const { pacing, saving, tonesFailed } = breathing;
  if (saving.status === "failed") return "The session couldn't be saved";
  if (pacing?.status === "finished")
    return pacing.completed ? "Session complete" : "Session ended";
  if (pacing?.status === "paused") return "Paused";
  return tonesFailed ? "The tones have stopped" : "";
}

/**
 * True black over everything. Only a long press, or a screen reader's or keyboard's action, lifts it.
 * It then stays, clear, until the finger has gone, so that letting go presses nothing.
 */
export default function DimCover(): ReactElement | null {
  const dispatch = useAppDispatch();
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const news = useAppSelector(selectNews);
  const [finger, setFinger] = useState<"none" | "down" | "lifting">("none");
  const cover = useTakesFocus(dimmed);
  const lift = (): unknown => dispatch(dimChanged(false));

  useEffect(() => {
    if (finger !== "lifting") return undefined;
    const timer = setTimeout(() => setFinger("none"), CLICK_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  if (!dimmed && finger === "none") return null;
  return (
    <Pressable
      ref={cover}
      role="button"
      aria-label="Show controls"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={lift}
      onAccessibilityTap={lift}
      onPress={(event) => isAssisted(event) && lift()}
      onLongPress={lift}
      // Not the press's events: a browser ends a press when the focus moves, with the finger still down.
      onTouchStart={() => setFinger("down")}
      onTouchEnd={() => setFinger("lifting")}
      onTouchCancel={() => setFinger("lifting")}
      delayLongPress={LONG_PRESS_MS}
      style={[StyleSheet.absoluteFill, dimmed && styles.cover]}
    >
      {dimmed && (
        <>
          <StatusBar hidden />
          <Text aria-live="polite" style={styles.line}>
            {news}
          </Text>
          <Text style={styles.line}>Press and hold to show controls</Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: {
    backgroundColor: "#000000",
    justifyContent: "flex-end",
    gap: 8,
    padding: 32,
    paddingBottom: 72,
  },
  // The dimmest grey that keeps a contrast of 4.5 on black.
  line: {
    color: "#757575",
    fontSize: 14,
    textAlign: "center",
    userSelect: "none",
    // A touch that began on a line would be lost with it.
    pointerEvents: "none",
  },
});
