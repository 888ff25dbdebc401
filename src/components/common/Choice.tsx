import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { layout, TARGET } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import Checkable from "./Checkable";

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  /** One value makes radio buttons, and a list makes checkboxes. */
  value: T | readonly T[] | null;
  onChoose(value: T): void;
  /** Segments suit two or three options. Chips wrap. */
  look?: "segments" | "chips";
}

/** Segmented buttons or chips. Paper's own don't tell a browser's screen reader which one is chosen. */
export default function Choice<T extends string | number>({
  label,
  options,
  value,
  onChoose,
  look = "segments",
}: Props<T>): ReactElement {
  const { colors } = useAppTheme();
  const many = Array.isArray(value);
  const segments = look === "segments";

  return (
    <View
      role={many ? "group" : "radiogroup"}
      aria-label={label}
      style={
        segments
          ? [styles.segments, { borderColor: colors.outlineVariant }]
          : layout.row
      }
    >
      {options.map((option) => {
        const chosen = many
          ? value.includes(option.value)
          : value === option.value;
        return (
          <Checkable
            key={option.value}
            role={many ? "checkbox" : "radio"}
            label={option.label}
            checked={chosen}
            onPress={() => onChoose(option.value)}
            style={[
              layout.target,
              layout.centred,
              segments ? styles.segment : styles.chip,
              chosen
                ? {
                    backgroundColor: colors.shape,
                    borderColor: colors.shapeEdge,
                  }
                : {
                    borderColor: segments
                      ? "transparent"
                      : colors.surfaceVariant,
                  },
            ]}
          >
            <Text
              variant="labelLarge"
              style={[
                layout.centredText,
                { color: chosen ? colors.onShape : colors.onSurface },
              ]}
            >
              {option.label}
            </Text>
          </Checkable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderWidth: 1,
    borderRadius: TARGET / 2,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: TARGET / 2,
  },
  chip: { borderWidth: 2, borderRadius: 8, paddingHorizontal: 10 },
});
