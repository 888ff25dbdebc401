import { mdiMedalOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { BADGES } from "@/src/constants/badges";
import { useAppSelector } from "@/src/hooks/useStore";
import type { BadgeCode } from "@/src/lib/vocabulary";
import { layout } from "@/src/ui/styles/layout";

export default function NewBadges({
  before,
}: {
  before: BadgeCode[];
}): ReactElement[] {
  const { colors } = useTheme();
  return useAppSelector((state) => state.progress.badges)
    .filter(({ code }) => !before.includes(code))
    .map(({ code }) => (
      <View key={code} style={[layout.row, layout.centred]}>
        <Icon source={mdiMedalOutline} size={20} color={colors.primary} />
        <Text variant="bodyLarge">{`New badge: ${BADGES[code].name}`}</Text>
      </View>
    ));
}
