import { mdiVibrate } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { HAPTIC_SETTINGS } from "@/src/constants/breathing";
import { useBreathingSettings } from "./useBreathingSettings";
import { useSample } from "./useSample";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { pauseBreathing, resumeBreathing } from "@/src/store/breathing/session";

import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";
import TonesSetting from "./TonesSetting";

export default function CantFeelIt({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [{ pulses, hapticStrength }, change] = useBreathingSettings();
  const breathing = useAppSelector(selectIsBreathing);
  const [pausedForSample, setPausedForSample] = useState(false);
  const sample = useSample();

  function tryStrong(): void {
    // The session may be in a long hold, with nothing to feel.
    if (breathing) setPausedForSample(true);
    dispatch(pauseBreathing("member"));
    change({
      hapticStrength: "strong",
      pulses: pulses === "off" ? "full" : pulses,
    });
    sample.play();
  }

  function close(): void {
    onClose();
    if (pausedForSample) dispatch(resumeBreathing());
  }

  return (
    <Dialog sheet title="If you feel no pulses" onDismiss={close}>
      <Button mode="contained" icon={mdiVibrate} onPress={tryStrong}>
        Try Strong
      </Button>
      <MutedText aria-live="polite">
        {hapticStrength === "strong"
          ? "Strong is on. Still nothing? Tones can guide you instead."
          : "That plays a sample. If you still feel nothing, tones can guide you."}
      </MutedText>
      <TonesSetting onVolume={sample.playIfIdle} />
      {HAPTIC_SETTINGS.map((advice) => (
        <MutedText key={advice} variant="bodySmall">
          {advice}
        </MutedText>
      ))}
    </Dialog>
  );
}
