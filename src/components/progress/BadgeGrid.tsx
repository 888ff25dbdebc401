import {
  mdiCalendarMonthOutline,
  mdiCalendarWeekOutline,
  mdiEmoticonHappyOutline,
  mdiNotebookOutline,
  mdiSproutOutline,
  mdiTimerOutline,
  mdiWeatherWindy,
} from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, Text, useTheme } from "react-native-paper";

import { BADGES } from "@/src/constants/badges";
import { useAppSelector } from "@/src/hooks/useStore";
import { BADGE_CODES, type BadgeCode } from "@/src/lib/vocabulary";
import { layout } from "@/src/ui/styles/layout";

const ICONS: Record<BadgeCode, string> = {
  first_breath: mdiWeatherWindy,
  streak_3: mdiSproutOutline,
  streak_7: mdiCalendarWeekOutline,
  streak_30: mdiCalendarMonthOutline,
  minutes_100: mdiTimerOutline,
  reflections_10: mdiNotebookOutline,
  checkins_30: mdiEmoticonHappyOutline,
};

function BadgeGrid(): ReactElement {
  const { colors } = useTheme();
  const awarded = useAppSelector((state) => state.progress.badges);
  return (
    <View role="list" style={styles.grid}>
      {BADGE_CODES.map((code) => {
        const { name, howToEarn } = BADGES[code];
        const earned = awarded.some((badge) => badge.code === code);
        const color = earned
          ? colors.onPrimaryContainer
          : colors.onSurfaceVariant;
        return (
          <View
            key={code}
            accessible
            role="listitem"
            aria-label={`${name}: ${earned ? "earned" : `not earned yet. ${howToEarn}`}`}
            style={[
              styles.badge,
              earned
                ? {
                    backgroundColor: colors.primaryContainer,
                    borderColor: colors.primaryContainer,
                  }
                : { borderColor: colors.outlineVariant },
            ]}
          >
            <Icon source={ICONS[code]} size={28} color={color} />
            <Text variant="labelLarge" style={[layout.centredText, { color }]}>
              {name}
            </Text>
            <Text variant="bodySmall" style={[layout.centredText, { color }]}>
              {earned ? "Earned" : howToEarn}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export default memo(BadgeGrid);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  badge: {
    flexGrow: 1,
    flexBasis: 128,
    alignItems: "center",
    gap: 4,
    padding: 12,
    borderRadius: 12,
    borderWidth: 1,
  },
});
