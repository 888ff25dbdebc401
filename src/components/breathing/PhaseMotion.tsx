import { useEffect, useState, type ReactElement } from "react";
import { Animated } from "react-native";

import { breathEasing } from "@/src/lib/breathing/motion";
import { monotonicClock } from "@/src/services/device/clock";

import { SETTLE_MS, type MotionProps } from "./motionProps";

/** Changes one property of its children over a phase, joining the curve at the point that the clock has reached. */
export default function PhaseMotion({
  phase,
  property,
  from,
  to,
  testID,
  children,
}: MotionProps): ReactElement {
  const [value] = useState(() => new Animated.Value(from));

  useEffect(() => {
    const move = (
      duration: number,
      easing: typeof breathEasing,
    ): (() => void) => {
      const animation = Animated.timing(value, {
        toValue: to,
        duration,
        easing,
        useNativeDriver: true,
        isInteraction: false,
      });
      animation.start();
      return () => animation.stop();
    };
    if (!phase) return move(SETTLE_MS, breathEasing);

    const done = Math.min(
      1,
      Math.max(0, (monotonicClock.now() - phase.startedAt) / phase.durationMs),
    );
    const eased = breathEasing(done);
    value.setValue(from + (to - from) * eased);
    if (from === to || eased === 1) return undefined;
    return move(
      phase.durationMs * (1 - done),
      (t) => (breathEasing(done + t * (1 - done)) - eased) / (1 - eased),
    );
  }, [phase, value, from, to]);

  const style = {
    opacity: { opacity: value },
    scale: { transform: [{ scale: value }] },
  }[property];
  return (
    <Animated.View testID={testID} style={style}>
      {children}
    </Animated.View>
  );
}
