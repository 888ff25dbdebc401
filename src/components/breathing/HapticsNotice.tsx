import type { ReactElement } from "react";

import { useBreathingSettings } from "./useBreathingSettings";
import { useHapticsProblem } from "@/src/services/breathing/hapticSupport";

import Button from "../common/Button";
import Callout from "../common/Callout";

/** Shown only where the pulses can't be felt. */
export default function HapticsNotice(): ReactElement | null {
  const [{ tones }, change] = useBreathingSettings();
  const problem = useHapticsProblem();
  if (!problem) return null;
  return (
    <Callout message={`${problem} Follow the ${tones ? "tones" : "circle"}.`}>
      <Button mode="text" onPress={() => change({ tones: !tones })}>
        {tones ? "Stop tones" : "Play soft tones"}
      </Button>
    </Callout>
  );
}
