import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { PulseStyle } from "@/src/lib/breathing/pulses";
import type { BreathingSettings } from "@/src/lib/breathing/settings";
import type { HapticStrength } from "@/src/lib/breathing/strength";

import CantFeelIt from "./CantFeelIt";
import TitledChoice from "./TitledChoice";
import { useBreathingSettings } from "./useBreathingSettings";
import type { Sample } from "./useSample";
import Button from "../common/Button";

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

export default function PulseSettings({
  sample,
}: {
  sample: Sample;
}): ReactElement {
  const [{ pulses, hapticStrength }, change] = useBreathingSettings();
  const [helping, setHelping] = useState(false);

  function tryOut(choice: Partial<BreathingSettings>): void {
    change(choice);
    sample.play();
  }

  return (
    <>
      <TitledChoice
        label="Pulses"
        state={STYLES.find(({ value }) => value === pulses)?.state}
        options={STYLES}
        value={pulses}
        onChoose={(style) => tryOut({ pulses: style })}
      />
      <View>
        <TitledChoice
          label="Haptic strength"
          options={STRENGTHS}
          value={hapticStrength}
          onChoose={(strength) => tryOut({ hapticStrength: strength })}
        />
        <Button
          mode="text"
          onPress={() => setHelping(true)}
          style={styles.help}
        >
          {"Can't feel it?"}
        </Button>
      </View>
      {helping && <CantFeelIt onClose={() => setHelping(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The button's own padding is the gap beneath it.
  help: { alignSelf: "center", marginBottom: -10 },
});
