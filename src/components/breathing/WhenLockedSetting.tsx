import { mdiCellphoneLock } from "@mdi/js";
import type { ReactElement } from "react";

import { hasMotor } from "@/src/services/breathing/hapticSupport";
import { vibrator } from "@/src/services/breathing/vibrator";

import { useBreathingSettings } from "./useBreathingSettings";
import ToggleRow from "../common/ToggleRow";

function whatGoesOn(): string {
  if (!hasMotor()) return "Tones go on";
  return vibrator ? "Tones and pulses go on" : "Tones go on, without pulses";
}

export default function WhenLockedSetting(): ReactElement {
  const [{ whenLocked }, change] = useBreathingSettings();
  return (
    <ToggleRow
      icon={mdiCellphoneLock}
      title="Keep going when locked"
      state={`${whenLocked ? whatGoesOn() : "Turns tones on"}. Other apps' music will stop.`}
      value={whenLocked}
      onChange={(on) => change({ whenLocked: on })}
    />
  );
}
