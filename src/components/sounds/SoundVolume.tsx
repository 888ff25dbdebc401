import { mdiVolumeHigh, mdiVolumeOff } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { volumeChosen } from "@/src/store/slices/soundsSlice";

import { MUTED } from "./labels";
import VolumeSlider from "./VolumeSlider";
import MutedText from "../common/MutedText";

export default function SoundVolume(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const volume = useAppSelector(({ sounds }) => sounds.volume);
  return (
    <View>
      {/* Above the slider, which then stays under the finger in a panel that grows upwards. */}
      {volume === 0 && (
        <MutedText>{MUTED}. Slide it up to hear the sound.</MutedText>
      )}
      <View style={styles.row}>
        <Icon
          source={volume === 0 ? mdiVolumeOff : mdiVolumeHigh}
          size={24}
          color={colors.onSurfaceVariant}
        />
        <VolumeSlider
          value={volume}
          hasGain
          onChange={(level) => dispatch(volumeChosen(level))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16 },
});
