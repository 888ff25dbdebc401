import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/src/ui/styles/layout";

import NoticeBar from "../shell/NoticeBar";

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

/** A flat bar that is free to grow, with notices in the room beside its title. Paper's has a fixed height, which cuts large text off. */
export default function Header({ title, left, right }: Props): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: colors.background }}>
      <View style={[layout.column, styles.bar]}>
        {left}
        <View
          style={[styles.middle, left ? styles.besideButton : styles.alone]}
        >
          <Text role="heading" variant="titleLarge" style={styles.title}>
            {title}
          </Text>
          <NoticeBar inFront={useIsFocused()} style={styles.notice} />
        </View>
        {right}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "flex-start",
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  middle: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
  },
  title: { maxWidth: "100%", paddingVertical: 10 },
  // With less room than this, a notice goes under the title.
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 130,
    alignItems: "flex-end",
  },
  alone: { marginStart: 12 },
  besideButton: { marginStart: 4 },
});
