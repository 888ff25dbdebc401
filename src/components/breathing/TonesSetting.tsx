import { mdiMusicNoteOutline, mdiVolumeMedium } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useBreathingSettings } from "./useBreathingSettings";
import { layout } from "@/src/ui/styles/layout";

import ToggleRow from "../common/ToggleRow";
import VolumeSlider from "../sounds/VolumeSlider";

/** `onVolume` is told of each change of volume, so that it can be heard. */
export default function TonesSetting({
  onVolume,
}: {
  onVolume(): void;
}): ReactElement {
  const { colors } = useTheme();
  const [{ tones, toneVolume }, change] = useBreathingSettings();
  return (
    <View>
      <ToggleRow
        icon={mdiMusicNoteOutline}
        title="Soft tones"
        state={tones ? "They rise and sink with your breath" : "Off"}
        value={tones}
        onChange={(on) => change({ tones: on })}
      />
      {tones && (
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
              onVolume();
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ volume: { gap: 16 } });
