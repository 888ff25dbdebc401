import { useLayoutEffect, useRef, type ReactElement } from "react";

import { monotonicClock } from "@/src/services/device/clock";

import { SETTLE_MS, type MotionProps } from "./motionProps";

/** Half a cosine, as CSS writes it. */
const BREATH_EASING = "cubic-bezier(0.37, 0, 0.63, 1)";

function look(
  property: MotionProps["property"],
  value: number,
): { transform: string; opacity: number } {
  return property === "opacity"
    ? { transform: "scale(1)", opacity: value }
    : { transform: `scale(${value})`, opacity: 1 };
}

/** `Animated` has no native driver in a browser, and would render on every frame. The compositor runs this instead. */
export default function PhaseMotion({
  phase,
  property,
  from,
  to,
  testID,
  children,
}: MotionProps): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const animation = useRef<Animation>(null);

  useLayoutEffect(() => {
    if (!element.current) return;
    const { transform, opacity } = phase
      ? look(property, from)
      : getComputedStyle(element.current);
    const frames = [{ transform, opacity }, look(property, to)];
    animation.current?.cancel();
    animation.current = element.current.animate(frames, {
      duration: phase?.durationMs ?? SETTLE_MS,
      easing: BREATH_EASING,
      fill: "both",
    });
    // The document's timeline counts from the same origin as the pacer's clock.
    animation.current.startTime = phase?.startedAt ?? monotonicClock.now();
  }, [phase, property, from, to]);

  // An animation outlives its element, and then wakes the main thread on every frame.
  useLayoutEffect(() => () => animation.current?.cancel(), []);

  return (
    <div
      ref={element}
      data-testid={testID}
      style={{
        display: "flex",
        willChange: "transform, opacity",
        ...look(property, from),
      }}
    >
      {children}
    </div>
  );
}
