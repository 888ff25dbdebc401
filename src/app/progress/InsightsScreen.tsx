import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from "react";
import { StyleSheet, View, type FlatList } from "react-native";
import { shallowEqual } from "react-redux";

import LongList from "@/src/components/common/LongList";
import MutedText from "@/src/components/common/MutedText";
import Section from "@/src/components/common/Section";
import PullToRefresh from "@/src/components/journal/PullToRefresh";
import { useRefresh } from "@/src/components/journal/useRefresh";
import AllTime from "@/src/components/progress/AllTime";
import CheckInRow from "@/src/components/progress/CheckInRow";
import MonthPicker from "@/src/components/progress/MonthPicker";
import MonthView from "@/src/components/progress/MonthView";
import SessionRow from "@/src/components/progress/SessionRow";
import LoadNotice from "@/src/components/shell/LoadNotice";
import { useNow } from "@/src/hooks/useNow";
import { useAppSelector } from "@/src/hooks/useStore";
import { localDateOf, monthOf } from "@/src/lib/calendar";
import { dateInWords } from "@/src/lib/dateWords";
import { historyLines, type HistoryLine } from "@/src/lib/progress/history";
import { monthName, monthSpan } from "@/src/lib/progress/months";
import {
  selectMonthMoods,
  selectMonthSessions,
} from "@/src/store/journal/selectors";
import {
  selectMonthLoadState,
  selectTotals,
} from "@/src/store/records/selectors";
import { moveFocus } from "@/src/ui/focus";
import { layout } from "@/src/ui/styles/layout";

/** The key holds the row's place, since a browser doesn't measure a row again when it only moves. */
const keyOf = (line: HistoryLine, index: number): string =>
  `${index} ${line.kind === "day" ? line.date : line.record.id}`;

function renderLine({ item }: { item: HistoryLine }): ReactElement {
  if (item.kind === "day")
    return (
      <MutedText
        role="heading"
        aria-level={3}
        variant="labelLarge"
        style={styles.day}
      >
        {dateInWords(item.date)}
      </MutedText>
    );
  return item.kind === "moods" ? (
    <CheckInRow checkIn={item.record} />
  ) : (
    <SessionRow session={item.record} />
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
    () => (load === "ready" ? historyLines(moods, sessions) : []),
    [load, moods, sessions],
  );

  const refresh = useRefresh();

  const list = useRef<FlatList<HistoryLine>>(null);
  const daysHeading = useRef<View>(null);
  const figuresHeight = useRef(0);
  const showDays = useCallback(() => {
    list.current?.scrollToOffset({ offset: figuresHeight.current });
    if (daysHeading.current) moveFocus(daysHeading.current);
  }, []);

  const figures = (
    <>
      <View
        style={styles.figures}
        onLayout={({ nativeEvent }) =>
          (figuresHeight.current = nativeEvent.layout.height)
        }
      >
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
              onShowDays={showDays}
            />
          ) : (
            <LoadNotice state={load} what="insights" />
          )}
        </View>
        {load === "ready" && <AllTime today={today} />}
      </View>
      {lines.length > 0 && (
        <View ref={daysHeading} accessible style={styles.daysHeading}>
          <Section title={`${monthName(month)}, day by day`}>
            {moods.length > 0 && (
              <MutedText>Tap a check-in to edit or delete it.</MutedText>
            )}
          </Section>
        </View>
      )}
    </>
  );
  return (
    <LongList
      ref={list}
      data={lines}
      refreshControl={<PullToRefresh {...refresh} />}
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
  page: { padding: 20, paddingTop: 0 },
  figures: { gap: 20 },
  month: { gap: 8 },
  daysHeading: { paddingTop: 24, outlineWidth: 0, outlineStyle: "solid" },
  day: { paddingTop: 14, paddingBottom: 8 },
});
