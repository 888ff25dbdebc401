import { mdiMinus, mdiPlus } from "@mdi/js";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "@/src/ui/styles/layout";

import Field from "../common/Field";
import IconButton from "../common/IconButton";

type Props = ComponentProps<typeof Field> & { onStep(direction: 1 | -1): void };

/** A decimal that can be typed, or stepped down and up. */
export default function Stepper({ onStep, ...field }: Props): ReactElement {
  const name = field.label.replace(" seconds", "").toLowerCase();
  return (
    <View style={styles.row}>
      <View style={styles.step}>
        <IconButton
          icon={mdiMinus}
          label={`Decrease ${name}`}
          onPress={() => onStep(-1)}
        />
      </View>
      <View style={layout.fill}>
        <Field inputMode="decimal" selectTextOnFocus {...field} />
      </View>
      <View style={styles.step}>
        <IconButton
          icon={mdiPlus}
          label={`Increase ${name}`}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  // Level with the box, whether or not an error shows beneath it.
  step: { marginTop: 24 },
});
