import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { monotonicClock } from "@/src/services/device/clock";
import { useAppTheme } from "@/src/ui/styles/themes";

interface Props {
  /** On the pacer's clock. */
  endsAt: number;
  fontSize: number;
}

/** A hold's seconds to go. A screen reader has just been told its length, and is spared the count. */
export default function HoldCountdown({
  endsAt,
  fontSize,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const [now, setNow] = useState(() => monotonicClock.now());
  const seconds = Math.max(1, Math.ceil((endsAt - now) / 1000));

  // It keeps its own timer: the store changes on the session's whole seconds, which need not be the hold's.
  useEffect(() => {
    if (seconds === 1) return undefined;
    const nextAt = endsAt - (seconds - 1) * 1000;
    return monotonicClock.after(nextAt - monotonicClock.now(), () =>
      setNow(Math.max(nextAt, monotonicClock.now())),
    );
  }, [endsAt, seconds]);

  return (
    <Text
      testID="hold"
      aria-hidden
      variant="titleLarge"
      maxFontSizeMultiplier={1}
      style={[
        styles.count,
        { color: colors.onShape, fontSize, lineHeight: 1.2 * fontSize },
      ]}
    >
      {seconds}
    </Text>
  );
}

const styles = StyleSheet.create({
  count: { position: "absolute", top: "66%", alignSelf: "center" },
});
