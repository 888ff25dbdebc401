import { useNavigation } from "@react-navigation/native";
import { createSelector } from "@reduxjs/toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { moodName } from "@/src/lib/journal/moods";
import { selectMoods } from "@/src/store/records/selectors";
import type { RootState } from "@/src/store/types";
import { layout } from "@/src/ui/styles/layout";

import MoodPicker from "./MoodPicker";

const selectLastMoodOn = createSelector(
  [selectMoods, (_state: RootState, date: string) => date],
  (moods, date) =>
    moods
      .filter(({ localDate }) => localDate === date)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0]
      ?.mood,
);

/** Today's latest check-in, and the faces. One opens a new check-in with that mood chosen, so Save is the second tap. */
export default function CheckInCard({
  today,
}: {
  today: string;
}): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const latest = useAppSelector((state) => selectLastMoodOn(state, today));
  return (
    <View style={styles.card}>
      <View style={[layout.row, styles.top]}>
        <Text
          role="heading"
          aria-level={2}
          variant="titleMedium"
          style={styles.heading}
        >
          How do you feel?
        </Text>
        {latest !== undefined && (
          <Text variant="labelLarge" style={{ color: colors.primary }}>
            {`Today: ${moodName(latest)}`}
          </Text>
        )}
      </View>
      <MoodPicker
        onChoose={(mood) => navigation.navigate("MoodCheckIn", { mood })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  top: { justifyContent: "space-between", rowGap: 0 },
  heading: { flexShrink: 1 },
});
