import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout } from "@/src/ui/styles/layout";

interface Props {
  top?: ReactNode;
  children: ReactNode;
  controls: ReactNode;
}

/** One calm thing in the centre and the controls under the thumb. With large text the centre scrolls, and the controls stay. */
export default function Stage({
  top,
  children,
  controls,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layout.fill,
        layout.column,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <ScrollView contentContainerStyle={styles.page}>
        {top}
        <View style={[layout.centred, styles.centre]}>{children}</View>
      </ScrollView>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 4, gap: 4 },
  centre: { flexGrow: 1, gap: 12 },
  controls: { padding: 16, paddingTop: 8 },
});
