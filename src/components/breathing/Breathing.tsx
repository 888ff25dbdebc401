import { useEffect, useState, type ReactElement } from "react";
import { Animated } from "react-native";

import { breathEasing, FULLNESS } from "@/src/lib/breathing/motion";
import { monotonicClock } from "@/src/services/breathing/clock";

import { EMPTY, SETTLE_MS, type BreathingProps } from "./breathLook";

/** Swells or fades its children with the breath. Each phase joins its curve at the point that the clock has reached. */
export default function Breathing({
  phase,
  reducedMotion,
  children,
}: BreathingProps): ReactElement {
  const [fullness] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const move = (
      toValue: number,
      duration: number,
      easing: (t: number) => number,
    ): (() => void) => {
      const animation = Animated.timing(fullness, {
        toValue,
        duration,
        easing,
        useNativeDriver: true,
        isInteraction: false,
      });
      animation.start();
      return () => animation.stop();
    };
    if (!phase) return move(0, SETTLE_MS, breathEasing);

    const [from, to] = FULLNESS[phase.kind];
    const done = Math.min(
      1,
      Math.max(0, (monotonicClock.now() - phase.startedAt) / phase.durationMs),
    );
    const eased = breathEasing(done);
    fullness.setValue(from + (to - from) * eased);
    if (from === to || eased === 1) return undefined;
    return move(
      to,
      phase.durationMs * (1 - done),
      (t) => (breathEasing(done + t * (1 - done)) - eased) / (1 - eased),
    );
  }, [phase, fullness]);

  const upTo1 = (empty: number): Animated.AnimatedInterpolation<number> =>
    fullness.interpolate({ inputRange: [0, 1], outputRange: [empty, 1] });
  return (
    <Animated.View
      key={String(reducedMotion)}
      testID="breath"
      style={
        reducedMotion
          ? { opacity: upTo1(EMPTY.opacity) }
          : { transform: [{ scale: upTo1(EMPTY.scale) }] }
      }
    >
      {children}
    </Animated.View>
  );
}
