import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLeadingCue } from "./useLeadingCue";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { deviceSettingsChanged } from "@/src/store/slices/deviceSettingsSlice";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";

/** An app can't tell whether its pulses were felt, so it asks, once on each device. */
export default function FeltQuestion({
  onNo,
}: {
  onNo(): void;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const cue = useLeadingCue();
  const asked = useAppSelector(
    (state) => state.deviceSettings.askedAboutPulses,
  );
  const [open, setOpen] = useState(
    !asked && (cue === "full" || cue === "sparse"),
  );

  useEffect(() => {
    if (open) dispatch(deviceSettingsChanged({ askedAboutPulses: true }));
  }, [open, dispatch]);

  function answer(felt: boolean): void {
    setOpen(false);
    if (!felt) onNo();
  }

  if (!open) return null;
  return (
    <View style={layout.column}>
      <Callout message="Did you feel the pulses?">
        <View style={styles.answers}>
          <Button mode="text" onPress={() => answer(true)}>
            Yes
          </Button>
          <Button mode="text" onPress={() => answer(false)}>
            No
          </Button>
        </View>
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", marginStart: -8 },
});
