import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, type TextStyle } from "react-native";
import { Text } from "react-native-paper";

import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useAppDispatch } from "@/src/hooks/useStore";
import { cycleMsOf, describeBreath } from "@/src/lib/breathing/pattern";
import { startReset } from "@/src/store/breathing/session";
import { layout } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";
import { useAppTheme } from "@/src/ui/styles/themes";

import { useRitual } from "./useRitual";
import Emblem from "../common/Emblem";

/** No more characters fit on the disc's last line. */
const LONGEST_PATTERN = 11;
const LARGEST_TEXT = 1.15;

/** One tap, one minute, no count-in. */
export default function ResetButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { ritual, breath } = useRitual("resetRitualId");
  const size = useEmblemSize(520);
  const small = size < 240;
  const pattern = describeBreath(breath);
  const pace =
    pattern.length > LONGEST_PATTERN
      ? `${Math.round(cycleMsOf(breath) / 1000)} s each`
      : pattern;
  const words = (fontSize: number, lineHeight: number): TextStyle => ({
    color: colors.onShape,
    textAlign: "center",
    fontSize: textSize(fontSize, LARGEST_TEXT),
    lineHeight: textSize(lineHeight, LARGEST_TEXT),
  });

  function reset(): void {
    dispatch(startReset(ritual));
    navigation.navigate("Session");
  }

  return (
    <Pressable
      role="button"
      aria-label="Reset"
      accessibilityHint="Starts a minute of paced breathing"
      onPress={reset}
      style={({ pressed }) => [
        { borderRadius: size / 2 },
        pressed && styles.pressed,
      ]}
    >
      <Emblem size={size} />
      <View style={[StyleSheet.absoluteFill, layout.centred]}>
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={small ? words(26, 30) : words(36, 44)}
        >
          Reset
        </Text>
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={small ? words(13, 16) : words(14, 20)}
        >{`Breathe 1 min\n${pace}`}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.97 }] } });
