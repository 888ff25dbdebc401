import { useEffect, useRef, useState } from "react";
import { useStore } from "react-redux";

import { useAppSelector } from "@/src/hooks/useStore";
import { isUnderWay, type Pacing } from "@/src/lib/breathing/pacing";
import { breathOf } from "@/src/lib/breathing/pattern";
import { planSample, type Plan } from "@/src/lib/breathing/plan";
import { LiveSession } from "@/src/services/breathing/liveSession";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { notify } from "@/src/store/slices/statusSlice";
import type { RootState } from "@/src/store/types";

const SHORT = { inhaleS: 1.5, hold1S: 0, exhaleS: 1.5, hold2S: 0 };

export interface Sample {
  pacing: Pacing | null;
  play(plan?: Plan): void;
  playIfIdle(): void;
}

/**
 * Plays one breath that isn't a session, by default a short one. It stops when its screen or the app
 * is left. A session under way is its own sample.
 */
export function useSample(): Sample {
  const store = useStore<RootState>();
  const settings = useAppSelector((state) => state.breathingSettings);
  const sample = useRef<LiveSession>(null);
  const [pacing, setPacing] = useState<Pacing | null>(null);

  useEffect(() => () => sample.current?.dispose(), []);
  useEffect(
    () => sample.current?.setSettings({ ...settings, whenLocked: false }),
    [settings],
  );

  function play(plan = planSample(breathOf(SHORT))): void {
    if (selectIsBreathing(store.getState())) return;
    const cues = { ...store.getState().breathingSettings, whenLocked: false };
    sample.current?.dispose();
    sample.current = new LiveSession(plan, cues, {
      pacingChanged: setPacing,
      tonesFailed: (failed) =>
        failed && store.dispatch(notify("The tones couldn't be played.")),
    });
    sample.current.play(0);
  }

  return {
    pacing,
    play,
    playIfIdle: () => isUnderWay(sample.current?.latest ?? null) || play(),
  };
}
