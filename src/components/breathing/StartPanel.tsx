import { mdiPlay, mdiTuneVariant, mdiWaveform, mdiWeatherNight } from "@mdi/js";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { planSession, secondsLeft } from "@/src/lib/breathing/plan";
import { hasTiringHolds } from "@/src/lib/breathing/teaching";
import { clockTime, countOf } from "@/src/lib/words";
import { selectEaseIn } from "@/src/store/breathing/selectors";
import { layout } from "@/src/ui/styles/layout";

import DurationPicker from "./DurationPicker";
import Tool from "./Tool";
import { useBreathingSettings } from "./useBreathingSettings";
import { useRitual } from "./useRitual";
import Button from "../common/Button";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";

interface Props {
  validMinutes: boolean;
  onValidMinutes(valid: boolean): void;
  onAdjust(): void;
  onGuidance(): void;
  onStart(): void;
}

/** The Breathe list's controls: how long, in what way, and Start. Short of room, the choices scroll and Start stays. */
export default function StartPanel({
  validMinutes,
  onValidMinutes,
  onAdjust,
  onGuidance,
  onStart,
}: Props): ReactElement {
  const { ritual, breath } = useRitual("ritualId");
  const [settings, change] = useBreathingSettings();
  const { minutes, forSleep } = settings;
  const easeIn = useAppSelector((state) => selectEaseIn(state, ritual.id));
  const plan = planSession(breath, minutes, { easeIn, forSleep });
  const notes = [
    forSleep && "For sleep starts dark and fades away.",
    hasTiringHolds(breath, minutes) &&
      "Long holds can tire you. For this long, an even pace may feel easier.",
  ].filter(Boolean);

  return (
    <Panel style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.choices}
      >
        {notes.length > 0 && (
          <MutedText variant="bodySmall" style={styles.inset}>
            {notes.join(" ")}
          </MutedText>
        )}
        <DurationPicker onValid={onValidMinutes} />
        <View style={styles.tools}>
          <Tool
            icon={mdiWeatherNight}
            label="For sleep"
            on={forSleep}
            onPress={() => change({ forSleep: !forSleep })}
          />
          <Tool icon={mdiTuneVariant} label="Adjust" onPress={onAdjust} />
          <Tool icon={mdiWaveform} label="Guidance" onPress={onGuidance} />
        </View>
      </ScrollView>
      <View style={layout.row}>
        <View style={[styles.summary, styles.inset]}>
          <Text variant="titleMedium">{ritual.name}</Text>
          <MutedText aria-live="polite">
            {validMinutes
              ? `${countOf(plan.breaths, "breath")}, ${clockTime(secondsLeft(plan))}`
              : "Choose a duration"}
          </MutedText>
        </View>
        <Button
          mode="contained"
          icon={mdiPlay}
          disabled={!validMinutes}
          onPress={onStart}
          style={styles.start}
        >
          Start
        </Button>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // At 360 wide, this leaves just the room for seven durations in a row.
  panel: {
    flexShrink: 1,
    paddingHorizontal: 4,
    paddingTop: 8,
    paddingBottom: 12,
    gap: 6,
  },
  choices: { gap: 6 },
  inset: { paddingHorizontal: 12 },
  tools: { flexDirection: "row", flexWrap: "wrap" },
  summary: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
  start: { flexGrow: 1, minWidth: "38%", marginHorizontal: 8 },
});
