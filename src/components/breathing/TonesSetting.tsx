import { mdiMusicNoteOutline, mdiVolumeMedium } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { breathOf } from "@/src/lib/breathing/pattern";
import { planSample } from "@/src/lib/breathing/plan";
import { absorbSecondTap } from "@/src/ui/doubleTap";
import { layout } from "@/src/ui/styles/layout";

import { useBreathingSettings } from "./useBreathingSettings";
import type { Sample } from "./useSample";
import { TONES_CAVEAT } from "./useTonesOffer";
import Choice from "../common/Choice";
import ToggleRow from "../common/ToggleRow";
import VolumeSlider from "../sounds/VolumeSlider";

const SOUNDS = [
  { value: "breath", label: "Breath" },
  { value: "bells", label: "Bells" },
] as const;

const STATES = {
  breath: "A slow wave that swells and ebbs.",
  bells: "A bell at each turn, clear over rain.",
};

/** Long enough for the wave to swell. */
const SAMPLE = { inhaleS: 3, hold1S: 0, exhaleS: 4, hold2S: 0 };

interface Props {
  /** Lets a change of sound or volume be heard. */
  sample: Sample;
  onTurnedOn?(): void;
}

export default function TonesSetting({
  sample,
  onTurnedOn,
}: Props): ReactElement {
  const { colors } = useTheme();
  const [{ tones, toneSound, toneVolume }, change] = useBreathingSettings();
  return (
    <View style={styles.setting}>
      <ToggleRow
        icon={mdiMusicNoteOutline}
        title="Soft tones"
        state={
          (tones ? STATES[toneSound] : "A sound to breathe with.") +
          TONES_CAVEAT
        }
        value={tones}
        onChange={(on) => {
          // The rows that come or go move this switch from under the finger.
          absorbSecondTap();
          change({ tones: on });
          if (on) onTurnedOn?.();
        }}
      />
      {tones && (
        <>
          <Choice
            label="Tone sound"
            options={SOUNDS}
            value={toneSound}
            onChoose={(sound) => {
              change({ toneSound: sound });
              sample.play(planSample(breathOf(SAMPLE)));
            }}
          />
          <View style={[layout.row, styles.volume]}>
            <Icon
              source={mdiVolumeMedium}
              size={24}
              color={colors.onSurfaceVariant}
            />
            <VolumeSlider
              label="Tone volume"
              value={toneVolume}
              onChange={(level) => {
                change({ toneVolume: level });
                sample.playIfIdle();
              }}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: 8 },
  volume: { gap: 16 },
});
