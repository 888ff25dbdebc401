import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

/** The rounded, tinted surface that holds a group of controls or a card's content. */
export default function Panel({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.elevation.level2 },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 12, padding: 16, gap: 12 },
});
