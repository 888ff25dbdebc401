import { mdiPause, mdiPlay, mdiWeatherNight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/selectors/breathing";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import { endBreathing, togglePause } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Panel from "../common/Panel";

export default function SessionControls(): ReactElement {
  const dispatch = useAppDispatch();
  const breathing = useAppSelector(selectIsBreathing);
  return (
    <Panel>
      <Button
        mode="contained"
        icon={breathing ? mdiPause : mdiPlay}
        onPress={() => dispatch(togglePause())}
      >
        {breathing ? "Pause" : "Resume"}
      </Button>
      <View style={layout.row}>
        <Button
          icon={mdiWeatherNight}
          disabled={!breathing}
          onPress={() => dispatch(dimChanged(true))}
          style={styles.half}
        >
          Screen dim
        </Button>
        <Button onPress={() => dispatch(endBreathing())} style={styles.half}>
          End
        </Button>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: "35%" } });
