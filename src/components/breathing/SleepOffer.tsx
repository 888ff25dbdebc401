import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { screenMaySleep } from "@/src/services/device/screenMaySleep";

import { useLeadingCue } from "./useLeadingCue";
import { TONES_CAVEAT, useTonesOffer } from "./useTonesOffer";
import WhenLockedOffer from "./WhenLockedOffer";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";

/** A sleep session starts dark, where no notice shows. This says whether there is one to give first. */
export function useNeedsSleepOffer(): boolean {
  const cue = useLeadingCue();
  return useAppSelector(
    ({ breathingSettings: { forSleep, whenLocked } }) =>
      forSleep && (!cue || (screenMaySleep() && !whenLocked)),
  );
}

interface Props {
  onStart(): void;
  onCancel(): void;
}

export default function SleepOffer({ onStart, onCancel }: Props): ReactElement {
  const cue = useLeadingCue();
  const playTones = useTonesOffer();

  function startWithTones(): void {
    playTones();
    onStart();
  }

  const actions = (
    <>
      <Button mode="text" onPress={onCancel}>
        Cancel
      </Button>
      <Button mode="text" onPress={onStart}>
        {cue ? "Begin" : "Ring only"}
      </Button>
      {!cue && (
        <Button mode="contained" onPress={startWithTones}>
          Play soft tones
        </Button>
      )}
    </>
  );
  return (
    <Dialog
      title="Before the screen goes dark"
      onDismiss={onCancel}
      actions={actions}
    >
      {!cue && (
        <MutedText>
          {`There is nothing to feel or hear, only a faint ring to watch. With soft tones you can close your eyes.${TONES_CAVEAT}`}
        </MutedText>
      )}
      {screenMaySleep() && <WhenLockedOffer />}
    </Dialog>
  );
}
