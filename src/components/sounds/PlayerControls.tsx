import { mdiRepeat, mdiTimerOutline, mdiVolumeHigh } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { SLEEP_MINUTES } from "@/src/lib/sounds/sleepTimer";
import { timeInWords } from "@/src/lib/timeOfDay";
import { soundsChanged } from "@/src/store/slices/soundsSlice";
import { setSleepTimer } from "@/src/store/thunks/sounds";

import Choice from "../common/Choice";
import Panel from "../common/Panel";
import SettingRow from "../common/SettingRow";
import ToggleRow from "../common/ToggleRow";
import VolumeSlider from "./VolumeSlider";

const TIMERS = [
  { value: 0, label: "Off" },
  ...SLEEP_MINUTES.map((value) => ({ value, label: `${value} min` })),
];

export default function PlayerControls(): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { loop, volume, timer } = useAppSelector((state) => state.sounds);

  return (
    <Panel style={styles.panel}>
      <View style={styles.volume}>
        <Icon
          source={mdiVolumeHigh}
          size={24}
          color={colors.onSurfaceVariant}
        />
        <VolumeSlider
          value={volume}
          onChange={(level) => dispatch(soundsChanged({ volume: level }))}
        />
      </View>
      <ToggleRow
        icon={mdiRepeat}
        title="Loop"
        state={loop ? "Repeats" : "Plays once"}
        value={loop}
        onChange={(on) => dispatch(soundsChanged({ loop: on }))}
      />
      <SettingRow
        icon={mdiTimerOutline}
        title="Sleep timer"
        state={
          timer
            ? `Fades out at ${timeInWords(new Date(timer.endsAt))}`
            : "Not set"
        }
      />
      <Choice
        label="Sleep timer"
        options={TIMERS}
        value={timer?.minutes ?? 0}
        onChoose={(minutes) => dispatch(setSleepTimer(minutes || null))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, paddingTop: 8 },
  volume: { flexDirection: "row", alignItems: "center", gap: 16 },
});
