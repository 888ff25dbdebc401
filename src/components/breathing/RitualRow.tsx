import { mdiLockOutline, mdiRadioboxBlank, mdiRadioboxMarked } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import {
  breathLengthsFor,
  describePattern,
  type BreathLength,
} from "@/src/lib/breathing/pattern";
import type { Ritual } from "@/src/lib/schemas/catalogue";
import { selectBreathLength } from "@/src/store/selectors/breathing";
import { breathLengthChosen } from "@/src/store/slices/deviceSettingsSlice";
import { layout } from "@/src/ui/styles/layout";

import Choice from "../common/Choice";
import MutedText from "../common/MutedText";

interface Props {
  ritual: Ritual;
  chosen: boolean;
  locked: boolean;
  onPress(): void;
}

/** The chosen ritual opens to show its breath length. */
export default function RitualRow({
  ritual,
  chosen,
  locked,
  onPress,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const percent = useAppSelector((state) => selectBreathLength(state, ritual));
  const pattern = describePattern(ritual, percent);
  const steps = breathLengthsFor(ritual).map((value) => ({
    value,
    label: `${value}%`,
  }));
  const choose = (step: BreathLength): unknown =>
    dispatch(breathLengthChosen({ ritualId: ritual.id, percent: step }));

  return (
    <View
      style={[
        styles.shape,
        styles.card,
        chosen && { backgroundColor: colors.elevation.level2 },
      ]}
    >
      <TouchableRipple
        role="button"
        aria-label={`${ritual.name}, ${pattern}${locked ? ", premium" : chosen ? ", chosen" : ""}. ${ritual.description}`}
        onPress={onPress}
        style={styles.shape}
      >
        <View style={styles.row}>
          <Icon
            source={
              locked
                ? mdiLockOutline
                : chosen
                  ? mdiRadioboxMarked
                  : mdiRadioboxBlank
            }
            size={24}
            color={chosen ? colors.primary : colors.onSurfaceVariant}
          />
          <View style={layout.fill}>
            <View style={[layout.row, styles.names]}>
              <Text variant="titleMedium">{ritual.name}</Text>
              <Text variant="titleMedium" style={{ color: colors.primary }}>
                {pattern}
              </Text>
            </View>
            <MutedText>{ritual.description}</MutedText>
          </View>
        </View>
      </TouchableRipple>
      {chosen && steps.length > 1 && (
        <View style={styles.length}>
          <MutedText variant="labelLarge">Breath length</MutedText>
          <Choice
            label="Breath length"
            options={steps}
            value={percent}
            onChoose={choose}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: 12 },
  card: { overflow: "hidden", marginHorizontal: -8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 12 },
  names: { justifyContent: "space-between", rowGap: 0 },
  length: { padding: 12, paddingTop: 4, gap: 8 },
});
