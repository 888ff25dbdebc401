import { useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import LongList from "@/src/components/common/LongList";
import MutedText from "@/src/components/common/MutedText";
import Section from "@/src/components/common/Section";
import AllTime from "@/src/components/progress/AllTime";
import CheckInRow from "@/src/components/progress/CheckInRow";
import MonthPicker from "@/src/components/progress/MonthPicker";
import MonthView from "@/src/components/progress/MonthView";
import SessionRow from "@/src/components/progress/SessionRow";
import LoadNotice from "@/src/components/shell/LoadNotice";
import { useNow } from "@/src/hooks/useNow";
import { useAppSelector } from "@/src/hooks/useStore";
import { localDateOf, monthOf } from "@/src/lib/calendar";
import { dateInWords } from "@/src/lib/journal/dates";
import { byDay, type Happening } from "@/src/lib/progress/history";
import { monthName, monthSpan } from "@/src/lib/progress/months";
import {
  selectMonthMoods,
  selectMonthSessions,
} from "@/src/store/journal/selectors";
import {
  selectMonthLoadState,
  selectTotals,
} from "@/src/store/records/selectors";
import { layout } from "@/src/ui/styles/layout";

type Line = string | Happening;

/** A browser measures a row that has moved only if it is a new one. */
const keyOf = (line: Line, index: number): string =>
  `${index} ${typeof line === "string" ? line : line.id}`;

function renderLine({ item }: { item: Line }): ReactElement {
  if (typeof item === "string")
    return (
      <MutedText
        role="heading"
        aria-level={3}
        variant="labelLarge"
        style={styles.day}
      >
        {dateInWords(item)}
      </MutedText>
    );
  return "mood" in item ? (
    <CheckInRow checkIn={item} />
  ) : (
    <SessionRow session={item} />
  );
}

export default function InsightsScreen(): ReactElement {
  const today = localDateOf(useNow());
  // Null follows the calendar into a new month.
  const [opened, setOpened] = useState<string | null>(null);
  const thisMonth = monthOf(today);
  const month = opened ?? thisMonth;

  const load = useAppSelector((state) => selectMonthLoadState(state, month));
  const { firstDate, lastDate } = useAppSelector(selectTotals);
  const moods = useAppSelector(
    (state) => selectMonthMoods(state, month),
    shallowEqual,
  );
  const sessions = useAppSelector(
    (state) => selectMonthSessions(state, month),
    shallowEqual,
  );
  const lines = useMemo(
    () => (load === "ready" ? byDay([...moods, ...sessions]) : []),
    [load, moods, sessions],
  );

  const figures = (
    <View style={styles.figures}>
      <View style={styles.month}>
        <MonthPicker
          month={month}
          {...monthSpan(today, firstDate, lastDate)}
          onChange={(next) => setOpened(next === thisMonth ? null : next)}
        />
        {load === "ready" ? (
          <MonthView
            month={month}
            current={month === thisMonth}
            moods={moods}
            sessions={sessions}
          />
        ) : (
          <LoadNotice state={load} what="insights" />
        )}
      </View>
      {load === "ready" && <AllTime today={today} />}
      {lines.length > 0 && (
        <Section title={`${monthName(month)}, day by day`}>
          {moods.length > 0 && (
            <MutedText>Tap a check-in to edit or delete it.</MutedText>
          )}
        </Section>
      )}
    </View>
  );
  return (
    <LongList
      data={lines}
      keyExtractor={keyOf}
      renderItem={renderLine}
      initialNumToRender={6}
      // Wide enough for the figures' height, which the list's estimates of a row's place leave out.
      windowSize={9}
      ListHeaderComponent={figures}
      contentContainerStyle={[layout.column, styles.page]}
    />
  );
}

const styles = StyleSheet.create({
  page: { padding: 20, paddingTop: 8 },
  figures: { gap: 20 },
  month: { gap: 8 },
  day: { paddingTop: 14, paddingBottom: 8 },
});
