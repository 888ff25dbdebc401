import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";
import {
  Pressable,
  StyleSheet,
  Text,
  View,
  type GestureResponderEvent,
} from "react-native";
import { useStore } from "react-redux";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { phaseOf } from "@/src/lib/breathing/pacing";
import { secondsLeft } from "@/src/lib/breathing/plan";
import { clockTime } from "@/src/lib/words";
import { monotonicClock } from "@/src/services/device/clock";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import type { RootState } from "@/src/store/types";
import { layout } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";

import DimRing from "./DimRing";
import { useTakesFocus } from "./useTakesFocus";

const LONG_PRESS_MS = 800;
const GLANCE_MS = 3000;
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

/** The store isn't told of each second while dimmed, so the position comes from the clock. */
function timeLeftNow({ breathing: { setup, pacing } }: RootState): string {
  if (!setup || !pacing || pacing.status === "finished") return "";
  const phase = phaseOf(pacing);
  const positionMs = phase
    ? phase.startMs + monotonicClock.now() - phase.startedAt
    : pacing.positionMs;
  return `${clockTime(secondsLeft(setup.plan, positionMs))} left`;
}

/**
 * True black over everything. A tap shows the time left. Only a long press, or a screen reader's or keyboard's action, lifts it.
 * It then stays, clear, until the finger has gone, so that letting go presses nothing.
 */
export default function DimCover(): ReactElement | null {
  const dispatch = useAppDispatch();
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const news = useAppSelector(selectNews);
  const [finger, setFinger] = useState<"none" | "down" | "lifting">("none");
  const store = useStore<RootState>();
  const [glance, setGlance] = useState<{ text: string } | null>(null);
  const cover = useTakesFocus(dimmed);
  const lift = (): unknown => dispatch(dimChanged(false));

  useEffect(() => {
    if (finger !== "lifting") return undefined;
    const timer = setTimeout(() => setFinger("none"), CLICK_MS);
    return () => clearTimeout(timer);
  }, [finger]);

  useEffect(() => {
    if (!glance) return undefined;
    const timer = setTimeout(() => setGlance(null), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [glance]);

  if (!dimmed && finger === "none") return null;
  return (
    <Pressable
      ref={cover}
      role="button"
      aria-label="Show controls"
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={lift}
      onAccessibilityTap={lift}
      onPress={(event) =>
        isAssisted(event)
          ? lift()
          : setGlance({ text: timeLeftNow(store.getState()) })
      }
      onLongPress={lift}
      // Not the press's events: a browser ends a press when the focus moves, with the finger still down.
      onTouchStart={() => setFinger("down")}
      onTouchEnd={() => setFinger("lifting")}
      onTouchCancel={() => setFinger("lifting")}
      delayLongPress={LONG_PRESS_MS}
      style={[StyleSheet.absoluteFill, dimmed && styles.cover]}
    >
      {dimmed && (
        <View style={[layout.fill, styles.content]}>
          <StatusBar hidden />
          <View style={[StyleSheet.absoluteFill, layout.centred]}>
            <DimRing />
          </View>
          <View style={[StyleSheet.absoluteFill, layout.centred]}>
            <Text
              maxFontSizeMultiplier={1.2}
              style={[styles.line, styles.time]}
            >
              {glance?.text}
            </Text>
          </View>
          <Text aria-live="polite" style={styles.line}>
            {news}
          </Text>
          <Text style={styles.line}>Press and hold to show controls</Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: "#000000" },
  content: {
    justifyContent: "flex-end",
    gap: 8,
    padding: 32,
    // A touch that began on something in here would be lost when that goes.
    pointerEvents: "none",
  },
  // The dimmest grey that keeps a contrast of 4.5 on black.
  line: {
    color: "#757575",
    fontSize: textSize(14),
    textAlign: "center",
    userSelect: "none",
  },
  time: { fontSize: textSize(22, 1.2) },
});
