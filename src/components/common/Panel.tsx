import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

/** The rounded, tinted surface that holds a group of controls or a card's content. Paper's is an animated view, which on iOS never shrinks. */
export default function Panel({ style, ...props }: ViewProps): ReactElement {
  const backgroundColor = useTheme().colors.elevation.level2;
  return <View style={[styles.panel, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { borderRadius: 12, padding: 16, gap: 12 },
});
