import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

import { useBreathingSettings } from "./useBreathingSettings";
import Button from "../common/Button";

/** An app can't tell whether its pulses were felt, so it asks. The answer decides which cue is taught. */
export default function FeltQuestion({
  onAnswer,
}: {
  onAnswer(felt: boolean): void;
}): ReactElement {
  const [, change] = useBreathingSettings();

  function answer(felt: boolean): void {
    change({ feelsNoPulses: !felt });
    onAnswer(felt);
  }

  return (
    <View style={styles.question}>
      <Text variant="titleMedium" style={layout.centredText}>
        Did you feel the pulses?
      </Text>
      <View style={[layout.row, layout.centred]}>
        <Button mode="text" onPress={() => answer(true)} style={styles.answer}>
          Yes
        </Button>
        <Button mode="text" onPress={() => answer(false)} style={styles.answer}>
          No
        </Button>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: 8 },
  answer: { minWidth: 96 },
});
