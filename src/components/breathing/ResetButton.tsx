import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useRitual } from "./useRitual";
import { useAppDispatch } from "@/src/hooks/useStore";
import { describeBreath } from "@/src/lib/breathing/pattern";
import { startReset } from "@/src/store/breathing/session";
import { layout } from "@/src/ui/styles/layout";

import Emblem from "../common/Emblem";

/** One tap, one minute, no count-in. */
export default function ResetButton(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { ritual, breath } = useRitual("resetRitualId");
  const size = useEmblemSize(520);
  const small = size < 240;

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
          style={[layout.centredText, { color: colors.onPrimary }]}
        >{`Breathe 1 min\n${describeBreath(breath)}`}</Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { transform: [{ scale: 0.97 }] } });
