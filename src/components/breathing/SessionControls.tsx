import { mdiPause, mdiPlay, mdiWeatherNight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/selectors/breathing";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import { endBreathing, togglePause } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

import Action from "../common/Action";
import Panel from "../common/Panel";

export default function SessionControls(): ReactElement {
  const dispatch = useAppDispatch();
  const breathing = useAppSelector(selectIsBreathing);
  return (
    <Panel>
      <Action
        mode="contained"
        icon={breathing ? mdiPause : mdiPlay}
        onPress={() => dispatch(togglePause())}
      >
        {breathing ? "Pause" : "Resume"}
      </Action>
      <View style={layout.row}>
        <Action
          icon={mdiWeatherNight}
          disabled={!breathing}
          onPress={() => dispatch(dimChanged(true))}
          style={styles.half}
        >
          Screen dim
        </Action>
        <Action onPress={() => dispatch(endBreathing())} style={styles.half}>
          End
        </Action>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: "35%" } });
