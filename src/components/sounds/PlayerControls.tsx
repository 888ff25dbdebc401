import { mdiRepeat } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { loopChosen } from "@/src/store/slices/soundsSlice";

import SleepTimerChoice from "./SleepTimerChoice";
import SoundVolume from "./SoundVolume";
import Panel from "../common/Panel";
import ToggleRow from "../common/ToggleRow";

export default function PlayerControls(): ReactElement {
  const dispatch = useAppDispatch();
  const loop = useAppSelector(({ sounds }) => sounds.loop);
  const timed = useAppSelector(({ sounds }) => sounds.timer !== null);
  const whenOff = timed ? "Repeats until the timer ends" : "Plays once";

  return (
    <Panel style={styles.panel}>
      <SoundVolume />
      <ToggleRow
        icon={mdiRepeat}
        title="Loop"
        state={loop ? "Repeats" : whenOff}
        value={loop}
        onChange={(on) => dispatch(loopChosen(on))}
      />
      <SleepTimerChoice />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 8, paddingTop: 8 } });
