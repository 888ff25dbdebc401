import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";

import { EMBLEM_RINGS } from "@/src/ui/emblem";

export default function Emblem({
  size,
  color,
}: {
  size: number;
  color: string;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {EMBLEM_RINGS.map((ring) => (
        <Circle key={ring.r} cx={50} cy={50} fill={color} {...ring} />
      ))}
    </Svg>
  );
}
