import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { LivePhase } from "@/src/lib/breathing/pacing";

import PhaseMotion from "./PhaseMotion";

/** A line under the label that fills while the circle is still. */
export default function HoldProgress({
  phase,
  width,
}: {
  phase: LivePhase;
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const line = [styles.line, { width, backgroundColor: colors.onPrimary }];
  return (
    <View style={styles.place}>
      <View style={[line, styles.track]} />
      <PhaseMotion
        testID="hold"
        phase={phase}
        property="scaleX"
        from={0}
        to={1}
        linear
      >
        <View style={line} />
      </PhaseMotion>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", top: "71%", alignSelf: "center" },
  line: { height: 4, borderRadius: 2 },
  track: { position: "absolute", opacity: 0.3 },
});
