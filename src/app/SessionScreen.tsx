import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import RunningSession from "@/src/components/breathing/RunningSession";
import SessionClosing from "@/src/components/breathing/SessionClosing";
import Button from "@/src/components/common/Button";
import Dialog from "@/src/components/common/Dialog";
import MutedText from "@/src/components/common/MutedText";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import {
  endBreathing,
  leaveBreathing,
  pauseBreathing,
  resumeBreathing,
} from "@/src/store/thunks/breathing";
import type { AppThunk } from "@/src/store/types";

import type { ScreenProps } from "./navigation/routes";

export default function SessionScreen({
  navigation,
}: ScreenProps<"Session">): ReactElement | null {
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => state.breathing.setup);
  const finish = useAppSelector(({ breathing: { pace } }) =>
    pace?.status === "finished" ? pace : null,
  );
  const [asking, setAsking] = useState(false);

  usePreventRemove(setup !== null && !finish, () => {
    dispatch(pauseBreathing("member"));
    setAsking(true);
  });
  // However the screen goes, even by an error, the session is saved and the device restored.
  useEffect(() => () => dispatch(leaveBreathing()), [dispatch]);
  // The browser's Forward button can lead here after a session has closed.
  useEffect(() => {
    if (!setup && navigation.isFocused()) navigation.goBack();
  }, [setup, navigation]);

  function answer(action: AppThunk): void {
    setAsking(false);
    dispatch(action);
  }

  if (!setup) return null;
  if (finish)
    return (
      <SessionClosing
        setup={setup}
        pace={finish}
        onCheckIn={() => navigation.replace("MoodCheckIn")}
        onDone={navigation.goBack}
      />
    );
  return (
    <>
      <RunningSession title={setup.title} />
      {asking && (
        <Dialog
          title="End this session?"
          onDismiss={() => setAsking(false)}
          actions={
            <>
              <Button mode="text" onPress={() => answer(resumeBreathing())}>
                Keep going
              </Button>
              <Button mode="text" onPress={() => answer(endBreathing())}>
                End and save
              </Button>
            </>
          }
        >
          <MutedText>It is paused. The time so far will be saved.</MutedText>
        </Dialog>
      )}
    </>
  );
}
