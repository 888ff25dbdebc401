import { mdiLockOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";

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
import { useAppTheme } from "@/src/ui/styles/themes";

import RhythmCurve from "./RhythmCurve";
import MutedText from "../common/MutedText";

interface Props {
  ritual: Ritual;
  chosen: boolean;
  gated: boolean;
  onPress(): void;
}

/** Choosing a row changes only its colours, so that nothing moves under the finger. */
export default function RitualRow({
  ritual,
  chosen,
  gated,
  onPress,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const percent = useAppSelector((state) => selectBreathLength(state, ritual));
  const breath = breathOf(ritual, percent);
  const pattern = describeBreath(breath);
  const rate = `${countOf(breathsAMinute(breath), "breath")} a minute`;
  const state = gated ? ", premium" : chosen ? ", chosen" : "";

  return (
    <TouchableRipple
      role="button"
      aria-label={`${ritual.name}, ${pattern}${state}. ${rate}. ${ritual.description}`}
      borderless
      onPress={onPress}
      style={[
        styles.shape,
        chosen && {
          backgroundColor: colors.elevation.level2,
          borderColor: colors.shapeEdge,
        },
      ]}
    >
      <View style={[layout.target, styles.row]}>
        <RhythmCurve
          breath={breath}
          color={gated ? colors.outline : colors.primary}
          width={40}
          height={26}
        />
        <View style={layout.fill}>
          <View style={[layout.row, styles.names]}>
            <Text variant="titleMedium" style={styles.name}>
              {ritual.name}
            </Text>
            {gated && (
              <Icon
                source={mdiLockOutline}
                size={16}
                color={colors.onSurfaceVariant}
              />
            )}
            <MutedText variant="labelLarge" style={styles.pattern}>
              {pattern}
            </MutedText>
          </View>
          {ritual.description !== "" && (
            <MutedText variant="bodySmall">{ritual.description}</MutedText>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: 12, borderWidth: 2, borderColor: "transparent" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  names: { columnGap: 6, rowGap: 0 },
  name: { flexShrink: 1 },
  pattern: { marginStart: "auto" },
});
