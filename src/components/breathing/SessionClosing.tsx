import type { ReactElement } from "react";
import { Text, useTheme } from "react-native-paper";

import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { Pace } from "@/src/lib/breathing/pacer";
import { isCounted } from "@/src/lib/progress/activity";
import { clockTime, countOf } from "@/src/lib/words";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { saveBreathing, sessionOf } from "@/src/store/thunks/breathing";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Emblem from "../common/Emblem";
import Panel from "../common/Panel";
import MutedText from "../common/MutedText";
import Stage from "./Stage";

interface Props {
  setup: SessionSetup;
  pace: Pace;
  onCheckIn(): void;
  onDone(): void;
}

export default function SessionClosing({
  setup,
  pace,
  onCheckIn,
  onDone,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const saving = useAppSelector((state) => state.breathing.saving);
  const session = sessionOf(setup, pace);
  const breaths = Math.floor(pace.furthestMs / setup.plan.cycleMs);

  const controls = (
    <Panel>
      {saving.status === "failed" && (
        <Callout message={saving.message}>
          <Button mode="text" onPress={() => void dispatch(saveBreathing())}>
            Retry
          </Button>
        </Callout>
      )}
      <Text variant="titleMedium" style={layout.centredText}>
        How do you feel now?
      </Text>
      <Button mode="contained" onPress={onCheckIn}>
        Check in
      </Button>
      <Button onPress={onDone}>Done</Button>
    </Panel>
  );
  return (
    <Stage controls={controls}>
      <Emblem size={160} color={colors.primaryContainer} />
      <Text role="heading" variant="headlineSmall" style={layout.centredText}>
        {session.completed ? "Session complete" : "Session ended"}
      </Text>
      <MutedText
        variant="titleLarge"
        style={layout.centredText}
      >{`${countOf(breaths, "breath")}, ${clockTime(session.durationS)}`}</MutedText>
      <MutedText aria-live="polite" style={layout.centredText}>
        {saving.status !== "saved"
          ? " "
          : isCounted(session)
            ? "Saved."
            : "Saved. A minute or more counts toward your streak."}
      </MutedText>
    </Stage>
  );
}
