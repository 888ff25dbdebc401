import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { tagName } from "@/src/lib/journal/moods";
import { hasSummary, monthlyInsight } from "@/src/lib/progress/insight";
import { minutesByKind } from "@/src/lib/progress/minutes";
import { dailyMoods, weekdayName } from "@/src/lib/progress/months";
import { totalsOf } from "@/src/lib/records/totals";
import type { MonthlyInsight } from "@/src/lib/schemas/progress";
import type { MoodEntry, Session } from "@/src/lib/schemas/records";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Panel from "../common/Panel";
import MutedText from "../common/MutedText";
import Facts from "./Facts";
import MoodChart from "./MoodChart";

function summaryOf(insight: MonthlyInsight): Record<string, string> {
  const { avgMood, topTag, bestWeekday } = insight;
  if (!hasSummary(insight) || avgMood === null) return {};
  return {
    "Average mood": avgMood.toFixed(1),
    "Most common tag": topTag ? tagName(topTag) : "None",
    "Best day of the week": bestWeekday
      ? weekdayName(bestWeekday)
      : "Not clear",
  };
}

interface Props {
  month: string;
  /** A check-in made now would count in this month. */
  current: boolean;
  moods: MoodEntry[];
  sessions: Session[];
}

function MonthView({ month, current, moods, sessions }: Props): ReactElement {
  const navigation = useNavigation();
  const days = dailyMoods(month, moods);
  const insight = monthlyInsight(month, moods, sessions);
  const minutes = minutesByKind(totalsOf(sessions));

  return (
    <>
      {days.length > 0 && (
        <Panel>
          <MoodChart month={month} days={days} />
        </Panel>
      )}
      {!hasSummary(insight) && (
        <Panel style={[layout.centred, styles.invitation]}>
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
        </Panel>
      )}
      <Facts
        facts={{
          ...summaryOf(insight),
          "Check-ins": insight.checkIns,
          "Mindful minutes": minutes.total,
          "Breathing minutes": minutes.breathing,
          "Listening minutes": minutes.listening,
        }}
      />
    </>
  );
}

export default memo(MonthView);

const styles = StyleSheet.create({ invitation: { paddingVertical: 24 } });
