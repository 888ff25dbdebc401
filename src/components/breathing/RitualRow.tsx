import { mdiLockOutline } from "@mdi/js";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import {
  breathOf,
  breathsAMinute,
  describeBreath,
} from "@/src/lib/breathing/pattern";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { countOf } from "@/src/lib/words";
import { selectBreathLength } from "@/src/store/breathing/selectors";
import { layout } from "@/src/ui/styles/layout";

import MutedText from "../common/MutedText";
import RhythmCurve from "./RhythmCurve";

interface Props {
  ritual: Ritual;
  chosen: boolean;
  gated: boolean;
  onPress(): void;
  /** What the card opens to show while it is chosen. */
  children: ReactNode;
}

export default function RitualRow({
  ritual,
  chosen,
  gated,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const percent = useAppSelector((state) => selectBreathLength(state, ritual));
  const breath = breathOf(ritual, percent);
  const pattern = describeBreath(breath);
  const rate = `${countOf(breathsAMinute(breath), "breath")} a minute`;
  const state = gated ? ", premium" : chosen ? ", chosen" : "";

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.elevation.level2 },
        { borderColor: chosen ? colors.primary : colors.elevation.level2 },
      ]}
    >
      <TouchableRipple
        role="button"
        aria-label={`${ritual.name}, ${pattern}${state}. ${rate}. ${ritual.description}`}
        onPress={onPress}
      >
        <View style={styles.row}>
          <RhythmCurve
            breath={breath}
            color={gated ? colors.outline : colors.primary}
          />
          <View style={layout.fill}>
            <View style={[layout.row, styles.names]}>
              <Text variant="titleMedium">{ritual.name}</Text>
              {gated && (
                <Icon
                  source={mdiLockOutline}
                  size={16}
                  color={colors.onSurfaceVariant}
                />
              )}
              <Text
                variant="titleMedium"
                style={[styles.pattern, { color: colors.primary }]}
              >
                {pattern}
              </Text>
            </View>
            <MutedText variant="labelMedium">{rate}</MutedText>
            {ritual.description !== "" && (
              <MutedText variant="bodySmall">{ritual.description}</MutedText>
            )}
          </View>
        </View>
      </TouchableRipple>
      {chosen && <View style={styles.options}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 12, borderWidth: 2, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 10 },
  names: { columnGap: 6, rowGap: 0 },
  pattern: { marginStart: "auto" },
  options: { padding: 10, paddingTop: 0, gap: 10 },
});
