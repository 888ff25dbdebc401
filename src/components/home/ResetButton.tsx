import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { describePattern } from "@/src/lib/breathing/pattern";
import {
  selectBreathLength,
  selectDefaultRitual,
} from "@/src/store/selectors/breathing";
import { startBreathing } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

import Emblem from "../common/Emblem";

/** One tap, one minute, no count-in. */
export default function ResetButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const ritual = useAppSelector(selectDefaultRitual);
  const pattern = useAppSelector((state) =>
    describePattern(ritual, selectBreathLength(state, ritual)),
  );
  const size = useEmblemSize(520);
  const small = size < 240;

  function reset(): void {
    dispatch(startBreathing(ritual, 1, 0));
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
      <Emblem size={size} color={colors.primary} />
      <View style={[StyleSheet.absoluteFill, layout.centred]}>
        <Text
          variant={small ? "headlineMedium" : "displaySmall"}
          maxFontSizeMultiplier={1.15}
          style={{ color: colors.onPrimary }}
        >
          Reset
        </Text>
        <Text
          variant={small ? "labelMedium" : "labelLarge"}
          maxFontSizeMultiplier={1.15}
          style={{ color: colors.onPrimary }}
        >{`${pattern} · 1 min`}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.97 }] } });
