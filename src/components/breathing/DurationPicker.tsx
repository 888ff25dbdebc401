import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useBreathingSettings } from "./useBreathingSettings";
import { useTypedSetting } from "./useTypedSetting";
import {
  BAD_MINUTES,
  parseMinutes,
  QUICK_MINUTES,
} from "@/src/lib/breathing/duration";

import Choice from "../common/Choice";
import Field from "../common/Field";

const OPTIONS = [
  ...QUICK_MINUTES.map((value) => ({ value, label: `${value} min` })),
  { value: "other", label: "Other" } as const,
];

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
  const [typed, setTyped] = useState(String(settings.minutes));
  const [other, setOther] = useState(!QUICK_MINUTES.includes(settings.minutes));

  function enter(text: string): void {
    const minutes = parseMinutes(text);
    setTyped(text);
    setting.typed(typed, text, minutes);
    onValid(minutes !== null);
  }

  function choose(value: number | "other"): void {
    setOther(value === "other");
    if (value === "other") return;
    setTyped(String(value));
    setting.settle(value);
    onValid(true);
  }

  return (
    <View style={styles.picker}>
      <Choice
        look="grid"
        label="Duration"
        options={OPTIONS}
        value={other ? "other" : settings.minutes}
        onChoose={choose}
      />
      {other && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: 10 } });
