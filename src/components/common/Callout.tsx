import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { layout } from "@/src/ui/styles/layout";

/** A banner that stays until its cause is dealt with. `children` are its actions; Paper's `Banner` takes only its own 40 px buttons. */
export default function Callout({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        layout.row,
        styles.callout,
        { backgroundColor: colors.secondaryContainer },
      ]}
    >
      <Text
        aria-live="polite"
        variant="bodyMedium"
        style={[styles.message, { color: colors.onSecondaryContainer }]}
      >
        {message}
      </Text>
      {children && <View style={[layout.row, styles.actions]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    borderRadius: 12,
    paddingStart: 16,
    paddingEnd: 8,
    paddingVertical: 4,
    justifyContent: "flex-end",
    rowGap: 0,
  },
  actions: { flexShrink: 1, justifyContent: "flex-end", rowGap: 0 },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: 8 },
});
