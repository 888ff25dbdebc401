import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { shallowEqual } from "react-redux";

import { useAppSelector } from "@/src/hooks/useStore";
import type { Pacing, PauseCause } from "@/src/lib/breathing/pacing";
import { breathOfPlan } from "@/src/lib/breathing/plan";
import {
  CUE_MEANINGS,
  instructionFor,
  LESSON_BREATHS,
  techniqueOf,
  type LeadingCue,
} from "@/src/lib/breathing/teaching";
import { clockTime } from "@/src/lib/words";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { layout } from "@/src/ui/styles/layout";

import { useLeadingCue } from "./useLeadingCue";
import MutedText from "../common/MutedText";

const CAUTION = "Stop if you feel dizzy.";

const WHY_PAUSED: Record<PauseCause, string> = {
  member: "Take your time.",
  away: "The app left the screen.",
  frozen: "The app was interrupted.",
  outside: "A call, your headphones or the lock screen paused it.",
  silenced: "The tones stopped.",
};

/** An instruction, and a quieter line under it. */
function captionOf(
  { plan, teaches }: SessionSetup,
  pacing: Pacing | null,
  cue: LeadingCue | null,
): [string | null, string | null] {
  const breath = breathOfPlan(plan);
  if (pacing?.status === "paused")
    return [
      null,
      `Stopped at ${clockTime(pacing.positionMs / 1000)}. ${WHY_PAUSED[pacing.cause]}`,
    ];
  if (pacing?.status !== "running")
    return ["Settle in, and breathe out.", techniqueOf(breath)];
  const { kind, breath: breathsBefore } = pacing.phase;
  const follow = cue ? "You can close your eyes." : "Breathe with the circle.";
  if (!teaches) return [null, follow];
  return breathsBefore < LESSON_BREATHS
    ? [instructionFor(kind, breath), cue ? CUE_MEANINGS[cue][kind] : CAUTION]
    : [follow, CAUTION];
}

export default function SessionCaption({
  setup,
}: {
  setup: SessionSetup;
}): ReactElement {
  const cue = useLeadingCue();
  const [instruction, detail] = useAppSelector(
    (state) => captionOf(setup, state.breathing.pacing, cue),
    shallowEqual,
  );
  return (
    <View style={styles.caption}>
      {instruction && (
        <Text variant="titleMedium" style={layout.centredText}>
          {instruction}
        </Text>
      )}
      {detail && <MutedText style={layout.centredText}>{detail}</MutedText>}
    </View>
  );
}

// The caption keeps its height as its words change, so that the circle stays where it is.
const styles = StyleSheet.create({
  caption: {
    minHeight: 68,
    gap: 2,
    paddingHorizontal: 12,
    justifyContent: "center",
  },
});
