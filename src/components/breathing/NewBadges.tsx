import { mdiMedalOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { BADGES } from "@/src/constants/badges";
import { useAppSelector } from "@/src/hooks/useStore";
import { layout } from "@/src/ui/styles/layout";

/** The badges earned since a session began. Older ones may arrive from the server meanwhile, and aren't news. */
export default function NewBadges({
  since,
}: {
  since: string;
}): ReactElement[] {
  const { colors } = useTheme();
  return useAppSelector((state) => state.progress.badges)
    .filter(({ earnedAt }) => Date.parse(earnedAt) >= Date.parse(since))
    .map(({ code }) => (
      <View key={code} style={[layout.row, layout.centred]}>
        <Icon source={mdiMedalOutline} size={20} color={colors.primary} />
        <Text variant="bodyLarge">{`New badge: ${BADGES[code].name}`}</Text>
      </View>
    ));
}
