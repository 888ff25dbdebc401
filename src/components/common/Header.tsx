import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Appbar, Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/src/ui/styles/layout";

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** Paper's bar, free to grow. `Appbar.Header` has a fixed height and `Appbar.Content` one line, which cut large text off. */
export default function Header({ title, left, right }: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.background }}>
      <Appbar style={[layout.column, styles.bar]}>
        {left}
        <Text
          role="heading"
          variant="titleLarge"
          style={[layout.fill, left ? styles.besideButton : styles.alone]}
        >
          {title}
        </Text>
        {right}
      </Appbar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    height: undefined,
    backgroundColor: "transparent",
    paddingHorizontal: 8,
  },
  alone: { marginStart: 12 },
  besideButton: { marginStart: 4 },
});
