import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppSelector } from "@/src/hooks/useStore";
import { secondsLeft } from "@/src/lib/breathing/plan";
import { clockTime } from "@/src/lib/words";

import MutedText from "../common/MutedText";

/** Apart from the rest of a session, since it is drawn every second. */
export default function TimeLeft(): ReactElement {
  const seconds = useAppSelector(({ breathing: { setup, pacing } }) =>
    setup ? secondsLeft(setup.plan, pacing?.positionMs) : 0,
  );
  return (
    <MutedText
      role="timer"
      variant="bodyLarge"
      style={styles.time}
    >{`${clockTime(seconds)} left`}</MutedText>
  );
}

const styles = StyleSheet.create({
  time: {
    fontVariant: ["tabular-nums"],
    textAlign: "center",
    minWidth: "33%",
  },
});
