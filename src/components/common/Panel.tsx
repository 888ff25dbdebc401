import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { Surface } from "react-native-paper";

/** The rounded, tinted surface that holds a group of controls or a card's content. */
export default function Panel({
  style,
  children,
  ...props
}: ViewProps): ReactElement {
  return (
    <Surface mode="flat" elevation={2} style={[styles.panel, style]} {...props}>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: 12, padding: 16, gap: 12 },
});
