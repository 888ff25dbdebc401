import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "react-redux";

import type { LivePhase, Pacer } from "@/src/lib/breathing/pacer";
import type { Pattern } from "@/src/lib/breathing/pattern";
import { planSample } from "@/src/lib/breathing/plan";
import { createCuedPacer } from "@/src/services/breathing/liveSession";
import type { RootState } from "@/src/store/types";

/** Plays one breath that isn't a session. It stops when its screen or the app is left. */
export function useSample(pattern: Pattern): {
  phase: LivePhase | null;
  play(): void;
} {
  const store = useStore<RootState>();
  const pacer = useRef<Pacer>(null);
  const [phase, setPhase] = useState<LivePhase | null>(null);

  useEffect(() => {
    const stop = (): void => pacer.current?.end();
    const appState = AppState.addEventListener("change", stop);
    return () => {
      stop();
      appState.remove();
    };
  }, []);

  function play(): void {
    pacer.current?.end();
    pacer.current = createCuedPacer(
      planSample(pattern),
      () => store.getState().deviceSettings,
      (pace) => setPhase(pace.status === "running" ? pace.phase : null),
    );
    pacer.current.play(0);
  }

  return { phase, play };
}
