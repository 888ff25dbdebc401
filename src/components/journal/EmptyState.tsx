import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

import MutedText from "../common/MutedText";

interface Props {
  icon: string;
  title: string;
  hint?: string;
  /** What to do next. */
  children: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  hint,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[layout.centred, styles.empty]}>
      <Icon source={icon} size={56} color={colors.primary} />
      <Text variant="titleLarge" style={layout.centredText}>
        {title}
      </Text>
      {hint && <MutedText style={layout.centredText}>{hint}</MutedText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, gap: 16, padding: 16 },
});
