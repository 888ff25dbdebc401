import { mdiCheck, mdiClose } from "@mdi/js";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

/** The names that Paper's own components ask for. */
const PAPER_ICONS: Record<string, string> = {
  check: mdiCheck,
  close: mdiClose,
};

/** Draws every `icon` given to Paper. `name` is a path from `@mdi/js`, so only icons in use are shipped. */
export default function Icon({
  name,
  color,
  size,
}: {
  name: string;
  color?: string;
  size: number;
}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={PAPER_ICONS[name] ?? name} fill={color} />
    </Svg>
  );
}
