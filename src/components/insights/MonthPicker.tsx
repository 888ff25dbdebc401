import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { addMonths, monthName } from "@/src/lib/progress/months";
import { layout } from "@/src/ui/styles/layout";

import IconAction from "../common/IconAction";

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
          <IconAction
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
          <IconAction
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
