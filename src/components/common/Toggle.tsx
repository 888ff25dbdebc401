import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A Material 3 switch with a 48 px target. The platform's is 20 px high in a browser. */
export default function Toggle({
  label,
  value,
  onChange,
}: Props): ReactElement {
  const { colors } = useTheme();
  const flip = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={flip}
      {...spaceActivates(flip)}
      style={({ pressed }) => [
        layout.target,
        layout.centred,
        pressed && styles.pressed,
      ]}
    >
      <View
        style={[
          styles.track,
          value
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : {
                backgroundColor: colors.surfaceVariant,
                borderColor: colors.outline,
              },
        ]}
      >
        <View
          style={
            value
              ? [styles.on, { backgroundColor: colors.onPrimary }]
              : [styles.off, { backgroundColor: colors.outline }]
          }
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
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
