import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTakesFocus } from "./useTakesFocus";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Panel from "../common/Panel";
import PauseButton from "./PauseButton";

interface Props {
  onGuidance(): void;
  onEnd(): void;
}

export default function SessionControls({
  onGuidance,
  onEnd,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const breathing = useAppSelector(selectIsBreathing);
  return (
    <Panel style={styles.panel}>
      <PauseButton ref={useTakesFocus()} />
      <View style={[layout.row, styles.others]}>
        <Button
          mode="text"
          disabled={!breathing}
          onPress={() => dispatch(dimChanged(true))}
          style={styles.other}
        >
          Screen dim
        </Button>
        <Button mode="text" onPress={onGuidance} style={styles.other}>
          Guidance
        </Button>
        <Button mode="text" onPress={onEnd} style={styles.other}>
          End
        </Button>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12, paddingBottom: 4, gap: 4 },
  others: { gap: 0 },
  other: { flexGrow: 1 },
});
