import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { EMBLEM_RINGS } from "@/src/ui/emblem";
import { useAppTheme } from "@/src/ui/styles/themes";

const EDGE_WIDTH = 2;

/** The mark, in the theme's accent. What is drawn on its centre takes `colors.onShape`. */
export default function Emblem({ size }: { size: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {EMBLEM_RINGS.map((ring) => (
        <Circle
          key={ring.r}
          cx={50}
          cy={50}
          fill={colors.shape}
          stroke={ring.opacity === 1 ? colors.shapeEdge : undefined}
          strokeWidth={(EDGE_WIDTH * 100) / size}
          {...ring}
        />
      ))}
    </Svg>
  );
}
