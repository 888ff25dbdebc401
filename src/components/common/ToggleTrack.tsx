import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppTheme } from "@/src/ui/styles/themes";

/** How a Material 3 switch looks. Paper's is the platform's own control, which is 20 px high in a browser. */
export default function ToggleTrack({ on }: { on: boolean }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.track,
        on
          ? { backgroundColor: colors.shape, borderColor: colors.shapeEdge }
          : {
              backgroundColor: colors.surfaceVariant,
              borderColor: colors.outline,
            },
      ]}
    >
      <View
        style={
          on
            ? [styles.on, { backgroundColor: colors.onShape }]
            : [styles.off, { backgroundColor: colors.outline }]
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    justifyContent: "center",
  },
  off: { width: 16, height: 16, borderRadius: 8, marginStart: 6 },
  on: { width: 24, height: 24, borderRadius: 12, marginStart: 22 },
});
