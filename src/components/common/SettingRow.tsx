import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";

import MutedText from "./MutedText";

interface Props {
  icon: string;
  title: string;
  /** Its current state, in words. */
  state: string;
  /** Its control. */
  children?: ReactNode;
}

/** A row that isn't itself pressed. Paper's `List.Item` would tell a screen reader that it, and any control in it, is disabled. */
export default function SettingRow({
  icon,
  title,
  state,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.row, styles.row]}>
      <View style={styles.subject}>
        <Icon source={icon} size={24} color={colors.onSurfaceVariant} />
        <View style={layout.fill}>
          <Text variant="bodyLarge">{title}</Text>
          <MutedText>{state}</MutedText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TARGET, justifyContent: "flex-end" },
  subject: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textSize(160),
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
  },
});
