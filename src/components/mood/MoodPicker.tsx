import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple, useTheme } from "react-native-paper";

import { moodName, MOODS } from "@/src/lib/journal/moods";
import { spaceActivates } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

import MoodFace from "./MoodFace";

interface Props {
  /** With a value, even null, the faces are radio buttons. Without one they are plain buttons. */
  value?: number | null;
  onChoose(mood: number): void;
}

export default function MoodPicker({ value, onChoose }: Props): ReactElement {
  const { colors } = useTheme();
  const radio = value !== undefined;
  return (
    <View
      role={radio ? "radiogroup" : "group"}
      aria-label="Mood"
      style={styles.faces}
    >
      {MOODS.map((mood) => {
        const chosen = mood === value;
        const choose = (): void => onChoose(mood);
        return (
          <TouchableRipple
            key={mood}
            role={radio ? "radio" : "button"}
            aria-label={moodName(mood)}
            {...(radio && {
              "aria-checked": chosen,
              ...spaceActivates(choose),
            })}
            borderless
            onPress={choose}
            style={[
              layout.target,
              styles.face,
              chosen && { backgroundColor: colors.primary },
            ]}
          >
            <View style={[layout.centred, styles.content]}>
              <MoodFace
                mood={mood}
                size={32}
                color={chosen ? colors.onPrimary : colors.primary}
              />
              <Text
                variant="labelMedium"
                style={{ color: chosen ? colors.onPrimary : colors.onSurface }}
              >
                {moodName(mood)}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: "row", flexWrap: "wrap" },
  face: { flexGrow: 1, borderRadius: 12 },
  content: { gap: 2, paddingVertical: 6 },
});
