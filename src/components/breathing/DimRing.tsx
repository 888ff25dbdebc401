import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { useAppSelector } from "@/src/hooks/useStore";
import {
  selectIsBreathing,
  selectPhase,
} from "@/src/store/breathing/selectors";

import BreathingDisc, { disc } from "./BreathingDisc";
import { useLeadingCue } from "./useLeadingCue";

/** The dimmest grey that keeps a contrast of 3 on black. */
const FAINT = "#5a5a5a";

/** The dimmed screen's guide, shown only while there is nothing to feel or hear. */
export default function DimRing(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const cue = useLeadingCue();
  const phase = useAppSelector(selectPhase);
  const watched = useAppSelector(
    (state) => selectIsBreathing(state) && state.breathing.inView,
  );
  if (cue || !watched) return null;
  const size = Math.min(280, width - 48, height - 160);
  return (
    <BreathingDisc testID="ring" phase={phase} style={disc(size, FAINT)} />
  );
}
