import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { timeInWords } from "@/src/lib/dateWords";
import { isolated } from "@/src/lib/direction";
import { moodName, tagName } from "@/src/lib/journal/moods";
import type { MoodEntry } from "@/src/lib/schemas/records";
import { layout } from "@/src/ui/styles/layout";

import { rowStyles } from "./rowStyles";
import MemberText from "../common/MemberText";
import MutedText from "../common/MutedText";
import MoodFace from "../journal/MoodFace";

function CheckInRow({ checkIn }: { checkIn: MoodEntry }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id, mood, tags, note, otherNotes, createdAt, utcOffsetMin } = checkIn;
  const details = [timeInWords(createdAt, utcOffsetMin), ...tags.map(tagName)];
  const notes = [
    note.trim(),
    ...otherNotes.map(
      (other) => `Also written on another device: ${isolated(other)}`,
    ),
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
            <MemberText key={text} text={text} style={rowStyles.note} />
          ))}
        </View>
      </View>
    </TouchableRipple>
  );
}

export default memo(CheckInRow);
