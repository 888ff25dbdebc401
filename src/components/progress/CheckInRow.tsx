import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { moodName, tagName } from "@/src/lib/journal/moods";
import { timeOf } from "@/src/lib/progress/history";
import type { MoodEntry } from "@/src/lib/schemas/records";
import { timeInWords } from "@/src/lib/timeOfDay";
import { layout } from "@/src/ui/styles/layout";

import MutedText from "../common/MutedText";
import MoodFace from "../journal/MoodFace";
import { rowStyles } from "./rowStyles";

function CheckInRow({ checkIn }: { checkIn: MoodEntry }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, mood, tags, note, otherNotes } = checkIn;
  const details = [timeInWords(timeOf(checkIn)), ...tags.map(tagName)];
  const notes = [
    note.trim(),
    ...otherNotes.map((other) => `Also written on another device: ${other}`),
  ].filter(Boolean);

  return (
    <TouchableRipple
      role="button"
      aria-label={["Check-in", moodName(mood), ...details, ...notes].join(", ")}
      borderless
      onPress={() => navigation.navigate("MoodCheckIn", { id })}
      style={[rowStyles.shape, { backgroundColor: colors.elevation.level2 }]}
    >
      <View style={rowStyles.content}>
        <MoodFace mood={mood} size={28} color={colors.primary} />
        <View style={layout.fill}>
          <Text variant="titleMedium">{moodName(mood)}</Text>
          <MutedText variant="bodySmall">{details.join(" · ")}</MutedText>
          {notes.map((text) => (
            <Text key={text} variant="bodyMedium" style={rowStyles.note}>
              {text}
            </Text>
          ))}
        </View>
      </View>
    </TouchableRipple>
  );
}

export default memo(CheckInRow);
