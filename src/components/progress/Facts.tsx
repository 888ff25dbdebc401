import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

import Panel from "../common/Panel";
import MutedText from "../common/MutedText";

/** A card of figures by name. A screen reader hears each name with its figure. */
export default function Facts({
  facts,
}: {
  facts: Record<string, string | number>;
}): ReactElement {
  return (
    <Panel role="list">
      {Object.entries(facts).map(([name, value]) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-label={`${name}: ${value}`}
          style={[layout.row, styles.fact]}
        >
          <MutedText>{name}</MutedText>
          <Text variant="titleMedium">{value}</Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: "space-between", rowGap: 0 },
});
