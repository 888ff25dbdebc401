import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "@/src/hooks/useStore";
import { clockTime } from "@/src/lib/words";

import MutedText from "../common/MutedText";

/** The only part of a session that is drawn every second. */
export default function TimeLeft(): ReactElement {
  const seconds = useAppSelector(({ breathing: { setup, pace } }) =>
    Math.ceil(((setup?.plan.totalMs ?? 0) - (pace?.positionMs ?? 0)) / 1000),
  );
  return (
    <MutedText
      role="timer"
      variant="headlineMedium"
      style={styles.time}
    >{`${clockTime(seconds)} left`}</MutedText>
  );
}

const styles = StyleSheet.create({
  time: {
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    alignSelf: "stretch",
  },
});
