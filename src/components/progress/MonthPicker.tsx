import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { addMonths, monthName } from "@/src/lib/progress/months";
import { layout } from "@/src/ui/styles/layout";

import IconButton from "../common/IconButton";

interface Props {
  month: string;
  first: string;
  last: string;
  onChange(month: string): void;
}

export default function MonthPicker({
  month,
  first,
  last,
  onChange,
}: Props): ReactElement {
  return (
    <View style={styles.picker}>
      <View style={layout.target}>
        {month > first && (
          <IconButton
            icon={mdiChevronLeft}
            label="Previous month"
            onPress={() => onChange(addMonths(month, -1))}
          />
        )}
      </View>
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="titleMedium"
        style={[layout.fill, layout.centredText]}
      >
        {`${monthName(month)} ${month.slice(0, 4)}`}
      </Text>
      <View style={layout.target}>
        {month < last && (
          <IconButton
            icon={mdiChevronRight}
            label="Next month"
            onPress={() => onChange(addMonths(month, 1))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: "row", alignItems: "center" },
});
