import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { textSize } from "@/src/ui/styles/textSize";

import MutedText from "../common/MutedText";

/** A few large figures side by side, by name. A screen reader hears each name with its figure. */
export default function Figures({
  figures,
}: {
  figures: Record<string, string | number>;
}): ReactElement {
  return (
    <View role="list" style={styles.figures}>
      {Object.entries(figures).map(([name, value]) => (
        <View
          key={name}
          accessible
          role="listitem"
          aria-label={`${name}: ${value}`}
          style={styles.figure}
        >
          <Text variant="titleLarge">{value}</Text>
          <MutedText variant="bodySmall" style={styles.name}>
            {name}
          </MutedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  figure: { flexGrow: 1, maxWidth: "100%" },
  // A name breaks in two, so that three figures fit across a phone.
  name: { maxWidth: textSize(88) },
});
