import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactElement } from "react";
import { useStore } from "react-redux";

import DimCover from "@/src/components/breathing/DimCover";
import EndDialog from "@/src/components/breathing/EndDialog";
import RunningSession from "@/src/components/breathing/RunningSession";
import SessionClosing from "@/src/components/breathing/SessionClosing";
import type { SheetName } from "@/src/components/breathing/SessionSheet";
import Confirm from "@/src/components/common/Confirm";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { useUnloadGuard } from "@/src/hooks/useUnloadGuard";
import {
  selectIsBreathing,
  selectNothingToSave,
} from "@/src/store/breathing/selectors";
import {
  breatheMore,
  leaveBreathing,
  pauseBreathing,
  saveBreathing,
} from "@/src/store/breathing/session";
import { dimChanged } from "@/src/store/slices/breathingSlice";
import type { RootState } from "@/src/store/types";

import { lazyScreen } from "../navigation/lazyScreen";
import type { ScreenProps } from "../navigation/routes";

const SessionSheet = lazyScreen("SessionSheet");

export function SessionScreen({
  navigation,
}: ScreenProps<"Session">): ReactElement | null {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const setup = useAppSelector((state) => state.breathing.setup);
  const finish = useAppSelector(({ breathing: { pacing } }) =>
    pacing?.status === "finished" ? pacing : null,
  );
  const breathing = useAppSelector(selectIsBreathing);
  const nothingToSave = useAppSelector(selectNothingToSave);
  const saved = useAppSelector(
    (state) => state.breathing.saving.status === "saved",
  );
  const dimmed = useAppSelector((state) => state.breathing.dimmed);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [askingToEnd, setAskingToEnd] = useState(false);
  const [unsaved, setUnsaved] = useState<{ goOn(): void } | null>(null);
  const cameToNothing = finish !== null && nothingToSave;

  // A headset or the lock screen can resume the session under the question, and a long pause can end it.
  if (askingToEnd && (breathing || finish)) setAskingToEnd(false);

  function askToEnd(leave: () => void): void {
    dispatch(pauseBreathing("member"));
    if (selectNothingToSave(store.getState())) return leave();
    dispatch(dimChanged(false));
    setAskingToEnd(true);
  }

  async function afterSaving(goOn: () => void): Promise<void> {
    if (saved || (await dispatch(saveBreathing()))) goOn();
    else setUnsaved({ goOn });
  }

  // End, Done and the faces all come through here, as Back does.
  usePreventRemove(setup !== null && !saved && !cameToNothing, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (finish) void afterSaving(leave);
    else askToEnd(leave);
  });
  useUnloadGuard(!saved && !nothingToSave);
  // However the screen goes, even by an error, the session is saved and the device restored.
  useEffect(() => () => dispatch(leaveBreathing()), [dispatch]);
  // A session paused in its first seconds, and then abandoned, has nothing to close with.
  useEffect(() => {
    if (cameToNothing) navigation.goBack();
  }, [cameToNothing, navigation]);

  if (!setup || cameToNothing) return null;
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
          onBreatheMore={() => void afterSaving(() => dispatch(breatheMore()))}
          onDone={navigation.goBack}
        />
      )}
      <DimCover />
      {sheet && <SessionSheet name={sheet} onClose={() => setSheet(null)} />}
      {askingToEnd && <EndDialog onClose={() => setAskingToEnd(false)} />}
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
