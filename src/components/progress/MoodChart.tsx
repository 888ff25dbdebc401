import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Line, Polyline } from "react-native-svg";

import { moodName, MOODS } from "@/src/lib/journal/moods";
import {
  daysInMonth,
  monthName,
  type DailyMood,
} from "@/src/lib/progress/months";
import { sameJson } from "@/src/lib/sameJson";

import MutedText from "../common/MutedText";

const ROW_HEIGHT = 30;
const DOT_RADIUS = 3.5;

interface Props {
  month: string;
  days: DailyMood[];
}

function inWords({ month, days }: Props): string {
  const points = days.map(
    ({ day, mean }) => `${monthName(month)} ${day}: ${+mean.toFixed(1)}`,
  );
  return `Average mood by day, from 1 to 5. ${points.join("; ")}.`;
}

/** Its labels are ordinary text beside the drawing, so they grow with the reader's text size. */
function MoodChart({ month, days }: Props): ReactElement {
  const { colors } = useTheme();
  const [size, setSize] = useState({ width: 240, height: 5 * ROW_HEIGHT });
  const lastDay = daysInMonth(month);
  const x = (day: number): number =>
    DOT_RADIUS + ((day - 1) / (lastDay - 1)) * (size.width - 2 * DOT_RADIUS);
  const y = (mood: number): number => ((5.5 - mood) / 5) * size.height;

  return (
    <View
      accessible
      role="img"
      aria-label={inWords({ month, days })}
      style={styles.chart}
    >
      <View>
        {[...MOODS].reverse().map((mood) => (
          <View key={mood} style={styles.row}>
            <MutedText variant="bodySmall">{`${mood} ${moodName(mood)}`}</MutedText>
          </View>
        ))}
        {/* Leaves the room that the dates take beside it. */}
        <MutedText variant="bodySmall">{"\u00a0"}</MutedText>
      </View>
      <View style={styles.plot}>
        <View
          // A tab that is out of view has no size.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setSize(layout)
          }
          style={styles.plot}
        >
          <Svg
            width={size.width}
            height={size.height}
            aria-hidden
            style={styles.drawing}
          >
            {MOODS.map((mood) => (
              <Line
                key={mood}
                x1={0}
                x2={size.width}
                y1={y(mood)}
                y2={y(mood)}
                stroke={colors.surfaceVariant}
              />
            ))}
            <Polyline
              points={days
                .map(({ day, mean }) => `${x(day)},${y(mean)}`)
                .join(" ")}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {days.map(({ day, mean }) => (
              <Circle
                key={day}
                cx={x(day)}
                cy={y(mean)}
                r={DOT_RADIUS}
                fill={colors.primary}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.dates}>
          {[1, Math.round((1 + lastDay) / 2), lastDay].map((day) => (
            <MutedText key={day} variant="bodySmall">
              {day}
            </MutedText>
          ))}
        </View>
      </View>
    </View>
  );
}

export default memo(MoodChart, sameJson);

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: 10 },
  row: { minHeight: ROW_HEIGHT, justifyContent: "center" },
  plot: { flex: 1, overflow: "hidden" },
  drawing: { position: "absolute" },
  dates: { flexDirection: "row", justifyContent: "space-between" },
});
