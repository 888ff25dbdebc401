import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { moodName, MOODS } from "@/src/lib/journal/moods";
import { layout } from "@/src/ui/styles/layout";
import { useAppTheme } from "@/src/ui/styles/themes";

import MoodFace from "./MoodFace";
import Checkable from "../common/Checkable";

interface Props {
  /** With a value, even null, the faces are radio buttons. Without one they are plain buttons. */
  value?: number | null;
  onChoose(mood: number): void;
}

export default function MoodPicker({ value, onChoose }: Props): ReactElement {
  const { colors } = useAppTheme();
  const radio = value !== undefined;
  return (
    <View
      role={radio ? "radiogroup" : "group"}
      aria-label="Mood"
      style={styles.faces}
    >
      {MOODS.map((mood) => {
        const name = moodName(mood);
        const chosen = mood === value;
        const face = {
          onPress: () => onChoose(mood),
          style: [
            layout.target,
            styles.face,
            chosen && {
              backgroundColor: colors.shape,
              borderColor: colors.shapeEdge,
            },
          ],
          children: (
            <View style={[layout.centred, styles.content]}>
              <MoodFace
                mood={mood}
                size={32}
                color={chosen ? colors.onShape : colors.primary}
              />
              <Text
                variant="labelMedium"
                style={{ color: chosen ? colors.onShape : colors.onSurface }}
              >
                {name}
              </Text>
            </View>
          ),
        };
        return radio ? (
          <Checkable key={mood} label={name} checked={chosen} {...face} />
        ) : (
          <TouchableRipple
            key={mood}
            role="button"
            aria-label={name}
            borderless
            {...face}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: "row", flexWrap: "wrap" },
  face: {
    flexGrow: 1,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: "transparent",
  },
  content: { gap: 2, paddingVertical: 4 },
});
