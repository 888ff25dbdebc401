import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PHASE_LABELS } from "@/src/constants/breathing";
import { useCovered } from "@/src/hooks/useCovered";
import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { Pace, PauseCause } from "@/src/lib/breathing/pacer";
import { clockTime } from "@/src/lib/words";
import { selectPhase } from "@/src/store/selectors/breathing";
import { liftDim, togglePause } from "@/src/store/thunks/breathing";
import { onSpaceKey } from "@/src/ui/keyboard";
import { layout } from "@/src/ui/styles/layout";

import MutedText from "../common/MutedText";
import BreathCircle from "./BreathCircle";
import CantFeelIt from "./CantFeelIt";
import DimCover from "./DimCover";
import HapticsNotice from "./HapticsNotice";
import SessionControls from "./SessionControls";
import Stage from "./Stage";
import TimeLeft from "./TimeLeft";

const WHY_PAUSED: Record<PauseCause, string> = {
  member: "Take your time.",
  away: "The app left the screen.",
  frozen: "The app was interrupted.",
};

function labelOf(pace: Pace | null): string {
  if (pace?.status === "running") return PHASE_LABELS[pace.phase.kind];
  return pace?.status === "countIn" ? String(pace.secondsToGo) : "Paused";
}

function captionOf(pace: Pace | null): string {
  if (pace?.status === "paused")
    return `Stopped at ${clockTime(pace.positionMs / 1000)}. ${WHY_PAUSED[pace.cause]}`;
  return pace?.status === "countIn"
    ? "Settle in, and breathe out."
    : "You can close your eyes.";
}

export default function RunningSession({
  title,
}: {
  title: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  const label = useAppSelector((state) => labelOf(state.breathing.pace));
  const caption = useAppSelector((state) => captionOf(state.breathing.pace));
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const covered = useCovered();
  const size = useEmblemSize(380);

  useEffect(
    () => (covered ? undefined : onSpaceKey(() => dispatch(togglePause()))),
    [covered, dispatch],
  );

  const top = (
    <>
      <View style={[layout.row, styles.heading]}>
        <MutedText role="heading" variant="titleMedium">
          {title}
        </MutedText>
        <CantFeelIt />
      </View>
      <HapticsNotice />
    </>
  );
  return (
    <>
      <Stage top={!dimmed && top} controls={!dimmed && <SessionControls />}>
        <BreathCircle phase={phase} label={label} size={size} unseen={dimmed} />
        {!dimmed && <TimeLeft />}
        {!dimmed && <MutedText style={layout.centredText}>{caption}</MutedText>}
      </Stage>
      {dimmed && <DimCover onLift={() => dispatch(liftDim())} />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between", paddingStart: 4, rowGap: 0 },
});
