import { mdiBrightness4, mdiClose, mdiHeadphones, mdiWaveform } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { dimChanged } from "@/src/store/slices/breathingSlice";

import PauseButton from "./PauseButton";
import type { SheetName } from "./SessionSheet";
import Tool from "./Tool";
import { useTakesFocus } from "./useTakesFocus";
import Panel from "../common/Panel";

interface Props {
  onOpen(sheet: SheetName): void;
  onEnd(): void;
}

export default function SessionControls({
  onOpen,
  onEnd,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const breathing = useAppSelector(selectIsBreathing);
  return (
    <Panel style={styles.panel}>
      <View style={styles.pause}>
        <PauseButton ref={useTakesFocus()} />
      </View>
      <View style={styles.tools}>
        <Tool
          icon={mdiBrightness4}
          label="Screen dim"
          disabled={!breathing}
          onPress={() => dispatch(dimChanged(true))}
        />
        <Tool
          icon={mdiHeadphones}
          label="Sound"
          onPress={() => onOpen("sound")}
        />
        <Tool
          icon={mdiWaveform}
          label="Guidance"
          onPress={() => onOpen("guidance")}
        />
        <Tool icon={mdiClose} label="End" onPress={onEnd} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 4, gap: 0 },
  pause: { padding: 8, paddingBottom: 6 },
  tools: { flexDirection: "row", flexWrap: "wrap" },
});
