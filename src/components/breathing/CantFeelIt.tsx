import { mdiVibrate } from "@mdi/js";
import { useState, type ReactElement } from "react";

import { HAPTIC_SETTINGS } from "@/src/constants/breathing";
import { useAppDispatch, useAppSelector } from "@/src/hooks/useStore";
import { selectIsBreathing } from "@/src/store/breathing/selectors";
import { pauseBreathing, resumeBreathing } from "@/src/store/breathing/session";

import FeltQuestion from "./FeltQuestion";
import TonesSetting from "./TonesSetting";
import { useBreathingSettings } from "./useBreathingSettings";
import { useSample } from "./useSample";
import Button from "../common/Button";
import Dialog from "../common/Dialog";
import MutedText from "../common/MutedText";

/** Offers the strongest pulses, then tones, then the system's settings. */
export default function CantFeelIt({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const [{ pulses, hapticStrength }, change] = useBreathingSettings();
  const breathing = useAppSelector(selectIsBreathing);
  const [pausedForSample, setPausedForSample] = useState(false);
  const [asking, setAsking] = useState(false);
  const sample = useSample();

  function tryStrong(): void {
    // A session may be in a long hold, with nothing to feel, so it makes way for a sample.
    if (breathing) setPausedForSample(true);
    dispatch(pauseBreathing("member"));
    change({
      hapticStrength: "strong",
      pulses: pulses === "off" ? "full" : pulses,
    });
    sample.play();
    setAsking(true);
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
      {asking ? (
        <FeltQuestion
          onAnswer={(felt) => (felt ? close() : setAsking(false))}
        />
      ) : (
        <MutedText aria-live="polite">
          {hapticStrength === "strong"
            ? "Strong is on. Still nothing? Tones can guide you instead."
            : "That plays a sample. If you still feel nothing, tones can guide you."}
        </MutedText>
      )}
      <TonesSetting
        sample={sample}
        onTurnedOn={() => change({ feelsNoPulses: true })}
      />
      {HAPTIC_SETTINGS.map((advice) => (
        <MutedText key={advice} variant="bodySmall">
          {advice}
        </MutedText>
      ))}
    </Dialog>
  );
}
