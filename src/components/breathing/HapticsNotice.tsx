import type { ReactElement } from "react";

import { useAppSelector } from "@/src/hooks/useStore";
import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";
import { layout } from "@/src/ui/styles/layout";

import { useBreathingSettings } from "./useBreathingSettings";
import { TONES_CAVEAT, useTonesOffer } from "./useTonesOffer";
import Button from "../common/Button";
import Callout from "../common/Callout";
import MutedText from "../common/MutedText";

/** Whether the notice is still a question. */
export function useAsksAboutHaptics(): boolean {
  const answered = useAppSelector(
    ({ breathingSettings: { hapticsAnswered, tones } }) =>
      hapticsAnswered || tones,
  );
  return useHapticsProblem() !== null && !answered;
}

/** Where the pulses can't be felt, it offers tones or the circle alone. Once answered, it is one quiet line. */
export default function HapticsNotice(): ReactElement | null {
  const [{ tones }, change] = useBreathingSettings();
  const problem = useHapticsProblem();
  const asks = useAsksAboutHaptics();
  const playTones = useTonesOffer();

  function answer(withTones: boolean): void {
    change({ hapticsAnswered: true });
    if (withTones) playTones();
  }

  if (!problem) return null;
  return asks ? (
    <Callout message={problem + TONES_CAVEAT}>
      <Button mode="text" onPress={() => answer(false)}>
        Circle only
      </Button>
      <Button mode="text" onPress={() => answer(true)}>
        Play soft tones
      </Button>
    </Callout>
  ) : (
    <MutedText variant="bodySmall" style={layout.centredText}>
      {`${problem} Follow the ${tones ? "tones" : "circle"}.`}
    </MutedText>
  );
}
