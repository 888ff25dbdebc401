import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useCovered } from "@/src/hooks/useCovered";

/** Calls back when the app goes to the background, the lock covers it, or the caller unmounts. */
export function useWhenAway(callback: () => void): void {
  const away = useEffectEvent(callback);
  const covered = useCovered();

  useEffect(() => {
    if (covered) away();
  }, [covered]);

  useEffect(() => {
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "background" && away(),
    );
    return () => {
      appState.remove();
      away();
    };
  }, []);
}
