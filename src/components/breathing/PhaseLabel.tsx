import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { PHASE_LABELS } from "@/src/constants/breathing";
import { useAppSelector } from "@/src/hooks/useStore";
import type { LivePhase } from "@/src/lib/breathing/pacing";
import { spokenLength } from "@/src/lib/breathing/teaching";
import { LIVE_TEXT } from "@/src/ui/announce";
import { textSize } from "@/src/ui/styles/textSize";
import { useAppTheme } from "@/src/ui/styles/themes";

interface Props {
  phase: LivePhase | null;
  /** Shown when there is no phase. */
  label: string;
  fontSize: number;
}

/** The eye reads "Hold", and a screen reader "Hold, 7 seconds". */
export default function PhaseLabel({
  phase,
  label,
  fontSize,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const announced = useAppSelector(
    (state) => state.breathingSettings.announcePhases,
  );
  return (
    <View accessible {...(announced && LIVE_TEXT)}>
      <Text
        variant="displaySmall"
        maxFontSizeMultiplier={1.2}
        style={{ color: colors.onShape, fontSize: textSize(fontSize, 1.2) }}
      >
        {phase ? PHASE_LABELS[phase.kind] : label}
      </Text>
      {phase && <Text style={styles.spoken}>{spokenLength(phase)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  spoken: {
    position: "absolute",
    width: 1,
    height: 1,
    overflow: "hidden",
    opacity: 0,
  },
});
