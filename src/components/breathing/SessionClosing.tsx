import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, useTheme } from "react-native-paper";

import { useEmblemSize } from "@/src/hooks/useEmblemSize";
import { useNow } from "@/src/hooks/useNow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useTakesFocus } from "./useTakesFocus";
import type { Pacing } from "@/src/lib/breathing/pacing";
import { breathsBefore } from "@/src/lib/breathing/plan";
import { localDateOf } from "@/src/lib/calendar";
import { isCounted } from "@/src/lib/progress/activity";
import { clockTime, countOf } from "@/src/lib/words";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { saveBreathing, sessionOf } from "@/src/store/breathing/session";
import { layout } from "@/src/ui/styles/layout";

import Button from "../common/Button";
import Callout from "../common/Callout";
import Emblem from "../common/Emblem";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";
import StreakCount from "../progress/StreakCount";
import MoodPicker from "../journal/MoodPicker";
import FeltQuestion from "./FeltQuestion";
import NewBadges from "./NewBadges";
import Stage from "./Stage";

interface Props {
  setup: SessionSetup;
  pacing: Pacing;
  onNotFelt(): void;
  onCheckIn(mood: number): void;
  onKeepGoing(): void;
  onDone(): void;
}

function outcomeOf(session: ReturnType<typeof sessionOf>): string {
  if (!session) return "There was nothing to save.";
  return isCounted(session)
    ? "Saved."
    : "Saved. A minute or more counts toward your streak.";
}

export default function SessionClosing({
  setup,
  pacing,
  onNotFelt,
  onCheckIn,
  onKeepGoing,
  onDone,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const saving = useAppSelector((state) => state.breathing.saving);
  const session = sessionOf(setup, pacing);
  const breaths = breathsBefore(setup.plan, pacing.furthestMs);

  const controls = (
    <Panel>
      {saving.status === "failed" && (
        <Callout message={saving.message}>
          <Button mode="text" onPress={() => void dispatch(saveBreathing())}>
            Retry
          </Button>
        </Callout>
      )}
      {!setup.forSleep && (
        <>
          <Text variant="titleMedium" style={layout.centredText}>
            How do you feel now?
          </Text>
          <MoodPicker onChoose={onCheckIn} />
        </>
      )}
      <View style={layout.row}>
        <Button onPress={onKeepGoing} style={styles.half}>
          Keep going
        </Button>
        <Button mode="contained" onPress={onDone} style={styles.half}>
          Done
        </Button>
      </View>
    </Panel>
  );
  return (
    <Stage controls={controls}>
      <Emblem size={useEmblemSize(500) - 180} color={colors.primary} />
      <View
        ref={useTakesFocus()}
        accessible
        role="group"
        style={styles.summary}
      >
        <Text role="heading" variant="headlineSmall" style={layout.centredText}>
          {session?.completed ? "Session complete" : "Session ended"}
        </Text>
        <MutedText
          variant="titleMedium"
          style={layout.centredText}
        >{`${countOf(breaths, "breath")}, ${clockTime(session?.durationS ?? 0)}`}</MutedText>
      </View>
      <MutedText aria-live="polite" style={layout.centredText}>
        {saving.status === "saved" ? outcomeOf(session) : " "}
      </MutedText>
      <StreakCount today={localDateOf(useNow())} />
      <NewBadges before={setup.badgesBefore} />
      {session && <FeltQuestion onNo={onNotFelt} />}
    </Stage>
  );
}

const styles = StyleSheet.create({
  // It takes the focus only to be read out.
  summary: { outlineStyle: "solid", outlineWidth: 0 },
  half: { flexGrow: 1, minWidth: "40%" },
});
