import { useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import {
  BAD_MINUTES,
  parseMinutes,
  QUICK_MINUTES,
} from "@/src/lib/breathing/duration";
import { layout, TARGET } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import { useBreathingSettings } from "./useBreathingSettings";
import { useTypedSetting } from "./useTypedSetting";
import Checkable from "../common/Checkable";
import Field from "../common/Field";

const OPTIONS = [...QUICK_MINUTES, null];

interface OptionProps {
  /** Null is "Other". */
  minutes: number | null;
  checked: boolean;
  /** Four to a row, where they don't all fit in one. */
  narrow: boolean;
  onPress(): void;
}

function Option({
  minutes,
  checked,
  narrow,
  onPress,
}: OptionProps): ReactElement {
  const { colors } = useAppTheme();
  const [ink, quietInk] = checked
    ? [colors.onShape, colors.onShape]
    : [colors.onSurface, colors.onSurfaceVariant];
  return (
    <Checkable
      label={minutes ? `${minutes} min` : "Other"}
      checked={checked}
      onPress={onPress}
      style={[
        layout.target,
        layout.centred,
        styles.option,
        narrow ? styles.quarter : styles.seventh,
        checked && {
          backgroundColor: colors.shape,
          borderColor: colors.shapeEdge,
        },
      ]}
    >
      <View style={layout.centred}>
        {minutes && (
          <Text variant="titleMedium" style={{ color: ink }}>
            {minutes}
          </Text>
        )}
        <Text variant="labelMedium" style={{ color: quietInk }}>
          {minutes ? "min" : "Other"}
        </Text>
      </View>
    </Checkable>
  );
}

/** `onValid` is told whether what is shown is a duration. */
export default function DurationPicker({
  onValid,
}: {
  onValid(valid: boolean): void;
}): ReactElement {
  const [settings, change] = useBreathingSettings();
  const setting = useTypedSetting(settings.minutes, (minutes) =>
    change({ minutes }),
  );
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [typed, setTyped] = useState(String(settings.minutes));
  const [other, setOther] = useState(!QUICK_MINUTES.includes(settings.minutes));

  function enter(text: string): void {
    const minutes = parseMinutes(text);
    setTyped(text);
    setting.typed(typed, text, minutes);
    onValid(minutes !== null);
  }

  function choose(minutes: number | null): void {
    setOther(minutes === null);
    if (minutes === null) return;
    setTyped(String(minutes));
    setting.settle(minutes);
    onValid(true);
  }

  // The panel grows upwards, so with the field first the choices stay under the finger.
  return (
    <>
      {other && (
        <View style={styles.field}>
          <Field
            label="Minutes"
            value={typed}
            onChangeText={enter}
            onBlur={() => setting.settle()}
            inputMode="numeric"
            selectTextOnFocus
            hint="From 1 to 60"
            error={parseMinutes(typed) === null ? BAD_MINUTES : null}
          />
        </View>
      )}
      <View
        role="radiogroup"
        aria-label="Duration"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.options}
      >
        {OPTIONS.map((minutes) => (
          <Option
            key={minutes ?? "other"}
            minutes={minutes}
            checked={minutes === (other ? null : settings.minutes)}
            narrow={width < OPTIONS.length * TARGET}
            onPress={() => choose(minutes)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 12 },
  options: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  option: { borderRadius: 12, borderWidth: 2, borderColor: "transparent" },
  seventh: { flexGrow: 1, maxWidth: "33%" },
  quarter: { width: "25%" },
});
