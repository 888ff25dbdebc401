import { mdiPlay } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import BreathCircle from "@/src/components/breathing/BreathCircle";
import HapticsNotice from "@/src/components/breathing/HapticsNotice";
import { useLeadingCue } from "@/src/components/breathing/useLeadingCue";
import { useRitual } from "@/src/components/breathing/useRitual";
import { useSample } from "@/src/components/breathing/useSample";
import Button from "@/src/components/common/Button";
import MutedText from "@/src/components/common/MutedText";
import Page from "@/src/components/common/Page";
import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { phaseOf } from "@/src/lib/breathing/pacing";
import { planSample } from "@/src/lib/breathing/plan";
import { CUE_MEANINGS, spellOut } from "@/src/lib/breathing/teaching";

export default function FeelPatternScreen(): ReactElement {
  const { colors } = useTheme();
  const { ritual, breath } = useRitual("ritualId");
  const { pacing, play } = useSample();
  const cue = useLeadingCue();
  const size = useEmblemSize(540);
  const phase = phaseOf(pacing);
  const reached = pacing?.status === "finished" ? "end" : phase?.kind;

  const footer = (
    <Button
      mode="contained"
      icon={mdiPlay}
      onPress={() => play(planSample(breath, true))}
    >
      Play one breath
    </Button>
  );
  return (
    <Page intro={`${ritual.name}: ${spellOut(breath)}`} footer={footer}>
      <HapticsNotice />
      <BreathCircle phase={phase} label="Ready" size={size} />
      {cue ? (
        <View>
          {[...breath.map(({ kind }) => kind), "end" as const].map((kind) => (
            <Text
              key={kind}
              variant="bodyLarge"
              style={[
                styles.feel,
                kind === reached && {
                  backgroundColor: colors.secondaryContainer,
                  color: colors.onSecondaryContainer,
                },
              ]}
            >
              {CUE_MEANINGS[cue][kind]}
            </Text>
          ))}
        </View>
      ) : (
        <MutedText style={styles.feel}>
          With nothing to feel or hear, the circle is your guide.
        </MutedText>
      )}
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
