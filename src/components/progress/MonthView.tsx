import { mdiArrowDown } from "@mdi/js";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { tagName } from "@/src/lib/journal/moods";
import { hasSummary, monthlyInsight } from "@/src/lib/progress/insight";
import { minutesByKind } from "@/src/lib/progress/minutes";
import { dailyMoods, weekdayName } from "@/src/lib/progress/months";
import { totalsOf } from "@/src/lib/records/totals";
import type { MoodEntry, Session } from "@/src/lib/schemas/records";
import { countOf } from "@/src/lib/words";
import { layout } from "@/src/ui/styles/layout";

import Figures from "./Figures";
import MoodChart from "./MoodChart";
import Button from "../common/Button";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";

interface Props {
  month: string;
  /** A check-in made now would count in this month. */
  current: boolean;
  moods: MoodEntry[];
  sessions: Session[];
  onShowDays(): void;
}

/** A month's chart, its summary and its minutes. */
function MonthView({
  month,
  current,
  moods,
  sessions,
  onShowDays,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insight = monthlyInsight(month, moods, sessions);
  const { avgMood, topTag, bestWeekday, checkIns } = insight;
  const { total, breathing, listening } = minutesByKind(totalsOf(sessions));

  return (
    <>
      <Panel>
        {moods.length + sessions.length > 0 && (
          <View style={[layout.row, styles.top]}>
            <View accessible role="group" aria-label={`Check-ins: ${checkIns}`}>
              <MutedText>{countOf(checkIns, "check-in")}</MutedText>
            </View>
            <Button mode="text" icon={mdiArrowDown} onPress={onShowDays}>
              Day by day
            </Button>
          </View>
        )}
        {moods.length > 0 && (
          <MoodChart month={month} days={dailyMoods(month, moods)} />
        )}
        {hasSummary(insight) && avgMood !== null ? (
          <Figures
            figures={{
              "Average mood": avgMood.toFixed(1),
              "Most common tag": topTag ? tagName(topTag) : "None",
              "Best day of the week": bestWeekday
                ? weekdayName(bestWeekday)
                : "Not clear",
            }}
          />
        ) : (
          <View style={[layout.centred, styles.invitation]}>
            <MutedText variant="bodyLarge" style={layout.centredText}>
              Check in a few times to see patterns.
            </MutedText>
            {current && (
              <Button
                mode="contained"
                onPress={() => navigation.navigate("MoodCheckIn")}
              >
                Check in
              </Button>
            )}
          </View>
        )}
      </Panel>
      {total > 0 && (
        <Panel style={styles.minutes}>
          <View
            accessible
            role="group"
            aria-label={`Mindful minutes: ${total}`}
          >
            <Text variant="titleLarge">{countOf(total, "mindful minute")}</Text>
          </View>
          <MutedText variant="bodySmall">
            {`${breathing} breathing · ${listening} listening`}
          </MutedText>
        </Panel>
      )}
    </>
  );
}

export default memo(MonthView);

const styles = StyleSheet.create({
  // The button's own padding stands in for the panel's.
  top: {
    justifyContent: "space-between",
    rowGap: 0,
    marginVertical: -12,
    marginEnd: -12,
  },
  invitation: { gap: 12, paddingVertical: 12 },
  minutes: { gap: 0 },
});
