import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

import Choice from "../common/Choice";
import MutedText from "../common/MutedText";

/** A choice under its title, with `state` saying what the chosen option means. */
export default function TitledChoice<T extends string | number>({
  state,
  ...choice
}: ComponentProps<typeof Choice<T>> & { state?: string }): ReactElement {
  return (
    <View style={styles.choice}>
      <View style={[layout.row, styles.apart]}>
        <Text variant="bodyLarge">{choice.label}</Text>
        {state && <MutedText>{state}</MutedText>}
      </View>
      <Choice {...choice} />
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8 },
  apart: { justifyContent: "space-between", rowGap: 0 },
});
