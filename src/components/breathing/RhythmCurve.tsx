import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { cycleMsOf, type Breath } from "@/src/lib/breathing/pattern";

const MARGIN = 2;

interface Props {
  breath: Breath;
  color: string;
  width: number;
  height: number;
}

/** One breath as the fullness of the lungs over time. */
export default function RhythmCurve({
  breath,
  color,
  width,
  height,
}: Props): ReactElement {
  const y = (fullness: number): number =>
    height - MARGIN - fullness * (height - 2 * MARGIN);
  const curves = breath.map(({ from, to, durationMs }) => {
    const run = ((width - 2 * MARGIN) * durationMs) / cycleMsOf(breath);
    const rise = y(to) - y(from);
    return `c${0.4 * run} 0 ${0.6 * run} ${rise} ${run} ${rise}`;
  });
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={`M${MARGIN} ${y(0)}${curves.join("")}`}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        fill={color}
        fillOpacity={0.16}
      />
    </Svg>
  );
}
