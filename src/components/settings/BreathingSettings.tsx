import { mdiVibrate } from "@mdi/js";
import type { ReactElement } from "react";

import { useSample } from "@/src/hooks/useSample";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { HapticStrength } from "@/src/lib/breathing/strength";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";

import TonesSetting from "../breathing/TonesSetting";
import Choice from "../common/Choice";
import Section from "../common/Section";
import SettingRow from "../common/SettingRow";

const SAMPLE = { inhaleS: 1.5, hold1S: 0, exhaleS: 1.5, hold2S: 0 };

const STRENGTHS: { value: HapticStrength; label: string }[] = [
  { value: "light", label: "Light" },
  { value: "medium", label: "Medium" },
  { value: "strong", label: "Strong" },
];

export default function BreathingSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const strength = useAppSelector(
    (state) => state.deviceSettings.hapticStrength,
  );
  const sample = useSample(SAMPLE);

  function choose(hapticStrength: HapticStrength): void {
    dispatch(deviceSettingsChanged({ hapticStrength }));
    sample.play();
  }

  return (
    <Section title="Breathing">
      <SettingRow
        icon={mdiVibrate}
        title="Haptic strength"
        state="Choose one to feel it"
      />
      <Choice
        label="Haptic strength"
        options={STRENGTHS}
        value={strength}
        onChoose={choose}
      />
      <TonesSetting />
    </Section>
  );
}
