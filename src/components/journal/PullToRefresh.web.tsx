import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View, type RefreshControlProps } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";

/** The list follows the finger at half its pace. */
const DRAG = 0.5;

/** react-native-web's RefreshControl does nothing. Its ScrollView wraps itself in this one, which follows touches. */
export default function PullToRefresh({
  refreshing,
  onRefresh,
  children,
}: RefreshControlProps): ReactElement {
  const frame = useRef<View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => onRefresh?.());

  useEffect(() => {
    const list = (frame.current as unknown as HTMLElement)
      .lastElementChild as HTMLElement;
    // Or the browser's own pull would reload the page.
    list.style.overscrollBehaviorY = "contain";
    let startY = Infinity;
    const gapAt = ({ changedTouches }: TouchEvent): number =>
      Math.max(0, DRAG * (changedTouches[0]!.clientY - startY));

    const listening = new AbortController();
    const on = (
      type: "touchstart" | "touchmove" | "touchend" | "touchcancel",
      listener: (event: TouchEvent) => void,
    ): void =>
      list.addEventListener(type, listener, {
        passive: true,
        signal: listening.signal,
      });
    on("touchstart", ({ touches }) => {
      startY = list.scrollTop <= 0 ? touches[0]!.clientY : Infinity;
    });
    on("touchmove", (event) => setPulled(Math.min(gapAt(event), TARGET)));
    on("touchcancel", () => setPulled(0));
    on("touchend", (event) => {
      setPulled(0);
      if (gapAt(event) >= TARGET) refresh();
    });
    return () => listening.abort();
  }, []);

  const height = refreshing ? TARGET : pulled;
  return (
    <View ref={frame} style={layout.fill}>
      {height > 0 && (
        <ActivityIndicator
          aria-label="Refreshing"
          style={[styles.gap, { height }]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ gap: { overflow: "hidden" } });
