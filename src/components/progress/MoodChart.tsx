import { memo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, G, Line, Polyline, Text } from "react-native-svg";

import { moodName, MOODS } from "@/src/lib/journal/moods";
import {
  daysInMonth,
  monthName,
  type DailyMood,
} from "@/src/lib/progress/months";
import { sameJson } from "@/src/lib/sameJson";

const HEIGHT = 190;
const PLOT = { left: 58, right: 10, top: 10, bottom: 32 };
const LABELLED_DAYS = [1, 8, 15, 22];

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

function MoodChart({ month, days }: Props): ReactElement {
  const { colors, fonts } = useTheme();
  const [width, setWidth] = useState(280);
  const lastDay = daysInMonth(month);
  const x = (day: number): number =>
    PLOT.left + ((day - 1) / (lastDay - 1)) * (width - PLOT.left - PLOT.right);
  const y = (mood: number): number =>
    PLOT.top + ((5 - mood) / 4) * (HEIGHT - PLOT.top - PLOT.bottom);
  const label = {
    fill: colors.onSurfaceVariant,
    fontSize: 12,
    fontFamily: fonts.bodySmall.fontFamily,
  };

  return (
    <View
      accessible
      role="img"
      // It gives the keyboard a place from which to scroll the page.
      tabIndex={0}
      aria-label={inWords({ month, days })}
      // A tab that is out of view has no width.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT} aria-hidden>
        {MOODS.map((mood) => (
          <G key={mood}>
            <Text x={0} y={y(mood) + 4} {...label}>
              {`${mood} ${moodName(mood)}`}
            </Text>
            <Line
              x1={x(1)}
              x2={x(lastDay)}
              y1={y(mood)}
              y2={y(mood)}
              stroke={colors.outlineVariant}
            />
          </G>
        ))}
        {[...LABELLED_DAYS, lastDay].map((day) => (
          <Text
            key={day}
            x={x(day)}
            y={HEIGHT - 6}
            textAnchor="middle"
            {...label}
          >
            {day === 1 ? `${monthName(month).slice(0, 3)} 1` : day}
          </Text>
        ))}
        <Polyline
          points={days.map(({ day, mean }) => `${x(day)},${y(mean)}`).join(" ")}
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
            r={3.5}
            fill={colors.primary}
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(MoodChart, sameJson);

const styles = StyleSheet.create({ chart: { overflow: "hidden" } });
