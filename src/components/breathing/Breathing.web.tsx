import { useLayoutEffect, useRef, type ReactElement } from "react";

import { FULLNESS } from "@/src/lib/breathing/motion";
import { monotonicClock } from "@/src/services/breathing/clock";

import { EMPTY, SETTLE_MS, type BreathingProps } from "./breathLook";

/** Half a cosine, as CSS writes it. */
const BREATH_EASING = "cubic-bezier(0.37, 0, 0.63, 1)";

function look(
  fullness: number,
  reducedMotion: boolean,
): { transform: string; opacity: number } {
  const upTo1 = (empty: number): number => empty + (1 - empty) * fullness;
  return reducedMotion
    ? { transform: "scale(1)", opacity: upTo1(EMPTY.opacity) }
    : { transform: `scale(${upTo1(EMPTY.scale)})`, opacity: 1 };
}

/** `Animated` has no native driver in a browser, and would render on every frame. The compositor runs this instead. */
export default function Breathing({
  phase,
  reducedMotion,
  children,
}: BreathingProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const animation = useRef<Animation>(null);

  useLayoutEffect(() => {
    if (!element.current) return;
    const { transform, opacity } = getComputedStyle(element.current);
    const frames = phase
      ? FULLNESS[phase.kind].map((fullness) => look(fullness, reducedMotion))
      : [{ transform, opacity }, look(0, reducedMotion)];
    animation.current?.cancel();
    animation.current = element.current.animate(frames, {
      duration: phase?.durationMs ?? SETTLE_MS,
      easing: BREATH_EASING,
      fill: "both",
    });
    // The document's timeline counts from the same origin as the pacer's clock.
    animation.current.startTime = phase?.startedAt ?? monotonicClock.now();
  }, [phase, reducedMotion]);

  // An animation outlives its element, and then wakes the main thread on every frame.
  useLayoutEffect(() => () => animation.current?.cancel(), []);

  return (
    <div
      ref={element}
      data-testid="breath"
      style={{
        display: "flex",
        willChange: "transform, opacity",
        ...look(0, reducedMotion),
      }}
    >
      {children}
    </div>
  );
}
