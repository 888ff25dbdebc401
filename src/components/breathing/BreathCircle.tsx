import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useReducedMotion } from "@/src/hooks/useReducedMotion";
import type { LivePhase } from "@/src/lib/breathing/pacer";
import { LIVE_TEXT } from "@/src/ui/announce";
import { layout } from "@/src/ui/styles/layout";

import Emblem from "../common/Emblem";
import Breathing from "./Breathing";

interface Props {
  phase: LivePhase | null;
  label: string;
  size: number;
  /** Draws nothing, but a screen reader still hears the label. */
  unseen?: boolean;
}

export default function BreathCircle({
  phase,
  label,
  size,
  unseen,
}: Props): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  return (
    <View style={[layout.centred, { minHeight: size }, styles.wide]}>
      {!unseen && (
        <Breathing phase={phase} reducedMotion={reducedMotion}>
          <Emblem size={size} color={colors.primaryContainer} />
        </Breathing>
      )}
      <View
        style={[
          StyleSheet.absoluteFill,
          layout.centred,
          unseen && styles.unseen,
        ]}
      >
        <Text
          {...LIVE_TEXT}
          variant="displaySmall"
          style={[layout.centredText, { color: colors.onPrimaryContainer }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: "stretch" },
  unseen: { opacity: 0 },
});
