import { mdiAccountVoice, mdiWeatherNight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useBreathingSettings } from "./useBreathingSettings";
import { useSample } from "./useSample";
import { useAppSelector } from "@/src/hooks/useStore";
import type { PulseStyle } from "@/src/lib/breathing/pulses";
import type { BreathingSettings } from "@/src/lib/breathing/settings";
import type { HapticStrength } from "@/src/lib/breathing/strength";
import { layout } from "@/src/ui/styles/layout";

import Choice from "../common/Choice";
import MutedText from "../common/MutedText";
import ToggleRow from "../common/ToggleRow";
import TonesSetting from "./TonesSetting";
import WhenLockedSetting from "./WhenLockedSetting";

const STYLES: { value: PulseStyle; label: string; state: string }[] = [
  { value: "full", label: "Full", state: "All through each breath" },
  { value: "sparse", label: "Sparse", state: "Only as each phase starts" },
  { value: "off", label: "Off", state: "Follow the tones or the circle" },
];

const STRENGTHS: { value: HapticStrength; label: string }[] = [
  { value: "light", label: "Light" },
  { value: "medium", label: "Medium" },
  { value: "strong", label: "Strong" },
];

/** How a session guides. The Guidance sheet and Settings both show these. */
export default function GuidanceRows(): ReactElement {
  const [settings, change] = useBreathingSettings();
  const sleepWaits = useAppSelector(
    ({ breathing: { setup } }) =>
      setup !== null && setup.forSleep !== settings.forSleep,
  );
  const sample = useSample();

  function tryOut(choice: Partial<BreathingSettings>): void {
    change(choice);
    sample.play();
  }

  return (
    <>
      <View style={styles.choice}>
        <View style={[layout.row, styles.apart]}>
          <Text variant="bodyLarge">Pulses</Text>
          <MutedText>
            {STYLES.find(({ value }) => value === settings.pulses)?.state}
          </MutedText>
        </View>
        <Choice
          label="Pulses"
          options={STYLES}
          value={settings.pulses}
          onChoose={(pulses) => tryOut({ pulses })}
        />
      </View>
      <View style={styles.choice}>
        <Text variant="bodyLarge">Haptic strength</Text>
        <Choice
          label="Haptic strength"
          options={STRENGTHS}
          value={settings.hapticStrength}
          onChoose={(hapticStrength) => tryOut({ hapticStrength })}
        />
      </View>
      <TonesSetting onVolume={sample.playIfIdle} />
      <WhenLockedSetting />
      <ToggleRow
        icon={mdiWeatherNight}
        title="For sleep"
        state={
          sleepWaits
            ? "Changes at your next Start"
            : "Starts dark and fades away. Reset ignores it."
        }
        value={settings.forSleep}
        onChange={(forSleep) => change({ forSleep })}
      />
      <ToggleRow
        icon={mdiAccountVoice}
        title="Announce phases"
        state={
          settings.announcePhases ? "A screen reader says each one" : "Off"
        }
        value={settings.announcePhases}
        onChange={(announcePhases) => change({ announcePhases })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8 },
  apart: { justifyContent: "space-between", rowGap: 0 },
});
