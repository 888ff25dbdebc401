import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useShortWindow } from "@/src/hooks/useShortWindow";
import { layout } from "@/src/ui/styles/layout";

import Panel from "./Panel";
import { useBottomInset } from "./useBottomInset";

/** The panel that stays under the thumb while the rest of a screen scrolls. */
export default function Footer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[layout.column, { paddingBottom: useBottomInset() }]}>
      <Panel style={[styles.panel, useShortWindow() && styles.low]}>
        {children}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { margin: 12, marginTop: 4, paddingVertical: 12 },
  low: { marginBottom: 4, paddingVertical: 6 },
});
