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
import { Icon } from "react-native-paper";

import { BADGES } from "@/src/constants/badges";
import { useAppSelector } from "@/src/hooks/useStore";
import { BADGE_CODES, type BadgeCode } from "@/src/lib/vocabulary";
import { layout } from "@/src/ui/styles/layout";
import { textSize } from "@/src/ui/styles/textSize";
import { useAppTheme } from "@/src/ui/styles/themes";

import MutedText from "../common/MutedText";

const ICONS: Record<BadgeCode, string> = {
  first_breath: mdiWeatherWindy,
  streak_3: mdiSproutOutline,
  streak_7: mdiCalendarWeekOutline,
  streak_30: mdiCalendarMonthOutline,
  minutes_100: mdiTimerOutline,
  reflections_10: mdiNotebookOutline,
  checkins_30: mdiEmoticonHappyOutline,
};

/** Every badge, lit once earned, and how to earn the first that isn't. */
function BadgeGrid(): ReactElement {
  const { colors } = useAppTheme();
  const awarded = useAppSelector((state) => state.progress.badges);
  const has = (code: BadgeCode): boolean =>
    awarded.some((badge) => badge.code === code);
  const next = BADGE_CODES.find((code) => !has(code));
  return (
    <>
      <View role="list" style={styles.grid}>
        {BADGE_CODES.map((code) => {
          const { name, howToEarn } = BADGES[code];
          const earned = has(code);
          return (
            <View
              key={code}
              accessible
              role="listitem"
              aria-label={`${name}: ${earned ? "earned" : `not earned yet. ${howToEarn}`}`}
              style={styles.badge}
            >
              <View
                style={[
                  layout.centred,
                  styles.disc,
                  earned
                    ? {
                        backgroundColor: colors.shape,
                        borderColor: colors.shapeEdge,
                      }
                    : {
                        borderColor: colors.outlineVariant,
                        borderStyle: "dashed",
                      },
                ]}
              >
                <Icon
                  source={ICONS[code]}
                  size={22}
                  color={earned ? colors.onShape : colors.outline}
                />
              </View>
              <MutedText variant="bodySmall" style={layout.centredText}>
                {name}
              </MutedText>
            </View>
          );
        })}
      </View>
      {next && (
        <MutedText variant="bodySmall">{`Next: ${BADGES[next].howToEarn}.`}</MutedText>
      )}
    </>
  );
}

export default memo(BadgeGrid);

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  // Four across, and fewer with large text.
  badge: {
    width: "25%",
    minWidth: textSize(66),
    paddingHorizontal: 1,
    alignItems: "center",
    gap: 4,
  },
  disc: { width: 44, height: 44, borderRadius: 22, borderWidth: 2 },
});
