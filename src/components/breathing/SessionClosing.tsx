import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { useNow } from "@/src/hooks/useNow";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import type { Pacing } from "@/src/lib/breathing/pacing";
import { breathsBefore } from "@/src/lib/breathing/plan";
import { localDateOf } from "@/src/lib/calendar";
import { isCounted } from "@/src/lib/progress/activity";
import { clockTime, countOf } from "@/src/lib/words";
import { saveBreathing, sessionOf } from "@/src/store/breathing/session";
import type { SessionSetup } from "@/src/store/slices/breathingSlice";
import { layout } from "@/src/ui/styles/layout";

import ClosingQuestion from "./ClosingQuestion";
import NewBadges from "./NewBadges";
import Stage from "./Stage";
import { useTakesFocus } from "./useTakesFocus";
import Button from "../common/Button";
import Emblem from "../common/Emblem";
import Failure from "../common/Failure";
import MutedText from "../common/MutedText";
import Panel from "../common/Panel";
import StreakCount from "../progress/StreakCount";

interface Props {
  setup: SessionSetup;
  pacing: Pacing;
  onNotFelt(): void;
  onCheckIn(mood: number): void;
  onBreatheMore(): void;
  onDone(): void;
}

export default function SessionClosing({
  setup,
  pacing,
  onNotFelt,
  onCheckIn,
  onBreatheMore,
  onDone,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const today = localDateOf(useNow());
  const saving = useAppSelector((state) => state.breathing.saving);
  const session = sessionOf(setup, pacing);
  const breaths = breathsBefore(setup.plan, pacing.furthestMs);
  const length = clockTime(session?.durationS ?? 0);

  const panel = (
    <Panel style={styles.panel}>
      {!setup.forSleep && (
        <ClosingQuestion onNotFelt={onNotFelt} onCheckIn={onCheckIn} />
      )}
      <View style={layout.row}>
        <Button onPress={onBreatheMore} style={styles.half}>
          Breathe more
        </Button>
        <Button mode="contained" onPress={onDone} style={styles.half}>
          Done
        </Button>
      </View>
    </Panel>
  );
  return (
    <Stage
      figure={(size) => <Emblem size={size / 2} />}
      reservedHeight={400}
      foot={panel}
    >
      <View
        ref={useTakesFocus()}
        accessible
        role="group"
        style={styles.summary}
      >
        <Text role="heading" variant="headlineSmall" style={layout.centredText}>
          {session?.completed ? "Session complete" : "Session ended"}
        </Text>
        <MutedText variant="titleMedium" style={layout.centredText}>
          {breaths > 0 ? `${countOf(breaths, "breath")}, ${length}` : length}
        </MutedText>
      </View>
      <MutedText aria-live="polite" style={layout.centredText}>
        {saving.status === "saved" ? "Saved." : " "}
      </MutedText>
      {saving.status === "failed" && (
        <Failure
          message={saving.message}
          onRetry={() => void dispatch(saveBreathing())}
        />
      )}
      {session && isCounted(session) && <StreakCount today={today} />}
      <NewBadges since={setup.record.startedAt} />
    </Stage>
  );
}

const styles = StyleSheet.create({
  // It takes the focus only to be read out, so it shows no focus ring.
  summary: { marginTop: 8, outlineStyle: "solid", outlineWidth: 0 },
  panel: { marginVertical: 12 },
  half: { flexGrow: 1, minWidth: "45%" },
});
