import { mdiSproutOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, useTheme } from "react-native-paper";

import { useAppSelector } from "@/src/hooks/useStore";
import { streakShown } from "@/src/lib/progress/streak";
import { countOf } from "@/src/lib/words";
import { layout } from "@/src/ui/styles/layout";

import MutedText from "../common/MutedText";

export default function StreakCount({
  today,
}: {
  today: string;
}): ReactElement {
  const { colors } = useTheme();
  const days = useAppSelector((state) =>
    streakShown(state.progress.streak, today),
  );
  return (
    <View style={[layout.row, layout.centred]}>
      <Icon source={mdiSproutOutline} size={20} color={colors.primary} />
      <MutedText variant="bodyLarge">{`Streak: ${countOf(days, "day")}`}</MutedText>
    </View>
  );
}
