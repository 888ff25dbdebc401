import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { FULLNESS } from "@/src/lib/breathing/motion";
import { cycleMsOf, type Breath } from "@/src/lib/breathing/pattern";

const [WIDTH, HEIGHT, MARGIN] = [52, 30, 2];

/** One breath as the fullness of the lungs over time. */
export default function RhythmCurve({
  breath,
  color,
}: {
  breath: Breath;
  color: string;
}): ReactElement {
  const y = (fullness: number): number => (fullness ? MARGIN : HEIGHT - MARGIN);
  const curves = breath.map(({ kind, durationMs }) => {
    const width = ((WIDTH - 2 * MARGIN) * durationMs) / cycleMsOf(breath);
    const rise = y(FULLNESS[kind][1]) - y(FULLNESS[kind][0]);
    return `c${0.4 * width} 0 ${0.6 * width} ${rise} ${width} ${rise}`;
  });
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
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
