import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";

import Confirm from "@/src/components/common/Confirm";
import DimCover from "@/src/components/breathing/DimCover";
import EndDialog from "@/src/components/breathing/EndDialog";
import RunningSession from "@/src/components/breathing/RunningSession";
import SessionClosing from "@/src/components/breathing/SessionClosing";
import type { SheetName } from "@/src/components/breathing/SessionSheet";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import {
  keepGoing,
  leaveBreathing,
  pauseBreathing,
  saveBreathing,
} from "@/src/store/breathing/session";

import { lazyScreen } from "../navigation/lazyScreen";
import type { ScreenProps } from "../navigation/routes";

const SessionSheet = lazyScreen("SessionSheet");

export default function SessionScreen({
  navigation,
}: ScreenProps<"Session">): ReactElement | null {
  const dispatch = useAppDispatch();
  const setup = useAppSelector((state) => state.breathing.setup);
  const finish = useAppSelector(({ breathing: { pacing } }) =>
    pacing?.status === "finished" ? pacing : null,
  );
  const nothingToLose = useAppSelector(
    ({ breathing: { pacing, saving } }) =>
      !pacing ||
      saving.status === "saved" ||
      (pacing.status !== "running" && pacing.furthestMs === 0),
  );
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [askingToEnd, setAskingToEnd] = useState(false);
  const [unsaved, setUnsaved] = useState<{ goOn(): void } | null>(null);

  function askToEnd(): void {
    dispatch(pauseBreathing("member"));
    dispatch(dimChanged(false));
    setAskingToEnd(true);
  }

  async function afterSaving(goOn: () => void): Promise<void> {
    if (nothingToLose || (await dispatch(saveBreathing()))) goOn();
    else setUnsaved({ goOn });
  }

  function again(): void {
    setAskingToEnd(false);
    dispatch(keepGoing());
  }

  // End, Done and the faces all come through here, as Back does.
  usePreventRemove(!nothingToLose, ({ data }) =>
    finish
      ? void afterSaving(() => navigation.dispatch(data.action))
      : askToEnd(),
  );
  // However the screen goes, even by an error, the session is saved and the device restored.
  useEffect(() => () => dispatch(leaveBreathing()), [dispatch]);
  // The browser's Forward button can lead here after a session has closed.
  useEffect(() => {
    if (!setup && navigation.isFocused()) navigation.goBack();
  }, [setup, navigation]);

  if (!setup) return null;
  return (
    <>
      {!finish && (
        <RunningSession
          setup={setup}
          onOpen={setSheet}
          onEnd={navigation.goBack}
        />
      )}
      {finish && !dimmed && (
        <SessionClosing
          setup={setup}
          pacing={finish}
          onNotFelt={() => setSheet("cantFeelIt")}
          onCheckIn={(mood) => navigation.replace("MoodCheckIn", { mood })}
          onKeepGoing={() => void afterSaving(again)}
          onDone={navigation.goBack}
        />
      )}
      <DimCover />
      {sheet && <SessionSheet name={sheet} onClose={() => setSheet(null)} />}
      {askingToEnd && !finish && (
        <EndDialog onClose={() => setAskingToEnd(false)} />
      )}
      {unsaved && (
        <Confirm
          title="Go on without saving?"
          message="This session still couldn't be saved, and may be lost. You can free some storage and retry."
          action="Don't save"
          onCancel={() => setUnsaved(null)}
          onConfirm={() => {
            setUnsaved(null);
            unsaved.goOn();
          }}
        />
      )}
    </>
  );
}
