import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import Page from "@/src/components/common/Page";
import Section from "@/src/components/common/Section";
import BadgeGrid from "@/src/components/insights/BadgeGrid";
import Facts from "@/src/components/insights/Facts";
import MonthPicker from "@/src/components/insights/MonthPicker";
import MonthView from "@/src/components/insights/MonthView";
import { useNow } from "@/src/hooks/useNow";
import { useAppSelector } from "@/src/hooks/useStore";
import { localDateOf, monthOf } from "@/src/lib/calendar";
import { countedMinutes } from "@/src/lib/progress/activity";
import { monthSpan } from "@/src/lib/progress/months";
import { streakShown } from "@/src/lib/progress/streak";
import { countOf } from "@/src/lib/words";
import { selectMoods, selectSessions } from "@/src/store/selectors/records";
import { layout } from "@/src/ui/styles/layout";

export default function InsightsScreen(): ReactElement {
  const today = localDateOf(useNow());
  const loaded = useAppSelector((state) => state.records.loaded);
  const streak = useAppSelector((state) => state.progress.streak);
  const moods = useAppSelector(selectMoods);
  const sessions = useAppSelector(selectSessions);
  const span = useMemo(
    () => monthSpan(today, [...moods, ...sessions]),
    [today, moods, sessions],
  );
  const minutes = useMemo(() => countedMinutes(sessions), [sessions]);

  // Null follows the calendar into a new month.
  const [opened, setOpened] = useState<string | null>(null);
  const thisMonth = monthOf(today);
  const month = opened ?? thisMonth;

  if (!loaded)
    return (
      <ActivityIndicator aria-label="Loading insights" style={layout.fill} />
    );
  return (
    <Page>
      <View style={styles.month}>
        <MonthPicker
          month={month}
          {...span}
          onChange={(next) => setOpened(next === thisMonth ? null : next)}
        />
        <MonthView month={month} current={month === thisMonth} />
      </View>
      <Section title="All time">
        <Facts
          facts={{
            "Total mindful minutes": minutes,
            "Current streak": countOf(streakShown(streak, today), "day"),
            "Best streak": countOf(streak.best, "day"),
          }}
        />
      </Section>
      <Section title="Badges">
        <BadgeGrid />
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ month: { gap: 8 } });
