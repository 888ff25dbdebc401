import { mdiPlay } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import BreathCircle from "@/src/components/breathing/BreathCircle";
import HapticsNotice from "@/src/components/breathing/HapticsNotice";
import Button from "@/src/components/common/Button";
import Page from "@/src/components/common/Page";
import { PHASE_LABELS } from "@/src/constants/breathing";
import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useSample } from "@/src/hooks/useSample";
import type { PhaseKind } from "@/src/lib/breathing/pattern";

const ONE_BREATH = { inhaleS: 4, hold1S: 3, exhaleS: 5, hold2S: 0 };

const FEELS: [PhaseKind, string][] = [
  ["inhale", "Pulses quicken and firm up: breathe in."],
  ["holdFull", "One tap, then stillness: hold."],
  ["exhale", "Pulses slow and soften: breathe out."],
];

export default function FeelPatternScreen(): ReactElement {
  const { colors } = useTheme();
  const { phase, play } = useSample(ONE_BREATH);
  const size = useEmblemSize(480);

  return (
    <Page intro="Three feels are all there is to learn. A session ends with three heartbeats.">
      <HapticsNotice />
      <BreathCircle
        phase={phase}
        label={phase ? PHASE_LABELS[phase.kind] : "Ready"}
        size={size}
      />
      <Button mode="contained" icon={mdiPlay} onPress={play}>
        Play one breath
      </Button>
      <View>
        {FEELS.map(([kind, feel]) => (
          <Text
            key={kind}
            variant="bodyLarge"
            style={[
              styles.feel,
              kind === phase?.kind && {
                backgroundColor: colors.secondaryContainer,
                color: colors.onSecondaryContainer,
              },
            ]}
          >
            {feel}
          </Text>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  feel: {
    padding: 12,
    borderRadius: 12,
    overflow: "hidden",
    textAlign: "center",
  },
});
