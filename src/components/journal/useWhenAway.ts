import { useEffect, useEffectEvent } from "react";

import { useCovered } from "@/src/hooks/useCovered";
import { watchPresence } from "@/src/services/device/presence";

/** Calls back when the app goes to the background, the lock covers it, or the caller unmounts. */
export function useWhenAway(callback: () => void): void {
  const away = useEffectEvent(callback);
  const covered = useCovered();

  useEffect(() => {
    if (covered) away();
  }, [covered]);

  useEffect(() => {
    const unwatchPresence = watchPresence(
      (presence) => presence === "away" && away(),
    );
    return () => {
      unwatchPresence();
      away();
    };
  }, []);
}
